import '@/i18n/staffStrings';

export { ContentListScreen as default } from '@/screens/staff/ContentListScreen';
