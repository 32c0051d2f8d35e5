/** Values a vertex in `paint`: under RGB, over RGB, and the signed edge between the two. */
export const PAINT_SIZE = 7;

export interface Mesh {
  positions: Float32Array;
  normals: Float32Array;
  paint: Float32Array;
  triangles: Uint32Array;
  gloss: number;
  /** Scenery casts no shadow and may run out of the picture. */
  scenery?: boolean;
}
