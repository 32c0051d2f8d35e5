import * as kit from '../../kit';
import { holding, settle, spotOn } from './shared';

const { flatHand, mat, pose, quadruped, supine } = kit;
const lyingMat = mat({ z: -0.1 });

function figureFour(raise: number): kit.Pose {
  const body = pose(supine, { legR: { raise, bend: 92, point: 15 } });
  const ankle = spotOn(body, 'thighR', [-0.06, -0.35, 0.1]);
  return holding(
    pose(body, { legL: { ankle, pole: [1, 0.7, -0.1], point: 0 } }),
    ['thighR', [0.065, -0.24, -0.045], [1, 0, 0]],
    ['thighR', [-0.065, -0.24, -0.045], [-1, -0.3, 0]],
  );
}

const legToCeiling = (bend: number): kit.Pose =>
  holding(
    pose(kit.hookLying, { legL: { raise: 96, bend } }),
    ['thighL', [0.068, -0.25, -0.04], [1, -0.4, 0]],
    ['thighL', [-0.068, -0.25, -0.04], [-1, -0.4, 0]],
  );

const kneesHugged = (raise: number): kit.Pose =>
  holding(
    pose(supine, {
      at: [0, 0.135, 0],
      pitch: -100,
      flex: 12,
      legs: { raise, spread: 4, bend: 128 },
    }),
    ['shinL', [0.05, -0.09, 0.025], [1, 0, 0]],
    ['shinR', [-0.05, -0.09, 0.025], [-1, 0, 0]],
  );

const butterfly = (pitch: number, kneeLift: number): kit.Pose =>
  holding(
    {
      at: [0, 0.105, 0],
      pitch,
      nod: -6,
      legs: { ankle: [0.085, 0.06, 0.35], pole: [1, kneeLift, 0], point: 22 },
    },
    ['shinL', [-0.04, -0.38, 0], [1, 0, -0.4]],
    ['shinR', [0.04, -0.38, 0], [-1, 0, -0.4]],
  );

const foldedOverLegs = (pitch: number, along: number): kit.Pose =>
  holding(
    pose(kit.longSitting, { pitch, flex: pitch * 0.45, legs: { point: 0 } }),
    ['shinL', [0.03, -along, 0.045], [1, -0.5, 0]],
    ['shinR', [-0.03, -along, 0.045], [-1, -0.5, 0]],
  );

export const motions: kit.Motions = {
  'figure-four-stretch': {
    view: [60, 34],
    props: [lyingMat],
    base: {},
    keys: settle(figureFour(96), figureFour(114)),
  },
  'childs-pose': {
    view: [78, 20],
    props: [mat({ length: 1.7 })],
    base: [
      quadruped,
      {
        arms: { at: [0.19, 0, 0.53], pole: [1, -0.3, -0.3] },
        legs: { ankle: [0.07, 0.07, -0.61], pole: [0.3, -1, 1] },
      },
    ],
    keys: settle(
      { at: [0, 0.385, -0.45], pitch: 82, flex: 10 },
      { at: [0, 0.28, -0.55], pitch: 77, flex: 38, nod: 4 },
    ),
  },
  'lying-spinal-twist': {
    view: [32, 42],
    props: [mat({ z: -0.15, width: 1.2, length: 1.6 })],
    base: [
      supine,
      {
        arms: { raise: 86, plane: 96, turn: 90, wrist: 0 },
        legs: { raise: 88, spread: -2, bend: 100 },
      },
    ],
    keys: settle(
      {},
      {
        at: [0, 0.155, 0],
        pitch: -94,
        spin: 72,
        twist: -70,
        look: -50,
        legL: { spread: 16 },
        legR: { spread: -24 },
      },
    ),
  },
  'kneeling-lat-stretch': {
    view: [100, 18],
    props: [mat({ z: -0.25, length: 1.3 }), kit.chair({ z: 0.87, facing: -1 })],
    base: [quadruped, { arms: { at: [0.14, kit.CHAIR_HEIGHT, 0.76], pole: [1, -0.5, 0] } }],
    keys: settle({ at: [0, 0.478, -0.2], pitch: 68 }, { at: [0, 0.45, -0.35], pitch: 94, nod: 8 }),
  },
  'lying-hamstring-stretch': {
    view: [66, 14],
    props: [lyingMat],
    base: {},
    keys: settle(legToCeiling(75), legToCeiling(8)),
  },
  'butterfly-stretch': {
    view: [22, 16],
    props: [mat({ z: 0.15, width: 1.1, length: 1 })],
    base: {},
    keys: settle(butterfly(14, 0.55), butterfly(26, 0.22)),
  },
  'sphinx-stretch': {
    view: [62, 10],
    props: [mat({ z: -0.05, length: 2 })],
    base: [
      kit.prone,
      {
        legs: { in: 'world', raise: -85 },
        arms: { ...flatHand([0.16, 0, 0.72]), pole: [0.1, -1, -0.6] },
      },
    ],
    keys: settle(
      { pitch: 80, flex: -30, arms: { shrug: 0.015 } },
      { pitch: 81, flex: -41, nod: -14 },
    ),
  },
  'knees-to-chest-stretch': {
    view: [72, 16],
    props: [mat({ z: -0.2, length: 1.6 })],
    base: {},
    keys: kit.rep(kneesHugged(108), kneesHugged(128), { out: 2, pause: 0.6, back: 1.6 }),
  },
  'downward-dog': {
    view: [96, 8],
    props: [mat({ length: 1.8 })],
    base: {
      arms: { ...flatHand([0.2, 0, 0.62]), pole: [1, -0.3, -0.6] },
      legs: { at: [0.11, 0, -0.55] },
    },
    keys: settle(
      { at: [0, 0.485, -0.08], pitch: 84, legs: { heel: 78 } },
      { at: [0, 0.8, -0.18], pitch: 135, nod: 6, legs: { heel: 12 } },
    ),
  },
  'seated-forward-fold': {
    view: [82, 10],
    props: [mat({ z: 0.35, length: 1.5 })],
    base: {},
    keys: settle(foldedOverLegs(12, 0.04), foldedOverLegs(38, 0.36)),
  },
  'pigeon-stretch': {
    view: [62, 24],
    props: [mat({ width: 0.9, length: 2.1 })],
    base: {
      at: [0, 0.19, 0],
      arms: { ...flatHand([0.2, 0, 0.56]), pole: [0.3, -0.6, -1] },
      legL: { ankle: [-0.13, 0.06, 0.24], pole: [0.75, -0.14, 0.7], point: 30 },
      legR: { ankle: [-0.09, 0.07, -0.835], pole: 'down', point: 68 },
    },
    keys: settle(
      { pitch: 57, flex: -22 },
      { pitch: 70, flex: 3, arms: { at: [0.14, 0, 0.8], lift: 0 } },
    ),
  },
};
