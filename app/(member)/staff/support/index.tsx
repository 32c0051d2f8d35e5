import '@/i18n/staffStrings';

export { InboxScreen as default } from '@/screens/staff/supportScreens';
