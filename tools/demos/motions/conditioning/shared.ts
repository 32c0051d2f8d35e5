import * as kit from '../../kit';

export const runnersArms: kit.Pose = { arms: { raise: 0, spread: 8, bend: 88, curl: 0.8 } };

/** The arms of a stride with the left knee forward. */
export const leftStride: kit.Pose = { armL: { raise: -42 }, armR: { raise: 48 } };

export const onRightLeg: kit.Pose = { at: [-0.05, 0.92, 0], knees: 8 };

export const reachingUp: kit.Pose = { arms: kit.armsOverhead };
