import { MathUtils, Matrix4, Quaternion, Vector3 } from '../three';

/** Metres. Y is up, the figure faces +Z and its left is +X. */
export type Vec3 = readonly [number, number, number];
/** The sign of X on that side of the body: 1 is left, -1 is right. */
export type Side = 1 | -1;

export const { clamp, lerp, degToRad, radToDeg } = MathUtils;

export const vector = (point: Vec3): Vector3 => new Vector3(point[0], point[1], point[2]);

/** Rises smoothly from 0 at `from` to 1 at `to`, which may be the smaller of the two. */
export function ramp(value: number, from: number, to: number): number {
  const share = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return share * share * (3 - 2 * share);
}

const about =
  (axis: Vector3) =>
  (degrees: number): Quaternion =>
    new Quaternion().setFromAxisAngle(axis, degToRad(degrees));
export const aboutX = about(new Vector3(1, 0, 0));
export const aboutY = about(new Vector3(0, 1, 0));
export const aboutZ = about(new Vector3(0, 0, 1));

/** Each rotation is applied in the frame that the earlier ones leave. */
export const chain = (...rotations: Quaternion[]): Quaternion =>
  rotations.reduce((total, next) => total.multiply(next), new Quaternion());

/** The rotation whose Y axis is `along` and whose Z axis is as near to `facing` as it can be. */
export function aim(along: Vector3, facing: Vector3): Quaternion {
  const yAxis = along.clone().normalize();
  const xAxis = new Vector3().crossVectors(yAxis, facing);
  if (xAxis.lengthSq() < 1e-10) xAxis.crossVectors(yAxis, new Vector3(0.6, 0.48, 0.64));
  const zAxis = new Vector3().crossVectors(xAxis.normalize(), yAxis);
  return new Quaternion().setFromRotationMatrix(new Matrix4().makeBasis(xAxis, yAxis, zAxis));
}

export class Frame {
  constructor(
    readonly origin = new Vector3(),
    readonly rotation = new Quaternion(),
  ) {}

  point(local: Vec3): Vector3 {
    return this.direction(local).add(this.origin);
  }

  direction(local: Vec3): Vector3 {
    return vector(local).applyQuaternion(this.rotation);
  }

  toLocal(point: Vector3): Vector3 {
    return point.clone().sub(this.origin).applyQuaternion(this.rotation.clone().invert());
  }

  child(offset: Vec3, rotation = new Quaternion()): Frame {
    return new Frame(this.point(offset), chain(this.rotation, rotation));
  }
}

/** Reads a list at an index that is known to be there. */
export function itemAt<Item>(list: ArrayLike<Item>, index: number): Item {
  const item = list[index];
  if (item === undefined) throw new RangeError(`No item ${index} in a list of ${list.length}`);
  return item;
}
