export { StaffLayout as default } from '@/screens/staff/StaffLayout';
