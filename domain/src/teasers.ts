import type * as z from 'zod';
import type { ContentByKind, ContentKind, Listed } from './catalogue';
import { foodSchema } from './meals/food';
import { coachWeekSchema } from './meals/mealPlan';
import { recipeSchema } from './meals/recipe';
import { exerciseSchema } from './training/exercise';
import { planSchema } from './training/plan';
import { workoutSchema } from './training/workout';

export const contentSchemas = {
  exercises: exerciseSchema,
  workouts: workoutSchema,
  plans: planSchema,
  foods: foodSchema,
  recipes: recipeSchema,
  'meal-plans': coachWeekSchema,
} satisfies { [Kind in ContentKind]: z.ZodType<ContentByKind[Kind]> };

/** What a locked item arrives without, and the empty value that the app puts in its place. */
const KEPT_BACK: { [Kind in ContentKind]: Partial<ContentByKind[Kind]> } = {
  exercises: { formTips: [], cue: '', videoKey: null, audioCueKey: null },
  workouts: { blocks: [] },
  recipes: { ingredients: [], steps: [] },
  plans: {},
  foods: {},
  'meal-plans': {},
};

/** An item as the server sends it: whole, or a teaser with `locked: true`. */
export type SentItem<Kind extends ContentKind> = Listed<Partial<ContentByKind[Kind]>> & {
  id: string;
};

export function fieldsKeptBack(kind: ContentKind): string[] {
  return Object.keys(KEPT_BACK[kind]);
}

export function toTeaser<Kind extends ContentKind>(
  kind: Kind,
  item: Listed<ContentByKind[Kind]>,
): SentItem<Kind> {
  const shown = Object.entries(item).filter(([field]) => !(field in KEPT_BACK[kind]));
  return { ...Object.fromEntries(shown), locked: true } as SentItem<Kind>;
}

/** Gives a teaser the full shape of its kind. Any other item comes back as it is. */
export function fillTeaser<Kind extends ContentKind>(
  kind: Kind,
  item: SentItem<Kind>,
): Listed<ContentByKind[Kind]> {
  return (item.locked ? { ...KEPT_BACK[kind], ...item } : item) as Listed<ContentByKind[Kind]>;
}

/** For a device that still holds the whole catalogue when the member's access ends. */
export function asInPreview<Kind extends ContentKind>(
  kind: Kind,
  item: Listed<ContentByKind[Kind]>,
): Listed<ContentByKind[Kind]> {
  const isOpen = item.openInPreview || fieldsKeptBack(kind).length === 0;
  return isOpen ? item : { ...item, ...KEPT_BACK[kind], locked: true };
}
