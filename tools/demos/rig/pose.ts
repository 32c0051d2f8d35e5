import type { Side, Vec3 } from './space';

/** 'in' and 'out' are towards and away from the body's midline. */
export type Direction = Vec3 | 'up' | 'down' | 'forward' | 'back' | 'in' | 'out';
/** 'root' has the world's axes and starts at the limb's own shoulder or hip. */
export type Space = 'world' | 'root' | 'chest' | 'hips' | 'head';

/** A limb is either placed (`at`, `ankle`) or free (`raise`, `plane`, `spread`, `rotate`, `bend`). */
export interface Limb {
  at?: Vec3;
  in?: Space;
  /** Where the elbow or knee of a placed limb points. */
  pole?: Direction;
  /** The height of the arc on the way to this key; 0 slides. */
  lift?: number;
  raise?: number;
  plane?: number;
  spread?: number;
  rotate?: number;
  bend?: number;
}

export interface Arm extends Limb {
  turn?: number;
  thumb?: Direction;
  palm?: Direction;
  fingers?: Direction;
  wrist?: number;
  curl?: number;
  shrug?: number;
  reach?: number;
}

export interface Leg extends Limb {
  ankle?: Vec3;
  heel?: number;
  toeOut?: number;
  point?: number;
}

export type Pin = 'hips' | 'shoulders' | 'knees' | 'ankles';

export interface Trunk {
  pin?: Pin;
  at?: Vec3;
  yaw?: number;
  pitch?: number;
  roll?: number;
  spin?: number;
  flex?: number;
  sideBend?: number;
  twist?: number;
  nod?: number;
  look?: number;
  tilt?: number;
}

export interface Pose extends Trunk {
  /** Moves the body until the straightest placed leg has this bend. */
  knees?: number;
  /** Moves the body until the straightest placed arm has this bend. */
  elbows?: number;
  /** The height of the jump on the way to this key. */
  hop?: number;
  arms?: Arm;
  armL?: Arm;
  armR?: Arm;
  legs?: Leg;
  legL?: Leg;
  legR?: Leg;
}

/** Seconds to arrive, and the pose. The movement flows through it unless it says 'stop'. */
export type Key = readonly [seconds: number, pose: Pose, stop?: 'stop'];

export const isPlaced = (limb: Leg): boolean => limb.at !== undefined || limb.ankle !== undefined;

export function directionOf(direction: Direction, side: Side): Vec3 {
  if (typeof direction !== 'string') return direction;
  const named = {
    up: [0, 1, 0],
    down: [0, -1, 0],
    forward: [0, 0, 1],
    back: [0, 0, -1],
    in: [-side, 0, 0],
    out: [side, 0, 0],
  } as const;
  return named[direction];
}

const flipX = (point: Vec3): Vec3 => [-point[0], point[1], point[2]];

function mirrorLimb<Kind extends Limb>(limb: Kind | undefined): Kind | undefined {
  if (!limb) return undefined;
  const fields = Object.entries(limb).map(([name, value]) => [
    name,
    Array.isArray(value) ? flipX(value as unknown as Vec3) : value,
  ]);
  return Object.fromEntries(fields) as Kind;
}

const hasAngles = (limb: Limb): boolean =>
  (limb.raise ?? limb.plane ?? limb.spread ?? limb.rotate ?? limb.bend) !== undefined;

/** Whether the later limb is steered in another way, so that the earlier fields mean nothing. */
function startsAfresh(earlier: Leg, later: Leg): boolean {
  if (hasAngles(earlier))
    return isPlaced(later) || !!later.pole || (later.in ?? 'world') !== 'world';
  if (!isPlaced(earlier)) return false;
  return hasAngles(later) || (isPlaced(later) && !earlier.at !== !later.at);
}

function mergeLimb(earlier: Arm & Leg = {}, later: Arm & Leg = {}): Arm & Leg {
  const { curl, turn, thumb } = earlier;
  const kept: Arm = startsAfresh(earlier, later) ? { curl, turn, thumb } : { ...earlier };
  if (later.plane !== undefined) delete kept.spread;
  // Of the three ways to turn a hand, the latest wins.
  if ((later.turn ?? later.thumb ?? later.palm) !== undefined) {
    delete kept.turn;
    delete kept.thumb;
    delete kept.palm;
    if (later.palm === undefined) delete kept.fingers;
  }
  return { ...kept, ...later };
}

function overlay(earlier: Pose, later: Pose): Pose {
  const { arms, legs, ...rest } = later;
  const kept = { ...earlier };
  if (later.at) delete kept.knees;
  if (later.at || later.pitch !== undefined) delete kept.elbows;
  return {
    ...kept,
    ...rest,
    armL: mergeLimb(mergeLimb(earlier.armL, arms), later.armL),
    armR: mergeLimb(mergeLimb(earlier.armR, mirrorLimb(arms)), later.armR),
    legL: mergeLimb(mergeLimb(earlier.legL, legs), later.legL),
    legR: mergeLimb(mergeLimb(earlier.legR, mirrorLimb(legs)), later.legR),
  };
}

/** Lays each pose over the ones before it. */
export const pose = (...layers: Pose[]): Pose => layers.reduce(overlay, {});

/** The same pose on the other side of the body. */
export function mirror(original: Pose): Pose {
  const source = pose(original);
  const mirrored: Pose = {
    ...source,
    armL: mirrorLimb(source.armR),
    armR: mirrorLimb(source.armL),
    legL: mirrorLimb(source.legR),
    legR: mirrorLimb(source.legL),
  };
  if (source.at) mirrored.at = flipX(source.at);
  for (const name of ['yaw', 'roll', 'spin', 'sideBend', 'twist', 'look', 'tilt'] as const) {
    const angle = source[name];
    if (angle !== undefined) mirrored[name] = -angle;
  }
  return mirrored;
}
