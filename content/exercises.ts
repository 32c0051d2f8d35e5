import * as z from 'zod';
import { exerciseSchema, type Exercise } from '#domain';
import { readJsonFolder } from './readJson';

const writtenExercisesSchema = z.array(
  exerciseSchema
    .omit({ videoKey: true, posterKey: true, audioCueKey: true, status: true })
    .strict(),
);

/** The starter library. Within a pattern, the staples for each kind of equipment come first. */
export function loadExercises(): Exercise[] {
  return writtenExercisesSchema.parse(readJsonFolder('exercises')).map((exercise) =>
    exerciseSchema.parse({
      ...exercise,
      videoKey: `demos/${exercise.id}.mp4`,
      posterKey: `posters/${exercise.id}.webp`,
      audioCueKey: `cues/${exercise.id}.mp3`,
      status: 'published',
    }),
  );
}
