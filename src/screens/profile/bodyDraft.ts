import {
  bodyWeightSchema,
  boundedInteger,
  type CalendarDate,
  lengthFromCm,
  lengthToCm,
  type Profile,
  profileSchema,
  roundTo,
  type UnitSystem,
  weightFromKg,
  weightToKg,
} from '#domain';
import { t } from '@/i18n';
import { type FieldErrors, fieldErrors, readNumber } from '@/i18n/validation';

const INCHES_PER_FOOT = 12;
const AGE = { min: 13, max: 110 };

/** The body figures as typed. `height` is in centimetres, or feet with `heightInches`. */
export interface BodyDraft extends Pick<Profile, 'sex' | 'activity' | 'pregnantOrBreastfeeding'> {
  birthYear: string;
  height: string;
  heightInches: string;
  weight: string;
  targetWeight: string;
}

export interface BodyFigures {
  profile: Profile;
  /** Kept as a progress entry, so that targets follow the latest one. */
  weightKg: number | null;
}

function heightFields(cm: number | null, units: UnitSystem): [string, string] {
  if (cm === null) return ['', ''];
  const length = lengthFromCm(cm, units);
  if (units === 'metric') return [String(length), ''];
  const feet = Math.floor(length / INCHES_PER_FOOT);
  return [String(feet), String(roundTo(length - feet * INCHES_PER_FOOT, 2))];
}

export function toBodyDraft({ profile, weightKg }: BodyFigures): BodyDraft {
  const { sex, activity, pregnantOrBreastfeeding, units } = profile;
  const typedWeight = (kg: number | null): string => (kg ? String(weightFromKg(kg, units)) : '');
  const [height, heightInches] = heightFields(profile.heightCm, units);
  return {
    ...{ sex, activity, pregnantOrBreastfeeding, height, heightInches },
    birthYear: String(profile.birthYear ?? ''),
    weight: typedWeight(weightKg),
    targetWeight: typedWeight(profile.targetWeightKg),
  };
}

function readHeightCm({ height, heightInches }: BodyDraft, units: UnitSystem): number | null {
  if (units === 'metric') return readNumber(height);
  const [feet, inches] = [readNumber(height), readNumber(heightInches)];
  if (feet === null && inches === null) return null;
  return lengthToCm((feet ?? 0) * INCHES_PER_FOOT + (inches ?? 0), units);
}

/** The profile with the draft's figures in it, or a message for each field that is wrong. */
export function readBodyDraft(
  draft: BodyDraft,
  base: Profile,
  today: CalendarDate,
): { figures: BodyFigures | null; errors: FieldErrors } {
  const { units } = base;
  const year = Number(today.slice(0, 4));
  const readKg = (text: string): number | null => {
    const typed = readNumber(text);
    return typed === null ? null : weightToKg(typed, units);
  };
  const schema = profileSchema.safeExtend({
    weightKg: bodyWeightSchema.nullable(),
    birthYear: boundedInteger(year - AGE.max, year - AGE.min).nullable(),
  });
  const result = schema.safeParse({
    ...base,
    sex: draft.sex,
    activity: draft.activity,
    pregnantOrBreastfeeding: draft.sex !== 'male' && draft.pregnantOrBreastfeeding,
    birthYear: readNumber(draft.birthYear),
    heightCm: readHeightCm(draft, units),
    weightKg: readKg(draft.weight),
    targetWeightKg: readKg(draft.targetWeight),
  });

  const errors = fieldErrors(result.error, units);
  if (errors.heightCm && units === 'imperial') errors.heightCm = t('profile.heightRange');
  if (!result.success) return { figures: null, errors };
  const { weightKg, ...profile } = result.data;
  return { figures: { profile, weightKg }, errors };
}
