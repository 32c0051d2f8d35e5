import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import type { Demo } from '../motion';
import type { View } from '../render/camera';
import { stageFor } from '../render/stage';
import { mostDifferent, posterTime } from './moments';

export const DEMOS_A_SHEET = 12;
const WIDTH = 1920;
const LABEL_HEIGHT = 24;
const TILES = 4;

/** The start, two later moments, and the poster's moment from another side. */
function tilesOf(demo: Demo, size: number): Buffer[] {
  const { animation, motion } = demo;
  const poster = posterTime(demo) % animation.seconds || mostDifferent(demo, [0]).time;
  const other = mostDifferent(demo, [0, poster]);
  const times = [0, poster, other.distance > 1.5 ? other.time : poster / 2].sort(
    (first, second) => first - second,
  );
  const poses = times.map(animation.at);
  const isSideOn = Math.abs(Math.sin((motion.view[0] * Math.PI) / 180)) > 0.92;
  const view: View = isSideOn
    ? [Math.sign(motion.view[0]) * (Math.abs(motion.view[0]) > 90 ? 145 : 35), 25]
    : [motion.view[0] < 0 ? -90 : 90, 3];
  const peak = animation.at(poster);
  return [
    ...poses.map(stageFor(demo, size, poses)),
    stageFor({ ...demo, motion: { ...motion, view } }, size, [peak])(peak),
  ];
}

function label(text: string, width: number): Buffer {
  return Buffer.from(
    `<svg width="${width}" height="${LABEL_HEIGHT}"><text x="6" y="18" font-family="sans-serif" font-size="18" fill="#fff">${text}</text></svg>`,
  );
}

export async function writeSheet(demos: Demo[], file: string): Promise<void> {
  const columns = demos.length > 3 ? 2 : 1;
  const cell = WIDTH / columns;
  const size = cell / TILES - 2;
  const layers = demos.flatMap((demo, index): OverlayOptions[] => {
    const left = (index % columns) * cell;
    const top = Math.floor(index / columns) * (size + LABEL_HEIGHT);
    const raw = { width: size, height: size, channels: 3 } as const;
    return [
      { input: label(demo.exercise.id, cell), left, top },
      ...tilesOf(demo, size).map((input, tile) => ({
        input,
        raw,
        left: left + tile * size,
        top: top + LABEL_HEIGHT,
      })),
    ];
  });
  const height = Math.ceil(demos.length / columns) * (size + LABEL_HEIGHT);
  mkdirSync(path.dirname(file), { recursive: true });
  await sharp({ create: { width: WIDTH, height, channels: 3, background: '#2a2a2a' } })
    .composite(layers)
    .png()
    .toFile(file);
}
