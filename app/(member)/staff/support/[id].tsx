export { MemberThreadScreen as default } from '@/screens/staff/supportScreens';
