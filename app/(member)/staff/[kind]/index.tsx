export { ContentListScreen as default } from '@/screens/staff/ContentListScreen';
