import '@/i18n/staffStrings';

export { MemberThreadScreen as default } from '@/screens/staff/supportScreens';
