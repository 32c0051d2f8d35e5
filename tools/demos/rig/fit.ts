import { solveArm } from './arm';
import { solveLeg } from './leg';
import type { SolvedLimb } from './limb';
import { isPlaced, type Pose } from './pose';
import { solveTrunk } from './trunk';

type Joint = 'knees' | 'elbows';

function placedLimbs(pose: Pose, joint: Joint): SolvedLimb[] {
  const trunk = solveTrunk(pose);
  const [solve, left, right] =
    joint === 'knees' ? [solveLeg, pose.legL, pose.legR] : [solveArm, pose.armL, pose.armR];
  return [left, right].flatMap((limb, index) =>
    limb && isPlaced(limb) && (limb.in ?? 'world') === 'world'
      ? [solve(limb, index === 0 ? 1 : -1, trunk)]
      : [],
  );
}

/** The root of `error` nearest to 0 between -1 and 1. */
function nearestRoot(error: (amount: number) => number): number | undefined {
  const step = 0.04;
  const startsOver = error(0) > 0;
  for (let distance = step; distance <= 1; distance += step) {
    for (const sign of [1, -1]) {
      let [near, far] = [sign * (distance - step), sign * distance];
      if (error(far) > 0 === startsOver) continue;
      for (let pass = 0; pass < 12; pass++) {
        const middle = (near + far) / 2;
        if (error(middle) > 0 === startsOver) near = middle;
        else far = middle;
      }
      return far;
    }
  }
  return undefined;
}

function fitJoint(pose: Pose, joint: Joint): Pose {
  const bend = pose[joint];
  if (bend === undefined || placedLimbs(pose, joint).length === 0) return pose;
  const [left, height, forward] = pose.at ?? [0, 0.93, 0];
  const pivots = joint === 'elbows' && (pose.pin === 'ankles' || pose.pin === 'knees');
  const moved = (amount: number): Pose =>
    pivots
      ? { ...pose, pitch: (pose.pitch ?? 0) + amount * 45 }
      : { ...pose, at: [left, height + amount * 0.7, forward] };
  const amount = nearestRoot((trial) => {
    const bends = placedLimbs(moved(trial), joint).map((limb) => limb.bend);
    return Math.min(...bends) - Math.max(bend, 0.5);
  });
  if (amount === undefined)
    throw new Error(`No position gives ${joint}: ${bend}; move the targets`);
  return moved(amount);
}

/** Applies a pose's `knees` and `elbows`. */
export const fitted = (pose: Pose): Pose => fitJoint(fitJoint(pose, 'knees'), 'elbows');
