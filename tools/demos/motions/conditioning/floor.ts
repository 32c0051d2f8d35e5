import * as kit from '../../kit';
import { bearStance } from '../core/shared';
import { reachingUp } from './shared';

const { alternate, crouch, feetInFlight, highPlank, mat, plankFromCrouch, pose, rep } = kit;

const feetPassing: kit.Pose = { pitch: 85, flex: 3, legs: { at: [0.095, 0.07, -0.5], heel: 84 } };
const leftFootBack = pose(crouch, {
  at: [0, 0.565, 0.44],
  pitch: 84,
  flex: 8,
  legL: { at: [0.09, 0, -0.78], heel: 70, toeOut: 0 },
  legR: { heel: 52 },
});
const halfwayDown: kit.Pose = {
  ...kit.squatBottom(0.6, 45),
  arms: { in: 'world', raise: 35, bend: 10, turn: -85, wrist: -30, curl: 0.1 },
};
const leaping = pose(reachingUp, { at: [0, 0.98, 0.05], knees: 6, legs: { heel: 32 } });

export const motions: kit.Motions = {
  'mountain-climber': {
    view: [72, 10],
    props: [mat()],
    base: [
      highPlank,
      {
        pin: 'shoulders',
        at: [0, 0.578, 0.5],
        pitch: 81,
        arms: { at: [0.21, 0, 0.53] },
        legs: { at: [0.09, 0, -0.755], heel: 74 },
      },
    ],
    keys: alternate([
      [0.25, feetPassing],
      [0.27, { flex: 5, legL: { at: [0.1, 0.05, -0.2], heel: 88 } }],
    ]),
  },
  'incline-mountain-climber': {
    view: [98, 8],
    props: [kit.chair({ z: 0.52, facing: -1 }), kit.wall({ z: 0.74, height: 1.5 })],
    base: [
      {
        pin: 'ankles',
        at: [0, 0.15, -0.8],
        pitch: 50,
        elbows: 3,
        legs: { at: [0.09, 0, -0.772], heel: 62 },
        arms: { ...kit.flatHand([0.18, kit.CHAIR_HEIGHT, 0.37]), pole: [0.7, 0, -1] },
      },
    ],
    keys: alternate(
      rep({}, { legL: { raise: 92, bend: 112, point: 25 } }, { out: 0.62, pause: 0, rest: 0 }),
    ),
  },
  'plank-jack': {
    view: [128, 24],
    props: [mat({ width: 1.1 })],
    base: [highPlank, { arms: { at: [0.21, 0, 0.53] } }],
    keys: rep(
      { legs: { lift: 0.06 } },
      { legs: { at: [0.42, 0, -0.72], lift: 0.06 } },
      { out: 0.36, pause: 0.1, rest: 0.1 },
    ),
  },
  'bear-crawl': {
    view: [74, 12],
    base: {},
    keys: rep(bearStance(), bearStance(0.45, 0.45), {
      out: 2,
      pause: 0.15,
      rest: 0.15,
      via: [bearStance(0.15, 0), bearStance(0.15, 0.3), bearStance(0.45, 0.3)],
    }),
    poster: 1,
  },
  'step-back-burpee': {
    view: [70, 10],
    props: [mat({ z: -0.1 })],
    base: kit.standing,
    keys: [
      [0.55, halfwayDown],
      [0.5, crouch],
      [0.65, leftFootBack],
      [0.65, plankFromCrouch],
      [0.25, plankFromCrouch],
      [0.65, leftFootBack],
      [0.65, crouch],
      [0.5, halfwayDown],
      [0.8, reachingUp],
      [0.8, {}],
    ],
    poster: 2,
  },
  burpee: {
    view: [66, 10],
    base: kit.standing,
    keys: [
      [0.45, halfwayDown],
      [0.4, crouch],
      [0.3, feetInFlight],
      [0.3, plankFromCrouch],
      [0.55, { ...plankFromCrouch, elbows: 112 }],
      [0.55, plankFromCrouch],
      [0.35, feetInFlight],
      [0.26, crouch],
      [0.35, halfwayDown],
      [0.5, leaping],
      [0.42, { ...leaping, hop: 0.22 }],
      [0.4, { ...kit.squatBottom(0.78, 18), arms: { raise: 70, bend: 30 } }],
      [0.4, {}],
    ],
    poster: 2,
  },
};
