import { texel } from '../engine/canvas';
import { deepen, lighten, mix, toasted } from '../engine/colour';
import { boxy, dome, plateau, radial, ramp, ridge, stripes } from '../engine/maths';
import { cloud, noise } from '../engine/noise';
import type { Habit } from '../engine/piece';
import type { Cut } from './cut';

/** A piece of fish, browned by `sear`. */
function fillet(sear: number): Cut {
  return (flesh, skin) => ({
    length: 190,
    width: 86,
    habit: 'whole',
    grain: 0.45,
    shape: (x, y, seed) => {
      const patch = cloud(x * 3.5 + seed, y * 1.8);
      const flake = stripes((x + Math.abs(y + 0.2) * 0.26 + patch * 0.04) * 5.5, 0.2);
      const distance = boxy(x, y * (1.05 + 0.13 * x), 0.6) + flake * 0.012;
      if (distance > 1) return undefined;
      const crust = cloud(x * 16 + seed, y * 8);
      const meat = lighten(mix(flesh, skin, 0.45 + patch * 0.5), flake * 0.25);
      const heat =
        sear *
        (0.22 + patch * 0.62 + crust * 0.3 + ridge(distance - 0.82, 0.25) * 0.26 - flake * 0.16);
      return texel(
        plateau(distance, 0.4) * 36 - flake * 2 + crust * 1.1 + patch * 3,
        toasted(deepen(meat, flake * (1 - sear) * 0.6), heat),
        0.75,
      );
    },
  });
}

/** A whole piece of meat, narrower at one end by `taper`, with grill marks as dark as `marks`. */
function joint(length: number, width: number, taper: number, marks: number, wobble: number): Cut {
  return (flesh, skin) => ({
    length,
    width,
    habit: 'whole',
    wobble,
    grain: 0.5,
    shape: (x, y, seed) => {
      const distance = boxy(x, (y + x * x * 0.12) * (1.08 + taper * x), 0.2);
      if (distance > 1) return undefined;
      const patch = cloud(x * 3.4 + seed, y * 2.4);
      const crust = cloud(x * 14 + seed, y * 9);
      const mark =
        stripes(x * 2.8 + y * 0.9, 0.22) *
        ramp(0.95, 0.7, distance) *
        (marks + crust * 0.3 * marks);
      const seared = mix(flesh, skin, 1.5 - distance * 0.95 + patch * 0.5);
      const height = plateau(distance, 0.5) * 32 + patch * 6 + crust * 1.3 - mark * 2.5;
      return texel(height, toasted(seared, 0.14 + patch * 0.6 + crust * 0.3 + mark), 0.7);
    },
  });
}

/** A carved slice: the cut face on one side, the seared crust on the other. */
const carved: Cut = (flesh, skin) => ({
  length: 120,
  width: 41,
  habit: 'fan',
  wobble: 0.13,
  grain: 0.45,
  shape: (x, y, seed) => {
    const across = y + (x * x - 0.3) * 0.3;
    const distance = boxy(x, across, 0.45);
    if (distance > 1) return undefined;
    const patch = cloud(x * 5 + seed, y * 2);
    const fibre = noise(x * 24 + y * 3 + seed, y * 2.5);
    const crust = Math.max(
      ramp(0.05, -0.2, patch * 0.3 + 0.25 - across),
      ramp(0.85, 1, distance) * 0.7,
    );
    const face = mix(deepen(flesh, fibre * 0.2), skin, ramp(0.45, 1, distance) * 0.35);
    const seared = toasted(skin, 0.2 + patch * 0.5 + stripes(x * 2 + 0.3, 0.24) * 0.6);
    const height = plateau(distance, 0.4) * 18 - across * 4 + fibre * 0.5 + patch * crust * 2.5;
    return texel(height, mix(face, seared, crust), 0.4 + crust * 0.35);
  },
});

/** Shaped from a mixture and browned: meatballs, patties and fritters. */
function formed(radius: number, bevel: number, height: number, habit: Habit): Cut {
  return (flesh, skin) => ({
    length: radius,
    width: radius * 0.96,
    habit,
    wobble: 0.08,
    grain: 0.6,
    shape: (x, y, seed) => {
      const knobs = cloud((x * radius) / 13 + seed, (y * radius) / 13);
      const distance = radial(x, y) + (knobs * 3) / radius;
      if (distance > 1) return undefined;
      const patch = cloud(x * 1.8 + seed, y * 1.8);
      const crust = mix(flesh, skin, 0.95 - distance * 0.55 + knobs * 0.5 + patch * 0.4);
      const heat = 0.5 - distance * 0.4 + patch * 0.45 + knobs * 0.4;
      return texel(plateau(distance, bevel) * height + knobs * 2.8, toasted(crust, heat), 0.55);
    },
  });
}

