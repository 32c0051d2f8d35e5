import {
  LOWEST_HEALTHY_BMI,
  weightAtBmi,
  type Activity,
  type Profile,
  type Sex,
  type TrainingGoal,
} from '../member/profile';
import { clamp, withoutFloatNoise } from '../numbers';
import type { CalendarDate } from '../primitives';
import { KCAL_PER_GRAM } from './recipe';
import type { NutritionSettings } from './records';
import { STANDARDS } from './standards';

const ACTIVITY_FACTOR: Record<Activity, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  high: 1.725,
  veryHigh: 1.9,
};
const KCAL_FLOOR: Record<Sex, number> = { female: 1200, male: 1500 };
const DEFICIT = { share: 0.2, maxKcal: 500 } as const;
const SURPLUS_KCAL = 200;
const MAX_ADJUSTMENT_KCAL = { down: 500, up: 1000 } as const;
const ADULT_AGE = 18;
const PROTEIN_PER_KG: Record<TrainingGoal, number> = {
  strength: 1.8,
  fatLoss: 1.6,
  generalFitness: 1.4,
};
const PROTEIN_PER_KG_RANGE = { min: 1.4, max: 2 } as const;
const REFERENCE_BMI = 25;
const FAT_ENERGY_SHARE = 0.28;

/** Coarse, so that a day's wobble on the scales doesn't move the targets or the plan. */
export const TARGET_STEP = { kcal: 50, proteinG: 5 } as const;

/** Mifflin-St Jeor, in kcal a day. */
export function restingEnergy(body: {
  sex: Sex;
  weightKg: number;
  heightCm: number;
  age: number;
}): number {
  const forSex = body.sex === 'male' ? 5 : -161;
  return withoutFloatNoise(10 * body.weightKg + 6.25 * body.heightCm - 5 * body.age + forSex);
}

/** The part of the profile that targets depend on. */
export type BodyProfile = Pick<
  Profile,
  | 'goal'
  | 'sex'
  | 'birthYear'
  | 'heightCm'
  | 'activity'
  | 'targetWeightKg'
  | 'pregnantOrBreastfeeding'
>;

type NoDeficitReason = 'underAge' | 'underweight' | 'pregnantOrBreastfeeding';

/** Why the suggested calories are what they are. `floor` is the safe minimum. */
export type KcalReason =
  'deficit' | 'surplus' | 'maintain' | 'floor' | 'targetReached' | NoDeficitReason;

export interface GoalTargets {
  kcal: number;
  proteinG: number;
  /** Just under the top of the range for the member's weight. It moves in step with the target. */
  proteinCeilingG: number;
  carbsG: number;
  fatG: number;
  maintenanceKcal: number;
  /** Before the member's adjustments. */
  suggested: { kcal: number; proteinG: number };
  kcalReason: KcalReason;
  /** `referenceWeight`: worked out at BMI 25. `energyCap`: held to 35% of the calories. */
  proteinReason: 'bodyWeight' | 'referenceWeight' | 'energyCap';
  proteinPerKg: number;
  /** How far the member may adjust each. */
  kcalRange: { min: number; max: number };
  proteinRange: { min: number; max: number };
}

export type BodyFigure = 'sex' | 'birthYear' | 'heightCm' | 'weightKg';

/** What the member has yet to give before there can be targets. */
export function missingBodyFigures(profile: BodyProfile, weightKg: number | null): BodyFigure[] {
  const figures = { ...profile, weightKg };
  return (['sex', 'birthYear', 'heightCm', 'weightKg'] as const).filter(
    (figure) => figures[figure] === null,
  );
}

type Body = Parameters<typeof restingEnergy>[0];

function stepUp(value: number, step: number): number {
  return Math.ceil(withoutFloatNoise(value / step)) * step;
}

function stepDown(value: number, step: number): number {
  return Math.floor(withoutFloatNoise(value / step)) * step;
}

function noDeficitReason(profile: BodyProfile, body: Body): NoDeficitReason | null {
  if (profile.pregnantOrBreastfeeding) return 'pregnantOrBreastfeeding';
  // Only the birth year is known, so this year's birthday may be still to come.
  if (body.age <= ADULT_AGE) return 'underAge';
  return body.weightKg < weightAtBmi(LOWEST_HEALTHY_BMI, body.heightCm) ? 'underweight' : null;
}

