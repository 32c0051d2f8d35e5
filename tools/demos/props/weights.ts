import type { Skeleton } from '../rig/animation';
import { aim, Frame, type Vec3 } from '../rig/space';
import { Vector3 } from '../three';
import {
  type Hand,
  jointFrame,
  locate,
  type Point,
  type Prop,
  rodBetween,
  type Solid,
} from './solids';

const GRIP_JOINT = { left: 'handL', right: 'handR', both: 'hands' } as const;

/** A rod along the frame's X axis. */
const across = (
  frame: Frame,
  from: number,
  to: number,
  radius: number,
  material: Solid['material'],
): Solid => rodBetween(frame.point([from, 0, 0]), frame.point([to, 0, 0]), radius, material);

const dumbbellSolids = (frame: Frame): Solid[] => [
  across(frame, -0.142, 0.142, 0.015, 'steel'),
  across(frame, -0.138, -0.07, 0.06, 'iron'),
  across(frame, 0.07, 0.138, 0.06, 'iron'),
];

export function dumbbell(hand: 'left' | 'right'): Prop {
  return {
    equipment: 'dumbbells',
    heldBy: hand,
    solids: (skeleton) => dumbbellSolids(jointFrame(GRIP_JOINT[hand], skeleton)),
  };
}

export function dumbbells(): Prop {
  const both = [dumbbell('left'), dumbbell('right')];
  return {
    equipment: 'dumbbells',
    heldBy: 'both',
    solids: (skeleton) => both.flatMap((each) => each.solids(skeleton)),
  };
}

/** The way the forearm points, or the mean of both. */
function forearmLine(hand: Hand, { arms }: Skeleton): Vector3 {
  const line = new Vector3();
  if (hand !== 'right') line.add(arms[0].lower.direction([0, -1, 0]));
  if (hand !== 'left') line.add(arms[1].lower.direction([0, -1, 0]));
  return line.normalize();
}

/**
 * One dumbbell in both hands or resting on the body. It hangs 'upright' from its top head,
 * continues the 'forearms', or lies 'across' the body.
 */
export function sharedDumbbell(
  lie: 'upright' | 'forearms' | 'across' = 'upright',
  at: Point = 'hands',
): Prop {
  const solids = (skeleton: Skeleton): Solid[] => {
    const origin = locate(at, skeleton);
    if (lie === 'across') return dumbbellSolids(new Frame(origin, skeleton.chest.rotation));
    const axis = lie === 'upright' ? new Vector3(0, -1, 0) : forearmLine('both', skeleton);
    const rotation = aim(
      axis.clone().cross(skeleton.chest.direction([1, 0, 0])),
      skeleton.chest.direction([1, 0, 0]),
    );
    return dumbbellSolids(new Frame(origin.addScaledVector(axis, 0.085), rotation));
  };
  return { equipment: 'dumbbells', solids };
}

/** `facing` is the handle's direction and `towardsBell` runs from the handle to the bell. */
function kettlebellSolids(handle: Vector3, facing: Vector3, towardsBell: Vector3): Solid[] {
  const frame = new Frame(handle, aim(towardsBell, facing));
  const corners: Vec3[] = [
    [0, 0.1, -0.055],
    [0, 0.03, -0.082],
    [0, 0, -0.06],
    [0, 0, 0.06],
    [0, 0.03, 0.082],
    [0, 0.1, 0.055],
  ];
  const round = (centre: Vec3, size: number): Solid => ({
    form: 'ball',
    frame: frame.child(centre),
    size: [size, size, size],
    material: 'iron',
  });
  return [
    round([0, 0.155, 0], 0.185),
    ...corners
      .slice(1)
      .flatMap((corner, index) => [
        rodBetween(frame.point(corners[index] ?? corner), frame.point(corner), 0.015, 'iron'),
        round(corner, 0.03),
      ]),
  ];
}

/**
 * The bell hangs 'down', continues the forearm in a 'swing', or lies behind the wrist in the 'rack'.
 * With 'clean' it swings while the forearm is low and turns into the rack as it rises.
 */
export function kettlebell(
  hand: Hand = 'both',
  carry: 'down' | 'swing' | 'rack' | 'clean' = 'down',
  at?: Point,
): Prop {
  const solids = (skeleton: Skeleton): Solid[] => {
    const grip = jointFrame(GRIP_JOINT[hand], skeleton);
    const swing = forearmLine(hand, skeleton);
    const rack = grip.direction([0, -0.68, -0.73]);
    const clean = swing.clone().lerp(rack, Math.min(1, Math.max(0, swing.y + 0.3)));
    const towardsBell = { down: new Vector3(0, -1, 0), swing, rack, clean }[carry];
    return kettlebellSolids(
      at ? locate(at, skeleton) : grip.origin,
      grip.direction([1, 0, 0]),
      towardsBell,
    );
  };
  return { equipment: 'kettlebell', heldBy: at ? undefined : hand, solids };
}

export function barbell({ plateRadius = 0.17 } = {}): Prop {
  const solids = ({ arms }: Skeleton): Solid[] => {
    const [left, right] = [arms[0].grip, arms[1].grip];
    const centre = left.clone().lerp(right, 0.5);
    const axis = left.clone().sub(right).normalize();
    const part = (from: number, to: number, radius: number, material: Solid['material']): Solid =>
      rodBetween(
        centre.clone().addScaledVector(axis, from),
        centre.clone().addScaledVector(axis, to),
        radius,
        material,
      );
    return [
      part(-0.6, 0.6, 0.014, 'steel'),
      ...[1, -1].flatMap((side) => [
        part(side * 0.58, side * 0.8, 0.024, 'steel'),
        part(side * 0.61, side * 0.655, plateRadius, 'iron'),
        part(side * 0.6, side * 0.675, 0.045, 'frame'),
      ]),
    ];
  };
  return {
    equipment: 'barbell',
    heldBy: 'both',
    solids,
    bar: ({ arms }) => [arms[0].grip, arms[1].grip],
  };
}
