// Fitting looks for the week with the lowest cost. One point is about one changed meal, and each
// limit sits a little inside its standard, so that missing the standard costs more than a swap.
import type { DailyTargets } from '../eater';
import { fatEnergyShare, proteinEnergyShare, type Nutrients } from '../recipe';
import { STANDARDS } from '../standards';

export function excess(value: number, limit: number): number {
  return value > limit ? value - limit : 0;
}

export function dayKcalCost(kcal: number, targets: DailyTargets): number {
  const miss = Math.abs(kcal / targets.kcal - 1);
  return 300 * excess(miss, STANDARDS.kcalTolerance - 0.015);
}

/** The standard is the week's, but a day at half or double the target reads as a mistake. */
export function dayProteinCost(proteinG: number, targets: DailyTargets): number {
  const reached = proteinG / targets.proteinG;
  return 12 * (excess(0.8, reached) + excess(reached, 1.3));
}

export function proteinCost(average: Nutrients, targets: DailyTargets): number {
  const reached = average.proteinG / targets.proteinG;
  return (
    40 * excess(1, reached) +
    700 * excess(STANDARDS.minProteinReached + 0.02, reached) +
    500 * excess(proteinEnergyShare(average), STANDARDS.maxProteinShare - 0.005)
  );
}

/** Leaves the fit some room where the target is itself the top of the range. */
const LEAST_PROTEIN_HEADROOM = 1.03;

/** More than enough does no harm at first, but far more is hard to eat and to digest. */
function surfeitCost(average: Nutrients, targets: DailyTargets): number {
  const protein = average.proteinG / targets.proteinG;
  const ceiling = (targets.proteinCeilingG ?? Infinity) / targets.proteinG;
  return (
    150 * excess(protein, Math.max(LEAST_PROTEIN_HEADROOM, ceiling)) +
    120 * excess(protein, 1.2) +
    70 * excess(protein, 1.5) +
    0.3 * excess(average.fibreG, 50) +
    0.7 * excess(average.fibreG, 70)
  );
}

export function balanceCost(average: Nutrients, targets: DailyTargets | null): number {
  if (average.kcal === 0) return 0;
  const fat = fatEnergyShare(average);
  const fibre = average.fibreG / average.kcal / STANDARDS.minFibreGPerKcal;
  const sodium = average.sodiumMg / average.kcal / STANDARDS.maxSodiumMgPerKcal;
  return (
    600 * (excess(STANDARDS.minFatShare + 0.01, fat) + excess(fat, STANDARDS.maxFatShare - 0.01)) +
    150 * (excess(1.04, fibre) + excess(sodium, 0.96)) +
    (targets ? surfeitCost(average, targets) : 0)
  );
}
