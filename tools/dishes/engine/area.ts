import { boxy, TURN } from './maths';
import type { Dice } from './random';

/** Scene units: the picture is about 800 wide, with (0, 0) at its centre and y running down. */
export interface Point {
  x: number;
  y: number;
}

/** An ellipse, or a rounded rectangle as `corners` nears 1. Sizes are half-sizes. */
export interface Area extends Point {
  length: number;
  width: number;
  angle: number;
  corners: number;
}

export const CENTRE: Point = { x: 0, y: 0 };

export function oval(centre: Point, length: number, width = length, angle = 0): Area {
  return { x: centre.x, y: centre.y, length, width, angle, corners: 0 };
}

export function resized(area: Area, factor: number): Area {
  return { ...area, length: area.length * factor, width: area.width * factor };
}

export function inset(area: Area, margin: number): Area {
  return {
    ...area,
    length: Math.max(2, area.length - margin),
    width: Math.max(2, area.width - margin),
  };
}

export function towards(from: Point, angle: number, distance: number): Point {
  return { x: from.x + Math.cos(angle) * distance, y: from.y + Math.sin(angle) * distance };
}

/** The point at shares (-1..1) of an area's length and width. */
export function within(area: Area, along: number, across: number): Point {
  const onAxis = towards(area, area.angle, along * area.length);
  return towards(onAxis, area.angle + TURN / 4, across * area.width);
}

/** 0 at the centre of an area and 1 on its outline. */
export function reach(area: Area, x: number, y: number): number {
  const cos = Math.cos(area.angle);
  const sin = Math.sin(area.angle);
  const along = ((x - area.x) * cos + (y - area.y) * sin) / area.length;
  const across = ((y - area.y) * cos - (x - area.x) * sin) / area.width;
  return boxy(along, across, area.corners);
}

export function pulledInside(area: Area, point: Point): Point {
  const excess = Math.max(1, reach(area, point.x, point.y));
  return { x: area.x + (point.x - area.x) / excess, y: area.y + (point.y - area.y) / excess };
}

export function extent(area: Area): number {
  return area.length * area.width * (Math.PI + (4 - Math.PI) * area.corners);
}

function randomPoint(area: Area, dice: Dice): Point {
  for (;;) {
    const along = dice.spread(1);
    const across = dice.spread(1);
    if (boxy(along, across, area.corners) < 1) return within(area, along, across);
  }
}

const CANDIDATES = 6;
const NEIGHBOURS_CHECKED = 250;

/** Random points that keep apart from each other and from `taken`, which they join. */
export function spacedPoints(area: Area, count: number, dice: Dice, taken: Point[] = []): Point[] {
  return Array.from({ length: count }, () => {
    let best = randomPoint(area, dice);
    let bestGap = 0;
    for (let trial = 0; trial < CANDIDATES && count <= NEIGHBOURS_CHECKED; trial++) {
      const candidate = randomPoint(area, dice);
      let gap = Infinity;
      for (const other of taken) {
        gap = Math.min(gap, (other.x - candidate.x) ** 2 + (other.y - candidate.y) ** 2);
      }
      if (gap > bestGap) [best, bestGap] = [candidate, gap];
    }
    if (count <= NEIGHBOURS_CHECKED) taken.push(best);
    return best;
  });
}
