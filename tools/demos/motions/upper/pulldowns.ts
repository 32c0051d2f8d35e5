import * as kit from '../../kit';
import { BONE } from '../../rig/trunk';
import { anchoredBand, arms, folded, handsAt, lyingWithWeights } from './shared';

const { hanging, hinged, pose, prone, pullUpBar, rep, standing } = kit;
const heldTowel = kit.towel('handL', 'handR');
const chinOverBar: kit.Pose = { at: [0, 1.72, -0.04], pitch: -12, nod: -6 };

const pullover = (weight: kit.Prop, grip: kit.Arm): kit.Motion => ({
  view: [78, 18],
  props: [kit.mat({ z: -0.25, length: 2.1 }), weight],
  base: [lyingWithWeights, arms({ spread: -6, rotate: -50, bend: 18, ...grip })],
  keys: rep(arms({ raise: 80 }), arms({ raise: 162 }), { out: 1.6, back: 1.3 }),
});

/** The hips swing forward over the knees as the forearms slide out. */
const slidOut = (height: number, shoulders: number, hands: number): kit.Pose =>
  pose(folded([0.05, -0.2], BONE.thigh, [height, shoulders]), handsAt(0.15, 0.03, hands));

const LOW_BAR = 2.05;
const STEP_HEIGHT = 0.55;
const footOnStep: kit.Leg = { at: [0.1, STEP_HEIGHT, 0.36] };
const feetTucked: kit.Leg = { in: 'world', raise: 4, bend: 75, point: 25 };
const aboveLowBar = pose(chinOverBar, { at: [0, 1.46, -0.02], pitch: -14 });
const belowLowBar: kit.Pose = { at: [0, 0.92, 0], elbows: 5, legs: feetTucked };

const assistingBand = kit.group(
  [0.06, 0.15].map((x) =>
    kit.band(
      [0.11, 2.3, 0],
      kit.on('chest', [x, -0.1, 0.135]),
      kit.on('footL', [(x - 0.105) * 1.2, 0, 0]),
    ),
  ),
  { equipment: 'band' },
);

