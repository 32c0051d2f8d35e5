export { PlannerScreen as default } from '@/screens/planner/PlannerScreen';
