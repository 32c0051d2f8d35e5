import {
  extent,
  inset,
  oval,
  pulledInside,
  reach,
  resized,
  spacedPoints,
  towards,
  within,
  type Area,
  type Point,
} from '../engine/area';
import { TURN } from '../engine/maths';
import { drop, restingHeight, type Placing, type Portion, type Scene } from '../engine/piece';
import { chooseGlaze, hollowWare } from '../scenery/vessels';
import { drizzle, pour, spoon, underlay } from './pour';

/** How many pieces it takes to cover a share of an area. */
function piecesToCover(scene: Scene, portion: Portion, area: Area, coverage: number): number {
  const each = Math.PI * portion.length * portion.width * (portion.solidity ?? 1) * scene.zoom ** 2;
  return Math.max(1, Math.round((extent(area) * coverage) / each));
}

/** How far a piece's centre keeps from an edge. */
function clearance(scene: Scene, portion: Portion): number {
  return (portion.length * 0.3 + portion.width * 0.45) * scene.zoom;
}

function place(scene: Scene, portion: Portion, at: Point, placing?: Placing): void {
  const point = scene.bounds
    ? pulledInside(inset(scene.bounds, clearance(scene, portion)), at)
    : at;
  // A long piece pushed against the side of the dish turns to lie along it.
  const turned =
    scene.bounds &&
    portion.length > 55 &&
    reach(inset(scene.bounds, portion.length * 1.15), point.x, point.y) > 1;
  const alongRim = Math.atan2(point.y, point.x) + TURN / 4 + scene.dice.spread(0.45);
  drop(scene, portion, point, {
    ...placing,
    angle: placing?.angle ?? (turned ? alongRim : undefined),
  });
}

function isBroad(portion: Portion): boolean {
  return portion.width > 36 && portion.length > 60;
}

/** Tosses several foods together over an area, sharing `coverage` by their amounts. */
export function scatter(
  scene: Scene,
  portions: Portion[],
  area: Area,
  coverage: number,
  sunkAt?: number,
): void {
  const total = portions.reduce((sum, portion) => sum + (portion.amount ?? 1), 0);
  const taken: Point[] = [];
  const drops = portions.flatMap((portion) => {
    const count = piecesToCover(scene, portion, area, (coverage * (portion.amount ?? 1)) / total);
    const room = inset(area, clearance(scene, portion) * 0.8);
    // Broad pieces go down first and the leading food last, so that neither hides nor is hidden.
    const priority = portion === portions[0] ? 0.4 : isBroad(portion) ? -0.5 : 0;
    return spacedPoints(room, count, scene.dice, taken).map((at) => ({
      portion,
      at,
      order: scene.dice.between(0, 1) + priority,
    }));
  });
  drops.sort((first, second) => first.order - second.order);
  for (const { portion, at } of drops) place(scene, portion, at, { sunkAt });
}

/** Piles one food over an area until nothing shows through. */
export function heap(scene: Scene, portion: Portion, area: Area): void {
  const fine = portion.width < 26 || (portion.solidity ?? 1) < 0.5;
  if (fine && area.width > 60)
    underlay(scene, portion, inset(area, clearance(scene, portion) + 16));
  scatter(scene, [portion], area, fine ? 1.6 : 1.4);
  scatter(scene, [portion], resized(area, 0.76), fine ? 0.8 : 0.65);
}

/** Overlapping slices in a gently curved row along an area's length. */
function fan(scene: Scene, portion: Portion, row: Area): void {
  const { dice, zoom } = scene;
  const round = portion.length < portion.width * 1.5;

  const span = Math.max(portion.width * 0.6 * zoom, row.length - portion.width * zoom * 1.1);
  const count = Math.round((span * 2) / (portion.width * zoom * (round ? 1.3 : 1.5))) + 1;
  const lanes =
    round && row.width > portion.width * zoom * 1.7
      ? [-1, 1].map((side) => (side * portion.width * zoom * 0.75) / row.width)
      : [0];
  for (const lane of lanes) {
    for (let slice = 0; slice < count; slice++) {
      const share = (slice / Math.max(1, count - 1)) * 2 - 1;
      const at = within(
        row,
        (share * span) / row.length,
        lane + (share * share - 0.4) * 0.2 + dice.spread(0.09),
      );
      const angle =
        row.angle + TURN / 4 + share * 0.22 + dice.spread(0.09) + (round ? dice.angle() : 0);
      const placing = { angle, scale: 1.06 - share * share * 0.16 };
      place(scene, portion, at, placing);
    }
  }
}

