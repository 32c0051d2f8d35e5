import { type Vec3 } from '../rig/space';
import { bench, pedestal, seat } from './furniture';
import { cable, weightStack } from './lines';
import { gripped, machine, sided, stool } from './machine-parts';
import { beside, box, group, on, pair, type Prop, rod, tube } from './solids';

/** A handle in each hand, on an arm that swings from the pivot (given for the left). */
export function levers([x, y, z]: Vec3): Prop {
  return pair((side) => {
    const hand = sided('hand', side);
    const root = on(hand, [side * 0.09, 0, 0]);
    const elbow = beside(root, [side * 0.08, 0, 0]);
    return group([
      rod(on(hand, [-side * 0.07, 0, 0]), root, 0.016, 'iron'),
      tube([root, elbow, [side * x, y, z], [0, y, z]], 0.018),
    ]);
  });
}

const chestPad = (): Prop =>
  group([
    box([0, 0.88, 0.19], [0.2, 0.3, 0.07], 'pad', 5),
    tube([
      [0, 0.88, 0.22],
      [0, 0.8, 0.4],
      [0, 0, 0.4],
    ]),
  ]);

const overhead = (height: number, from: number, to: number): Prop =>
  rod([0, height, from], [0, height, to], 0.026);

export const chestPressMachine = (): Prop =>
  gripped(
    machine(
      seat(),
      weightStack(0, -0.5, 1.75),
      overhead(1.75, -0.5, 0.2),
      levers([0.4, 1.75, 0.2]),
    ),
  );

export const shoulderPressMachine = (): Prop =>
  gripped(machine(seat(), weightStack(0, -0.6, 1.4), levers([0.45, 1.4, -0.6])));

export const pecDeck = (): Prop =>
  gripped(machine(seat(), weightStack(0, -0.5, 1.75), overhead(1.75, -0.5, -0.05), flyArms(-0.05)));

export const reversePecDeck = (): Prop =>
  gripped(
    machine(
      stool(),
      chestPad(),
      weightStack(0, 0.85, 1.75),
      overhead(1.75, 0.85, 0.05),
      flyArms(0.05),
    ),
  );

function flyArms(z: number): Prop {
  return pair((side) => {
    const hand = sided('hand', side);
    return tube(
      [
        beside(hand, [0, -0.08, 0]),
        beside(hand, [0, 0.55, 0]),
        [side * 0.15, 1.75, z],
        [0, 1.75, z],
      ],
      0.016,
    );
  });
}

export const seatedRowMachine = (): Prop =>
  gripped(
    machine(
      stool(),
      chestPad(),
      weightStack(0, 0.95),
      rod([0, 0.04, 0], [0, 0.04, 0.95]),
      levers([0.36, 0.04, 0.68]),
    ),
  );

export function assistedPullUpMachine(): Prop {
  const pad = beside('kneeL', [-0.088, -0.085, -0.1]);
  return gripped(
    machine(
      weightStack(0, 0.6, 2.3),
      pair((side) =>
        tube(
          [
            [side * 0.16, 2.3, 0.6],
            [side * 0.16, 2.3, 0.05],
            [side * 0.45, 2.3, 0.05],
          ],
          0.018,
        ),
      ),
      box(pad, [0.4, 0.07, 0.4]),
      rod(beside(pad, [0, -0.04, 0]), [0, 0.75, 0.6], 0.026),
    ),
  );
}

export function rowingMachine(): Prop {
  return gripped(
    machine(
      box([0, 0.24, -0.05], [0.08, 0.05, 1.5], 'steel'),
      pair((end) => pedestal([0, 0.22, end * 0.8 + 0.05])),
      box(beside('hips', [0, -0.125, 0]), [0.3, 0.06, 0.26]),
      pair((side) => box(on(sided('foot', side), [0, -0.02, 0]), [0.13, 0.02, 0.3], 'frame', -50)),
      rod([-0.09, 0.46, 0.98], [0.09, 0.46, 0.98], 0.24, 'iron'),
      rod(beside('handL', [0.06, 0, 0]), beside('handR', [-0.06, 0, 0]), 0.015, 'iron'),
      rod('hands', [0, 0.62, 0.85], 0.0045, 'steel'),
    ),
  );
}

export const latPulldownStation = (): Prop =>
  group(
    [
      stool(),
      rod([-0.22, 0.645, 0.27], [0.22, 0.645, 0.27], 0.048, 'pad'),
      tube([
        [0, 0.645, 0.27],
        [0, 0.6, 0.85],
      ]),
      cable([0, 2.05, 0.12], 'wideBar', { x: 0, z: 0.85 }),
    ],
    { equipment: 'cable', heldBy: 'both' },
  );

export const cableRowStation = (): Prop =>
  group(
    [
      bench({ z: -0.1 }),
      box([0, 0.3, 0.86], [0.5, 0.03, 0.32], 'frame', -60),
      cable([0, 0.62, 1.05], 'hands'),
    ],
    { equipment: 'cable', heldBy: 'both' },
  );
