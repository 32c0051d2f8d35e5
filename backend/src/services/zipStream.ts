import { addAbortSignal, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { constants } from 'node:zlib';
import type { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  modifiedAt: number;
  content: Readable;
}

function addEntry(zip: ZipFile, { name, modifiedAt, content }: ZipEntry): void {
  // Photos don't shrink, but some readers refuse a streamed entry that isn't deflated.
  const options = { mtime: new Date(modifiedAt), compressionLevel: constants.Z_BEST_SPEED };
  // yazl keeps this callback until the zip ends, so it must let go of the content.
  const waiting = [content];
  zip.addReadStreamLazy(name, options, (give) => give(null, waiting.pop() as Readable));
}

/**
 * Takes each entry only as the reader gets through the one before, so memory stays flat. A failure
 * fails the stream, which never ends as a shorter zip.
 */
export async function zipStream(entries: AsyncIterable<ZipEntry>): Promise<Readable> {
  // Loaded on first use, as most days need none.
  const yazl = await import('yazl');
  const zip = new yazl.ZipFile();
  const output = zip.outputStream as Readable;
  const closed = new AbortController();
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);
  output.on('close', () => closed.abort());

  async function fill(): Promise<void> {
    for await (const entry of entries) {
      addEntry(zip, entry);
      await finished(addAbortSignal(closed.signal, entry.content));
    }
    zip.end();
  }

  fill().catch(fail);
  return output;
}
