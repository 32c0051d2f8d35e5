import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, it } from 'vitest';
import { zipStream, type ZipEntry } from './zipStream';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc') as () => void;

it('holds on to no entry that it has sent', async () => {
  const sent: WeakRef<Buffer>[] = [];
  let held = NaN;
  async function* entries(): AsyncGenerator<ZipEntry> {
    while (sent.length < 50) {
      const bytes = Buffer.alloc(100_000);
      const name = String(sent.push(new WeakRef(bytes)));
      yield { name, modifiedAt: Date.now(), content: Readable.from(bytes) };
    }
    collectGarbage();
    held = sent.filter((bytes) => bytes.deref()).length;
  }
  await buffer(await zipStream(entries()));
  expect(held).toBeLessThan(5);
});
