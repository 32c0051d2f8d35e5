export { loadTrainingPlans } from './plans/loadTrainingPlans';
export { loadWorkouts } from './workouts/loadWorkouts';
