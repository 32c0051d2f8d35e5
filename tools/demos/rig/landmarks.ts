import type { Vector3 } from '../three';
import type { Skeleton } from './animation';
import type { Side } from './space';

/** A ball inside the figure that reaches about to its skin. */
export interface Landmark {
  name: string;
  centre: Vector3;
  radius: number;
}

export const sideName = (side: Side): string => (side === 1 ? 'L' : 'R');

export function landmarksOf({ hips, chest, head, arms, legs }: Skeleton): Landmark[] {
  const mark = (name: string, centre: Vector3, radius: number): Landmark => ({
    name,
    centre,
    radius,
  });
  return [
    mark('hips', hips.origin, 0.1),
    mark('chest', chest.origin, 0.09),
    mark('head', head.point([0, 0.1, 0.008]), 0.088),
    ...arms.flatMap(({ side, upper, lower, end, curl }) => [
      mark(`shoulder${sideName(side)}`, upper.origin, 0.045),
      mark(`elbow${sideName(side)}`, lower.origin, 0.03),
      mark(`wrist${sideName(side)}`, end.origin, 0.019),
      mark(`fingers${sideName(side)}`, end.point([0, 0.15 - 0.06 * curl, 0.02 * curl]), 0.012),
    ]),
    ...legs.flatMap(({ side, lower, end, toes }) => [
      mark(`knee${sideName(side)}`, lower.origin, 0.045),
      mark(`heel${sideName(side)}`, end.point([0, -0.055, -0.03]), 0.027),
      mark(`ball${sideName(side)}`, toes.origin, 0.02),
    ]),
  ];
}

/** How far the landmarks of two poses are apart, summed. */
export function poseDistance(first: Skeleton, second: Skeleton): number {
  const others = landmarksOf(second);
  return landmarksOf(first).reduce(
    (sum, { centre }, index) => sum + centre.distanceTo(others[index]?.centre ?? centre),
    0,
  );
}
