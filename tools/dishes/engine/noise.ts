import { Dice } from './random';

const latticeDice = new Dice('lattice');
const LATTICE = Float32Array.from({ length: 256 * 256 }, () => latticeDice.spread(1));

/** A fixed value in -1..1 for each whole-numbered point. */
export function lattice(column: number, row: number): number {
  return LATTICE[(column & 255) | ((row & 255) << 8)] ?? 0;
}

/** Smooth noise in -1..1 with features about one unit wide. */
export function noise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  let right = x - column;
  let down = y - row;
  right *= right * (3 - 2 * right);
  down *= down * (3 - 2 * down);
  const top = lattice(column, row) * (1 - right) + lattice(column + 1, row) * right;
  const bottom = lattice(column, row + 1) * (1 - right) + lattice(column + 1, row + 1) * right;
  return top + (bottom - top) * down;
}

/** Three octaves of noise, each turned so that the lattice does not show. */
export function cloud(x: number, y: number): number {
  return (
    noise(x * 0.9 + y * 0.4, y * 0.9 - x * 0.4) * 0.6 +
    noise(x * 1.3 - y * 1.7 + 9, y * 1.3 + x * 1.7) * 0.3 +
    noise(x * 4.4 + y, y * 4.4 - x + 5) * 0.14
  );
}

/** Distance to the nearest of one scattered point per unit square: 0 at a point, about 0.7 between. */
export function cells(x: number, y: number): number {
  const firstColumn = Math.floor(x - 0.5);
  const firstRow = Math.floor(y - 0.5);
  let nearest = 1;
  for (let row = firstRow; row <= firstRow + 1; row++) {
    for (let column = firstColumn; column <= firstColumn + 1; column++) {
      const offsetX = column + 0.5 + lattice(column, row) * 0.3 - x;
      const offsetY = row + 0.5 + lattice(column + 71, row + 19) * 0.3 - y;
      nearest = Math.min(nearest, offsetX * offsetX + offsetY * offsetY);
    }
  }
  return Math.sqrt(nearest);
}
