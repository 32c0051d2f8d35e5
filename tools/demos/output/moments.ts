import type { Demo } from '../motion';
import { poseDistance } from '../rig/landmarks';
import { looped } from '../rig/spline';

/** The key time whose pose differs most from the nearest of those at the given times. */
export function mostDifferent(
  { animation }: Demo,
  times: number[],
): { time: number; distance: number } {
  const known = times.map(animation.at);
  const candidates = animation.keyTimes.map((time) => ({
    time,
    distance: Math.min(...known.map((skeleton) => poseDistance(skeleton, animation.at(time)))),
  }));
  return candidates.reduce((best, next) => (next.distance > best.distance + 0.01 ? next : best));
}

export function posterTime(demo: Demo): number {
  const { poster } = demo.motion;
  return poster === undefined
    ? mostDifferent(demo, [0]).time
    : looped(demo.animation.keyTimes, poster);
}
