import { texel } from '../engine/canvas';
import { deepen, lighten, mix, toasted } from '../engine/colour';
import { boxy, dome, plateau, radial, ramp, ridge, stripes } from '../engine/maths';
import { cells, cloud, noise } from '../engine/noise';
import type { Cut } from './cut';

/** A slice with an open crumb and a crust. */
function slice(length: number, width: number, corners: number): Cut {
  return (flesh, skin) => ({
    length,
    width,
    habit: 'whole',
    wobble: 0.05,
    grain: 0.6,
    shape: (x, y, seed) => {
      const distance = boxy(x * (1.03 - y * 0.05), y, y > 0 ? corners : corners * 0.45);
      if (distance > 1) return undefined;
      const pores = ramp(0.2, 0.7, cloud((x * length) / 9 + seed, (y * width) / 7));
      const heat = 0.08 + cloud(x * 2 + seed, y * 2) * 0.3 + ramp(0.6, 0.95, distance) * 0.22;
      const crumb = deepen(toasted(flesh, heat), pores * 0.8);
      return texel(
        plateau(distance, 0.08) * 24 - pores * 2.2,
        mix(crumb, skin, ramp(0.89, 0.95, distance)),
        0.12,
      );
    },
  });
}

/** A blistered flatbread; `rim` raises a crust and `wedge` keeps one slice of it. */
function flatbread(radius: number, rim: number, wedge = false): Cut {
  return (flesh, skin) => ({
    length: radius,
    width: radius * 0.97,
    habit: wedge ? 'heap' : 'whole',
    solidity: wedge ? 0.65 : 1,
    wobble: 0.035,
    shape: (x, y, seed) => {
      const distance = wedge
        ? Math.max(radial(x, y + 1) / 1.9, Math.abs(x) * 1.1 - y * 0.55 + 0.45)
        : radial(x, y);
      if (distance > 1) return undefined;
      const blister = cloud((x * radius) / 24 + seed, (y * radius) / 24);
      const colour = toasted(
        mix(flesh, skin, 0.3 + blister * 0.5),
        ramp(0.1, 0.75, blister) * 0.72,
      );
      const crust = dome(Math.min(1, Math.abs(distance - 0.92) / 0.08)) * rim;
      return texel(plateau(distance, 0.05) * 9 + blister * 2.4 + crust, colour, 0.15);
    },
  });
}

/** A hollowed vegetable or fruit half, ready for a filling. */
function shell(length: number, width: number, corners: number, lobes: number): Cut {
  return (flesh, skin) => ({
    length,
    width,
    habit: 'whole',
    shape: (x, y, seed) => {
      const distance = boxy(x, y, corners) * (1 + lobes * Math.abs(Math.cos(Math.atan2(y, x) * 2)));
      if (distance > 1) return undefined;
      const fluff = cloud(x * 9 + seed, y * 6);
      const outside = ramp(0.84, 0.9, distance + fluff * 0.03);
      const height =
        plateau(distance, 0.16) * 40 -
        ramp(0.85, 0.6, distance) * 10 +
        fluff * (2.5 - outside * 1.5);
      return texel(height, mix(deepen(flesh, fluff * 0.4), skin, outside), 0.65);
    },
  });
}

/** Something set or baked from a coarse mixture: bars, balls, biscuits and muffins. */
function morsel(
  length: number,
  width: number,
  corners: number,
  bevel: number,
  height: number,
): Cut {
  return (flesh, skin) => ({
    length,
    width,
    habit: 'whole',
    wobble: 0.04,
    grain: 0.6,
    shape: (x, y, seed) => {
      const crumb = cells(
        (x * length + y * width * 0.6) / 19 + seed,
        (y * width - x * length * 0.6) / 16,
      );
      const distance = boxy(x, y, corners) + (crumb * 2) / width;
      if (distance > 1) return undefined;
      const patch = cloud(x * 2.5 + seed, y * 2.5);
      const colour = mix(flesh, skin, crumb * 0.5 + patch * 0.4 + ramp(0.6, 1, distance) * 0.4);
      const rise = plateau(distance, bevel) * height - crumb * crumb * 4 + patch * 4;
      return texel(rise, lighten(colour, ramp(0.25, 0.1, crumb) * patch * 0.7), 0.35);
    },
  });
}

