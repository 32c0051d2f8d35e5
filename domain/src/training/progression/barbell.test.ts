import { expect, it } from 'vitest';
import { weightFromKg, weightToKg, type UnitSystem } from '../../units';
import { barLoading, rampUpTo } from './barbell';

it.each<[number, UnitSystem, number[] | undefined]>([
  [275, 'imperial', [45, 45, 25]],
  [210, 'imperial', [45, 25, 10, 2.5]],
  [45, 'imperial', []],
  [62.5, 'metric', [20, 1.25]],
  [137, 'imperial', undefined],
  [30, 'imperial', undefined],
])('loads %d (%s) with %j a side', (weight, units, plates) => {
  expect(barLoading(weightToKg(weight, units), { kind: 'barbell', units })?.plates).toEqual(plates);
});

it.each<[number, UnitSystem, number[]]>([
  [275, 'imperial', [135, 195, 235]],
  [135, 'imperial', [65, 95]],
  [92.5, 'metric', [45, 65, 80]],
  [40, 'metric', [20, 30]],
  [37.5, 'metric', []],
])('ramps up to %d (%s) with %j', (weight, units, ramp) => {
  const sets = rampUpTo(weightToKg(weight, units), { kind: 'barbell', units });
  expect(sets.map(({ weightKg }) => weightFromKg(weightKg ?? 0, units))).toEqual(ramp);
});

it('has nothing to say about a machine', () => {
  const rack = { kind: 'machine', units: 'metric' } as const;
  expect([barLoading(100, rack), rampUpTo(100, rack)]).toEqual([null, []]);
});
