import { resized, towards, within, type Area, type Point } from '../engine/area';
import { TURN } from '../engine/maths';
import { drop, restingHeight, type Portion, type Scene } from '../engine/piece';
import type { Arrangement } from './layout';
import { spoon } from './pour';
import { garnish, isLoose, scatter, serve } from './serve';

/** Centres for up to nine things, as shares of the dish, row by row. */
function grid(count: number, long: boolean): Point[] {
  const rows = long
    ? count > 4
      ? [Math.ceil(count / 2), Math.floor(count / 2)]
      : [count]
    : ROWS[count];
  if (!rows) throw new Error(`Cannot lay out ${count} pieces: the most is ${ROWS.length - 1}`);
  const widest = Math.max(...rows);
  return rows.flatMap((inRow, row) =>
    Array.from({ length: inRow }, (_, column) => ({
      x: (column * 2 + 1 - inRow) / widest,
      y: (row * 2 + 1 - rows.length) / rows.length,
    })),
  );
}

const ROWS = [[], [1], [2], [2, 1], [2, 2], [3, 2], [3, 3], [2, 3, 2], [3, 2, 3], [3, 3, 3]];

/** Round things on a round plate go in a ring, just overlapping, with any seventh in the middle. */
function setOutInRing(
  scene: Scene,
  carrier: Portion,
  well: Area,
  dress: (area: Area) => void,
): void {
  const count = carrier.amount ?? 1;
  const inRing = count > 5 ? count - 1 : count;
  const gap = Math.sin(Math.PI / inRing);
  const radius = ((well.width * gap) / (1 + gap)) * (count === 2 ? 1.26 : count < 6 ? 1.18 : 0.98);
  const start = count === 2 ? scene.dice.pick([-0.7, 0.7]) : scene.dice.angle();
  for (let piece = 0; piece < count; piece++) {
    const at = towards(
      well,
      start + (piece / inRing) * TURN,
      piece < inRing ? well.width - radius * 0.92 : 0,
    );
    dress(drop(scene, carrier, at, { scale: radius / carrier.length }));
  }
}

/** Sets out `amount` copies of a carrier at the largest size that fits, and dresses each. */
function setOut(scene: Scene, carrier: Portion, well: Area, dress: (area: Area) => void): void {
  const count = carrier.amount ?? 1;
  const long = carrier.length > carrier.width * 1.3;
  if (well.corners === 0 && !long && count > 1) return setOutInRing(scene, carrier, well, dress);
  const points = grid(count, long);
  const rows = new Set(points.map(({ y }) => y)).size;
  const columns = Math.round(1 / (1 + Math.min(...points.map(({ x }) => x))));
  const round = well.corners === 0;
  const frame = {
    ...resized(well, round && count > 2 ? 1.06 : 0.98),
    angle: round ? scene.dice.between(0.2, 0.6) : well.angle,
  };
  const scale = Math.min(
    1.7,
    frame.length / columns / carrier.width,
    (frame.width / rows / carrier.length) * (long ? 0.92 : 1.04),
  );
  for (const { x, y } of points) {
    const stagger = rows === 1 ? x * (long ? 0.12 : 0.4) : 0;
    const angle = frame.angle + TURN / 4 + scene.dice.spread(long ? 0.07 : 0.2);
    dress(drop(scene, carrier, within(frame, x, y + stagger), { angle, scale }));
  }
}

/** Builds up a filling in order; neighbouring loose foods are tossed together. */
export function pileUp(scene: Scene, parts: Portion[], area: Area): void {
  let mixture: Portion[] = [];
  let layers = 0;
  const addMixture = (): void => {
    if (mixture.length === 0) return;
    scatter(scene, mixture, area, layers === 0 ? 1.9 : Math.min(0.9, 0.3 + mixture.length * 0.14));
    mixture = [];
    layers++;
  };
  for (const part of parts) {
    if (isLoose(part)) {
      mixture.push(part);
      continue;
    }
    addMixture();
    if (part.habit === 'spread') spoon(scene, part, area, 9);
    else serve(scene, part, resized(area, part.habit === 'dollop' ? 0.55 : 0.95));
    layers++;
  }
  addMixture();
}

export const open: Arrangement = (scene, { base: [carrier], parts, toppings }, well) => {
  if (!carrier) return;
  setOut(scene, carrier, well, (area) => {
    const top = {
      ...resized(area, carrier.holds ?? 0.86),
      corners: carrier.shape(0.76, 0.76, 1) ? 0.45 : 0,
    };
    const near = {
      ...scene,
      bounds: undefined,
      zoom: Math.min(1.1, Math.max(0.85, area.width / 135)),
    };
    pileUp(near, parts, top);
    garnish(near, toppings, top);
  });
};

export const batch: Arrangement = (scene, { base: [carrier], parts, toppings }, well) => {
  if (!carrier) return;
  setOut(scene, carrier, well, (area) => {
    const top = { ...resized(area, 0.8), corners: carrier.shape(0.76, 0.76, 1) ? 0.8 : 0 };
    const near = { ...scene, bounds: undefined, zoom: 0.85 };
    scatter(
      near,
      parts,
      top,
      Math.min(0.42, parts.length * 0.16),
      restingHeight(scene.canvas, resized(top, 0.8)) + 3,
    );
    garnish(near, toppings, top);
  });
};
