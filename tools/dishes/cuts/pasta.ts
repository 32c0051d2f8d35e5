import { texel } from '../engine/canvas';
import { deepen, mix } from '../engine/colour';
import { boxy, dome, plateau, radial, ramp } from '../engine/maths';
import { lattice } from '../engine/noise';
import type { Cut } from './cut';

/** A hank of strands lying side by side in an arc, with ends that dip into the pile. */
function hank(thickness: number, bevel: number): Cut {
  const radius = 105;
  return (flesh, skin) => ({
    length: radius,
    width: radius * 0.8,
    habit: 'heap',
    wobble: 0.2,
    grain: 0.05,
    solidity: 0.3,
    shape: (x, y, seed) => {
      const lane = ((1 - radial(x * 0.9, (y - 0.75) / 1.7)) * radius) / thickness;
      const strand = Math.floor(lane);
      if (lane < 0 || strand * thickness > 26) return undefined;
      const own = lattice(strand, Math.floor(seed * 9));
      const end = 0.55 + own * 0.3 - y;
      if (end < 0 || own < -0.7) return undefined;
      const height = plateau(Math.abs((lane - strand) * 2 - 1), bevel) * thickness * 0.55;
      const colour = deepen(mix(flesh, skin, 0.35 + own * 0.35), ramp(0.4, 0, end) * 0.6);
      return texel(height + ramp(0, 0.8, end) * 9 + own * 2, colour, 0.65);
    },
  });
}

const tubes: Cut = (flesh, skin) => ({
  length: 52,
  width: 17,
  habit: 'heap',
  wobble: 0.04,
  grain: 0.08,
  shape: (x, y, seed) => {
    const along = (x + y * 0.18) * 1.15;
    if (Math.abs(y) > 1 || Math.abs(along) > 1) return undefined;
    const mouth = ramp(1, 0.7, radial((along - 0.8) / 0.17, y / 0.72));
    const rib = Math.cos(Math.asin(y) * 11);
    const colour = deepen(mix(flesh, skin, (seed % 0.6) - rib * 0.15), mouth);
    return texel(dome(y) * 15 + rib * 0.45 - mouth * 9, colour, 0.55);
  },
});

const spirals: Cut = (flesh, skin) => ({
  length: 48,
  width: 19,
  habit: 'heap',
  grain: 0.08,
  shape: (x, y, seed) => {
    const blade = Math.abs(Math.sin(x * 7 + y * 1.3 + seed));
    const distance = boxy(x, y / (0.68 + blade * 0.32), 0.5);
    if (distance > 1) return undefined;
    return texel(dome(distance * 0.9) * 11 + blade * 7, mix(skin, flesh, blade * 1.2), 0.55);
  },
});

export const PASTA_CUTS = {
  strands: hank(8.5, 1),
  threads: hank(5.5, 1),
  ribbons: hank(15, 0.45),
  tubes,
  spirals,
};
