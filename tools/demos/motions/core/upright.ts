import * as kit from '../../kit';
import { chopHigh, chopLow, chopMiddle, chopStance } from './shared';

const { mirror, pose, rep } = kit;
const stillHang = pose(kit.hanging(0.26), { legs: { raise: 6, spread: -2, bend: 4, point: 30 } });
const curledUnder: kit.Pose = { at: [0, 1.2, 0.08], elbows: 5, pitch: -24, flex: 24 };
const pallofAnchor: kit.Vec3 = [-1.1, 1.25, 0.35];

export const motions: kit.Motions = {
  'hanging-knee-raise': {
    view: [52, 6],
    props: [kit.pullUpBar()],
    base: stillHang,
    keys: rep({}, { ...curledUnder, legs: { raise: 94, bend: 112 } }, { back: 1.6, rest: 0.5 }),
  },
  'hanging-leg-raise': {
    view: [56, 6],
    props: [kit.pullUpBar()],
    base: stillHang,
    keys: rep({}, { ...curledUnder, legs: { raise: 76 } }, { out: 1.3, back: 1.8, rest: 0.5 }),
  },
  'kneeling-cable-crunch': {
    view: [72, 8],
    props: [kit.mat({ z: -0.05, length: 1.2 }), kit.cable([0, 2, 0.85], 'rope')],
    base: [
      kit.kneeling,
      {
        at: [0, 0.465, -0.11],
        arms: { in: 'head', at: [0.115, 0.08, 0.08], palm: 'in', pole: [0.15, -1, 0.7] },
      },
    ],
    keys: rep({ pitch: 30, flex: -4 }, { pitch: 42, flex: 66, nod: 10 }, { back: 1.5, pause: 0.4 }),
  },
  'dumbbell-woodchop': {
    view: [10, 8],
    props: [kit.sharedDumbbell('forearms')],
    base: chopStance,
    keys: rep(chopLow, chopHigh, { out: 1.2, back: 1.4, via: [chopMiddle] }),
  },
  'cable-woodchop': {
    view: [14, 8],
    props: [kit.cable([-1.1, 2.05, 0.8], 'hands')],
    base: chopStance,
    keys: rep(
      pose(mirror(chopHigh), { arms: { at: [0.012, 0.34, 0.5] }, legL: { heel: 10, toeOut: 4 } }),
      pose(mirror(chopLow), {
        at: [0.05, 0.76, -0.12],
        pitch: 28,
        legR: { heel: 30, toeOut: -25 },
      }),
      { back: 1.8, via: [{ ...chopMiddle, arms: { at: [0.012, 0, 0.6] } }] },
    ),
  },
  'kettlebell-windmill': {
    view: [8, 8],
    props: [kit.kettlebell('left', 'rack')],
    base: {
      legL: { at: [0.14, 0, 0.1], toeOut: -35 },
      legR: { at: [-0.4, 0, 0.16], toeOut: 45 },
      armL: { in: 'world', raise: 178, plane: 90, rotate: 90, bend: 2, turn: 70 },
      armR: { in: 'world', raise: 6, plane: 45, bend: 4, turn: 70, curl: 0.1 },
    },
    keys: rep(
      { at: [0, 0.9, 0], knees: 2, yaw: -15, twist: 15, nod: -20, look: 25, armR: { raise: 16 } },
      { at: [0.16, 0.86, -0.13], knees: 2, yaw: -52, pitch: 72, spin: 22, twist: 56, look: 55 },
      { out: 2, back: 1.7 },
    ),
  },
  'band-pallof-press': {
    view: [42, 10],
    props: [kit.doorAnchor(pallofAnchor), kit.band(pallofAnchor, 'hands')],
    base: [
      kit.stand(0.2, 8),
      kit.hinged(8, 22),
      { arms: { in: 'chest', palm: 'in', pole: [0.5, -1, -0.3] } },
    ],
    keys: rep(
      { arms: { at: [0.012, -0.12, 0.21] } },
      { arms: { at: [0.012, -0.04, 0.61] } },
      { out: 1, pause: 2 },
    ),
  },
};
