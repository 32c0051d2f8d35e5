export const TURN = Math.PI * 2;

export function clamp(value: number): number {
  return value < 0 ? 0 : value > 1 ? 1 : value;
}

/** Eases from 0 at `from` to 1 at `to`; `from` may be the larger. */
export function ramp(from: number, to: number, value: number): number {
  const share = clamp((value - from) / (to - from));
  return share * share * (3 - 2 * share);
}

/** Several times faster than `Math.hypot`, which matters once a pixel. */
export function radial(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

/** Distance whose unit outline runs from a circle (`corners` 0) to a square (`corners` 1). */
export function boxy(x: number, y: number, corners: number): number {
  const outsideX = Math.abs(x) - corners;
  const outsideY = Math.abs(y) - corners;
  if (outsideX > 0 && outsideY > 0) return corners + radial(outsideX, outsideY);
  return corners + Math.max(outsideX, outsideY);
}

/** Height of a unit sphere at `distance` from its centre. */
export function dome(distance: number): number {
  return Math.sqrt(Math.max(0, 1 - distance * distance));
}

/** A flat top whose outer `bevel` share is rounded off. */
export function plateau(distance: number, bevel: number): number {
  return dome(clamp((distance - 1 + bevel) / bevel));
}

/** 1 where `offset` is 0, fading to 0 at `width` either side. */
export function ridge(offset: number, width: number): number {
  return ramp(width, 0, Math.abs(offset));
}

/** Thin lines at every whole `phase`. */
export function stripes(phase: number, width: number): number {
  return ridge(phase - Math.round(phase), width);
}
