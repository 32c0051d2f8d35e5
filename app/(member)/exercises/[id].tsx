export { ExerciseScreen as default } from '@/screens/train/exercise/ExerciseScreen';
