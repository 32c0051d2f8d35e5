/** sRGB packed as 0xRRGGBB, so that mixing allocates nothing. */
export type Colour = number;

/** Blends from one colour to another; `share` is clamped to 0..1. */
export function mix(from: Colour, to: Colour, share: number): Colour {
  if (share <= 0) return from;
  if (share >= 1) return to;
  const weight = (share * 256) | 0;
  const rest = 256 - weight;
  const redBlue = (((from & 0xff00ff) * rest + (to & 0xff00ff) * weight) >>> 8) & 0xff00ff;
  const green = (((from & 0xff00) * rest + (to & 0xff00) * weight) >>> 8) & 0xff00;
  return redBlue | green;
}

/** The colour seen through a translucent film, as under a glaze. */
export function filtered(colour: Colour, film: Colour): Colour {
  const red = (((colour >> 16) * (film >> 16)) / 255) | 0;
  const green = ((((colour >> 8) & 255) * ((film >> 8) & 255)) / 255) | 0;
  const blue = (((colour & 255) * (film & 255)) / 255) | 0;
  return (red << 16) | (green << 8) | blue;
}

/** Darker and richer at once: shaded food goes deeper in hue, never grey. */
export function deepen(colour: Colour, share: number): Colour {
  return mix(colour, filtered(colour, mix(colour, 0xc8b090, 0.35)), share);
}

export function lighten(colour: Colour, share: number): Colour {
  return mix(colour, 0xfffaee, share);
}

/** Browning by heat: golden at 0.4, chestnut at 0.75, charred at 1. */
export function toasted(colour: Colour, heat: number): Colour {
  const golden = mix(colour, filtered(colour, 0xeeae58), heat * 2.5);
  return mix(mix(golden, 0x8a4014, (heat - 0.4) * 2.2), 0x33170a, (heat - 0.75) * 3);
}
