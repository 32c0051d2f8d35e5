import '@/i18n/staffStrings';

export { GrantScreen as default } from '@/screens/staff/GrantScreen';
