import {
  type FieldIssue,
  issuesByField,
  lengthFromCm,
  parseDecimal,
  type UnitSystem,
  weightFromKg,
} from '#domain';
import { validation } from './en';
import { t } from './index';

export type FieldErrors = Partial<Record<string, string>>;

/** For a schema to judge: null when blank, and NaN when the text isn't one clear number. */
export function readNumber(text: string): number | null {
  return text.trim() === '' ? null : (parseDecimal(text) ?? NaN);
}

/** A limit on a field named `…Kg` or `…Cm`, in the member's units and rounded inwards. */
function wordMeasuredRange(field: string, limits: number[], units: UnitSystem): string {
  const isWeight = field.endsWith('Kg');
  const convert = isWeight ? weightFromKg : lengthFromCm;
  const [min = 0, max = 0] = limits.map((limit) => convert(limit, units));
  const unit = t(`units.${isWeight ? 'weight' : 'length'}.${units}`);
  return t('validation.rangeWithUnit', { first: Math.ceil(min), second: Math.floor(max), unit });
}

/** Words one message code, such as `range:20:400`. */
export function wordIssue(code: string, field = '', units: UnitSystem = 'metric'): string {
  const [name = '', first, second] = code.split(':');
  if (name === 'range' && /(Kg|Cm)$/.test(field)) {
    return wordMeasuredRange(field, [Number(first), Number(second)], units);
  }
  const key = (name in validation ? name : 'invalid') as keyof typeof validation;
  return t(`validation.${key}`, { first, second });
}

/** A message for each refused field of a zod error, by dotted path. */
export function fieldErrors(
  error: { issues: readonly FieldIssue[] } | undefined,
  units: UnitSystem = 'metric',
): FieldErrors {
  const codes = Object.entries(issuesByField(error?.issues ?? []));
  return Object.fromEntries(codes.map(([field, code]) => [field, wordIssue(code, field, units)]));
}
