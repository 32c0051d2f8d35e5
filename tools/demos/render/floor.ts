import type { Vector3 } from '../three';
import { clamp, type Frame, itemAt, lerp, ramp } from '../rig/space';
import { HALF_FIELD } from './camera';
import type { Shadows } from './shadow';

/** A mat is painted on the floor. */
export interface Mat {
  x: number;
  z: number;
  width: number;
  length: number;
}

/** The app's page colour, #0D0D0D. */
export const PAGE = 13;
const POOL = [44, 46, 48];
const MAT = [52, 60, 68];
const SHADOW_DEPTH = 0.68;

function matCover(mat: Mat, point: Vector3, softness: number): number {
  const corner = 0.05;
  const across = Math.max(0, Math.abs(point.x - mat.x) - mat.width / 2 + corner);
  const along = Math.max(0, Math.abs(point.z - mat.z) - mat.length / 2 + corner);
  return clamp(0.5 - (Math.hypot(across, along) - corner) / softness, 0, 1);
}

/** A pool of light that fades into the page before it meets the picture's edges. */
export class Floor {
  private readonly picture: Buffer;
  private readonly litPixels: Int32Array;
  private readonly located: Float32Array;

  constructor(
    size: number,
    camera: Frame,
    centre: Vector3,
    private readonly shadows: Shadows,
    mat?: Mat,
  ) {
    this.picture = Buffer.alloc(size * size * 3, PAGE);
    const pixels: number[] = [];
    const positions: number[] = [];
    for (let pixel = 0; pixel < size * size; pixel++) {
      const across = (((pixel % size) + 0.5) / size) * 2 - 1;
      const up = 1 - ((Math.floor(pixel / size) + 0.5) / size) * 2;
      const ray = camera.direction([across * HALF_FIELD, up * HALF_FIELD, -1]);
      if (ray.y > -0.01) continue;
      const [distance, slope] = [-camera.origin.y / ray.y, -ray.y];
      const point = ray.multiplyScalar(distance).add(camera.origin);
      const inset = ramp(Math.abs(across), 1, 0.35) * ramp(Math.abs(up), 1, 0.8);
      const glow = ramp(Math.hypot(point.x - centre.x, point.z - centre.z), 1.35, 0.1) * inset;
      const softness = (1.5 * distance * HALF_FIELD) / size / slope;
      const margin = ramp(Math.abs(across), 1, 0.86) * ramp(Math.abs(up), 1, 0.88);
      const cover = mat ? matCover(mat, point, softness) * margin : 0;
      if (glow + cover < 0.02) continue;
      for (let channel = 0; channel < 3; channel++) {
        const floor = lerp(PAGE, itemAt(POOL, channel), glow);
        const matColour = itemAt(MAT, channel) * lerp(0.72, 1, glow);
        this.picture[pixel * 3 + channel] = Math.round(lerp(floor, matColour, cover));
      }
      pixels.push(pixel * 3);
      positions.push(point.x, 0, point.z);
    }
    this.litPixels = Int32Array.from(pixels);
    this.located = shadows.locate(Float32Array.from(positions));
  }

  /** A new RGB picture of the floor under the shadows last cast. */
  paint(): Buffer {
    const { litPixels, located, shadows } = this;
    const picture = Buffer.from(this.picture);
    const page = PAGE;
    for (let index = 0; index < litPixels.length; index++) {
      const shade = shadows.onFloor(located[index * 3] as number, located[index * 3 + 1] as number);
      if (shade === 0) continue;
      const start = litPixels[index] as number;
      for (let at = start; at < start + 3; at++) {
        const lit = picture[at] as number;
        picture[at] = lit + 0.5 - (lit - page) * shade * SHADOW_DEPTH;
      }
    }
    return picture;
  }
}
