import * as kit from '../../kit';
import { anchoredBand, arms, bandUnderFeet, cushion, leftArm, staggered } from './shared';

const { dumbbells, rep, standing } = kit;

/** Face down, forehead on a towel, with the arms lifted from one position to another. */
const proneRaise = (
  shape: kit.Arm,
  lifted: kit.Arm,
  tempo = { out: 0.9, pause: 0.8 },
): kit.Motion => ({
  view: [20, 30],
  props: [kit.mat({ z: 0 }), cushion(0.74, 0.02)],
  base: [kit.prone, { nod: 0, arms: shape }],
  keys: rep({}, arms({ reach: -0.02, ...lifted }), tempo),
});
const thumbsUp: kit.Arm = { thumb: 'back', curl: 0.75 };

const facePull = (props: kit.Prop[], thumb: kit.Vec3): kit.Motion => ({
  view: [128, 10],
  props,
  base: [staggered, { pitch: 0, arms: { in: 'chest' } }],
  keys: rep(
    arms({ at: [0.09, 0.17, 0.62], thumb, pole: [1, -0.4, 0], reach: 0.02 }),
    arms({ at: [0.29, 0.27, 0.05], thumb: [-0.4, 0, -1], pole: [1, -0.3, -0.3], reach: -0.03 }),
    { pause: 0.6, back: 1.5 },
  ),
});

const shrug = (lift: kit.Arm): kit.Key[] =>
  rep(arms({ shrug: -0.015 }), arms({ shrug: 0.07, ...lift }), { out: 0.8, pause: 0.9, back: 1 });

export const motions: kit.Motions = {
  'standing-y-raise': {
    view: [22, 6],
    base: [standing, arms({ plane: 42, rotate: 42, bend: 5, curl: 1 })],
    keys: rep(
      arms({ raise: 14, plane: 10, rotate: 10 }),
      arms({ raise: 146, plane: 60, rotate: 60 }),
      {
        out: 1.4,
        pause: 0.6,
        back: 3,
      },
    ),
  },
  'bodyweight-lateral-raise': {
    view: [16, 6],
    base: [standing, arms({ plane: 82, bend: 8, curl: 1 })],
    keys: rep(arms({ raise: 10 }), arms({ raise: 88 }), { out: 1.4, pause: 2, back: 2 }),
  },
  'dumbbell-front-raise': {
    view: [52, 6],
    props: [dumbbells()],
    base: [standing, arms({ spread: 4, bend: 8, turn: -88 })],
    keys: rep(arms({ raise: 11 }), arms({ raise: 92 }), { back: 1.5 }),
  },
  'band-lateral-raise': {
    view: [18, 6],
    props: [bandUnderFeet],
    base: [standing, arms({ plane: 78, bend: 14 })],
    keys: rep(arms({ raise: 12 }), arms({ raise: 86 }), { back: 1.7 }),
  },
  'cable-lateral-raise': {
    view: [14, 6],
    props: [kit.cable([-0.7, 0.2, 0.25], 'handL')],
    base: [kit.stand(0.15), kit.mirror(leftArm(kit.handsOnHips)), leftArm({ bend: 12 })],
    keys: rep(leftArm({ raise: 14, spread: -6 }), leftArm({ raise: 40, spread: 82 }), {
      back: 1.7,
    }),
  },
  'dumbbell-shrug': {
    view: [152, 8],
    props: [dumbbells()],
    base: [standing, arms({ bend: 4 })],
    keys: shrug({}),
  },
  'barbell-shrug': {
    view: [148, 8],
    props: [kit.barbell()],
    base: [standing, arms({ raise: 11, spread: 7, bend: 3, thumb: 'in' })],
    keys: shrug({ reach: -0.008 }),
  },
  'prone-t-raise': proneRaise({ raise: 90, plane: 83, ...thumbsUp }, { plane: 110 }),
  'prone-y-raise': {
    ...proneRaise({ raise: 143, plane: 78, rotate: 80, ...thumbsUp }, { plane: 112 }),
    view: [62, 44],
  },
  'prone-w-raise': proneRaise(
    { raise: 48, plane: 72, rotate: 80, bend: 108, ...thumbsUp },
    { raise: 42, plane: 108, rotate: 114 },
  ),
  'reverse-snow-angel': proneRaise(
    { raise: 16, plane: 100, palm: 'forward', curl: 0.05, reach: -0.02 },
    { raise: 166, rotate: 85 },
    { out: 2, pause: 0.2 },
  ),
  'dumbbell-reverse-fly': {
    view: [142, 24],
    props: [dumbbells()],
    base: [
      standing,
      kit.hinged(72, 30),
      arms({ in: 'world', plane: 90, rotate: -80, bend: 16, thumb: 'forward' }),
    ],
    keys: rep(arms({ raise: 4 }), arms({ raise: 92, reach: -0.025 }), { pause: 0.3, back: 1.5 }),
  },
  'side-lying-dumbbell-external-rotation': {
    view: [66, 20],
    props: [kit.mat(), kit.dumbbell('left')],
    base: [kit.sideLying, leftArm({ raise: 6, spread: 6, bend: 88 })],
    keys: rep(leftArm({ rotate: -38 }), leftArm({ rotate: 68 }), { pause: 0.4, back: 1.8 }),
  },
  'band-pull-apart': {
    view: [32, 14],
    props: [kit.band('handL', 'handR')],
    base: [standing, arms({ raise: 85, bend: 4, palm: 'down' })],
    keys: rep(arms({ spread: 2 }), arms({ spread: 77, reach: -0.02 }), { pause: 0.4, back: 1.7 }),
  },
  'band-face-pull': facePull(anchoredBand([0, 1.62, 1.15]), [-1, 0.3, 0]),
  'cable-face-pull': facePull([kit.cable([0, 1.66, 1.15], 'rope')], [-0.4, 1, -0.3]),
};
