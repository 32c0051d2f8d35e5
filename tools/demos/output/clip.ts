import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';
import { movementDigest } from '../library';
import type { Demo } from '../motion';
import { stageFor } from '../render/stage';
import { landmarksOf } from '../rig/landmarks';
import { CACHE_DIR, digest, PROJECT_DIR, sourceDigest } from '../sources';
import { posterTime } from './moments';

export const MEDIA_DIR = path.join(PROJECT_DIR, 'content/media');
const SIZE = 720;
const SMALL_SIZE = 160;
const FRAME_RATE = 30;
const ENCODING = [
  '-vf scale=out_color_matrix=bt709 -c:v libx264 -preset medium -crf 24 -threads 1 -g 600',
  '-pix_fmt yuv420p -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
  '-an -movflags +faststart -f mp4',
].join(' ');

function* framesOf(demo: Demo): Generator<Buffer> {
  const draw = stageFor(demo, SIZE);
  const count = Math.round(demo.animation.seconds * FRAME_RATE);
  // A pause, or the way back at the same tempo, repeats poses that are already drawn.
  const drawn = new Map<string, Buffer>();
  for (let index = 0; index < count; index++) {
    const skeleton = demo.animation.at((index / count) * demo.animation.seconds);
    const points = [
      ...landmarksOf(skeleton).map(({ centre }) => centre),
      ...[skeleton.head, ...skeleton.arms.map((arm) => arm.end)].map((frame) =>
        frame.point([0.1, 0, 0]),
      ),
    ];
    const key = points
      .flatMap((point) => point.toArray().map((metres) => Math.round(metres * 4000)))
      .join();
    const frame = drawn.get(key) ?? draw(skeleton);
    drawn.set(key, frame);
    yield frame;
  }
}

async function writeVideo(demo: Demo, file: string): Promise<void> {
  const input = `-v error -y -f rawvideo -pix_fmt rgb24 -s ${SIZE}x${SIZE} -r ${FRAME_RATE} -i -`;
  const partial = `${file}.part`;
  const ffmpeg = spawn('ffmpeg', [...`${input} ${ENCODING}`.split(' '), partial], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[status]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(framesOf(demo), ffmpeg.stdin),
  ]);
  if (status !== 0) throw new Error(`ffmpeg ended with status ${status}`);
  renameSync(partial, file);
}

async function writePosters(demo: Demo, large: string, small: string): Promise<void> {
  const peak = demo.animation.at(posterTime(demo));
  const picture = (size: number, pixels: Buffer): ReturnType<typeof sharp> =>
    sharp(pixels, { raw: { width: size, height: size, channels: 3 } });
  // The poster is framed like the clip that replaces it; the small one closes in on its pose.
  await picture(SIZE, stageFor(demo, SIZE)(peak)).webp({ quality: 86 }).toFile(large);
  await picture(SMALL_SIZE, stageFor(demo, SMALL_SIZE, [peak])(peak))
    .webp({ quality: 88 })
    .toFile(small);
}

/** Writes a demo's clip and posters. Returns false if those there came from the same inputs. */
export async function renderDemo(demo: Demo, mediaDir = MEDIA_DIR): Promise<boolean> {
  const { id, muscles, helperMuscles } = demo.exercise;
  const video = path.join(mediaDir, 'demos', `${id}.mp4`);
  const poster = path.join(mediaDir, 'posters', `${id}.webp`);
  const small = path.join(mediaDir, 'posters', `${id}-small.webp`);
  const stamp = path.join(CACHE_DIR, 'rendered', digest(video));
  const look = [
    demo.figure,
    demo.motion.view,
    posterTime(demo),
    muscles,
    helperMuscles,
    demo.props.map((prop) => prop.mat),
  ];
  const inputs = digest(
    JSON.stringify([sourceDigest('figure', 'render'), ENCODING, movementDigest(demo), look]),
  );
  const files = [video, poster, small, stamp];
  if (files.every(existsSync) && readFileSync(stamp, 'utf8') === inputs) return false;

  for (const file of files) mkdirSync(path.dirname(file), { recursive: true });
  await writeVideo(demo, video);
  await writePosters(demo, poster, small);
  writeFileSync(stamp, inputs);
  return true;
}
