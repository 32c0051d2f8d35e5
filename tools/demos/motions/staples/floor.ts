import * as kit from '../../kit';

const { alternate, hold, mat, rep } = kit;
const pushUp = rep({}, { elbows: 112 });

export const motions: kit.Motions = {
  'push-up': { view: [62, 14], props: [mat()], base: kit.highPlank, keys: pushUp, poster: -1 },
  'knee-push-up': { view: [62, 14], props: [mat()], base: kit.kneePlank, keys: pushUp, poster: -1 },
  'incline-push-up': {
    view: [105, 10],
    props: [kit.chair({ z: 0.52, facing: -1 }), kit.wall({ z: 0.75, height: 1.3 })],
    base: [
      kit.onToes(-0.88),
      {
        pitch: 50,
        elbows: 3,
        arms: { ...kit.flatHand([0.19, kit.CHAIR_HEIGHT, 0.37]), pole: [0.7, 0, -1] },
      },
    ],
    keys: rep({}, { elbows: 100 }),
  },
  plank: { view: [65, 12], props: [mat({ z: 0.05 })], base: kit.forearmPlank, keys: hold() },
  'side-plank': { view: [75, 12], props: [mat()], base: kit.sidePlank, keys: hold() },
  'bird-dog': {
    view: [-72, 14],
    props: [mat()],
    base: kit.quadruped,
    keys: alternate(
      rep(
        {},
        {
          armL: { in: 'world', raise: 92, bend: 4, curl: 0.1 },
          legR: { in: 'world', raise: -88, bend: 3, point: 20 },
        },
        { out: 1, pause: 0.6, rest: 0.1 },
      ),
    ),
  },
  'glute-bridge': {
    view: [72, 14],
    props: [mat({ z: -0.1 })],
    base: kit.hookLying,
    keys: rep(kit.bridgeDown, kit.bridgeUp, { pause: 0.6 }),
  },
  crunch: {
    view: [62, 20],
    props: [mat({ z: -0.1 })],
    base: [kit.hookLying, { arms: kit.handsBehindHead }],
    keys: rep({ flex: 4, nod: 6 }, { flex: 42, nod: 12 }, { out: 1, pause: 0.4 }),
  },
  superman: {
    view: [70, 22],
    props: [mat({ z: 0.1, length: 2.1 })],
    base: [kit.prone, { arms: { raise: 170, plane: 25, rotate: 25, bend: 4, turn: -70 } }],
    keys: rep({}, { flex: -20, legs: { raise: -12 }, arms: { raise: 174 } }, { pause: 0.8 }),
  },
  'side-lying-leg-raise': {
    view: [80, 16],
    props: [mat()],
    base: kit.sideLying,
    keys: rep({}, { legL: { raise: 40 } }),
  },
  'kneeling-hip-flexor-stretch': {
    view: [-70, 8],
    props: [mat({ length: 1.5 })],
    base: [kit.halfKneeling, { arms: kit.handsOnHips }],
    keys: rep({}, { at: [0, 0.458, 0.13], pitch: -4 }, { pause: 2 }),
  },
};
