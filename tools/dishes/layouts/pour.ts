import { oval, within, type Area } from '../engine/area';
import { deepen, mix, toasted } from '../engine/colour';
import { boxy, dome, plateau, radial, ramp, TURN } from '../engine/maths';
import { cloud, noise } from '../engine/noise';
import { restingHeight, type Portion, type Scene } from '../engine/piece';

/** Fills an area with a liquid or soft food up to `level`, against the wall of its dish. */
export function pour(scene: Scene, portion: Portion, area: Area, level: number): void {
  const seed = scene.dice.between(0, 99);
  scene.canvas.cover(area, level, (along, across, x, y) => {
    const distance = boxy(along, across, area.corners) + noise(x / 26, y / 26) * 0.009;
    if (distance > 1) return undefined;
    const point = portion.shape((x - area.x) / 100, (y - area.y) / 100, seed);
    if (!point) return undefined;
    point.colour = deepen(point.colour, ramp(0.9, 1, distance) * 0.55);
    if (portion.browned) {
      const heat =
        cloud(x / 48 + seed, y / 48) * 0.5 + point.height * 0.03 + ramp(0.78, 1, distance) * 0.4;
      point.colour = toasted(point.colour, heat + 0.18);
    }
    return point;
  });
}

/** Spoons a soft food onto whatever is there as a free-standing mound, and returns its level. */
export function spoon(scene: Scene, portion: Portion, area: Area, thickness = 16): number {
  const { canvas, dice } = scene;
  const seed = dice.between(0, 99);
  const rest = restingHeight(canvas, area);
  canvas.visit(area, 1.15, (index, along, across, x, y) => {
    const distance = boxy(along, across, area.corners) + cloud(x / 60 + seed, y / 60) * 0.11;
    if (distance > 1) return;
    const point = portion.shape((x - area.x) / 100, (y - area.y) / 100, seed);
    if (!point) return;
    const form = plateau(distance, 24 / area.width) * thickness + point.height;
    const colour = portion.browned
      ? toasted(point.colour, 0.2 + cloud(x / 35, y / 35) * 0.5)
      : point.colour;
    canvas.put(
      index,
      Math.max(rest + form, Math.min(rest + form + 6, (canvas.height[index] ?? 0) + 0.5)),
      form,
      colour,
      point.gloss,
    );
  });
  return rest + thickness;
}

/** The shaded inside of a heap, which shows in the gaps between its pieces. */
export function underlay(scene: Scene, portion: Portion, area: Area): void {
  const { canvas } = scene;
  const rest = restingHeight(canvas, area);
  const colour = deepen(mix(portion.colour, portion.glaze ?? portion.colour, 0.6), 1);
  const rise = Math.min(46, area.width * 0.28);
  canvas.visit(area, 1, (index, along, across) => {
    const distance = boxy(along, across, area.corners);
    if (distance > 1) return;
    const form = (1 - distance * distance) * rise;
    canvas.put(index, Math.max(rest + form, canvas.height[index] ?? 0), form, colour, 0.1);
  });
}

const STREAM_STEPS = 1400;

/** Where a poured stream is at a share of its way, in shares of the area that it crosses. */
type Path = (share: number) => [along: number, across: number];

function backAndForth(sweeps: number, seed: number): Path {
  return (share) => {
    const phase = share * sweeps * TURN + seed;
    const along = share * 1.7 - 0.85;
    const swing = Math.sin(phase) * (0.9 + noise(share * 7, seed) * 0.2) * dome(along);
    return [along + (Math.sin(phase * 2) * 0.16) / sweeps + swing * swing * 0.1, swing];
  };
}

function outwards(seed: number): Path {
  return (share) => {
    const way = Math.sqrt(share);
    const radius = way * (0.95 + noise(way * 13, seed) * 0.1);
    return [Math.cos(way * TURN * 2.8 + seed) * radius, Math.sin(way * TURN * 2.8 + seed) * radius];
  };
}

/** A thin stream poured over an area: back and forth, or in a spiral. */
export function drizzle(scene: Scene, portion: Portion, area: Area): void {
  const { canvas, dice } = scene;
  const seed = dice.between(0, 99);
  const swirled = portion.habit === 'swirl';
  const frame = { ...area, angle: area.angle + dice.spread(0.5) };
  const path = swirled ? outwards(seed) : backAndForth(Math.max(3.5, area.length / 42), seed);
  const girth = (swirled ? 9 : 5.2) * (portion.amount ?? 1);
  const thickness = new Map<number, number>();
  for (let step = 0; step < STREAM_STEPS; step++) {
    const share = step / STREAM_STEPS;
    const flow = (1 + noise(share * (swirled ? 16 : 40), seed + 9) * 0.5) * ramp(1.03, 0.88, share);
    canvas.visit(oval(within(frame, ...path(share)), girth * flow), 1, (index, x, y) => {
      const depth = dome(radial(x, y)) * Math.min(5, girth * flow * 0.7);
      if (depth > (thickness.get(index) ?? 0)) thickness.set(index, depth);
    });
  }
  for (const [index, depth] of thickness) {
    const colour = mix(canvas.colour[index] ?? 0, portion.colour, 0.3 + depth * 0.15);
    const relief = (canvas.relief[index] ?? 0) * 0.5 + depth;
    canvas.put(index, (canvas.height[index] ?? 0) + depth * 0.6, relief, colour, 0.95);
  }
}
