import * as kit from '../../kit';
import { arms, bandUnderFeet, handsAt, leaning, leftArm } from './shared';

const { hinged, rep, rowLong, rowPulled, standing } = kit;
const long: kit.Arm = { ...rowLong, reach: 0.03 };
const pulled: kit.Arm = { ...rowPulled, reach: -0.03 };
const squeeze = { pause: 0.4, back: 1.4 };
const uprightGrip: kit.Arm = { thumb: 'up', curl: 0.9, pole: [0.25, -0.7, -1] };
const overhand: kit.Arm = { thumb: 'in', pole: [0.6, 0.5, -1] };

const TABLE_HEIGHT = 0.86;
const tableRow = (stance: kit.Pose, topPitch: number): kit.Motion => ({
  view: [104, 6],
  props: [kit.table({ height: TABLE_HEIGHT })],
  base: [
    stance,
    arms({
      at: [0.3, TABLE_HEIGHT - 0.012, -0.385],
      thumb: 'in',
      curl: 0.8,
      pole: [0.8, -0.6, 0.7],
    }),
  ],
  keys: rep({ elbows: 5 }, { pitch: topPitch, arms: { reach: -0.02 } }, squeeze),
});

/** A pad at 35° under the trunk of a figure whose hips are at [0, 0.72, 0]. */
const chestSupport = kit.group(
  [
    kit.box([0, 0.735, 0.28], [0.25, 0.62, 0.07], 'pad', 55),
    kit.pedestal([0, 0.8, 0.44]),
    kit.pedestal([0, 0.57, 0.12]),
    kit.rod([0, 0.03, 0.12], [0, 0.03, 0.44]),
  ],
  { equipment: 'bench' },
);

const flatSidedDumbbells = kit.group(
  (['handL', 'handR'] as const).flatMap((hand) => [
    kit.rod(kit.on(hand, [-0.1, 0, 0]), kit.on(hand, [0.1, 0, 0]), 0.015, 'steel'),
    kit.pair((end) =>
      kit.box(kit.on(hand, [end * 0.104, 0, 0]), [0.068, 0.11, 0.11], 'iron', hand),
    ),
  ]),
  { equipment: 'dumbbells', heldBy: 'both' },
);

