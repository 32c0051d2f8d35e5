import * as kit from '../../kit';
import { atSides, chairAhead, onChairBack } from './shared';

const { rep } = kit;
const feetParallel = kit.stand(0.11, 0);
const wallAhead = kit.wall({ z: 0.45, height: 1.9 });
const touchingWall: kit.Pose = {
  arms: { ...kit.wallHand([0.22, 1.32, 0.45]), pole: [0.4, -1, 0] },
};
const raiseTempo = { out: 0.9, pause: 0.8, back: 2 };
const onTiptoe: kit.Pose = { at: [0, 1, 0.08], knees: 2 };
const calfRaise = rep({}, { ...onTiptoe, legs: { heel: 48 } }, raiseTempo);

/** One foot through a stride as seen from alongside: its height, its z and its heel. */
const STRIDE = [
  [0, 0.36, -14],
  [0, 0.25, 0],
  [0, 0.135, 0],
  [0, 0.02, 3],
  [0, -0.09, 20],
  [0.02, -0.15, 44],
  [0.05, 0.08, 24],
  [0.035, 0.32, -4],
] as const;
const footfalls = STRIDE.map(([y, z, heel]): kit.Pose => ({
  legL: { at: [0.09, y, z], heel, lift: 0 },
}));
const halfStride = footfalls.length / 2;
const otherFoot = [...footfalls.slice(halfStride), ...footfalls.slice(0, halfStride)];

const walk = (strideSeconds: number): kit.Key[] =>
  footfalls.map((left, index) => [
    strideSeconds / footfalls.length,
    kit.pose(left, kit.mirror(otherFoot[index] ?? {})),
  ]);
const walking = kit.pose(kit.standing, { knees: 6, pitch: 2 });

export const motions: kit.Motions = {
  'calf-raise': {
    view: [106, 4],
    props: [wallAhead],
    base: [feetParallel, touchingWall],
    keys: calfRaise,
  },
  'bent-knee-calf-raise': {
    view: [110, 6],
    props: [chairAhead],
    base: [feetParallel, { pitch: 18, nod: -8, arms: onChairBack }],
    keys: rep(
      { at: [0, 0.85, -0.08], knees: 50 },
      { at: [0, 0.92, -0.02], knees: 50, legs: { heel: 38 } },
      { out: 1, pause: 0.6, back: 1.5 },
    ),
  },
  'single-leg-calf-raise': {
    view: [106, 4],
    props: [wallAhead],
    base: [
      feetParallel,
      touchingWall,
      { legL: { at: [0.04, 0, 0.135] }, legR: { raise: 2, spread: -4, bend: 68, point: 25 } },
    ],
    keys: rep({}, { ...onTiptoe, legL: { heel: 48 } }, raiseTempo),
  },
  'dumbbell-calf-raise': {
    figure: 'female',
    view: [110, 4],
    props: [kit.dumbbells()],
    base: [feetParallel, { arms: atSides }],
    keys: calfRaise,
  },
  'dumbbell-farmer-carry': {
    view: [62, 8],
    props: [kit.dumbbells()],
    base: [walking, { arms: atSides }],
    keys: walk(1.3),
    poster: 0,
  },
  'kettlebell-suitcase-carry': {
    view: [44, 8],
    props: [kit.kettlebell('left')],
    base: [walking, { armL: { ...atSides, spread: 11 }, armR: { spread: 22, bend: 12 } }],
    keys: walk(1.5),
    poster: 0,
  },
  'dumbbell-overhead-carry': {
    view: [-52, 6],
    props: [kit.dumbbell('left')],
    base: [walking, { armL: { in: 'world', raise: 177, plane: 25, rotate: 25, bend: 2 } }],
    keys: walk(1.6),
    poster: 0,
  },
};
