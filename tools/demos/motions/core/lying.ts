import * as kit from '../../kit';

const { alternate, hookLying, mat, rep, supine } = kit;
const props = [mat({ z: -0.05 })];
const longMat = [mat({ z: -0.1, length: 2.1 })];
const legsTogether: kit.Pose = { legs: { spread: -2, bend: 3, point: 30 } };

const crossedArms: kit.Pose = {
  arms: { in: 'chest', palm: 'back', curl: 0.2 },
  armL: { at: [-0.11, -0.02, 0.115], pole: [0.4, -1, 0.7] },
  armR: { at: [0.1, -0.03, 0.16], pole: [-0.4, -1, 0.9] },
};

export const motions: kit.Motions = {
  'dead-bug': {
    view: [66, 20],
    props: longMat,
    base: [
      supine,
      {
        arms: { raise: 90, plane: 0, turn: 0, wrist: 0, curl: 0.1 },
        legs: { raise: 90, bend: 90, point: 10 },
      },
    ],
    keys: alternate(
      rep(
        {},
        { armR: { raise: 170 }, legL: { raise: 12, bend: 4 } },
        { out: 1.3, back: 1.1, rest: 0.1 },
      ),
    ),
  },
  'hollow-hold': {
    view: [72, 14],
    props: longMat,
    base: [
      supine,
      legsTogether,
      {
        pitch: -93,
        flex: 30,
        nod: 10,
        arms: { ...kit.armsOverhead, raise: 172, turn: 0, wrist: 0 },
        legs: { raise: 17 },
      },
    ],
    keys: kit.hold({ flex: 32, legs: { raise: 18.5 } }),
  },
  'reverse-crunch': {
    view: [74, 16],
    props: [mat({ z: -0.2, length: 1.6 })],
    base: [supine, kit.bridgeDown, { legs: { raise: 90, bend: 112 } }],
    keys: rep(
      {},
      { pitch: -134, flex: 40, nod: 2, legs: { raise: 104, bend: 122 } },
      { out: 1, back: 1.6 },
    ),
  },
  'toe-reach-crunch': {
    view: [76, 14],
    props: [mat({ z: -0.2, length: 1.6 })],
    base: [
      supine,
      legsTogether,
      {
        legs: { raise: 90, bend: 8, point: 10 },
        arms: { in: 'world', plane: 0, spread: -3, bend: 4, wrist: 0 },
      },
    ],
    keys: rep(
      { arms: { raise: 160 } },
      { flex: 50, nod: 4, arms: { raise: 148, reach: 0.04 } },
      { out: 0.9 },
    ),
  },
  'seated-knee-tuck': {
    view: [66, 12],
    props: [mat({ z: 0.2, length: 1.6 })],
    base: [
      legsTogether,
      {
        at: [0, 0.11, 0],
        nod: 18,
        arms: { ...kit.flatHand([0.27, 0, -0.26]), pole: [0.2, 0, -1] },
      },
    ],
    keys: rep(
      { pitch: -50, flex: 8, legs: { in: 'world', raise: 106, bend: 12 } },
      { pitch: -32, flex: 14, legs: { in: 'world', raise: 158, bend: 112 } },
    ),
  },
  'lying-leg-raise': {
    view: [70, 16],
    props,
    base: [supine, legsTogether],
    keys: rep({ legs: { raise: 9 } }, { legs: { raise: 88 } }, { out: 1.3, back: 3, rest: 0.1 }),
  },
  'flutter-kick': {
    view: [68, 16],
    props,
    base: [
      supine,
      legsTogether,
      { flex: 22, nod: 14, arms: { ...kit.flatHand([0.23, 0, 0.12]), pole: [1, 0, 0] } },
    ],
    keys: alternate([[0.4, { legL: { raise: 30 }, legR: { raise: 10 } }]]),
  },
  'sit-up': {
    view: [68, 14],
    props: [mat({ z: -0.1 })],
    base: [hookLying, crossedArms],
    keys: rep(
      {},
      { pitch: -22, flex: 30, nod: 4 },
      { out: 1.3, back: 1.8, via: [{ pitch: -78, flex: 44, nod: 14 }] },
    ),
  },
  'v-up': {
    view: [74, 12],
    props: longMat,
    base: [
      supine,
      legsTogether,
      { arms: { raise: 176, plane: 0, spread: 4, bend: 4, turn: -40, wrist: 0 } },
    ],
    keys: rep(
      {},
      { pitch: -46, flex: 22, legs: { raise: 100 }, arms: { raise: 102 } },
      { out: 0.9, back: 1.4 },
    ),
  },
  'heel-tap': {
    view: [38, 42],
    props: [mat({ z: -0.1, width: 0.9, length: 1.7 })],
    base: [
      hookLying,
      {
        flex: 24,
        nod: 14,
        legs: { at: [0.16, 0, 0.5] },
        arms: { in: 'world', raise: 78, plane: 6, bend: 3, turn: 0 },
      },
    ],
    keys: alternate([
      [
        0.8,
        {
          sideBend: 34,
          armL: { plane: -9, raise: 80, shrug: -0.03 },
          armR: { plane: 26, bend: 14 },
        },
      ],
    ]),
  },
  'bicycle-crunch': {
    view: [58, 24],
    props,
    base: [supine, { flex: 38, nod: 8, arms: kit.handsBehindHead }],
    keys: alternate([
      [0.9, { twist: 40, legL: { raise: 108, bend: 105 }, legR: { raise: 20, bend: 4 } }],
      [0.15, { twist: 42, legL: { raise: 110, bend: 106 }, legR: { raise: 19, bend: 3 } }],
    ]),
  },
  'russian-twist': {
    view: [34, 20],
    props: [mat({ z: 0.2, length: 1.6 })],
    base: {
      at: [0, 0.11, 0],
      pitch: -36,
      nod: 18,
      legs: { at: [0.11, 0, 0.82], heel: -25 },
      arms: { ...kit.handsClasped, at: [0.008, -0.18, 0.34] },
    },
    keys: alternate([[1, { spin: 6, twist: 52, look: 8 }]]),
  },
};
