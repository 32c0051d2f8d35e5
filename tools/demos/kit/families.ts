import { type Key, type Pose, pose } from '../rig/pose';
import { flatHand, onToes } from './stances';
import { rep } from './timing';

/** The bottom of a squat from `stand(0.21, 18)`; 0.5 puts the thighs level. */
export const squatBottom = (hipHeight = 0.47, pitch = 34): Pose => ({
  at: [0, hipHeight, -0.09 - pitch * 0.0036],
  pitch,
  nod: -pitch * 0.5,
});

/** The hips pushed back over soft knees, the back flat. */
export const hinged = (pitch = 72, knees = 24): Pose => ({
  at: [0, 0.87, -pitch * 0.0027],
  pitch,
  knees,
  nod: -pitch * 0.14,
});

/** The bottom of a lunge with the left foot where it stood and the right one behind. */
export const lungeBottom: Pose = {
  at: [0, 0.53, -0.32],
  pitch: 8,
  legR: { at: [-0.12, 0, -0.76], heel: 68, toeOut: 0 },
};
/** The same feet with the legs nearly straight. */
export const splitStance = pose(lungeBottom, { at: [0, 0.8, -0.28], pitch: 5, legR: { heel: 48 } });

/** Steps back with the right foot, sinks and returns, from `standing`. */
export const reverseLunge = (): Key[] =>
  rep({}, lungeBottom, { out: 1.3, pause: 0.1, rest: 0.2, via: [splitStance] });

const handsDown = { ...flatHand([0.3, 0, 0.5]), pole: [0.7, 0.4, -1] } as const;
/** From `standing`: hands on the floor ahead of the feet, and the plank on those same hands. */
export const crouch: Pose = {
  pin: 'shoulders',
  at: [0, 0.555, 0.37],
  pitch: 72,
  flex: 16,
  nod: -15,
  arms: handsDown,
  legs: { heel: 34 },
};
export const plankFromCrouch = pose(onToes(), { arms: handsDown, elbows: 8, legs: { toeOut: 0 } });

/** Passed through as the feet jump between the two, with the hips high so the knees clear the floor. */
export const feetInFlight = pose(crouch, {
  at: [0, 0.56, 0.45],
  pitch: 94,
  flex: 10,
  legs: { at: [0.11, 0.1, -0.33], heel: 72 },
});

/** Hips up in a line from the shoulders, and down; both for `hookLying`. */
export const bridgeDown: Pose = {
  pin: 'shoulders',
  at: [0, 0.108, -0.48],
  arms: { in: 'world', raise: 81, plane: 12, bend: 2, turn: -90 },
};
export const bridgeUp = pose(bridgeDown, { pitch: -117, nod: 36 });

/** Arms for an overhead press with weights: at the shoulders, and locked out. */
export const pressLow: Pose = {
  arms: { in: 'chest', at: [0.35, 0.14, 0.11], thumb: 'in', pole: [0.8, -1, 0.45] },
};
export const pressHigh = pose(pressLow, { arms: { at: [0.2, 0.665, 0.04] } });

/** Arms for a chest press in any posture: locked out, and at the chest. */
export const chestPressOut: Pose = {
  arms: { in: 'chest', at: [0.19, -0.02, 0.64], thumb: 'in', pole: [1, -0.7, -0.6] },
};
export const chestPressIn = pose(chestPressOut, { arms: { at: [0.39, -0.12, 0.22] } });

/** A free arm for a row from a bent-over trunk: long, and pulled to the ribs. */
export const rowLong = { in: 'world', raise: 0, spread: 5, bend: 5 } as const;
export const rowPulled = { ...rowLong, raise: -82, spread: 14, bend: 88 } as const;
