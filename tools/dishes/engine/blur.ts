function boxAcross(source: Float32Array, target: Float32Array, size: number, radius: number): void {
  const weight = 1 / (2 * radius + 1);
  for (let start = 0; start < source.length; start += size) {
    let sum = 0;
    for (let column = -radius; column <= radius; column++) {
      sum += source[start + Math.max(0, column)] ?? 0;
    }
    for (let column = 0; column < size; column++) {
      target[start + column] = sum * weight;
      sum += source[start + Math.min(size - 1, column + radius + 1)] ?? 0;
      sum -= source[start + Math.max(0, column - radius)] ?? 0;
    }
  }
}

function boxDown(source: Float32Array, target: Float32Array, size: number, radius: number): void {
  const weight = 1 / (2 * radius + 1);
  const sums = new Float64Array(size);
  for (let row = -2 * radius; row < size; row++) {
    const entering = Math.max(0, Math.min(size - 1, row + radius)) * size;
    const leaving = Math.max(0, row - radius) * size;
    for (let column = 0; column < size; column++) {
      let sum = (sums[column] ?? 0) + (source[entering + column] ?? 0);
      if (row >= 0) {
        target[row * size + column] = sum * weight;
        sum -= source[leaving + column] ?? 0;
      }
      sums[column] = sum;
    }
  }
}

/** A near-Gaussian blur of a square field of heights, which are too fine for 8-bit image filters. */
export function blurred(source: Float32Array, size: number, pixels: number): Float32Array {
  const radius = Math.max(1, Math.round(pixels));
  const scratch = new Float32Array(source.length);
  const result = new Float32Array(source.length);
  boxAcross(source, scratch, size, radius);
  boxDown(scratch, result, size, radius);
  boxAcross(result, scratch, size, radius);
  boxDown(scratch, result, size, radius);
  return result;
}
