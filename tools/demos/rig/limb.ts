import { Quaternion, Vector3 } from '../three';
import type { Limb } from './pose';
import {
  aboutX,
  aboutY,
  aboutZ,
  aim,
  chain,
  clamp,
  degToRad,
  Frame,
  lerp,
  radToDeg,
  ramp,
} from './space';
import type { Side } from './space';

export interface Bones {
  upper: number;
  lower: number;
  /** 1 where the joint points forward (a knee), -1 where it points back (an elbow). */
  hinge: 1 | -1;
}

/** Each bone runs down its frame's -Y axis. */
export interface SolvedLimb {
  side: Side;
  upper: Frame;
  lower: Frame;
  /** The hand or foot, at the wrist or ankle. */
  end: Frame;
  bend: number;
  /** How far the target lies beyond full reach; negative inside it. */
  overreach: number;
}

/** A limb gives this much rather than miss its target. */
export const GIVE = 0.015;
const SOFT_BEND = 36;

const span = ({ upper, lower }: Bones, bend: number): number =>
  Math.sqrt(upper ** 2 + lower ** 2 + 2 * upper * lower * Math.cos(degToRad(bend)));

export function hinged(
  side: Side,
  upper: Frame,
  bend: number,
  bones: Bones,
  scale = 1,
): SolvedLimb {
  const lower = upper.child([0, -bones.upper * scale, 0], aboutX(bones.hinge * bend));
  const end = lower.child([0, -bones.lower * scale, 0]);
  return { side, upper, lower, end, bend, overreach: -Infinity };
}

export function swing(
  { raise = 0, plane = 0, spread = 0, rotate = 0 }: Limb,
  side: Side,
): Quaternion {
  const lifted = chain(aboutY(side * plane), aboutX(-raise), aboutY(-side * plane));
  return chain(lifted, aboutZ(side * spread), aboutY(side * rotate));
}

/** Two-bone inverse kinematics, with the joint pointing towards `pole`. */
export function reachFor(
  side: Side,
  root: Vector3,
  target: Vector3,
  pole: Vector3,
  bones: Bones,
): SolvedLimb {
  const { upper, lower, hinge } = bones;
  const back = root.clone().sub(target);
  const distance = Math.min(back.length(), upper + lower + GIVE);
  const cosine = (distance ** 2 - upper ** 2 - lower ** 2) / (2 * upper * lower);
  const exact = radToDeg(Math.acos(clamp(cosine, -0.99, 1)));
  // A target 5 mm short would bend a straight limb by 15°, so the bones absorb the first bit.
  const bend = exact * ramp(exact, 0, SOFT_BEND);
  const lead = radToDeg(
    Math.atan2(lower * Math.sin(degToRad(bend)), upper + lower * Math.cos(degToRad(bend))),
  );
  const rotation = chain(aim(back, pole.clone().multiplyScalar(hinge)), aboutX(-hinge * lead));
  const limb = hinged(side, new Frame(root, rotation), bend, bones, distance / span(bones, bend));
  return { ...limb, overreach: back.length() - upper - lower };
}

export function poleOf(limb: SolvedLimb, bones: Bones): Vector3 {
  const front = limb.upper.direction([0, 0, bones.hinge]);
  return front.add(limb.lower.direction([0, 0, bones.hinge]));
}

export const withEnd = (limb: SolvedLimb, rotation: Quaternion): SolvedLimb => ({
  ...limb,
  end: new Frame(limb.end.origin, rotation),
});

/** The same limb with its end moved up. */
export function raised(limb: SolvedLimb, height: number, bones: Bones): SolvedLimb {
  if (height <= 0) return limb;
  const target = limb.end.origin.clone().add(new Vector3(0, height, 0));
  const moved = reachFor(limb.side, limb.upper.origin, target, poleOf(limb, bones), bones);
  // Easing in keeps a nearly straight limb from snapping to the solver's own bend.
  const eased = blendJoints(limb, withEnd(moved, limb.end.rotation), ramp(height, 0, 0.012), bones);
  return { ...eased, overreach: -Infinity };
}

const scaleOf = (limb: SolvedLimb, bones: Bones): number =>
  limb.upper.origin.distanceTo(limb.lower.origin) / bones.upper;

const wristOf = (limb: SolvedLimb): Quaternion =>
  limb.lower.rotation.clone().invert().multiply(limb.end.rotation);

/** Blends joint by joint, so the end travels in an arc. */
export function blendJoints(
  from: SolvedLimb,
  to: SolvedLimb,
  share: number,
  bones: Bones,
): SolvedLimb {
  const upper = new Frame(
    from.upper.origin.clone().lerp(to.upper.origin, share),
    from.upper.rotation.clone().slerp(to.upper.rotation, share),
  );
  const scale = lerp(scaleOf(from, bones), scaleOf(to, bones), share);
  const limb = hinged(from.side, upper, lerp(from.bend, to.bend, share), bones, scale);
  return withEnd(limb, chain(limb.lower.rotation, wristOf(from).slerp(wristOf(to), share)));
}

/** Blends so that the end travels in a straight line. */
export function blendEnds(
  from: SolvedLimb,
  to: SolvedLimb,
  share: number,
  bones: Bones,
): SolvedLimb {
  const arc = blendJoints(from, to, share, bones);
  const target = from.end.origin.clone().lerp(to.end.origin, share);
  const limb = reachFor(from.side, arc.upper.origin, target, poleOf(arc, bones), bones);
  return withEnd(
    limb,
    new Quaternion().slerpQuaternions(from.end.rotation, to.end.rotation, share),
  );
}
