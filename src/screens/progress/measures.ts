import {
  type BodyMeasure,
  readableLength,
  lengthToCm,
  type UnitSystem,
  readableWeight,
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
  toTyped: readableWeight,
  toStored: weightToKg,
  show: showWeight,
};
const LENGTH: Scale = {
  kind: 'length',
  toTyped: readableLength,
  toStored: lengthToCm,
  show: showLength,
};

export function scaleOf(measure: BodyMeasure): Scale {
  return measure === 'weightKg' ? WEIGHT : LENGTH;
}
