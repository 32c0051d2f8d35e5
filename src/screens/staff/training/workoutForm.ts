import type { ZodSafeParseResult } from 'zod';
import {
  type BlockKind,
  type Dose,
  doseForLevel,
  equipmentUsed,
  type Exercise,
  type ExerciseLibrary,
  groupIntoCircuits,
  type Workout,
  type WorkoutBlock,
  workoutBlockSchema,
  workoutSchema,
  writtenDose,
  writtenMinutes,
} from '#domain';
import { readNumber } from '@/i18n/validation';
import { numberAsText, requiredNumber, type Typed } from '../editor/typedText';

export type BlockForm = Omit<
  Typed<WorkoutBlock, 'sets' | 'reps' | 'repsMax' | 'workSec' | 'restSec'>,
  'circuit'
> & { measure: 'reps' | 'time'; joinsPrevious: boolean };

export type WorkoutForm = Omit<Workout, 'blocks' | 'durationMin' | 'equipment' | 'status'> & {
  blocks: BlockForm[];
};

export function blankWorkout(id: string): WorkoutForm {
  return {
    ...{ id, title: '', summary: '', type: 'strength', location: 'any' },
    ...{ coverExerciseId: null, planOnly: false, blocks: [] },
  };
}

export function newBlock(kind: BlockKind, exercise: Exercise): BlockForm {
  return {
    ...{ kind, exerciseId: exercise.id, minLevel: 'beginner', alternativeIds: [] },
    ...(kind === 'main' ? { sets: '3', restSec: '60' } : { sets: '1', restSec: '10' }),
    ...{ reps: '10', repsMax: '', workSec: '30', joinsPrevious: false },
    measure: exercise.timed ? 'time' : 'reps',
  };
}

/** Most members do a stand-in, so those of another movement would hide the change from them. */
export function standInsAfterChange(
  { exerciseId, alternativeIds }: BlockForm,
  next: Exercise,
  library: ExerciseLibrary,
): string[] {
  const isSameMovement = library.byId.get(exerciseId)?.pattern === next.pattern;
  return alternativeIds.filter(
    (id) => id !== next.id && (isSameMovement || library.byId.get(id)?.pattern === next.pattern),
  );
}

export type ExerciseChoice = Pick<BlockForm, 'exerciseId' | 'alternativeIds'>;

/** The block is found by its choice, not its place, since it may have been moved meanwhile. */
export function withChoiceUndone(
  blocks: readonly BlockForm[],
  made: ExerciseChoice,
  earlier: ExerciseChoice,
): BlockForm[] {
  const changed =
    blocks.find(({ alternativeIds }) => alternativeIds === made.alternativeIds) ??
    blocks.find(({ exerciseId }) => exerciseId === made.exerciseId);
  return blocks.map((block) => (block === changed ? { ...block, ...earlier } : block));
}

export function workoutAsForm(workout: Workout): WorkoutForm {
  const { id, title, summary, type, location, coverExerciseId, planOnly } = workout;
  const blocks = groupIntoCircuits(workout.blocks).flatMap((group) =>
    group.map(({ kind, exerciseId, minLevel, alternativeIds, ...dose }, place): BlockForm => ({
      ...{ kind, exerciseId, minLevel, alternativeIds },
      sets: numberAsText(dose.sets),
      reps: numberAsText(dose.reps),
      repsMax: numberAsText(dose.repsMax),
      workSec: numberAsText(dose.workSec),
      restSec: numberAsText(dose.restSec),
      measure: dose.workSec === null ? 'reps' : 'time',
      joinsPrevious: place > 0,
    })),
  );
  return { id, title, summary, type, location, coverExerciseId, planOnly, blocks };
}

// Only neighbours are compared, so numbers may come round again.
const CIRCUIT_NUMBERS = 20;

/** For each block, the number of its circuit, or null for straight sets. */
export function circuitNumbers(blocks: readonly BlockForm[]): (number | null)[] {
  const joins = blocks.map(
    ({ joinsPrevious, kind }, index) => joinsPrevious && blocks[index - 1]?.kind === kind,
  );
  let circuit = 0;
  return joins.map((isJoined, index) => {
    if (!isJoined && !joins[index + 1]) return null;
    if (!isJoined) circuit = (circuit % CIRCUIT_NUMBERS) + 1;
    return circuit;
  });
}

function typedBlocks(blocks: readonly BlockForm[]): WorkoutBlock[] {
  const circuits = circuitNumbers(blocks);
  return blocks.map((block, index) => ({
    ...block,
    sets: requiredNumber(block.sets),
    restSec: requiredNumber(block.restSec),
    circuit: circuits[index] ?? null,
    ...(block.measure === 'reps'
      ? { reps: requiredNumber(block.reps), repsMax: readNumber(block.repsMax), workSec: null }
      : { reps: null, repsMax: null, workSec: requiredNumber(block.workSec) }),
  }));
}

/** What a beginner does instead. Null if that is as written, or the block is half typed. */
export function beginnerDose(form: BlockForm): Dose | null {
  const { data: block } = workoutBlockSchema.safeParse(typedBlocks([form])[0]);
  if (block?.kind !== 'main' || block.minLevel !== 'beginner') return null;
  const written = writtenDose(block);
  const fitted = doseForLevel(written, 'beginner');
  return JSON.stringify(fitted) === JSON.stringify(written) ? null : fitted;
}

/** What the blocks add up to, leaving out any that is still half typed. */
export function workoutFigures(
  form: WorkoutForm,
  library: ExerciseLibrary,
): Pick<Workout, 'durationMin' | 'equipment'> {
  const blocks = typedBlocks(form.blocks).filter(
    (block) => workoutBlockSchema.safeParse(block).success,
  );
  return {
    durationMin: writtenMinutes(blocks, library),
    equipment: equipmentUsed(form.blocks, library),
  };
}

export function readWorkout(
  form: WorkoutForm,
  library: ExerciseLibrary,
): ZodSafeParseResult<Workout> {
  const { durationMin, equipment } = workoutFigures(form, library);
  return workoutSchema.safeParse({
    ...form,
    durationMin: Math.max(1, durationMin),
    equipment,
    blocks: typedBlocks(form.blocks),
    status: 'draft',
  });
}
