import type { Muscle } from '#domain';
import { Quaternion } from '../three';
import { type Mesh, PAINT_SIZE } from '../render/mesh';
import type { Skeleton } from '../rig/animation';
import { itemAt, lerp, ramp, type Vec3 } from '../rig/space';
import { BIND_POSE, bonesOf } from './bones';
import { BONES_PER_VERTEX, type Figure, TISSUES } from './figure';

const read = (buffer: Float32Array, index: number): number => buffer[index] as number;

/** The app's teal, in linear RGB. */
const WORKING: Vec3 = [0, 0.6, 0.46];
const HELPING: Vec3 = [0.03, 0.33, 0.28];
const HELPER_STRENGTH = 0.55;
const BIND_BONES = [...bonesOf(BIND_POSE).values()];

/** How far inside the given muscles a vertex is, from 0 to 1. */
function coverage(figure: Figure, vertex: number, chosen: boolean[]): number {
  let [inside, outside] = [1, 1];
  chosen.forEach((isChosen, tissue) => {
    const distance = read(figure.tissues, vertex * TISSUES.length + tissue);
    if (isChosen) inside = Math.min(inside, distance);
    else outside = Math.min(outside, distance);
  });
  return ramp(outside - inside, -0.008, 0.003);
}

/** The figure's colours with its muscles lit, through clothes too. */
export function litPaint(figure: Figure, muscles: Muscle[], helpers: Muscle[]): Float32Array {
  const [working, helping] = [muscles, helpers].map((list) =>
    TISSUES.map((tissue) => tissue !== undefined && list.includes(tissue)),
  );
  const paint = figure.paint.slice();
  figure.openness.forEach((openness, vertex) => {
    const main = coverage(figure, vertex, working ?? []);
    const minor = coverage(figure, vertex, helping ?? []) * HELPER_STRENGTH;
    for (let channel = 0; channel < 6; channel++) {
      const index = vertex * PAINT_SIZE + channel;
      const base = read(paint, index);
      const teal = itemAt(WORKING, channel % 3) * (0.8 + 0.4 * base);
      const colour = lerp(lerp(base, itemAt(HELPING, channel % 3), minor), teal, main);
      paint[index] = colour * (0.4 + 0.6 * openness);
    }
  });
  return paint;
}

/** Each bone's move from the bind pose, as a dual quaternion of eight values. */
function boneMoves(skeleton: Skeleton): Float32Array {
  const moves = [...bonesOf(skeleton).values()].flatMap((bone, index) => {
    const bind = itemAt(BIND_BONES, index);
    const real = bone.rotation.clone().multiply(bind.rotation.clone().invert());
    const shift = bone.origin.clone().sub(bind.origin.clone().applyQuaternion(real));
    const dual = new Quaternion(shift.x / 2, shift.y / 2, shift.z / 2, 0).multiply(real);
    return [real.x, real.y, real.z, real.w, dual.x, dual.y, dual.z, dual.w];
  });
  return Float32Array.from(moves);
}

function blendMoves(
  figure: Figure,
  vertex: number,
  moves: Float32Array,
  blend: Float32Array,
): void {
  const slot = vertex * BONES_PER_VERTEX;
  const lead = (figure.bones[slot] ?? 0) * 8;
  for (let part = 0; part < 8; part++)
    blend[part] = read(moves, lead + part) * read(figure.weights, slot);
  for (let rank = 1; rank < BONES_PER_VERTEX; rank++) {
    const weight = read(figure.weights, slot + rank);
    if (weight === 0) return;
    const move = (figure.bones[slot + rank] ?? 0) * 8;
    let agreement = 0;
    for (let part = 0; part < 4; part++)
      agreement += read(moves, move + part) * read(moves, lead + part);
    const signed = agreement < 0 ? -weight : weight;
    for (let part = 0; part < 8; part++)
      blend[part] = read(blend, part) + read(moves, move + part) * signed;
  }
}

/** Writes the vector at `at`, turned by the blend and moved by `shift` times its translation. */
function transform(
  source: Float32Array,
  target: Float32Array,
  at: number,
  blend: Float32Array,
  shift: number,
): void {
  const qx = read(blend, 0),
    qy = read(blend, 1),
    qz = read(blend, 2),
    qw = read(blend, 3);
  const x = read(source, at),
    y = read(source, at + 1),
    z = read(source, at + 2);
  const scale = 2 / (qx * qx + qy * qy + qz * qz + qw * qw);
  const tx = qy * z - qz * y + qw * x + shift * read(blend, 4);
  const ty = qz * x - qx * z + qw * y + shift * read(blend, 5);
  const tz = qx * y - qy * x + qw * z + shift * read(blend, 6);
  const dw = read(blend, 7);
  target[at] = x + scale * (qy * tz - qz * ty + shift * (qw * read(blend, 4) - dw * qx));
  target[at + 1] = y + scale * (qz * tx - qx * tz + shift * (qw * read(blend, 5) - dw * qy));
  target[at + 2] = z + scale * (qx * ty - qy * tx + shift * (qw * read(blend, 6) - dw * qz));
}

/** Dual-quaternion skinning, which keeps a bent joint's volume. */
export function skin(figure: Figure, paint: Float32Array, skeleton: Skeleton): Mesh {
  const moves = boneMoves(skeleton);
  const positions = new Float32Array(figure.positions.length);
  const normals = new Float32Array(figure.positions.length);
  const blend = new Float32Array(8);
  for (let vertex = 0; vertex < figure.openness.length; vertex++) {
    blendMoves(figure, vertex, moves, blend);
    transform(figure.positions, positions, vertex * 3, blend, 1);
    transform(figure.normals, normals, vertex * 3, blend, 0);
  }
  return { positions, normals, paint, triangles: figure.triangles, gloss: 0.05 };
}
