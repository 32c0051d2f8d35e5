import {
  type Checklist,
  type ChecklistRow,
  type Food,
  type ListRange,
  shelfMeasure,
  type UnitSystem,
} from '#domain';
import { t } from '@/i18n';
import { showDate, showNumber } from '@/i18n/format';
import { showFoodAmount } from '../recipes/amounts';

export function showRange({ from, to }: ListRange): string {
  if (from === to) return showDate(from, 'short');
  return t('shopping.range', { from: showDate(from, 'short'), to: showDate(to, 'short') });
}

/** A member's own item keeps the unit that they typed. Empty when it has no amount. */
export function showRowAmount({ qty, unit, manual }: ChecklistRow, units: UnitSystem): string {
  if (qty === null) return unit;
  if (unit === '' || unit === 'piece') return t('shopping.pieces', { value: showNumber(qty) });
  return manual
    ? t('units.amount', { value: showNumber(qty), unit })
    : showFoodAmount(qty, unit, units);
}

/** Such as "milk 2 cup". */
export function showRow(row: ChecklistRow, units: UnitSystem): string {
  return t('shopping.line', { name: row.name, amount: showRowAmount(row, units) }).trim();
}

/** Such as "About 9 bulbs", for an amount that no shop sells in the recipes' unit. */
export function showShelfMeasure(
  { qty, manual }: ChecklistRow,
  food: Food | undefined,
  units: UnitSystem,
): string | undefined {
  const measure = food && qty !== null && !manual && shelfMeasure(qty, food);
  if (!measure) return undefined;
  return t('shopping.about', { amount: showFoodAmount(measure.qty, measure.unit, units) });
}

export function showExtra({ extraQty, unit }: ChecklistRow, units: UnitSystem): string {
  return t('shopping.extra', { amount: showFoodAmount(extraQty, unit, units) });
}

export interface ListSection {
  title: string;
  hint?: string;
  rows: ChecklistRow[];
}

/** The aisles, then the staples. */
export function sectionsOf({ aisles, staples }: Checklist): ListSection[] {
  return [
    ...aisles.map(({ aisle, rows }) => ({ title: t(`words.aisle.${aisle}`), rows })),
    { title: t('shopping.staples'), hint: t('shopping.staplesHint'), rows: staples },
  ].filter(({ rows }) => rows.length > 0);
}

/** Ticked, and no more of it has been needed since. */
export function isBought({ checked, extraQty }: ChecklistRow): boolean {
  return checked && extraQty === 0;
}

export interface LineNotes {
  shelfMeasure?: string;
  allergenWarning?: string;
}

function rowAsText(row: ChecklistRow, units: UnitSystem, added: LineNotes): string {
  const notes = [
    added.allergenWarning?.toLowerCase(),
    added.shelfMeasure?.toLowerCase(),
    row.extraQty > 0 && t('shopping.share.extra', { extra: showExtra(row, units) }),
    row.freezeOrBuyLater && t('shopping.freeze').toLowerCase(),
  ].flatMap((note) => (note ? `(${note})` : []));
  return [isBought(row) ? '☑' : '☐', showRow(row, units), ...notes].join(' ');
}

export function listAsText(
  checklist: Checklist,
  range: ListRange | null,
  units: UnitSystem,
  notesOf: (row: ChecklistRow) => LineNotes,
): string {
  const heading = range
    ? t('shopping.share.heading', { range: showRange(range) })
    : t('shopping.title');
  const sections = sectionsOf(checklist).map(({ title, rows }) =>
    [title, ...rows.map((row) => rowAsText(row, units, notesOf(row)))].join('\n'),
  );
  return [heading, ...sections].join('\n\n');
}
