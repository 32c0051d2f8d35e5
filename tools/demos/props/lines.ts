import type { Vec3 } from '../rig/space';
import {
  ball,
  box,
  group,
  type Hand,
  locate,
  on,
  pair,
  type Point,
  type Prop,
  rod,
  rodBetween,
  tube,
} from './solids';

const BAND_RADIUS = 0.008;

function handsAmong(points: Point[]): Hand | undefined {
  const [left, right] = [points.includes('handL'), points.includes('handR')];
  if (points.includes('hands') || (left && right)) return 'both';
  if (left) return 'left';
  return right ? 'right' : undefined;
}

/** A resistance band through the points. */
export const band = (...points: Point[]): Prop =>
  group([tube(points, BAND_RADIUS, 'band')], { equipment: 'band', heldBy: handsAmong(points) });

/** A door's edge with a band anchor at the point. */
export function doorAnchor([x, y, z]: Vec3): Prop {
  const height = Math.max(2, y + 0.06);
  const outwards = 0.05 / Math.hypot(x, z);
  const door = box([x + x * outwards, height / 2, z + z * outwards], [0.08, height, 0.08], 'wood');
  return group([door, ball([x, y, z], 0.028)]);
}

/** A loop band round both legs, above the knees or the ankles. */
export function loopBand(above: 'knees' | 'ankles' = 'knees'): Prop {
  const [height, radius] = above === 'knees' ? [0.09, 0.068] : [0.07, 0.038];
  const arc = (side: 1 | -1): Point[] =>
    [0, 45, 90, 135, 180].map((degrees) => (skeleton) => {
      const leg = skeleton.legs[side === 1 ? 0 : 1];
      const centre = above === 'knees' ? -0.43 + height : -0.42 + height;
      const angle = (degrees * Math.PI) / 180;
      const bone = above === 'knees' ? leg.upper : leg.lower;
      return bone.point([side * radius * Math.sin(angle), centre, side * radius * Math.cos(angle)]);
    });
  const ring = [...arc(1), ...arc(-1)];
  return group([tube([...ring, ...ring.slice(0, 1)], 0.011, 'band')], { equipment: 'band' });
}

/** A weight stack in its frame, standing at [x, 0, z]. */
export function weightStack(x: number, z: number, height = 1.5): Prop {
  const plates = [0, 1, 2, 3, 4, 5, 6].map((plate) =>
    box([x, 0.1 + plate * 0.058, z], [0.24, 0.05, 0.11], 'iron'),
  );
  return group([
    box([x, 0.025, z], [0.42, 0.05, 0.3], 'frame'),
    tube(
      [
        [x - 0.16, 0, z],
        [x - 0.16, height, z],
        [x + 0.16, height, z],
        [x + 0.16, 0, z],
      ],
      0.024,
    ),
    rod([x, 0.4, z], [x, height, z], 0.007, 'steel'),
    ...plates,
  ]);
}

type Attachment = 'handL' | 'handR' | 'ankleL' | 'ankleR' | 'rope' | 'bar' | 'wideBar' | 'hands';

function attachmentFor(kind: Attachment, pulley: Vec3): { clip: Point; parts: Prop[] } {
  const short =
    (of: Point, length: number): Point =>
    (skeleton) => {
      const end = locate(of, skeleton);
      return end.add(locate(pulley, skeleton).sub(end).clampLength(0, length));
    };
  if (kind === 'ankleL' || kind === 'ankleR') {
    return {
      clip: kind,
      parts: [rod(on(kind, [0, 0.02, 0]), on(kind, [0, 0.07, 0]), 0.041, 'pad')],
    };
  }
  if (kind === 'rope' || kind === 'hands') {
    const clip = short('hands', kind === 'rope' ? 0.24 : 0.12);
    return {
      clip,
      parts: [tube(['handL', clip, 'handR'], 0.013, kind === 'rope' ? 'iron' : 'steel')],
    };
  }
  if (kind === 'handL' || kind === 'handR') {
    const clip = short(kind, 0.13);
    const [first, second] = [on(kind, [0.06, 0, 0]), on(kind, [-0.06, 0, 0])];
    return {
      clip,
      parts: [rod(first, second, 0.015, 'iron'), tube([first, clip, second], 0.005, 'steel')],
    };
  }
  const overhang = kind === 'bar' ? 0.08 : 0.16;
  const bar: Prop = {
    solids: ({ arms: [left, right] }) => {
      const extra = left.grip.clone().sub(right.grip).setLength(overhang);
      return [
        rodBetween(left.grip.clone().add(extra), right.grip.clone().sub(extra), 0.014, 'steel'),
      ];
    },
  };
  return { clip: 'hands', parts: [bar] };
}

/** A cable from a pulley to an attachment. The tower stands behind the pulley unless placed. */
export function cable(pulley: Vec3, kind: Attachment, tower?: { x: number; z: number }): Prop {
  const [x, y, z] = pulley;
  const outwards = 1 + 0.16 / Math.hypot(x, z);
  const stand = tower ?? { x: x * outwards, z: z * outwards };
  const { clip, parts } = attachmentFor(kind, pulley);
  const holders: Point[] =
    kind === 'rope' || kind === 'bar' || kind === 'wideBar' ? ['hands'] : [kind];
  return group(
    [
      weightStack(stand.x, stand.z, Math.max(2.05, y + 0.04)),
      pair((side) => rod([stand.x + side * 0.16, y + 0.04, stand.z], pulley, 0.016)),
      ball(pulley, 0.04, 'steel'),
      rod(pulley, clip, 0.0045, 'steel'),
      ...parts,
    ],
    { equipment: 'cable', heldBy: handsAmong(holders) },
  );
}
