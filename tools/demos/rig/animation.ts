import type { Vector3 } from '../three';
import { ARM_BONES, gripOffset, RELAXED_CURL, solveArm } from './arm';
import { fitted } from './fit';
import { LEG_BONES, soleHeight, solveLeg, toesOf } from './leg';
import { blendEnds, blendJoints, type Bones, raised, type SolvedLimb } from './limb';
import { type Arm, directionOf, isPlaced, type Key, type Leg, type Pose, pose } from './pose';
import { type Frame, lerp, ramp, type Side } from './space';
import { type Knot, looped, type Moment, sampleFields } from './spline';
import { solveTrunk, type TrunkFrames } from './trunk';

export interface SolvedArm extends SolvedLimb {
  curl: number;
  grip: Vector3;
}
export interface SolvedLeg extends SolvedLimb {
  toes: Frame;
  /** It may brush the floor: it was told to slide, or is leaving or finding its spot. */
  slides: boolean;
}
export interface Skeleton extends TrunkFrames {
  arms: [left: SolvedArm, right: SolvedArm];
  legs: [left: SolvedLeg, right: SolvedLeg];
  airborne: boolean;
}

export interface Animation {
  seconds: number;
  /** When each key is reached. The loop starts from the last key, so it has no seam. */
  keyTimes: number[];
  at(time: number): Skeleton;
}

type AnyLimb = Arm & Leg;
type Track = Knot<AnyLimb>[];
const STEP_HEIGHT = 0.07;
const WRIST_RADIUS = 0.02;

function withVectors(limb: AnyLimb, side: Side): AnyLimb {
  const complete = { ...limb, curl: limb.curl ?? RELAXED_CURL, bend: limb.bend ?? 4 };
  for (const name of ['pole', 'thumb', 'palm', 'fingers'] as const) {
    const direction = limb[name];
    if (direction) complete[name] = directionOf(direction, side);
  }
  return complete;
}

/** Limbs of one shape can be interpolated field by field. */
function shapeOf(limb: AnyLimb): string {
  const given = [limb.at, limb.ankle, limb.pole, limb.thumb, limb.palm, limb.fingers].map(Boolean);
  return `${limb.in ?? (isPlaced(limb) ? 'world' : 'body')} ${given.join()}`;
}

/** A hand or foot that moves from one spot on the floor to another steps there. */
function stepHeight(from: AnyLimb, to: AnyLimb): number {
  if (!from.at || !to.at || (to.in ?? 'world') !== 'world') return 0;
  const travel = Math.hypot(to.at[0] - from.at[0], to.at[2] - from.at[2]);
  if (travel < 0.02) return 0;
  return to.lift ?? (Math.max(from.at[1], to.at[1]) < 0.03 ? STEP_HEIGHT : 0);
}

function limbAt(
  track: Track,
  moment: Moment,
  bones: Bones,
  solve: (limb: AnyLimb) => SolvedLimb,
  hop: number,
): SolvedLimb {
  const [from, to] = [looped(track, moment.index - 1).value, looped(track, moment.index).value];
  const lift = hop > 0 ? hop : stepHeight(from, to) * Math.sin(Math.PI * moment.share);
  const lifted = (limb: AnyLimb): AnyLimb =>
    limb.at && (limb.in ?? 'world') === 'world'
      ? { ...limb, at: [limb.at[0], limb.at[1] + lift, limb.at[2]] }
      : limb;
  const shape = shapeOf(to);
  if (shapeOf(from) === shape) {
    const alike = track.map((knot) => ({
      ...knot,
      value: shapeOf(knot.value) === shape ? knot.value : undefined,
    }));
    return solve(lifted(sampleFields(alike, moment)));
  }
  const blend = isPlaced(from) && isPlaced(to) ? blendEnds : blendJoints;
  return blend(solve(lifted(from)), solve(lifted(to)), ramp(moment.share, 0, 1), bones);
}

