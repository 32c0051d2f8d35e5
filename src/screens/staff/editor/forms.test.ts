import { describe, expect, it } from 'vitest';
import {
  buildExerciseLibrary,
  CONTENT_KINDS,
  type ContentByKind,
  type ContentKind,
  groupIntoCircuits,
  indexById,
  planWeekOf,
} from '#domain';
import { fieldErrors } from '@/i18n/validation';
import { loadStarterContent } from '../../../../backend/src/starterContent';
import { blankFood, blankRecipe, previewRecipe, readFood, readRecipe } from '../meals/mealForms';
import { copyOfForm, FORM_RULES, type FormByKind } from './forms';
import { numberAsText, readLines, requiredNumber } from './typedText';

const TODAY = '2027-01-06';
const starter = loadStarterContent();
const library = buildExerciseLibrary(starter.exercises);

/** What an item means, without what the server works out or may be written in two ways. */
const MEANING: { [Kind in ContentKind]?: (item: ContentByKind[Kind]) => object } = {
  recipes: ({ title, summary, cuisine, mealType, imageKey, steps, ...recipe }) => ({
    ...{ title, summary, cuisine, mealType, imageKey, steps },
    numbers: [recipe.baseServings, recipe.prepMin, recipe.keepsDays],
    ingredients: recipe.ingredients.map(({ foodId, qty, note }) => [foodId, qty, note ?? '']),
  }),
  workouts: (workout) => ({
    ...workout,
    blocks: groupIntoCircuits(workout.blocks).map((group) =>
      group.map((block) => ({ ...block, circuit: null })),
    ),
  }),
  plans: (plan) => ({
    ...plan,
    weekNotes: plan.days.map(({ week }) => planWeekOf(plan, week)),
  }),
};

function expectSavedUnchanged<Kind extends ContentKind>(kind: Kind): void {
  const { asForm, read } = FORM_RULES[kind];
  const meaningOf = (item: ContentByKind[Kind]): object => ({
    ...(MEANING[kind]?.(item) ?? item),
    status: null,
  });
  for (const item of starter[kind]) {
    const { data, error } = read(asForm(item, TODAY), library);
    expect(fieldErrors(error)).toEqual({});
    expect(meaningOf(data as ContentByKind[Kind])).toEqual(meaningOf(item));
  }
}

function blankNamed<Kind extends ContentKind>(kind: Kind): FormByKind[Kind] {
  return copyOfForm(kind, FORM_RULES[kind].blank('old', '2027-01-04'), {
    id: 'new',
    name: 'Idea',
    freeWeek: '2027-01-11',
  });
}

describe('staff forms', () => {
  it.each(CONTENT_KINDS)('open and save every starter item in %s unchanged', (kind) => {
    expectSavedUnchanged(kind);
  });

  it.each(CONTENT_KINDS.filter((kind) => kind !== 'foods'))(
    'need only a name for a draft in %s',
    <Kind extends ContentKind>(kind: Kind) => {
      expect(fieldErrors(FORM_RULES[kind].read(blankNamed(kind), library).error)).toEqual({});
    },
  );

  it('assumes nothing about a new food', () => {
    const errors = fieldErrors(readFood({ ...blankFood('new'), name: 'Seitan' }).error);
    expect(errors.dietClass).toBe('Choose one from the list.');
    expect(errors['per100g.kcal']).toMatch(/^Enter a number/);
  });

  it.each(['1 1/2', '1½', '1,5', '1.5'])('reads the amount "%s" as 1.5', (qty) => {
    const ingredients = [{ foodId: 'milk', qty, note: '' }];
    const { data } = readRecipe({ ...blankRecipe('new'), title: 'Milk', ingredients });
    expect(data?.ingredients[0]?.qty).toBe(1.5);
  });

  it('shows an allergen before its amount is typed', () => {
    const ingredients = [{ foodId: 'milk', qty: 'a bit', note: '' }];
    const form = { ...blankRecipe('new'), baseServings: '', ingredients };
    const preview = previewRecipe(form, indexById(starter.foods));
    expect(preview).toMatchObject({ kcal: 0, allergens: ['milk'] });
  });

  it.each(['1/3', '2 2/3', '0.25', '200'])('gives "%s" back as it was typed', (text) => {
    expect(numberAsText(requiredNumber(text))).toBe(text);
  });

  it('drops pasted numbering and keeps a leading amount', () => {
    expect(readLines('1. Boil.\r\n\n 2) Drain.\n- Serve.\n1.5 cups is plenty.')).toEqual([
      'Boil.',
      'Drain.',
      'Serve.',
      '1.5 cups is plenty.',
    ]);
  });
});
