import type * as z from 'zod';
import { mealRecordSchemas } from '../meals/records';
import { foodRestrictionsSchema, profileSchema } from '../member/profile';
import { progressEntrySchema } from '../member/progressEntry';
import { trainingRecordSchemas } from '../training/records';

/** Every kind of record that a member owns. An entry here is all that storage and sync need. */
export const recordSchemas = {
  profile: profileSchema,
  foodRestrictions: foodRestrictionsSchema,
  progressEntry: progressEntrySchema,
  ...trainingRecordSchemas,
  ...mealRecordSchemas,
};

export type RecordType = keyof typeof recordSchemas;
export type RecordData<Type extends RecordType> = z.infer<(typeof recordSchemas)[Type]>;

/** A record's id is kept beside its data, and joined to it for reading. */
export type WithId<Data> = Data & { id: string };

/** The id of a record that a member has only one of, such as the profile. */
export const SOLE_RECORD_ID = 'me';

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(recordSchemas, type);
}
