import '@/i18n/staffStrings';

export { StaffHomeScreen as default } from '@/screens/staff/StaffHomeScreen';
