import { create } from 'zustand';
import type { ExerciseSwap, TrainingLocation } from '#domain';

/** How a member wants one workout done, for one day only. */
export interface TodaysChoices {
  location?: TrainingLocation;
  short?: boolean;
  swapsForToday?: readonly ExerciseSwap[];
}

/** Keyed by member, date and workout. It lasts until the app closes. */
export const useTodaysChoicesStore = create<Record<string, TodaysChoices>>(() => ({}));

export function changeTodaysChoices(key: string, changed: TodaysChoices): void {
  useTodaysChoicesStore.setState((state) => ({ [key]: { ...state[key], ...changed } }));
}
