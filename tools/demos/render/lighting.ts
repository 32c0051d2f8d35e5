import type { Vector3 } from '../three';
import { bearing, type View } from './camera';
import { type Mesh, PAINT_SIZE } from './mesh';
import type { Shadows } from './shadow';

const read = (buffer: Float32Array, index: number): number => buffer[index] as number;
const STEPS = 4096;
/** Linear light from 0 to 2 as sRGB bytes, with highlights rolled off rather than clipped. */
const ENCODED = Float32Array.from({ length: STEPS * 2 }, (_, step) => {
  const linear = step / STEPS;
  const rolled = linear < 0.6 ? linear : 0.6 + 0.39 * Math.tanh((linear - 0.6) / 0.39);
  return 255 * (rolled < 0.0031 ? rolled * 12.92 : 1.055 * rolled ** (1 / 2.4) - 0.055) + 0.5;
});

export interface Lights {
  key: Vector3;
  fill: Vector3;
  rim: Vector3;
  eye: Vector3;
  /** Midway between the key light and the eye, where highlights face. */
  halfway: Vector3;
}

export const keyLightFor = ([around]: View): View => [around - 36, 54];

/** The lights follow the camera round, so that every angle is lit alike. */
export function lightsFor(view: View): Lights {
  const [key, eye] = [bearing(keyLightFor(view)), bearing(view)];
  const [fill, rim] = [bearing([view[0] + 22, 4]), bearing([view[0] + 128, 20])];
  return { key, fill, rim, eye, halfway: key.clone().add(eye).normalize() };
}

/** The mesh's paint lit at each vertex, as sRGB from 0 to 255. */
export function shade(mesh: Mesh, lights: Lights, shadows: Shadows): Float32Array {
  const { normals, paint, gloss } = mesh;
  const { key, fill, rim, eye, halfway } = lights;
  const located = shadows.locate(mesh.positions);
  const shades = new Float32Array(paint.length);
  const stride = PAINT_SIZE;
  for (let at = 0, out = 0; at < normals.length; at += 3, out += stride) {
    const x = read(normals, at);
    const y = read(normals, at + 1);
    const z = read(normals, at + 2);
    const towardsKey = Math.max(0, (x * key.x + y * key.y + z * key.z + 0.12) / 1.12);
    const hidden =
      towardsKey > 0
        ? shadows.onSurface(read(located, at), read(located, at + 1), read(located, at + 2))
        : 1;
    const sun = 1 - 0.8 * hidden;
    const towardsRim = Math.max(0, x * rim.x + y * rim.y + z * rim.z);
    const towardsFill = Math.max(0, x * fill.x + y * fill.y + z * fill.z);
    const diffuse =
      0.1 + 0.06 * y + 0.95 * towardsKey * sun + 0.24 * towardsFill + 0.5 * towardsRim;

    const grazing = 1 - Math.min(1, Math.abs(x * eye.x + y * eye.y + z * eye.z));
    let glint = Math.max(0, x * halfway.x + y * halfway.y + z * halfway.z);
    for (let squaring = 0; squaring < 4; squaring++) glint *= glint;
    const sheen = gloss * glint * sun + grazing * grazing * grazing * (0.04 + 0.16 * towardsRim);

    for (let channel = 0; channel < 6; channel++) {
      const light = Math.min(1.99, read(paint, out + channel) * diffuse + sheen);
      shades[out + channel] = read(ENCODED, (light * STEPS) | 0);
    }
    shades[out + 6] = read(paint, out + 6);
  }
  return shades;
}
