import * as kit from '../../kit';

const { alternate, rep, standing } = kit;
const squatStance = kit.stand(0.21, 18);
const overhand = { in: 'root', thumb: 'in', pole: [0.5, 0, -1] } as const;

export const motions: kit.Motions = {
  'bodyweight-squat': {
    view: [55, 8],
    base: squatStance,
    keys: rep({ arms: kit.armsHanging }, { ...kit.squatBottom(), arms: kit.armsForward }),
  },
  'dumbbell-goblet-squat': {
    view: [48, 8],
    props: [kit.sharedDumbbell()],
    base: [squatStance, { arms: kit.goblet }],
    keys: rep({}, kit.squatBottom(0.45, 28), { out: 1.4 }),
  },
  'barbell-back-squat': {
    view: [40, 8],
    props: [kit.barbell()],
    base: [squatStance, { arms: kit.barOnBack }],
    keys: rep({ pitch: 5 }, kit.squatBottom(0.46, 36), { out: 1.4 }),
  },
  'reverse-lunge': {
    view: [-68, 8],
    base: [standing, { arms: kit.handsOnHips }],
    keys: kit.reverseLunge(),
  },
  'barbell-romanian-deadlift': {
    view: [125, 10],
    props: [kit.barbell()],
    base: [standing, { arms: overhand }],
    keys: rep(
      { arms: { at: [0.07, -0.615, 0.125] } },
      { ...kit.hinged(), arms: { at: [0.07, -0.615, -0.13] } },
      { out: 1.5 },
    ),
  },
  'kettlebell-swing': {
    view: [65, 8],
    props: [kit.kettlebell('both', 'swing')],
    base: [kit.stand(0.25, 14), { arms: { in: 'world', spread: -13, bend: 4, thumb: 'in' } }],
    keys: rep(
      { ...kit.hinged(68, 42), arms: { raise: -32 } },
      { pitch: -2, arms: { raise: 86 } },
      { out: 0.8, pause: 0, rest: 0, via: [{ ...kit.hinged(12, 12), arms: { raise: 30 } }] },
    ),
  },
  'dumbbell-shoulder-press': {
    view: [25, 6],
    props: [kit.dumbbells()],
    base: standing,
    keys: rep(kit.pressLow, kit.pressHigh),
  },
  'dumbbell-bent-over-row': {
    view: [115, 14],
    props: [kit.dumbbells()],
    base: [standing, kit.hinged(62, 30)],
    keys: rep(
      { arms: { ...kit.rowLong, reach: 0.02 } },
      { arms: { ...kit.rowPulled, reach: -0.03 } },
    ),
  },
  'dumbbell-lateral-raise': {
    view: [18, 6],
    props: [kit.dumbbells()],
    base: [standing, { arms: { plane: 78, bend: 14 } }],
    keys: rep({ arms: { raise: 13 } }, { arms: { raise: 86 } }),
  },
  'band-biceps-curl': {
    view: [40, 6],
    props: [kit.band('handL', 'footL', 'footR', 'handR')],
    base: [standing, { arms: { raise: 9, plane: 45, rotate: 8, turn: 85 } }],
    keys: rep({ arms: { bend: 12 } }, { arms: { bend: 135 } }, { out: 1, back: 2.4 }),
  },
  'cable-triceps-pushdown': {
    view: [105, 6],
    props: [kit.cable([0, 2, 0.55], 'bar')],
    base: [standing, kit.hinged(12, 12), { arms: { in: 'world', raise: 10, plane: 0, turn: -88 } }],
    keys: rep({ arms: { bend: 108 } }, { arms: { bend: 12 } }),
  },
  'jumping-jack': {
    view: [15, 6],
    base: [
      standing,
      {
        hop: 0.07,
        legs: { heel: 8 },
        arms: { raise: 10, plane: 85, rotate: 75, bend: 14, curl: 0.1 },
      },
    ],
    keys: [
      [0.5, { knees: 24, legs: { at: [0.42, 0, 0.135], toeOut: 20 }, arms: { raise: 160 } }],
      [0.5, { knees: 20 }],
    ],
  },
  'squat-thrust': {
    view: [68, 10],
    base: standing,
    keys: [
      [0.9, kit.crouch],
      [0.3, kit.feetInFlight],
      [0.3, kit.plankFromCrouch],
      [0.2, kit.plankFromCrouch],
      [0.3, kit.feetInFlight],
      [0.3, kit.crouch],
      [0.9, {}],
      [0.2, {}],
    ],
  },
  'march-in-place': {
    view: [50, 6],
    base: [standing, { arms: { bend: 80, curl: 0.7 } }],
    keys: alternate([
      [
        0.45,
        { legL: { raise: 72, bend: 85, point: 15 }, armR: { raise: 35 }, armL: { raise: -35 } },
      ],
      [0.45, {}],
    ]),
  },
};
