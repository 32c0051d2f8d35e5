import { texel } from '../engine/canvas';
import { deepen, lighten, mix } from '../engine/colour';
import { boxy, dome, plateau, radial, ramp, ridge } from '../engine/maths';
import { cells, cloud, noise } from '../engine/noise';
import type { Habit } from '../engine/piece';
import type { Cut } from './cut';

/** A smooth ellipsoid, each one a different blend of the two colours. */
function pebble(
  length: number,
  width: number,
  gloss: number,
  habit: Habit = 'heap',
  plump = 0.9,
): Cut {
  return (flesh, skin) => ({
    length,
    width,
    habit,
    grain: 0.08,
    shape: (x, y, seed) => {
      const distance = radial(x, y);
      if (distance > 1) return undefined;
      return texel(
        dome(distance) * width * plump,
        mix(flesh, skin, (seed % 1) * 0.9 + x * 0.2),
        gloss,
      );
    },
  });
}

/** A kidney shape, bent by `bend`. */
function kidney(length: number, width: number, bend: number, gloss: number): Cut {
  return (flesh, skin) => ({
    length,
    width,
    habit: 'heap',
    grain: 0.1,
    shape: (x, y, seed) => {
      const across = (y + (x * x - 0.4) * bend) * (1 + bend * 0.45);
      const distance = boxy(x, across, 0.15);
      if (distance > 1) return undefined;
      const colour = mix(flesh, skin, (seed % 1) * 0.7 + noise(x * 2 + seed, y) * 0.3);
      return texel(dome(distance) * width * 0.8, colour, gloss);
    },
  });
}

/** A knobbly lump: nuts, crumbs, mince and dried fruit. */
export function lump(length: number, width: number, gloss: number, habit: Habit = 'heap'): Cut {
  return (flesh, skin) => ({
    length,
    width,
    habit,
    wobble: 0.32,
    grain: 0.5,
    shape: (x, y, seed) => {
      const knobs = cells(x * 1.9 + seed, y * 1.7);
      const distance = radial(x, y) + knobs * 0.3 - 0.08;
      if (distance > 1) return undefined;
      const colour = mix(flesh, skin, knobs * 0.7 + (seed % 1) * 0.5 - 0.2);
      return texel((dome(distance) * 0.75 - knobs * knobs * 0.42 + 0.15) * width, colour, gloss);
    },
  });
}

const blueberries: Cut = (flesh, skin) => ({
  length: 24,
  width: 23,
  habit: 'heap',
  wobble: 0.02,
  grain: 0.05,
  shape: (x, y, seed) => {
    const distance = radial(x, y);
    if (distance > 1) return undefined;
    const crownX = x - Math.sin(seed) * 0.55;
    const crown = radial(crownX, y) * (1 + 0.14 * Math.cos(5 * Math.atan2(y, crownX)));
    const bloom = mix(skin, flesh, 0.5 + cloud(x * 1.6 + seed, y * 1.6) * 0.7);
    const pit = ramp(0.26, 0.16, crown);
    return texel(
      dome(distance) * 23 - pit * 3 + ridge(crown - 0.27, 0.1),
      mix(bloom, 0x15142a, pit),
      0.5,
    );
  },
});

const drupelets: Cut = (flesh, skin) => ({
  length: 35,
  width: 30,
  habit: 'heap',
  grain: 0,
  shape: (x, y, seed) => {
    const bulge = 2.5 + 0.7 * (x * x + y * y);
    const bead = cells(x * bulge * 1.1 + seed, y * bulge);
    const distance = radial(x, y * (1 + 0.12 * x)) + bead * bead * 0.25;
    if (distance > 1) return undefined;
    return texel(
      dome(distance * 0.93) * 24 + dome(bead * 1.35) * 6,
      mix(flesh, skin, bead * bead * 2.4),
      0.75,
    );
  },
});

