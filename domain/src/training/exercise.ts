import * as z from 'zod';
import {
  boundedList,
  idSchema,
  mediaKeySchema,
  optionalText,
  publicationSchema,
  requiredText,
} from '../primitives';
import { EQUIPMENT, LEVELS, MOVEMENT_PATTERNS, MUSCLES } from './vocabulary';

export const exerciseSchema = z.object({
  id: idSchema,
  name: requiredText(80),
  /** Exercises of one pattern can stand in for each other. */
  pattern: z.enum(MOVEMENT_PATTERNS),
  /** The lowest level that should be given it. */
  difficulty: z.enum(LEVELS),
  muscles: boundedList(z.enum(MUSCLES), 6),
  helperMuscles: boundedList(z.enum(MUSCLES), 6),
  /** Everything it needs; empty for bodyweight. */
  equipment: boundedList(z.enum(EQUIPMENT), 3),
  /** Set where the equipment only supports the body (a dip station) or helps to lift it. */
  resistance: z.enum(['bodyweight', 'assisted']).optional(),
  perSide: z.boolean(),
  /** Held or repeated for a time rather than counted. */
  timed: z.boolean(),
  highImpact: z.boolean(),
  easierId: idSchema.nullable(),
  harderId: idSchema.nullable(),
  /** One spoken coaching line. */
  cue: optionalText(140),
  /** Set-up, movement, breathing and the common mistake, in that order; more may follow. */
  formTips: boundedList(requiredText(300), 10),
  videoKey: mediaKeySchema.nullable(),
  posterKey: mediaKeySchema.nullable(),
  audioCueKey: mediaKeySchema.nullable(),
  status: publicationSchema,
});
export type Exercise = z.infer<typeof exerciseSchema>;
