import { oval, reach, type Area, type Point } from './area';
import type { Canvas, Texel } from './canvas';
import { deepen, filtered, mix, toasted, type Colour } from './colour';
import { clamp, ramp } from './maths';
import { cloud, noise } from './noise';
import type { Dice } from './random';

/** A piece's surface over x and y in -1..1, or nothing outside its outline. `seed` is 0..100. */
export type Shape = (x: number, y: number, seed: number) => Texel | undefined;

/** How a cook would put this cut on a plate. */
export type Habit =
  'heap' | 'fan' | 'whole' | 'sprinkle' | 'spread' | 'dollop' | 'drizzle' | 'swirl' | 'pot';

export interface Piece {
  /** Half-sizes in scene units. */
  length: number;
  width: number;
  habit: Habit;
  shape: Shape;
  /** How far the outline strays from the ideal shape, as a share of its width. */
  wobble?: number;
  /** Height of the fine grain that breaks up highlights. */
  grain?: number;
  /** Share of its bounding ellipse that the piece fills, where that is far below 1. */
  solidity?: number;
  /** Share of its size that a topping may cover. */
  holds?: number;
}

/** A food in one cut, as a plating asks for it. */
export interface Portion extends Piece {
  colour: Colour;
  /** A count for whole pieces, otherwise a multiple of the usual helping. */
  amount?: number;
  glaze?: Colour;
  browned?: boolean;
}

export interface Scene {
  canvas: Canvas;
  dice: Dice;
  /** Pieces stay inside this: the inside of the dish. */
  bounds?: Area;
  /** Pieces are cut off at this outline, as on the face of a halved wrap. */
  clip?: Area;
  /** Scales every piece, for small or distant servings. */
  zoom: number;
}

export interface Placing {
  angle?: number;
  scale?: number;
  /** The level of the liquid that the piece is half sunk in. */
  sunkAt?: number;
}

/** The mean height under an area. */
export function restingHeight(canvas: Canvas, area: Area): number {
  const probe = Math.min(area.length, area.width) * 0.6;
  let sum = 0;
  for (let step = 0; step < 7; step++) {
    const angle = step * 0.9;
    sum += canvas.heightAt(area.x + Math.cos(angle) * probe, area.y + Math.sin(angle) * probe);
  }
  return sum / 7;
}

/** The greatest height under an area, on which a stiff piece comes to rest. */
export function peakHeight(canvas: Canvas, area: Area): number {
  let peak = 0;
  canvas.visit(area, 0.9, (index, along, across) => {
    if (along * along + across * across < 0.9) peak = Math.max(peak, canvas.height[index] ?? 0);
  });
  return peak;
}

/** Browns and glazes one point of a piece, in patches. */
function cook(point: Texel, portion: Portion, edge: number, x: number, y: number): void {
  if (portion.browned) {
    const heat = 0.2 + cloud(x / 17, y / 17) * 0.62 + ramp(0.3, 1.1, edge) * 0.26;
    point.colour = toasted(point.colour, heat);
    point.gloss = Math.max(point.gloss, 0.6);
  }
  if (portion.glaze !== undefined) {
    const film = mix(filtered(point.colour, portion.glaze), portion.glaze, 0.34);
    point.colour = mix(point.colour, film, 0.66 + cloud(x / 21 + 40, y / 21) * 0.6);
    point.gloss = Math.max(point.gloss, 0.8);
  }
}

/** Drops one piece onto whatever lies at a point, and returns the area that it took. */
export function drop(scene: Scene, portion: Portion, at: Point, placing: Placing = {}): Area {
  const { canvas, dice, clip } = scene;
  const { sunkAt } = placing;
  const scale = (placing.scale ?? dice.between(0.84, 1.14)) * scene.zoom;
  const area = oval(
    at,
    portion.length * scale,
    portion.width * scale,
    placing.angle ?? dice.angle(),
  );
  const seed = dice.between(0, 100);
  const lean = portion.habit === 'heap' ? 0.3 : portion.habit === 'fan' ? 0.1 : 0.02;
  const leanX = dice.spread(lean);
  const leanY = dice.spread(lean);
  const depth = dice.between(0, portion.habit === 'heap' ? 0.42 : 0.15);
  const { wobble = 0.07, grain = 0.3 } = portion;
  const stretch = area.length / area.width;
  const thickness = (portion.shape(0, 0, seed)?.height ?? 4) * scale;
  const support =
    portion.habit === 'whole' || portion.habit === 'dollop'
      ? peakHeight(canvas, area) - thickness * 0.35
      : restingHeight(canvas, area) - thickness * (portion.habit === 'fan' ? 0.45 : 0.2);
  const rest = sunkAt === undefined ? support : sunkAt - thickness * dice.between(0, 0.35);

  canvas.visit(area, 1.08 + wobble, (index, along, across, x, y) => {
    const strayX = (noise(along * stretch * 1.2 + seed, across * 1.2) * wobble) / stretch;
    const strayY = noise(along * stretch * 0.9, across * 1.2 + seed) * wobble;
    const point = portion.shape(along + strayX, across + strayY, seed);
    if (!point || (clip && reach(clip, x, y) > 1)) return;
    const speckle = noise(x * 0.27 + y * 0.16 + seed, y * 0.27 - x * 0.16);
    const dent = noise(x * 0.07 - y * 0.05, y * 0.07 + x * 0.05 + seed);
    const form = point.height * scale + (speckle + dent * 3) * grain;
    const tilt = (x - at.x) * leanX + (y - at.y) * leanY;
    const below = canvas.height[index] ?? 0;
    cook(point, portion, along * along + across * across, x + seed * 9, y);
    const colour = deepen(point.colour, depth - (speckle + dent * 1.5) * grain * 0.25);
    if (sunkAt === undefined) {
      const top = Math.max(rest + form + tilt * 0.4, below + 1.5 + form * 0.12);
      canvas.put(index, top, form + tilt, colour, point.gloss);
      return;
    }
    const clearance = rest + form + tilt * 0.5 - below;
    const wetted = mix(canvas.colour[index] ?? 0, colour, clamp((clearance + 5) / 13) * 0.84);
    if (clearance > 0) canvas.put(index, below + clearance, form + tilt, wetted, 0.8);
    else canvas.colour[index] = wetted;
  });
  return area;
}