const prawns: Cut = (flesh, skin) => ({
  length: 64,
  width: 56,
  habit: 'heap',
  solidity: 0.7,
  grain: 0.15,
  shape: (x, y) => {
    const curl = (Math.atan2(y, x) + 2.3) / 4.7;
    if (curl < 0 || curl > 1) return undefined;
    const tail = ramp(0.84, 1, curl);
    const girth = (0.38 - curl * 0.26 + tail * 0.14) * Math.sqrt(ramp(-0.01, 0.09, curl));
    const offset = (radial(x, y) - 0.6 - curl * 0.1) / girth;
    if (Math.abs(offset) > 1) return undefined;
    const band = stripes(curl * 8, 0.25);
    const colour = mix(flesh, skin, 0.3 + offset * 0.45 + band * 0.45 + tail);
    return texel(dome(offset) * girth * 52 - band * 1.5 + 4, deepen(colour, tail), 0.8);
  },
});

/** An egg seen from above, with a glossy yolk; `lace` browns its edge. */
function egg(radius: number, mound: number, lace: number): Cut {
  return (yolk) => ({
    length: radius,
    width: radius * 0.9,
    habit: 'whole',
    wobble: 0.15,
    grain: 0.06,
    shape: (x, y, seed) => {
      const ripple = cloud(x * 4 + seed, y * 4);
      const distance = radial(x, y) + ripple * 0.05;
      if (distance > 1) return undefined;
      const centre = (radial(x - 0.08, y * 0.9) * radius) / 40;
      const white = plateau(distance, 0.12) * 6 + dome(distance) * mound;
      if (centre < 1)
        return texel(
          white + dome(centre) * 20,
          mix(0xffb81c, deepen(yolk, 1), centre * centre * 0.8),
          1,
        );
      const crisp = ramp(0.78, 1.02, distance + ripple * 0.15) * lace;
      return texel(
        white + ripple * 1.8,
        toasted(mix(0xfffcf4, 0xfbe6b0, ramp(1.3, 1, centre)), crisp),
        0.7,
      );
    },
  });
}

const boiled: Cut = (yolk) => ({
  length: 68,
  width: 53,
  habit: 'whole',
  wobble: 0.02,
  grain: 0.05,
  shape: (x, y, seed) => {
    const distance = radial(x, y * (1.02 + x * 0.13));
    if (distance > 1) return undefined;
    const centre = radial((x + 0.1) * 1.25, y) / 0.62;
    const crumb = cloud(x * 8 + seed, y * 7) * ramp(1, 0.9, centre);
    const jammy = mix(0xf59a14, yolk, ramp(0.3, 0.9, centre + crumb * 0.3));
    return texel(
      plateau(distance, 0.18) * 26 + crumb - ridge(centre - 1, 0.1),
      mix(jammy, 0xfffcf2, ramp(0.96, 1.04, centre)),
      0.65,
    );
  },
});

/** A headless small fish, with a dark back and a silver belly. */
const sardine: Cut = (flesh, skin) => ({
  length: 135,
  width: 36,
  habit: 'whole',
  shape: (x, y, seed) => {
    const distance = Math.max(
      Math.abs(y) / (0.3 + dome((x + 0.35) / 1.35) * 0.7),
      Math.abs(x) ** 12,
    );
    if (distance > 1) return undefined;
    const scales = cloud(x * 14 + seed, y * 5);
    const silver = mix(skin, 0xe8e6dc, ramp(-0.6, 0.4, y + scales * 0.3));
    return texel(
      dome(distance) * 22 + scales,
      mix(silver, flesh, ramp(0.2, 0.5, cloud(x * 3 + seed, y))),
      1,
    );
  },
});

export const PROTEIN_CUTS = {
  sardine,
  breast: joint(180, 108, 0.32, 0.75, 0.15),

  thigh: joint(112, 84, 0.2, 0.5, 0.24),
  meatballs: formed(56, 1, 48, 'whole'),
  patty: formed(104, 0.3, 30, 'whole'),
  fried: egg(118, 6, 0.75),
  poached: egg(84, 22, 0),
  fillet: fillet(1),
  poachedFillet: fillet(0.12),
  nestled: egg(104, 8, 0),
  carved,
  prawns,
  boiled,
};
