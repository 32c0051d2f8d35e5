export { AllEntriesScreen as default } from '@/screens/progress/historyScreens';