const chickpeas: Cut = (flesh, skin) => ({
  length: 19,
  width: 17,
  habit: 'heap',
  wobble: 0.1,
  grain: 0.18,
  shape: (x, y, seed) => {
    const distance = radial(x, y) - ridge(y, 0.4) * ramp(0.5, 1, x) * 0.14;
    if (distance > 0.95) return undefined;
    const seam = ridge(y - Math.sin(seed) * 0.3, 0.16) * ramp(-0.5, 0.4, x);
    return texel(
      dome(distance / 0.95) * 16 - seam * 1.3,
      mix(flesh, skin, (seed % 1) * 0.6 + seam * 0.4),
      0.45,
    );
  },
});

const kernels: Cut = (flesh, skin) => ({
  length: 14,
  width: 12,
  habit: 'heap',
  grain: 0.05,
  shape: (x, y) => {
    const distance = boxy(x, y * (1.12 + x * 0.22), 0.35);
    if (distance > 1) return undefined;
    return texel(plateau(distance, 0.7) * 9, lighten(mix(skin, flesh, x + 0.7), x - 0.45), 0.7);
  },
});

/** A teardrop: almonds and flat seeds. */
function teardrop(length: number, width: number, habit: Habit): Cut {
  return (flesh, skin) => ({
    length,
    width,
    habit,
    wobble: 0.03,
    shape: (x, y, seed) => {
      const distance = radial(x, y * (1.08 + x * 0.42));
      if (distance > 1) return undefined;
      const furrow = noise(x * 1.5 + seed, y * 7);
      return texel(
        dome(distance) * width * 0.6 + furrow * 0.4,
        mix(flesh, skin, 0.3 + furrow * 0.35 + (seed % 0.4)),
        0.3,
      );
    },
  });
}

/** A thin flake with a rim of skin: rolled oats and flaked nuts. */
function flake(length: number, width: number): Cut {
  return (flesh, skin) => ({
    length,
    width,
    habit: 'heap',
    wobble: 0.14,
    shape: (x, y, seed) => {
      const distance = radial(x, y * (1 + x * 0.15));
      if (distance > 1) return undefined;
      const rim = ramp(0.72, 0.98, distance) + (seed % 0.25);
      return texel(plateau(distance, 0.3) * 3 + x * x * 2, mix(flesh, skin, rim), 0.2);
    },
  });
}

const nutHalves: Cut = (flesh, skin) => ({
  length: 32,
  width: 24,
  habit: 'heap',
  shape: (x, y, seed) => {
    const folds = Math.abs(noise(x * 2.8 + seed, Math.abs(y) * 2.2));
    const distance = boxy(x, y, 0.2) + 0.16 - folds * 0.25 + ridge(y, 0.2) * 0.12;
    if (distance > 1) return undefined;
    const groove = Math.max(ramp(0.3, 0, folds) * 0.7, ridge(y, 0.2));
    return texel(
      plateau(distance, 0.5) * 15 - groove * 4.5,
      deepen(mix(flesh, skin, groove), 0.1),
      0.35,
    );
  },
});

export const SMALL_CUTS = {
  grains: pebble(14, 4.8, 0.4),
  barley: pebble(11, 7, 0.45),
  beads: pebble(5.6, 5, 0.25),
  lentils: pebble(11, 10, 0.5, 'heap', 0.55),
  peas: pebble(13.5, 13, 0.6),
  ovals: pebble(29, 22, 0.85),
  seeds: pebble(5.6, 3, 0.3, 'sprinkle'),
  specks: pebble(3, 2.2, 0.3, 'sprinkle'),

  beans: kidney(23, 14, 0.25, 0.8),
  cashews: kidney(27, 19, 0.8, 0.25),
  puffs: lump(40, 36, 0.1),
  crumbs: lump(13, 11, 0.2),

  raisins: lump(16, 11, 0.7),
  bits: lump(6, 4, 0.2, 'sprinkle'),
  dust: lump(2.1, 1.7, 0, 'sprinkle'),
  almonds: teardrop(29, 17, 'heap'),
  pips: teardrop(14, 8, 'heap'),
  oats: flake(14, 10),
  flakes: flake(24, 13),
  blueberries,
  drupelets,
  chickpeas,
  kernels,
  nutHalves,
};
