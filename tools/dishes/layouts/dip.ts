import { inset, oval, towards } from '../engine/area';
import { TURN } from '../engine/maths';
import { chooseGlaze, hollowWare } from '../scenery/vessels';
import { laySections } from './bowls';
import type { Arrangement } from './layout';
import { pour } from './pour';
import { garnish, scatter } from './serve';

export const dip: Arrangement = (scene, { base: [puree, ...mixedIn], parts, toppings }, well) => {
  if (!puree) return;
  const bearing = scene.dice.angle();
  laySections(
    scene,
    parts.length === 1 ? [...parts, ...parts] : parts,
    well,
    bearing + 0.95,
    TURN - 1.9,
    108,
  );
  const bowl = oval(towards(well, bearing, 92), 236);
  hollowWare(scene, bowl, chooseGlaze(scene, puree.colour), 50, 46, 70);
  const inside = inset(bowl, 24);
  pour(scene, puree, inside, 104);
  scatter({ ...scene, zoom: 0.8 }, mixedIn, inside, 0.16 * mixedIn.length, 106);
  garnish({ ...scene, bounds: inside }, toppings, inset(inside, 45));
};
