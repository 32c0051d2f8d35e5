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
