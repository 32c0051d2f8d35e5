import type { Solid } from '../props/solids';
import type { Skeleton } from '../rig/animation';
import { sideName } from '../rig/landmarks';
import { GIVE } from '../rig/limb';
import { type Frame, itemAt, radToDeg, type Vec3, vector } from '../rig/space';
import { Line3, Vector3 } from '../three';
import { centimetres, type Instant, type Reading, type Rule } from './rule';

const CARRIED = new Set<string | undefined>(['dumbbells', 'kettlebell', 'barbell', 'band']);

function distanceToSolid({ frame, size, form }: Solid, point: Vector3): number {
  const local = frame.toLocal(point);
  if (form === 'ball') return local.length() - size[0] / 2;
  if (form === 'rod') local.set(Math.hypot(local.x, local.z), local.y, 0);
  const beyond = local
    .set(Math.abs(local.x), Math.abs(local.y), Math.abs(local.z))
    .sub(vector(size).divideScalar(2));
  return Math.min(0, Math.max(beyond.x, beyond.y, beyond.z)) + beyond.max(new Vector3()).length();
}

/** How deep a point lies in the trunk, head or legs. */
function depthInBody({ hips, waist, ribs, head, legs }: Skeleton, point: Vector3): number {
  const inMass = (frame: Frame, height: number, radii: Vec3): number =>
    (1 -
      frame
        .toLocal(point)
        .sub(new Vector3(0, height, 0))
        .divide(vector(radii))
        .length()) *
    radii[2];
  const inBone = (from: Frame, to: Frame, thick: number, thin: number): number => {
    const bone = new Line3(from.origin, to.origin);
    const share = bone.closestPointToPointParameter(point, true);
    return thick + (thin - thick) * share - bone.at(share, new Vector3()).distanceTo(point);
  };
  return Math.max(
    inMass(hips, 0.02, [0.15, 0.12, 0.1]),
    inMass(waist, 0.04, [0.12, 0.16, 0.09]),
    inMass(ribs, 0.1, [0.145, 0.17, 0.115]),
    inMass(head, 0.09, [0.075, 0.105, 0.095]),
    ...legs.flatMap(({ upper, lower, end }) => [
      inBone(upper, lower, 0.088, 0.052),
      inBone(lower, end, 0.046, 0.03),
    ]),
  );
}

function eachLimb(
  { skeleton }: Instant,
  amount: (limb: Skeleton['arms' | 'legs'][number]) => number,
): Reading[] {
  return [
    ...skeleton.arms.map((arm): Reading => [`arm${sideName(arm.side)}`, amount(arm)]),
    ...skeleton.legs.map((leg): Reading => [`leg${sideName(leg.side)}`, amount(leg)]),
  ];
}

function gapToSupport({ demo, skeleton, landmarks }: Instant): Reading[] {
  const overFloor = Math.min(...landmarks.map(({ centre, radius }) => centre.y - radius));
  if (skeleton.airborne || overFloor < 0.02) return [];
  const supports = demo.props.filter(({ equipment }) => !CARRIED.has(equipment));
  const solids = supports.flatMap((prop) => prop.solids(skeleton));
  const gaps = landmarks.flatMap(({ centre, radius }) =>
    solids.map((solid) => distanceToSolid(solid, centre) - radius),
  );
  return [['the figure', centimetres(Math.min(overFloor, ...gaps))]];
}

function skid({ skeleton, before }: Instant): Reading[] {
  return skeleton.legs.flatMap((leg, index): Reading[] => {
    const earlier = itemAt(before.skeleton.legs, index);
    const standsOn = (foot: typeof leg): boolean =>
      foot.toes.origin.y < 0.0225 && foot.toes.direction([0, 1, 0]).y > 0.9;
    if (leg.slides || !standsOn(leg) || !standsOn(earlier)) return [];
    return [
      [`leg${sideName(leg.side)}`, centimetres(leg.toes.origin.distanceTo(earlier.toes.origin))],
    ];
  });
}

