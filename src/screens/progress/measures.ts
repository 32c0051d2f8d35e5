import {
  type BodyMeasure,
  lengthFromCm,
  lengthToCm,
  type UnitSystem,
  weightFromKg,
  weightToKg,
} from '#domain';
import { showLength, showWeight } from '@/i18n/format';

interface Scale {
  kind: 'weight' | 'length';
  toTyped: (stored: number, units: UnitSystem) => number;
  toStored: (typed: number, units: UnitSystem) => number;
  show: (stored: number, units: UnitSystem) => string;
}

const WEIGHT: Scale = {
  kind: 'weight',
  toTyped: weightFromKg,
  toStored: weightToKg,
  show: showWeight,
};
const LENGTH: Scale = {
  kind: 'length',
  toTyped: lengthFromCm,
  toStored: lengthToCm,
  show: showLength,
};

export function scaleOf(measure: BodyMeasure): Scale {
  return measure === 'weightKg' ? WEIGHT : LENGTH;
}
