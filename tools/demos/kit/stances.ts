import { BENCH_HEIGHT } from '../props/furniture';
import { type Arm, type Leg, type Pose, pose } from '../rig/pose';
import type { Vec3 } from '../rig/space';

/** A hand flat on a level surface at the point, fingers forward. */
export const flatHand = (at: Vec3): Arm => ({
  at,
  in: 'world',
  palm: 'down',
  fingers: 'forward',
  curl: 0,
});

/** A hand flat on a wall in front, fingers up. */
export const wallHand = (at: Vec3): Arm => ({
  at,
  in: 'world',
  palm: 'forward',
  fingers: 'up',
  curl: 0,
});

/** Upright with straight legs, the ankles on z = 0. */
export function stand(halfWidth = 0.12, toeOut = 6): Pose {
  const legs: Leg = { at: [halfWidth, 0, 0.135], toeOut };
  return { at: [0, 0.93, 0], knees: 2, legs, arms: { spread: 10, bend: 8 } };
}
export const standing = stand();

const armsOnFloor: Arm = { raise: 14, plane: 125, bend: 2, turn: -90, wrist: -8, curl: 0 };

/** On the back with straight legs. The head is towards -Z, the shoulders at z = -0.48. */
export const supine: Pose = {
  at: [0, 0.115, 0],
  pitch: -90,
  nod: -5,
  arms: armsOnFloor,
  legs: { raise: -3, bend: 2, point: 25 },
};

/** On the back with the knees bent and the feet flat. */
export const hookLying = pose(supine, { legs: { at: [0.13, 0, 0.6] } });

/** Face down. The head is towards +Z, the shoulders at z = 0.48. */
export const prone: Pose = {
  at: [0, 0.11, 0],
  pitch: 89,
  nod: -8,
  arms: { raise: 14, plane: 55, bend: 2, turn: -90, curl: 0.1 },
  legs: { raise: 2, bend: 2, point: 65 },
};

/** On the right side, facing +X, the head towards +Z and the lower arm stretched out under it. */
export const sideLying: Pose = {
  at: [0, 0.165, 0],
  pitch: 85,
  spin: 90,
  tilt: -22,
  armR: { raise: 165, spread: 4, bend: 8, curl: 0.1 },
  armL: { ...flatHand([0.28, 0, 0.42]), pole: [0, 1, -0.6] },
  legR: { raise: 0, bend: 3, point: 15 },
  legL: { raise: -3, plane: 90, bend: 3, point: 15 },
};

/** A straight body pivoting on toes that stand at this z and height. Give it arms and a pitch. */
export function onToes(z = -0.78, height = 0): Pose {
  return {
    pin: 'ankles',
    at: [0, height + 0.165, z + 0.033],
    pitch: 72,
    legs: { at: [0.09, height, z], heel: 78 },
  };
}

const pushUpHands: Arm = { ...flatHand([0.24, 0, 0.5]), pole: [0.7, 0.4, -1] };
export const highPlank = pose(onToes(), { arms: pushUpHands, elbows: 3 });

export const forearmPlank = pose(onToes(), {
  pitch: 82.6,
  arms: { ...flatHand([0.13, 0, 0.875]), pole: [0.12, -1, -0.6] },
});

/** A straight line from the knees, which are at z = -0.35. */
export const kneePlank: Pose = {
  pin: 'knees',
  at: [0, 0.05, -0.35],
  pitch: 58,
  elbows: 3,
  arms: { ...pushUpHands, at: [0.24, 0, 0.46] },
  legs: { ankle: [0.088, 0.09, -0.768], point: 62, pole: 'down' },
};

/** On the right forearm, facing +X. */
export const sidePlank: Pose = {
  pin: 'ankles',
  at: [0, 0.105, -0.75],
  pitch: 72.5,
  spin: 90,
  legs: { raise: -2.5, plane: 90, bend: 0 },
  armR: { at: [0.31, 0, 0.57], palm: 'down', fingers: [1, 0, 0], pole: [-0.6, -1, 0], curl: 0 },
  armL: { raise: 100, plane: 90, bend: 3, turn: 90, curl: 0.05 },
};

const shinsDown = (z: number): Leg => ({
  ankle: [0.095, 0.07, z - 0.42],
  point: 68,
  pole: [0, -1, 0.6],
});

/** On hands and knees, the knees at z = -0.2 and the hands at z = 0.32. */
export const quadruped: Pose = {
  at: [0, 0.478, -0.2],
  pitch: 78,
  nod: 4,
  arms: { ...flatHand([0.18, 0, 0.32]), pole: [0.4, 0, -1] },
  legs: shinsDown(-0.2),
};

/** Tall on both knees, which are at z = 0. */
export const kneeling: Pose = { at: [0, 0.478, 0], arms: standing.arms, legs: shinsDown(0) };
export const halfKneeling = pose(kneeling, { legL: { at: [0.13, 0, 0.57] } });

/** On a seat of this height, the feet flat. */
export function seated(height = BENCH_HEIGHT): Pose {
  return {
    at: [0, height + 0.1, 0],
    legs: { at: [0.19, 0, 0.58], toeOut: 10 },
    arms: { spread: 16, bend: 10 },
  };
}

/** On the floor with the legs straight out. */
export const longSitting: Pose = {
  at: [0, 0.105, 0],
  legs: { ankle: [0.11, 0.062, 0.848], pole: 'up', point: 10 },
  arms: { raise: 20, spread: 8, bend: 35, turn: -90 },
};

/** On the back on `bench({ z: -0.33 })`, the shoulders at [±0.175, 0.535, -0.48]. */
export const benchLying: Pose = {
  at: [0, BENCH_HEIGHT + 0.11, 0],
  pitch: -90,
  nod: -4,
  legs: { at: [0.28, 0, 0.54], toeOut: 15 },
};

/** Leaning back on `inclineBench(recline)` or `seat({ recline })`. */
export const reclined = (recline = 55): Pose => pose(seated(), { pitch: -recline });

/** From `pullUpBar()` on straight arms. */
export function hanging(halfGrip = 0.3, thumb: 'in' | 'out' = 'in'): Pose {
  return {
    at: [0, 1.16, 0],
    elbows: 5,
    arms: { at: [halfGrip, 2.3, 0], thumb, pole: [thumb === 'in' ? 1 : 0.2, -0.5, 0.7] },
    legs: { raise: 8, bend: 16, point: 35 },
  };
}
