import * as kit from '../../kit';
import { chopHigh, chopLow, chopMiddle, chopStance } from '../core/shared';
import { leftStride, onRightLeg, reachingUp, runnersArms } from './shared';

const { alternate, pose, rep, squatBottom, stand, standing } = kit;
const brisk = { out: 0.55, pause: 0, rest: 0 };

const leftKneeHigh = pose(onRightLeg, leftStride, { legL: { raise: 94, bend: 98, point: 10 } });

const shuffled = (left: number, right: number): kit.Pose => ({
  at: [(left + right) / 2, 0.72, -0.15],
  legL: { at: [left, 0, 0.135] },
  legR: { at: [right, 0, 0.135] },
});

export const motions: kit.Motions = {
  'step-jack': {
    view: [14, 6],
    base: [
      stand(0.1),
      { knees: 24, arms: { raise: 10, plane: 85, rotate: 75, bend: 14, curl: 0.1 } },
    ],
    keys: alternate(
      rep(
        {},
        {
          at: [-0.02, 0.87, -0.02],
          knees: 20,
          legL: { at: [0.54, 0, 0.135], heel: 30, toeOut: 18 },
          arms: { raise: 160 },
        },
        { ...brisk, out: 0.65 },
      ),
    ),
  },
  'high-knee-march': {
    view: [62, 6],
    base: [standing, runnersArms],
    keys: alternate(rep({}, leftKneeHigh, { ...brisk, out: 0.42 })),
  },
  'skater-step': {
    view: [28, 10],
    base: {
      pitch: 26,
      nod: -16,
      legs: { at: [0.4, 0, 0.135], toeOut: 8 },
      arms: { in: 'world', raise: 25, spread: 5, bend: 25, curl: 0.5 },
    },
    keys: alternate([
      [0.55, { at: [0, 0.76, -0.13] }],
      [
        0.65,
        {
          at: [0.36, 0.76, -0.14],
          twist: 20,
          legR: { at: [0.56, 0, -0.42], heel: 58, toeOut: 0 },
          armL: { raise: -20, spread: 48 },
          armR: { raise: 48, spread: -48 },
        },
      ],
    ]),
    poster: 1,
  },
  'squat-to-reach': {
    view: [52, 8],
    form: 'squat',
    base: [stand(0.2, 16), { arms: { in: 'world', spread: 6, bend: 5, curl: 0.1 } }],
    keys: rep(
      { ...squatBottom(0.5, 40), arms: { raise: 6 } },
      { at: [0, 0.98, 0.07], knees: 2, legs: { heel: 32 }, arms: { raise: 172 } },
      {
        out: 0.9,
        back: 1.2,
        rest: 0.1,
        via: [{ at: [0, 0.84, -0.08], pitch: 14, arms: { raise: 85 } }],
      },
    ),
  },
  'standing-cross-crunch': {
    view: [-18, 6],
    base: [stand(0.14), { arms: kit.handsBehindHead }],
    keys: alternate(
      rep(
        {},
        pose(onRightLeg, {
          flex: 22,
          twist: 42,
          legL: { raise: 104, spread: -12, bend: 108, point: 20 },
        }),
        { ...brisk, out: 0.7, rest: 0.1 },
      ),
    ),
  },
  'hamstring-curl-step': {
    view: [122, 8],
    base: [
      stand(0.27, 8),
      { knees: 26, pitch: 5, arms: { raise: 80, spread: 4, bend: 10, curl: 0.8 } },
    ],
    keys: alternate(
      rep(
        {},
        {
          at: [-0.17, 0.9, 0],
          knees: 18,
          legL: { raise: -4, spread: 14, bend: 128, point: 25 },
          arms: { raise: -42, spread: 14, bend: 100 },
        },
        { ...brisk, out: 0.6, rest: 0.1 },
      ),
    ),
  },
  'knee-drive': {
    view: [66, 6],
    base: [standing, { arms: { spread: -6, curl: 0.5 } }],
    keys: rep(
      {
        at: [-0.06, 0.79, -0.14],
        pitch: 28,
        legL: { at: [0.1, 0, -0.66], heel: 52 },
        arms: { raise: 168, bend: 10 },
      },
      {
        at: [-0.07, 0.86, -0.06],
        pitch: 12,
        flex: 8,
        legL: { raise: 108, bend: 112, point: 30 },
        arms: { raise: 22, spread: 8, bend: 62 },
      },
      { ...brisk, out: 0.65, rest: 0.05 },
    ),
  },
  'reverse-lunge-to-knee-drive': {
    view: [-66, 6],
    form: 'lunge',
    base: [standing, runnersArms],
    keys: [
      [0.9, kit.splitStance],
      [0.6, pose(kit.lungeBottom, leftStride)],
      [0.5, kit.splitStance],
      [0.8, kit.mirror(leftKneeHigh)],
      [0.25, kit.mirror(leftKneeHigh)],
    ],
    poster: 4,
  },
  'side-step-squat': {
    view: [20, 8],
    form: 'squat',
    base: [stand(0.1, 10), { arms: kit.handsClasped }],
    keys: alternate(
      rep(
        {},
        {
          ...squatBottom(0.54, 30),
          at: [0.21, 0.54, -0.2],
          legL: { at: [0.52, 0, 0.135], toeOut: 16 },
        },
        {
          out: 1.1,
          pause: 0.05,
          rest: 0.1,
          via: [{ at: [0.19, 0.83, -0.06], pitch: 10, legL: { at: [0.52, 0, 0.135], toeOut: 16 } }],
        },
      ),
    ),
  },
  'bodyweight-woodchop': {
    view: [14, 8],
    base: [chopStance, { arms: { curl: 0.5 } }],
    keys: rep({ ...chopLow, at: [-0.03, 0.61, -0.21] }, chopHigh, {
      out: 0.9,
      back: 1,
      pause: 0.1,
      rest: 0.1,
      via: [chopMiddle],
    }),
  },
  'standing-ski-pull': {
    view: [98, 8],
    form: 'hinge',
    base: [stand(0.14), { arms: { in: 'world', spread: 10, curl: 1 } }],
    keys: rep(
      { at: [0, 0.95, 0.04], knees: 3, legs: { heel: 14 }, arms: { raise: 150, bend: 28 } },
      { ...kit.hinged(60, 52), arms: { raise: -58, bend: 8 } },
      {
        out: 0.75,
        back: 0.9,
        pause: 0,
        rest: 0.05,
        via: [{ ...kit.hinged(32, 32), arms: { raise: 42, bend: 48 } }],
      },
    ),
  },
  'step-back-reach': {
    view: [-64, 6],
    form: 'lunge',
    base: [standing, { arms: { ...kit.armsOverhead, raise: 22, bend: 138 } }],
    keys: alternate(
      rep(
        {},
        pose(reachingUp, {
          at: [0, 0.79, -0.22],
          pitch: 7,
          legR: { at: [-0.12, 0, -0.6], heel: 52 },
        }),
        { out: 0.8, pause: 0.1, rest: 0.1 },
      ),
    ),
  },
  'lateral-shuffle': {
    view: [14, 8],
    base: {
      pitch: 26,
      nod: -18,
      legs: { toeOut: 10, heel: 6 },
      arms: { raise: 42, spread: 10, bend: 92, curl: 0.15 },
    },
    keys: rep(shuffled(-0.22, -0.58), shuffled(0.58, 0.22), {
      out: 1.2,
      pause: 0.1,
      rest: 0.1,
      via: [shuffled(0.18, -0.58), shuffled(0.18, -0.18), shuffled(0.58, -0.18)],
    }),
    poster: 0,
  },
};
