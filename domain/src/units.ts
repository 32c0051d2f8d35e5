import { roundTo } from './numbers';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const KG_PER_LB = 0.45359237;
export const CM_PER_INCH = 2.54;

// Stored values keep every digit of the conversion, so that what was typed comes back as typed.

export function weightToKg(typed: number, units: UnitSystem): number {
  return units === 'imperial' ? typed * KG_PER_LB : typed;
}

export function weightFromKg(kg: number, units: UnitSystem): number {
  return roundTo(units === 'imperial' ? kg / KG_PER_LB : kg, 2);
}

export function lengthToCm(typed: number, units: UnitSystem): number {
  return units === 'imperial' ? typed * CM_PER_INCH : typed;
}

export function lengthFromCm(cm: number, units: UnitSystem): number {
  return roundTo(units === 'imperial' ? cm / CM_PER_INCH : cm, 2);
}

/** Two decimals for a figure typed in this unit, and one for a figure converted from the other. */
function readable(exact: number): number {
  const asTyped = roundTo(exact, 2);
  return Math.abs(exact - asTyped) < 1e-6 ? asTyped : roundTo(exact, 1);
}

export function readableWeight(kg: number, units: UnitSystem): number {
  return readable(kg / weightToKg(1, units));
}

export function readableLength(cm: number, units: UnitSystem): number {
  return readable(cm / lengthToCm(1, units));
}