function changeForGoal(
  profile: BodyProfile,
  body: Body,
  maintenance: number,
): [number, KcalReason] {
  const aimsHigher = (profile.targetWeightKg ?? Infinity) > body.weightKg;
  if (profile.goal === 'strength' && aimsHigher) return [SURPLUS_KCAL, 'surplus'];
  if (profile.goal !== 'fatLoss') return [0, 'maintain'];

  const guard = noDeficitReason(profile, body);
  if (guard) return [0, guard];
  if (body.weightKg <= (profile.targetWeightKg ?? 0)) return [0, 'targetReached'];
  const deficit = stepDown(maintenance * DEFICIT.share, TARGET_STEP.kcal);
  return [-Math.min(DEFICIT.maxKcal, deficit), 'deficit'];
}

interface ProteinFigures extends Record<'grams' | 'min' | 'max' | 'ceiling', number> {
  reason: GoalTargets['proteinReason'];
}

function proteinFor(goal: TrainingGoal, body: Body, kcal: number): ProteinFigures {
  const weightKg = Math.min(body.weightKg, weightAtBmi(REFERENCE_BMI, body.heightCm));
  const capG = (kcal * STANDARDS.maxProteinShare) / KCAL_PER_GRAM.protein;
  const cap = stepDown(capG, TARGET_STEP.proteinG);
  const wanted = stepUp(weightKg * PROTEIN_PER_KG[goal], TARGET_STEP.proteinG);
  const max = Math.min(cap, stepDown(weightKg * PROTEIN_PER_KG_RANGE.max, TARGET_STEP.proteinG));
  const min = Math.min(max, stepUp(weightKg * PROTEIN_PER_KG_RANGE.min, TARGET_STEP.proteinG));
  const basis = weightKg < body.weightKg ? 'referenceWeight' : 'bodyWeight';
  const reason = wanted > cap ? 'energyCap' : basis;
  // From the least weight that gives this target, or every half kilo would fit another week.
  const leastKg = (wanted - TARGET_STEP.proteinG) / PROTEIN_PER_KG[goal];
  const ceiling = Math.floor(leastKg * PROTEIN_PER_KG_RANGE.max);
  return { grams: Math.min(wanted, max), reason, min, max, ceiling };
}

/** Daily targets, or null while `missingBodyFigures` names any. Unknown activity counts as light. */
export function nutritionTargets(input: {
  profile: BodyProfile;
  /** The latest logged weight. */
  weightKg: number | null;
  settings: Pick<NutritionSettings, 'kcalAdjustment' | 'proteinAdjustmentG'>;
  today: CalendarDate;
}): GoalTargets | null {
  const { profile, weightKg, settings, today } = input;
  const { sex, birthYear, heightCm } = profile;
  if (!sex || !birthYear || !heightCm || !weightKg) return null;
  const age = Math.max(0, Number(today.slice(0, 4)) - birthYear);
  const body = { sex, weightKg, heightCm, age };

  const burned = restingEnergy(body) * ACTIVITY_FACTOR[profile.activity ?? 'light'];
  const maintenanceKcal = stepUp(burned, TARGET_STEP.kcal);
  const [change, reason] = changeForGoal(profile, body, maintenanceKcal);
  const lowest = Math.max(KCAL_FLOOR[sex], noDeficitReason(profile, body) ? maintenanceKcal : 0);
  const suggestedKcal = Math.max(lowest, maintenanceKcal + change);
  const kcalRange = {
    min: Math.max(lowest, suggestedKcal - MAX_ADJUSTMENT_KCAL.down),
    max: suggestedKcal + MAX_ADJUSTMENT_KCAL.up,
  };
  const kcal = clamp(suggestedKcal + settings.kcalAdjustment, kcalRange.min, kcalRange.max);

  const protein = proteinFor(profile.goal, body, kcal);
  const proteinG = clamp(protein.grams + settings.proteinAdjustmentG, protein.min, protein.max);
  const fatKcal = kcal * FAT_ENERGY_SHARE;
  return {
    kcal,
    proteinG,
    proteinCeilingG: protein.ceiling,
    fatG: Math.round(fatKcal / KCAL_PER_GRAM.fat),
    carbsG: Math.round((kcal - fatKcal - proteinG * KCAL_PER_GRAM.protein) / KCAL_PER_GRAM.carbs),
    maintenanceKcal,
    suggested: { kcal: suggestedKcal, proteinG: protein.grams },
    kcalReason: suggestedKcal > maintenanceKcal + change ? 'floor' : reason,
    proteinReason: protein.reason,
    proteinPerKg: PROTEIN_PER_KG[profile.goal],
    kcalRange,
    proteinRange: { min: protein.min, max: protein.max },
  };
}
