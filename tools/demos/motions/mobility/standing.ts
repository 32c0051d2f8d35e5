import * as kit from '../../kit';
import { andReverse, heelAhead, holding, onRightFoot, piked } from './shared';

const { alternate, cycle, pose, rep, standing } = kit;

function armCircle(angle: number): kit.Pose {
  const radius = 8 + 4.5 * angle;
  return {
    arms: { raise: 88 + radius * Math.cos(3 * angle), plane: 82 - radius * Math.sin(3 * angle) },
  };
}

const lastCircle = armCircle(2 * Math.PI + 0.15);

function hipCircle(angle: number): kit.Pose {
  const [left, forward] = [Math.sin(angle), Math.cos(angle)];
  return {
    at: [0.11 * left, 0.9, 0.1 * forward - 0.01],
    knees: 5,
    pitch: 3 - 12 * forward,
    roll: -7 * left,
    sideBend: -8 * left,
    nod: 8 * forward,
    tilt: 12 * left,
  };
}

const hug: kit.Pose = {
  arms: { palm: 'back', reach: 0.05, curl: 0.4 },
  armL: { at: [-0.18, 0.01, 0.115], pole: [0, -0.15, 1] },
  armR: { at: [0.17, -0.11, 0.11], pole: [0, -0.75, 1] },
};
const armsOpen: kit.Pose = {
  arms: { at: [0.79, -0.04, -0.06], palm: 'forward', pole: [0, -0.3, -1], reach: -0.02 },
};
const armsClosing: kit.Pose = { arms: { at: [0.34, -0.05, 0.54], palm: 'in', pole: [1, -0.3, 0] } };

const legSwing = (raise: number): kit.Key[] =>
  rep(
    { pitch: 6, legL: { raise: -26, spread: 3, bend: 20 } },
    { pitch: -2, legL: { raise, spread: 3, bend: 6 } },
    {
      out: 0.75,
      pause: 0,
      rest: 0,
      via: [{ pitch: 2, legL: { raise: 16, spread: 3, bend: 30, point: -8 } }],
    },
  );

const kneeUp = (plane: number): kit.Pose =>
  pose(onRightFoot, { legL: { raise: 88, plane, rotate: plane, bend: 98, point: 15 } });

const kneeHugged = holding(
  pose(standing, onRightFoot, { pitch: -3, legL: { raise: 120, bend: 128, point: 25 } }),
  ['shinL', [0.04, -0.08, 0.05], [1, -0.6, -0.3]],
  ['shinL', [-0.04, -0.13, 0.05], [-1, -0.6, -0.3]],
);

const handsAt = (left: number, right: number): kit.Pose => ({
  arms: { ...kit.flatHand([0.2, 0, left]), pole: [0.5, 0, -1] },
  armR: { at: [-0.2, 0, right] },
});
const inchwormPlank = pose(piked(0.578, 1.432, 78, 0.85), handsAt(1.46, 1.46));
const rollingDown: kit.Pose = { ...kit.hinged(52, 18), flex: 28, nod: 10, arms: kit.armsHanging };

const holdingToes: kit.Arm = {
  at: [0.235, 0.07, 0.16],
  palm: 'back',
  pole: [0.3, 0, -1],
  curl: 0.6,
};
const foldedOnToes: kit.Pose = {
  at: [0, 0.86, -0.15],
  knees: 24,
  pitch: 104,
  flex: 28,
  arms: holdingToes,
};
const squatOnToes: kit.Pose = {
  at: [0, 0.35, -0.2],
  pitch: 50,
  flex: -3,
  nod: -30,
  arms: holdingToes,
};

