import { bulkStore } from './bulkStore';

const numbered = (prefix: string) => Array.from({ length: 20 }, (_, index) => `${prefix}${index}`);

test('keeps large values, and lists keys by prefix', async () => {
  const large = 'é'.repeat(3_000_000);
  await bulkStore.set('one/large', large);
  await bulkStore.set('other/small', '1');
  expect((await bulkStore.get('one/large')) === large).toBe(true);
  expect(await bulkStore.keys('one/')).toEqual(['one/large']);
  expect(await bulkStore.get('one/missing')).toBeNull();
});

test('removing and saving at the same time never finds the database locked', async () => {
  await Promise.all(numbered('old/').map((key) => bulkStore.set(key, 'old')));
  async function saveOneByOne() {
    for (const key of numbered('new/')) await bulkStore.set(key, 'new');
  }
  await Promise.all([
    bulkStore.remove(numbered('old/').slice(0, 10)),
    bulkStore.remove(numbered('old/').slice(10)),
    saveOneByOne(),
  ]);
  expect(await bulkStore.keys('old/')).toEqual([]);
  expect(await bulkStore.keys('new/')).toHaveLength(20);
});

test('writes land in the order in which they were made, also after one fails', async () => {
  await expect(bulkStore.set('order', undefined as never)).rejects.toThrow();
  await Promise.all([bulkStore.remove(['first', 'order']), bulkStore.set('order', 'kept')]);
  expect(await bulkStore.get('order')).toBe('kept');
});
