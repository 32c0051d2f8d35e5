export { EntryScreen as default } from '@/screens/progress/EntryScreen';
