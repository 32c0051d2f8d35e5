import { withoutFloatNoise } from '../numbers';

interface Amount {
  name: string;
  qty: number;
  unit: string;
}

function tidy(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** The same for two amounts exactly when they belong on one line. */
export function lineKey({ name, unit }: Omit<Amount, 'qty'>): string {
  return `${tidy(name)}|${tidy(unit)}`;
}

/**
 * Merges by lower-case name and unit, summing the quantities. The same name in another unit stays
 * a line of its own. Lines keep the order, and the other fields, of their first ingredient.
 */
export function mergeIngredients<Item extends Amount>(ingredients: readonly Item[]): Item[] {
  const lines = new Map<string, Item>();
  for (const ingredient of ingredients) {
    const key = lineKey(ingredient);
    const line = lines.get(key) ?? { ...ingredient, name: tidy(ingredient.name), qty: 0 };
    lines.set(key, { ...line, qty: withoutFloatNoise(line.qty + ingredient.qty) });
  }
  return [...lines.values()];
}
