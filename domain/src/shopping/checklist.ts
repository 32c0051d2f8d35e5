import { AISLES, type Aisle } from '../meals/vocabulary';
import { clamp, withoutFloatNoise } from '../numbers';
import type { WithId } from '../sync/records';
import { lineKey } from './merge';
import type { LineUse, ListLine, ManualItem, ShoppingList, ShoppingTick } from './records';

/** One of the spec's list items, joined from its line or manual item and its tick. */
export interface ChecklistRow {
  /** Unique in the list, and the id of the row's `shoppingTick` record. */
  tickId: string;
  name: string;
  /** The amount to buy. Null for a manual item without one. */
  qty: number | null;
  unit: string;
  aisle: Aisle;
  checked: boolean;
  manual: boolean;
  /** The `manualItem` record to edit or delete. */
  manualId: string | null;
  /** How much more is needed than when it was ticked; otherwise 0. */
  extraQty: number;
  /** What ended days before the list's range took of this line. */
  usedUpQty: number;
  freezeOrBuyLater: boolean;
  uses: LineUse[];
}

export interface Checklist {
  /** In the order of a shop, without empty aisles. Ticking never moves a row. */
  aisles: { aisle: Aisle; rows: ChecklistRow[] }[];
  /** Shown apart, under "check you have". */
  staples: ChecklistRow[];
  /** Of the rows in `aisles`. */
  checkedCount: number;
  totalCount: number;
}

/** Looked up by id, since years of shopping leave thousands. */
type Ticks = Pick<ReadonlyMap<string, ShoppingTick>, 'get'>;

function lineRow(line: ListLine, list: WithId<ShoppingList>, ticks: Ticks): ChecklistRow {
  const key = lineKey(line);
  const tickId = `${list.id}|${key}`;
  const tick = ticks.get(tickId);
  const usedUpQty = list.basis?.usedUp?.find((used) => used.line === key)?.qty ?? 0;
  const atHand =
    tick?.checked && tick.qty !== null ? withoutFloatNoise(tick.qty - usedUpQty) : line.buyQty;
  return {
    tickId,
    name: line.name,
    qty: line.buyQty,
    unit: line.unit,
    aisle: line.aisle,
    checked: tick?.checked ?? false,
    manual: false,
    manualId: null,
    extraQty: clamp(withoutFloatNoise(line.buyQty - atHand), 0, line.buyQty),
    usedUpQty,
    freezeOrBuyLater: line.freezeOrBuyLater,
    uses: line.uses,
  };
}

export function manualTickId(manualId: string): string {
  return `manual|${manualId}`;
}

function manualRows(item: WithId<ManualItem>, listId: string | null, ticks: Ticks): ChecklistRow[] {
  const { id, name, qty, unit, aisle } = item;
  const tickId = manualTickId(id);
  const tick = ticks.get(tickId);
  const wasBoughtOnAnotherShop = tick?.checked && tick.listId !== null && tick.listId !== listId;
  if (wasBoughtOnAnotherShop) return [];
  const checked = tick?.checked ?? false;
  const fromNoPlan = { extraQty: 0, usedUpQty: 0, freezeOrBuyLater: false, uses: [] };
  return [{ tickId, name, qty, unit, aisle, checked, manual: true, manualId: id, ...fromNoPlan }];
}

/** What the Shopping List screen shows. Manual items show even before any list is generated. */
export function buildChecklist(
  list: WithId<ShoppingList> | null,
  manualItems: readonly WithId<ManualItem>[],
  ticks: Ticks,
): Checklist {
  const rowsOf = (staple: boolean): ChecklistRow[] =>
    list?.items
      .filter((line) => line.staple === staple)
      .map((line) => lineRow(line, list, ticks)) ?? [];
  const manual = manualItems.flatMap((item) => manualRows(item, list?.id ?? null, ticks));
  const toBuy = [...rowsOf(false), ...manual].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  return {
    aisles: AISLES.map((aisle) => ({
      aisle,
      rows: toBuy.filter((row) => row.aisle === aisle),
    })).filter(({ rows }) => rows.length > 0),
    staples: rowsOf(true),
    checkedCount: toBuy.filter(({ checked }) => checked).length,
    totalCount: toBuy.length,
  };
}

/** The `shoppingTick` record to save. Ticking a ticked row again marks its extra as bought. */
export function tickFor(
  row: ChecklistRow,
  listId: string | null,
  checked: boolean,
): { id: string; data: ShoppingTick } {
  const qty = checked && row.qty !== null ? withoutFloatNoise(row.qty + row.usedUpQty) : null;
  return { id: row.tickId, data: { listId, checked, qty } };
}
