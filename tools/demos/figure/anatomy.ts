import type { SolvedArm, SolvedLeg } from '../rig/animation';
import { lerp, type Side, type Vec3 } from '../rig/space';
import { BONE } from '../rig/trunk';
import { BIND_POSE, KNUCKLES } from './bones';
import { mass, type Shape, spindle, taper } from './shapes';

export const FIGURES = ['female', 'male'] as const;
export type FigureName = (typeof FIGURES)[number];

const { hips, waist, ribs, head } = BIND_POSE;
const SIDES: Side[] = [1, -1];
const scaled = (radii: Vec3, girth: number): Vec3 => [radii[0] * girth, radii[1], radii[2] * girth];
const chooser =
  (figure: FigureName) =>
  <Value>(female: Value, male: Value): Value =>
    figure === 'female' ? female : male;

// prettier-ignore
function trunkHalf(figure: FigureName, side: Side): Shape[] {
  const by = chooser(figure);
  const front = by(-0.011, -0.002);
  const abs = { muscle: 'abs', blend: by(0.014, 0.011) } as const;
  return [
    taper(ribs, [[0.012 * side, 0.268, -0.026], [0.158 * side, 0.21, -0.008]], by([0.025, 0.028], [0.033, 0.033]), { muscle: 'traps', blend: 0.03 }),
    spindle(ribs, [[0.02 * side, 0.28, -0.04], [0.015 * side, 0.1, by(-0.075, -0.088)]], [0.04, 0.024], { muscle: 'traps', blend: 0.012 }),
    mass(ribs, [0.152 * side, 0.184, -0.004], by([0.044, 0.048, 0.044], [0.05, 0.054, 0.054]), { muscle: 'shoulders', blend: 0.02 }),
    by(
      mass(ribs, [0.05 * side, 0.102, 0.068], [0.066, 0.062, 0.054], { muscle: 'chest', blend: 0.03 }),
      mass(ribs, [0.07 * side, 0.14, 0.07], [0.084, 0.068, 0.04], { muscle: 'chest', blend: 0.02, tilt: [-14, 14 * side, 10 * side] }),
    ),
    spindle(ribs, [[0.01 * side, 0.14, by(0.066, 0.08)], [0.17 * side, 0.17, 0.02]], by([0.04, 0.024], [0.045, 0.03]), { muscle: 'chest' }),
    spindle(ribs, [[0.04 * side, -0.13, -0.035], [by(0.125, 0.148) * side, 0.2, -0.035]], by([0.045, 0.044], [0.058, 0.052]), { muscle: 'back' }),
    mass(ribs, [0.062 * side, 0.13, by(-0.062, -0.075)], [0.058, 0.09, 0.036], { muscle: 'back' }),
    spindle(hips, [[0.026 * side, 0.02, by(-0.052, -0.062)], [0.028 * side, 0.34, by(-0.06, -0.074)]], [0.034, 0.033], { muscle: 'lowerBack', blend: 0.014 }),
    spindle(hips, [[by(0.084, 0.095) * side, 0.05, 0.012], [by(0.076, 0.098) * side, 0.35, 0.022]], [0.034, by(0.048, 0.056)], { muscle: 'obliques' }),
    mass(ribs, [0.029 * side, 0.03, 0.078 + front], [0.04, 0.044, 0.022], abs),
    mass(waist, [0.029 * side, 0.12, 0.073 + front], [0.04, 0.046, 0.023], abs),
    mass(waist, [0.027 * side, 0.055, 0.072 + front], [0.04, 0.047, 0.023], abs),
    mass(waist, [0.02 * side, -0.02, 0.07 + front], [0.042, 0.07, 0.024], abs),
    spindle(hips, [[0.075 * side, 0.09, 0.05], [0.085 * side, -0.11, 0.052]], [0.036, 0.03], { muscle: 'hipFlexors' }),
    mass(hips, [by(0.056, 0.052) * side, -0.008, -0.04], by([0.088, 0.1, 0.08], [0.082, 0.096, 0.075]), { muscle: 'glutes', blend: 0.035 }),
    mass(hips, [by(0.1, 0.094) * side, 0.025, -0.014], [0.042, 0.085, 0.056], { muscle: 'glutes', blend: 0.025 }),
  ];
}

