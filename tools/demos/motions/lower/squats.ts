import * as kit from '../../kit';
import {
  bandAtShoulders,
  bellByHorns,
  onHorns,
  onShoulders,
  pastKnee,
  squatStance,
} from './shared';

const { armsForward, armsHanging, rep, squatBottom } = kit;
const sumoStance = kit.pose(kit.stand(0.41, 30), { legs: { pole: [0.72, 0.3, 1] } });
const chairBehind = kit.chair({ z: -0.39 });
const onChair: kit.Pose = { at: [0, 0.555, -0.3], pitch: 30, nod: -15, arms: armsForward };
const onLeftLeg = kit.pose(kit.standing, { legL: { at: [0.03, 0, 0.135] }, knees: 8 });
const uprightSquat = rep({}, squatBottom(0.45, 26), { out: 1.5, back: 1.2 });

export const motions: kit.Motions = {
  'chair-squat': {
    view: [62, 8],
    props: [chairBehind],
    base: kit.stand(0.18, 12),
    keys: [
      [1.6, onChair],
      [0.4, { ...onChair, pitch: 24 }],
      [0.4, { ...onChair, pitch: 38 }],
      [1.1, { arms: armsHanging }],
      [0.4, { arms: armsHanging }],
    ],
    poster: 0,
  },
  'sumo-squat': {
    figure: 'female',
    view: [22, 8],
    base: [sumoStance, { arms: kit.handsClasped }],
    keys: rep({}, { at: [0, 0.5, -0.13], pitch: 17, nod: -8 }, { out: 1.4 }),
  },
  'prisoner-squat': {
    view: [38, 8],
    base: [squatStance, { arms: { ...kit.handsBehindHead, pole: [1, 0.2, 0] } }],
    keys: rep({}, squatBottom(0.44, 29), { out: 1.4 }),
  },
  'single-leg-chair-squat': {
    view: [66, 8],
    props: [chairBehind],
    base: [onLeftLeg, { legR: { in: 'world', raise: 26, bend: 12 } }],
    keys: rep(
      { arms: { ...armsForward, raise: 60 } },
      { ...onChair, pitch: 38, legR: { raise: 72, bend: 6 } },
      { out: 1.7, pause: 0.1, back: 1.2 },
    ),
  },
  'skater-squat': {
    view: [68, 8],
    props: [kit.box([-0.09, 0.04, -0.42], [0.3, 0.08, 0.3], 'cloth')],
    base: [onLeftLeg, { legR: { in: 'world', raise: -4, bend: 80, point: 30 } }],
    keys: rep(
      { arms: { ...armsForward, raise: 25 } },
      {
        at: [0, 0.53, -0.25],
        pitch: 48,
        nod: -22,
        arms: armsForward,
        legR: { raise: -22, bend: 100 },
      },
      { out: 1.7, pause: 0.1, back: 1.2 },
    ),
  },
  'pistol-squat': {
    view: [62, 8],
    base: [onLeftLeg, { arms: armsForward, legR: { in: 'world', raise: 35, bend: 3, point: 10 } }],
    keys: rep(
      {},
      { at: [0, 0.27, -0.18], pitch: 36, flex: 8, nod: -24, legR: { raise: 88 } },
      {
        out: 2,
        back: 1.6,
        via: [{ at: [0, 0.58, -0.21], pitch: 34, nod: -18, legR: { raise: 66 } }],
      },
    ),
  },
  'dumbbell-sumo-squat': {
    view: [24, 8],
    props: [kit.sharedDumbbell()],
    base: [sumoStance, { arms: { in: 'world', spread: -11, bend: 3, curl: 0.7 } }],
    keys: rep(
      { arms: { raise: 14 } },
      { at: [0, 0.48, -0.15], pitch: 23, nod: -10, arms: { raise: 3 } },
      { out: 1.5 },
    ),
  },
  'dumbbell-front-squat': {
    view: [52, 8],
    props: [kit.dumbbells()],
    base: [squatStance, { arms: onShoulders }],
    keys: uprightSquat,
  },
  'kettlebell-goblet-squat': {
    figure: 'female',
    view: [44, 8],
    props: [bellByHorns],
    base: [squatStance, { arms: onHorns }],
    keys: uprightSquat,
  },
  'kettlebell-front-rack-squat': {
    view: [30, 8],
    props: [kit.kettlebell('left', 'rack')],
    base: [
      squatStance,
      {
        armL: { ...kit.rack, at: [0.09, 0.02, 0.2] },
        armR: { in: 'world', raise: 65, plane: 70, bend: 8, turn: -60 },
      },
    ],
    keys: uprightSquat,
  },
  'band-squat': {
    view: [42, 8],
    props: [kit.band('handL', pastKnee('L'), 'footL', 'footR', pastKnee('R'), 'handR')],
    base: [squatStance, { arms: bandAtShoulders }],
    keys: rep({}, squatBottom(0.49, 30), { out: 1.5, back: 0.9 }),
  },
  'barbell-front-squat': {
    view: [42, 8],
    props: [kit.barbell()],
    base: [
      squatStance,
      { arms: { ...kit.barInFront, at: [0.285, 0.085, 0.08], reach: 0.05, pole: [0.35, 0, 1] } },
    ],
    keys: rep({}, squatBottom(0.44, 21), { out: 1.5, back: 1.2 }),
  },
};
