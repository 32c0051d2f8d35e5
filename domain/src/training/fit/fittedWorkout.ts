import type { EquipmentKind } from '../vocabulary';
import type { WorkoutBlock, WorkoutType } from '../workout';

/** Why a block's exercise isn't the one that the coach wrote. */
export type ExerciseChange = 'standIn' | 'swap' | 'harder' | 'easier';

/** Exactly one of `reps` and `workSec` is set, and `repsMax` whenever `reps` is. */
export interface FittedBlock extends Omit<WorkoutBlock, 'minLevel'> {
  perSide: boolean;
  change: ExerciseChange | null;
  /** The exercise before any swap or ladder step: the `fromExerciseId` of a swap of this block. */
  baseExerciseId: string;
}

/** A workout as one member will do it today. Plain data, so it can be stored. */
export interface FittedWorkout {
  workoutId: string;
  title: string;
  type: WorkoutType;
  blocks: FittedBlock[];
  durationMin: number;
  equipment: EquipmentKind[];
  shortened: boolean;
  lighter: boolean;
}

/** Splits blocks into circuits, each block outside a circuit being a group of one. */
export function groupIntoCircuits<Block extends Pick<WorkoutBlock, 'kind' | 'circuit'>>(
  blocks: readonly Block[],
): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    const joins =
      block.circuit !== null &&
      group?.[0]?.circuit === block.circuit &&
      group[0].kind === block.kind;
    if (joins) group.push(block);
    else groups.push([block]);
  }
  return groups;
}
