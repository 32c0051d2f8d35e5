import * as kit from '../../kit';
import { leftStride, runnersArms } from './shared';

const { alternate, pose, standing } = kit;

/** A run on the spot: a hop onto the right forefoot with the left leg lifted, then the give of landing. */
const running = (lifted: kit.Pose): kit.Key[] =>
  alternate([
    [0.28, pose(lifted, { hop: 0.045, knees: 16, legR: { heel: 24 } })],
    [0.1, pose(lifted, { knees: 22, legR: { heel: 18 } })],
  ]);

const skaterLanding = (height: number, pitch: number): kit.Pose => ({
  at: [0.5, height, -0.03 - pitch * 0.003],
  pitch,
  nod: -pitch * 0.6,
  twist: pitch * 0.5,
  legL: { at: [0.55, 0, 0.135], toeOut: 8 },
  legR: { at: [0.3 + pitch * 0.011, 0.14, -0.45], heel: 65, toeOut: 0 },
  armL: { raise: -25, spread: 42 },
  armR: { raise: 45, spread: -42 },
});

const dipped: kit.Pose = { ...kit.squatBottom(0.68, 32), arms: { raise: -35, bend: 15 } };
const onTiptoe: kit.Pose = {
  at: [0, 0.98, 0.04],
  knees: 8,
  legs: { heel: 32 },
  arms: { raise: 36, bend: 50 },
};

export const motions: kit.Motions = {
  'high-knees': {
    view: [58, 6],
    base: [standing, runnersArms, { at: [0, 0.93, 0.05], knees: 16 }],
    keys: running(pose(leftStride, { legL: { raise: 100, bend: 105, point: 20 } })),
  },
  'butt-kicks': {
    view: [108, 6],
    base: [standing, runnersArms, { at: [0, 0.93, 0.05], knees: 16, pitch: 7 }],
    keys: running({
      legL: { raise: 2, bend: 135, point: 35 },
      armL: { raise: 28 },
      armR: { raise: -30 },
    }),
  },
  'skater-jump': {
    view: [26, 10],
    base: { arms: { in: 'world', bend: 25, curl: 0.5 } },
    keys: alternate([
      [0.5, { ...skaterLanding(0.85, 20), hop: 0.14 }],
      [0.3, skaterLanding(0.7, 38)],
      [0.26, skaterLanding(0.85, 20)],
    ]),
    poster: 1,
  },
  'tuck-jump': {
    view: [58, 6],
    base: kit.stand(0.14, 8),
    allow: ['float', 'jerk'],
    keys: [
      [0.55, dipped],
      [0.32, onTiptoe],
      [
        0.3,
        {
          at: [0, 1.32, -0.05],
          pitch: 8,
          legs: { at: [0.14, 0.93, 0.27], heel: 35 },
          arms: { raise: 48, spread: 20, bend: 60 },
        },
      ],
      [0.3, onTiptoe],
      [0.28, { ...dipped, arms: { raise: 45, bend: 40 } }],
      [0.5, {}],
      [0.2, {}],
    ],
    poster: 2,
  },
};