/** Overlapping slices most of the way round an area. */
export function wreath(scene: Scene, portion: Portion, area: Area): void {
  const start = scene.dice.angle();
  const count = Math.round((area.width * 4.2) / (portion.width * 1.35));
  for (let slice = 0; slice < count; slice++) {
    const angle = start + (slice / count) * 4.6;
    drop(scene, portion, towards(area, angle, area.width + scene.dice.spread(8)), {
      angle,
      scale: 1.25,
    });
  }
}

/** Lays out `amount` whole pieces, shrinking them only where they would not fit. */
function layWhole(scene: Scene, portion: Portion, given: Area): void {
  const count = portion.amount ?? 1;
  const long = portion.length > portion.width * 1.55;
  // Pieces too long to lie across the area lie along it.
  const lengthwise = count > 1 && long && portion.length * 1.25 > given.width;
  const area = lengthwise ? oval(given, given.width, given.length, given.angle + TURN / 4) : given;
  const room = extent(area) / (Math.PI * portion.length * portion.width * count * scene.zoom ** 2);
  const scale = Math.min(1.25, Math.max(0.6, Math.sqrt(room) * 1.04));
  const inRow = long || count < 3 || area.length > area.width * 1.3;
  const step = Math.min((area.length * 2) / count, portion.width * scale * scene.zoom * 2.5);
  for (let piece = 0; piece < count; piece++) {
    const inRing = count > 5 ? count - 1 : count;
    const turn = (piece / inRing) * TURN + scene.dice.spread(0.12);
    const out = piece < inRing ? (count > 4 ? 0.68 : 0.6) : 0;
    const at = inRow
      ? within(
          area,
          ((piece - (count - 1) / 2) * step) / area.length,
          count > 1 ? (piece % 2) * 0.3 - 0.15 : 0,
        )
      : within(area, Math.cos(turn) * out, Math.sin(turn) * out);
    const angle = area.angle + (count > 1 ? TURN / 4 : 0) + scene.dice.spread(long ? 0.14 : 1);
    drop(scene, portion, at, { angle, scale });
  }
}

/** A small dish of one food. */
export function ramekin(scene: Scene, portion: Portion, at: Point, radius: number): void {
  const area = oval(at, radius);
  const foot = restingHeight(scene.canvas, area) + 8;
  hollowWare(scene, area, chooseGlaze(scene, portion.colour), 24, 30, foot);
  const inside = inset(area, 17);
  if (portion.habit === 'heap' || portion.habit === 'sprinkle') {
    heap({ ...scene, bounds: inside }, { ...portion, amount: 1 }, inside);
  } else pour(scene, portion, inside, foot + 24);
}

/** Serves one food over an area, in the way that suits its cut. */
export function serve(scene: Scene, portion: Portion, area: Area): void {
  switch (portion.habit) {
    case 'heap':
    case 'sprinkle':
      return heap(scene, portion, area);
    case 'fan':
      return fan(scene, portion, area);
    case 'whole':
      return layWhole(scene, portion, area);
    case 'spread':
      return void spoon(scene, portion, resized(area, 0.92));
    case 'dollop':
      return place(scene, portion, area, {
        scale: Math.min(1.6, area.width / portion.width / scene.zoom),
      });
    case 'drizzle':
    case 'swirl':
      return drizzle(scene, portion, area);
    case 'pot':
      return ramekin(scene, portion, area, Math.min(104, area.width));
  }
}

function sprinkle(scene: Scene, portion: Portion, area: Area): void {
  const coverage =
    (portion.width < 4 ? 0.014 : portion.habit === 'sprinkle' ? 0.05 : 0.1) * (portion.amount ?? 1);
  scatter(scene, [portion], area, coverage * 0.6);
  scatter(scene, [portion], resized(area, 0.45), coverage * 2);
}

/** Finishes a dish: spoonfuls near the middle, larger things round the edge, the rest sprinkled. */
export function garnish(scene: Scene, toppings: Portion[], area: Area): void {
  let bearing = scene.dice.angle();
  for (const portion of toppings) {
    if (portion.habit === 'drizzle' || portion.habit === 'swirl')
      drizzle(scene, portion, resized(area, 0.8));
    else if (portion.habit === 'heap' || portion.habit === 'sprinkle')
      sprinkle(scene, portion, area);
    else if (portion.habit === 'dollop')
      place(scene, portion, area, { scale: Math.min(1.2, area.width / 150) });
    else {
      const at = within(area, Math.cos(bearing) * 0.72, Math.sin(bearing) * 0.72);
      serve(scene, portion, oval(at, 105, 80, area.angle + bearing + TURN / 4));
      bearing += 1.1;
    }
  }
}

export function isLoose(portion: Portion): boolean {
  return portion.habit === 'heap' || portion.habit === 'sprinkle';
}
