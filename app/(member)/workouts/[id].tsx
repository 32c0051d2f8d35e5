export { WorkoutScreen as default } from '@/screens/train/workout/WorkoutScreen';
