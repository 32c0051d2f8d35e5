// 12 digits drop the noise of binary floats and keep everything a person would type.
const CLEAN_DIGITS = 12;

export function withoutFloatNoise(value: number): number {
  return Number(value.toPrecision(CLEAN_DIGITS));
}

/** Rounds half up in decimal, so 1.005 gives 1.01. Negative `decimals` round to tens and so on. */
export function roundTo(value: number, decimals = 0): number {
  const shifted = Math.round(withoutFloatNoise(value * 10 ** decimals));
  return withoutFloatNoise(shifted / 10 ** decimals);
}

export function roundSignificant(value: number, figures: number): number {
  const exponent = Number(value.toExponential(CLEAN_DIGITS - 1).split('e')[1]);
  return roundTo(value, figures - 1 - exponent);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const FULL_WIDTH = /[，-９]/g;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
// "1,234" and "2.500" are thousands to some people and decimals to others. The app itself writes "1.125".
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/;

/** Reads "72,5", "72.5", "1 1/2" or "1½". Null when the text isn't one clear number. */
export function parseDecimal(text: string): number | null {
  const typed = text
    .replace(VULGAR_FRACTION, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace('⁄', '/')
    .replace(/\s+/g, ' ')
    .trim();
  const sign = /^[-−]/.test(typed) ? -1 : 1;
  const digits = typed.replace(/^[-−+] ?/, '');

  const fraction = FRACTION.exec(digits);
  const isDecimal = DECIMAL.test(digits) && !MAYBE_THOUSANDS.test(digits);
  if (!fraction && !isDecimal) return null;
  const value = fraction
    ? Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3])
    : Number(digits.replace(',', '.'));
  return Number.isFinite(value) ? sign * value : null;
}
