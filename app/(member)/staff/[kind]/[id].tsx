import '@/i18n/staffStrings';

export { EditorScreen as default } from '@/screens/staff/EditorScreen';
