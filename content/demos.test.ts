import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { smallImageKey, sumOf } from '#domain';
import { loadExercises } from './exercises';
import { CONTENT_DIR } from './readJson';
import { loadWorkouts } from './training';

const exercises = loadExercises();
const read = (key: string | null) => readFileSync(join(CONTENT_DIR, 'media', key ?? 'missing'));

test('every exercise has its own H.264 demo, and a poster in both sizes', () => {
  const hashes = exercises.map(({ id, videoKey, posterKey }) => {
    const video = read(videoKey);
    expect(video.toString('latin1', 4, 8), id).toBe('ftyp');
    expect(video.includes('avcC'), id).toBe(true);
    for (const key of [posterKey, smallImageKey(posterKey ?? '')]) {
      expect(read(key).toString('latin1', 8, 12), id).toBe('WEBP');
    }
    return createHash('sha256').update(video).digest('hex');
  });
  expect(new Set(hashes).size).toBe(exercises.length);
});

test('the media of an average workout comes to less than 3 MB', () => {
  const workouts = loadWorkouts();
  const bytes = sumOf(workouts, ({ blocks }) => {
    const used = exercises.filter(({ id }) => blocks.some((block) => block.exerciseId === id));
    const keys = used.flatMap((item) => [item.videoKey, item.posterKey, item.audioCueKey]);
    return sumOf(keys, (key) => read(key).length);
  });
  expect(bytes).toBeGreaterThan(0);
  expect(bytes / workouts.length).toBeLessThan(3_000_000);
});
