import type { Vector3 } from '../three';
import type { Frame } from '../rig/space';
import { bearing, facing, project, type View } from './camera';
import type { Mesh } from './mesh';
import { Raster } from './raster';

const read = (buffer: Float32Array, index: number): number => buffer[index] as number;
const SIZE = 256;
const LENS = { halfWidth: 1.6, perspective: false };
const BLUR = 2;

function between(map: Float32Array, x: number, y: number): number {
  if (!(x > 1 && y > 1 && x < SIZE - 2 && y < SIZE - 2)) return 0;
  const column = (x - 0.5) | 0;
  const row = (y - 0.5) | 0;
  const across = x - 0.5 - column;
  const down = y - 0.5 - row;
  const at = row * SIZE + column;
  const upper = read(map, at) * (1 - across) + read(map, at + 1) * across;
  const lower = read(map, at + SIZE) * (1 - across) + read(map, at + SIZE + 1) * across;
  return upper * (1 - down) + lower * down;
}

function blur(source: Float32Array, target: Float32Array, stride: number): void {
  const reach = BLUR * stride;
  for (let at = reach; at < source.length - reach; at++) {
    let sum = 0;
    for (let tap = at - reach; tap <= at + reach; tap += stride) sum += read(source, tap);
    target[at] = sum / (2 * BLUR + 1);
  }
}

/** The scene as the key light sees it. */
export class Shadows {
  private readonly depth = new Raster(SIZE);
  private readonly silhouette = new Float32Array(SIZE * SIZE);
  private readonly scratch = new Float32Array(SIZE * SIZE);
  private readonly light: Frame;

  constructor(view: View, centre: Vector3) {
    // The origin lies beyond the scene, so that everything has a positive nearness.
    this.light = facing(view, centre.clone().addScaledVector(bearing(view), -10));
  }

  locate(positions: Float32Array): Float32Array {
    return project(positions, this.light, SIZE, LENS);
  }

  cast(meshes: Mesh[]): void {
    this.depth.clear();
    for (const mesh of meshes) {
      if (!mesh.scenery) this.depth.draw(this.locate(mesh.positions), mesh.triangles);
    }
    const { nearness } = this.depth;
    for (let at = 0; at < nearness.length; at++)
      this.silhouette[at] = read(nearness, at) > 0 ? 1 : 0;
    blur(this.silhouette, this.scratch, 1);
    blur(this.scratch, this.silhouette, SIZE);
  }

  /** How shaded a located point of the floor is, from 0 to 1. */
  onFloor(x: number, y: number): number {
    return between(this.silhouette, x, y);
  }

  /** How shaded a located point of a surface is, from 0 to 1, filtered over 3 × 3 texels. */
  onSurface(x: number, y: number, nearness: number): number {
    if (!(x > 2 && y > 2 && x < SIZE - 2 && y < SIZE - 2)) return 0;
    let shade = 0;
    let total = 0;
    for (let row = (y | 0) - 1; row <= (y | 0) + 1; row++) {
      for (let column = (x | 0) - 1; column <= (x | 0) + 1; column++) {
        const weight = (1.5 - Math.abs(column + 0.5 - x)) * (1.5 - Math.abs(row + 0.5 - y));
        const gap = read(this.depth.nearness, row * SIZE + column) - nearness;
        total += weight;
        if (gap > 0.035) shade += weight * Math.min(1, (gap - 0.035) * 20);
      }
    }
    return shade / total;
  }
}
