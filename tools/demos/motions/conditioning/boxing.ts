import * as kit from '../../kit';
import { onRightLeg } from './shared';

const { alternate, pose, rep, squatBottom, stand, standing } = kit;

/** Fists by the cheeks. */
const fistsUp: kit.Arm = {
  in: 'chest',
  at: [0.11, 0.1, 0.24],
  turn: 10,
  pole: [0.25, -1, 0.1],
  curl: 1,
};

const chambered = pose(onRightLeg, { pitch: -3, legL: { raise: 78, bend: 105, point: 15 } });
const kicked = pose(onRightLeg, { pitch: -9, legL: { raise: 68, bend: 10, point: 0 } });
const frontKick = rep({}, kicked, { out: 0.75, pause: 0, rest: 0, via: [chambered] });

const straightArm = (x: number): kit.Arm => ({
  at: [x, 0.08, 0.62],
  turn: -80,
  pole: [Math.sign(x) * 0.8, -1, 0],
  reach: 0.03,
});
const jab: kit.Pose = { twist: -16, look: 26, armL: straightArm(0.36) };
const cross: kit.Pose = {
  spin: 6,
  twist: 26,
  look: -28,
  armR: straightArm(-0.38),
  legR: { heel: 42, toeOut: -5 },
};
const snap = { out: 0.32, pause: 0.04, back: 0.36, rest: 0.15 };

export const motions: kit.Motions = {
  'shadow-boxing': {
    view: [-52, 6],
    base: {
      at: [0, 0.87, 0],
      pitch: 6,
      spin: -14,
      look: 12,
      arms: fistsUp,
      legL: { at: [0.14, 0, 0.36], toeOut: -10 },
      legR: { at: [-0.19, 0, -0.16], heel: 18, toeOut: 25 },
    },
    keys: [...rep({}, jab, snap), ...rep({}, cross, snap)],
  },
  'boxing-uppercut': {
    view: [30, 6],
    base: [stand(0.22, 10), { knees: 20, arms: fistsUp }],
    keys: alternate([
      [
        0.4,
        {
          at: [0.04, 0.8, -0.07],
          pitch: 14,
          spin: 8,
          twist: 12,
          look: -16,
          armL: { at: [0.17, -0.2, 0.32], turn: 75, pole: [0.2, -1, -0.5] },
        },
      ],
      [
        0.36,
        {
          knees: 12,
          spin: -18,
          twist: -20,
          look: 32,
          legL: { heel: 32, toeOut: -15 },
          armL: { at: [0.25, 0.17, 0.36], turn: 85, pole: [0.1, -1, 0.6] },
        },
      ],
      [0.34, {}],
    ]),
    poster: 1,
  },
  'front-kick': {
    view: [58, 6],
    base: [standing, { knees: 12, arms: fistsUp }],
    keys: alternate([...frontKick, [0.15, {}]]),
    poster: 1,
  },
  'squat-to-front-kick': {
    view: [56, 8],
    base: [stand(0.19, 14), { knees: 14, arms: fistsUp }],
    keys: alternate([
      [0.85, squatBottom(0.52, 32)],
      [0.6, { ...onRightLeg, knees: 20 }],
      ...frontKick,
    ]),
    poster: 3,
  },
};
