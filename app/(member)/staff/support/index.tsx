export { InboxScreen as default } from '@/screens/staff/supportScreens';
