import { blurred } from './blur';
import type { Canvas } from './canvas';
import { clamp, ramp } from './maths';

/** Height that a shadow loses over one unit of travel. */
const SHADOW_FALL = 0.8;
/** In an upright scene anything lower than this is the table, whose shadows are painted. */
const TABLE_TOP = 6;
const PILE_TILT = 0.3;

/** How deep each pixel lies in the shadow of a window at the top left. */
function castShadows({ size, height, pixelsPerUnit }: Canvas): Float32Array {
  const shadow = new Float32Array(height.length);
  const ceiling = height.slice();
  const fall = SHADOW_FALL / pixelsPerUnit;
  for (let row = 1; row < size; row++) {
    for (let index = row * size + 1; index < (row + 1) * size; index++) {
      const own = height[index] ?? 0;
      const cast = (ceiling[index - size - 1] ?? 0) * 0.7 + (ceiling[index - size] ?? 0) * 0.3;
      if (cast - fall <= own) continue;
      ceiling[index] = cast - fall;
      shadow[index] = clamp((cast - fall - own) / 14);
    }
  }
  return shadow;
}

/** Takes the gentler side at a step, so that one piece's edge does not tilt its neighbour. */
function slope(relief: Float32Array, index: number, stride: number): number {
  const own = relief[index] ?? 0;
  const ahead = (relief[index + stride] ?? own) - own;
  const behind = own - (relief[index - stride] ?? own);
  if (Math.abs(ahead - behind) < 1) return (ahead + behind) / 2;
  return Math.abs(ahead) < Math.abs(behind) ? ahead : behind;
}

/** One channel: light that has bounced inside food comes back in the food's own colour. */
function expose(channel: number, direct: number, bounce: number, shine: number): number {
  const albedo = (channel * channel) / 65025;
  const linear = albedo * (direct + bounce * albedo) + shine;
  const rolledOff = linear < 0.6 ? linear : 0.6 + (0.5 * (linear - 0.6)) / (linear - 0.1);
  return 255 * Math.sqrt(Math.min(1, rolledOff));
}

/** Lights the canvas with one large window and returns RGB bytes. */
export function lightScene(canvas: Canvas): Uint8Array {
  const { size, height, relief, pixelsPerUnit } = canvas;
  const near = blurred(height, size, 3.5 * pixelsPerUnit);
  const far = blurred(height, size, 17 * pixelsPerUnit);
  const shadow = castShadows(canvas);
  const crispShadow = blurred(shadow, size, 2 * pixelsPerUnit);
  const softShadow = blurred(shadow, size, 12 * pixelsPerUnit);
  const pixels = new Uint8Array(size * size * 3);
  for (let index = 0; index < size * size; index++) {
    const own = height[index] ?? 0;
    // The pile's overall form turns its pieces too, which gives a heap a light and a dark side.
    const pile = canvas.upright ? 0 : PILE_TILT;
    const slopeX = (slope(relief, index, 1) + slope(far, index, 1) * pile) * pixelsPerUnit;
    const slopeY = (slope(relief, index, size) + slope(far, index, size) * pile) * pixelsPerUnit;
    const up = 1 / Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
    const facing = (0.5 * slopeX + 0.6 * slopeY + 0.62) * up;
    const shaded = canvas.upright && own < TABLE_TOP ? 0.12 : 1;
    const lit = 1 - shaded * (0.42 * (crispShadow[index] ?? 0) + 0.5 * (softShadow[index] ?? 0));
    const crevice = clamp(((near[index] ?? 0) - own) / 7);
    const hollow = clamp(((far[index] ?? 0) - own) / 26);
    const open = 1 - shaded * (0.48 * crevice + 0.26 * hollow);

    const x = (index % size) / size - 0.42;
    const y = index / size / size - 0.4;
    const falloff = 1.1 - 0.75 * (x * x + y * y);
    const direct = (0.2 + 0.12 * up + 1.12 * clamp((facing + 0.15) / 1.15) * lit) * open * falloff;
    const bounce = Math.max(0, 1 - direct) * 0.42 * open;

    const gloss = canvas.gloss[index] ?? 0;
    const mirror = (0.23 * slopeX + 0.28 * slopeY + 0.932) * up;
    const glint = ramp(0.974, 0.997, mirror) * gloss * 0.62;
    const shine = (glint + ramp(0.9, 1, mirror) * 0.035) * gloss * lit * lit * open;

    const colour = canvas.colour[index] ?? 0;
    const green = (colour >> 8) & 255;
    // Pure greens look like plastic; daylight on leaves is warmer.
    const red = (colour >> 16) + Math.max(0, green - (colour >> 16)) * 0.26;
    pixels[index * 3] = expose(red, direct, bounce, shine);
    pixels[index * 3 + 1] = expose(green, direct * 0.97, bounce * 0.82, shine * 0.97);
    pixels[index * 3 + 2] = expose(colour & 255, direct * 0.93, bounce * 0.55, shine * 0.92);
  }
  return pixels;
}
