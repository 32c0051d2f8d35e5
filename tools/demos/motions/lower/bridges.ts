import * as kit from '../../kit';
import { bridged, kneeHeld } from './shared';

const { hookLying, on, pose, rep } = kit;
const mat = kit.mat({ z: -0.1 });
const squeeze = { out: 1.1, pause: 0.8, back: 1.4 };

/** A bridge whose hands steady a weight on the hips. */
const loadedBridge = (arms: kit.Arm): kit.Key[] =>
  rep(pose(bridged(0), { arms }), pose(bridged(26), { arms }), squeeze);

const dumbbellOnHips = kit.sharedDumbbell('across', on('hips', [0, 0.045, 0.17]));
const towelOnHips = kit.box(on('hips', [0, 0.045, 0.102]), [0.28, 0.13, 0.016], 'cloth', 'hips');
const onDumbbell: kit.Arm = {
  in: 'hips',
  at: [0.105, 0.1, 0.2],
  palm: [0, -0.8, -0.6],
  pole: [1, 0, -0.4],
  curl: 0.45,
};

/** The shoulder blades pivot on an edge of this height at z = -0.465. */
const thrust = (edge: number): kit.Key[] =>
  rep(
    { at: [0, edge + 0.145, -0.47], pitch: -48, nod: 10 },
    { at: [0, edge + 0.105, -0.55], pitch: -89, nod: 38 },
    squeeze,
  );
const thrustStance: kit.Pose = { pin: 'shoulders', legs: { at: [0.16, 0, 0.5], toeOut: 8 } };
const benchBehind = kit.bench({ z: -0.6, across: true });

export const motions: kit.Motions = {
  'glute-bridge-march': {
    view: [74, 14],
    props: [mat],
    base: [hookLying, bridged(26)],
    keys: kit.alternate(rep({}, kneeHeld, { out: 0.9, pause: 0.2, rest: 0.2 })),
  },
  'single-leg-glute-bridge': {
    view: [76, 14],
    props: [mat],
    base: [hookLying, { legL: { at: [0.09, 0, 0.56] } }],
    keys: rep(
      pose(bridged(0), { legR: { in: 'world', raise: 146, bend: 4, point: 15 } }),
      pose(bridged(27), { legR: { in: 'world', raise: 120, bend: 4, point: 15 } }),
      squeeze,
    ),
  },
  'frog-pump': {
    view: [56, 24],
    props: [mat],
    base: [hookLying, { legs: { ankle: [0.075, 0.06, 0.4], pole: [1, 0.55, 0], point: 14 } }],
    keys: rep(bridged(0), bridged(20), { out: 0.6, pause: 0.3, back: 0.7, rest: 0.1 }),
  },
  'dumbbell-glute-bridge': {
    view: [64, 24],
    props: [mat, towelOnHips, dumbbellOnHips],
    base: hookLying,
    keys: loadedBridge(onDumbbell),
  },
  'kettlebell-glute-bridge': {
    view: [72, 14],
    props: [
      mat,
      kit.kettlebell('both', 'down', kit.beside(on('hips', [0, 0.03, 0.185]), [0, 0.155, 0])),
    ],
    base: hookLying,
    keys: loadedBridge({ ...onDumbbell, at: [0.095, 0.05, 0.2], palm: 'in', curl: 0.3 }),
  },
  'single-leg-hip-thrust': {
    view: [72, 10],
    props: [kit.chair({ z: -0.675 })],
    base: [
      thrustStance,
      {
        arms: kit.handsOnChest,
        legL: { at: [0.08, 0, 0.5] },
        legR: { raise: 85, bend: 90, point: 10 },
      },
    ],
    keys: thrust(kit.CHAIR_HEIGHT),
  },
  'dumbbell-hip-thrust': {
    view: [60, 22],
    props: [benchBehind, dumbbellOnHips],
    base: [thrustStance, { arms: onDumbbell }],
    keys: thrust(kit.BENCH_HEIGHT),
  },
  'barbell-hip-thrust': {
    view: [42, 20],
    props: [
      benchBehind,
      kit.barbell(),
      kit.rod(on('hips', [0.17, 0.03, 0.135]), on('hips', [-0.17, 0.03, 0.135]), 0.04, 'pad'),
    ],
    base: [
      thrustStance,
      { arms: { in: 'hips', at: [0.32, 0.03, 0.135], thumb: 'in', pole: [1, 0.3, -0.2] } },
    ],
    keys: thrust(kit.BENCH_HEIGHT),
  },
  'donkey-kick': {
    view: [104, 14],
    props: [kit.mat()],
    base: kit.quadruped,
    keys: rep(
      { legL: { in: 'world', raise: 2, bend: 100, point: 50 } },
      { legL: { in: 'world', raise: -84, bend: 92, point: 0 } },
      { out: 1.1, pause: 0.5 },
    ),
  },
  'band-glute-kickback': {
    view: [104, 14],
    props: [
      kit.mat(),
      kit.band('handL', on('footL', [0.05, 0, 0]), on('footL', [-0.05, 0, 0]), 'handR'),
    ],
    base: [kit.quadruped, { arms: { curl: 0 } }],
    keys: rep(
      { legL: { in: 'world', raise: 8, bend: 120, point: 0 } },
      { legL: { in: 'world', raise: -90, bend: 6, point: 0 } },
      { out: 1.1, pause: 0.5, back: 1.6 },
    ),
  },
  'cable-glute-kickback': {
    view: [112, 8],
    props: [kit.cable([0.08, 0.15, 0.58], 'ankleL', { x: 0, z: 0.74 })],
    base: [
      kit.standing,
      kit.hinged(30, 6),
      {
        arms: { at: [0.17, 1.2, 0.72], thumb: 'up', curl: 1 },
        legR: { at: [-0.07, 0, 0.135] },
      },
    ],
    keys: rep(
      { legL: { in: 'world', raise: 24, bend: 38, point: -8 } },
      { legL: { in: 'world', raise: -40, bend: 10, point: -8 } },
      { pause: 0.5, back: 1.4, via: [{ legL: { in: 'world', raise: -2, bend: 32, point: -14 } }] },
    ),
  },
};
