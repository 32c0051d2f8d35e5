export { TrainScreen as default } from '@/screens/train/TrainScreen';
