import { Box3, Vector3 } from '../three';
import { aim, degToRad, Frame } from '../rig/space';

/** Degrees round the figure from its front towards its left, and degrees above the floor. */
export type View = readonly [around: number, above: number];

/** Half the picture's width at one metre. */
export const HALF_FIELD = Math.tan(degToRad(12));
const FILL = 0.88;

export function bearing([around, above]: View): Vector3 {
  return new Vector3().setFromSphericalCoords(1, degToRad(90 - above), degToRad(around));
}

/** A frame whose Z axis points back at the viewer. */
export function facing(view: View, origin: Vector3): Frame {
  return new Frame(origin, aim(bearing([view[0], view[1] + 90]), bearing(view)));
}

/** The camera at this angle that centres the points and fills the picture with them. */
export function frameCamera(view: View, points: Vector3[]): Frame {
  const target = new Box3().setFromPoints(points).getCenter(new Vector3());
  let distance = 6;
  const place = (): Frame => facing(view, target.clone().addScaledVector(bearing(view), distance));
  for (let pass = 0; pass < 6; pass++) {
    const camera = place();
    const seen = new Box3();
    for (const point of points) {
      const local = camera.toLocal(point);
      seen.expandByPoint(local.divideScalar(-local.z * HALF_FIELD));
    }
    const middle = seen.getCenter(new Vector3()).multiplyScalar(distance * HALF_FIELD);
    const size = seen.getSize(new Vector3());
    target.add(camera.direction([middle.x, middle.y, 0]));
    distance *= Math.max(size.x, size.y) / (2 * FILL);
  }
  return place();
}

/** Each position as picture x, picture y and a nearness that is greater for nearer points. */
export function project(
  positions: Float32Array,
  eye: Frame,
  size: number,
  lens: { halfWidth: number; perspective: boolean },
): Float32Array {
  const right = eye.direction([1, 0, 0]);
  const up = eye.direction([0, 1, 0]);
  const back = eye.direction([0, 0, 1]);
  const projected = new Float32Array(positions.length);
  for (let at = 0; at < positions.length; at += 3) {
    const x = (positions[at] as number) - eye.origin.x;
    const y = (positions[at + 1] as number) - eye.origin.y;
    const z = (positions[at + 2] as number) - eye.origin.z;
    const towards = x * back.x + y * back.y + z * back.z;
    const shrink = lens.perspective ? -1 / towards : 1;
    const scale = (shrink * size) / (2 * lens.halfWidth);
    projected[at] = size / 2 + (x * right.x + y * right.y + z * right.z) * scale;
    projected[at + 1] = size / 2 - (x * up.x + y * up.y + z * up.z) * scale;
    projected[at + 2] = lens.perspective ? shrink : towards;
  }
  return projected;
}
