import { aboutX, Frame, type Vec3 } from '../rig/space';
import { box, group, pair, type Point, type Prop, rod, tube } from './solids';

export const BENCH_HEIGHT = 0.43;
export const CHAIR_HEIGHT = 0.45;

interface Spot {
  x?: number;
  z?: number;
}

export function mat({ x = 0, z = 0, width = 0.75, length = 1.9 } = {}): Prop {
  return { solids: () => [], mat: { x, z, width, length } };
}

/** Its face is at `z` (or `x`), turned towards the origin. */
export function wall({ x, z = 0, height = 2.1 }: Spot & { height?: number }): Prop {
  const behind = (face: number): number => face + (face > 0 ? 0.03 : -0.03);
  return x === undefined
    ? box([0, height / 2, behind(z)], [1.1, height, 0.06], 'wall')
    : box([behind(x), height / 2, z], [0.06, height, 1.1], 'wall');
}

function fourLegs(x: number, z: number, [halfWidth, height, halfDepth]: Vec3): Prop {
  const leg = (across: number, along: number): Prop =>
    box(
      [x + across * halfWidth, height / 2, z + along * halfDepth],
      [0.036, height, 0.036],
      'wood',
    );
  return pair((across) => pair((along) => leg(across, along)));
}

/** The seat is 0.42 square. `facing` is 1 with the backrest at -Z, and -1 with it at +Z. */
export function chair({ x = 0, z = 0, facing = 1 }: Spot & { facing?: 1 | -1 } = {}): Prop {
  const back = z - facing * 0.19;
  return group([
    box([x, CHAIR_HEIGHT - 0.018, z], [0.42, 0.036, 0.42], 'wood'),
    fourLegs(x, z, [0.18, CHAIR_HEIGHT - 0.03, 0.185]),
    pair((side) => box([x + side * 0.18, 0.67, back], [0.036, 0.44, 0.03], 'wood')),
    box([x, 0.83, back], [0.4, 0.14, 0.034], 'wood'),
  ]);
}

export function step({ x = 0, z = 0, height = 0.3, width = 0.6, depth = 0.42 } = {}): Prop {
  return box([x, height / 2, z], [width, height, depth], 'frame');
}

/** The top is 1.1 wide and 0.75 deep. */
export function table({ x = 0, z = 0, height = 0.76 } = {}): Prop {
  const top = box([x, height - 0.018, z], [1.1, 0.036, 0.75], 'wood');
  return group([top, fourLegs(x, z, [0.5, height - 0.03, 0.32])]);
}

export const post = ({ x = 0, z = 0, height = 2 } = {}): Prop =>
  box([x, height / 2, z], [0.07, height, 0.07], 'wood');

/** `width` is the opening between its posts. */
export function doorway({ x = 0, z = 0, width = 0.8 } = {}): Prop {
  return group([
    pair((side) => post({ x: x + side * (width / 2 + 0.035), z, height: 2.03 })),
    box([x, 2.06, z], [width + 0.14, 0.07, 0.07], 'wood'),
  ]);
}

/** A towel held taut through the points. */
export const towel = (...points: Point[]): Prop => tube(points, 0.017, 'cloth');

/** A folded towel that slides on the floor under a point. */
export function slider(under: Point): Prop {
  const cloth = box(under, [0.2, 0.012, 0.26], 'cloth');
  return {
    solids: (skeleton) =>
      cloth
        .solids(skeleton)
        .map((solid) => ({ ...solid, frame: new Frame(solid.frame.origin.setY(0.006)) })),
  };
}

/** An upright on a foot, as benches and machines stand on. */
export function pedestal([x, height, z]: Vec3, across = false): Prop {
  return group([
    box([x, height / 2, z], [0.05, height, 0.05], 'frame'),
    box([x, 0.02, z], across ? [0.06, 0.04, 0.42] : [0.42, 0.04, 0.06], 'frame'),
  ]);
}

/** The pad is 1.15 by 0.27 and runs along Z, or along X if `across`. */
export function bench({ x = 0, z = 0, across = false } = {}): Prop {
  const foot = (end: number): Vec3 => [
    x + (across ? end : 0),
    BENCH_HEIGHT - 0.06,
    z + (across ? 0 : end),
  ];
  const pad = box([x, BENCH_HEIGHT - 0.035, z], across ? [1.15, 0.07, 0.27] : [0.27, 0.07, 1.15]);
  return group([pad, pair((end) => pedestal(foot(end * 0.42), across))], { equipment: 'bench' });
}

/** A seat and backrest for hips at [0, height + 0.1, 0] and a `pitch` of `-recline`. */
export function seat({ recline = 8, height = BENCH_HEIGHT, backrest = 0.75 } = {}): Prop {
  const trunk = new Frame(undefined, aboutX(-recline));
  trunk.origin.set(0, height + 0.1, 0);
  const behind = (along: number, depth: number): Vec3 => trunk.point([0, along, -depth]).toArray();
  const strut = behind(backrest * 0.55, 0.17);
  return group([
    box([0, height - 0.035, 0.08], [0.32, 0.07, 0.38]),
    box(behind(backrest / 2 - 0.05, 0.14), [0.27, backrest, 0.07], 'pad', -recline),
    pedestal([0, height - 0.06, 0.1]),
    pedestal([0, strut[1], strut[2] - 0.02]),
    rod([0, 0.03, 0.1], [0, 0.03, strut[2]]),
  ]);
}

export const inclineBench = (recline = 55): Prop =>
  group([seat({ recline, backrest: 0.9 })], { equipment: 'bench' });

export function pullUpBar({ height = 2.3, z = 0 } = {}): Prop {
  const upright = (side: number): Prop => pedestal([side * 0.62, height + 0.04, z], true);
  const bar = rod([-0.62, height, z], [0.62, height, z], 0.016, 'steel');
  return group([bar, pair(upright)], { equipment: 'pullupBar', heldBy: 'both' });
}

/** The bars are at x = ±0.27. */
export function dipBars(height = 1.15): Prop {
  const rail = (side: number): Prop => {
    const x = side * 0.27;
    return tube(
      [
        [x, 0, 0.35],
        [x, height, 0.35],
        [x, height, -0.35],
        [x, 0, -0.35],
      ],
      0.019,
    );
  };
  return group([pair(rail)], { equipment: 'machine', heldBy: 'both' });
}
