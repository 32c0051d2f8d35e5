import { create } from 'zustand';
import {
  type LogEntry,
  type PlayerState,
  restorePlayer,
  type TrainingLocation,
  type UnitSystem,
} from '#domain';
import type { Folder } from '@/services/storage/folder';

/** A set as it stands in the log form, valid or not, with the entry that it started from. */
export interface TypedSet {
  entry: LogEntry;
  weight: string;
  /** Reps, or seconds for a timed set. */
  amount: string;
}

export interface TypedLog {
  /** What the weights were typed in. */
  units: UnitSystem;
  sets: TypedSet[];
  rpe: number | null;
}

/** The one workout that is under way on this device, or finished and waiting to be logged. */
export interface ActiveWorkout {
  /** Fixed from the start, so that saving twice can only make one log. */
  logId: string;
  player: PlayerState;
  /** Today's place, which swaps must fit, if it isn't the usual one. */
  location?: TrainingLocation;
  /** Set once the log form has been changed. */
  typed?: TypedLog;
}

const STORED_NAME = 'active';

interface ActiveWorkoutState {
  active: ActiveWorkout | null;
  /** True when one was stored and could not be read back. */
  isDamaged: boolean;
}

export const useActiveWorkoutStore = create<ActiveWorkoutState>(() => ({
  active: null,
  isDamaged: false,
}));

let folder: Folder | null = null;
let lastWrite: Promise<unknown> = Promise.resolve();

function isReadable(stored: ActiveWorkout | undefined): stored is ActiveWorkout {
  return Array.isArray(stored?.player?.steps) && Array.isArray(stored.player.workout?.blocks);
}

export async function openActiveWorkout(accountFolder: Folder): Promise<void> {
  const held = new Map(await accountFolder.readAll<ActiveWorkout>());
  const stored = held.get(STORED_NAME);
  folder = accountFolder;
  useActiveWorkoutStore.setState({
    active: isReadable(stored) ? { ...stored, player: restorePlayer(stored.player) } : null,
    isDamaged: held.has(STORED_NAME) && !isReadable(stored),
  });
}

export async function closeActiveWorkout(): Promise<void> {
  folder = null;
  useActiveWorkoutStore.setState({ active: null });
  await lastWrite;
}

/** Null ends it. On a full device the workout carries on in memory, and saving its log says so. */
export function setActiveWorkout(active: ActiveWorkout | null): void {
  const target = folder;
  if (!target) return;
  useActiveWorkoutStore.setState({ active, isDamaged: false });
  lastWrite = lastWrite
    .then(() => (active ? target.write(STORED_NAME, active) : target.remove(STORED_NAME)))
    .catch(() => undefined);
}
