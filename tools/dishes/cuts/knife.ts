import { texel } from '../engine/canvas';
import { deepen, lighten, mix, toasted } from '../engine/colour';
import { boxy, dome, plateau, radial, ramp, ridge, stripes } from '../engine/maths';
import { cloud, noise } from '../engine/noise';
import type { Habit } from '../engine/piece';
import type { Cut } from './cut';
import { lump } from './small';

/** A tumbled block: a top face, two sloping sides, and skin along one edge. */
function block(length: number, width: number, wobble: number, gloss: number): Cut {
  return (flesh, skin) => ({
    length,
    width,
    wobble,
    habit: 'heap',
    shape: (x, y, seed) => {
      const distance = boxy(x, y, 0.8 - wobble * 1.6);
      if (distance > 1) return undefined;
      const side = Math.max(
        0,
        y - 0.2 - (seed % 0.5),
        ((x - 1) * length) / width + 0.25 + (seed % 0.37),
      );
      const mottle = noise(x * 2 + seed, y * 2);
      const colour = mix(flesh, skin, ramp(-0.62, -0.85, y) * 0.9 + 0.05 + mottle * 0.12);
      return texel(
        (plateau(distance, 0.4) * 0.5 + 0.6 - side * 0.85 + mottle * 0.04) * width,
        colour,
        gloss,
      );
    },
  });
}

/** A long, bent piece with a rounded back. */
function strip(
  length: number,
  width: number,
  bend: number,
  gloss: number,
  habit: Habit = 'heap',
): Cut {
  const room = 1 + bend;
  return (flesh, skin) => ({
    length,
    width: width * room,
    habit,
    solidity: 1.1 / room,
    grain: 0.15,
    shape: (x, y, seed) => {
      const across = y * room + (x * x * 2 - 1) * bend * (0.4 + (seed % 0.6));
      if (Math.abs(across) > 1 || Math.abs(x + across * 0.05) > 0.97) return undefined;
      const colour = mix(flesh, skin, 0.25 + across * 0.55 + (seed % 0.3));
      return texel(plateau(Math.abs(across), 0.7) * width * 0.8 + 2, colour, gloss);
    },
  });
}

/** Torn, fibrous pieces of meat or fish. */
function torn(length: number, width: number, gloss: number): Cut {
  return (flesh, skin) => ({
    length,
    width,
    habit: 'heap',
    wobble: 0.3,
    shape: (x, y, seed) => {
      const fibre = noise(x * 1.1 + seed, (y * width) / 3.6);
      const distance = boxy(x + fibre * 0.16, y, 0.35);
      if (distance > 1) return undefined;
      const colour = mix(flesh, skin, 0.15 - fibre * 0.25 + (seed % 0.45));
      return texel(plateau(distance, 0.7) * width * 0.7 + fibre * 1.3, colour, gloss);
    },
  });
}

/** A cross-section with a rim of skin; `cutAt` trims it to a half moon. */
function disc(radius: number, cutAt: number, habit: Habit = 'heap'): Cut {
  return (flesh, skin) => ({
    length: radius,
    width: radius * 0.95,
    habit,
    solidity: cutAt < 1 ? 0.6 : 1,
    shape: (x, y, seed) => {
      const distance = radial(x, y);
      if (distance > 1 || y > cutAt) return undefined;
      const core = ridge(distance - 0.42, 0.22) * (0.3 + noise(x * 6 + seed, y * 6) * 0.3);
      const inside = mix(deepen(flesh, core), skin, ramp(0.6, 1, distance) * 0.25);
      const edge = Math.max(distance, 1 + y - cutAt);
      return texel(plateau(edge, 0.14) * 9, mix(inside, skin, ramp(0.86, 0.92, distance)), 0.55);
    },
  });
}

/** A hollow ring; `from` opens it into an arc. */
function ring(radius: number, wall: number, from: number, habit: Habit = 'heap'): Cut {
  return (flesh, skin) => ({
    length: radius,
    width: radius * 0.88,
    habit,
    solidity: Math.min(1, wall * 4) * (from > -1 ? 0.8 : 1),
    grain: 0.08,
    shape: (x, y, seed) => {
      const offset = (radial(x, y) - 1 + wall) / wall;
      if (Math.abs(offset) > 1 || x < from) return undefined;
      const colour = mix(flesh, skin, offset * 0.8 + 0.25 + (seed % 0.45));
      return texel(dome(offset) * radius * wall + 3, colour, 0.7);
    },
  });
}

