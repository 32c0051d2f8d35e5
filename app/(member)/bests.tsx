export { PersonalBestsScreen as default } from '@/screens/progress/historyScreens';
