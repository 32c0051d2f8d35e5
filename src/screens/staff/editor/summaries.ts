import { type ContentByKind, type ContentKind, type StaffEntry, WEEK_PLACES } from '#domain';
import type { Tone } from '@/constants/theme';
import { t } from '@/i18n';
import { showDate } from '@/i18n/format';
import { showKcal, showWhole } from '../../eat/wording';
import { showEquipment, showLengthAndKit, showMuscles } from '../../train/wording';
import { nameOf } from './forms';

/** An item as one row of a list or picker. */
export interface Summary {
  id: string;
  title: string;
  detail: string;
  /** Undefined for kinds that have no picture. */
  pictureKey?: string | null;
}

const joined = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' · ');

const DETAILS: {
  [Kind in ContentKind]: (item: ContentByKind[Kind]) => Omit<Summary, 'id' | 'title'>;
} = {
  recipes: ({ mealType, kcal, prepMin, imageKey }) => ({
    detail: joined(
      t(`words.meal.${mealType}`),
      showKcal(kcal),
      t('units.minutes', { count: prepMin }),
    ),
    pictureKey: imageKey,
  }),
  foods: ({ aisle, unit, per100g }) => ({
    detail: t('staff.food.detail', {
      aisle: t(`words.aisle.${aisle}`),
      unit: t(`staff.food.units.${unit}`),
      kcal: showWhole(per100g.kcal),
    }),
  }),
  'meal-plans': ({ weekStart, rotation, slots }) => ({
    detail: joined(
      weekStart
        ? t('staff.week.weekOf', { date: showDate(weekStart, 'withYear') })
        : t('staff.week.inRotation', { place: rotation }),
      t('staff.week.filled', { count: slots.length, total: WEEK_PLACES.length }),
    ),
  }),
  exercises: ({ muscles, equipment, posterKey }) => ({
    detail: joined(showMuscles(muscles.slice(0, 2)), showEquipment(equipment)),
    pictureKey: posterKey,
  }),
  workouts: (workout) => ({
    detail: joined(
      t(`words.workoutType.${workout.type}`),
      showLengthAndKit(workout),
      workout.planOnly && t('staff.workout.planOnly'),
    ),
  }),
  plans: ({ goal, weeks }) => ({
    detail: joined(t(`words.goal.${goal}`), t('staff.plan.length', { count: weeks })),
  }),
};

export function summarise<Kind extends ContentKind>(
  kind: Kind,
  item: ContentByKind[Kind],
): Summary {
  return { id: item.id, title: nameOf(item), ...DETAILS[kind](item) };
}

export function searchTextsOf({ title, detail }: Summary): string[] {
  return [title, detail];
}

export const STATE_TONES = {
  unsaved: 'danger',
  draft: 'warning',
  changed: 'warning',
  published: 'done',
  withdrawn: 'soft',
  withdrawnChanged: 'warning',
} satisfies Record<string, Tone>;
export type EntryState = keyof typeof STATE_TONES;

export function isOffered(entry: StaffEntry<unknown> | undefined): boolean {
  return !!entry?.published && !entry.withdrawn;
}

export function entryState(entry: StaffEntry<unknown> | undefined, isUnsaved: boolean): EntryState {
  if (isUnsaved || !entry) return 'unsaved';
  if (entry.withdrawn) return entry.draft ? 'withdrawnChanged' : 'withdrawn';
  if (!entry.draft) return 'published';
  return entry.published ? 'changed' : 'draft';
}
