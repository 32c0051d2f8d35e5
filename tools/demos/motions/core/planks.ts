import * as kit from '../../kit';
import { radToDeg } from '../../rig/space';
import { Vector3 } from '../../three';
import { bearStance } from './shared';

const { alternate, flatHand, forearmPlank, highPlank, hold, mat, pose, rep, sidePlank } = kit;
const wideFeet: kit.Pose = { legs: { at: [0.22, 0, -0.77] } };

const onHands: kit.Pose = { arms: { ...flatHand([0.18, 0, 0.56]), pole: [0.3, -0.2, -1] } };
const onLeftHand = pose({ pitch: 79.5, spin: 10, twist: 22, armL: onHands.arms });
const onRightHand = kit.mirror(onLeftHand);
const upOnHands = pose(onHands, { pitch: 72 });

const handOffFloor: kit.Pose = {
  armL: {
    in: 'chest',
    at: [0.02, 0, 0.42],
    palm: [-0.3, -1, 0],
    fingers: [-0.7, 0.2, 0.6],
    pole: [1, -0.7, 0.2],
    curl: 0.15,
  },
};

const BELL = { x: 0.25, y: 0.248, z: 0.33, look: 24 };
/** The gaze follows the bell, so the head's turn gives its place even while no hand holds it. */
const watchedBell: kit.Point = ({ head, chest }) => {
  const look = radToDeg(Math.asin(head.direction([0, 0, 1]).dot(chest.direction([1, 0, 0]))));
  return new Vector3((BELL.x * look) / BELL.look, BELL.y, BELL.z);
};
const rightHandOnBell = (side: 1 | -1): kit.Pose => ({
  look: side * BELL.look,
  armR: {
    at: [side * BELL.x, BELL.y, BELL.z],
    palm: [0, -0.5, -1],
    fingers: [side * 0.4, -1, -0.2],
    pole: [-1, 0, -0.6],
    curl: 1,
    reach: 0.03,
  },
});

const topHandOnWaist: kit.Pose = { armL: kit.handsOnHips };

export const motions: kit.Motions = {
  'knee-plank': {
    view: [68, 12],
    props: [mat()],
    base: [
      kit.kneePlank,
      { pitch: 71.5, arms: { ...flatHand([0.13, 0, 0.83]), pole: [0.12, -1, -0.6] } },
    ],
    keys: hold(),
  },
  'bear-plank': {
    view: [84, 5],
    props: [mat({ z: -0.1, length: 1.5 })],
    base: bearStance(),
    keys: rep({ at: [0, 0.482, -0.2], pitch: 78 }, {}, { out: 0.6, pause: 2.8, rest: 0.3 }),
  },
  'plank-shoulder-tap': {
    view: [36, 12],
    props: [mat()],
    base: [highPlank, wideFeet, { arms: { at: [0.17, 0, 0.54] } }],
    keys: alternate(
      rep(
        {},
        {
          armL: {
            in: 'chest',
            at: [-0.13, 0, 0.085],
            palm: 'back',
            fingers: [-1, 0.4, -0.3],
            pole: [0.5, -0.6, 1],
            curl: 0.15,
          },
        },
        { out: 0.8, pause: 0.1, rest: 0.15, via: [handOffFloor] },
      ),
    ),
  },
  'plank-up-down': {
    view: [48, 12],
    props: [mat({ z: 0.05 })],
    base: [forearmPlank, wideFeet],
    keys: alternate([
      [0.65, onLeftHand],
      [0.65, upOnHands],
      [0.2, upOnHands],
      [0.65, onRightHand],
      [0.65, {}],
      [0.2, {}],
    ]),
    poster: 0,
  },
  'body-saw': {
    view: [82, 12],
    form: 'plank',
    props: [
      kit.slider(kit.beside('footL', [0, 0, 0.03])),
      kit.slider(kit.beside('footR', [0, 0, 0.03])),
    ],
    base: forearmPlank,
    keys: rep(
      { legs: { lift: 0 } },
      pose(kit.onToes(-0.98), { pitch: 84.8, legs: { lift: 0 }, arms: { pole: [0.12, -1, 0] } }),
      { out: 1.4 },
    ),
  },
  'kettlebell-plank-drag': {
    view: [30, 12],
    form: 'plank',
    props: [kit.kettlebell('both', 'down', watchedBell)],
    base: [highPlank, wideFeet, { arms: { at: [0.2, 0, 0.56] } }],
    keys: alternate([
      [0.8, rightHandOnBell(1)],
      [1.1, rightHandOnBell(-1)],
      [0.6, { look: -BELL.look }],
      [0.1, { look: -BELL.look }],
    ]),
    poster: 0,
  },
  'knee-side-plank': {
    view: [126, 14],
    props: [mat({ z: 0.15, width: 1.1, length: 1.5 })],
    base: [
      sidePlank,
      topHandOnWaist,
      { pin: 'knees', at: [0, 0.115, -0.33], pitch: 65, legs: { bend: 88, point: 30 } },
    ],
    keys: hold(),
  },
  'side-plank-hip-dip': {
    view: [66, 12],
    props: [mat()],
    base: [
      sidePlank,
      topHandOnWaist,
      {
        pin: 'shoulders',
        legR: { ankle: [0, 0.06, -0.755], pole: [1, 0, 0] },
        legL: { ankle: [0, 0.16, -0.775], pole: [1, 0, 0] },
      },
    ],
    keys: rep(
      { at: [0, 0.505, 0.51], pitch: 74, sideBend: -6 },
      { at: [0, 0.465, 0.45], pitch: 70, sideBend: 24 },
    ),
    poster: 0,
  },
  'star-side-plank': {
    view: [80, 8],
    props: [mat()],
    base: [
      sidePlank,
      {
        pitch: 62,
        elbows: 3,
        armR: { at: [0.04, 0, 0.53], fingers: [0.7, 0, 0.7], pole: [-1, 0, -0.5] },
        armL: { raise: 112 },
        legL: { raise: 38 },
      },
    ],
    keys: hold({ flex: -1.5, legL: { raise: 42 } }),
  },
};
