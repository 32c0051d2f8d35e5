export { GrantScreen as default } from '@/screens/staff/GrantScreen';
