import * as kit from '../../kit';

export const runnersArms: kit.Pose = { arms: { raise: 0, spread: 8, bend: 88, curl: 0.8 } };

/** The arms of a stride with the left knee forward. */
export const leftStride: kit.Pose = { armL: { raise: -42 }, armR: { raise: 48 } };

/** Fists by the cheeks. */
export const fistsUp: kit.Arm = {
  in: 'chest',
  at: [0.11, 0.1, 0.24],
  turn: 10,
  pole: [0.25, -1, 0.1],
  curl: 1,
};

export const reachingUp: kit.Pose = { arms: kit.armsOverhead };
