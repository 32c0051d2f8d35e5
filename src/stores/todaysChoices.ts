import { create } from 'zustand';
import type { CalendarDate, ExerciseSwap, TrainingLocation } from '#domain';
import type { Folder } from '@/services/storage/folder';

/** How a member wants one workout done, for one day only. */
export interface TodaysChoices {
  location?: TrainingLocation;
  short?: boolean;
  swapsForToday?: readonly ExerciseSwap[];
}

interface ChoicesOfDay {
  date: CalendarDate | null;
  byWorkout: Partial<Record<string, TodaysChoices>>;
}

const STORED_NAME = 'choices';
const NONE: ChoicesOfDay = { date: null, byWorkout: {} };

export const useTodaysChoicesStore = create<ChoicesOfDay>(() => NONE);

let folder: Folder | null = null;

export async function openTodaysChoices(accountFolder: Folder): Promise<void> {
  const stored = await accountFolder.read<ChoicesOfDay>(STORED_NAME);
  folder = accountFolder;
  useTodaysChoicesStore.setState(stored?.byWorkout ? stored : NONE);
}

export function choicesOn(day: ChoicesOfDay, date: CalendarDate): ChoicesOfDay['byWorkout'] {
  return day.date === date ? day.byWorkout : NONE.byWorkout;
}

/** The first choice of a day drops those of the day before. */
export function changeTodaysChoices(
  date: CalendarDate,
  workoutId: string,
  changed: TodaysChoices,
): void {
  const held = choicesOn(useTodaysChoicesStore.getState(), date);
  const day = { date, byWorkout: { ...held, [workoutId]: { ...held[workoutId], ...changed } } };
  useTodaysChoicesStore.setState(day);
  // On a full device they still hold until the app closes.
  folder?.write(STORED_NAME, day).catch(() => undefined);
}
