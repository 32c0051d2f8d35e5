import type { Vector3 } from '../three';
import type { SolvedArm, SolvedLeg } from '../rig/animation';
import { BALL } from '../rig/leg';
import { lerp, ramp, type Vec3 } from '../rig/space';
import { BONE, HIP_HALF_WIDTH } from '../rig/trunk';
import * as anatomy from './anatomy';
import { BIND_POSE, KNUCKLES } from './bones';
import type { Shape } from './shapes';

/** Two colours that meet where `edge` is 0; `over` shows where it is positive. */
export interface Paint {
  under: Vec3;
  over: Vec3;
  edge: number;
}
type Weights = Record<string, number>;

export interface Part {
  shapes: Shape[];
  /** The size of a mesh cell. */
  cell: number;
  weights(point: Vector3): Weights;
  paint(point: Vector3): Paint;
}

// Linear RGB.
const SKIN: Vec3 = [0.5, 0.495, 0.5];
const TOP: Vec3 = [0.125, 0.15, 0.2];
const BOTTOMS: Vec3 = [0.045, 0.053, 0.072];
const HAIR: Vec3 = [0.045, 0.042, 0.046];
const SOLE: Vec3 = [0.75, 0.76, 0.78];
const plain = (colour: Vec3) => (): Paint => ({ under: colour, over: colour, edge: -1 });

/** Hands each bone its share of what the bones before it hold. */
function handOver(first: string, ...steps: [bone: string, share: number][]): Weights {
  const weights: Weights = { [first]: 1 };
  for (const [bone, share] of steps) {
    for (const [name, weight] of Object.entries(weights)) weights[name] = weight * (1 - share);
    weights[bone] = share;
  }
  return weights;
}

function bodyWeights(point: Vector3): Weights {
  const { x, y, z } = BIND_POSE.hips.toLocal(point);
  const side = x >= 0 ? 1 : -1;
  const across = Math.abs(x);
  // The hip folds along the groin in front, and over the whole buttock behind.
  const fold = lerp(0.115, 0.06, ramp(z, -0.06, 0.05));
  const belowGroin = -y - 0.015 + 0.45 * (across - HIP_HALF_WIDTH);
  const offCentre = Math.max(ramp(across, -0.03, 0.045), ramp(y, -0.09, -0.14));
  return handOver(
    'hips',
    ['waist', ramp(y, 0.05, 0.2)],
    ['ribs', ramp(y, 0.19, 0.36)],
    [`girdle:${side}`, ramp(across, 0.04, 0.16) * ramp(y, 0.32, 0.47)],
    ['neck', ramp(y, 0.51, 0.58) * ramp(across, 0.1, 0.055)],
    ['head', ramp(y, 0.58, 0.65)],
    [`thigh:${side}`, ramp(belowGroin, -fold, fold) * offCentre],
    [`shin:${side}`, ramp(-y, BONE.thigh - 0.05, BONE.thigh + 0.045)],
  );
}

function bodyPaint(figure: anatomy.FigureName, point: Vector3): Paint {
  const { x, y, z } = BIND_POSE.hips.toLocal(point);
  const female = figure === 'female';
  const waistband = (female ? 0.15 : 0.075) - y;
  if (y < 0) return { under: SKIN, over: BOTTOMS, edge: y + (female ? 0.73 : 0.31) };
  if (y < 0.2) return { under: female ? SKIN : TOP, over: BOTTOMS, edge: waistband };

  const scoop = lerp(0.07, female ? 0.115 : 0.09, ramp(z, -0.04, 0.04));
  const neckline = (Math.hypot(x / 0.072, Math.min(0, y - 0.57) / scoop) - 1) * 0.07;
  const armhole =
    (Math.hypot((Math.abs(x) - 0.2) / 0.082, Math.min(0, y - 0.5) / 0.135) - 1) * 0.08;
  const covered = Math.min(neckline, armhole, female ? y - 0.265 : 1);
  return female
    ? { under: SKIN, over: TOP, edge: covered }
    : { under: TOP, over: SKIN, edge: -covered };
}

function armParts(figure: anatomy.FigureName, arm: SolvedArm): Part[] {
  const bone = (name: string): string => `${name}:${arm.side}`;
  const handWeights = (point: Vector3): Weights => {
    const { x, y } = arm.end.toLocal(point);
    const thumb =
      ramp(-arm.side * x - 0.25 * Math.max(0, y - 0.03), 0.018, 0.03) * ramp(y, 0.115, 0.105);
    const fingers = KNUCKLES.map((joint, index): [string, number] => [
      bone(`finger${index}`),
      ramp(y, joint - 0.01, joint + 0.01),
    ]);
    return handOver(bone('hand'), ...fingers, [bone('thumb'), thumb]);
  };
  const armWeights = (point: Vector3): Weights =>
    handOver(bone('upperArm'), [bone('forearm'), ramp(arm.lower.toLocal(point).y, 0.035, -0.035)]);
  return [
    {
      shapes: anatomy.armShapes(figure, arm),
      cell: 0.009,
      weights: armWeights,
      paint: plain(SKIN),
    },
    {
      shapes: anatomy.handShapes(figure, arm),
      cell: 0.006,
      weights: handWeights,
      paint: plain(SKIN),
    },
  ];
}

function shoe(leg: SolvedLeg): Part {
  return {
    shapes: anatomy.shoeShapes(leg),
    cell: 0.009,
    weights: (point) =>
      handOver(`foot:${leg.side}`, [
        `toes:${leg.side}`,
        ramp(leg.end.toLocal(point).z - BALL[2], -0.025, 0.02),
      ]),
    paint: (point) => ({ under: TOP, over: SOLE, edge: -0.062 - leg.end.toLocal(point).y }),
  };
}

export function partsOf(figure: anatomy.FigureName): Part[] {
  const onHead = (): Weights => ({ head: 1 });
  return [
    {
      shapes: anatomy.bodyShapes(figure),
      cell: 0.0105,
      weights: bodyWeights,
      paint: (point) => bodyPaint(figure, point),
    },
    { shapes: anatomy.faceShapes(figure), cell: 0.0065, weights: onHead, paint: plain(SKIN) },
    { shapes: anatomy.hairShapes(figure), cell: 0.009, weights: onHead, paint: plain(HAIR) },
    ...BIND_POSE.arms.flatMap((arm) => armParts(figure, arm)),
    ...BIND_POSE.legs.map(shoe),
  ];
}