// prettier-ignore
function legShapes(figure: FigureName, { side, upper: thigh, lower: shin }: SolvedLeg): Shape[] {
  const by = chooser(figure);
  const girth = by(0.93, 1);
  const blend = by(0.018, 0.013);
  return [
    taper(thigh, [[-0.008 * side, -0.05, 0], [0, -BONE.thigh, 0]], [by(0.077, 0.072), 0.044 * girth]),
    mass(thigh, [0.003 * side, -0.21, 0.033 * girth], scaled([0.054, 0.19, 0.053], girth), { muscle: 'quads', blend }),
    mass(thigh, [0.032 * side * girth, -0.21, 0.008], scaled([0.044, 0.18, 0.056], girth), { muscle: 'quads', blend }),
    mass(thigh, [-0.021 * side, -0.32, 0.02], scaled([0.036, 0.085, 0.04], girth), { muscle: 'quads', blend }),
    mass(thigh, [0, -0.225, -0.03], scaled([0.057, 0.185, 0.053], girth), { muscle: 'hamstrings', blend }),
    mass(thigh, [-0.033 * side, -0.16, 0], scaled([0.043, 0.14, 0.05], girth), { muscle: 'adductors', blend }),
    taper(shin, [[0, 0, 0], [0, -BONE.shin, 0]], [0.043 * girth, 0.026 * girth], { blend: 0.008 }),
    mass(shin, [0, 0.005, 0.022 * girth], [0.025, 0.032, 0.022], { blend: 0.015 }),
    mass(shin, [0.013 * side, -0.14, -0.024 * girth], scaled([0.037, 0.115, 0.042], girth), { muscle: 'calves', blend }),
    mass(shin, [-0.015 * side, -0.155, -0.024 * girth], scaled([0.037, 0.115, 0.043], girth), { muscle: 'calves', blend }),
  ];
}

/** The trunk and legs, as one surface. */
// prettier-ignore
export function bodyShapes(figure: FigureName): Shape[] {
  const by = chooser(figure);
  return [
    mass(hips, [0, 0.02, 0], [by(0.14, 0.134), 0.112, by(0.088, 0.092)]),
    mass(waist, [0, 0.04, 0.003], by([0.104, 0.16, 0.074], [0.122, 0.16, 0.084]), { blend: 0.04 }),
    mass(ribs, [0, 0.095, -0.003], by([0.124, 0.165, 0.092], [0.144, 0.172, 0.105]), { blend: 0.04 }),
    mass(ribs, [0, 0.185, -0.022], by([0.14, 0.056, 0.058], [0.152, 0.064, 0.07]), { muscle: 'back', blend: 0.03 }),
    taper(ribs, [[0, 0.23, -0.012], [0, 0.37, -0.002]], by([0.043, 0.038], [0.052, 0.047])),
    ...SIDES.flatMap((side) => trunkHalf(figure, side)),
    ...BIND_POSE.legs.flatMap((leg) => legShapes(figure, leg)),
  ];
}

/** An arm is a surface of its own, so that the shoulder can turn any way without wringing skin. */
// prettier-ignore
export function armShapes(figure: FigureName, { side, upper, lower }: SolvedArm): Shape[] {
  const by = chooser(figure);
  const girth = by(0.84, 1);
  const blend = by(0.016, 0.011);
  return [
    taper(upper, [[0, -0.06, 0], [0, -BONE.upperArm, 0]], [0.041 * girth, 0.032 * girth]),
    mass(upper, [-0.004 * side, -0.008, 0], [0.046 * girth, 0.044 * girth, 0.048 * girth], { muscle: 'shoulders', blend: 0.008 }),
    mass(upper, [0.002 * side, -0.04, 0], scaled([0.053, by(0.07, 0.074), 0.057], girth), { muscle: 'shoulders', blend }),
    mass(upper, [0, -0.18, 0.018 * girth], scaled([0.035, 0.095, 0.037], girth), { muscle: 'biceps', blend }),
    mass(upper, [0.003 * side, -0.155, -0.019 * girth], scaled([0.04, 0.115, 0.038], girth), { muscle: 'triceps', blend }),
    taper(lower, [[0, 0, 0], [0, -BONE.forearm, 0]], [0.031 * girth, by(0.019, 0.021)], { blend: 0.008 }),
    mass(lower, [0.002 * side, -0.095, 0.002], scaled([0.038, 0.11, 0.038], girth), { muscle: 'forearms', blend: 0.015 }),
  ];
}

