import type { ZodSafeParseResult } from 'zod';
import { type Exercise, exerciseSchema } from '#domain';
import { linesAsText, readLines, type Typed } from '../editor/typedText';

export type ExerciseForm = Typed<Exercise, 'formTips'>;

export const NO_MEDIA = { videoKey: null, posterKey: null, audioCueKey: null };

export function blankExercise(id: string): ExerciseForm {
  return {
    ...{ id, name: '', cue: '', formTips: '', status: 'draft' },
    ...{ pattern: 'squat', difficulty: 'beginner', muscles: [], helperMuscles: [], equipment: [] },
    ...{ perSide: false, timed: false, highImpact: false, easierId: null, harderId: null },
    ...NO_MEDIA,
  };
}

export function exerciseAsForm(exercise: Exercise): ExerciseForm {
  return { ...exercise, formTips: linesAsText(exercise.formTips), status: 'draft' };
}

export function readExercise(form: ExerciseForm): ZodSafeParseResult<Exercise> {
  const resistance = form.equipment.length > 0 ? form.resistance : undefined;
  return exerciseSchema.safeParse({ ...form, resistance, formTips: readLines(form.formTips) });
}
