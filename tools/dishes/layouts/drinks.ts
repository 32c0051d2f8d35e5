import { oval, type Point } from '../engine/area';
import { texel, type Texel } from '../engine/canvas';
import { deepen, mix } from '../engine/colour';
import { dome, radial, ramp, ridge } from '../engine/maths';
import { cloud, noise } from '../engine/noise';
import { drop, type Portion, type Scene } from '../engine/piece';
import { chooseGlaze } from '../scenery/vessels';
import type { Serving } from './layout';
import { isLoose } from './serve';

import { dressTop, drawDrum, paintShadow, SQUASH, strewSides, type Drum } from './upright';

/** One band of a glass's contents, from `y` down. */
function fillBand(scene: Scene, portion: Portion, drum: Drum): void {
  const seed = scene.dice.between(0, 99);
  const loose = isLoose(portion);
  const sample = (x: number, y: number, relief: number): Texel => {
    const point = loose ? undefined : portion.shape(x, y, seed);
    return point
      ? texel(point.height * relief, point.colour, point.gloss * relief)
      : texel(0, deepen(portion.colour, 0.8), 0.2);
  };
  drawDrum(
    scene,
    drum,
    (along, across) => sample(along * 2, across * 2, 0.8),
    (along, down) => {
      const slump = (noise(along * 4 + seed, 0) + 1) * 11;
      if (drum.level > 21 && down * drum.thickness > drum.thickness - slump) return undefined;
      return sample(Math.asin(along) * 2 + 9, (down * drum.thickness) / 100, 0.55);
    },
  );
  if (!loose) return;
  const count = Math.round(
    (drum.radius * drum.thickness * 1.3) / (portion.length * portion.width * 0.7),
  );
  for (let piece = 0; piece < count; piece++) {
    const along = scene.dice.spread(1 - (portion.length * 0.75) / drum.radius);
    const y =
      drum.y + dome(along) * drum.radius * SQUASH + scene.dice.between(0.1, 0.75) * drum.thickness;
    drop(scene, portion, { x: drum.x + along * drum.radius, y }, { scale: 0.8 });
  }
}

/** Lays the glass itself over its contents: bright edges, two window streaks and a rim. */
function glaze({ canvas }: Scene, glass: Drum, threads: number[]): void {
  const { radius, thickness } = glass;
  canvas.visit(
    oval({ x: 0, y: glass.y + thickness / 2 }, radius, thickness / 2 + radius * SQUASH),
    1.05,
    (index, along, _across, _x, y) => {
      const front = dome(along) * radius * SQUASH;
      const down = (y - glass.y - front) / thickness;
      let sheen = 0;
      for (const drop of threads) {
        const ring = radial(along, (y - glass.y - drop) / (radius * SQUASH));
        if (drop === 0 || y > glass.y + drop)
          sheen += ridge(ring - 0.985, 0.04) * (drop === 0 ? 0.6 : 0.3);
      }
      if (Math.abs(along) <= 1 && y > glass.y - front && down < 1) {
        const streaks =
          ridge(along + 0.62, 0.13) * 0.42 +
          ridge(along + 0.4, 0.035) * 0.2 +
          ridge(along - 0.78, 0.07) * 0.2;
        sheen +=
          0.03 +
          ramp(0.9, 1, Math.abs(along)) * 0.32 +
          streaks * ramp(0, 0.12, down) * ramp(1, 0.7, down);
        sheen += ramp(0.94, 0.96, down) * (0.2 + noise(along * 7, down * 30) * 0.14);
      }
      if (sheen > 0) canvas.colour[index] = mix(canvas.colour[index] ?? 0, 0xf2fafa, sheen);
    },
  );
}

function straw(scene: Scene, at: Point): void {
  const colour = scene.dice.pick([0x00c9b1, 0xf2b632, 0xe8604c]);
  scene.canvas.cover(oval(at, 125, 13, -1.2), 90, (along, across) =>
    Math.abs(along) > 1 || Math.abs(across) > 1
      ? undefined
      : texel(dome(across) * 11, Math.sin(along * 17 + across) > 0 ? colour : 0xffffff, 0.4),
  );
}

function glassware(
  radius: number,
  rimY: number,
  height: number,
  threads: number[],
): (scene: Scene, serving: Serving) => void {
  return (scene: Scene, { base, parts, toppings, sides }: Serving): void => {
    const floor = rimY + height;
    paintShadow(scene, oval({ x: 130, y: floor + 25 }, radius * 1.9, radius * 0.72, 0.12), 0.5);
    paintShadow(scene, oval({ x: 12, y: floor + 14 }, radius * 1.25, radius * 0.6), 0.75);
    const total = base.reduce((sum, layer) => sum + (layer.amount ?? 1), 0);
    let surface = floor - 18;
    base.forEach((layer, position) => {
      const thickness = ((height - 44) * (layer.amount ?? 1)) / total;
      surface -= thickness;
      fillBand(scene, layer, {
        x: 0,
        y: surface,
        radius: radius - 9,
        thickness: thickness + (position ? 20 : 0),
        level: 20 + position * 2,
      });
    });
    glaze(scene, { x: 0, y: rimY, radius, thickness: height, level: 0 }, threads);
    if (threads.length === 1) straw(scene, { x: 118, y: surface - 128 });
    dressTop(scene, parts, toppings, oval({ x: 0, y: surface }, radius - 14, radius * SQUASH));
    strewSides(scene, sides);
  };
}

export const glass = glassware(200, -185, 410, [0]);
export const jar = glassware(240, -150, 345, [0, 18, 36]);

export function mug(scene: Scene, { base: [drink], parts, toppings, sides }: Serving): void {
  if (!drink) return;
  const { body, rim } = chooseGlaze(scene, 0xffffff);
  const drum: Drum = { x: -35, y: -135, radius: 235, thickness: 310, level: 30 };
  const seed = scene.dice.between(0, 99);
  paintShadow(scene, oval({ x: 110, y: 205 }, 440, 165, 0.1), 0.5);
  paintShadow(scene, oval({ x: -25, y: 190 }, 290, 140), 0.75);
  scene.canvas.cover(oval({ x: 215, y: 35 }, 125, 130), 12, (along, across) => {
    const offset = (radial(along, across) - 0.8) / 0.2;
    return Math.abs(offset) > 1 ? undefined : texel(dome(offset) * 22, body, 0.8);
  });
  drawDrum(
    scene,
    drum,
    (along, across) => {
      const distance = radial(along, across);
      if (distance > 0.92) return texel(dome((distance - 0.96) / 0.04) * 6, rim, 0.8);
      const wall = radial(along, across - 0.16) > 0.92;
      return wall ? texel(-8, deepen(body, 0.6), 0.3) : drink.shape(along * 2, across * 2, seed);
    },
    (along, down) => {
      const dipped = down + noise(along * 3 + seed, 0) * 0.03 > 0.84;
      return texel(
        Math.sin(down * 34) * 0.4,
        dipped ? 0xbc9c78 : deepen(body, cloud(along * 3, down * 4) * 0.4),
        dipped ? 0 : 0.8,
      );
    },
  );
  dressTop(scene, parts, toppings, oval({ x: drum.x, y: drum.y + 20 }, 205, 66));
  strewSides(scene, sides);
}