export const motions: kit.Motions = {
  'doorway-row': {
    view: [102, 6],
    props: [kit.doorway({ x: -0.435, z: 0.04 })],
    base: [leaning(0.19), arms({ ...uprightGrip, at: [0.045, 1.17, 0.04] })],
    keys: rep({ pitch: -24, elbows: 5 }, { pitch: -8.5, arms: { reach: -0.03 } }, squeeze),
    poster: -1,
  },
  'single-arm-doorway-row': {
    view: [104, 6],
    props: [kit.doorway({ x: -0.375, z: 0.04 })],
    base: [
      leaning(0.2),
      { armL: { ...uprightGrip, at: [0.105, 1.17, 0.04] }, armR: kit.handsOnHips },
    ],
    keys: rep({ pitch: -24, elbows: 5 }, { pitch: -8.5, armL: { reach: -0.03 } }, squeeze),
    poster: -1,
  },
  'towel-row': {
    view: [112, 8],
    props: [
      kit.post({ z: 0.38 }),
      kit.towel('handL', [0.05, 1.27, 0.43], [-0.05, 1.27, 0.43], 'handR'),
    ],
    base: [leaning(0.14), arms({ ...uprightGrip, curl: 1 })],
    keys: rep(
      { pitch: -32, elbows: 5, arms: { at: [0.12, 1.18, -0.04] } },
      { pitch: -9, arms: { at: [0.2, 1.16, -0.03], reach: -0.03 } },
      squeeze,
    ),
  },
  'lying-elbow-press': {
    view: [98, 10],
    props: [kit.mat({ z: -0.1 })],
    base: [kit.hookLying, arms({ in: 'world', plane: 16, turn: 0, wrist: 0, curl: 1 })],
    keys: rep(
      arms({ raise: 76, bend: 100 }),
      { pitch: -69, flex: -11, nod: 2, arms: { raise: 55, bend: 120, reach: -0.03 } },
      { out: 1, pause: 0.9 },
    ),
  },
  'bent-knee-table-row': tableRow(
    { pin: 'knees', at: [0, 0.48, 0.42], pitch: -105, legs: { at: [0.13, 0, 0.66] } },
    -79,
  ),
  'table-row': tableRow(
    {
      pin: 'ankles',
      at: [0, 0.075, 0.77],
      pitch: -84,
      legs: { ankle: [0.09, 0.075, 0.77], pole: 'up', point: 10 },
    },
    -64,
  ),
  'single-arm-dumbbell-row': {
    view: [108, 14],
    props: [kit.chair({ x: -0.26, z: 0.54, facing: -1 }), kit.dumbbell('left')],
    base: {
      at: [0, 0.86, -0.17],
      pitch: 70,
      nod: -8,
      legL: { at: [0.16, 0, -0.26] },
      legR: { at: [-0.13, 0, 0.2] },
      armR: { ...kit.flatHand([-0.2, kit.CHAIR_HEIGHT, 0.39]), pole: [-0.4, 0, -1] },
    },
    keys: rep(leftArm(long), leftArm({ ...pulled, raise: -92 }), squeeze),
  },
  'kettlebell-row': {
    view: [100, 14],
    props: [kit.kettlebell('left')],
    base: {
      at: [0, 0.74, -0.15],
      pitch: 66,
      nod: -10,
      legL: { at: [0.15, 0, -0.6], heel: 35 },
      legR: { at: [-0.16, 0, 0.38] },
      armR: { at: [-0.04, 0.58, 0.4], pole: [-0.5, -1, -0.7], curl: 0.8 },
    },
    keys: rep(
      leftArm({ ...long, reach: 0, spread: 0 }),
      leftArm({ ...pulled, raise: -88, spread: 20 }),
      squeeze,
    ),
  },
  'chest-supported-dumbbell-row': {
    view: [112, 16],
    props: [chestSupport, kit.dumbbells()],
    base: { at: [0, 0.72, 0], pitch: 55, legs: { at: [0.15, 0, -0.6], heel: 58 } },
    keys: rep(arms({ ...long, spread: 8 }), arms({ ...pulled, spread: 20 }), squeeze),
  },
  'renegade-row': {
    view: [58, 20],
    props: [flatSidedDumbbells],
    base: [
      kit.onToes(),
      { elbows: 4, legs: { at: [0.24, 0, -0.76] } },
      arms({ at: [0.19, 0.056, 0.45], palm: 'in', fingers: 'down', pole: [0.2, 0.5, -1] }),
    ],
    keys: kit.alternate(rep({}, leftArm({ at: [0.23, 0.44, 0.27], reach: -0.03 }), { out: 0.9 })),
  },
  'band-seated-row': {
    view: [112, 14],
    props: [kit.mat({ z: 0.35, length: 1.5 }), bandUnderFeet],
    base: kit.longSitting,
    keys: rep(
      { pitch: 3, arms: { ...uprightGrip, at: [0.16, 0.36, 0.62], reach: 0.03 } },
      { pitch: -2, arms: { ...uprightGrip, at: [0.2, 0.34, 0.12], reach: -0.03 } },
      { pause: 0.9 },
    ),
  },
  'band-bent-over-row': {
    view: [112, 12],
    props: [bandUnderFeet],
    base: [kit.stand(0.15), hinged(48, 28)],
    keys: rep(arms(long), arms({ ...pulled, raise: -74 }), squeeze),
  },
  'barbell-bent-over-row': {
    view: [138, 16],
    props: [kit.barbell()],
    base: [standing, hinged(66, 34), arms({ ...overhand, in: 'root' })],
    keys: rep(handsAt(0.1, -0.62, -0.05), handsAt(0.1, -0.245, -0.17)),
  },
  'pendlay-row': {
    view: [138, 18],
    props: [kit.barbell({ plateRadius: 0.225 })],
    base: [kit.stand(0.15, 10), { at: [0, 0.81, -0.29], pitch: 86, nod: -12 }, arms(overhand)],
    keys: rep(handsAt(0.3, 0.225, 0.12), handsAt(0.3, 0.68, 0.07), {
      out: 0.6,
      pause: 0.1,
      back: 0.9,
      rest: 0.9,
    }),
  },
};
