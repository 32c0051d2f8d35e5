import type { EquipmentKind } from '#domain';
import { type Quaternion, Vector3 } from '../three';
import type { Mat } from '../render/floor';
import type { Skeleton } from '../rig/animation';
import { aboutX, aim, Frame, type Vec3, vector } from '../rig/space';

export type Material = 'iron' | 'steel' | 'frame' | 'pad' | 'wood' | 'wall' | 'band' | 'cloth';

/** A rod is round about its frame's Y axis. */
export interface Solid {
  form: 'rod' | 'box' | 'ball';
  frame: Frame;
  size: Vec3;
  material: Material;
}

export interface Prop {
  solids(skeleton: Skeleton): Solid[];
  equipment?: EquipmentKind;
  mat?: Mat;
  /** The hands that close round it. */
  heldBy?: Hand;
  /** The line of a bar that must stay outside the body. */
  bar?(skeleton: Skeleton): [Vector3, Vector3];
}

export type Hand = 'left' | 'right' | 'both';

const midpoint = (first: Vector3, second: Vector3): Vector3 => first.clone().lerp(second, 0.5);

const JOINTS = {
  hips: ({ hips }) => hips,
  chest: ({ chest }) => chest,
  head: ({ head }) => head,
  handL: ({ arms }) => new Frame(arms[0].grip, arms[0].end.rotation),
  handR: ({ arms }) => new Frame(arms[1].grip, arms[1].end.rotation),
  hands: ({ arms, chest }) => new Frame(midpoint(arms[0].grip, arms[1].grip), chest.rotation),
  elbowL: ({ arms }) => arms[0].lower,
  elbowR: ({ arms }) => arms[1].lower,
  kneeL: ({ legs }) => legs[0].lower,
  kneeR: ({ legs }) => legs[1].lower,
  ankleL: ({ legs }) => legs[0].end,
  ankleR: ({ legs }) => legs[1].end,
  footL: ({ legs }) => legs[0].end.child([0, -0.078, 0.07]),
  footR: ({ legs }) => legs[1].end.child([0, -0.078, 0.07]),
} satisfies Record<string, (skeleton: Skeleton) => Frame>;
export type Joint = keyof typeof JOINTS;

/** A fixed place, a joint, or anything worked out from the skeleton. */
export type Point = Vec3 | Joint | ((skeleton: Skeleton) => Vector3);

export const jointFrame = (joint: Joint, skeleton: Skeleton): Frame => JOINTS[joint](skeleton);

export function locate(point: Point, skeleton: Skeleton): Vector3 {
  if (typeof point === 'function') return point(skeleton);
  return typeof point === 'string' ? jointFrame(point, skeleton).origin.clone() : vector(point);
}

/** A point that moves and turns with a joint. */
export const on =
  (joint: Joint, offset: Vec3): Point =>
  (skeleton) =>
    jointFrame(joint, skeleton).point(offset);

/** A point at an offset, along the world's axes, from another. */
export const beside =
  (point: Point, offset: Vec3): Point =>
  (skeleton) =>
    locate(point, skeleton).add(vector(offset));

export function rodBetween(from: Vector3, to: Vector3, radius: number, material: Material): Solid {
  const axis = to.clone().sub(from);
  const frame = new Frame(midpoint(from, to), aim(axis, new Vector3(0, 0, 1)));
  return { form: 'rod', frame, size: [radius * 2, axis.length(), radius * 2], material };
}

export function rod(from: Point, to: Point, radius = 0.022, material: Material = 'frame'): Prop {
  return {
    solids: (skeleton) => [
      rodBetween(locate(from, skeleton), locate(to, skeleton), radius, material),
    ],
  };
}

/** A positive `pitch` tips its top forward. With a joint's name instead, it turns with that joint. */
export function box(
  centre: Point,
  size: Vec3,
  material: Material = 'pad',
  pitch: number | Joint = 0,
): Prop {
  const rotation = (skeleton: Skeleton): Quaternion =>
    typeof pitch === 'number' ? aboutX(pitch) : jointFrame(pitch, skeleton).rotation;
  return {
    solids: (skeleton) => [
      {
        form: 'box',
        frame: new Frame(locate(centre, skeleton), rotation(skeleton)),
        size,
        material,
      },
    ],
  };
}

export function ball(centre: Point, radius: number, material: Material = 'iron'): Prop {
  const size: Vec3 = [radius * 2, radius * 2, radius * 2];
  return {
    solids: (skeleton) => [
      { form: 'ball', frame: new Frame(locate(centre, skeleton)), size, material },
    ],
  };
}

/** Rods from each point to the next, with round corners. */
export function tube(points: Point[], radius = 0.022, material: Material = 'frame'): Prop {
  return group(
    points.flatMap((point, index) => {
      const next = points[index + 1];
      if (!next) return [];
      const corner = index > 0 ? [ball(point, radius, material)] : [];
      return [rod(point, next, radius, material), ...corner];
    }),
  );
}

export function group(parts: Prop[], traits: Omit<Prop, 'solids'> = {}): Prop {
  return { ...traits, solids: (skeleton) => parts.flatMap((part) => part.solids(skeleton)) };
}

/** Builds something once for the left (1) and once for the right (-1). */
export const pair = (build: (side: 1 | -1) => Prop): Prop => group([build(1), build(-1)]);
