import * as kit from '../../kit';
import { animate } from '../../rig/animation';
import { BALL } from '../../rig/leg';
import { degToRad, type Frame, radToDeg } from '../../rig/space';

type Bone = `${'thigh' | 'shin'}${'L' | 'R'}`;
const TRUNK_LENGTH = 0.48;

function frameOf(body: kit.Pose, bone: Bone): Frame {
  const { legs } = animate(body, [[1, {}]]).at(0);
  const leg = legs[bone.endsWith('L') ? 0 : 1];
  return bone.startsWith('thigh') ? leg.upper : leg.lower;
}

/** A point on a leg. The offset starts at the bone's top: -Y runs down it and +Z is its front. */
export const spotOn = (body: kit.Pose, bone: Bone, offset: kit.Vec3): kit.Vec3 =>
  frameOf(body, bone).point(offset).toArray();

export type Grasp = [bone: Bone, offset: kit.Vec3, pole?: kit.Arm['pole']];

function handOn(body: kit.Pose, [bone, offset, pole]: Grasp): kit.Arm {
  const frame = frameOf(body, bone);
  const palm = frame.direction([-offset[0], 0, -offset[2]]).normalize().toArray();
  return { in: 'world', at: frame.point(offset).toArray(), palm, pole, curl: 0.4 };
}

/** A whole pose with one or both hands laid on its legs. */
export const holding = (body: kit.Pose, left: Grasp, right?: Grasp): kit.Pose =>
  kit.pose(body, { armL: handOn(body, left), armR: right && handOn(body, right) });

/** The weight over the right foot, so that the left can leave the floor. */
export const onRightFoot: kit.Pose = { at: [-0.06, 0.93, 0], knees: 6 };

/** The left heel a step ahead on a straight leg, sitting back over the right. */
export const heelAhead = (back: number, pitch: number): kit.Pose => ({
  at: [-0.02, 0.8, -back],
  knees: 2,
  pitch,
  nod: -pitch * 0.2,
  legL: { at: [0.11, 0, 0.54], heel: -28, toeOut: 0 },
});

/** From `standing`: the shoulders at this height and z, and the hips piked on legs of this length. */
export function piked(height: number, z: number, heel: number, leg = 0.845): kit.Pose {
  const [sine, cosine] = [Math.sin(degToRad(heel)), Math.cos(degToRad(heel))];
  const rise = height - (0.02 - BALL[1] * cosine + BALL[2] * sine);
  const run = z - (BALL[2] * (1 - cosine) - BALL[1] * sine);
  const span = Math.hypot(rise, run);
  const atShoulders = (span ** 2 + TRUNK_LENGTH ** 2 - leg ** 2) / (2 * span * TRUNK_LENGTH);
  const pitch = radToDeg(Math.atan2(run, rise) + Math.acos(Math.min(1, atShoulders)));
  return { pin: 'shoulders', at: [0, height, z], pitch, legs: { heel } };
}

/** Eases into a stretch, stays there and eases off. */
export const settle = (light: kit.Pose, deep: kit.Pose): kit.Key[] =>
  kit.rep(light, deep, { out: 1.3, pause: 2.4, back: 1, rest: 0.1 });

/** The keys, then the same path backwards. The last key is where it turns round. */
export function andReverse(keys: kit.Key[], start: kit.Pose): kit.Key[] {
  const earlier = [start, ...keys.map(([, each]) => each)];
  return [
    ...keys,
    ...keys.map(([seconds], index): kit.Key => [seconds, earlier[index] ?? start]).reverse(),
  ];
}
