export { StaffHomeScreen as default } from '@/screens/staff/StaffHomeScreen';
