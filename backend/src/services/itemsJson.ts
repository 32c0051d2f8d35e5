const ITEMS_PER_PIECE = 20;

/** `{items}` as JSON, in pieces: one string of a long list stays in memory well after its use. */
export function* itemsJson(items: readonly object[]): Generator<Buffer> {
  yield Buffer.from('{"items":[');
  for (let start = 0; start < items.length; start += ITEMS_PER_PIECE) {
    const piece = JSON.stringify(items.slice(start, start + ITEMS_PER_PIECE)).slice(1, -1);
    yield Buffer.from(start > 0 ? `,${piece}` : piece);
  }
  yield Buffer.from(']}');
}
