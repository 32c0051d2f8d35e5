export { NewEntryScreen as default } from '@/screens/progress/EntryScreen';
