export { WorkoutHistoryScreen as default } from '@/screens/progress/historyScreens';
