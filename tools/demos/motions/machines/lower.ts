import * as kit from '../../kit';
import * as machines from '../../props/lower-machines';

const { rep } = kit;
const onLegStation: kit.Pose = {
  at: [0, 0.62, 0],
  pitch: -12,
  arms: { at: [0.26, 0.515, 0.04], pole: 'back' },
  legs: { in: 'world', raise: 87, bend: 90 },
};
const kneesApart: kit.Pose = { legs: { spread: 38, bend: 78 } };
const kneesTogether: kit.Pose = { legs: { spread: 4, bend: 78 } };

function pedalling(angle: number): kit.Pose {
  const foot = (side: number): kit.Leg => ({
    at: [side * 0.13, 0.32 + side * 0.16 * Math.cos(angle), 0.2 + side * 0.16 * Math.sin(angle)],
    heel: 24 - side * 8 * Math.cos(angle),
  });
  return { legL: foot(1), legR: foot(-1) };
}

export const motions: kit.Motions = {
  'leg-extension-machine': {
    view: [58, 10],
    props: [machines.legExtensionMachine()],
    base: onLegStation,
    keys: rep({}, { legs: { bend: 6 } }, { pause: 0.4 }),
  },
  'seated-leg-curl-machine': {
    view: [78, 6],
    props: [machines.seatedLegCurlMachine()],
    base: onLegStation,
    keys: rep({ legs: { bend: 8 } }, { legs: { bend: 100 } }),
  },
  'lying-leg-curl-machine': {
    view: [100, 20],
    props: [machines.lyingLegCurlMachine()],
    base: [
      kit.prone,
      {
        at: [0, 0.535, 0],
        arms: { at: [0.22, 0.25, 0.64], thumb: 'in', pole: [1, 0, -1] },
        legs: { point: 10 },
      },
    ],
    keys: rep({ legs: { bend: 6 } }, { legs: { bend: 108 } }),
  },
  'hip-abduction-machine': {
    view: [30, 18],
    props: [machines.thighMachine(1)],
    base: onLegStation,
    keys: rep(kneesTogether, kneesApart),
  },
  'hip-adduction-machine': {
    view: [20, 18],
    props: [machines.thighMachine(-1)],
    base: onLegStation,
    keys: rep(kneesApart, kneesTogether),
    poster: -1,
  },
  'leg-press': {
    view: [112, 14],
    props: [machines.legPress()],
    base: {
      at: [0, 0.45, 0],
      pitch: -55,
      arms: { at: [0.34, 0.27, 0.0], pole: 'out' },
      legs: { heel: -125, pole: [0.15, 1, -1] },
    },
    keys: rep(
      { legs: { at: [0.17, 1.02, 0.8] } },
      { legs: { at: [0.17, 0.82, 0.6] } },
      { out: 1.4 },
    ),
  },
  'hack-squat': {
    view: [62, 8],
    props: [machines.hackSquatMachine()],
    base: {
      pitch: -30,
      nod: 12,
      legs: { at: [0.18, 0.1, 0.62], toeOut: 10 },
      arms: { in: 'chest', at: [0.24, 0.07, 0.2], pole: 'down' },
    },
    keys: rep({ at: [0, 0.88, -0.05], knees: 10 }, { at: [0, 0.53, 0.14] }, { out: 1.4 }),
  },
  'seated-calf-raise-machine': {
    view: [100, 8],
    props: [machines.seatedCalfMachine()],
    base: [
      kit.seated(),
      { legs: { at: [0.11, 0.08, 0.56], toeOut: 0 }, arms: { at: [0.14, 0.76, 0.34], turn: -80 } },
    ],
    keys: rep(
      { arms: { at: [0.14, 0.74, 0.34] } },
      { legs: { heel: 38 }, arms: { at: [0.14, 0.81, 0.34] } },
      { out: 1, pause: 0.5 },
    ),
  },
  'roman-chair-back-extension': {
    view: [100, 12],
    props: [machines.romanChair()],
    base: { at: [0, 0.82, 0], arms: kit.handsOnChest, legs: { in: 'world', raise: -45, bend: 2 } },
    keys: rep({ pitch: 112 }, { pitch: 46 }, { out: 1.4 }),
  },
  'stationary-bike': {
    view: [72, 8],
    props: [machines.stationaryBike()],
    base: {
      at: [0, 0.95, -0.03],
      pitch: 24,
      nod: -12,
      arms: { at: [0.2, 1.08, 0.58], thumb: 'in' },
    },
    keys: kit.cycle(1.3, pedalling),
  },
};