function armAt(track: Track, moment: Moment, side: Side, trunk: TrunkFrames): SolvedArm {
  const solved = limbAt(track, moment, ARM_BONES, (arm) => solveArm(arm, side, trunk), 0);
  const [from, to] = [looped(track, moment.index - 1).value, looped(track, moment.index).value];
  const curl = lerp(from.curl ?? 0, to.curl ?? 0, ramp(moment.share, 0, 1));
  const sunk = isPlaced(from) && isPlaced(to) ? 0 : WRIST_RADIUS - 0.002 - solved.end.origin.y;
  const limb = raised(solved, sunk, ARM_BONES);
  return { ...limb, curl, grip: limb.end.point(gripOffset(curl)) };
}

function legAt(
  track: Track,
  moment: Moment,
  side: Side,
  trunk: TrunkFrames,
  hop: number,
): SolvedLeg {
  const solved = limbAt(track, moment, LEG_BONES, (leg) => solveLeg(leg, side, trunk), hop);
  const [from, to] = [looped(track, moment.index - 1).value, looped(track, moment.index).value];
  const changesFooting = !from.at !== !to.at;
  const clearance = changesFooting
    ? (to.lift ?? STEP_HEIGHT) * Math.sin(Math.PI * moment.share) ** 2
    : 0;
  const limb = raised(solved, from.at && to.at ? 0 : clearance - soleHeight(solved.end), LEG_BONES);
  const surface = lerp(from.at?.[1] ?? 0, to.at?.[1] ?? 0, moment.share);
  return { ...limb, toes: toesOf(limb.end, surface), slides: to.lift === 0 || changesFooting };
}

/** Keys that pin different points are restated by their shoulders if any pins those, or their hips. */
function withOnePin(poses: Pose[]): Pose[] {
  const pins = new Set(poses.map((each) => each.pin ?? 'hips'));
  if (pins.size === 1) return poses;
  const [pin, frame] = pins.has('shoulders')
    ? (['shoulders', 'chest'] as const)
    : (['hips', 'hips'] as const);
  return poses.map((each) => ({ ...each, pin, at: solveTrunk(each)[frame].origin.toArray() }));
}

export function animate(base: Pose, keys: readonly Key[]): Animation {
  if (keys.length === 0 || keys.some(([seconds]) => !(seconds > 0))) {
    throw new Error('A motion needs keys, each more than 0 seconds long');
  }
  const poses = withOnePin(keys.map(([, key]) => fitted(pose({ at: [0, 0.93, 0] }, base, key))));
  const knots = keys.map(([seconds, , stop], index) => ({
    seconds,
    stop: stop === 'stop',
    value: looped(poses, index),
  }));
  const track = (name: 'armL' | 'armR' | 'legL' | 'legR', side: Side): Track =>
    knots.map((knot) => ({ ...knot, value: withVectors(knot.value[name] ?? {}, side) }));
  const [armL, armR] = [track('armL', 1), track('armR', -1)];
  const [legL, legR] = [track('legL', 1), track('legR', -1)];
  let seconds = 0;
  const keyTimes = knots.map((knot) => (seconds += knot.seconds));

  function at(time: number): Skeleton {
    const wrapped = time % seconds;
    const index = keyTimes.findIndex((keyTime) => wrapped <= keyTime);
    const knot = looped(knots, index);
    const moment = { index, share: 1 - (looped(keyTimes, index) - wrapped) / knot.seconds };
    const hop = (knot.value.hop ?? 0) * 4 * moment.share * (1 - moment.share);
    const trunk = solveTrunk(sampleFields<Pose>(knots, moment));
    for (const frame of Object.values(trunk) as Frame[]) frame.origin.y += hop;
    return {
      ...trunk,
      arms: [armAt(armL, moment, 1, trunk), armAt(armR, moment, -1, trunk)],
      legs: [legAt(legL, moment, 1, trunk, hop), legAt(legR, moment, -1, trunk, hop)],
      airborne: hop > 0,
    };
  }
  return { seconds, keyTimes, at };
}

/** Evenly spaced skeletons over one loop. */
export const samplesOf = (animation: Animation, count: number): Skeleton[] =>
  Array.from({ length: count }, (_, index) => animation.at((index / count) * animation.seconds));
