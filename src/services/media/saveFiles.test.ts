import { expect, test } from 'vitest';
import { ApiError } from '../api/apiError';
import { saveFiles } from './saveFiles';

const KEYS = Array.from({ length: 10 }, (_, index) => `file-${index}`);

function shelfThat(beforeSaving: (key: string) => void, held: string[] = []) {
  const asked: string[] = [];
  return {
    asked,
    sizeOf: async (key: string) => (held.includes(key) ? 5 : null),
    async save(key: string) {
      asked.push(key);
      beforeSaving(key);
      return 7;
    },
  };
}

test('files already held are counted and not fetched again', async () => {
  const shelf = shelfThat(() => undefined, KEYS.slice(1));
  let bytes = 0;
  await saveFiles(shelf, KEYS, new AbortController().signal, (size) => (bytes += size));
  expect(shelf.asked).toEqual(['file-0']);
  expect(bytes).toBe(9 * 5 + 7);
});

test.each([
  { failure: new ApiError('notFound', 'No such file', 404), tried: 10 },
  { failure: new ApiError('offline', 'No signal'), tried: 4 },
])('$failure.code fails the download after $tried files', async ({ failure, tried }) => {
  const shelf = shelfThat(() => {
    throw failure;
  });
  await expect(saveFiles(shelf, KEYS, new AbortController().signal, () => 0)).rejects.toBe(failure);
  expect(shelf.asked).toHaveLength(tried);
});

test('a cancelled download stops and is not complete', async () => {
  const job = new AbortController();
  const shelf = shelfThat(() => job.abort());
  await expect(saveFiles(shelf, KEYS, job.signal, () => 0)).rejects.toThrow('cancelled');
  expect(shelf.asked.length).toBeLessThan(KEYS.length);
});
