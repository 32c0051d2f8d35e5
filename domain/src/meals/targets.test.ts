import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ACTIVITIES, GOALS, SEXES } from '../member/profile';
import { DEFAULT_NUTRITION_SETTINGS } from './records';
import { missingBodyFigures, nutritionTargets, restingEnergy, type BodyProfile } from './targets';

const PROFILE: BodyProfile = {
  goal: 'fatLoss',
  targetWeightKg: null,
  sex: 'female',
  birthYear: 1992,
  heightCm: 168,
  activity: 'moderate',
  pregnantOrBreastfeeding: false,
};

function targetsOf(profile: Partial<BodyProfile>, weightKg: number | null = 70, adjustments = {}) {
  const settings = { ...DEFAULT_NUTRITION_SETTINGS, ...adjustments };
  const today = '2027-06-01';
  return nutritionTargets({ profile: { ...PROFILE, ...profile }, weightKg, settings, today });
}

describe('nutritionTargets', () => {
  it('starts from Mifflin-St Jeor', () => {
    expect(restingEnergy({ sex: 'male', weightKg: 80, heightCm: 180, age: 30 })).toBe(1780);
    expect(restingEnergy({ sex: 'female', weightKg: 60, heightCm: 165, age: 40 })).toBe(1270.25);
  });

  it.each([
    [{}, 70, 1800, 'deficit'],
    [{ goal: 'generalFitness' }, 70, 2200, 'maintain'],
    [{ goal: 'strength' }, 70, 2400, 'surplus'],
    [{ goal: 'strength', targetWeightKg: 65 }, 70, 2200, 'maintain'],
    [{ targetWeightKg: 70 }, 70, 2200, 'targetReached'],
    [{ pregnantOrBreastfeeding: true }, 70, 2200, 'pregnantOrBreastfeeding'],
    [{ birthYear: 2009 }, 70, 2350, 'underAge'],
    [{}, 50, 1900, 'underweight'],
    [{ birthYear: 1957, heightCm: 150, activity: 'sedentary' }, 55, 1200, 'floor'],
  ] as const)('gives %j at %d kg %d kcal: %s', (profile, weightKg, kcal, kcalReason) => {
    expect(targetsOf(profile, weightKg)).toMatchObject({ kcal, kcalReason });
  });

  it('bases protein on a reference weight at high BMI, and lets the energy cap win', () => {
    expect(targetsOf({})).toMatchObject({ proteinG: 115, proteinReason: 'bodyWeight' });
    expect(targetsOf({}, 120)).toMatchObject({ proteinG: 115, proteinReason: 'referenceWeight' });
    const capped = targetsOf({ birthYear: 1957, activity: 'sedentary' });
    expect(capped).toMatchObject({ kcal: 1200, proteinG: 105, proteinReason: 'energyCap' });
  });

  it('moves the protein ceiling only with the target, and keeps it within 2 g per kg', () => {
    const weights = [67, 67.5, 68, 68.5, 69];
    const figures = weights.map((weightKg) => targetsOf({ goal: 'strength' }, weightKg));
    expect(figures).toMatchObject(weights.map(() => ({ proteinG: 125, proteinCeilingG: 133 })));
  });

  it('follows the weight under an adjustment', () => {
    const adjusted = (weightKg: number) => targetsOf({}, weightKg, { kcalAdjustment: 100 })?.kcal;
    expect([adjusted(70), adjusted(60)]).toEqual([1900, 1750]);
  });

  it('has no targets without the body figures, and names them', () => {
    expect(targetsOf({ sex: null })).toBeNull();
    expect(targetsOf({}, null)).toBeNull();
    expect(missingBodyFigures({ ...PROFILE, heightCm: null }, null)).toEqual([
      'heightCm',
      'weightKg',
    ]);
  });

  it('keeps every safeguard for any body and adjustment', () => {
    const profiles = fc.record({
      goal: fc.constantFrom(...GOALS),
      sex: fc.constantFrom(...SEXES),
      activity: fc.constantFrom(...ACTIVITIES),
      birthYear: fc.integer({ min: 1930, max: 2015 }),
      heightCm: fc.integer({ min: 100, max: 250 }),
      pregnantOrBreastfeeding: fc.boolean(),
    });
    const adjustments = fc.record({
      kcalAdjustment: fc.integer({ min: -1000, max: 1000 }),
      proteinAdjustmentG: fc.integer({ min: -100, max: 100 }),
    });
    const weights = fc.integer({ min: 20, max: 400 });
    const property = fc.property(
      profiles,
      weights,
      adjustments,
      (profile, weightKg, adjustment) => {
        const targets = targetsOf(profile, weightKg, adjustment);
        if (!targets) throw new Error('The body figures are all there.');
        expect(targets.kcal).toBeGreaterThanOrEqual(profile.sex === 'male' ? 1500 : 1200);
        expect(targets.maintenanceKcal - targets.suggested.kcal).toBeLessThanOrEqual(500);
        expect(targets.proteinG * 4).toBeLessThanOrEqual(targets.kcal * 0.35);
        expect(targets.proteinG).toBeLessThanOrEqual(weightKg * 2);
        const isUnderweight = weightKg / (profile.heightCm / 100) ** 2 < 18.5;
        if (profile.pregnantOrBreastfeeding || profile.birthYear >= 2009 || isUnderweight) {
          expect(targets.kcal).toBeGreaterThanOrEqual(targets.maintenanceKcal);
        }
      },
    );
    fc.assert(property, { seed: 4, numRuns: 500 });
  });
});
