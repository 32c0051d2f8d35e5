import { addAbortSignal, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { constants } from 'node:zlib';

export interface ZipEntry {
  name: string;
  modifiedAt: number;
  content: Readable;
}

/**
 * Takes each entry only as the reader gets through the one before, so memory stays flat. A failure
 * fails the stream, which never ends as a shorter zip.
 */
export async function zipStream(entries: AsyncIterable<ZipEntry>): Promise<Readable> {
  // Loaded on first use, as most days need none.
  const { ZipFile } = await import('yazl');
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const closed = new AbortController();
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);
  output.on('close', () => closed.abort());

  async function fill(): Promise<void> {
    for await (const { name, modifiedAt, content } of entries) {
      // Photos don't shrink, but some readers refuse a streamed entry that isn't deflated.
      const options = { mtime: new Date(modifiedAt), compressionLevel: constants.Z_BEST_SPEED };
      zip.addReadStream(content, name, options);
      await finished(addAbortSignal(closed.signal, content));
    }
    zip.end();
  }

  fill().catch(fail);
  return output;
}
