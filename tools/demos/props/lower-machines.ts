import { type Side } from '../rig/space';
import { bench, seat } from './furniture';
import { weightStack } from './lines';
import { gripped, machine, sided, stool } from './machine-parts';
import { beside, box, group, on, pair, type Point, type Prop, rod, tube } from './solids';

/** A padded roller across both shins, in front (1) or behind (-1), on an arm from the knee. */
function shinRoller(face: 1 | -1): Prop {
  const [left, right] = [
    on('kneeL', [0.13, -0.35, face * 0.085]),
    on('kneeR', [-0.13, -0.35, face * 0.085]),
  ];
  const hub = on('kneeR', [-0.14, 0, 0]);
  return group([
    rod(left, right, 0.05, 'pad'),
    tube([right, hub, beside(hub, [0, -0.12, -0.1])], 0.018),
  ]);
}

const sideHandles = (): Prop =>
  pair((side) =>
    tube(
      [
        [0, 0.46, -0.08],
        [side * 0.26, 0.5, -0.08],
        [side * 0.26, 0.52, 0.12],
      ],
      0.015,
    ),
  );

const legStation = (...parts: Prop[]): Prop =>
  gripped(
    machine(seat({ recline: 12, height: 0.52 }), weightStack(0, -0.55), sideHandles(), ...parts),
  );

export const legExtensionMachine = (): Prop => legStation(shinRoller(1));

export const seatedLegCurlMachine = (): Prop =>
  legStation(
    shinRoller(-1),
    rod([0.2, 0.73, 0.32], [-0.22, 0.73, 0.32], 0.05, 'pad'),
    rod([-0.22, 0.73, 0.32], [-0.22, 0.48, 0.3]),
  );

export const lyingLegCurlMachine = (): Prop =>
  gripped(
    machine(
      bench({ z: 0.22 }),
      weightStack(0, 1.05, 1.1),
      shinRoller(-1),
      rod([-0.26, 0.25, 0.64], [0.26, 0.25, 0.64], 0.015),
    ),
  );

/** Pads outside (1) or inside (-1) the knees. */
export function thighMachine(face: 1 | -1): Prop {
  const cradle = (side: Side): Prop => {
    const [knee, foot] = [sided('knee', side), sided('foot', side)];
    return group([
      box(on(knee, [side * face * 0.075, -0.02, -0.04]), [0.05, 0.2, 0.2], 'pad', knee),
      tube([[0, 0.42, 0.15], on(knee, [0, -0.17, -0.11]), on(foot, [0, -0.02, -0.14])], 0.018),
      box(on(foot, [0, -0.015, -0.02]), [0.13, 0.02, 0.26], 'frame', foot),
    ]);
  };
  return legStation(pair(cradle));
}

export function legPress(): Prop {
  const sled = (x: number): Point => on('footL', [x, -0.06, 0]);
  return gripped(
    machine(
      seat({ recline: 55, height: 0.35, backrest: 0.9 }),
      pair((side) =>
        tube([
          [side * 0.36, 0.02, -0.1],
          [side * 0.36, 0.2, 0.05],
          [side * 0.36, 1.28, 1],
          [side * 0.36, 0.02, 1],
          [side * 0.36, 0.02, -0.1],
        ]),
      ),
      box(on('footL', [-0.17, -0.025, 0]), [0.68, 0.035, 0.46], 'frame', 'footL'),
      rod(sled(0.36), sled(-0.7), 0.02, 'steel'),
      pair((side) => rod(sled(side * 0.43 - 0.17), sled(side * 0.47 - 0.17), 0.15, 'iron')),
    ),
  );
}

export function hackSquatMachine(): Prop {
  return gripped(
    machine(
      box(on('hips', [0, 0.3, -0.145]), [0.36, 0.85, 0.07], 'pad', 'hips'),
      pair((side) =>
        box(on('chest', [side * 0.13, 0.09, -0.02]), [0.1, 0.07, 0.24], 'pad', 'chest'),
      ),
      pair((side) =>
        tube([
          [side * 0.2, 0.02, 0.2],
          [side * 0.2, 1.6, -0.71],
          [side * 0.2, 0.02, -0.71],
          [side * 0.2, 0.02, 0.2],
        ]),
      ),
      box([0, 0.05, 0.52], [0.7, 0.1, 0.5], 'frame'),
      pair((side) => rod(on('chest', [side * 0.13, 0.09, 0.08]), sided('hand', side), 0.015)),
    ),
  );
}

export function seatedCalfMachine(): Prop {
  const over = (side: Side): Point => beside(sided('knee', side), [side * 0.1, 0.105, -0.07]);
  const middle = beside('kneeL', [-0.11, 0.105, -0.07]);
  const tip = beside('kneeL', [-0.11, -0.15, 0.42]);
  return machine(
    stool(),
    box([0, 0.04, 0.58], [0.46, 0.08, 0.12], 'frame'),
    rod(over(1), over(-1), 0.05, 'pad'),
    tube([middle, beside('kneeL', [-0.11, -0.15, 0.1]), tip, beside(tip, [0, 0.18, 0])]),
    rod([0, 0.3, 0.03], tip),
    rod(beside(tip, [0, 0.03, 0]), beside(tip, [0, 0.08, 0]), 0.14, 'iron'),
  );
}

export function romanChair(): Prop {
  return machine(
    box([0, 0.66, 0.01], [0.42, 0.24, 0.08], 'pad', 45),
    tube(
      [
        [0, 0.6, 0.03],
        [0, 0.03, -0.56],
        [0, 0.03, 0.3],
        [0, 0.6, 0.03],
      ],
      0.026,
    ),
    pair((end) => box([0, 0.02, end * 0.43 - 0.13], [0.5, 0.04, 0.06], 'frame')),
    box([0, 0.14, -0.615], [0.42, 0.025, 0.3], 'frame', 45),
    rod([-0.2, 0.35, -0.595], [0.2, 0.35, -0.595], 0.045, 'pad'),
  );
}

export function stationaryBike(): Prop {
  const crank = (side: Side): Prop => {
    const pedal = on(sided('foot', side), [0, -0.015, 0.06]);
    return group([
      box(pedal, [0.1, 0.02, 0.08], 'iron'),
      rod([side * 0.05, 0.3, 0.2], beside(pedal, [-side * 0.07, 0, 0]), 0.013, 'steel'),
    ]);
  };
  return gripped(
    machine(
      box([0, 0.83, -0.02], [0.15, 0.05, 0.26]),
      tube(
        [
          [0, 0.82, -0.03],
          [0, 0.3, 0.2],
          [0, 0.62, 0.66],
          [0, 1.08, 0.58],
        ],
        0.028,
      ),
      tube(
        [
          [0, 0.03, -0.25],
          [0, 0.3, 0.2],
          [0, 0.03, 0.85],
        ],
        0.028,
      ),
      pair((end) => box([0, 0.02, 0.3 + end * 0.55], [0.5, 0.04, 0.06], 'frame')),
      rod([-0.025, 0.3, 0.66], [0.025, 0.3, 0.66], 0.22, 'iron'),
      rod([-0.27, 1.08, 0.58], [0.27, 1.08, 0.58], 0.016, 'iron'),
      pair(crank),
    ),
  );
}
