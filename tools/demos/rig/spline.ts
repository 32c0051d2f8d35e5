import { itemAt } from './space';

export interface Knot<Value> {
  /** Seconds from the knot before. */
  seconds: number;
  value: Value;
  stop: boolean;
}

/** Part of the way from the knot before `index` to the knot at it. */
export interface Moment {
  index: number;
  share: number;
}

export const looped = <Item>(list: readonly Item[], index: number): Item =>
  itemAt(list, ((index % list.length) + list.length) % list.length);

/**
 * A looping monotone cubic. It never overshoots, rests where a value turns round or repeats,
 * and flows through every other knot. Angles take the short way past a full turn.
 */
function sampleNumber(knots: Knot<number | undefined>[], moment: Moment, isAngle: boolean): number {
  const change = (index: number): number => {
    const [from, to] = [looped(knots, index - 1).value, looped(knots, index).value];
    if (from === undefined || to === undefined) return 0;
    const step = to - from;
    return isAngle && Math.abs(step) > 230 ? step - 360 * Math.sign(step) : step;
  };
  const rests = (index: number): boolean =>
    looped(knots, index).stop || change(index) * change(index + 1) <= 0;
  const speed = (index: number): number => {
    if (rests(index)) return 0;
    const before = change(index) / looped(knots, index).seconds;
    const after = change(index + 1) / looped(knots, index + 1).seconds;
    const boost = 1 + 0.25 * (Number(rests(index - 1)) + Number(rests(index + 1)));
    return (boost * 2 * before * after) / (before + after);
  };
  const { index, share } = moment;
  const { seconds } = looped(knots, index);
  return (
    (looped(knots, index - 1).value ?? 0) +
    change(index) * share * share * (3 - 2 * share) +
    seconds * share * (1 - share) * (speed(index - 1) * (1 - share) - speed(index) * share)
  );
}

/**
 * Interpolates every number and vector of a record; a missing number counts as 0.
 * Knots without a value are not comparable with their neighbours, which rest there.
 */
export function sampleFields<Fields extends object>(
  knots: Knot<Fields | undefined>[],
  moment: Moment,
): Fields {
  const ends = [moment.index - 1, moment.index]
    .flatMap((index) => Object.entries(looped(knots, index).value ?? {}))
    .filter(([, value]) => value !== undefined);
  const channel = (name: string, axis?: number): number => {
    const numbers = knots.map((knot) => {
      if (!knot.value) return { ...knot, value: undefined };
      const field = (knot.value as Record<string, number | number[] | undefined>)[name];
      return { ...knot, value: (Array.isArray(field) ? field[axis ?? 0] : field) ?? 0 };
    });
    return sampleNumber(numbers, moment, axis === undefined);
  };
  const fields = [...new Map(ends)].map(([name, value]) => {
    if (Array.isArray(value)) return [name, [0, 1, 2].map((axis) => channel(name, axis))];
    return [name, typeof value === 'number' ? channel(name) : value];
  });
  return Object.fromEntries(fields) as Fields;
}
