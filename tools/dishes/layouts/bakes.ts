import { inset, oval, resized, within } from '../engine/area';
import { texel } from '../engine/canvas';
import { deepen, toasted } from '../engine/colour';
import { boxy, dome, plateau, ramp, ridge, TURN } from '../engine/maths';
import { noise } from '../engine/noise';
import { drop, type Portion } from '../engine/piece';
import type { Arrangement } from './layout';
import { pour, spoon } from './pour';
import { garnish, scatter } from './serve';

import { stew } from './bowls';
/** Something set in its pan, with the parts baked into it and the first cuts made. */
export const baked: Arrangement = (scene, { base: [filling], parts, toppings }, well) => {
  if (!filling) return;
  pour(scene, filling, well, well.level);
  scatter(scene, parts, inset(well, 10), Math.min(0.6, parts.length * 0.17), well.level + 2);
  const { canvas } = scene;
  const frame = well.corners > 0 ? well : { ...well, angle: scene.dice.angle() };
  canvas.visit(frame, 1, (index, along, across, x, y) => {
    if (boxy(along, across, well.corners) > 0.99) return;
    const stray = noise(x / 14, y / 14) * 0.004;
    const line =
      well.corners > 0
        ? Math.min(Math.abs(across), Math.abs(Math.abs(along) - 0.33))
        : Math.min(Math.abs(across), Math.abs(Math.abs(across) * 0.5 - Math.abs(along) * 0.866));
    const groove = ramp(0.02, 0, line + stray);
    if (groove === 0) return;
    const relief = (canvas.relief[index] ?? 0) - groove * 5;
    canvas.put(
      index,
      (canvas.height[index] ?? 0) - groove * 10,
      relief,
      deepen(canvas.colour[index] ?? 0, groove),
      0.2,
    );
  });
  garnish(scene, toppings, resized(well, 0.8));
};

/** A browned lid with one helping gone, so that the filling shows. */
export const pie: Arrangement = (
  scene,
  { base: [lid], parts: [sauce, ...pieces], toppings },
  well,
) => {
  if (!lid || !sauce) return;
  pour(scene, lid, well, well.level + 30);
  scene.canvas.visit(well, 0.97, (index, along, across) => {
    if (boxy(along, across, well.corners) > 0.97) return;
    const fork =
      Math.sin(across * 62 + noise(along * 3, across * 3) * 5) *
      ramp(-0.6, 0.2, noise(along * 4, across * 5));
    scene.canvas.relief[index] = (scene.canvas.relief[index] ?? 0) + fork * 1.5;
    scene.canvas.colour[index] = toasted(scene.canvas.colour[index] ?? 0, fork * 0.22);
  });
  garnish(scene, toppings, resized(well, 0.9));
  const gap = {
    ...well,
    ...within(well, 0.46, 0.4),
    length: well.length * 0.53,
    width: well.width * 0.59,
    corners: 0.4,
  };
  pour(scene, sauce, gap, well.level - 8);
  stew({ ...scene, bounds: gap }, [...pieces, ...pieces], gap, well.level - 8);
};

/** Rolls lying side by side, with the parts spooned across them. */
export const rolled: Arrangement = (scene, { base: [wrapper], parts, toppings }, well) => {
  if (!wrapper) return;
  const [sauce, ...pieces] = parts;
  const sauced = sauce?.habit === 'spread';
  if (sauced) pour(scene, sauce, well, well.level);
  const roll: Portion = {
    ...wrapper,
    habit: 'whole',
    length: sauced ? well.width * 0.92 : 190,
    width: 66,
    shape: (x, y, seed) => {
      const distance = boxy(x, y, 0.85);
      const skin = wrapper.shape(x * 0.85, y * 0.3, seed);
      if (distance > 1 || !skin) return undefined;
      const seam = y + noise(x * 3, seed) * 0.15 - 0.3;
      const height =
        dome(y) * 44 * plateau(Math.abs(x), 0.06) + skin.height * 0.4 + (seam < 0 ? 3 : 0);
      return texel(height, deepen(skin.colour, ridge(seam, 0.1)), skin.gloss * 0.5);
    },
  };
  for (const along of sauced ? [-0.76, -0.38, 0, 0.38, 0.76] : [-0.63, -0.21, 0.21, 0.63]) {
    const area = oval(
      within(well, along, 0),
      roll.length,
      roll.width,
      well.angle + TURN / 4 + scene.dice.spread(0.05),
    );
    // Without a sauce the parts are the filling, which pokes out at both ends.
    for (const end of sauced ? [] : [-0.95, 0.95]) {
      for (const part of [...parts, ...parts]) {
        drop(scene, part, within(area, end, scene.dice.spread(0.45)), {
          angle: area.angle + scene.dice.spread(0.3),
        });
      }
    }
    drop(scene, roll, area, { angle: area.angle, scale: 1 });
  }
  const band = { ...well, length: well.length * 0.92, width: well.width * 0.42, corners: 0.5 };
  if (sauced) {
    spoon(scene, sauce, band, 22);
    scatter(scene, pieces, band, 0.9);
  }
  garnish(scene, toppings, band);
};
