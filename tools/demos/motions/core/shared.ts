import * as kit from '../../kit';

/** On hands and toes with the knees hovering. Each diagonal pair may be moved forward. */
export const bearStance = (leftHand = 0, rightHand = 0): kit.Pose => ({
  at: [0, 0.525, -0.2 + (leftHand + rightHand) / 2],
  pitch: 84,
  armL: { ...kit.flatHand([0.18, 0, 0.32 + leftHand]), pole: [0.4, 0, -1] },
  armR: { ...kit.flatHand([-0.18, 0, 0.32 + rightHand]), pole: [-0.4, 0, -1] },
  legL: { at: [0.11, 0, -0.65 + rightHand], heel: 76 },
  legR: { at: [-0.11, 0, -0.65 + leftHand], heel: 76 },
});

/** A wide stance with the hands together in front of the chest, for the two ends of a chop. */
export const chopStance = kit.pose(kit.stand(0.28, 12), {
  arms: { in: 'chest', at: [0.012, -0.1, 0.52], palm: 'in', pole: [0.7, -1, -0.2], curl: 0.8 },
});

/** The hands outside the right knee. */
export const chopLow: kit.Pose = {
  at: [-0.03, 0.68, -0.19],
  pitch: 36,
  spin: -14,
  twist: -42,
  arms: { at: [0.012, -0.24, 0.55] },
};

/** The hands above the left shoulder, with the right foot pivoted. */
export const chopHigh: kit.Pose = {
  at: [0.06, 0.92, 0],
  knees: 6,
  spin: 34,
  twist: 28,
  nod: -14,
  arms: { at: [0.012, 0.42, 0.42] },
  legR: { heel: 42, toeOut: -38 },
};

export const chopMiddle: kit.Pose = { at: [0, 0.86, -0.07], pitch: 12, legR: { heel: 6 } };
