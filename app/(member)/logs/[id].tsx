export { SavedLogScreen as default } from '@/screens/log/SavedLogScreen';
