export { ReportsScreen as default } from '@/screens/staff/ReportsScreen';
