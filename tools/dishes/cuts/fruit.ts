import { texel } from '../engine/canvas';
import { deepen, lighten, mix } from '../engine/colour';
import { dome, plateau, radial, ramp, ridge, stripes, TURN } from '../engine/maths';
import { cells, noise } from '../engine/noise';
import type { Habit } from '../engine/piece';
import type { Cut } from './cut';

/** The bearing of a point in whole turns. */
function bearing(x: number, y: number): number {
  return Math.atan2(y, x) / TURN;
}

const strawberries: Cut = (flesh, skin) => ({
  length: 48,
  width: 40,
  habit: 'heap',
  grain: 0.2,
  shape: (x, y, seed) => {
    const distance = radial(x, y * (1.04 + 0.36 * x));
    if (distance > 1) return undefined;
    if (seed % 1 < 0.35) {
      const pit = cells(x * 4.5 + seed, y * 4.5);
      const colour = mix(skin, 0xf0c860, ramp(0.16, 0.08, pit));
      return texel(dome(distance) * 28 - ramp(0.4, 0, pit) * 1.6, colour, 0.85);
    }
    const rays = stripes(bearing(x + 0.15, y) * 15, 0.3) * ramp(0.9, 0.5, distance);
    const core = ridge(radial((x + 0.2) * 1.3, y * 3.2) - 0.6, 0.75);
    const colour = mix(
      mix(flesh, skin, ramp(0.45, 0.95, distance)),
      0xffdccb,
      rays * 0.35 + core * 0.6,
    );
    return texel(plateau(distance, 0.2) * 14, colour, 0.75);
  },
});

const bananas: Cut = (flesh, skin) => ({
  length: 52,
  width: 49,
  habit: 'fan',
  wobble: 0.04,
  shape: (x, y) => {
    const turn = bearing(x, y);
    const distance = radial(x, y) * (1 + 0.012 * Math.cos(turn * TURN * 11));
    if (distance > 1) return undefined;
    const heart = ramp(0.62, 0.1, distance) * (0.45 + stripes(turn * 3, 0.3) * 0.5);
    const pips = ridge(distance - 0.2, 0.09) * stripes(turn * 6, 0.3);
    const colour = mix(
      mix(flesh, skin, heart + ramp(0.85, 1, distance) * 0.6),
      0x6d5030,
      pips * 0.7,
    );
    return texel(plateau(distance, 0.16) * 11, colour, 0.45);
  },
});

const cucumbers: Cut = (flesh, skin) => ({
  length: 53,
  width: 51,
  habit: 'fan',
  wobble: 0.03,
  grain: 0.2,
  shape: (x, y) => {
    const distance = radial(x, y);
    if (distance > 1) return undefined;
    const turn = bearing(x, y);
    const jelly = ramp(0.62, 0.52, distance) * (1 - stripes(turn * 3, 0.12));
    const pips = ridge(distance - 0.36, 0.17) * stripes(turn * 15, 0.35) * jelly;
    const inside = lighten(
      mix(deepen(flesh, jelly * 0.6), 0x8fc050, ramp(0.68, 0.98, distance)),
      pips * 0.8,
    );
    return texel(
      plateau(distance, 0.1) * 8 + pips * 0.6,
      mix(inside, skin, ramp(0.9, 0.94, distance)),
      0.7,
    );
  },
});

const kiwis: Cut = (flesh, skin) => ({
  length: 52,
  width: 46,
  habit: 'fan',
  shape: (x, y, seed) => {
    const distance = radial(x, y);
    if (distance > 1) return undefined;
    const rays = stripes(bearing(x, y) * 26, 0.35) * ramp(0.9, 0.4, distance);
    const pips = ridge(distance - 0.42, 0.2) * ramp(0.42, 0.25, cells(x * 9 + seed, y * 9));
    const inside = mix(
      lighten(mix(skin, flesh, distance), rays * 0.25),
      0xf0f2c0,
      ramp(0.32, 0.2, distance),
    );
    return texel(plateau(distance, 0.12) * 9, mix(inside, 0x181408, pips * 1.6), 0.8);
  },
});

/** A cut tomato with seed chambers; `skinUp` of them lie the other way. */
function tomato(radius: number, chambers: number, skinUp: number, habit: Habit): Cut {
  return (flesh, skin) => ({
    length: radius,
    width: radius * 0.93,
    habit,
    wobble: 0.04,
    grain: 0.06,
    shape: (x, y, seed) => {
      const distance = radial(x, y);
      if (distance > 1) return undefined;
      if (seed % 1 < skinUp)
        return texel(dome(distance) * radius * 0.85, mix(skin, flesh, x * 0.3), 1);
      const wall = stripes(bearing(x, y) * chambers, 0.075 / (distance + 0.1));
      const jelly = ramp(0.78, 0.68, distance) * ramp(0.14, 0.26, distance) * (1 - wall);
      const pips = jelly * ramp(0.34, 0.18, cells((x * radius) / 8 + seed, (y * radius) / 8));
      const inside = mix(mix(flesh, skin, ramp(0.7, 1, distance)), 0xb52c10, jelly * 0.85);
      return texel(
        plateau(distance, 0.2) * 16 - jelly * 1.6 + pips,
        mix(inside, 0xf2b848, pips * 0.85),
        0.95,
      );
    },
  });
}

/** Citrus cut across its segments; `cutAt` trims the round to a wedge. */
function citrus(length: number, width: number, cutAt: number, habit: Habit): Cut {
  return (flesh, skin) => ({
    length,
    width,
    habit,
    wobble: 0.02,
    grain: 0.15,
    shape: (x, y, seed) => {
      const across = cutAt < 1 ? (y - 0.9) / 1.9 : y;
      const distance = radial(x, across);
      if (distance > 1 || across > cutAt) return undefined;
      const turn = bearing(x, across);
      const pulp = noise(turn * 90 + seed, distance * 5);
      const pith = Math.max(
        stripes(turn * 10, 0.03 / (distance + 0.05)) * 0.8,
        ramp(0.77, 0.81, distance),
      );
      const inside = mix(deepen(flesh, 0.2 + pulp * 0.25), lighten(flesh, 0.75), pith);
      const height =
        plateau(distance, 0.1) * (12 + (cutAt < 1 ? (1 - distance) * 16 : 0)) +
        pulp * (1 - pith) * 0.5;
      return texel(height, mix(inside, skin, ramp(0.87, 0.92, distance)), 0.85);
    },
  });
}

export const FRUIT_CUTS = {
  halves: tomato(34, 3, 0.45, 'heap'),
  tomatoSlices: tomato(64, 5, 0, 'fan'),
  squeeze: citrus(72, 34, 0, 'whole'),
  wheels: citrus(68, 66, 2, 'fan'),
  strawberries,
  bananas,
  cucumbers,
  kiwis,
};
