import type { Exercise } from './exercise';
import type { Plan } from './plan';
import type { Workout } from './workout';

export interface TrainingContent {
  exercises: readonly Exercise[];
  workouts: readonly Workout[];
  plans: readonly Plan[];
}
