export { PlanScreen as default } from '@/screens/train/plan/PlanScreen';
