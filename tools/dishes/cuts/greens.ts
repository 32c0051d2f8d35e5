import { texel } from '../engine/canvas';
import { lighten, mix } from '../engine/colour';
import { boxy, dome, plateau, radial, ramp, ridge, stripes } from '../engine/maths';
import { cells, noise } from '../engine/noise';
import type { Habit } from '../engine/piece';
import type { Cut } from './cut';

interface Leaf {
  length: number;
  width: number;
  /** How ruffled the edge is. */
  frill?: number;
  /** How deeply the edge is cut into lobes. */
  lobes?: number;
  gloss?: number;
  habit?: Habit;
}

function leaf({ length, width, frill = 0, lobes = 0, gloss = 0.45, habit = 'heap' }: Leaf): Cut {
  return (flesh, skin) => ({
    length,
    width,
    habit,
    wobble: 0.12,
    grain: 0.12,
    solidity: 0.85 - lobes * 0.4,
    shape: (x, y, seed) => {
      const across = y + (x * x - 0.3) * 0.25 * Math.sin(seed);
      const notch = lobes && lobes * (1 + Math.sin(x * 11 - Math.abs(across) * 4 + seed));
      const ruffle = noise(x * 5 + seed, y * 4);
      const distance = radial(x, across * (1.05 + 0.3 * x + notch)) + frill * ruffle;
      if (distance > 1) return undefined;
      const side = stripes((x - Math.abs(across) * 0.55) * 2.8 + ruffle * 0.06, 0.12) * 0.4;
      const vein = Math.max(ridge(across, 0.075 - x * 0.03), side);
      const buckle = noise(x * 1.8 + seed, y * 1.6);
      const form =
        Math.sin(Math.abs(across) * 2.6) * 0.2 +
        buckle * 0.2 +
        ruffle * (0.025 + frill * distance * 0.8);
      const green = mix(flesh, skin, (seed % 1) * 0.65 + distance * 0.4 - 0.1 + buckle * 0.15);
      return texel(
        (0.25 + form - vein * 0.02) * width,
        mix(green, lighten(flesh, 0.45), vein * 0.6),
        gloss,
      );
    },
  });
}

const florets: Cut = (flesh, skin) => ({
  length: 68,
  width: 56,
  habit: 'heap',
  solidity: 0.8,
  shape: (x, y, seed) => {
    const clump = cells(x * 2 + seed + noise(x * 5, y * 5) * 0.15, y * 1.7);
    const crown = radial((x - 0.3) * 1.5, y) + clump * 0.26 - 0.08;
    if (crown < 1) {
      const bud = cells(x * 11 + seed, y * 10);
      const height = dome(crown) * 24 - clump * clump * 11 - bud * 3.2 + 16;
      return texel(height, mix(flesh, skin, clump * 0.6 + bud * 1.1 - 0.15), 0.2);
    }
    const stalk = Math.abs(y) / (0.2 + ramp(-0.9, -0.1, x) * 0.3);
    if (x < -1 || x > 0 || stalk > 1) return undefined;
    return texel(dome(stalk) * 10 + 6, lighten(flesh, 0.3), 0.5);
  },
});

const mushrooms: Cut = (flesh, skin) => ({
  length: 42,
  width: 40,
  habit: 'heap',
  solidity: 0.75,
  shape: (x, y, seed) => {
    const cap = Math.max(radial(x, (y - 0.05) / 0.98), 0.68 + y);
    const stem = boxy(x / 0.3, (y - 0.35) / 0.6, 0.6);
    if (cap > 1 && stem > 1) return undefined;
    const gills = ramp(0.28, 0.14, radial(Math.abs(x) - 0.46, (y - 0.16) * 1.3));
    const rim = y < 0.2 ? ramp(0.68, 0.95, radial(x, y - 0.05)) : 0;
    const colour = mix(
      flesh,
      skin,
      Math.max(gills, rim) + 0.18 + noise(x * 3 + seed, y * 3) * 0.18,
    );
    return texel(plateau(Math.min(cap, stem), 0.22) * 11 - gills * 3, colour, 0.7);
  },
});

export const GREEN_CUTS = {
  leaves: leaf({ length: 70, width: 44 }),
  frilly: leaf({ length: 84, width: 58, frill: 0.14 }),
  curly: leaf({ length: 50, width: 38, frill: 0.3, gloss: 0.35 }),
  lobed: leaf({ length: 76, width: 28, lobes: 0.55 }),
  wilted: leaf({ length: 48, width: 24, frill: 0.2, gloss: 0.85 }),
  sprigs: leaf({ length: 36, width: 23, gloss: 0.55, habit: 'sprinkle' }),
  herb: leaf({ length: 13, width: 10, frill: 0.35, habit: 'sprinkle' }),
  needles: leaf({ length: 13, width: 3.2, habit: 'sprinkle' }),
  cup: (flesh, skin) => ({
    ...leaf({ length: 200, width: 178, frill: 0.09, habit: 'whole' })(flesh, skin),
    holds: 0.66,
  }),
  florets,
  mushrooms,
} satisfies Record<string, Cut>;
