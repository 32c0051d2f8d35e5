import * as kit from '../../kit';
import {
  bandRoundBack,
  bandUnderFeet,
  handsAt,
  leftArm,
  lyingWithWeights,
  staggered,
} from './shared';

const { barbell, chestPressOut, dumbbells, hookLying, pressHigh, pressLow, rep, standing } = kit;
const floorMat = kit.mat({ z: -0.1 });

/** Uprights behind the head, with safety bars just under the lowest point of the barbell. */
const safetyRack = (z: number, height: number): kit.Prop =>
  kit.pair((side) =>
    kit.group([
      kit.pedestal([side * 0.54, height + 0.5, z], true),
      kit.rod([side * 0.54, height, z], [side * 0.54, height, z + 0.52], 0.016),
    ]),
  );

const benchPress = (halfGrip: number, touch: number, pole: kit.Vec3): kit.Motion => ({
  view: [32, 26],
  props: [kit.bench({ z: -0.33 }), safetyRack(-0.76, 0.63), barbell()],
  base: [kit.benchLying, chestPressOut, { arms: { pole } }],
  keys: rep(handsAt(halfGrip, -0.01, 0.655 - halfGrip * 0.09), handsAt(halfGrip, touch, 0.155), {
    out: 1.4,
  }),
  poster: -1,
});

const kettlebellPress = (stance: kit.Pose): kit.Motion => ({
  view: [32, 6],
  props: [kit.kettlebell('left', 'rack')],
  base: [stance, { armL: kit.rack, armR: { spread: 18, bend: 10, curl: 1 } }],
  keys: rep(
    leftArm({ thumb: 'back' }),
    leftArm({ at: [0.19, 0.67, 0.02], thumb: [-0.8, 0, -0.6], pole: [0.8, -0.5, 0.6] }),
    {
      out: 1.3,
      via: [leftArm({ at: [0.31, 0.3, 0.17], thumb: [-0.5, 0, -0.9], pole: [0.6, -1, 0.5] })],
    },
  ),
});

const barAtShoulders: kit.Pose = {
  arms: { in: 'chest', at: [0.29, 0.02, 0.145], thumb: 'in', pole: [0.35, -1, 0.5] },
};
const barPastFace = kit.pose(handsAt(0.29, 0.3, 0.135), { nod: -14, flex: -3 });
const barOverhead = handsAt(0.29, 0.655, 0.02);

export const motions: kit.Motions = {
  'dumbbell-floor-press': {
    view: [52, 28],
    props: [floorMat, dumbbells()],
    base: [lyingWithWeights, chestPressOut],
    keys: rep({}, handsAt(0.38, -0.18, 0.27), {
      out: 1.3,
      pause: 0.3,
      via: [handsAt(0.35, -0.13, 0.49)],
    }),
    poster: -1,
  },
  'kettlebell-floor-press': {
    view: [58, 24],
    props: [floorMat, kit.kettlebell('left', 'rack')],
    base: [
      hookLying,
      leftArm({
        in: 'chest',
        curl: 1,
        at: [0.18, -0.02, 0.64],
        thumb: [-0.6, 0.8, 0],
        pole: [0.6, -1, -0.6],
      }),
    ],
    keys: rep({}, leftArm({ at: [0.31, -0.23, 0.27] }), { out: 1.3, pause: 0.3 }),
    poster: -1,
  },
  'band-chest-press': {
    view: [-50, 8],
    props: [bandRoundBack(0.175, -0.13)],
    base: [staggered, chestPressOut, { pitch: 3 }],
    keys: rep(handsAt(0.28, -0.11, 0.2), handsAt(0.17, -0.04, 0.64), { out: 1, back: 1.8 }),
  },
  'barbell-bench-press': benchPress(0.35, -0.11, [1, -0.8, -0.8]),
  'close-grip-bench-press': benchPress(0.2, -0.17, [0.4, -1, -0.6]),
  'incline-barbell-bench-press': {
    view: [32, 16],
    props: [kit.inclineBench(58), safetyRack(-0.72, 0.86), barbell()],
    base: [kit.reclined(58), chestPressOut],
    keys: rep(handsAt(0.34, 0.31, 0.56), handsAt(0.34, -0.01, 0.15), { out: 1.4 }),
    poster: -1,
  },
  'seated-dumbbell-shoulder-press': {
    view: [28, 8],
    props: [kit.bench({ z: -0.4 }), dumbbells()],
    base: [kit.seated(), pressLow],
    keys: rep(handsAt(0.41, 0.21, 0.1), pressHigh, { via: [handsAt(0.38, 0.47, 0.09)] }),
  },
  'arnold-press': {
    view: [24, 6],
    props: [dumbbells()],
    base: [standing, pressLow],
    keys: rep(
      { arms: { at: [0.16, 0.05, 0.24], thumb: 'out', pole: [0.05, -1, 0.3] } },
      pressHigh,
      {
        out: 1.6,
        via: [{ arms: { at: [0.34, 0.28, 0.22], thumb: [-0.3, 0, -1], pole: [0.6, -1, 0.5] } }],
      },
    ),
    poster: -1,
  },
  'kettlebell-overhead-press': kettlebellPress(kit.stand(0.15)),
  'half-kneeling-kettlebell-press': {
    ...kettlebellPress(kit.mirror(kit.halfKneeling)),
    view: [52, 8],
    props: [kit.mat({ length: 1.5 }), kit.kettlebell('left', 'rack')],
  },
  'band-overhead-press': {
    view: [28, 6],
    props: [bandUnderFeet],
    base: [kit.stand(0.17), pressLow],
    keys: rep(handsAt(0.31, 0.08, 0.13), handsAt(0.26, 0.66, 0.05), {
      out: 1.1,
      back: 1.8,
      via: [handsAt(0.38, 0.38, 0.12)],
    }),
  },
  'barbell-overhead-press': {
    view: [35, 6],
    props: [barbell()],
    base: [kit.stand(0.15), barAtShoulders],
    keys: rep({}, barOverhead, { out: 1.3, via: [barPastFace] }),
  },
  'barbell-push-press': {
    view: [48, 6],
    props: [barbell()],
    base: [kit.stand(0.14, 10), barAtShoulders],
    keys: [
      [0.5, { at: [0, 0.82, -0.04] }],
      [0.35, barPastFace],
      [0.35, barOverhead],
      [0.6, barOverhead],
      [0.55, barPastFace],
      [0.5, { at: [0, 0.88, -0.02] }],
      [0.45, {}],
      [0.5, {}],
    ],
    poster: 2,
  },
};
