import * as kit from '../../kit';
import { hangingFrom, onShoulders, squatStance, stooped } from './shared';

const { hinged, pose, squatBottom } = kit;

// A jump's top is a key of its own, so the hips never rest at take-off. `hop` only marks the flight.
const inFlight: kit.Pose = { hop: 0.005 };
const swung = (raise: number, bend = 30): kit.Arm => ({ in: 'world', raise, bend, curl: 0.6 });
const onTiptoe: kit.Pose = { at: [0, 0.97, 0.03], pitch: 5, legs: { heel: 32, lift: 0 } };

const splitFeet: kit.Pose = {
  legL: { at: [0.12, 0, 0.44], lift: 0 },
  legR: { at: [-0.12, 0, -0.42], heel: 66, toeOut: 0, lift: 0 },
};
const splitLow = pose(splitFeet, {
  at: [0, 0.57, 0],
  pitch: 10,
  armL: swung(-40, 80),
  armR: swung(40, 80),
});
const splitHigh = pose(splitFeet, {
  at: [0, 0.85, 0.02],
  pitch: 6,
  legL: { heel: 12 },
  legR: { heel: 52 },
  armL: swung(-22, 80),
  armR: swung(26, 80),
});

const outForBalance: kit.Arm = { in: 'world', raise: 28, plane: 100, bend: 10 };
const bellArm = (raise: number, bend: number, rotate: number, spread = 0): kit.Pose => ({
  armL: { in: 'world', raise, bend, rotate, spread },
});
const bellBack = pose(hinged(62, 42), bellArm(-26, 4, -40, -15));
const bellRising = pose(hinged(10, 12), bellArm(4, 62, -22, -3));
const bellRacked = bellArm(20, 142, -24);

const locked: kit.Pose = { arms: { at: [0.2, 0.665, 0.02], pole: [0.6, -0.3, 1] } };

/** The left hand's place from its shoulder, and where the elbow points. */
const lifting = (at: kit.Vec3, pole: kit.Vec3): kit.Pose => ({
  armL: { in: 'root', at, pole, thumb: 'in' },
});
const snatchFloor = pose(stooped(0.49, 0.27, 56), lifting([-0.16, -0.605, 0], [1, 0, -0.5]));
const snatchHips = pose(hinged(14, 18), lifting([-0.13, -0.59, 0.1], [1, 0, -0.5]));
const snatchOverhead = lifting([-0.01, 0.665, 0], [1, 0, 0.2]);

/** Both hands on a bar, from their shoulders. */
const onBar = (at: kit.Vec3, pole: kit.Vec3, wrist = 0): kit.Pose => ({
  arms: { in: 'root', at, pole, wrist, thumb: 'in' },
});
const barAtThighs = hangingFrom({}, [0.28, 0.125]);
const barPulled = onBar([0.105, -0.32, 0.2], [1, 0.1, -0.7]);
const barTurning = onBar([0.105, -0.08, 0.27], [0.5, -1, -0.2]);
const barRacked = pose(onBar([0.11, 0.08, 0.05], [0.4, -0.2, 1], -40), { arms: { reach: 0.045 } });

export const motions: kit.Motions = {
  'jump-squat': {
    view: [52, 6],
    base: kit.stand(0.19, 12),
    keys: [
      [0.36, pose(onTiptoe, { arms: swung(60) })],
      [
        0.25,
        {
          ...inFlight,
          at: [0, 1.24, 0.03],
          arms: swung(115),
          legs: { raise: 3, spread: 5, bend: 8, point: 38, lift: 0 },
        },
      ],
      [0.25, pose(onTiptoe, inFlight, { arms: swung(60) })],
      [0.55, { ...squatBottom(0.6, 36), arms: swung(-38) }],
      [0.15, { ...squatBottom(0.6, 36), arms: swung(-38) }],
    ],
    poster: 1,
  },
  'split-jump': {
    view: [-70, 6],
    base: kit.standing,
    keys: kit.alternate([
      [0.34, splitHigh],
      [
        0.26,
        {
          ...inFlight,
          at: [0, 1.13, 0.02],
          pitch: 4,
          arms: swung(4, 80),
          legs: { raise: 14, spread: 2, bend: 36, point: 30, lift: 0 },
        },
      ],
      [0.26, kit.mirror(pose(splitHigh, inFlight))],
      [0.42, kit.mirror(splitLow)],
    ]),
    poster: -1,
  },
  'kettlebell-clean': {
    view: [48, 8],
    props: [kit.kettlebell('left', 'clean')],
    base: [kit.stand(0.24, 14), { armR: outForBalance }],
    keys: [
      [0.45, bellRising],
      [0.35, bellRacked],
      [0.8, bellRacked],
      [0.45, bellRising],
      [0.55, bellBack],
    ],
    poster: 1,
  },
  'dumbbell-thruster': {
    view: [42, 6],
    props: [kit.dumbbells()],
    base: [squatStance, { arms: onShoulders }],
    keys: [
      [1.2, squatBottom(0.48, 26)],
      [0.6, { knees: 14, arms: { at: [0.19, 0.16, 0.12] } }],
      [0.5, locked],
      [0.3, locked],
      [0.9, {}],
    ],
    poster: 2,
  },
  'dumbbell-snatch': {
    view: [38, 6],
    props: [kit.dumbbell('left')],
    base: [kit.stand(0.25, 16), { armR: outForBalance }],
    keys: [
      [0.55, snatchHips],
      [
        0.26,
        pose({ pitch: -4, legs: { heel: 24 } }, lifting([-0.06, -0.14, 0.24], [1, 0.6, -0.3])),
      ],
      [0.42, pose(squatBottom(0.83, 9), snatchOverhead)],
      [0.5, snatchOverhead],
      [0.4, snatchOverhead],
      [0.8, lifting([0.02, 0.06, 0.22], [0.6, -1, 0])],
      [0.7, snatchHips],
      [0.9, snatchFloor],
      [0.3, snatchFloor],
    ],
    poster: 2,
  },
  'barbell-hang-power-clean': {
    view: [42, 8],
    props: [kit.barbell({ plateRadius: 0.13 })],
    base: kit.stand(0.17, 10),
    keys: [
      [1, hangingFrom(hinged(48, 34), [0.28, 0.15])],
      [
        0.35,
        pose(hangingFrom({ pitch: -5 }, [0.28, 0.13]), {
          arms: { shrug: 0.04 },
          legs: { heel: 24 },
        }),
      ],
      [0.22, pose({ pitch: -4, legs: { heel: 14 } }, barPulled)],
      [0.2, pose(squatBottom(0.86, 5), barTurning)],
      [0.33, pose(squatBottom(0.76, 10), barRacked)],
      [0.7, barRacked],
      [0.4, barRacked],
      [0.4, barTurning],
      [0.35, barPulled],
      [0.45, barAtThighs],
      [0.3, barAtThighs],
    ],
    poster: 4,
  },
};