function jerk({ landmarks, before, after }: Instant): Reading[] {
  if (before.skeleton.airborne || after.skeleton.airborne) return [];
  return landmarks.map(({ name, centre }, index) => {
    const expected = itemAt(before.landmarks, index)
      .centre.clone()
      .lerp(itemAt(after.landmarks, index).centre, 0.5);
    return [name, centimetres(2 * centre.distanceTo(expected))];
  });
}

function barDepth({ demo, skeleton }: Instant): Reading[] {
  return demo.props.flatMap((prop) => {
    const ends = prop.bar?.(skeleton);
    if (!ends) return [];
    return Array.from({ length: 17 }, (_, step): Reading => [
      'the bar',
      centimetres(depthInBody(skeleton, ends[0].clone().lerp(ends[1], step / 16))),
    ]);
  });
}

const isWeight = ({ material, size }: Solid): boolean => material === 'iron' && size[0] > 0.1;
const isFurniture = ({ form }: Solid): boolean => form === 'box';

export const GEOMETRY_RULES: Rule[] = [
  {
    name: 'reach',
    message: 'is # cm too short for its target',
    limit: centimetres(GIVE) + 0.5,
    measure: (instant) => eachLimb(instant, (limb) => centimetres(limb.overreach)),
  },
  {
    name: 'fold',
    message: 'bends #°',
    limit: 160,
    measure: (instant) => eachLimb(instant, (limb) => limb.bend),
  },
  {
    name: 'wrist',
    message: 'bends its wrist #°',
    limit: 112,
    measure: ({ skeleton }) =>
      skeleton.arms.map(({ side, lower, end }) => [
        `arm${sideName(side)}`,
        radToDeg(lower.direction([0, -1, 0]).angleTo(end.direction([0, 1, 0]))),
      ]),
  },
  {
    name: 'ankle',
    message: 'pulls its foot #° towards the shin; raise the heel or move the hips back',
    limit: 50,
    measure: ({ skeleton }) =>
      skeleton.legs.map(({ side, lower, end }) => [
        `leg${sideName(side)}`,
        90 - radToDeg(lower.direction([0, 1, 0]).angleTo(end.direction([0, 0, 1]))),
      ]),
  },
  {
    name: 'floor',
    message: 'is # cm under the floor',
    limit: 2.5,
    measure: ({ landmarks }) =>
      landmarks.map(({ name, centre, radius }) => [name, centimetres(radius - centre.y)]),
  },
  { name: 'float', message: 'floats # cm clear of any support', limit: 3.5, measure: gapToSupport },
  {
    name: 'slide',
    message: 'skids # cm a frame; plant it, or give it lift: 0 to slide',
    limit: 0.9,
    measure: skid,
  },
  {
    name: 'jerk',
    message: 'jumps # cm off its path; slow it, or give the limb a pole',
    limit: 8,
    measure: jerk,
  },
  {
    name: 'inside',
    message: 'is # cm inside the body',
    limit: 2.2,
    measure: (instant) => [
      ...instant.skeleton.arms.map(({ side, end }): Reading => [
        `hand${sideName(side)}`,
        centimetres(depthInBody(instant.skeleton, end.point([0, 0.05, 0]))),
      ]),
      ...instant.solids
        .filter(isWeight)
        .map(({ frame }): Reading => [
          'a weight',
          centimetres(depthInBody(instant.skeleton, frame.origin) + 0.01),
        ]),
      ...barDepth(instant),
    ],
  },
  {
    name: 'collide',
    message: 'is # cm inside a prop',
    limit: 4,
    measure: ({ landmarks, solids }) =>
      solids
        .filter(isFurniture)
        .flatMap((solid) =>
          landmarks.map(({ name, centre, radius }): Reading => [
            name,
            centimetres(radius - distanceToSolid(solid, centre)),
          ]),
        ),
  },
];
