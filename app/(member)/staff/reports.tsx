import '@/i18n/staffStrings';

export { ReportsScreen as default } from '@/screens/staff/ReportsScreen';
