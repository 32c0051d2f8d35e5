import { CUTS } from './cuts';
import { mix } from './engine/colour';
import type { Portion } from './engine/piece';
import { LAYOUTS, type LayoutName } from './layouts';
import type { Serving } from './layouts/layout';
import { LOOKS } from './looks';
import { VESSELS, type VesselName } from './scenery/vessels';
import { TONES } from './tones';

export interface Plating {
  layout: LayoutName;
  vessel?: VesselName;
  serving: Serving;
  foodIds: string[];
}

const ITEM =
  /^(?<food>[a-z-]+)(?::(?<cut>\w+))?(?:@(?<glaze>\w+)|=(?<dye>\w+))?(?<browned>!)?(?:\*(?<amount>[\d.]+))?(?:\^(?<size>[\d.]+))?$/;

function known<Name extends string>(
  table: Record<Name, unknown>,
  name: string,
  kind: string,
): Name {
  if (!Object.hasOwn(table, name)) throw new Error(`"${name}" is not a known ${kind}`);
  return name as Name;
}

function entry<Value>(table: Record<string, Value>, name: string, kind: string): Value {
  return table[known(table, name, kind)] as Value;
}

function parseItem(item: string): Portion & { foodId: string } {
  const { food, cut, glaze, dye, browned, amount, size } = ITEM.exec(item)?.groups ?? {};
  if (!food) throw new Error(`"${item}" is not of the form food:cut@glaze!*amount^size`);
  const [usualCut, ownFlesh, ownSkin, usualSize = 1] = entry(LOOKS, food, 'food in looks.ts');
  const [flesh, skin] = dye ? entry(TONES, dye, 'tone') : [ownFlesh, ownSkin];
  const piece = CUTS[known(CUTS, cut ?? usualCut, 'cut')](flesh, skin);
  const scale = Number(size ?? 1) * (cut ? 1 : usualSize);
  return {
    ...piece,
    foodId: food,
    length: piece.length * scale,
    width: piece.width * scale,
    colour: mix(flesh, skin, 0.3),
    glaze: glaze ? mix(...entry(TONES, glaze, 'tone'), 0.3) : undefined,
    browned: browned !== undefined,
    amount: amount ? Number(amount) : undefined,
  };
}

/** Reads `layout/vessel | base | parts | toppings | sides`; README.md describes the format. */
export function parsePlating(line: string): Plating {
  const [heading = '', ...lists] = line.split('|').map((field) => field.trim());
  if (lists.length > 4) throw new Error(`"${line}" has more than four lists of foods`);
  const [layout = '', vessel] = heading.split('/');
  const portions = lists.map((list) => list.split(/\s+/).filter(Boolean).map(parseItem));
  const [base = [], parts = [], toppings = [], sides = []] = portions;
  if (base.length + parts.length === 0) throw new Error(`"${line}" names no base and no parts`);
  return {
    layout: known(LAYOUTS, layout, 'layout'),
    vessel: vessel ? known(VESSELS, vessel, 'vessel') : undefined,
    serving: { base, parts, toppings, sides },
    foodIds: portions.flat().map(({ foodId }) => foodId),
  };
}
