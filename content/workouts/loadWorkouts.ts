import * as z from 'zod';
import {
  buildExerciseLibrary,
  equipmentUsed,
  workoutBlockSchema,
  workoutSchema,
  writtenMinutes,
  type BlockKind,
  type ExerciseLibrary,
  type Workout,
  type WorkoutBlock,
} from '#domain';
import { loadExercises } from '../exercises';
import { readJsonFile, readJsonFolder } from '../readJson';

const writtenBlockSchema = z.strictObject({
  /** A name from movements.json, or an exercise id. */
  move: z.string(),
  sets: z.number().default(1),
  reps: z.tuple([z.number(), z.number()]).optional(),
  sec: z.number().optional(),
  rest: z.number().default(0),
  minLevel: z.string().optional(),
});
type WrittenBlock = z.infer<typeof writtenBlockSchema> & { circuit?: number };

const writtenCircuitSchema = z.strictObject({
  rounds: z.number(),
  circuit: z.array(writtenBlockSchema),
});

const writtenWorkoutSchema = workoutSchema
  .pick({ id: true, title: true, summary: true, type: true, location: true })
  .extend({
    warmup: z.string().optional(),
    main: z.array(z.union([writtenBlockSchema, writtenCircuitSchema])).default([]),
    cooldown: z.string().optional(),
  })
  .strict();
type WrittenWorkout = z.infer<typeof writtenWorkoutSchema>;

const routinesSchema = z.record(z.string(), z.array(writtenBlockSchema));

interface SharedParts {
  library: ExerciseLibrary;
  movements: Record<string, string[]>;
  warmup: z.infer<typeof routinesSchema>;
  cooldown: z.infer<typeof routinesSchema>;
}

/** A movement's whole list, or one exercise and those after it in the first list that has it. */
function exercisesFor(move: string, { movements, library }: SharedParts): string[] {
  const named = movements[move];
  if (named) return named;
  if (!library.byId.has(move)) throw new Error(`"${move}" is neither a movement nor an exercise.`);
  const list = Object.values(movements).find((ids) => ids.includes(move)) ?? [move];
  const needsNothing = (id: string): boolean => library.byId.get(id)?.equipment.length === 0;
  return list.slice(list.indexOf(move)).filter((id) => !needsNothing(move) || needsNothing(id));
}

function expandBlock(written: WrittenBlock, kind: BlockKind, parts: SharedParts): WorkoutBlock {
  const [exerciseId, ...alternativeIds] = exercisesFor(written.move, parts);
  return workoutBlockSchema.parse({
    ...written,
    kind,
    exerciseId,
    alternativeIds,
    reps: written.reps?.[0],
    repsMax: written.reps?.[1],
    workSec: written.sec,
    restSec: written.rest,
  });
}

function routineBlocks(
  written: WrittenWorkout,
  kind: 'warmup' | 'cooldown',
  parts: SharedParts,
): WorkoutBlock[] {
  const name = written[kind];
  const routine = name === undefined ? [] : parts[kind][name];
  if (!routine) throw new Error(`${written.id} names an unknown ${kind}: "${name}".`);
  return routine.map((block) => expandBlock(block, kind, parts));
}

function expandWorkout(written: WrittenWorkout, planOnly: boolean, parts: SharedParts): Workout {
  const circuits = written.main.filter((entry) => 'circuit' in entry);
  const main = written.main.flatMap((entry): WrittenBlock[] => {
    if (!('circuit' in entry)) return [entry];
    const circuit = circuits.indexOf(entry) + 1;
    return entry.circuit.map((block) => ({ ...block, sets: entry.rounds, circuit }));
  });
  const blocks = [
    ...routineBlocks(written, 'warmup', parts),
    ...main.map((block) => expandBlock(block, 'main', parts)),
    ...routineBlocks(written, 'cooldown', parts),
  ];
  return workoutSchema.parse({
    ...written,
    blocks,
    durationMin: writtenMinutes(blocks, parts.library),
    equipment: equipmentUsed(blocks, parts.library),
    planOnly,
    status: 'published',
  });
}

/** Pictures each workout by its first main exercise that no earlier one is pictured by. */
function withCovers(workouts: readonly Workout[]): Workout[] {
  const used = new Set<string>();
  return workouts.map((workout) => {
    const main = workout.blocks.filter(({ kind }) => kind === 'main');
    const ids = (main.length > 0 ? main : workout.blocks).map(({ exerciseId }) => exerciseId);
    const coverExerciseId = ids.find((id) => !used.has(id)) ?? ids[0] ?? null;
    if (coverExerciseId) used.add(coverExerciseId);
    return { ...workout, coverExerciseId };
  });
}

/** The single workouts of the library, then those that belong to the plans. */
export function loadWorkouts(): Workout[] {
  const parts: SharedParts = {
    library: buildExerciseLibrary(loadExercises()),
    movements: z
      .record(z.string(), z.array(z.string()))
      .parse(readJsonFile('workouts/movements.json')),
    warmup: routinesSchema.parse(readJsonFile('workouts/warm-ups.json')),
    cooldown: routinesSchema.parse(readJsonFile('workouts/cool-downs.json')),
  };
  return ['library', 'plan'].flatMap((folder) => {
    const written = z.array(writtenWorkoutSchema).parse(readJsonFolder(`workouts/${folder}`));
    return withCovers(written.map((workout) => expandWorkout(workout, folder === 'plan', parts)));
  });
}
