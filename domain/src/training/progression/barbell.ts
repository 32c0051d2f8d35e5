import { roundTo } from '../../numbers';
import { weightFromKg, weightToKg, type UnitSystem } from '../../units';
import type { SetTarget } from './advice';
import type { Rack } from './loadSteps';

/** In the member's own unit. `easyStep` is the gap between weights that need no small plates. */
const BARBELLS: Record<UnitSystem, { bar: number; plates: number[]; easyStep: number }> = {
  metric: { bar: 20, plates: [20, 15, 10, 5, 2.5, 1.25], easyStep: 5 },
  imperial: { bar: 45, plates: [45, 25, 10, 5, 2.5], easyStep: 10 },
};

const RAMP_UP = [
  { fromKg: 40, share: 0.5, reps: 5 },
  { fromKg: 40, share: 0.7, reps: 3 },
  { fromKg: 90, share: 0.85, reps: 2 },
];

/**
 * The standard bar and the plates for each end of it, heaviest first, in the member's unit. Null
 * when the lift has no barbell, or the weight can't be made that way.
 */
export function barLoading(
  weightKg: number | null,
  rack: Rack | null,
): { bar: number; plates: number[] } | null {
  if (rack?.kind !== 'barbell' || weightKg === null) return null;
  const { bar, plates: sizes } = BARBELLS[rack.units];
  const plates: number[] = [];
  let left = (weightFromKg(weightKg, rack.units) - bar) / 2;
  for (const size of sizes) {
    for (; left >= size; left -= size) plates.push(size);
  }
  return left === 0 ? { bar, plates } : null;
}

/** Lighter sets to do before the first set of a heavy barbell lift. They aren't logged. */
export function rampUpTo(weightKg: number | null, rack: Rack | null): SetTarget[] {
  if (rack?.kind !== 'barbell' || weightKg === null) return [];
  const { bar, easyStep } = BARBELLS[rack.units];
  return RAMP_UP.filter(({ fromKg }) => weightKg >= fromKg).map(({ share, reps }) => {
    const steps = roundTo((weightFromKg(weightKg, rack.units) * share - bar) / easyStep);
    return { reps, weightKg: weightToKg(bar + Math.max(0, steps) * easyStep, rack.units) };
  });
}
