import type { Colour } from './engine/colour';

/** The light and dark colours that food takes from what it is cooked or blended with. */
export const TONES: Record<string, readonly [light: Colour, dark: Colour]> = {
  white: [0xfffbf0, 0xeee4ce],
  cream: [0xf8ecd0, 0xe6d0a4],
  oat: [0xf0dcb4, 0xd8b884],
  golden: [0xf0bc5c, 0xc47c2c],
  yellow: [0xfcd040, 0xeeac20],
  curry: [0xf0a428, 0xcc7414],
  orange: [0xec8828, 0xcc6016],
  red: [0xd8541c, 0xa8300c],
  chilli: [0xb44c1c, 0x802c0e],
  brown: [0xa8642c, 0x6c3616],
  soy: [0xb86c28, 0x7c3c14],
  nut: [0xdca45c, 0xb47434],
  coffee: [0xb88c60, 0x8c5e38],
  cocoa: [0x7c4a2c, 0x4a2616],
  green: [0x9cc44c, 0x64982c],
  herb: [0x64982c, 0x386818],
  mint: [0xe0ecc0, 0xbcd490],
  pink: [0xf8a4ac, 0xe87488],
  berry: [0xc4305c, 0x84143c],
  purple: [0x8c5490, 0x5c3068],
};
