import * as kit from '../../kit';
import { BONE } from '../../rig/trunk';

/** A place seen from the side. */
type Spot = readonly [y: number, z: number];

const TRUNK_LENGTH = 0.48;
const STANDING_ANKLE = 0.082;

/** A straight body that tips about its flat feet. Give it `elbows` or a `pitch`. */
export const leaning = (halfWidth = 0.12): kit.Pose => ({
  pin: 'ankles',
  at: [0, STANDING_ANKLE, 0],
  legs: { at: [halfWidth, 0, 0.135], toeOut: 4 },
});

/** The left foot a step ahead of the right, to brace against a pull. */
export const staggered: kit.Pose = {
  at: [0, 0.9, 0],
  pitch: 8,
  knees: 8,
  legL: { at: [0.13, 0, 0.36] },
  legR: { at: [-0.13, 0, -0.2], heel: 12 },
};

/** The hips and pitch that put the shoulders at a spot, with the hips `radius` from a pivot. */
export function folded(pivot: Spot, radius: number, shoulders: Spot): kit.Pose {
  const [rise, run] = [shoulders[0] - pivot[0], shoulders[1] - pivot[1]];
  const span = Math.hypot(rise, run);
  const opening = Math.acos((radius ** 2 + span ** 2 - TRUNK_LENGTH ** 2) / (2 * radius * span));
  const slope = Math.atan2(rise, run) + opening;
  const [y, z] = [pivot[0] + radius * Math.sin(slope), pivot[1] + radius * Math.cos(slope)];
  return { at: [0, y, z], pitch: (Math.atan2(shoulders[1] - z, shoulders[0] - y) * 180) / Math.PI };
}

/** Takes the shoulders between two spots as the raised hips swing about the ankles or knees. */
export function foldedRep(
  pivot: { ankles: Spot } | { knees: Spot },
  from: Spot,
  to: Spot,
): kit.Key[] {
  const withShouldersAt = (shoulders: Spot): kit.Pose =>
    'ankles' in pivot
      ? folded(pivot.ankles, BONE.thigh + BONE.shin, shoulders)
      : folded(pivot.knees, BONE.thigh, shoulders);
  const halfway = withShouldersAt([(from[0] + to[0]) / 2, (from[1] + to[1]) / 2]);
  return kit.rep(withShouldersAt(from), withShouldersAt(to), { out: 1.3, via: [halfway] });
}

export const arms = (arm: kit.Arm): kit.Pose => ({ arms: arm });
export const leftArm = (arm: kit.Arm): kit.Pose => ({ armL: arm });
export const handsAt = (...at: kit.Vec3): kit.Pose => ({ arms: { at } });

/** On the back with the knees bent and both hands closed round a weight. */
export const lyingWithWeights = kit.pose(
  kit.hookLying,
  arms({ plane: 0, turn: 0, wrist: 0, curl: 1 }),
);

export const bandUnderFeet = kit.band(
  'handL',
  kit.on('footL', [0.05, 0, 0]),
  kit.on('footR', [-0.05, 0, 0]),
  'handR',
);

/** From hand to hand across the shoulder blades, `height` above the shoulders. */
export function bandRoundBack(halfWidth: number, height: number): kit.Prop {
  const half = (side: number): kit.Point[] => [
    kit.on('chest', [side * halfWidth, height, -0.045]),
    kit.on('chest', [side * 0.1, height, -0.112]),
  ];
  return kit.band('handL', ...half(1), ...half(-1).reverse(), 'handR');
}

export const anchoredBand = (anchor: kit.Vec3): kit.Prop[] => [
  kit.doorAnchor(anchor),
  kit.band('handL', anchor, 'handR'),
];

export const cushion = (z: number, height = 0.04): kit.Prop =>
  kit.box([0, height / 2, z], [0.24, height, 0.2], 'cloth');
