import { Box3, Vector3 } from '../three';
import { clamp, itemAt } from '../rig/space';
import { type Field, type Shape, unionOf } from './shapes';

export interface SurfacePoint {
  position: Vector3;
  normal: Vector3;
  /** 1 in the open, less in a crease. */
  openness: number;
}

const BLOCK = 4;
const CORNERS = [0, 1, 2, 3, 4, 5, 6, 7].map(
  (bits) => new Vector3(bits & 1, (bits >> 1) & 1, bits >> 2),
);
const EDGES = CORNERS.flatMap((_, corner) =>
  [1, 2, 4].filter((bit) => !(corner & bit)).map((bit) => [corner, corner | bit] as const),
);

const valueAt = (field: Field, point: Vector3): number => field(point.x, point.y, point.z);

function gradient(field: Field, { x, y, z }: Vector3, step: number): Vector3 {
  return new Vector3(
    field(x + step, y, z) - field(x - step, y, z),
    field(x, y + step, z) - field(x, y - step, z),
    field(x, y, z + step) - field(x, y, z - step),
  ).normalize();
}

function settle(field: Field, position: Vector3, cell: number): SurfacePoint {
  const normal = gradient(field, position, cell * 0.55);
  position.addScaledVector(normal, -clamp(valueAt(field, position), -cell / 2, cell / 2));
  const clearance = valueAt(field, position.clone().addScaledVector(normal, 0.025));
  return { position, normal, openness: clamp(clearance / 0.023, 0, 1) };
}

/** The mean of the points where the surface crosses a cell's edges. */
function crossing(values: number[]): Vector3 | undefined {
  const sum = new Vector3();
  let count = 0;
  for (const [from, to] of EDGES) {
    const [start, end] = [itemAt(values, from), itemAt(values, to)];
    if (start < 0 === end < 0) continue;
    sum.add(
      itemAt(CORNERS, from)
        .clone()
        .lerp(itemAt(CORNERS, to), start / (start - end)),
    );
    count++;
  }
  return count > 0 ? sum.divideScalar(count) : undefined;
}

function* gridOf(size: Vector3, step: number): Generator<Vector3> {
  for (let z = 0; z < size.z; z += step)
    for (let y = 0; y < size.y; y += step)
      for (let x = 0; x < size.x; x += step) yield new Vector3(x, y, z);
}

/** Meshes the union of the shapes by surface nets, visiting only blocks near the surface. */
export function meshOf(
  shapes: Shape[],
  cell: number,
): { points: SurfacePoint[]; triangles: number[] } {
  const bounds = new Box3();
  for (const { centre, radius } of shapes) {
    bounds.union(new Box3(centre.clone(), centre.clone()).expandByScalar(radius + 0.02));
  }
  const size = bounds.getSize(new Vector3()).divideScalar(cell).ceil();
  const strides = new Vector3(1, size.x + BLOCK + 1, (size.x + BLOCK + 1) * (size.y + BLOCK + 1));
  const place = (index: Vector3): Vector3 => index.clone().multiplyScalar(cell).add(bounds.min);
  const samples = new Map<number, number>();
  const vertexOfCell = new Map<number, number>();
  const points: SurfacePoint[] = [];

  for (const block of gridOf(size, BLOCK)) {
    const middle = place(block.clone().addScalar(BLOCK / 2));
    const reach = BLOCK * cell * 1.5;
    const near = shapes.filter((shape) => valueAt(shape.distance, middle) < reach + 0.06);
    const field = unionOf(near);
    if (Math.abs(valueAt(field, middle)) > reach) continue;
    for (const index of gridOf(new Vector3().setScalar(BLOCK), 1)) {
      index.add(block);
      const values = CORNERS.map((corner) => {
        const key = index.dot(strides) + corner.dot(strides);
        const value = samples.get(key) ?? valueAt(field, place(index.clone().add(corner)));
        samples.set(key, value);
        return value;
      });
      const offset = crossing(values);
      if (!offset) continue;
      vertexOfCell.set(index.dot(strides), points.length);
      points.push(settle(field, place(offset.add(index)), cell));
    }
  }
  return { points, triangles: stitch(vertexOfCell, samples, strides.toArray()) };
}

function stitch(
  vertexOfCell: Map<number, number>,
  samples: Map<number, number>,
  strides: number[],
): number[] {
  const triangles: number[] = [];
  const inside = (key: number): boolean => (samples.get(key) ?? 1) < 0;
  for (const [key, own] of vertexOfCell) {
    strides.forEach((stride, axis) => {
      if (inside(key) === inside(key + stride)) return;
      const [first, second] = [itemAt(strides, (axis + 1) % 3), itemAt(strides, (axis + 2) % 3)];
      const [beside, opposite, below] = [first, first + second, second].map((step) =>
        vertexOfCell.get(key - step),
      );
      if (beside === undefined || opposite === undefined || below === undefined) return;
      if (inside(key)) triangles.push(own, beside, opposite, own, opposite, below);
      else triangles.push(own, opposite, beside, own, below, opposite);
    });
  }
  return triangles;
}
