import type { ZodSafeParseResult } from 'zod';
import type { CalendarDate, ContentByKind, ContentKind, ExerciseLibrary } from '#domain';
import * as meals from '../meals/mealForms';
import * as exercises from '../training/exerciseForm';
import * as plans from '../training/planForm';
import * as workouts from '../training/workoutForm';

export interface FormByKind {
  recipes: meals.RecipeForm;
  foods: meals.FoodForm;
  'meal-plans': meals.WeekForm;
  exercises: exercises.ExerciseForm;
  workouts: workouts.WorkoutForm;
  plans: plans.PlanForm;
}

interface FormRules<Item, Form> {
  blank: (id: string, freeWeek: CalendarDate) => Form;
  asForm: (item: Item, today: CalendarDate) => Form;
  /** The draft that the server takes, or what is wrong with each field. */
  read: (form: Form, library: ExerciseLibrary) => ZodSafeParseResult<{ id: string }>;
  /** What a duplicate doesn't take over from its original. */
  notCopied?: Partial<Form>;
}

export const FORM_RULES: {
  [Kind in ContentKind]: FormRules<ContentByKind[Kind], FormByKind[Kind]>;
} = {
  recipes: { blank: meals.blankRecipe, asForm: meals.recipeAsForm, read: meals.readRecipe },
  foods: {
    blank: meals.blankFood,
    asForm: meals.foodAsForm,
    read: meals.readFood,
    notCopied: { ndbNo: null },
  },
  'meal-plans': {
    blank: meals.blankWeek,
    asForm: meals.weekAsForm,
    read: meals.readWeek,
    notCopied: { schedule: 'dated', rotation: '' },
  },
  exercises: {
    blank: exercises.blankExercise,
    asForm: exercises.exerciseAsForm,
    read: exercises.readExercise,
    notCopied: exercises.NO_MEDIA,
  },
  workouts: {
    blank: workouts.blankWorkout,
    asForm: workouts.workoutAsForm,
    read: workouts.readWorkout,
  },
  plans: { blank: plans.blankPlan, asForm: plans.planAsForm, read: plans.readPlan },
};

export function nameOf(item: { name: string } | { title: string }): string {
  return 'name' in item ? item.name : item.title;
}

export function copyOfForm<Kind extends ContentKind>(
  kind: Kind,
  form: FormByKind[Kind],
  { id, name, freeWeek }: { id: string; name: string; freeWeek: CalendarDate },
): FormByKind[Kind] {
  const naming = 'name' in form ? { name } : { title: name };
  const dating = 'weekStart' in form && { weekStart: freeWeek };
  return { ...form, ...FORM_RULES[kind].notCopied, ...naming, ...dating, id };
}
