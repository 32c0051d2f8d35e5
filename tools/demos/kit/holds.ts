import type { Arm } from '../rig/pose';

// Ways to carry the arms, for `arms`, `armL` (as they are) or `armR` (through `mirror`).

export const handsOnHips: Arm = {
  in: 'hips',
  at: [0.148, 0.1, 0.02],
  palm: 'in',
  fingers: [-0.25, -0.6, 0.8],
  pole: [1, 0, -0.5],
  curl: 0.15,
};
export const handsBehindHead: Arm = {
  in: 'head',
  at: [0.055, 0.09, -0.08],
  palm: [-0.5, 0, 1],
  pole: [1, 0.2, 0.25],
  curl: 0.2,
};
export const handsOnChest: Arm = {
  in: 'chest',
  at: [0.03, -0.05, 0.135],
  palm: 'back',
  pole: [1, -1, 0.3],
  curl: 0.1,
};
export const handsClasped: Arm = {
  in: 'chest',
  at: [0.008, -0.04, 0.3],
  thumb: [0, 0.7, -0.7],
  pole: [0.6, -1, 0],
  curl: 0.4,
};
export const guard: Arm = { raise: 28, plane: 10, rotate: -18, bend: 128, curl: 1 };
export const armsForward: Arm = { in: 'world', raise: 86, plane: 0, bend: 5, turn: -80, curl: 0.1 };
export const armsOverhead: Arm = { raise: 170, plane: 25, rotate: 25, bend: 5, curl: 0.1 };
/** Hanging straight down whatever the trunk does. */
export const armsHanging: Arm = { in: 'world', raise: 0, plane: 0, spread: 9, bend: 5 };

/** For `sharedDumbbell()` or `kettlebell()` at the chest. */
export const goblet: Arm = {
  in: 'chest',
  at: [0.06, -0.03, 0.225],
  palm: 'in',
  fingers: [-0.1, 1, 0.45],
  pole: [0.25, -1, 0],
  curl: 0.5,
};
/** For dumbbells at the shoulders, or `kettlebell(hand, 'rack')`. */
export const rack: Arm = { in: 'chest', at: [0.15, 0.03, 0.19], turn: 0, pole: [0.15, -1, 0.2] };
export const barOnBack: Arm = {
  in: 'chest',
  at: [0.42, 0.045, -0.085],
  thumb: 'in',
  pole: [0.3, -1, -0.45],
};
export const barInFront: Arm = {
  in: 'chest',
  at: [0.3, 0.05, 0.125],
  thumb: 'in',
  wrist: -40,
  pole: [0.1, -0.5, 1],
};
