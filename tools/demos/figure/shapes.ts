import type { Muscle } from '#domain';
import { Euler, Matrix4, Quaternion, type Vector3 } from '../three';
import { aim, chain, degToRad, type Frame, type Vec3 } from '../rig/space';

export type Field = (x: number, y: number, z: number) => number;

export interface Shape {
  /** Signed distance to the surface; negative inside. */
  distance: Field;
  /** How widely it melts into the shapes before it. A negative value carves it out of them. */
  blend: number;
  muscle?: Muscle;
  centre: Vector3;
  radius: number;
}

interface Finish {
  blend?: number;
  muscle?: Muscle;
}

function ellipsoid(centre: Vector3, rotation: Quaternion, radii: Vec3, finish: Finish): Shape {
  const basis = new Matrix4().makeRotationFromQuaternion(rotation).elements;
  const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz] = basis;
  const [width, height, depth] = radii;
  const distance: Field = (x, y, z) => {
    const [dx, dy, dz] = [x - centre.x, y - centre.y, z - centre.z];
    const across = (dx * xx + dy * xy + dz * xz) / width;
    const along = (dx * yx + dy * yy + dz * yz) / height;
    const through = (dx * zx + dy * zy + dz * zz) / depth;
    const scaled = Math.sqrt(across ** 2 + along ** 2 + through ** 2);
    const slope = Math.sqrt((across / width) ** 2 + (along / height) ** 2 + (through / depth) ** 2);
    return slope === 0 ? -Math.min(...radii) : (scaled * (scaled - 1)) / slope;
  };
  return { distance, centre, radius: Math.max(...radii), blend: 0.02, ...finish };
}

/** An ellipsoid hung on a bone, optionally tilted by degrees about X, Y and Z. */
export function mass(
  bone: Frame,
  centre: Vec3,
  radii: Vec3,
  { tilt = [0, 0, 0], ...finish }: Finish & { tilt?: Vec3 } = {},
): Shape {
  const angles = new Euler(degToRad(tilt[0]), degToRad(tilt[1]), degToRad(tilt[2]), 'YXZ');
  const rotation = chain(bone.rotation, new Quaternion().setFromEuler(angles));
  return ellipsoid(bone.point(centre), rotation, radii, finish);
}

/** An ellipsoid stretched between two points of a bone. */
export function spindle(
  bone: Frame,
  [from, to]: [Vec3, Vec3],
  [width, depth]: [number, number],
  finish: Finish = {},
): Shape {
  const [start, end] = [bone.point(from), bone.point(to)];
  const rotation = aim(end.clone().sub(start), bone.direction([0, 0, 1]));
  const radii: Vec3 = [width, start.distanceTo(end) / 2, depth];
  return ellipsoid(start.lerp(end, 0.5), rotation, radii, finish);
}

/** A tapering rod with round ends. */
export function taper(
  bone: Frame,
  [from, to]: [Vec3, Vec3],
  [startRadius, endRadius]: [number, number],
  finish: Finish = {},
): Shape {
  const start = bone.point(from);
  const axis = bone.point(to).sub(start);
  const lengthSquared = axis.lengthSq();
  const distance: Field = (x, y, z) => {
    const [dx, dy, dz] = [x - start.x, y - start.y, z - start.z];
    const along = (dx * axis.x + dy * axis.y + dz * axis.z) / lengthSquared;
    const share = Math.min(1, Math.max(0, along));
    const gap =
      (dx - axis.x * share) ** 2 + (dy - axis.y * share) ** 2 + (dz - axis.z * share) ** 2;
    return Math.sqrt(gap) - startRadius - (endRadius - startRadius) * share;
  };
  const centre = start.clone().addScaledVector(axis, 0.5);
  const radius = axis.length() / 2 + Math.max(startRadius, endRadius);
  return { distance, centre, radius, blend: 0.02, ...finish };
}

function smoothMin(first: number, second: number, width: number): number {
  const overlap = Math.max(0, width - Math.abs(first - second));
  return Math.min(first, second) - (overlap * overlap) / (4 * width);
}

export function unionOf(shapes: readonly Shape[]): Field {
  return (x, y, z) => {
    let nearest = 9;
    for (const { distance, blend } of shapes) {
      const own = distance(x, y, z);
      nearest = blend > 0 ? smoothMin(nearest, own, blend) : -smoothMin(-nearest, own, -blend);
    }
    return nearest;
  };
}
