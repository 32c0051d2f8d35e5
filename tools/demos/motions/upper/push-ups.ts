import * as kit from '../../kit';
import { bandRoundBack, cushion, foldedRep, handsAt, leaning } from './shared';

const { CHAIR_HEIGHT, flatHand, highPlank, kneePlank, mat, rep, wallHand } = kit;

const pushUp = (stance: kit.Pose, hands: kit.Arm, elbows = 112): kit.Motion => ({
  view: [62, 14],
  props: [mat()],
  base: [stance, { arms: hands }],
  keys: rep({}, { elbows }),
});
const elbowsBack = { pole: [0.15, 0.4, -1] } as const;
const pikeHands = (at: kit.Vec3): kit.Pose => ({
  arms: { ...flatHand(at), pole: [0.55, -0.1, -1] },
});

export const motions: kit.Motions = {
  'wall-push-up': {
    view: [104, 6],
    props: [kit.wall({ z: 0.85 })],
    base: [
      leaning(),
      { pitch: 12, arms: { ...wallHand([0.25, 1.27, 0.85]), pole: [0.6, -1, -0.3] } },
    ],
    keys: rep({ elbows: 4 }, { pitch: 25.5, nod: -6 }),
  },
  'wide-push-up': {
    ...pushUp(highPlank, { at: [0.4, 0, 0.51], fingers: [0.4, 0, 1], pole: [1, 0.6, -0.6] }, 98),
    view: [32, 16],
    props: [mat({ width: 1.05 })],
  },
  'decline-push-up': {
    view: [68, 10],
    props: [kit.chair({ z: -0.88 })],
    base: [
      highPlank,
      kit.onToes(-0.76, CHAIR_HEIGHT),
      { pitch: 91, nod: -14 },
      handsAt(0.24, 0, 0.55),
    ],
    keys: rep({ elbows: 3 }, { elbows: 112 }),
  },
  'spider-push-up': {
    view: [52, 30],
    props: [mat()],
    base: highPlank,
    keys: kit.alternate(
      rep({}, { elbows: 105, legL: { raise: 100, plane: 86, rotate: 82, bend: 118, point: 20 } }),
    ),
  },
  'archer-push-up': {
    view: [14, 20],
    props: [mat({ width: 1.4 })],
    base: [
      highPlank,

      { arms: { at: [0.54, 0, 0.52], fingers: [1, 0, 0.45], pole: [0.4, 0.6, -1] } },
    ],
    keys: rep({}, { yaw: 8.5 }, { out: 1.4, via: [{ yaw: 4 }] }),
  },
  'band-push-up': {
    ...pushUp(highPlank, {}),
    view: [62, 26],
    props: [mat(), bandRoundBack(0.235, -0.07)],
    poster: -1,
  },
  'close-grip-knee-push-up': pushUp(kneePlank, { at: [0.16, 0, 0.43], ...elbowsBack }),
  'diamond-push-up': {
    ...pushUp(highPlank, { at: [0.095, 0, 0.47], fingers: [-0.55, 0, 1], pole: [0.45, 0.3, -1] }),
    view: [35, 14],
    poster: -1,
  },
  'wall-triceps-extension': {
    view: [104, 6],
    props: [kit.wall({ z: 0.78 })],
    base: [
      leaning(),
      { pitch: 10, arms: { ...wallHand([0.17, 1.56, 0.78]), pole: [0.05, -1, 0] } },
    ],
    keys: rep({ elbows: 4 }, { pitch: 20 }),
  },
  'chair-dip': {
    view: [72, 8],
    props: [kit.chair({ z: -0.3 }), kit.wall({ z: -0.53, height: 1.4 })],
    base: {
      pin: 'shoulders',
      arms: { ...flatHand([0.19, CHAIR_HEIGHT, -0.11]), curl: 0.3, pole: [0.15, 0, -1] },
      legs: { at: [0.12, 0, 0.7] },
    },
    keys: rep(
      { at: [0, 1.02, -0.04], pitch: -8, nod: 6, elbows: 4 },
      { at: [0, 0.82, 0.04], pitch: 2 },
    ),
  },
  'wall-pike-press': {
    view: [100, 8],
    props: [kit.wall({ z: 0.9, height: 1.8 })],
    base: [kit.standing, { arms: { ...wallHand([0.25, 1.32, 0.9]), pole: [0.6, -1, 0] } }],
    keys: foldedRep({ ankles: [0.082, 0] }, [1.1, 0.32], [1.09, 0.56]),
  },
  'incline-pike-push-up': {
    view: [100, 8],
    props: [kit.chair({ z: 0.62, facing: -1 }), kit.wall({ z: 0.85, height: 1.3 })],
    base: [
      pikeHands([0.185, CHAIR_HEIGHT, 0.45]),
      { nod: 8, arms: { pole: [0.7, 0.2, -1] }, legs: { at: [0.11, 0, -0.48], heel: 32 } },
    ],
    keys: foldedRep({ ankles: [0.144, -0.562] }, [0.87, 0.05], [0.72, 0.42]),
  },
  'kneeling-pike-push-up': {
    view: [72, 12],
    props: [mat({ length: 1.7 })],
    base: [kit.quadruped, pikeHands([0.24, 0, 0.42]), { nod: 30, arms: { pole: [0.8, 0.1, -1] } }],
    keys: foldedRep({ knees: [0.05, -0.2] }, [0.55, 0.2], [0.29, 0.45]),
  },
  'pike-push-up': {
    view: [76, 10],
    props: [mat({ length: 1.6 })],
    base: [pikeHands([0.24, 0, 0.34]), { nod: -8, legs: { at: [0.1, 0, -0.5], heel: 55 } }],
    keys: foldedRep({ ankles: [0.166, -0.527] }, [0.575, 0.14], [0.345, 0.47]),
  },
  'feet-elevated-pike-push-up': {
    view: [76, 8],
    props: [kit.chair({ z: -0.68 }), cushion(0.45)],
    base: [pikeHands([0.25, 0, 0.26]), { legs: { at: [0.09, CHAIR_HEIGHT, -0.55], heel: 78 } }],
    keys: foldedRep({ ankles: [0.615, -0.517] }, [0.61, 0.14], [0.385, 0.36]),
  },
  'wall-handstand-push-up': {
    view: [122, 6],
    props: [kit.wall({ z: 0.31, height: 2.2 }), cushion(0.13)],
    base: [
      pikeHands([0.29, 0, 0.07]),
      { pin: 'shoulders', legs: { raise: 0, bend: 0, point: 35 } },
    ],
    keys: rep(
      { at: [0, 0.6, 0.04], pitch: 188.5, elbows: 4 },
      { at: [0, 0.37, 0.12], pitch: 185 },
      { out: 1.5 },
    ),
    poster: -1,
  },
};
