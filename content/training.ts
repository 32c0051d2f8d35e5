export { loadPlans } from './plans/loadPlans';
export { loadWorkouts } from './workouts/loadWorkouts';
