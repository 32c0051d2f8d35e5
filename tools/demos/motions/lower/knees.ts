import * as kit from '../../kit';
import { bridged, chairAhead, kneeHeld, onChairBack } from './shared';

const { hookLying, on, pose, rep } = kit;

/** A heel on the floor with the toes up, from 0 (under the knee) to 1 (nearly straight). */
const heelOut = (share: number, side = 1): kit.Leg => ({
  at: [side * 0.1, 0, 0.63 + 0.39 * share],
  heel: -22 - 40 * share,
});
const onHeels = (left: number, right: number): kit.Pose =>
  pose(bridged(26 - 6.5 * (left + right)), { legL: heelOut(left), legR: heelOut(right, -1) });
const walkingOut = [onHeels(0.35, 0), onHeels(0.35, 0.7), onHeels(1, 0.7)];

const sliding: kit.Pose = { legs: { lift: 0 } };
const towelUnder = (ankle: 'ankleL' | 'ankleR'): kit.Prop =>
  kit.slider(on(ankle, [0, -0.06, -0.03]));

const fromKnees = pose(kit.kneeling, { pin: 'knees', at: [0, 0.05, 0] });
const handsReady: kit.Arm = {
  in: 'chest',
  at: [0.24, -0.04, 0.3],
  palm: 'forward',
  fingers: [0, 1, 0.3],
  pole: [0.6, -1, -0.3],
  curl: 0.05,
};
const handsDown: kit.Arm = { ...kit.flatHand([0.25, 0, 0.92]), pole: [0.7, 0.4, -1] };
const heelAnchor = kit.group([
  kit.rod([-0.3, 0.15, -0.38], [0.3, 0.15, -0.38], 0.04, 'pad'),
  kit.pair((side) => kit.box([side * 0.33, 0.11, -0.38], [0.06, 0.22, 0.3], 'wood')),
]);

const onFoldedArms = pose(kit.prone, {
  flex: -8,
  arms: { at: [0.05, 0, 0.76], palm: 'down', fingers: [-1, 0, 0.6], pole: [1, -0.1, 0], curl: 0 },
});
const betweenFeet = (height: number): kit.Point => on('ankleL', [-0.056, height, 0.07]);
const dumbbellInFeet = kit.group(
  [
    kit.rod(betweenFeet(-0.157), betweenFeet(0.127), 0.015, 'steel'),
    kit.rod(betweenFeet(-0.153), betweenFeet(-0.085), 0.06, 'iron'),
    kit.rod(betweenFeet(0.055), betweenFeet(0.123), 0.06, 'iron'),
  ],
  { equipment: 'dumbbells' },
);

export const motions: kit.Motions = {
  'hamstring-bridge': {
    view: [80, 10],
    props: [kit.mat()],
    base: [hookLying, { legs: heelOut(0.72) }],
    keys: rep(bridged(0), bridged(22), { pause: 0.6, back: 1.6 }),
  },
  'hamstring-walkout': {
    view: [74, 12],
    props: [kit.mat()],
    base: hookLying,
    keys: rep(onHeels(0, 0), onHeels(1, 1), { out: 2.2, pause: 0.3, via: walkingOut }),
    poster: 1,
  },
  'sliding-leg-curl': {
    view: [72, 14],
    props: [towelUnder('ankleL'), towelUnder('ankleR')],
    base: [hookLying, sliding],
    keys: rep(onHeels(0, 0), onHeels(1, 1), { out: 2, back: 1.3 }),
    poster: -1,
  },
  'single-leg-sliding-leg-curl': {
    view: [76, 14],
    props: [towelUnder('ankleL')],
    base: [hookLying, sliding],
    keys: rep(pose(onHeels(0, 0), kneeHeld), pose(onHeels(1, 1), kneeHeld), { out: 3, back: 1.4 }),
  },
  'standing-hamstring-curl': {
    view: [104, 8],
    props: [chairAhead],
    base: [kit.standing, { pitch: 5, arms: onChairBack, legR: { at: [-0.07, 0, 0.135] } }],
    keys: rep(
      { legL: { at: [0.1, 0, -0.16], heel: 42 } },
      { legL: { in: 'world', raise: -4, bend: 128 } },
      { out: 1.1, pause: 0.9, back: 1.4 },
    ),
  },
  'nordic-hamstring-curl': {
    view: [100, 14],
    props: [kit.mat({ z: 0.3 }), heelAnchor],
    base: [fromKnees, { arms: handsReady }],
    keys: [
      [2.4, { pitch: 50 }],
      [0.7, { pitch: 66, arms: handsDown }],
      [0.45, { pitch: 76, arms: handsDown }],
      [0.5, { pitch: 62, arms: handsDown }],
      [0.7, { pitch: 44 }],
      [1, {}],
      [0.4, {}],
    ],
    poster: 0,
  },
  'dumbbell-leg-curl': {
    view: [108, 22],
    props: [kit.mat(), dumbbellInFeet],
    base: [onFoldedArms, { legs: { raise: 6, spread: -2.2, point: 10 } }],
    keys: rep({ legs: { bend: 26 } }, { legs: { bend: 88 } }, { back: 1.7 }),
  },
  'band-leg-curl': {
    view: [76, 20],
    props: [
      kit.mat(),
      kit.post({ x: 0.09, z: -1.3, height: 0.5 }),
      kit.band([0.09, 0.14, -1.27], on('ankleL', [0, 0.045, 0])),
      kit.rod(on('ankleL', [0, 0.03, 0]), on('ankleL', [0, 0.06, 0]), 0.04, 'band'),
    ],
    base: onFoldedArms,
    keys: rep({ legL: { bend: 10, point: 35 } }, { legL: { bend: 110, point: 15 } }, { back: 1.8 }),
  },
  'seated-knee-extension': {
    view: [58, 10],
    props: [kit.chair({ z: 0.05 })],
    base: [
      kit.seated(kit.CHAIR_HEIGHT),
      {
        arms: { at: [0.225, 0.44, 0.05], palm: 'in', pole: 'back', curl: 0.6 },
        legs: { at: [0.11, 0, 0.56], toeOut: 2 },
      },
    ],
    keys: rep(
      { legL: { in: 'world', raise: 84, bend: 84 } },
      { legL: { in: 'world', raise: 86, bend: 2 } },
      { pause: 2, back: 1.4 },
    ),
  },
  'reverse-nordic-curl': {
    view: [66, 8],
    props: [kit.mat({ z: -0.2, length: 1.3 })],
    base: [fromKnees, { arms: kit.handsOnChest }],
    keys: rep({}, { pitch: -36, nod: 14 }, { out: 2, back: 1.5 }),
  },
  'sissy-squat': {
    view: [70, 8],
    props: [kit.post({ x: -0.44, z: 0.3 })],
    base: [
      kit.standing,
      { armL: kit.handsOnHips, armR: { at: [-0.4, 1.15, 0.3], thumb: 'up', curl: 0.6 } },
    ],
    keys: rep(
      { at: [0, 1, 0.09], knees: 4, legs: { heel: 32 } },
      { at: [0, 0.68, 0.27], pitch: -32, nod: 22, legs: { heel: 52 } },
      { out: 1.9, back: 1.4 },
    ),
  },
};
