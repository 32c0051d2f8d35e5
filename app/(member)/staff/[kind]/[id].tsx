export { EditorScreen as default } from '@/screens/staff/EditorScreen';