const muffin: Cut = (flesh, skin) => ({
  length: 116,
  width: 116,
  habit: 'whole',
  wobble: 0.03,
  grain: 0.5,
  shape: (x, y, seed) => {
    const patch = cloud(x * 3 + seed, y * 3);
    const top = radial(x, y) / 0.9 + patch * 0.05;
    if (top < 1) {
      const crack = ridge(noise(x * 2.2 + seed + patch * 0.4, y * 2.2), 0.16) * ramp(0.9, 0.5, top);
      const crust = toasted(
        mix(flesh, skin, 0.4 + patch * 0.5 + top * 0.3),
        top * top * 0.4 + patch * 0.2,
      );
      return texel(dome(top) * 48 + 22 + patch * 5 - crack * 4, mix(crust, flesh, crack), 0.35);
    }
    const pleat = stripes(Math.atan2(y, x) * 5.73, 0.5);
    return radial(x, y) > 0.96 + pleat * 0.04 ? undefined : texel(18 + pleat * 4, 0xe9dcc4, 0.1);
  },
});

/** A flat-topped slab; `broken` snaps two of its corners off. */
function tile(length: number, width: number, height: number, broken: boolean): Cut {
  return (flesh, skin) => ({
    length,
    width,
    habit: 'whole',
    wobble: broken ? 0.06 : 0.02,
    grain: 0.15,
    shape: (x, y, seed) => {
      const snap = broken
        ? Math.max(x * 0.6 + y * (0.5 + (seed % 0.4)), -x * (0.4 + (seed % 0.3)) + y * 0.8)
        : 0;
      const distance = Math.max(boxy(x, y, 0.9), snap);
      if (distance > 1) return undefined;
      return texel(
        plateau(distance, 0.12) * height,
        mix(flesh, skin, 0.3 + cloud(x * 2 + seed, y * 2)),
        0.6,
      );
    },
  });
}

/** Half a stone fruit, cut side up and marked by the pan. */
const grilledHalf: Cut = (flesh, skin) => ({
  length: 128,
  width: 122,
  habit: 'whole',
  shape: (x, y, seed) => {
    const distance = radial(x, y);
    if (distance > 1) return undefined;
    const patch = cloud(x * 6 + seed, y * 6);
    const pit = radial(x * 0.8, y) + patch * 0.06;
    const mark = stripes(x * 2.6 + y, 0.22) * ramp(0.3, 0.4, pit) * ramp(0.95, 0.8, distance);
    const colour = mix(flesh, skin, ramp(0.48, 0.2, pit) + ramp(0.85, 0.97, distance));
    const height = plateau(distance, 0.14) * 42 - dome(Math.min(1, pit / 0.32)) * 16 - mark * 2;
    return texel(height, toasted(colour, mark * (0.75 + patch * 0.3)), 0.9);
  },
});

const pancake: Cut = (flesh, skin) => ({
  length: 150,
  width: 146,
  habit: 'whole',
  wobble: 0.05,
  shape: (x, y, seed) => {
    const distance = radial(x, y);
    if (distance > 1) return undefined;
    const lace = cloud(x * 7 + seed, y * 7);
    const griddled = ramp(0.93, 0.72, distance + lace * 0.08) * (0.85 + lace * 0.3);
    return texel(plateau(distance, 0.16) * 20 + lace * 0.6, mix(flesh, skin, griddled), 0.3);
  },
});

export const BAKED_CUTS = {
  toast: slice(200, 138, 0.6),
  bread: slice(128, 84, 0.5),

  pizza: flatbread(335, 16),
  flatbread: flatbread(178, 0),
  triangles: flatbread(92, 0, true),
  chips: flatbread(62, 0, true),
  jacket: (flesh, skin) => ({
    ...shell(195, 122, 0.1, 0)(flesh, toasted(skin, 0.66)),
    holds: 0.66,
  }),
  hollow: (flesh, skin) => ({ ...shell(150, 132, 0.2, 0.1)(flesh, skin), holds: 0.74 }),
  boat: shell(275, 80, 0.3, 0),
  bar: morsel(150, 62, 0.82, 0.14, 32),
  square: morsel(98, 96, 0.86, 0.12, 36),
  truffle: morsel(76, 75, 0, 1, 68),
  cake: morsel(135, 133, 0, 0.12, 22),

  cap: shell(140, 138, 0, 0),
  block: tile(170, 125, 50, false),
  shard: tile(135, 120, 18, true),
  grilledHalf,
  muffin,
  pancake,
} satisfies Record<string, Cut>;
