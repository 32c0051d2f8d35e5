import sharp, { type Sharp } from 'sharp';
import { Canvas } from './engine/canvas';
import { lightScene } from './engine/light';
import { Dice } from './engine/random';
import { LAYOUTS } from './layouts';
import { parsePlating } from './plating';

/** The dish overflows the frame, unless there are sides to show round it. */
const CLOSE_VIEW = 730;
const WIDE_VIEW = 760;

/** Draws a plating `size` pixels square. The recipe's id seeds every choice left open. */
export function drawDish(recipeId: string, line: string, size: number): Sharp {
  const { layout, vessel, serving } = parsePlating(line);
  const canvas = new Canvas(size, serving.sides.length > 0 ? WIDE_VIEW : CLOSE_VIEW);
  LAYOUTS[layout]({ canvas, dice: new Dice(recipeId), zoom: 1 }, serving, vessel);
  return sharp(lightScene(canvas), { raw: { width: size, height: size, channels: 3 } });
}
