import { CENTRE, inset, oval, resized, towards, type Area } from '../engine/area';
import { texel } from '../engine/canvas';
import { deepen, lighten, mix, type Colour } from '../engine/colour';
import { boxy, dome, plateau, ramp, ridge } from '../engine/maths';
import { cloud, noise } from '../engine/noise';
import type { Scene } from '../engine/piece';
import { woodColour } from './table';

/** The part of a vessel that holds food, and the level at which the food starts. */
export interface Well extends Area {
  level: number;
}

interface Glaze {
  body: Colour;
  rim: Colour;
  speckled?: boolean;
}

const PALE_GLAZES: Glaze[] = [
  { body: 0xf1ede4, rim: 0xf6f3ec },
  { body: 0xe6dcc8, rim: 0x8a6240, speckled: true },
  { body: 0xeeebe4, rim: 0x27457a },
  { body: 0xb9cbc4, rim: 0x7c6a52, speckled: true },
  { body: 0xd9d6d0, rim: 0x4a4642, speckled: true },
];

const DEEP_GLAZES: Glaze[] = [
  { body: 0x2b8a86, rim: 0x8fc4b8 },
  { body: 0x2c4a74, rim: 0xb49c78, speckled: true },
  { body: 0x2e3236, rim: 0x565a5c },
  { body: 0x6c93ab, rim: 0xd9d2c0, speckled: true },
  { body: 0xb0603c, rim: 0xd9a880 },
];

const CAST_IRON: Glaze = { body: 0x26262a, rim: 0x3e3e42 };
const TRAY_STEEL: Glaze = { body: 0x44413f, rim: 0x66625e };

/** Pale food goes on dark crockery, so that its outline shows in a thumbnail. */
export function chooseGlaze({ dice }: Scene, food: Colour): Glaze {
  const pale = (food & 255) > 150;
  return dice.pick(
    pale ? DEEP_GLAZES : [...PALE_GLAZES, ...PALE_GLAZES, ...DEEP_GLAZES.slice(0, 4)],
  );
}

/** Any dish with a flat floor, a wall `wall` wide and a rounded lip, standing on the table. */
export function hollowWare(
  scene: Scene,
  area: Area,
  glaze: Glaze,
  wall: number,
  depth: number,
  foot = 26,
): void {
  const seed = scene.dice.between(0, 99);
  scene.canvas.cover(area, foot, (along, across, x, y) => {
    const handmade = noise(along * 1.5 + seed, across * 1.5) * 2;
    const margin = (1 - boxy(along, across, area.corners)) * area.width + handmade;
    if (margin < 0) return undefined;
    const rise = Math.max(0, 1 - Math.max(0, margin - 14) / wall) ** 2;
    const lip = margin < 14 ? dome(margin / 7 - 1) * 5 : 0;
    const pooled = margin > wall + 90 ? 0 : cloud(x / 60 + seed, y / 60);
    const fleck = glaze.speckled ? ramp(0.76, 0.9, noise(x / 2.6 + y / 5, y / 2.6 - x / 5)) : 0;
    const body = deepen(
      lighten(glaze.body, pooled * 0.08),
      ridge(margin - wall, wall) * 0.2 - pooled * 0.2,
    );
    const colour = mix(
      mix(body, 0x5a4632, fleck * 0.6),
      glaze.rim,
      ramp(12, 5, margin + pooled * 4),
    );
    return texel(rise * depth + lip + Math.sin(margin / 4) * 0.05, colour, 0.7);
  });
}

function handle(scene: Scene, area: Area, colour: Colour): void {
  scene.canvas.cover(area, 52, (along, across) => {
    const distance = boxy(along, across, 0.6);
    return distance > 1 ? undefined : texel(plateau(distance, 0.4) * 12, colour, 0.5);
  });
}

function rectangle(scene: Scene, length: number, width: number, corners: number): Area {
  return { ...oval(CENTRE, length, width, scene.dice.spread(0.2)), corners };
}

function bowl(scene: Scene, food: Colour): Well {
  const area = oval(CENTRE, 378);
  hollowWare(scene, area, chooseGlaze(scene, food), 95, 62);
  return { ...inset(area, 42), level: 58 };
}

function plate(scene: Scene, food: Colour): Well {
  const area = oval(CENTRE, 392);
  hollowWare(scene, area, chooseGlaze(scene, food), scene.dice.pick([34, 70]), 20);
  return { ...inset(area, 42), level: 32 };
}

function skillet(scene: Scene): Well {
  const area = oval(CENTRE, 376);
  const angle = scene.dice.pick([0.75, -0.75, 2.4]);
  handle(scene, oval(towards(CENTRE, angle, 480), 150, 40, angle), CAST_IRON.rim);
  handle(scene, oval(towards(CENTRE, angle, -375), 44, 95, angle), CAST_IRON.rim);
  hollowWare(scene, area, CAST_IRON, 45, 48);
  return { ...inset(area, 30), level: 48 };
}

function bakingDish(scene: Scene, food: Colour): Well {
  const area = rectangle(scene, 385, 305, 0.72);
  const glaze = chooseGlaze(scene, food);
  handle(scene, { ...area, length: 440, width: 110 }, glaze.body);
  hollowWare(scene, area, glaze, 40, 50);
  return { ...inset(area, 28), level: 52 };
}

function tray(scene: Scene): Well {
  const area = rectangle(scene, 440, 345, 0.88);
  hollowWare(scene, area, TRAY_STEEL, 20, 22);
  const paper = inset(area, 30);
  scene.canvas.cover(paper, 30, (along, across, x, y) => {
    if (boxy(along, across, 0.98) > 1) return undefined;
    const crease = Math.abs(noise(x / 70 + y / 90, y / 60));
    return texel(crease * 4, mix(0xdcc8a2, 0xa8702e, ramp(0, 0.9, cloud(x / 70, y / 70))), 0.2);
  });
  return { ...inset(paper, 8), corners: 0.75, level: 34 };
}

function board(scene: Scene): Well {
  const area = rectangle(scene, 425, 340, 0.84);
  const [dark, light] = scene.dice.pick([
    [0x5a361c, 0x94623a],
    [0x44281a, 0x754a2c],
    [0x25282b, 0x373b3f],
  ] as const);
  scene.canvas.cover(area, 24, (along, across) => {
    const distance = boxy(along, across, area.corners);
    if (distance > 1) return undefined;
    const colour = woodColour(dark, light, along * area.length, across * area.width);
    return texel(plateau(distance, 0.025) * 10, colour, 0.2);
  });
  return { ...resized(area, 0.92), level: 34 };
}

export const VESSELS = { bowl, plate, skillet, dish: bakingDish, tray, board };

export type VesselName = keyof typeof VESSELS;
