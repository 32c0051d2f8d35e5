import { parseDecimal } from '#domain';
import { readNumber } from '@/i18n/validation';

/** An item as its form holds it: the named numbers stay as they were typed. */
export type Typed<Item, Numbers extends keyof Item> = Omit<Item, Numbers> & Record<Numbers, string>;

/** For a schema to judge: NaN unless the text is one clear number. */
export function requiredNumber(text: string): number {
  return readNumber(text) ?? NaN;
}

export function numberAsText(value: number | null): string {
  if (value === null) return '';
  // Thirds have no short decimal, and must come back exactly.
  const thirds = [`${Math.floor(value)} 1/3`, `${Math.floor(value)} 2/3`];
  const exact = thirds.find((text) => parseDecimal(text) === value);
  return exact?.replace(/^0 /, '') ?? String(value);
}

/** Steps or tips, typed one on each line. Pasted numbers and bullets go: the app adds its own. */
export function readLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim().replace(/^(\d{1,2}[.)]|[-•])\s+/, ''))
    .filter(Boolean);
}

export function linesAsText(lines: readonly string[]): string {
  return lines.join('\n\n');
}
