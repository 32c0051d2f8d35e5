import { oval } from '../engine/area';
import { texel } from '../engine/canvas';
import { filtered, lighten, mix, toasted } from '../engine/colour';
import { dome, plateau, radial, ramp } from '../engine/maths';
import { cloud } from '../engine/noise';
import { drop, type Portion, type Scene } from '../engine/piece';
import { chooseGlaze } from '../scenery/vessels';
import type { Serving } from './layout';
import { spoon } from './pour';
import { garnish } from './serve';

import {
  dressTop,
  drawDrum,
  flattened,
  paintShadow,
  SQUASH,
  strewSides,
  type Drum,
} from './upright';

function flatPlate(scene: Scene, food: Portion): void {
  const { body, rim } = chooseGlaze(scene, food.colour);
  paintShadow(scene, oval({ x: 25, y: 185 }, 480, 250), 0.8);
  scene.canvas.cover(oval({ x: 0, y: 145 }, 392, 200), 7, (along, across) => {
    const distance = radial(along, across);
    if (distance > 1) return undefined;
    return texel(
      ramp(0.74, 0.96, distance) * 10 * plateau(distance, 0.03),
      mix(body, rim, ramp(0.95, 0.98, distance)),
      0.6,
    );
  });
}

/** A pancake, a slice of bread or a patty, lying level. */
function slab(scene: Scene, portion: Portion, drum: Drum): void {
  const seed = scene.dice.between(0, 99);
  const square = (drum.roundness ?? 2) < 2;
  const rim = portion.shape(0, 0.95, seed)?.colour ?? portion.colour;
  const edge = portion.browned ? mix(rim, 0x7c4c2c, 0.6) : rim;
  drawDrum(
    scene,
    drum,
    (along, across) => {
      const point = square
        ? portion.shape((along + across) * 0.78, (along - across) * 0.78, seed)
        : portion.shape(along * 0.96, across * 0.96, seed);
      return texel((point?.height ?? 0) * 0.4, point?.colour ?? edge, point?.gloss ?? 0.2);
    },
    (along, down) => {
      const bulge = dome(down * 2 - 1);
      if (Math.abs(along) > 0.965 + bulge * 0.035) return undefined;
      const crumb = cloud(along * 20 + seed, (down * drum.thickness) / 15);
      const colour = toasted(
        lighten(edge, bulge * 0.1),
        (1 - bulge) * 0.6 + crumb * (portion.browned ? 0.6 : 0.2),
      );
      return texel(
        bulge * drum.thickness * 0.4 + crumb * (portion.browned ? 4 : 1.4),
        filtered(colour, mix(0xffffff, 0xc8a888, down * down)),
        0.3,
      );
    },
  );
}

/** A filling that shows round the front edge of a stack. */
function frill(scene: Scene, portion: Portion, drum: Drum): void {
  const count = Math.max(
    5,
    Math.round(((drum.radius * 3.2) / portion.length) * (portion.width < 22 ? 2.5 : 1)),
  );
  const spots = Array.from({ length: count }, (_, piece) => (piece / (count - 1)) * 2 - 1);
  const roundness = drum.roundness ?? 2;
  for (const along of spots.sort((first, second) => Math.abs(second) - Math.abs(first))) {
    const front = (1 - Math.abs(along) ** roundness) ** (1 / roundness);
    const at = {
      x: along * (drum.radius - portion.length * 0.55),
      y: drum.y + front * drum.radius * SQUASH + scene.dice.spread(11) + 8,
    };
    drop(scene, portion.width > 30 ? flattened(portion) : portion, at, {
      angle: -along * 0.45 + scene.dice.spread(0.2),
      scale: 1.15,
    });
  }
}

export function sandwich(scene: Scene, { base: [bread], parts, toppings, sides }: Serving): void {
  if (!bread) return;
  flatPlate(scene, bread);
  const drum: Drum = { x: 0, y: 110, radius: 325, thickness: 52, level: 24, roundness: 1.35 };
  slab(scene, bread, drum);
  const step = Math.min(58, 175 / parts.length);
  for (const part of parts) {
    drum.y -= step;
    drum.level += 12;
    if (part.habit === 'spread' || part.habit === 'whole')
      slab(scene, part, { ...drum, radius: 290, thickness: step + 4, roundness: 1.7 });
    else frill(scene, part, { ...drum, y: drum.y + step * 0.4 });
  }
  slab(scene, bread, { ...drum, y: drum.y - 50, level: drum.level + 90 });
  garnish(scene, toppings, oval({ x: 0, y: drum.y - 50 }, 200, 80));
  strewSides(scene, sides);
}

export function stack(
  scene: Scene,
  { base: [cake, syrup], parts, toppings, sides }: Serving,
): void {
  if (!cake) return;
  flatPlate(scene, cake);
  const drum: Drum = { x: 0, y: 165, radius: 262, thickness: 50, level: 14 };
  for (let layer = 0; layer < 5; layer++) {
    Object.assign(drum, {
      x: scene.dice.spread(13),
      y: drum.y - 49,
      level: drum.level + 9,
      radius: 262 + scene.dice.spread(9),
    });
    slab(scene, cake, drum);
  }
  if (syrup) spoon(scene, syrup, oval(drum, 215, 92), 5);
  dressTop(scene, parts, toppings, oval(drum, 225, 100));
  strewSides(scene, sides);
}

export function burger(scene: Scene, { base: [bun], parts }: Serving): void {
  if (!bun) return;
  flatPlate(scene, bun);
  const drum: Drum = { x: 0, y: 115, radius: 250, thickness: 70, level: 24 };
  slab(scene, bun, drum);
  for (const part of parts) {
    const thickness = part.habit === 'whole' ? 96 : 30;
    Object.assign(drum, { y: drum.y - thickness, level: drum.level + 14 });
    if (part.habit === 'whole') slab(scene, part, { ...drum, radius: 268, thickness });
    else frill(scene, part, { ...drum, radius: 278, y: drum.y - 4 });
  }
  scene.canvas.cover(
    oval({ x: 0, y: drum.y - 14 }, 258, 200),
    drum.level + 130,
    (along, across) => {
      const distance = radial(along, across > 0 ? across * 1.9 : across);
      const bake = ramp(0.55, -0.3, across + distance * 0.2) + cloud(along * 9, across * 9) * 0.12;
      return distance > 1
        ? undefined
        : texel(dome(distance) * 105, toasted(bun.colour, bake * 0.58), 0.55);
    },
  );
}
