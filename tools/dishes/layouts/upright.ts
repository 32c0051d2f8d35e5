import { oval, spacedPoints, type Area, type Point } from '../engine/area';
import { type Texel } from '../engine/canvas';
import { mix } from '../engine/colour';
import { radial, ramp } from '../engine/maths';
import { drop, type Portion, type Scene } from '../engine/piece';
import { garnish, scatter } from './serve';

// These dishes are seen from the side, so "height" means nearness to the viewer.

/** How much a level circle is flattened from this viewpoint. */
export const SQUASH = 0.42;

/** A squat cylinder whose top face is centred on `y`. */
export interface Drum extends Point {
  radius: number;
  thickness: number;
  level: number;
  /** 2 is round; nearer 1 is a square seen corner on. */
  roundness?: number;
}

type Face = (along: number, across: number) => Texel | undefined;

/** `top` gets -1..1 both ways; `side` gets -1..1 across and 0..1 down. */
export function drawDrum(scene: Scene, drum: Drum, top: Face, side: Face): void {
  const { radius, thickness, roundness = 2 } = drum;
  const frame = oval(
    { x: drum.x, y: drum.y + thickness / 2 },
    radius,
    radius * SQUASH + thickness / 2,
  );
  scene.canvas.cover(frame, drum.level, (along, _across, _x, y) => {
    if (Math.abs(along) >= 1) return undefined;
    const front = (1 - Math.abs(along) ** roundness) ** (1 / roundness);
    const depth = (y - drum.y) / (radius * SQUASH);
    const down = ((depth - front) * radius * SQUASH) / thickness;
    if (depth < -front || down > 1) return undefined;
    const point = down < 0 ? top(along, depth) : side(along, down);
    if (point) point.height += down < 0 ? radius * (0.3 + depth * 0.12) : front * radius * 0.42;
    return point;
  });
}

export function paintShadow({ canvas }: Scene, area: Area, strength: number): void {
  canvas.visit(area, 1, (index, along, across) => {
    const shade = ramp(1, 0.45, radial(along, across)) * strength;
    canvas.colour[index] = mix(canvas.colour[index] ?? 0, 0x0a0808, shade);
  });
}

/** A flat piece seen at a slant. */
export function flattened(portion: Portion): Portion {
  return { ...portion, width: portion.width * 0.62 };
}

/** Sets small piles of the sides on the table, left and right of the dish. */
export function strewSides(scene: Scene, sides: Portion[]): void {
  const spots = [
    oval({ x: -270, y: 265 }, 85, 52),
    oval({ x: 285, y: 245 }, 80, 56),
    oval({ x: -325, y: 130 }, 50, 48),
  ];
  spots.forEach((spot, position) => {
    const portion = sides[position % sides.length];
    if (!portion) return;
    const count = Math.max(1, Math.min(40, Math.round(3600 / (portion.length * portion.width))));
    const points = spacedPoints(spot, count, scene.dice).sort(
      (first, second) => first.y - second.y,
    );
    for (const at of points)
      paintShadow(
        scene,
        oval(
          { x: at.x + portion.width * 0.4, y: at.y + portion.width * 0.6 },
          portion.length * 1.5,
          portion.width * 1.1,
        ),
        0.55,
      );
    for (const at of points) drop(scene, portion, at, { scale: 1.15 });
  });
}

/** Piles toppings on a level top face. */
export function dressTop(scene: Scene, parts: Portion[], toppings: Portion[], face: Area): void {
  const pile = { ...face, y: face.y - 14, length: face.length * 0.8, width: face.width * 1.05 };
  for (const part of parts.filter(({ habit }) => habit === 'dollop'))
    drop(scene, flattened(part), pile, { angle: 0, scale: 1.15 });
  const pieces = parts.filter(({ habit }) => habit !== 'dollop');
  scatter({ ...scene, zoom: 1.05 }, pieces, pile, Math.min(1.4, pieces.length * 1.1));
  garnish(scene, toppings, pile);
}
