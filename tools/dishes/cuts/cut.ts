import type { Colour } from '../engine/colour';
import type { Piece } from '../engine/piece';

/** Shapes a food from its two colours: the inside, and the skin or darker side. */
export type Cut = (flesh: Colour, skin: Colour) => Piece;
