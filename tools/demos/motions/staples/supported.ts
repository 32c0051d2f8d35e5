import * as kit from '../../kit';

const { chestPressIn, chestPressOut, rep } = kit;

export const motions: kit.Motions = {
  'dumbbell-bench-press': {
    view: [42, 28],
    props: [kit.bench({ z: -0.33 }), kit.dumbbells()],
    base: kit.benchLying,
    keys: rep(chestPressOut, chestPressIn, { out: 1.3 }),
  },
  'incline-dumbbell-press': {
    view: [42, 16],
    props: [kit.inclineBench(60), kit.dumbbells()],
    base: [kit.reclined(60), chestPressOut],
    keys: rep(
      { arms: { at: [0.19, 0.3, 0.58] } },
      { arms: { at: [0.39, 0.02, 0.2] } },
      { out: 1.3 },
    ),
  },
  'pull-up': {
    view: [155, 6],
    props: [kit.pullUpBar()],
    base: kit.hanging(),
    keys: rep({}, { at: [0, 1.72, -0.04], pitch: -12, nod: -6, legs: { raise: 2 } }, { out: 1.3 }),
  },
  'wall-sit': {
    view: [55, 8],
    props: [kit.wall({ z: -0.115, height: 1.6 })],
    base: [kit.seated(0.41), { legs: { at: [0.14, 0, 0.56], toeOut: 4 }, arms: kit.handsOnChest }],
    keys: kit.hold(),
  },
};
