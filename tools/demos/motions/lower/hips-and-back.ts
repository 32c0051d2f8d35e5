import * as kit from '../../kit';

const { mat, rep, sideLying } = kit;

const SIDE_STEP = 0.26;
/** A quarter squat with each foot this many steps to the left. */
const stepped = (left: number, right: number): kit.Pose => ({
  at: [(SIDE_STEP * (left + right)) / 2, 0.77, -0.17],
  legL: { at: [0.15 + SIDE_STEP * left, 0, 0.135], lift: 0.05 },
  legR: { at: [-0.15 + SIDE_STEP * right, 0, 0.135], lift: 0.05 },
});

const kneesBent: kit.Pose = {
  legR: { ankle: [0.02, 0.05, -0.6], pole: [1, 0, 0], point: 15 },
  legL: { ankle: [0.02, 0.135, -0.6], pole: [1, -0.12, 0], point: 15 },
};

export const motions: kit.Motions = {
  clamshell: {
    view: [102, 14],
    props: [mat({ x: 0.1, z: 0.15 })],
    base: [sideLying, kneesBent, { armL: { ...kit.handsOnHips, at: [0.14, 0.13, 0.02] } }],
    keys: rep({}, { legL: { pole: [1, 1.4, 0] } }, { out: 1, pause: 0.6, back: 1.4 }),
  },
  'fire-hydrant': {
    view: [162, 20],
    props: [mat({ length: 1.5 })],
    base: [kit.quadruped, { legL: { in: 'world', raise: 3, plane: 90, bend: 96, point: 55 } }],
    keys: rep({}, { legL: { raise: 68 } }, { out: 1.1, pause: 0.4 }),
  },
  'band-lateral-walk': {
    view: [20, 8],
    props: [kit.loopBand()],
    base: [
      kit.stand(0.15, 0),
      { pitch: 28, nod: -16, arms: kit.handsClasped, legs: { pole: [0.25, 0, 1] } },
    ],
    keys: rep(stepped(0, 0), stepped(2, 2), {
      out: 2.2,
      rest: 0.2,
      via: [stepped(1, 0), stepped(1, 1), stepped(2, 1)],
    }),
    poster: 0,
  },
  'side-lying-inner-thigh-lift': {
    view: [98, 12],
    props: [mat({ x: 0.08, z: 0.1, length: 2.1 })],
    base: [sideLying, { legL: { at: [0.38, 0, -0.3], toeOut: 125, pole: [0.5, 1, 0.2] } }],
    keys: rep(
      { legR: { raise: -3, plane: 90, point: 5 } },
      { legR: { raise: -22, plane: 90, point: 5 } },
      { out: 1, pause: 0.4, back: 1.2, rest: 0.1 },
    ),
  },
  'copenhagen-plank': {
    view: [76, 7],
    props: [
      mat({ x: 0.08, z: 0.3, length: 1.3 }),
      kit.chair({ z: -0.83 }),
      kit.box([0, kit.CHAIR_HEIGHT + 0.015, -0.8], [0.36, 0.03, 0.34], 'cloth'),
    ],
    base: [
      kit.sidePlank,
      {
        pin: 'shoulders',
        at: [0, 0.5, 0.56],
        pitch: 87,
        armL: kit.handsOnHips,
        legL: { raise: 0 },
        legR: { raise: 4 },
      },
    ],
    keys: kit.hold(),
  },
  'prone-back-extension': {
    view: [78, 20],
    props: [mat()],
    base: [kit.prone, { arms: { in: 'world', raise: -82, plane: -10, bend: 3, turn: -60 } }],
    keys: rep(
      { nod: -4 },
      { flex: -26, nod: 6, arms: { raise: -75 } },
      { out: 1.3, pause: 0.8, back: 1.5 },
    ),
  },
  'prone-swimmer': {
    view: [66, 20],
    props: [mat({ z: 0.1, length: 2.1 })],
    base: [
      kit.prone,
      {
        flex: -14,
        nod: 2,
        arms: { raise: 163, plane: 20, rotate: 25, bend: 4, turn: -70 },
        legs: { raise: -3 },
      },
    ],
    keys: kit.alternate([[0.6, { armL: { raise: 184 }, legR: { raise: -18 } }]]),
  },
};