export const motions: kit.Motions = {
  'arm-circles': {
    view: [32, 8],
    base: [kit.stand(0.15), { arms: { bend: 4, curl: 0.1 } }],
    keys: andReverse([...cycle(3.6, armCircle, 36), [0.3, lastCircle]], armCircle(0)),
    poster: 35,
  },
  'hip-circles': {
    view: [35, 10],
    base: [kit.stand(0.2, 10), { arms: kit.handsOnHips }],
    keys: andReverse(cycle(2.8, hipCircle), hipCircle(0)),
    poster: 2,
  },
  'leg-swing': {
    view: [72, 6],
    props: [kit.wall({ x: -0.66, height: 1.9 })],
    base: [
      standing,
      {
        at: [-0.06, 0.93, 0],
        knees: 3,
        roll: -3,
        sideBend: 4,
        armL: kit.handsOnHips,
        armR: { ...kit.wallHand([-0.66, 1.33, 0.12]), palm: 'out', pole: 'down' },
      },
    ],
    keys: [...legSwing(44), ...legSwing(66)],
  },
  'lateral-leg-swing': {
    view: [158, 8],
    props: [kit.wall({ z: 0.62, height: 1.9 })],
    base: [
      standing,
      {
        ...onRightFoot,
        pitch: 10,
        arms: { ...kit.wallHand([0.22, 1.36, 0.62]), pole: [0.5, -1, 0] },
      },
    ],
    keys: [
      [0.8, { roll: -7, sideBend: 8, legL: { in: 'world', raise: 10, spread: 48, bend: 4 } }],
      [0.8, { roll: 2, legL: { in: 'world', raise: 26, spread: -30, bend: 8 } }],
    ],
    poster: 0,
  },
  'arm-hugs': {
    view: [22, 10],
    base: [kit.stand(0.16), { knees: 12, arms: { in: 'chest', curl: 0.1 } }],
    keys: alternate(rep(armsOpen, hug, { out: 1, pause: 0, rest: 0, via: [armsClosing] })),
    poster: 1,
  },
  'standing-torso-twist': {
    view: [12, 8],
    base: [
      kit.stand(0.21, 8),
      { knees: 12, arms: { raise: 32, plane: 55, rotate: -25, bend: 90, curl: 0.5 } },
    ],
    keys: alternate([
      [0.6, { spin: 26, twist: 42, look: 12, legR: { heel: 32, toeOut: -22 } }],
      [0.6, {}],
    ]),
  },
  inchworm: {
    view: [75, 10],
    props: [kit.mat({ z: 0.7 })],
    base: [standing, { legs: { toeOut: 0 } }],
    keys: andReverse(
      [
        [0.7, pose(rollingDown, { arms: { raise: 18, turn: -85, wrist: -35, curl: 0.1 } })],
        [0.7, pose(piked(0.54, 0.38, 0, 0.81), handsAt(0.46, 0.46))],
        [0.42, pose(piked(0.54, 0.53, 0, 0.83), handsAt(0.71, 0.46))],
        [0.5, pose(piked(0.54, 0.76, 16), handsAt(0.71, 0.96))],
        [0.5, pose(piked(0.54, 1.01, 38), handsAt(1.21, 0.96))],
        [0.5, pose(piked(0.55, 1.28, 62), handsAt(1.21, 1.46))],
        [0.42, inchwormPlank],
        [0.25, inchwormPlank],
      ],
      {},
    ),
    poster: 3,
  },
  'wall-slide': {
    view: [22, 6],
    props: [kit.box([0, 1.1, -0.145], [1.5, 2.2, 0.06], 'wall')],
    base: [
      { at: [0, 0.9, 0], knees: 16, legs: { at: [0.14, 0, 0.3], toeOut: 6 } },
      { arms: { plane: 96, rotate: 96, turn: 0, palm: 'forward', curl: 0.05 } },
    ],
    keys: rep({ arms: { raise: 72, bend: 106 } }, { arms: { raise: 148, bend: 22 } }, { out: 1.5 }),
    poster: -1,
  },
  'knee-hug': {
    view: [62, 6],
    base: standing,
    keys: alternate(
      rep({}, kneeHugged, {
        out: 1,
        pause: 0.7,
        rest: 0.1,
        via: [pose(kneeUp(0), { arms: { raise: 32, spread: 6, bend: 40 } })],
      }),
    ),
  },
  'hamstring-scoop': {
    view: [78, 8],
    base: [standing, { arms: { in: 'world', raise: 0, spread: 10, turn: 60, curl: 0.1 } }],
    keys: alternate([
      [0.6, pose(heelAhead(0.03, 22), { arms: { raise: -32 } })],
      [0.7, pose(heelAhead(0.15, 74), { flex: 14, arms: { raise: 14, spread: 6 } })],
      [0.7, pose(heelAhead(0.03, 14), { arms: { raise: 110, spread: 4 } })],
      [0.8, {}],
    ]),
    poster: 1,
  },
  'standing-hip-opener': {
    view: [14, 8],
    base: [standing, { arms: { ...kit.handsOnHips, at: [0.14, 0.15, 0] } }],
    keys: alternate([
      [0.7, kneeUp(-4)],
      [0.7, kneeUp(72)],
      [0.7, {}],
      [0.1, {}],
    ]),
    poster: 1,
  },
  'towel-pass-through': {
    view: [48, 6],
    props: [kit.towel('handL', 'handR')],
    base: [kit.stand(0.16), { arms: { spread: 32, bend: 3, turn: -80, curl: 1 } }],
    keys: rep({ arms: { raise: 20 } }, { arms: { raise: 212 } }, { out: 2 }),
  },
  'squat-to-stand': {
    view: [52, 8],
    base: kit.stand(0.26, 22),
    keys: [
      [0.7, rollingDown],
      [0.7, foldedOnToes],
      [1.2, squatOnToes],
      [0.7, squatOnToes],
      [1.2, foldedOnToes],
      [0.5, foldedOnToes],
      [0.7, rollingDown],
      [0.7, {}],
    ],
    poster: 2,
  },
};