export const motions: kit.Motions = {
  'prone-towel-pulldown': {
    view: [48, 34],
    props: [kit.mat({ z: 0.1, length: 2.2, width: 0.95 }), heldTowel],
    base: [
      prone,
      { nod: 4, arms: { at: [0.36, 0.07, 1.06], thumb: 'in', curl: 1, pole: [0.8, -0.05, -1] } },
    ],
    keys: rep(
      { flex: -14 },
      { flex: -22, arms: { at: [0.36, 0.07, 0.57], reach: -0.02 } },
      { pause: 0.5 },
    ),
  },
  'standing-towel-pulldown': {
    view: [128, 6],
    props: [heldTowel],
    base: [
      standing,
      arms({ in: 'chest', at: [0.38, 0.62, 0.1], thumb: 'in', curl: 1, pole: [0.8, -1, -0.1] }),
    ],
    keys: rep(
      {},
      { flex: -4, arms: { at: [0.38, 0.01, 0.14], reach: -0.02 } },
      { out: 1.4, pause: 0.5, via: [handsAt(0.38, 0.32, 0.17)] },
    ),
    poster: -1,
  },
  'kneeling-lat-slide': {
    view: [78, 20],
    props: [
      kit.mat({ z: -0.4, length: 0.75, width: 0.55 }),
      kit.box(kit.beside('hands', [0, -0.024, -0.12]), [0.55, 0.012, 0.52], 'cloth'),
    ],
    base: [kit.quadruped, { nod: -14, arms: { pole: [0.1, -1, -0.5], lift: 0 } }],
    keys: rep(slidOut(0.35, 0.26, 0.58), slidOut(0.23, 0.43, 1), {
      out: 1.5,
      via: [slidOut(0.33, 0.35, 0.8)],
    }),
  },
  'sliding-floor-pull-up': {
    view: [66, 32],
    props: [kit.box(kit.beside('hips', [0, -0.104, -0.2]), [0.44, 0.012, 1.3], 'cloth')],
    base: [prone, { arms: { ...kit.flatHand([0.32, 0, 1.07]), pole: [1, 0.35, -0.6] } }],
    keys: rep({ flex: -8 }, { at: [0, 0.11, 0.5], flex: -18 }, { out: 1.5 }),
  },
  'chin-up': {
    view: [142, 6],
    props: [pullUpBar()],
    base: hanging(0.2, 'out'),
    keys: rep({}, pose(chinOverBar, { at: [0, 1.72, -0.08], legs: { raise: 2 } }), {
      out: 1.3,
      back: 1.7,
    }),
  },
  'negative-pull-up': {
    view: [128, 6],
    props: [
      pullUpBar({ height: LOW_BAR }),
      kit.step({ z: 0.42, height: STEP_HEIGHT, depth: 0.34 }),
    ],
    base: [hanging(), handsAt(0.3, LOW_BAR, 0)],
    keys: [
      [0.7, pose(aboveLowBar, { legs: feetTucked })],
      [4, belowLowBar],
      [0.3, belowLowBar],
      [0.4, pose(belowLowBar, { legL: { raise: 55, bend: 135 } })],
      [0.4, pose(belowLowBar, { legL: { raise: 115, bend: 135, point: 0 } })],
      [0.3, pose(belowLowBar, { legL: footOnStep })],
      [0.9, pose(aboveLowBar, { legL: footOnStep, legR: { ...feetTucked, raise: 35 } })],
      [0.4, pose(aboveLowBar, { legs: footOnStep })],
      [0.4, pose(aboveLowBar, { legs: footOnStep })],
    ],
    poster: 0,
  },
  'scapular-pull-up': {
    view: [165, 6],
    props: [pullUpBar()],
    base: hanging(),
    keys: rep(
      arms({ shrug: 0.075 }),
      { flex: -11, nod: -6, arms: { shrug: -0.05 } },
      { out: 0.8, pause: 0.8 },
    ),
  },
  'band-assisted-pull-up': {
    view: [24, 6],
    props: [pullUpBar(), assistingBand, kit.step({ x: -0.1, z: -0.5 })],
    base: [hanging(), { legs: { raise: 12, bend: 3, point: 0 } }],
    keys: rep({}, pose(chinOverBar, { legs: { raise: 2 } }), { out: 1.3, back: 1.7 }),
  },
  'band-lat-pulldown': {
    view: [122, 8],
    props: [kit.mat({ z: -0.15, length: 1 }), ...anchoredBand([0, 2, 0.85])],
    base: [
      kit.kneeling,
      arms({ in: 'chest', at: [0.2, 0.56, 0.35], thumb: 'in', pole: [0.8, -1, -0.1] }),
    ],
    keys: rep(
      {},
      { flex: -6, arms: { at: [0.31, 0.02, 0.13], reach: -0.03 } },
      { pause: 0.4, back: 1.8 },
    ),
  },
  'band-straight-arm-pulldown': {
    view: [108, 8],
    props: anchoredBand([0, 1.95, 1.2]),
    base: [standing, hinged(22, 16), arms({ in: 'world', spread: 5, bend: 8, turn: -80 })],
    keys: rep(arms({ raise: 108 }), arms({ raise: -8 }), { pause: 0.5, back: 1.5 }),
    poster: -1,
  },
  'cable-straight-arm-pulldown': {
    view: [108, 8],
    props: [kit.cable([0, 2.05, 1.15], 'bar')],
    base: [standing, hinged(38, 22), arms({ in: 'world', spread: 2, bend: 8, turn: -88 })],
    keys: rep(arms({ raise: 130 }), arms({ raise: -8 }), { out: 1.3, pause: 0.3, back: 1.6 }),
    poster: -1,
  },
  'dumbbell-pullover': pullover(kit.sharedDumbbell('forearms'), { palm: 'in', curl: 0.6 }),
  'kettlebell-pullover': pullover(kit.kettlebell('both', 'swing'), { palm: 'in', spread: -4 }),
};
