import * as kit from '../../kit';
import { anchoredBand, arms, handsAt, leftArm, lyingWithWeights } from './shared';

const { dumbbells, hinged, rep, standing } = kit;
const curlTempo = { out: 1.1, pause: 0.3, back: 1.6 };

const curl = (weight: kit.Prop, upperArm: kit.Arm, top = 136): kit.Motion => ({
  view: [46, 6],
  props: [weight],
  base: [standing, arms(upperArm)],
  keys: rep(arms({ bend: 8 }), arms({ bend: top }), curlTempo),
});
const underhandOnBar: kit.Arm = { raise: 9, spread: 5, rotate: 3, turn: 88 };

export const motions: kit.Motions = {
  'dumbbell-biceps-curl': {
    ...curl(dumbbells(), { raise: 6, spread: 11, rotate: 10, turn: 82 }),
    figure: 'female',
  },
  'hammer-curl': curl(dumbbells(), { raise: 3, spread: 9, turn: 0 }, 128),
  'barbell-curl': { ...curl(kit.barbell({ plateRadius: 0.13 }), underhandOnBar), view: [32, 6] },
  'cable-curl': { ...curl(kit.cable([0, 0.2, 0.85], 'bar'), underhandOnBar, 128), view: [68, 6] },
  'kettlebell-curl': {
    ...curl(kit.kettlebell('both'), { raise: 15, palm: 'in' }),
    keys: rep(
      arms({ spread: -7, rotate: -22, bend: 12 }),
      arms({ spread: 0, rotate: -20, bend: 122 }),
      curlTempo,
    ),
  },
  'incline-dumbbell-curl': {
    ...curl(dumbbells(), {}),
    view: [58, 8],
    props: [kit.inclineBench(30), dumbbells()],
    base: [kit.reclined(30), arms({ in: 'world', spread: 13, rotate: 12, turn: 80 })],
  },
  'concentration-curl': {
    view: [-14, 8],
    props: [kit.chair({ z: -0.08 }), kit.dumbbell('left')],
    base: [
      kit.seated(kit.CHAIR_HEIGHT),
      { pitch: 46, nod: -8, legs: { at: [0.38, 0, 0.5], toeOut: 28 } },
      leftArm({ in: 'world', raise: 0, spread: -2, rotate: -55, turn: 85 }),
      {
        armR: {
          at: [-0.27, 0.59, 0.33],
          palm: 'down',
          fingers: [0.6, -0.1, 1],
          pole: [-1, 0.3, -0.5],
        },
      },
    ],
    keys: rep(leftArm({ bend: 8 }), leftArm({ bend: 128 }), { ...curlTempo, pause: 0.6 }),
  },
  'towel-biceps-curl': {
    view: [52, 6],
    props: [
      kit.wall({ z: -0.125, height: 1.9 }),
      kit.towel('handL', kit.on('footL', [0.055, 0, 0]), kit.on('footL', [-0.055, 0, 0]), 'handR'),
    ],
    base: [
      standing,
      { legR: { at: [-0.1, 0, 0.22] } },
      arms({ raise: 10, spread: 3, turn: 50, curl: 1 }),
      { armR: { rotate: -24 } },
    ],
    keys: rep(
      { arms: { bend: 35 }, legL: { raise: 36, bend: 44, point: 5 } },
      { arms: { bend: 122 }, legL: { raise: 90, bend: 104, point: 5 } },
      { out: 1.6, back: 2.2 },
    ),
  },
  'dumbbell-overhead-triceps-extension': {
    view: [132, 6],
    props: [kit.sharedDumbbell()],
    base: [
      standing,
      {
        nod: 6,
        arms: {
          in: 'chest',
          at: [0.045, 0.65, -0.02],
          palm: 'in',
          curl: 0.6,
          pole: [0.35, 0.5, 1],
        },
      },
    ],
    keys: rep({}, handsAt(0.045, 0.27, -0.24), {
      out: 1.5,
      back: 1.2,
      via: [handsAt(0.045, 0.54, -0.21)],
    }),
  },
  'dumbbell-skull-crusher': {
    view: [72, 18],
    props: [kit.mat({ z: -0.1 }), dumbbells()],
    base: [lyingWithWeights, arms({ raise: 100, spread: 1 })],
    keys: rep(arms({ bend: 4 }), arms({ bend: 112 }), { out: 1.5, back: 1.1 }),
  },
  'dumbbell-triceps-kickback': {
    view: [100, 10],
    props: [kit.dumbbell('left')],
    base: [
      standing,
      hinged(66, 38),
      leftArm({ in: 'world', raise: -76, spread: 12 }),
      {
        armR: {
          at: [-0.11, 0.6, 0.085],
          palm: [0, -0.5, -1],
          fingers: [0.4, -1, 0.5],
          pole: [-1, 0.3, -0.4],
        },
      },
    ],
    keys: rep(leftArm({ bend: 88 }), leftArm({ bend: 3 }), { out: 1, pause: 0.6, back: 1.3 }),
  },
  'band-triceps-pushdown': {
    view: [108, 6],
    props: anchoredBand([0, 2, 0.6]),
    base: [standing, hinged(10, 12), arms({ in: 'world', raise: 4, turn: -25 })],
    keys: rep(
      arms({ bend: 112, spread: 4, rotate: -18 }),
      arms({ bend: 6, spread: 7, rotate: 0 }),
      curlTempo,
    ),
  },
};
