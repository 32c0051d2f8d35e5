import { Quaternion, Vector3 } from '../three';
import { type Bones, hinged, reachFor, type SolvedLimb, swing, withEnd } from './limb';
import { type Arm, type Direction, directionOf } from './pose';
import { aboutX, aim, chain, degToRad, Frame, lerp, ramp, type Side, type Vec3 } from './space';
import { BONE, frameOfSpace, SHOULDER_HALF_WIDTH, type TrunkFrames } from './trunk';

export const ARM_BONES: Bones = { upper: BONE.upperArm, lower: BONE.forearm, hinge: -1 };
export const RELAXED_CURL = 0.25;

/** What the palm touches, in the hand's frame: +Y runs to the fingers and +Z out of the palm. */
export const gripOffset = (curl = RELAXED_CURL): Vec3 => [
  0,
  lerp(0.05, 0.075, curl),
  lerp(0.019, 0.03, curl),
];

/** The shoulder rises and comes forward with the arm, as the shoulder blade does. */
function shoulderFor(arm: Arm, side: Side, chest: Frame, heading?: Vector3): Vector3 {
  const local = heading?.clone().normalize().applyQuaternion(chest.rotation.clone().invert());
  const overhead = ramp(local?.y ?? 0, -0.2, 1);
  return chest.point([
    side * (SHOULDER_HALF_WIDTH - 0.018 * overhead),
    0.04 * overhead + (arm.shrug ?? 0),
    0.012 * (local?.z ?? 0) + (arm.reach ?? 0),
  ]);
}

function handRotation(arm: Arm, side: Side, forearm: Frame, space: Frame): Quaternion {
  const towards = (direction: Direction): Vector3 => space.direction(directionOf(direction, side));
  const fingers = arm.fingers ? towards(arm.fingers) : forearm.direction([0, -1, 0]);
  const turn = degToRad(arm.turn ?? 0);
  let palm = forearm.direction([-side * Math.cos(turn), 0, Math.sin(turn)]);
  if (arm.palm) palm = towards(arm.palm);
  else if (arm.thumb) palm = fingers.clone().cross(towards(arm.thumb)).multiplyScalar(side);
  return chain(aim(fingers, palm), aboutX(arm.wrist ?? 0));
}

/** Where an elbow goes when left alone: trailing the arm's swing, and a little outwards. */
function naturalPole(heading: Vector3, side: Side, chest: Frame): Vector3 {
  const local = heading.clone().normalize().applyQuaternion(chest.rotation.clone().invert());
  const trailing = local.cross(new Vector3(-1, 0, 0));
  return trailing.add(new Vector3(side * 0.45, -0.15, -0.15)).applyQuaternion(chest.rotation);
}

function placedArm(arm: Arm, at: Vec3, side: Side, trunk: TrunkFrames): SolvedLimb {
  const resting = shoulderFor(arm, side, trunk.chest);
  const space = frameOfSpace(arm.in ?? 'world', trunk, resting);
  const grip = space.point(at);
  const shoulder = shoulderFor(arm, side, trunk.chest, grip.clone().sub(resting).setLength(1));
  const pole = arm.pole
    ? space.direction(directionOf(arm.pole, side))
    : naturalPole(grip.clone().sub(shoulder), side, trunk.chest);
  const offset = gripOffset(arm.curl);

  if (arm.fingers && (arm.palm ?? arm.thumb)) {
    const rotation = handRotation(arm, side, space, space);
    const wrist = grip.sub(new Frame(undefined, rotation).direction(offset));
    return withEnd(reachFor(side, shoulder, wrist, pole, ARM_BONES), rotation);
  }
  // The hand continues the forearm, so the two are solved as one longer bone.
  const extended = { ...ARM_BONES, lower: BONE.forearm + offset[1] };
  const rough = reachFor(side, shoulder, grip, pole, extended);
  const palm = new Frame(undefined, handRotation(arm, side, rough.lower, space));
  const limb = reachFor(
    side,
    shoulder,
    grip.sub(palm.direction([0, 0, offset[2]])),
    pole,
    extended,
  );
  const hand = new Frame(
    limb.end.point([0, offset[1], 0]),
    handRotation(arm, side, limb.lower, space),
  );
  return { ...limb, end: hand };
}

function freeArm(arm: Arm, side: Side, trunk: TrunkFrames): SolvedLimb {
  const space = arm.in === 'world' ? trunk.heading : trunk.chest;
  const rotation = chain(space.rotation, swing(arm, side));
  const heading = new Vector3(0, -1, 0).applyQuaternion(rotation);
  const upper = new Frame(shoulderFor(arm, side, trunk.chest, heading), rotation);
  const limb = hinged(side, upper, arm.bend ?? 6, ARM_BONES);
  return withEnd(limb, handRotation(arm, side, limb.lower, space));
}

export const solveArm = (arm: Arm, side: Side, trunk: TrunkFrames): SolvedLimb =>
  arm.at ? placedArm(arm, arm.at, side, trunk) : freeArm(arm, side, trunk);
