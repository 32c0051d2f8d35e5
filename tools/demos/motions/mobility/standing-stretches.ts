import * as kit from '../../kit';
import { heelAhead, holding, onRightFoot, settle } from './shared';

const { pose, standing, wall, wallHand } = kit;

const heelToSeat = (raise: number, bend: number): kit.Pose =>
  holding(
    pose(standing, onRightFoot, {
      legL: { raise, bend, point: 45 },
      armR: { ...wallHand([-0.22, 1.36, 0.5]), pole: 'down' },
    }),
    ['shinL', [0.04, -0.42, 0.01], [0.4, 0, -1]],
  );

const leaningOnThigh = (back: number, pitch: number): kit.Pose =>
  holding(
    pose(standing, heelAhead(back, pitch)),
    ['thighR', [0.035, -0.26, 0.075], [1, 0.2, -0.5]],
    ['thighR', [-0.04, -0.3, 0.065], [-1, 0.2, -0.5]],
  );

export const motions: kit.Motions = {
  'standing-quad-stretch': {
    view: [94, 6],
    props: [wall({ z: 0.5, height: 1.9 })],
    base: {},
    keys: settle(heelToSeat(-4, 146), heelToSeat(-15, 148)),
  },
  'standing-hamstring-stretch': {
    view: [98, 6],
    base: {},
    keys: settle(leaningOnThigh(0.08, 34), leaningOnThigh(0.15, 52)),
  },
  'doorway-chest-stretch': {
    view: [32, 6],
    props: [kit.doorway()],
    base: {
      arms: { ...wallHand([0.435, 1.62, -0.04]), pole: [1, -0.9, -0.25] },
      legL: { at: [0.12, 0, 0.38] },
      legR: { at: [-0.12, 0, -0.22] },
    },
    keys: settle(
      { at: [0, 0.9, -0.14], knees: 4 },
      { at: [0, 0.88, -0.02], knees: 4, pitch: 7, flex: -4 },
    ),
  },
  'cross-body-shoulder-stretch': {
    view: [4, 10],
    base: [
      kit.stand(0.15),
      {
        armL: { raise: 78, bend: 4, rotate: -60, turn: 50, reach: 0.045, curl: 0.1 },
        armR: { in: 'chest', palm: 'back', pole: [0.1, -1, 0.7], curl: 0.7, reach: 0.03 },
      },
    ],
    keys: settle(
      { armL: { spread: -48 }, armR: { at: [0.06, 0.01, 0.31] } },
      { armL: { spread: -66 }, armR: { at: [0.05, 0.02, 0.23] } },
    ),
  },
  'wall-calf-stretch': {
    view: [-108, 6],
    props: [wall({ z: 0.64, height: 1.9 })],
    base: {
      arms: { ...wallHand([0.22, 1.36, 0.64]), pole: [0.4, -1, 0] },
      legL: { at: [0.12, 0, 0.38] },
      legR: { at: [-0.12, 0, -0.36] },
    },
    keys: settle(
      { at: [0, 0.84, -0.09], knees: 1, pitch: 20 },
      { at: [0, 0.78, 0], knees: 1, pitch: 25, nod: -10 },
    ),
  },
  'overhead-triceps-stretch': {
    view: [158, 8],
    base: [
      kit.stand(0.15),
      {
        armL: { bend: 148, rotate: -18, turn: 80, wrist: 15, curl: 0.1 },
        armR: {
          in: 'chest',
          palm: [-0.2, -1, -0.5],
          pole: [-1, 0.5, 0.5],
          curl: 0.45,
          shrug: 0.02,
        },
      },
    ],
    keys: settle(
      { armL: { raise: 160, spread: 0 }, armR: { at: [0.15, 0.365, 0.13] } },
      { armL: { raise: 175, spread: -7 }, armR: { at: [0.115, 0.38, 0.055] } },
    ),
  },
  'standing-side-stretch': {
    view: [14, 6],
    base: [
      kit.stand(0.15),
      {
        armR: kit.mirror({ armL: kit.handsOnHips }).armR,
        armL: { raise: 168, plane: 88, rotate: 85, bend: 8, turn: 0, curl: 0.1 },
      },
    ],
    keys: settle(
      {},
      { at: [0.06, 0.92, 0], knees: 2, roll: -4, sideBend: -30, armL: { raise: 178, bend: 22 } },
    ),
  },
  'wall-biceps-stretch': {
    view: [3, 18],
    props: [wall({ x: -0.6, height: 1.9 })],
    base: [
      standing,
      {
        armR: {
          at: [-0.6, 1.28, -0.38],
          palm: 'out',
          fingers: [0, 0.3, -1],
          pole: 'down',
          curl: 0,
        },
      },
    ],
    keys: settle({ spin: 4, twist: 4 }, { spin: 12, twist: 20, look: 25, armR: { reach: -0.03 } }),
  },
  'neck-side-stretch': {
    view: [10, 8],
    base: [
      standing,
      {
        armR: {
          in: 'head',
          at: [0.015, 0.215, 0],
          palm: 'down',
          pole: [-1, 0.3, 0.25],
          curl: 0.35,
        },
      },
    ],
    keys: settle(
      { tilt: -6 },
      { tilt: -36, armL: { spread: 18, bend: 2, shrug: -0.025, curl: 0.05 } },
    ),
  },
  'wrist-flexor-stretch': {
    view: [68, 10],
    base: [
      standing,
      {
        nod: 8,
        twist: 8,
        armL: { in: 'chest', palm: 'forward', pole: [0.4, -1, 0], curl: 0 },
        armR: {
          in: 'chest',
          palm: [0.3, 0, -1],
          fingers: [1, 0.15, 0.35],
          pole: [-0.6, -1, 0],
          curl: 0.45,
          reach: 0.05,
        },
      },
    ],
    keys: settle(
      {
        armL: { at: [0.01, -0.03, 0.57], fingers: [0, 1, 0.45] },
        armR: { at: [0.01, 0.02, 0.61] },
      },
      {
        armL: { at: [0.01, -0.025, 0.55], fingers: [0, 1, -0.1] },
        armR: { at: [0.01, 0.025, 0.56] },
      },
    ),
  },
};
