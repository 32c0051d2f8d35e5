import { PAINT_SIZE } from './mesh';

const read = (buffer: Float32Array, index: number): number => buffer[index] as number;
const STRIDE = PAINT_SIZE;

/** A square depth buffer, with colours if it is given any. Nearness 0 or less is empty. */
export class Raster {
  readonly nearness: Float32Array;
  /** 0xBBGGRR. */
  readonly colours: Int32Array;
  /** For each row, the first and last column that may be drawn on. */
  readonly firstColumn: Int32Array;
  readonly lastColumn: Int32Array;

  constructor(readonly size: number) {
    this.nearness = new Float32Array(size * size);
    this.colours = new Int32Array(size * size);
    this.firstColumn = new Int32Array(size).fill(size);
    this.lastColumn = new Int32Array(size).fill(-1);
  }

  clear(): void {
    this.lastColumn.forEach((last, row) => {
      const start = row * this.size;
      this.nearness.fill(0, start + (this.firstColumn[row] ?? 0), start + Math.max(0, last + 1));
    });
    this.firstColumn.fill(this.size);
    this.lastColumn.fill(-1);
  }

  /** Draws the triangles that face the viewer. `shades` holds lit paint from 0 to 255. */
  draw(points: Float32Array, triangles: Uint32Array, shades?: Float32Array): void {
    for (let corner = 0; corner < triangles.length; corner += 3) {
      const first = triangles[corner] as number;
      this.triangle(
        points,
        first,
        triangles[corner + 2] as number,
        triangles[corner + 1] as number,
        shades,
      );
    }
  }

  private triangle(
    points: Float32Array,
    first: number,
    second: number,
    third: number,
    shades?: Float32Array,
  ): void {
    const { size, nearness, colours, firstColumn, lastColumn } = this;
    const x0 = read(points, first * 3);
    const y0 = read(points, first * 3 + 1);
    const x1 = read(points, second * 3) - x0;
    const y1 = read(points, second * 3 + 1) - y0;
    const x2 = read(points, third * 3) - x0;
    const y2 = read(points, third * 3 + 1) - y0;
    const area = x1 * y2 - x2 * y1;
    if (!(area > 0)) return;

    const left = Math.max(0, Math.ceil(x0 + Math.min(0, x1, x2) - 0.5));
    const right = Math.min(size - 1, Math.floor(x0 + Math.max(0, x1, x2) - 0.5));
    const top = Math.max(0, Math.ceil(y0 + Math.min(0, y1, y2) - 0.5));
    const bottom = Math.min(size - 1, Math.floor(y0 + Math.max(0, y1, y2) - 0.5));
    const near0 = read(points, first * 3 + 2);
    const near1 = read(points, second * 3 + 2) - near0;
    const near2 = read(points, third * 3 + 2) - near0;
    const step1 = y2 / area;
    const step2 = -y1 / area;

    for (let row = top; row <= bottom; row++) {
      if (left < (firstColumn[row] as number)) firstColumn[row] = left;
      if (right > (lastColumn[row] as number)) lastColumn[row] = right;
      let share1 = ((left + 0.5 - x0) * y2 - (row + 0.5 - y0) * x2) / area;
      let share2 = ((row + 0.5 - y0) * x1 - (left + 0.5 - x0) * y1) / area;
      const end = row * size + right;
      for (let at = row * size + left; at <= end; at++, share1 += step1, share2 += step2) {
        if (share1 < -1e-6 || share2 < -1e-6 || share1 + share2 > 1.000001) continue;
        const near = near0 + near1 * share1 + near2 * share2;
        if (near <= read(nearness, at)) continue;
        nearness[at] = near;
        if (shades)
          colours[at] = colourAt(
            shades,
            first * STRIDE,
            second * STRIDE,
            third * STRIDE,
            share1,
            share2,
          );
      }
    }
  }
}

function colourAt(
  shades: Float32Array,
  first: number,
  second: number,
  third: number,
  share1: number,
  share2: number,
): number {
  const share0 = 1 - share1 - share2;
  const edge =
    read(shades, first + 6) * share0 +
    read(shades, second + 6) * share1 +
    read(shades, third + 6) * share2;
  const layer = edge > 0 ? 3 : 0;
  let colour = 0;
  for (let channel = layer + 2; channel >= layer; channel--) {
    const value =
      read(shades, first + channel) * share0 +
      read(shades, second + channel) * share1 +
      read(shades, third + channel) * share2;
    colour = (colour << 8) | value;
  }
  return colour;
}
