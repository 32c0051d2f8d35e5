import type { Area } from './area';
import type { Colour } from './colour';

/** One point of a surface. Gloss runs from 0 (matt) to 1 (wet). */
export interface Texel {
  height: number;
  colour: Colour;
  gloss: number;
}

export function texel(height: number, colour: Colour, gloss: number): Texel {
  return { height, colour, gloss };
}

/** Gets the pixel's index, its place in the area's own frame (-1..1) and its place in the scene. */
type Visitor = (index: number, along: number, across: number, x: number, y: number) => void;

/** A square height field with a colour and a gloss at every pixel. */
export class Canvas {
  /** What casts shadows: everything piled up so far. */
  readonly height: Float32Array;
  /** What catches light: the top piece's own form, free of the bumps beneath it. */
  readonly relief: Float32Array;
  readonly colour: Uint32Array;
  readonly gloss: Float32Array;
  readonly pixelsPerUnit: number;
  /** Set for dishes seen from the side, whose shadows on the table are painted. */
  upright = false;

  /** `size` pixels show `view` scene units. */
  constructor(
    readonly size: number,
    private readonly view: number,
  ) {
    this.height = new Float32Array(size * size);
    this.relief = new Float32Array(size * size);
    this.colour = new Uint32Array(size * size);
    this.gloss = new Float32Array(size * size);
    this.pixelsPerUnit = size / view;
  }

  heightAt(x: number, y: number): number {
    return this.height[this.toPixel(y) * this.size + this.toPixel(x)] ?? 0;
  }

  put(index: number, height: number, relief: number, colour: Colour, gloss: number): void {
    this.height[index] = height;
    this.relief[index] = relief;
    this.colour[index] = colour;
    this.gloss[index] = gloss;
  }

  /** Visits the pixels of an area's bounding rectangle, grown by `margin`. */
  visit(area: Area, margin: number, visitor: Visitor): void {
    const cos = Math.cos(area.angle);
    const sin = Math.sin(area.angle);
    const reachX = (Math.abs(cos) * area.length + Math.abs(sin) * area.width) * margin;
    const reachY = (Math.abs(sin) * area.length + Math.abs(cos) * area.width) * margin;
    const firstColumn = this.toPixel(area.x - reachX);
    const lastColumn = this.toPixel(area.x + reachX);
    const lastRow = this.toPixel(area.y + reachY);
    for (let row = this.toPixel(area.y - reachY); row <= lastRow; row++) {
      const y = row / this.pixelsPerUnit - this.view / 2;
      for (let column = firstColumn; column <= lastColumn; column++) {
        const x = column / this.pixelsPerUnit - this.view / 2;
        const along = ((x - area.x) * cos + (y - area.y) * sin) / area.length;
        const across = ((y - area.y) * cos - (x - area.x) * sin) / area.width;
        if (Math.abs(along) > margin || Math.abs(across) > margin) continue;
        visitor(row * this.size + column, along, across, x, y);
      }
    }
  }

  /** Paints a surface at `level`, over whatever is there. */
  cover(
    area: Area,
    level: number,
    surface: (along: number, across: number, x: number, y: number) => Texel | undefined,
  ): void {
    this.visit(area, 1.2, (index, along, across, x, y) => {
      const point = surface(along, across, x, y);
      if (point) this.put(index, level + point.height, point.height, point.colour, point.gloss);
    });
  }

  private toPixel(coordinate: number): number {
    const pixel = Math.round((coordinate + this.view / 2) * this.pixelsPerUnit);
    return Math.max(0, Math.min(this.size - 1, pixel));
  }
}
