import { Box3, Vector3 } from '../three';
import { loadFigure } from '../figure/figure';
import { litPaint, skin } from '../figure/skin';
import type { Demo } from '../motion';
import { samplesOf, type Skeleton } from '../rig/animation';
import { frameCamera, HALF_FIELD, project } from './camera';
import { Floor } from './floor';
import { keyLightFor, lightsFor, shade } from './lighting';
import type { Mesh } from './mesh';
import { Raster } from './raster';
import { Shadows } from './shadow';
import { solidMesher } from './solid-mesh';

const LENS = { halfWidth: HALF_FIELD, perspective: true };

function outline(meshes: Mesh[]): Vector3[] {
  return meshes.flatMap(({ positions, scenery }) => {
    if (scenery) return [];
    const count = Math.min(400, Math.ceil(positions.length / 60));
    return Array.from({ length: count }, (_, index) =>
      new Vector3().fromArray(positions, Math.floor((index / count) * (positions.length / 3)) * 3),
    );
  });
}

/** Lays the raster over the picture, averaging four samples a pixel. */
function compose(raster: Raster, picture: Buffer): void {
  const { size, nearness, colours, firstColumn, lastColumn } = raster;
  for (let row = 0; row < size; row += 2) {
    const first = Math.min(firstColumn[row] ?? size, firstColumn[row + 1] ?? size) & ~1;
    const last = Math.max(lastColumn[row] ?? -1, lastColumn[row + 1] ?? -1);
    for (let column = first; column <= last; column += 2) {
      let empty = 0;
      let redBlue = 0;
      let green = 0;
      for (let sample = 0; sample < 4; sample++) {
        const at = (row + (sample >> 1)) * size + column + (sample & 1);
        if (nearness[at] === 0) empty++;
        else {
          redBlue += (colours[at] as number) & 0xff00ff;
          green += (colours[at] as number) & 0xff00;
        }
      }
      if (empty === 4) continue;
      const out = ((row * size) / 4 + column / 2) * 3;
      picture[out] = ((redBlue & 0xffff) + empty * (picture[out] as number)) >> 2;
      picture[out + 1] = ((green >> 8) + empty * (picture[out + 1] as number)) >> 2;
      picture[out + 2] = ((redBlue >> 16) + empty * (picture[out + 2] as number)) >> 2;
    }
  }
}

/**
 * Sets up a demo's scene, with the camera framing the given poses (by default, the whole loop).
 * The result draws a pose as square RGB pixels.
 */
export function stageFor(
  demo: Demo,
  size: number,
  framed?: Skeleton[],
): (skeleton: Skeleton) => Buffer {
  const { exercise, motion, props, animation } = demo;
  const figure = loadFigure(demo.figure);
  const paint = litPaint(figure, exercise.muscles, exercise.helperMuscles);
  const meshOf = solidMesher();
  const meshesAt = (skeleton: Skeleton): Mesh[] => [
    skin(figure, paint, skeleton),
    ...props.flatMap((prop) => prop.solids(skeleton)).map(meshOf),
  ];

  const poses = framed ?? [...samplesOf(animation, 8), ...animation.keyTimes.map(animation.at)];
  const points = poses.flatMap((skeleton) => outline(meshesAt(skeleton)));
  const centre = new Box3().setFromPoints(points).getCenter(new Vector3());
  const camera = frameCamera(motion.view, points);
  const lights = lightsFor(motion.view);
  const shadows = new Shadows(keyLightFor(motion.view), centre);
  const floor = new Floor(size, camera, centre, shadows, props.find((prop) => prop.mat)?.mat);
  const raster = new Raster(size * 2);

  return (skeleton) => {
    const meshes = meshesAt(skeleton);
    shadows.cast(meshes);
    raster.clear();
    for (const mesh of meshes) {
      const projected = project(mesh.positions, camera, raster.size, LENS);
      raster.draw(projected, mesh.triangles, shade(mesh, lights, shadows));
    }
    const picture = floor.paint();
    compose(raster, picture);
    return picture;
  };
}
