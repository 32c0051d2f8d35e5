import { CENTRE, oval, towards } from '../engine/area';
import { texel, type Texel } from '../engine/canvas';
import { mix, type Colour } from '../engine/colour';
import { boxy, plateau, ridge, stripes, TURN } from '../engine/maths';
import { cloud, lattice, noise } from '../engine/noise';
import type { Scene } from '../engine/piece';

type Surface = (x: number, y: number) => Texel;

function plaster(dark: Colour, light: Colour): Surface {
  return (x, y) => {
    const trowel = cloud(x / 150, y / 110);
    const grit = noise(x / 9 + y / 14, y / 9 - x / 14);
    return texel(trowel * 2 + grit * 0.16, mix(dark, light, 0.5 + trowel * 0.6 + grit * 0.06), 0.1);
  };
}

export function woodColour(dark: Colour, light: Colour, along: number, across: number): Colour {
  const drift = noise(along / 260, across / 70);
  return mix(dark, light, 0.5 + drift * 0.3 + noise(along / 130, across / 4.5 + drift * 5) * 0.26);
}

function planks(dark: Colour, light: Colour): Surface {
  return (x, y) => {
    const plank = y / 210;
    const gap = stripes(plank, 0.016);
    const grain = woodColour(dark, light, x + lattice(Math.floor(plank), 3) * 900, y);
    return texel(-gap * 3, mix(grain, 0x120a06, gap * 0.8), 0.15);
  };
}

function marble(ground: Colour, vein: Colour): Surface {
  return (x, y) => {
    const flow = cloud(x / 260 + y / 400, y / 170);
    return texel(0, mix(ground, vein, ridge(flow, 0.05) * 0.4 + ridge(flow, 0.4) * 0.25), 0.2);
  };
}

const SURFACES = [
  plaster(0x22262a, 0x3c4248),
  plaster(0x2a2725, 0x47413c),
  plaster(0x143c40, 0x265e60),
  plaster(0x1d2c42, 0x34496a),
  plaster(0x28382c, 0x465c46),
  plaster(0x6e3a28, 0x9c5a3e),
  plaster(0x8d877e, 0xb4ada2),
  planks(0x33200f, 0x68442a),
  planks(0x6a4526, 0xa67a4c),
  planks(0x24221f, 0x4a453f),
  marble(0x24282b, 0x666c70),
  marble(0xc6c2ba, 0x86847f),
];

const LINENS = [0x5f8794, 0xb9ad98, 0x7d9070, 0xb2674a, 0x3d5670, 0xc79a3e, 0x2f7d78, 0x8a8a86];

/** Covers the whole picture with a table top. */
export function layTable({ canvas, dice }: Scene): void {
  const surface = dice.pick(SURFACES);
  const shift = dice.between(0, 9000);
  const angle = canvas.upright ? 0 : dice.pick([0, 0.25, -0.4, TURN / 4]);
  const squash = canvas.upright ? 1.8 : 1;
  canvas.cover(oval(CENTRE, 500, 500, angle), 0, (along, across) =>
    surface(along * 500 + shift, across * 500 * squash + shift),
  );
}

/** A rumpled napkin that reaches in from one corner. */
export function layNapkin({ canvas, dice }: Scene, corner: number): void {
  const linen = dice.pick(LINENS);
  const seed = dice.between(0, 99);
  const checked = dice.between(0, 1) < 0.3;
  const area = oval(towards(CENTRE, corner, 390), 330, 250, corner + dice.between(0.9, 2.2));
  canvas.cover(area, 3, (along, across, x, y) => {
    const fold = noise(along * 1.1 + seed, across * 4 + noise(along * 2, across * 2 + seed));
    const warp = along + fold * 0.025;
    const weft = across + fold * 0.035;
    const distance = boxy(warp, weft, 0.96);
    if (distance > 1) return undefined;
    const pattern = checked
      ? stripes(warp * 5, 0.09) + stripes(weft * 4, 0.09)
      : stripes(weft * 14, 0.3) * Number(Math.abs(Math.abs(weft) - 0.715) < 0.11);
    const weave = noise(x / 1.6, y / 9) + noise(x / 9, y / 1.6);
    const colour = mix(linen, 0xeee8da, pattern * 0.45 + weave * 0.05 + 0.08);
    return texel(plateau(distance, 0.02) * 3 + 7 + fold * 8, colour, 0);
  });
}
