import {
  COMMON_CUES,
  type Exercise,
  type ExerciseLibrary,
  type FittedWorkout,
  type PlayerCue,
} from '#domain';

/** The starter files' average sizes. */
const USUAL_BYTES = { demo: 85_000, cue: 15_000 };

function commonCueKey(name: string): string {
  return `cues/common/${name}.mp3`;
}

export function cueKey(cue: PlayerCue, library: ExerciseLibrary): string | null {
  if (cue.name !== 'exercise') return commonCueKey(cue.name);
  return library.byId.get(cue.exerciseId)?.audioCueKey ?? null;
}

/** Each exercise once, in the order of first use. */
export function exercisesIn(
  workouts: readonly FittedWorkout[],
  library: ExerciseLibrary,
): Exercise[] {
  const ids = new Set(workouts.flatMap(({ blocks }) => blocks.map((block) => block.exerciseId)));
  return [...ids].flatMap((id) => library.byId.get(id) ?? []);
}

export function cueKeysOf(exercises: readonly Exercise[]): string[] {
  const own = exercises.flatMap((exercise) => exercise.audioCueKey ?? []);
  return [...own, ...COMMON_CUES.map(commonCueKey)];
}

/** Every file that the player needs for these exercises. */
export function mediaKeysOf(exercises: readonly Exercise[]): string[] {
  const demos = exercises.flatMap((exercise) => exercise.videoKey ?? []);
  return [...new Set([...demos, ...cueKeysOf(exercises)])];
}

/** Null once staff have put in their own footage, which can be any size. */
export function estimatedBytes(exercises: readonly Exercise[]): number | null {
  const areStarters = exercises.every(({ id, videoKey }) => videoKey === `demos/${id}.mp4`);
  return areStarters ? exercises.length * (USUAL_BYTES.demo + USUAL_BYTES.cue) : null;
}
