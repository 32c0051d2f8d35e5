import * as kit from '../../kit';
import { atSides, hangingFrom, stooped } from './shared';

const { hinged, on, pose, rep, standing } = kit;
const softKnees: kit.Pose = { knees: 8 };
const slowlyDown = { out: 1.7, back: 1.2 };
const openHands: kit.Pose = { arms: { curl: 0.1 } };

/** With the hands this far either side of the midline, brushing the legs. */
const romanian = (halfGrip: number, ahead = 0.135): kit.Key[] =>
  rep(hangingFrom(softKnees, [halfGrip, ahead]), hangingFrom(hinged(), [halfGrip, ahead]), {
    ...slowlyDown,
    via: [hangingFrom(hinged(38, 18), [halfGrip, ahead - 0.015])],
  });

const goodMorning = (pitch: number): kit.Key[] =>
  rep({ ...softKnees, pitch: 3 }, hinged(pitch), slowlyDown);

/** From the floor, past the knees, to standing. */
const deadlift = (floor: kit.Pose, knees: kit.Pose, top: kit.Pose): kit.Key[] =>
  rep(floor, top, { out: 1.4, pause: 0.4, back: 1.6, rest: 0.5, via: [knees] });

const onLeftLeg = pose(standing, {
  knees: 14,
  legL: { at: [0.04, 0, 0.135] },
  legR: { in: 'world', raise: -4, bend: 52, point: 0 },
});
const tipped = pose(
  hinged(78, 22),
  { at: [0, 0.9, -0.12], knees: 22 },
  { legR: { raise: -78, bend: 4 } },
);

const kickstand: kit.Pose = { legR: { at: [-0.12, 0, -0.14], heel: 52 } };
const bandOverBack = kit.band(
  'footL',
  'handL',
  on('chest', [0.13, 0.07, 0.04]),
  on('chest', [0.11, 0.075, -0.05]),
  on('chest', [0, 0.03, -0.1]),
  on('chest', [-0.11, 0.075, -0.05]),
  on('chest', [-0.13, 0.07, 0.04]),
  'handR',
  'footR',
  'footL',
);

export const motions: kit.Motions = {
  'bodyweight-good-morning': {
    view: [96, 3],
    base: [
      standing,
      {
        arms: {
          ...kit.handsBehindHead,
          at: [0.085, 0.06, -0.04],
          palm: 'in',
          pole: [1, -0.3, 0.3],
        },
      },
    ],
    keys: goodMorning(72),
  },
  'band-good-morning': {
    view: [108, 8],
    props: [bandOverBack],
    base: [kit.stand(0.16), { arms: { ...kit.rack, at: [0.15, -0.06, 0.17] } }],
    keys: goodMorning(74),
  },
  'barbell-good-morning': {
    view: [128, 10],
    props: [kit.barbell({ plateRadius: 0.13 })],
    base: [kit.stand(0.16), { arms: kit.barOnBack }],
    keys: goodMorning(70),
  },
  'wall-hip-hinge': {
    view: [84, 6],
    props: [kit.wall({ z: -0.33, height: 1.8 })],
    base: [standing, openHands],
    keys: rep(
      hangingFrom({}, [0.12, 0.1]),
      hangingFrom({ ...hinged(54, 20), at: [0, 0.87, -0.21] }, [0.12, 0.065]),
      {
        out: 1.5,
        back: 1.2,
        via: [hangingFrom({ ...hinged(28, 14), at: [0, 0.9, -0.11] }, [0.12, 0.1])],
      },
    ),
  },
  'kickstand-romanian-deadlift': {
    view: [104, 8],
    base: [standing, kickstand, { legL: { at: [0.05, 0, 0.135] } }, openHands],
    keys: rep(hangingFrom(softKnees, [0.08, 0.12]), hangingFrom(hinged(76, 26), [0.06, 0.1]), {
      ...slowlyDown,
      via: [hangingFrom(hinged(40, 20), [0.07, 0.125])],
    }),
  },
  'single-leg-romanian-deadlift': {
    view: [104, 8],
    base: [onLeftLeg, { arms: kit.armsHanging }],
    keys: rep({}, tipped, { out: 1.8, pause: 0.3, back: 1.5 }),
  },
  'dumbbell-single-leg-romanian-deadlift': {
    view: [110, 8],
    props: [kit.dumbbells()],
    base: onLeftLeg,
    keys: rep(hangingFrom({}, [0.17, 0.16]), hangingFrom(tipped, [0.17, 0.22]), {
      out: 1.8,
      back: 1.5,
    }),
  },
  'dumbbell-romanian-deadlift': {
    figure: 'female',
    view: [110, 8],
    props: [kit.dumbbells()],
    base: standing,
    keys: romanian(0.165, 0.15),
  },
  'kettlebell-romanian-deadlift': {
    view: [104, 8],
    props: [kit.kettlebell()],
    base: kit.stand(0.16),
    keys: romanian(0.04, 0.17),
  },
  'band-romanian-deadlift': {
    view: [108, 8],
    props: [kit.band('handL', on('footL', [0.055, 0, 0]), on('footR', [-0.055, 0, 0]), 'handR')],
    base: standing,
    keys: romanian(0.2, 0.115),
  },
  'dumbbell-deadlift': {
    view: [108, 8],
    props: [kit.dumbbells()],
    base: [standing, { arms: { ...atSides, spread: 8 } }],
    keys: rep({}, pose(stooped(0.67, 0.29, 58), { arms: { raise: -4 } }), slowlyDown),
  },
  'kettlebell-deadlift': {
    view: [58, 8],
    props: [kit.kettlebell()],
    base: kit.stand(0.23, 14),
    keys: deadlift(
      hangingFrom(stooped(0.63, 0.32, 62), [0.04, 0.03]),
      hangingFrom(stooped(0.83, 0.22, 42), [0.04, 0.1]),
      hangingFrom({}, [0.04, 0.15]),
    ),
    poster: -1,
  },
  'barbell-deadlift': {
    view: [128, 12],
    props: [kit.barbell({ plateRadius: 0.225 })],
    base: standing,
    keys: deadlift(
      hangingFrom(stooped(0.625, 0.3, 62), [0.25, 0.1]),
      hangingFrom(stooped(0.83, 0.25, 50), [0.25, 0.105]),
      hangingFrom({}, [0.25, 0.12]),
    ),
    poster: -1,
  },
  'barbell-sumo-deadlift': {
    view: [28, 10],
    props: [kit.barbell({ plateRadius: 0.225 })],
    base: kit.stand(0.45, 35),
    keys: deadlift(
      hangingFrom(stooped(0.54, 0.24, 49), [0.16, 0.115]),
      hangingFrom(stooped(0.75, 0.2, 40), [0.16, 0.125]),
      hangingFrom({}, [0.16, 0.13]),
    ),
    poster: -1,
  },
  'cable-pull-through': {
    view: [72, 8],
    props: [kit.cable([0, 0.25, -1.05], 'rope')],
    base: kit.stand(0.24, 12),
    keys: rep(
      pose(hangingFrom({ pitch: 3 }, [0.045, 0.14]), { arms: { thumb: 'forward' } }),
      pose(hangingFrom(hinged(68, 30), [0.045, -0.12]), { arms: { thumb: 'forward' } }),
      slowlyDown,
    ),
  },
};
