import { texel } from '../engine/canvas';
import { deepen, mix, toasted, type Colour } from '../engine/colour';
import { dome, plateau, radial, ramp } from '../engine/maths';
import { cells, cloud, noise } from '../engine/noise';
import type { Habit } from '../engine/piece';
import type { Cut } from './cut';

interface Texture {
  /** Height of the ridges that a spoon leaves. */
  swirl?: number;
  /** Height of the lumps, and their size in scene units. */
  lumps?: number;
  lumpSize?: number;
  /** How much fat gathers in darker pools. */
  oil?: number;
  /** The colour at the heart of each lump. */
  pips?: Colour;
  gloss: number;
}

/** An endless surface, sampled in hundreds of scene units from the middle of the spread. */
function surface(
  { swirl = 0, lumps = 0, lumpSize = 14, oil = 0, pips, gloss }: Texture,
  habit: Habit = 'spread',
): Cut {
  return (flesh, skin) => ({
    length: 100,
    width: 100,
    habit,
    shape: (x, y, seed) => {
      const drift = noise(x * 0.9 + y * 0.4 + seed, y * 0.9 - x * 0.4);
      const distance = radial(x, y);
      const wave =
        swirl && Math.sin(Math.atan2(y, x) + distance * 8 + drift * 2.4) * ramp(0, 0.4, distance);
      const fine = cloud(x * 7 + seed, y * 7);
      const gap =
        lumps &&
        cells((x * 80 + y * 60) / lumpSize + fine * 0.7, (y * 80 - x * 60) / lumpSize + drift * 2);
      const swell = cloud(x * 2.6 + seed, y * 2.6 + 7);
      const pooled = ramp(-0.12, -0.3, swell) * oil;
      const rough = fine * (0.3 + lumps * 0.3) - gap * gap * lumps * ramp(-0.5, 0.4, swell) * 2;
      const height = wave * swirl + drift * 4 + swell * (1 + lumps * 1.3) + rough * (1 - pooled);
      const body = mix(
        flesh,
        skin,
        0.3 + drift * 0.35 + fine * 0.25 + gap * 0.4 - swell * 0.3 - wave * 0.1,
      );
      return texel(
        height,
        pips ? mix(body, pips, ramp(0.27, 0.14, gap) * (0.65 + fine)) : deepen(body, pooled * 0.45),
        gloss,
      );
    },
  });
}

const dollop: Cut = (flesh, skin) => ({
  length: 66,
  width: 60,
  habit: 'dollop',
  wobble: 0.18,
  grain: 0.06,
  shape: (x, y, seed) => {
    const distance = radial(x, y);
    if (distance > 1) return undefined;
    const curl = Math.sin(Math.atan2(y, x) + distance * 10 + seed) * ramp(0, 0.3, distance);
    return texel(
      dome(distance) * 20 + (1 - distance) * 12 + curl * 2.8,
      mix(flesh, skin, 0.2 - curl * 0.2),
      0.6,
    );
  },
});

/** A pool of melted cheese, blistered on top. */
const melted: Cut = (flesh, skin) => ({
  length: 60,
  width: 48,
  habit: 'heap',
  wobble: 0.4,
  grain: 0.12,
  shape: (x, y, seed) => {
    const distance = radial(x, y);
    if (distance > 1) return undefined;
    const blister = cloud(x * 2.6 + seed, y * 2.2);
    const colour = toasted(mix(flesh, skin, distance * distance), ramp(0.05, 0.75, blister) * 0.62);
    return texel(
      plateau(distance, 0.4) * 6 + blister * 2.2,
      deepen(colour, ramp(0.85, 1, distance) * 0.4),
      0.7,
    );
  },
});

/** A ball of something frozen, torn by the scoop. */
const scoop: Cut = (flesh, skin) => ({
  length: 170,
  width: 164,
  habit: 'whole',
  shape: (x, y, seed) => {
    const tear = cloud(x * 3 + seed, y * 9);
    const distance = radial(x, y) + tear * 0.05;
    if (distance > 1) return undefined;
    const height =
      dome(Math.min(1, distance / 0.88)) * 90 + plateau(distance, 0.1) * 16 + tear * 3.5;
    return texel(
      height,
      mix(flesh, skin, 0.4 + tear * 0.5 + noise(x * 2 + seed, y * 3) * 0.4),
      0.4,
    );
  },
});

export const SOFT_CUTS = {
  scoop,
  broth: surface({ oil: 0.6, gloss: 0.9 }),
  sauce: surface({ lumps: 2.6, lumpSize: 17, oil: 0.9, gloss: 0.85 }),
  smooth: surface({ swirl: 5.5, gloss: 0.6 }),
  porridge: surface({ lumps: 5.5, lumpSize: 21, swirl: 3, gloss: 0.55 }),
  mash: surface({ swirl: 4.5, lumps: 4, lumpSize: 27, gloss: 0.4 }),
  set: surface({ lumps: 3.5, lumpSize: 42, gloss: 0.45 }),
  drizzle: surface({ gloss: 0.95 }, 'drizzle'),
  swirl: surface({ gloss: 0.95 }, 'swirl'),
  chia: surface({ lumps: 3, lumpSize: 13, pips: 0x2c2420, gloss: 0.8 }),
  pot: surface({ swirl: 2.5, gloss: 0.75 }, 'pot'),
  dollop,
  melted,
};
