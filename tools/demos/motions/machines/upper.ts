import * as kit from '../../kit';
import * as machines from '../../props/upper-machines';

const { rep, reclined, seated } = kit;
const flyOpen: kit.Pose = { arms: { raise: 80, plane: 82, rotate: 0, bend: 18, thumb: 'up' } };
const flyClosed = kit.pose(flyOpen, { arms: { plane: 2 } });

export const motions: kit.Motions = {
  'chest-press-machine': {
    view: [52, 10],
    props: [machines.chestPressMachine()],
    base: [reclined(8), kit.chestPressOut],
    keys: rep({ arms: { at: [0.33, -0.1, 0.24] } }, { arms: { at: [0.27, -0.11, 0.62] } }),
  },
  'shoulder-press-machine': {
    view: [35, 8],
    props: [machines.shoulderPressMachine()],
    base: reclined(8),
    keys: rep(kit.pressLow, kit.pose(kit.pressHigh, { arms: { at: [0.3, 0.645, 0.1] } })),
  },
  'pec-deck': {
    view: [25, 10],
    props: [machines.pecDeck()],
    base: reclined(8),
    keys: rep(flyOpen, flyClosed),
    poster: -1,
  },
  'reverse-pec-deck': {
    view: [150, 14],
    props: [machines.reversePecDeck()],
    base: [seated(), { pitch: 5 }],
    keys: rep(flyClosed, kit.pose(flyOpen, { arms: { plane: 92, reach: -0.03 } })),
  },
  'seated-row-machine': {
    view: [125, 12],
    props: [machines.seatedRowMachine()],
    base: [seated(), { pitch: 5, arms: { pole: [0.3, -0.6, -1] } }],
    keys: rep(
      { arms: { at: [0.24, 0.86, 0.67], reach: 0.03 } },
      { arms: { at: [0.24, 0.8, 0.2], reach: -0.03 } },
    ),
  },
  'lat-pulldown': {
    view: [140, 8],
    props: [machines.latPulldownStation()],
    base: [seated(), { arms: { thumb: 'in', pole: [1, -1, 0.1] } }],
    keys: rep(
      { pitch: -4, arms: { at: [0.36, 1.635, 0.1] } },
      { pitch: -15, nod: -5, arms: { at: [0.36, 1.06, 0.07], reach: -0.02 } },
    ),
  },
  'seated-cable-row': {
    view: [115, 12],
    props: [machines.cableRowStation()],
    base: {
      at: [0, 0.53, 0],
      legs: { ankle: [0.14, 0.29, 0.75], point: 5 },
      arms: { pole: [0.5, -0.5, -1] },
    },
    keys: rep(
      { pitch: 8, arms: { at: [0.06, 0.78, 0.65], reach: 0.03 } },
      { pitch: -4, arms: { at: [0.06, 0.76, 0.17], reach: -0.03 } },
    ),
  },
  'assisted-pull-up-machine': {
    view: [140, 6],
    props: [machines.assistedPullUpMachine()],
    base: [
      kit.hanging(),
      { arms: { at: [0.33, 2.3, 0.05] }, legs: { in: 'world', raise: 0, bend: 90, point: 40 } },
    ],
    keys: rep({}, { at: [0, 1.7, -0.02], pitch: -8, nod: -6 }, { out: 1.3 }),
  },
  'parallel-bar-dip': {
    view: [60, 8],
    props: [kit.dipBars()],
    base: {
      pin: 'shoulders',
      arms: { at: [0.27, 1.15, 0.03], pole: [0.2, 0, -1] },
      legs: { in: 'world', raise: 8, bend: 70, point: 35 },
    },
    keys: rep(
      { at: [0, 1.77, 0.04], pitch: 10, elbows: 4 },
      { at: [0, 1.53, 0.2], pitch: 28, nod: -12 },
    ),
  },
  'rowing-machine': {
    view: [78, 10],
    props: [machines.rowingMachine()],
    base: {
      legs: { at: [0.12, 0.33, 0.62], heel: -50 },
      arms: { in: 'root', thumb: 'in', pole: [0.7, -0.8, -0.6] },
    },
    keys: [
      [0.55, { at: [0, 0.42, -0.34], pitch: 10, arms: { at: [0.03, -0.17, 0.61] } }],
      [0.55, { at: [0, 0.42, -0.39], pitch: -22, nod: 12, arms: { at: [0.03, -0.16, 0.25] } }],
      [0.7, { at: [0, 0.42, -0.37], pitch: 18, arms: { at: [0.03, -0.17, 0.61] } }],
      [0.9, { at: [0, 0.42, 0.04], pitch: 20, nod: -12, arms: { at: [0.03, -0.17, 0.61] } }],
    ],
  },
};
