import { CENTRE, oval, towards } from '../engine/area';
import { TURN } from '../engine/maths';
import type { Portion, Scene } from '../engine/piece';
import { layNapkin, layTable } from '../scenery/table';
import { VESSELS, type VesselName } from '../scenery/vessels';
import { beside, ladled, plated, sections, soup, topped, tossed } from './bowls';
import { dip } from './dip';
import { baked, pie, rolled } from './bakes';
import { batch, open } from './carriers';
import { glass, jar, mug } from './drinks';
import { folded, tacos, wrap } from './wrappers';
import type { Arrangement, Serving } from './layout';
import { isLoose, ramekin, serve } from './serve';
import { burger, sandwich, stack } from './stacks';

type Layout = (scene: Scene, serving: Serving, vessel?: VesselName) => void;

/** Sides stand in the corners of the picture, in a small dish where they need one. */
function laySides(scene: Scene, sides: Portion[], firstCorner: number): void {
  sides.forEach((side, position) => {
    const corner = firstCorner + (position * TURN) / 2;
    if (side.habit === 'whole' || side.habit === 'fan') {
      serve(scene, side, oval(towards(CENTRE, corner, 425), 150, 115, corner + TURN / 4));
    } else ramekin(scene, side, towards(CENTRE, corner, 425), isLoose(side) ? 132 : 112);
  });
}

function fromAbove(arrange: Arrangement, usualVessel: VesselName): Layout {
  return (scene, serving, vessel = usualVessel) => {
    const corner = TURN / 8 + (scene.dice.pick([0, 1, 2, 3]) * TURN) / 4;
    layTable(scene);
    layNapkin(scene, corner);
    const well = VESSELS[vessel](scene, (serving.base[0] ?? serving.parts[0])?.colour ?? 0);
    arrange({ ...scene, bounds: well }, serving, well);
    laySides(scene, serving.sides, corner + TURN / 4);
  };
}

function fromTheSide(arrange: (scene: Scene, serving: Serving) => void): Layout {
  return (scene, serving) => {
    scene.canvas.upright = true;
    layTable(scene);
    arrange(scene, serving);
  };
}

/** README.md says what each layout does with a plating's base and parts. */
export const LAYOUTS = {
  sections: fromAbove(sections, 'bowl'),
  topped: fromAbove(topped, 'bowl'),
  tossed: fromAbove(tossed, 'bowl'),
  soup: fromAbove(soup, 'bowl'),
  ladled: fromAbove(ladled, 'bowl'),
  beside: fromAbove(beside, 'bowl'),
  plated: fromAbove(plated, 'plate'),
  baked: fromAbove(baked, 'dish'),
  open: fromAbove(open, 'plate'),
  batch: fromAbove(batch, 'board'),
  tacos: fromAbove(tacos, 'board'),
  folded: fromAbove(folded, 'plate'),
  wrap: fromAbove(wrap, 'board'),
  pie: fromAbove(pie, 'dish'),
  rolled: fromAbove(rolled, 'dish'),
  dip: fromAbove(dip, 'plate'),
  glass: fromTheSide(glass),
  jar: fromTheSide(jar),
  mug: fromTheSide(mug),
  burger: fromTheSide(burger),
  stack: fromTheSide(stack),
  sandwich: fromTheSide(sandwich),
};

export type LayoutName = keyof typeof LAYOUTS;
