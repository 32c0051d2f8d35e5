import { type Key, mirror, type Pose } from '../rig/pose';

interface Tempo {
  /** Seconds to the far position, spent there, back, and spent at the start. */
  out?: number;
  pause?: number;
  back?: number;
  rest?: number;
  /** Poses passed through on the way, and again in reverse on the way back. */
  via?: Pose[];
}

/** One repetition: from the start to the far position and back. */
export function rep(start: Pose, far: Pose, tempo: Tempo = {}): Key[] {
  const { out = 1.2, pause = 0.2, back = out, rest = 0.3, via = [] } = tempo;
  const travel = (seconds: number, poses: Pose[]): Key[] =>
    poses.map((each) => [seconds / poses.length, each]);
  const keys: Key[] = [
    ...travel(out, [...via, far]),
    [pause, far],
    ...travel(back, [...[...via].reverse(), start]),
    [rest, start],
  ];
  return keys.filter(([seconds]) => seconds > 0);
}

/** The keys, then the same on the other side. The base pose must be symmetrical. */
export const alternate = (keys: Key[]): Key[] => [
  ...keys,
  ...keys.map(([seconds, each, stop]): Key => [seconds, mirror(each), stop]),
];

/** A held position that breathes, or sways to `deeper`. */
export const hold = (deeper: Pose = { flex: -1.5, nod: -2 }): Key[] => [
  [1.5, deeper],
  [1.5, {}],
];

/** A steady loop through the pose at each angle of a circle, in radians. */
export function cycle(seconds: number, poseAt: (angle: number) => Pose, steps = 12): Key[] {
  return Array.from({ length: steps }, (_, index) => [
    seconds / steps,
    poseAt((2 * Math.PI * (index + 1)) / steps),
  ]);
}
