import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { MUSCLES } from '#domain';
import type { Vector3 } from '../three';
import { CACHE_DIR, sourceDigest } from '../sources';
import type { FigureName } from './anatomy';
import { BIND_POSE, bonesOf } from './bones';
import { type Part, partsOf } from './parts';
import { meshOf } from './surface';

export const BONES_PER_VERTEX = 4;
/** Each muscle, then everything that is no muscle. */
export const TISSUES = [...MUSCLES, undefined];
const FAR = 0.05;

/** A figure in its bind pose, as flat lists with a fixed number of values a vertex. */
export interface Figure {
  positions: Float32Array;
  normals: Float32Array;
  openness: Float32Array;
  /** Under RGB, over RGB and the edge between them. */
  paint: Float32Array;
  bones: Uint8Array;
  weights: Float32Array;
  /** The distance to each of `TISSUES`. */
  tissues: Float32Array;
  triangles: Uint32Array;
}

function tissueDistances(part: Part, { x, y, z }: Vector3): number[] {
  const nearest = TISSUES.map(() => FAR);
  for (const shape of part.shapes) {
    const index = TISSUES.indexOf(shape.muscle);
    nearest[index] = Math.min(nearest[index] ?? FAR, shape.distance(x, y, z));
  }
  return nearest;
}

function strongestBones(part: Part, point: Vector3): [string, number][] {
  const ranked = Object.entries(part.weights(point)).sort((first, second) => second[1] - first[1]);
  return Array.from({ length: BONES_PER_VERTEX }, (_, rank) => ranked[rank] ?? ['hips', 0]);
}

function build(name: FigureName): Figure {
  const boneNames = [...bonesOf(BIND_POSE).keys()];
  const meshes = partsOf(name).map((part) => ({ part, ...meshOf(part.shapes, part.cell) }));
  const vertices = meshes.flatMap(({ part, points }) =>
    points.map((point) => ({ ...point, part, bones: strongestBones(part, point.position) })),
  );
  let first = 0;
  const triangles = meshes.flatMap((mesh) => {
    const shifted = mesh.triangles.map((index) => index + first);
    first += mesh.points.length;
    return shifted;
  });
  const gather = (values: (vertex: (typeof vertices)[number]) => number[]): Float32Array =>
    Float32Array.from(vertices.flatMap(values));
  return {
    positions: gather(({ position }) => position.toArray()),
    normals: gather(({ normal }) => normal.toArray()),
    openness: gather(({ openness }) => [openness]),
    paint: gather(({ part, position }) => {
      const { under, over, edge } = part.paint(position);
      return [...under, ...over, edge];
    }),
    bones: Uint8Array.from(gather(({ bones }) => bones.map(([bone]) => boneNames.indexOf(bone)))),
    weights: gather(({ bones }) => bones.map(([, weight]) => weight)),
    tissues: gather(({ part, position }) => tissueDistances(part, position)),
    triangles: Uint32Array.from(triangles),
  };
}

const loaded = new Map<FigureName, Figure>();

/** Meshing takes seconds, so a figure is kept on disk until its code changes. */
export function loadFigure(name: FigureName): Figure {
  const known = loaded.get(name);
  if (known) return known;
  const file = path.join(CACHE_DIR, `${name}-${sourceDigest('figure', 'rig')}.bin`);
  if (!existsSync(file)) {
    mkdirSync(CACHE_DIR, { recursive: true });
    writeFileSync(`${file}.${process.pid}`, serialize(build(name)));
    renameSync(`${file}.${process.pid}`, file);
  }
  const figure = deserialize(readFileSync(file)) as Figure;
  loaded.set(name, figure);
  return figure;
}
