import {
  BoxGeometry,
  type BufferGeometry,
  LatheGeometry,
  Matrix4,
  SphereGeometry,
  Vector2,
  Vector3,
} from '../three';
import type { Material, Solid } from '../props/solids';
import { type Vec3, vector } from '../rig/space';
import { type Mesh, PAINT_SIZE } from './mesh';

const FINISHES: Record<Material, { colour: Vec3; gloss: number }> = {
  iron: { colour: [0.085, 0.095, 0.118], gloss: 0.16 },
  steel: { colour: [0.42, 0.45, 0.5], gloss: 0.5 },
  frame: { colour: [0.15, 0.165, 0.19], gloss: 0.14 },
  pad: { colour: [0.052, 0.06, 0.074], gloss: 0.03 },
  wood: { colour: [0.2, 0.15, 0.105], gloss: 0.03 },
  wall: { colour: [0.036, 0.039, 0.044], gloss: 0 },
  band: { colour: [0.9, 0.36, 0.06], gloss: 0.05 },
  cloth: { colour: [0.72, 0.6, 0.42], gloss: 0 },
};
/** Light and shadow are worked out at vertices, so large faces are divided this finely. */
const CELL = 0.035;

function rodGeometry([diameter, length]: Vec3): BufferGeometry {
  const [radius, half] = [diameter / 2, length / 2];
  const bevel = Math.min(0.012, radius * 0.3, half * 0.5);
  const rings = Math.ceil(length / 0.12);
  const shaft = Array.from({ length: rings + 1 }, (_, ring) => [
    radius,
    (half - bevel * 1.2) * ((2 * ring) / rings - 1),
  ]);
  const cap = [
    [0, half],
    [radius - bevel * 1.2, half],
    [radius - bevel, half],
    [radius, half - bevel],
  ];
  const profile = [
    ...cap.map(([across, along = 0]) => [across, -along]),
    ...shaft,
    ...cap.reverse(),
  ];
  const sides = radius > 0.04 ? 32 : 10;
  return new LatheGeometry(
    profile.map(([across, along]) => new Vector2(across, along)),
    sides,
  );
}

function boxGeometry(size: Vec3, material: Material): BufferGeometry {
  const corner = Math.min(material === 'pad' ? 0.024 : 0.008, Math.min(...size) * 0.45);
  const cells = vector(size).divideScalar(CELL).ceil();
  // Two extra rows of cells on each axis wrap the rounded edges.
  const geometry = new BoxGeometry(
    cells.x + 2,
    cells.y + 2,
    cells.z + 2,
    cells.x + 2,
    cells.y + 2,
    cells.z + 2,
  );
  const [positions, normals] = [geometry.getAttribute('position'), geometry.getAttribute('normal')];
  const limit = cells.clone().divideScalar(2);
  const cellSize = vector(size)
    .subScalar(2 * corner)
    .divide(cells);
  for (let vertex = 0; vertex < positions.count; vertex++) {
    const point = new Vector3().fromBufferAttribute(positions, vertex);
    const inner = point.clone().clamp(limit.clone().negate(), limit);
    const normal = point.sub(inner).normalize();
    inner.multiply(cellSize).addScaledVector(normal, corner);
    positions.setXYZ(vertex, inner.x, inner.y, inner.z);
    normals.setXYZ(vertex, normal.x, normal.y, normal.z);
  }
  return geometry;
}

function modelOf({ form, size, material }: Solid): Mesh {
  let geometry: BufferGeometry;
  if (form === 'ball')
    geometry = new SphereGeometry(size[0] / 2, ...(size[0] > 0.08 ? [28, 18] : [10, 6]));
  else geometry = form === 'rod' ? rodGeometry(size) : boxGeometry(size, material);
  const { colour, gloss } = FINISHES[material];
  const { array, count } = geometry.getAttribute('position');
  const paint = new Float32Array(count * PAINT_SIZE);
  for (let vertex = 0; vertex < count; vertex++) paint.set(colour, vertex * PAINT_SIZE);
  geometry.normalizeNormals();
  return {
    positions: Float32Array.from(array),
    normals: Float32Array.from(geometry.getAttribute('normal').array),
    triangles: Uint32Array.from(geometry.getIndex()?.array ?? []),
    paint,
    gloss,
    scenery: material === 'wall',
  };
}

function transformed(values: Float32Array, matrix: Matrix4): Float32Array {
  const result = new Float32Array(values.length);
  const point = new Vector3();
  for (let at = 0; at < values.length; at += 3) {
    point.fromArray(values, at).applyMatrix4(matrix).toArray(result, at);
  }
  return result;
}

/** Turns solids into meshes, modelling each size once. */
export function solidMesher(): (solid: Solid) => Mesh {
  const models = new Map<string, Mesh>();
  return (solid) => {
    const key = `${solid.form} ${solid.material} ${solid.size.map((metres) => metres.toFixed(3)).join()}`;
    const model = models.get(key) ?? modelOf(solid);
    models.set(key, model);
    const turn = new Matrix4().makeRotationFromQuaternion(solid.frame.rotation);
    return {
      ...model,
      normals: transformed(model.normals, turn),
      positions: transformed(model.positions, turn.setPosition(solid.frame.origin)),
    };
  };
}