/** A crescent with skin on its back, as cut from fruit or a potato. */
function crescent(length: number, width: number, hollow: number, habit: Habit): Cut {
  return (flesh, skin) => ({
    length,
    width,
    habit,
    wobble: 0.04,
    grain: 0.2,
    solidity: 0.75,
    shape: (x, y, seed) => {
      const outer = radial(x * 0.98, (y - 0.9) / 1.9);
      const inner = 0.75 - hollow * (1 - x * x) - y;
      if (outer > 1 || inner < 0) return undefined;
      const ripe = mix(flesh, skin, ramp(0.4, 1, outer) * 0.42 + noise(x * 5 + seed, y * 2) * 0.05);
      const height = plateau(outer, 0.1) * ramp(-0.2, 0.25, inner) * width * (0.2 + outer * 0.3);
      return texel(height, mix(ripe, skin, ramp(0.89, 0.94, outer)), 0.5);
    },
  });
}

/** Bite-sized meat, seared in patches. */
const bites: Cut = (flesh, skin) => ({
  length: 50,
  width: 38,
  habit: 'heap',
  wobble: 0.24,
  grain: 0.55,
  shape: (x, y, seed) => {
    const distance = boxy(x, y, 0.42);
    if (distance > 1) return undefined;
    const patch = cloud(x * 1.4 + seed, y * 1.4);
    const fibre = noise(x * 2 + seed, y * 8);
    const seared = mix(flesh, skin, 0.9 - distance * 0.6 + patch * 0.9 + fibre * 0.12);
    const height = plateau(distance, 0.55) * 22 + patch * 4 + fibre * 0.7;
    return texel(height, toasted(seared, 0.2 + patch * 1.3 - distance * 0.2), 0.65);
  },
});

/** Soft folds of scrambled egg. */
const curds: Cut = (flesh, skin) => ({
  length: 48,
  width: 34,
  habit: 'heap',
  wobble: 0.3,
  shape: (x, y, seed) => {
    const fold = Math.abs(noise(x * 1.3 + seed, y * 1.9));
    const distance = radial(x, y) + 0.1 - fold * 0.2;
    if (distance > 1) return undefined;
    const colour = mix(flesh, skin, 0.3 + cloud(x * 2 + seed, y * 2) * 0.9);
    return texel(dome(distance) * 17 + Math.sqrt(fold + 0.02) * 9, colour, 0.6);
  },
});

/** A thick slice marked by the grill. */
const slabs: Cut = (flesh, skin) => ({
  length: 104,
  width: 48,
  habit: 'fan',
  shape: (x, y, seed) => {
    const distance = boxy(x, y, 0.7);
    if (distance > 1) return undefined;
    const patch = cloud(x * 4 + seed, y * 2);
    const mark = stripes(x * 2.3 + y * 0.5 + seed, 0.24) * (0.6 + patch * 0.45);
    const colour = toasted(
      mix(flesh, skin, ramp(0.75, 1, distance)),
      0.2 + patch * 0.22 + mark * 0.8,
    );
    return texel(plateau(distance, 0.4) * 22 - mark * 2.5, colour, 0.55);
  },
});

/** Soft, folded slices: ham, smoked fish and vegetable ribbons. */
const folds: Cut = (flesh, skin) => ({
  length: 66,
  width: 34,
  habit: 'heap',
  wobble: 0.25,
  grain: 0.12,
  shape: (x, y, seed) => {
    const distance = boxy(x, y, 0.5);
    if (distance > 1) return undefined;
    const wave = Math.sin(y * 3.4 + noise(x * 1.4 + seed, y) * 2.6 + seed);
    const marbled = lighten(
      mix(flesh, skin, 0.35 - wave * 0.35),
      stripes(x * 3.5 + y * 0.8, 0.16) * 0.28,
    );
    return texel(plateau(distance, 0.2) * 6 + wave * 5 + 6, marbled, 0.6);
  },
});

export const KNIFE_CUTS = {
  chopped: block(11, 9.5, 0.2, 0.6),
  dice: block(22, 19, 0.14, 0.75),
  cubes: block(34, 30, 0.09, 0.45),
  chunks: block(43, 33, 0.16, 0.6),
  sticks: block(82, 14, 0.1, 0.5),
  shavings: block(26, 12, 0.3, 0.15),
  strips: strip(62, 10.5, 1, 0.8),
  pods: strip(76, 11, 0.5, 0.6),
  shreds: strip(44, 4.2, 1.6, 0.5),
  grated: strip(19, 3.2, 0.8, 0.25),
  snipped: strip(8, 2.6, 0.1, 0.4, 'sprinkle'),
  pulled: torn(52, 14, 0.4),
  flaked: torn(32, 22, 0.45),
  slivers: torn(62, 22, 0.75),
  mince: lump(21, 15, 0.6),
  curds,
  crumbled: lump(19, 16, 0.1),
  rounds: disc(52, 2),
  coins: disc(29, 2),
  moons: disc(46, 0.2),
  arcs: ring(50, 0.1, -0.1),
  rings: ring(19, 0.26, -2),
  hoops: ring(13, 0.28, -2, 'sprinkle'),
  fan: crescent(92, 30, 0.65, 'fan'),
  wedges: crescent(76, 32, 0.05, 'heap'),
  segments: crescent(48, 23, 0.2, 'heap'),
  bites,
  slabs,
  folds,
};
