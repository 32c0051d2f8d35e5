import { Vector3 } from '../three';
import { type Bones, hinged, reachFor, type SolvedLimb, swing, withEnd } from './limb';
import { directionOf, type Leg } from './pose';
import { aboutX, aboutY, chain, clamp, Frame, radToDeg, ramp, type Side, type Vec3 } from './space';
import { BONE, frameOfSpace, HIP_HALF_WIDTH, type TrunkFrames } from './trunk';

export const LEG_BONES: Bones = { upper: BONE.thigh, lower: BONE.shin, hinge: 1 };
/** The joint that the toes bend at, from the ankle. */
export const BALL: Vec3 = [0, -0.062, 0.135];
const HEEL: Vec3 = [0, -0.062, -0.035];
const SOLE = 0.02;

export const soleHeight = (foot: Frame): number =>
  Math.min(foot.point(BALL).y, foot.point(HEEL).y) - SOLE;

/** A raised heel turns the foot about its ball, and raised toes about its heel. */
function footOn(surface: Frame, heel: number): Frame {
  const [, height, along] = heel >= 0 ? BALL : HEEL;
  return surface.child([0, SOLE, along - BALL[2]], aboutX(heel)).child([0, -height, -along]);
}

export function solveLeg(leg: Leg, side: Side, trunk: TrunkFrames): SolvedLimb {
  const hip = trunk.hips.point([side * HIP_HALF_WIDTH, 0, 0]);
  const pointed = (limb: SolvedLimb): SolvedLimb =>
    withEnd(limb, chain(limb.lower.rotation, aboutX(leg.point ?? 0)));
  const target = leg.at ?? leg.ankle;
  if (!target) {
    const space = leg.in === 'world' ? trunk.heading : trunk.hips;
    const thigh = new Frame(hip, chain(space.rotation, swing(leg, side)));
    return pointed(hinged(side, thigh, leg.bend ?? 2, LEG_BONES));
  }

  const space = frameOfSpace(leg.in ?? 'world', trunk, hip);
  const surface = space.child(target, aboutY(side * (leg.toeOut ?? 0)));
  const foot = leg.at ? footOn(surface, leg.heel ?? 0) : surface;
  const across = (leg.at ? surface : trunk.hips).direction([1, 0, 0]);
  const pole = leg.pole
    ? space.direction(directionOf(leg.pole, side))
    : new Vector3().subVectors(foot.origin, hip).cross(across);
  const limb = reachFor(side, hip, foot.origin, pole, LEG_BONES);
  return leg.at ? withEnd(limb, foot.rotation) : pointed(limb);
}

/** The toes bend to lie on the surface under a raised heel. */
export function toesOf(foot: Frame, surfaceHeight: number): Frame {
  const forward = foot.direction([0, 0, 1]);
  const slope = radToDeg(Math.atan2(-forward.y, foot.direction([0, 1, 0]).y));
  const contact = ramp(foot.point(BALL).y - surfaceHeight, 0.09, 0.03) * ramp(slope, 135, 105);
  return foot.child(BALL, aboutX(-clamp(slope, 0, 80) * contact));
}
