import { randomUUID } from 'node:crypto';
import { planDayKey, SOLE_RECORD_ID, type Change, type RecordType } from '#domain';
import type { ContentLists } from '../../services/contentRows';
import { mustExist, stampAt, weighIn } from '../samples';

const MONDAY = '2027-01-04';
const INSTANT = '2027-01-04T07:30:00.000Z';

type Samples = Partial<Record<RecordType, [id: string, data: Change['data']]>>;

function memberSamples(photoKey: string): Samples {
  const training = { goal: 'strength', level: 'beginner', location: 'home', equipment: [] };
  const body = { targetWeightKg: 68, sex: 'female', birthYear: 1990, heightCm: 170 };
  const habits = { householdSize: 2, units: 'metric', reminderTime: '07:00', activity: 'light' };
  const rest = { timeZone: 'Europe/Berlin', pregnantOrBreastfeeding: false };
  return {
    profile: [SOLE_RECORD_ID, { ...training, ...body, ...habits, ...rest }],
    foodRestrictions: [SOLE_RECORD_ID, { dietPref: 'vegetarian', allergens: ['sesame'] }],
    progressEntry: [randomUUID(), weighIn({ photoKey, waistCm: 80, note: 'Jalapeño ½ 🌶' }).data],
  };
}

function trainingSamples({ plans, workouts, exercises }: ContentLists): Samples {
  const [fromExerciseId = '', toExerciseId] = exercises.map(({ id }) => id);
  const enrollmentId = randomUUID();
  const day = { enrollmentId, planDay: planDayKey({ week: 1, day: 1 }), date: MONDAY };
  const entries = [{ exerciseId: fromExerciseId, set: 1, reps: 10, weightKg: 12.5 }];
  const log = { workoutId: workouts[0]?.id, completedAt: INSTANT, durationSec: 1500, rpe: 7 };
  return {
    enrollment: [enrollmentId, { planId: plans[0]?.id, startedAt: MONDAY, createdAt: INSTANT }],
    planEvent: [randomUUID(), { ...day, kind: 'dayDone', at: INSTANT }],
    sessionLog: [randomUUID(), { ...day, ...log, entries }],
    exerciseSwap: [fromExerciseId, { fromExerciseId, toExerciseId }],
  };
}

function mealSamples(content: ContentLists): Samples {
  const recipeId = mustExist(content.recipes[0]).id;
  const place = { day: 1, meal: 'dinner' };
  const cooked = { ...place, recipeId, servings: 2, portion: 1.25, leftoverOf: null };
  const slots = [cooked, { ...cooked, day: 2, leftoverOf: place }];
  const changes = [{ ...place, fromRecipeId: recipeId, toRecipeId: null, reason: 'allergen' }];
  const [mealPlanId, coachWeekId] = [randomUUID(), content['meal-plans'][0]?.id];
  const adjustments = { kcalAdjustment: -100, proteinAdjustmentG: 10 };
  const amount = { name: 'Oats', qty: 140, unit: 'g', aisle: 'pantry' };
  const uses = [{ date: MONDAY, meal: 'dinner', recipeId }];
  const items = [{ ...amount, buyQty: 140, staple: false, freezeOrBuyLater: false, uses }];
  const range = { from: MONDAY, to: '2027-01-10' };
  const listId = `${range.from}_${range.to}`;
  return {
    mealPlan: [mealPlanId, { kind: 'custom', title: 'My week', weekStart: MONDAY, slots }],
    mealWeekChoice: [MONDAY, { mealPlanId }],
    fittedWeek: [MONDAY, { coachWeekId, slots, changes, fittedTo: 'digest' }],
    nutritionSettings: [SOLE_RECORD_ID, { fitToGoal: true, ...adjustments, dislikedFoodIds: [] }],
    favouriteRecipe: [recipeId, { recipeId }],
    shoppingList: [listId, { ...range, mealPlanId, generatedAt: INSTANT, items }],
    manualItem: [randomUUID(), { ...amount, name: '5 spice powder', qty: null, unit: '' }],
    shoppingTick: [`${listId}|oats|g`, { listId, checked: true, qty: 140 }],
  };
}

/** One record of each type, and a deleted one. */
export function sampleRecords(content: ContentLists, photoKey: string): Change[] {
  const samples = {
    ...memberSamples(photoKey),
    ...trainingSamples(content),
    ...mealSamples(content),
  };
  const stamp = stampAt(Date.parse(INSTANT));
  const live = Object.entries(samples).map(([type, [id, data]]) => ({ type, id, stamp, data }));
  return [...live, weighIn({}, { data: null })];
}
