import { setImmediate as letOthersRun } from 'node:timers/promises';

const ITEMS_PER_PIECE = 25;

/**
 * `{items}` as JSON, in pieces. One string of a long list would stay in memory well after its use,
 * and keep other requests waiting while it is written.
 */
export async function* itemsJson<Item>(
  items: readonly Item[],
  toSent: (item: Item) => object,
): AsyncGenerator<Buffer> {
  yield Buffer.from('{"items":[');
  for (let start = 0; start < items.length; start += ITEMS_PER_PIECE) {
    const piece = items.slice(start, start + ITEMS_PER_PIECE).map(toSent);
    if (start > 0) yield Buffer.from(',');
    yield Buffer.from(JSON.stringify(piece)).subarray(1, -1);
    await letOthersRun();
  }
  yield Buffer.from(']}');
}
