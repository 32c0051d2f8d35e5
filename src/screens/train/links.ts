import { router } from 'expo-router';
import { type Exercise, type Listed, type Plan, type PlanDay, planDayKey } from '#domain';
import { openUnlessLocked } from '../paywall/links';

export function openPaywall(): void {
  router.push('/paywall');
}

export function openExercise({ id, locked }: Listed<Exercise>): void {
  openUnlessLocked(`/exercises/${id}`, locked);
}

export function openPlan({ id }: Plan): void {
  router.push(`/plans/${id}`);
}

export function openPlanWorkout(plan: Plan, day: PlanDay): void {
  router.push(`/workouts/${day.workoutId}?plan=${plan.id}&day=${planDayKey(day)}`);
}
