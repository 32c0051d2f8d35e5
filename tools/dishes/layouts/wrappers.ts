import { oval, resized, towards, within, type Area } from '../engine/area';
import { texel } from '../engine/canvas';
import { deepen, toasted } from '../engine/colour';
import { boxy, dome, plateau, radial, ridge, stripes, TURN } from '../engine/maths';
import { cloud, noise } from '../engine/noise';
import { drop, restingHeight, type Portion, type Scene } from '../engine/piece';
import type { Arrangement } from './layout';
import { garnish, isLoose, scatter, serve } from './serve';

import { pileUp } from './carriers';
/** A half disc of bread or egg with its straight fold on the far side of `area`. */
function flap(scene: Scene, wrapper: Portion, area: Area, rise: number): void {
  const shape: Portion['shape'] = (x, y, seed) => {
    const distance = radial(x, (y + 1) / 2);
    const skin = wrapper.shape((x * area.length) / 290, (y * area.width) / 290, seed);
    if (distance > 1 || y < -1 + x * x * 0.1 || !skin) return undefined;
    const puff = dome(distance) * plateau(-y + x * x * 0.1, 0.55) * rise;
    return texel(puff + plateau(distance, 0.04) * 6 + skin.height * 0.6, skin.colour, skin.gloss);
  };
  const piece: Portion = {
    ...wrapper,
    length: area.length,
    width: area.width,
    habit: 'whole',
    wobble: 0.05,
    shape,
    amount: 1,
  };
  drop({ ...scene, zoom: 1 }, piece, area, { angle: area.angle, scale: 1 });
}

export const tacos: Arrangement = (scene, { base: [tortilla], parts, toppings }, well) => {
  if (!tortilla) return;
  const angle = TURN / 4 + scene.dice.between(0.15, 0.45);
  const near = { ...scene, bounds: undefined, zoom: 1 };
  for (const offset of [225, 0, -225]) {
    const area = oval(towards(well, angle + TURN / 4, offset), offset ? 275 : 295, 142, angle);
    drop(scene, { ...tortilla, length: area.length, width: area.width }, area, { angle, scale: 1 });
    const filling = { ...area, length: area.length * 0.9, width: 112 };
    parts.forEach((part, layer) =>
      scatter(
        near,
        [part],
        resized(filling, 1 - layer * 0.05),
        layer === 0 ? 2 : 0.4 * (part.amount ?? 1),
      ),
    );
    garnish(near, toppings, filling);
    curlUp(scene, tortilla, area);
  }
};

/** Raises a tortilla's two long edges round its filling. */
function curlUp(scene: Scene, tortilla: Portion, area: Area): void {
  const level = restingHeight(scene.canvas, area);
  const seed = scene.dice.between(0, 99);
  scene.canvas.cover(area, level + 8, (along, across) => {
    const outer = radial(along, across);
    const inner = radial(along * 0.97, across / 0.7);
    const skin = tortilla.shape(along * 0.9, across * 0.5, seed);
    if (outer > 1 || inner < 1 || !skin) return undefined;
    const share = (inner - 1) / (inner - outer + 0.001);
    return texel(dome(share) * dome(along) * 34 - 16 + skin.height * 0.5, skin.colour, skin.gloss);
  });
}

export const folded: Arrangement = (
  scene,
  { base: [wrapper, ...flecks], parts, toppings },
  well,
) => {
  if (!wrapper) return;
  const angle = scene.dice.spread(0.55);
  const pair = (wrapper.amount ?? 1) > 1;
  for (const offset of pair ? [140, -150] : [-25]) {
    const area = oval(
      towards(well, angle + TURN / 4, offset),
      pair ? 295 : 330,
      pair ? 122 : 172,
      angle,
    );
    const under = { ...area, ...within(area, 0, 0.3), width: area.width * 1.25 };
    flap(scene, wrapper, under, 2);
    const near = { ...scene, bounds: undefined, zoom: 0.85 };
    for (const along of [-0.6, 0.6, 0]) {
      const at = within(area, along, along ? 0.55 : 0.95);
      pileUp(near, parts, oval(at, area.length * 0.42, area.width * 0.55, angle - along * 0.95));
    }
    const lid = { ...area, ...within(area, 0, -0.12), width: area.width * 0.92 };
    flap(scene, wrapper, lid, 30);
    const middle = resized({ ...lid, ...within(lid, 0, -0.2) }, 0.66);
    scatter({ ...near, zoom: 0.7 }, flecks, middle, 0.06 * flecks.length);
    garnish(near, toppings, middle);
  }
};

/** Half a wrap, lying with its slanted cut face towards the viewer. */
function wrapHalf(scene: Scene, wrapper: Portion, parts: Portion[], face: Area): void {
  const seed = scene.dice.between(0, 99);
  const body = oval(towards(face, face.angle, -185), 215, face.width, face.angle);
  scene.canvas.cover(body, 36, (along, across) => {
    const distance = along > 0 ? Math.abs(across) : boxy(along, across, 0.45);
    const skin = wrapper.shape(
      along * 0.75,
      Math.asin(Math.max(-1, Math.min(1, across))) * 0.33,
      seed,
    );
    if (distance > 1 || along > 0.86 || !skin) return undefined;
    const seam = along + across * 0.55 + 0.3 + noise(across * 3, seed) * 0.05;
    const height = dome(distance) * 85 + skin.height * 0.6 + (seam > 0 ? 4 : 0);
    const grilled = toasted(
      skin.colour,
      stripes(along * 3 - across * 0.7, 0.18) * dome(distance) ** 3 * 0.55,
    );
    return texel(height, deepen(grilled, ridge(seam + 0.02, 0.03)), 0.2);
  });
  const [first] = parts;
  scene.canvas.cover(face, 112, (along, across) =>
    radial(along, across) > 1
      ? undefined
      : texel(0, deepen(first?.colour ?? wrapper.colour, 0.8), 0.3),
  );
  const inside = { ...scene, bounds: undefined, clip: resized(face, 0.97), zoom: 0.72 };
  parts.forEach((part, position) => {
    const bearing = (position / (parts.length - 1)) * TURN + seed;
    if (position === 0) return pileUp(inside, [part], resized(face, isLoose(part) ? 1.1 : 0.9));
    const patch = oval(
      within(face, Math.cos(bearing) * 0.55, Math.sin(bearing) * 0.55),
      face.width * 0.56,
      face.width * 0.4,
      face.angle + bearing + TURN / 4,
    );
    serve(inside, part, part.habit === 'spread' ? resized(patch, 0.75) : patch);
  });
  scene.canvas.cover(face, restingHeight(scene.canvas, face), (along, across, x, y) => {
    const offset = (radial(along, across) + cloud(x / 50, y / 50) * 0.03 - 0.96) / 0.065;
    return Math.abs(offset) > 1
      ? undefined
      : texel(dome(offset) * 7, deepen(wrapper.colour, ridge(offset, 0.25)), 0.1);
  });
}

export const wrap: Arrangement = (scene, { base: [wrapper], parts, toppings }, well) => {
  if (!wrapper) return;
  const angle = TURN / 4 + scene.dice.pick([-0.4, 0.35]);
  for (const side of [1, -1]) {
    const centre = towards(towards(well, angle + TURN / 4, side * 158), angle, 105 + side * 22);
    const face = oval(centre, 158, 146, angle + side * 0.07);
    wrapHalf(scene, wrapper, parts, face);
    garnish({ ...scene, zoom: 0.8 }, toppings, resized(face, 0.8));
  }
};
