import * as kit from '../../kit';
import { holding } from './shared';

const { alternate, flatHand, mat, pose, quadruped, rep } = kit;

const rockedOverFoot = (at: kit.Vec3): kit.Pose =>
  holding(
    pose(kit.halfKneeling, { at, pitch: 10, legL: { at: [0.12, 0, 0.52] } }),
    ['thighL', [0.035, -0.33, 0.065], [1, 0, -0.6]],
    ['thighL', [-0.025, -0.28, 0.075], [-1, 0, -0.6]],
  );

export const motions: kit.Motions = {
  'cat-cow': {
    view: [84, 12],
    props: [mat({ z: -0.1, length: 1.5 })],
    base: quadruped,
    keys: rep(
      { pitch: 98, flex: -36, nod: -24 },
      { pitch: 48, flex: 54, nod: 34 },
      { out: 1.8, pause: 0.4, rest: 0.4 },
    ),
  },
  'lunge-with-rotation': {
    view: [68, 12],
    props: [mat({ width: 0.9 })],
    base: {
      at: [0, 0.42, 0.02],
      legL: { at: [0.32, 0, 0.56], toeOut: 12 },
      legR: { at: [-0.1, 0, -0.78], heel: 65 },
      armL: { ...flatHand([0.14, 0, 0.56]), pole: [0.2, 0, -1] },
      armR: { ...flatHand([-0.13, 0, 0.56]), pole: [-0.3, 0, -1] },
    },
    keys: rep(
      { pitch: 73 },
      {
        pitch: 54,
        twist: 76,
        look: 30,
        armL: { in: 'world', raise: 172, plane: 90, palm: [1, 0, 0], curl: 0.05 },
      },
      {
        out: 1.6,
        pause: 0.7,
        via: [
          {
            pitch: 61,
            twist: 38,
            look: 15,
            armL: {
              in: 'chest',
              at: [0.16, 0.08, 0.28],
              palm: 'in',
              pole: [1, -0.3, -0.3],
              curl: 0.1,
            },
          },
        ],
      },
    ),
  },
  'scapular-push-up': {
    view: [86, 8],
    props: [mat()],
    base: [kit.highPlank, { arms: { at: [0.19, 0, 0.54] } }],
    keys: rep(
      { flex: -6, arms: { reach: -0.065 } },
      { flex: 10, nod: -9, arms: { reach: 0.065 } },
      { out: 1, pause: 0.5, rest: 0.5 },
    ),
  },
  'quadruped-thoracic-rotation': {
    view: [58, 18],
    props: [mat({ z: -0.1, length: 1.5 })],
    base: [
      quadruped,
      {
        armL: { ...kit.handsBehindHead, at: [0.06, 0.09, -0.075], fingers: [-0.7, 0.3, -0.6] },
        armR: { at: [-0.14, 0, 0.32] },
      },
    ],
    keys: rep(
      { pitch: 92, twist: -38, look: -12, armL: { pole: [0.8, -0.3, 0.8] } },
      { pitch: 61, twist: 58, look: 24 },
      {
        out: 1.6,
        pause: 0.4,
        via: [{ pitch: 75, twist: 10, look: 6, armL: { pole: [0.9, 0, 0.5] } }],
      },
    ),
  },
  'open-book': {
    view: [48, 38],
    props: [mat({ z: 0.2, width: 1.3, length: 1.5 })],
    base: [
      kit.sideLying,
      {
        legR: { raise: 86, plane: 0, spread: 2, bend: 90 },
        legL: { raise: 86, plane: 0, spread: -11, bend: 90 },
        armR: { in: 'world', raise: 88, plane: -90, bend: 2, palm: 'up' },
      },
    ],
    keys: rep(
      { armL: { raise: 90, spread: -31, bend: 3, turn: 0, curl: 0.1 } },
      {
        pitch: 89,
        flex: -10,
        twist: 72,
        look: 35,
        tilt: -6,
        armL: { raise: 90, spread: 112, bend: 3, turn: 0, curl: 0.1 },
      },
      { out: 2, pause: 0.6 },
    ),
  },
  'ankle-rock': {
    view: [80, 8],
    props: [mat({ length: 1.5 })],
    base: kit.halfKneeling,
    keys: rep(rockedOverFoot([0, 0.476, -0.03]), rockedOverFoot([0, 0.44, 0.19]), { pause: 0.4 }),
  },
  'adductor-rock-back': {
    view: [22, 20],
    props: [mat({ x: 0.3, z: -0.15, width: 1.4, length: 1.4 })],
    base: [quadruped, { legL: { at: [0.9, 0, -0.1], toeOut: 30, pole: [0.3, 0.6, 1] } }],
    keys: rep(
      {},
      { at: [0, 0.35, -0.51], pitch: 75 },
      { out: 1.4, pause: 0.5, via: [{ at: [0, 0.448, -0.36], pitch: 78 }] },
    ),
  },
  'seated-hip-switch': {
    view: [14, 26],
    props: [mat({ z: 0.1, width: 1.4, length: 1.3 })],
    base: {
      at: [0, 0.11, 0],
      pitch: -24,
      nod: 16,
      arms: { ...flatHand([0.3, 0, -0.36]), fingers: [0.7, 0, -0.7], pole: 'back' },
      legs: { ankle: [0.36, 0.085, 0.5], pole: [0.15, 1, 0], point: 15 },
    },
    keys: alternate(
      rep(
        {},
        {
          spin: 24,
          twist: -12,
          legL: { ankle: [0.36, 0.06, 0.5], pole: [1, 0.02, -0.4] },
          legR: { ankle: [-0.36, 0.06, 0.5], pole: [1, 0.02, 0.5] },
        },
        { out: 1, pause: 0.6, rest: 0 },
      ),
    ),
  },
};
