export { ProgressTab as default } from '@/screens/progress/ProgressTab';
