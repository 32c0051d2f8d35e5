import { weightFromKg, weightToKg, type UnitSystem } from '../../units';
import type { LoadKind } from '../library';
import { MAX_LOAD_KG } from '../records';

/** The light weights that are sold, and the even step from the last of them on. */
const RACKS: Record<LoadKind, Record<UnitSystem, { light: number[]; step: number }>> = {
  barbell: { metric: { light: [20], step: 2.5 }, imperial: { light: [45], step: 5 } },
  dumbbells: {
    metric: { light: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10], step: 2 },
    imperial: { light: [2, 3, 5, 8, 10, 12, 15], step: 5 },
  },
  kettlebell: {
    metric: { light: [4, 6, 8, 10, 12], step: 4 },
    imperial: { light: [10], step: 5 },
  },
  cable: { metric: { light: [2.5], step: 2.5 }, imperial: { light: [5], step: 5 } },
  machine: { metric: { light: [5], step: 5 }, imperial: { light: [10], step: 10 } },
};

// Fixed barbells, for those who lift less than the standard bar.
const FIXED_BARS: Record<UnitSystem, number[]> = {
  metric: [10, 12.5, 15, 17.5],
  imperial: [20, 30, 40],
};

export interface Rack {
  kind: LoadKind;
  units: UnitSystem;
}

/** Every weight on the rack in the member's own unit, lightest first, up to `beyond` and one more. */
function weightsUpTo({ kind, units }: Rack, beyond: number): number[] {
  const { light, step } = RACKS[kind][units];
  const weights = [...(kind === 'barbell' ? FIXED_BARS[units] : []), ...light];
  for (let next = Math.max(...light) + step; next <= beyond + step; next += step)
    weights.push(next);
  return weights;
}

/** The lightest real weight above `kg`. */
export function nextLoadUp(kg: number, rack: Rack): number {
  const shown = weightFromKg(kg, rack.units);
  const next = weightsUpTo(rack, shown).find((weight) => weight > shown) ?? shown;
  const nextKg = weightToKg(next, rack.units);
  return nextKg > MAX_LOAD_KG ? kg : nextKg;
}

/** The heaviest real weight below `kg`, or `kg` itself when there is none. */
export function nextLoadDown(kg: number, rack: Rack): number {
  const shown = weightFromKg(kg, rack.units);
  const next = weightsUpTo(rack, shown).findLast((weight) => weight < shown);
  return next === undefined ? kg : weightToKg(next, rack.units);
}

/** The real weight nearest to `kg`; the lighter of two that are as near. */
export function nearestLoad(kg: number, rack: Rack): number {
  const shown = weightFromKg(Math.min(kg, MAX_LOAD_KG * 0.99), rack.units);
  const nearest = weightsUpTo(rack, shown).reduce((best, weight) =>
    Math.abs(weight - shown) < Math.abs(best - shown) ? weight : best,
  );
  return weightToKg(nearest, rack.units);
}

/** A weight typed in the member's unit stays as typed; one from the other unit moves onto the rack. */
export function inOwnUnits(kg: number, rack: Rack): number {
  const wasTypedInTheseUnits = Number.isInteger(weightFromKg(kg, rack.units) * 4);
  return wasTypedInTheseUnits ? kg : nearestLoad(kg, rack);
}