// prettier-ignore
export function handShapes(figure: FigureName, { side, end }: SolvedArm): Shape[] {
  const girth = chooser(figure)(0.9, 1);
  const thumb = -side * girth;
  const fingers = [0.158, 0.17, 0.165, 0.148].map((length, index) => {
    const across = thumb * lerp(0.027, -0.027, index / 3);
    return taper(end, [[across, KNUCKLES[0] - 0.01, 0], [across * 1.05, length, 0]], [0.0105 * girth, 0.0085 * girth], { blend: 0.004 });
  });
  return [
    taper(end, [[0, 0, 0], [0, 0.02, 0]], [0.0205 * girth, 0.018 * girth]),
    mass(end, [0, 0.052, 0], [0.04 * girth, 0.052, 0.016], { blend: 0.014 }),
    ...fingers,
    taper(end, [[0.02 * thumb, 0.025, 0.003], [0.05 * thumb, 0.058, 0.005]], [0.015, 0.0115], { blend: 0.01 }),
    taper(end, [[0.05 * thumb, 0.058, 0.005], [0.06 * thumb, 0.092, 0.006]], [0.0115, 0.009], { blend: 0.004 }),
  ];
}

// prettier-ignore
export function shoeShapes({ end }: SolvedLeg): Shape[] {
  return [
    taper(end, [[0, -0.014, -0.002], [0, -0.054, 0.12]], [0.039, 0.027]),
    ...SIDES.flatMap((edge) => [
      taper(end, [[0.008 * edge, -0.055, -0.03], [0.02 * edge, -0.062, 0.135]], [0.027, 0.02], { blend: 0.015 }),
      taper(end, [[0.02 * edge, -0.061, 0.135], [0.009 * edge, -0.063, 0.185]], [0.02, 0.017], { blend: 0.01 }),
    ]),
  ];
}

// prettier-ignore
export function faceShapes(figure: FigureName): Shape[] {
  const by = chooser(figure);
  return [
    mass(head, [0, 0.105, 0.008], by([0.07, 0.084, 0.088], [0.074, 0.087, 0.092])),
    mass(head, [0, 0.058, 0.036], by([0.054, 0.07, 0.058], [0.061, 0.074, 0.061]), { blend: 0.025, tilt: [-14, 0, 0] }),
    mass(head, [0, 0.005, 0.07], by([0.017, 0.016, 0.018], [0.026, 0.019, 0.02]), { blend: 0.025 }),
    ...SIDES.flatMap((side) => [
      mass(head, [0.031 * side, 0.089, by(0.106, 0.11)], [0.021, 0.011, 0.012], { blend: -0.016 }),
      mass(head, [by(0.068, 0.073) * side, 0.078, 0.004], [0.008, by(0.019, 0.022), 0.013], { blend: 0.006 }),
    ]),
    taper(head, [[0, 0.09, by(0.09, 0.094)], [0, 0.06, by(0.101, 0.107)]], [0.004, by(0.0075, 0.009)], { blend: 0.012 }),
    mass(head, [0, 0.033, by(0.088, 0.091)], [0.018, 0.007, 0.008], { blend: 0.008 }),
  ];
}

// prettier-ignore
export function hairShapes(figure: FigureName): Shape[] {
  if (figure === 'male') {
    return [
      mass(head, [0, 0.122, -0.003], [0.077, 0.076, 0.097], { tilt: [-38, 0, 0] }),
      mass(head, [0, 0.172, 0.034], [0.058, 0.033, 0.064], { tilt: [4, 0, 0] }),
    ];
  }
  return [
    mass(head, [0, 0.116, -0.002], [0.076, 0.078, 0.098], { tilt: [-40, 0, 0] }),
    ...SIDES.map((side) => mass(head, [0.032 * side, 0.15, 0.048], [0.046, 0.026, 0.045], { blend: 0.012, tilt: [25, 0, -38 * side] })),
    mass(head, [0, 0.197, -0.062], [0.042, 0.038, 0.04], { blend: 0.01 }),
  ];
}
