import * as kit from '../../kit';
import { locate } from '../../props/solids';
import { arms, lyingWithWeights, staggered } from './shared';

const { rep } = kit;
const hugging: kit.Arm = { raise: 82, rotate: -85, bend: 22, thumb: 'up' };
const standingFly = rep(arms({ spread: 88 }), arms({ spread: -1 }), { pause: 0.5, back: 1.7 });
const ANCHOR: kit.Vec3 = [0, 1.3, -1];

/** Where a band from the anchor passes the trunk: straight, until it would cut through the body. */
const pastRibs =
  (side: 1 | -1): kit.Point =>
  (skeleton) => {
    const [anchor, hand] = [
      locate(ANCHOR, skeleton),
      locate(side === 1 ? 'handL' : 'handR', skeleton),
    ];
    const point = anchor.lerp(hand, Math.min(0.95, -anchor.z / (hand.z - anchor.z)));
    return point.setX(side * Math.max(0.19, side * point.x));
  };

const slidTo = (halfWidth: number, elbows: number): kit.Pose => ({
  elbows,
  arms: { at: [halfWidth, 0, 0.48], lift: 0 },
});

export const motions: kit.Motions = {
  'standing-chest-squeeze': {
    view: [42, 8],
    base: [kit.standing, arms({ in: 'chest', palm: 'in', pole: [1, -0.45, 0], curl: 0 })],
    keys: rep(
      arms({ at: [0.003, -0.06, 0.25], fingers: [0, 1, 0.7] }),
      arms({ at: [0.003, -0.04, 0.59], fingers: [0, 0.3, 1] }),
      { out: 1.5, pause: 0.5 },
    ),
    poster: -1,
  },
  'sliding-chest-fly': {
    view: [22, 18],
    props: [
      kit.slider(kit.beside('handL', [0, 0, 0.02])),
      kit.slider(kit.beside('handR', [0, 0, 0.02])),
    ],
    base: [kit.kneePlank, arms({ fingers: [0.3, 0, 1], pole: [1, 0.5, -0.6] })],
    keys: rep(slidTo(0.17, 18), slidTo(0.58, 38), { out: 1.5, via: [slidTo(0.4, 30)] }),
  },
  'dumbbell-floor-fly': {
    view: [28, 36],
    props: [kit.mat({ z: -0.1 }), kit.dumbbells()],
    base: [lyingWithWeights, arms({ ...hugging, raise: 88 })],
    keys: rep(arms({ spread: 6 }), arms({ spread: 103 }), { out: 1.5 }),
  },
  'band-chest-fly': {
    view: [-32, 12],
    props: [kit.doorAnchor(ANCHOR), kit.band('handL', pastRibs(1), ANCHOR, pastRibs(-1), 'handR')],
    base: [staggered, arms(hugging)],
    keys: standingFly,
    poster: -1,
  },
  'cable-chest-fly': {
    view: [-16, 10],
    props: [kit.cable([1.05, 1.4, -0.4], 'handL'), kit.cable([-1.05, 1.4, -0.4], 'handR')],
    base: [staggered, arms(hugging)],
    keys: standingFly,
    poster: -1,
  },
};
