import * as kit from '../../kit';
import { atSides, bandAtShoulders, bellByHorns, onHorns } from './shared';

const { handsOnHips, lungeBottom, pose, rep, splitStance, standing } = kit;
const splitSquat = rep(pose(splitStance, { knees: 14 }), lungeBottom, { out: 1.4, back: 1.2 });

const chairBehind = kit.chair({ z: -1 });
const rearFootRaised = rep(
  { at: [0, 0.88, -0.2], knees: 14, pitch: 8, legR: { at: [-0.1, 0.47, -0.9], heel: 152 } },
  { at: [0, 0.53, -0.32], pitch: 18, nod: -8, legR: { at: [-0.1, 0.49, -0.9], heel: 172 } },
  { out: 1.5, back: 1.2 },
);

/** The left foot stays on a surface of this height, which starts 0.3 ahead. */
function stepUp(height: number): kit.Key[] {
  const leading: kit.Pose = { legL: { at: [0.11, height, 0.53] } };
  const start = pose(leading, { at: [0, 0.92, 0.08], knees: 4, pitch: 12, nod: -4 });
  const rising = pose(leading, {
    at: [0, 0.86 + height, 0.3],
    pitch: 14,
    legR: { at: [-0.12, height + 0.01, 0.15], heel: 25 },
  });
  const top = pose(leading, {
    at: [0, 0.93 + height, 0.39],
    knees: 2,
    legR: { at: [-0.12, height, 0.53], lift: 0.04 },
  });
  return rep(start, top, { out: 1.4, pause: 0.4, back: 2, rest: 0.4, via: [rising] });
}

const strideAhead: kit.Pose = { legL: { at: [0.12, 0, 1.01] } };
const strideAside: kit.Pose = { legL: { at: [0.78, 0, 0.135], toeOut: 8, pole: [0.3, 0, 1] } };
const crossedBehind: kit.Pose = { legR: { at: [0.25, 0, -0.6], heel: 62, toeOut: 14 } };

export const motions: kit.Motions = {
  'split-squat': { view: [-70, 8], base: [standing, { arms: handsOnHips }], keys: splitSquat },
  'dumbbell-split-squat': {
    view: [-62, 8],
    props: [kit.dumbbells()],
    base: [standing, { arms: atSides }],
    keys: splitSquat,
  },
  'band-split-squat': {
    view: [-58, 8],
    props: [
      kit.band('handL', kit.on('footL', [0.06, 0, 0]), kit.on('footL', [-0.06, 0, 0]), 'handR'),
    ],
    base: [standing, { arms: bandAtShoulders }],
    keys: splitSquat,
  },
  'bulgarian-split-squat': {
    figure: 'female',
    view: [-74, 8],
    props: [chairBehind],
    base: [standing, { arms: handsOnHips }],
    keys: rearFootRaised,
  },
  'dumbbell-bulgarian-split-squat': {
    view: [-66, 8],
    props: [chairBehind, kit.dumbbells()],
    base: [standing, { arms: atSides }],
    keys: rearFootRaised,
  },
  'dumbbell-reverse-lunge': {
    view: [-64, 8],
    props: [kit.dumbbells()],
    base: [standing, { arms: atSides }],
    keys: kit.reverseLunge(),
  },
  'kettlebell-goblet-reverse-lunge': {
    figure: 'female',
    view: [-58, 8],
    props: [bellByHorns],
    base: [standing, { arms: onHorns }],
    keys: kit.reverseLunge(),
  },
  'barbell-reverse-lunge': {
    view: [-46, 8],
    props: [kit.barbell()],
    base: [standing, { pitch: 4, arms: kit.barOnBack }],
    keys: kit.reverseLunge(),
  },
  'forward-lunge': {
    view: [-68, 8],
    base: [standing, { arms: handsOnHips }],
    keys: rep({}, pose(strideAhead, { at: [0, 0.53, 0.56], pitch: 4, legR: { heel: 68 } }), {
      out: 1.5,
      back: 1.3,
      via: [pose(strideAhead, { at: [0, 0.8, 0.43], legL: { heel: -14 }, legR: { heel: 26 } })],
    }),
    poster: 1,
  },
  'lateral-lunge': {
    view: [18, 8],
    base: [kit.stand(0.1, 4), { arms: kit.handsClasped, legL: { pole: 'forward' } }],
    keys: rep({}, pose(strideAside, { at: [0.63, 0.6, -0.22], knees: 2, pitch: 36, nod: -20 }), {
      out: 1.5,
      back: 1.3,
      via: [pose(strideAside, { at: [0.37, 0.82, -0.07], knees: 2, pitch: 14, nod: -7 })],
    }),
  },
  'curtsy-lunge': {
    view: [24, 8],
    base: [standing, { arms: kit.handsClasped }],
    keys: rep({}, pose(crossedBehind, { at: [0.1, 0.57, -0.25], pitch: 14, nod: -7 }), {
      out: 1.5,
      via: [pose(crossedBehind, { at: [0.09, 0.81, -0.19], pitch: 8, legR: { heel: 46 } })],
    }),
  },
  'cossack-squat': {
    view: [20, 8],
    base: [
      kit.stand(0.57, 22),
      { arms: kit.armsForward, legs: { lift: 0 }, legL: { pole: [1.1, 0.3, 1] } },
    ],
    keys: rep(
      {},
      {
        at: [0.38, 0.4, -0.16],
        pitch: 32,
        nod: -18,
        legL: { pole: [0.45, 0.2, 1] },
        legR: { at: [-0.66, 0, 0.04], heel: -58, toeOut: 68 },
      },
      {
        out: 1.7,
        back: 1.4,
        via: [
          {
            at: [0.24, 0.65, -0.11],
            knees: 3,
            pitch: 20,
            nod: -10,
            legL: { pole: [0.8, 0.3, 1] },
            legR: { at: [-0.61, 0, 0.115], heel: -14, toeOut: 36 },
          },
        ],
      },
    ),
  },
  'step-up': {
    view: [-72, 8],
    props: [kit.step({ z: 0.5 })],
    base: [standing, { arms: handsOnHips }],
    keys: stepUp(0.3),
    poster: -1,
  },
  'dumbbell-step-up': {
    view: [-66, 8],
    props: [kit.bench({ z: 0.46, across: true }), kit.dumbbells()],
    base: [standing, { arms: atSides }],
    keys: stepUp(kit.BENCH_HEIGHT),
    poster: -1,
  },
};
