import type { Change } from '#domain';
import type { Folder } from '../storage/folder';
import { ChangeSet } from './changeSet';

interface Segment {
  changes: Change[];
  cursor: string | undefined;
  clockOffset: number;
}

const MAX_SEGMENTS = 40;

/**
 * What the server has confirmed, kept as segments that are only ever added and merged. A kill
 * in mid-write, or two browser tabs writing at once, can't leave the cursor ahead of the records.
 */
export class Archive {
  readonly records = new ChangeSet();
  /** Undefined until a pull has run to its end. */
  cursor: string | undefined;
  /** The server's clock minus this device's. */
  clockOffset = 0;
  private segmentNames: string[] = [];

  constructor(
    private readonly folder: Folder,
    private readonly device: string,
  ) {}

  async load(): Promise<void> {
    const segments = await this.folder.readAll<Segment>();
    this.segmentNames = segments.map(([name]) => name);
    let damaged = false;
    for (const [, segment] of segments) {
      if (!Array.isArray(segment?.changes)) {
        damaged = true;
        continue;
      }
      for (const change of segment.changes) this.records.add(change);
      ({ cursor: this.cursor, clockOffset: this.clockOffset } = segment);
    }
    if (!damaged) return;
    // The server still has whatever was lost, so the next pull starts from nothing.
    this.cursor = undefined;
    await this.compact().catch(() => undefined);
  }

  /** Resolves once the changes are on disk, and only then shows them in `records`. */
  async append(changes: Change[], cursor = this.cursor): Promise<void> {
    if (changes.length === 0 && cursor === this.cursor) return;
    await this.writeSegment(changes, cursor);
    for (const change of changes) this.records.add(change);
    this.cursor = cursor;
    // Merging needs room for a second copy, and can wait if there is none.
    if (this.segmentNames.length > MAX_SEGMENTS) await this.compact().catch(() => undefined);
  }

  private async writeSegment(changes: Change[], cursor: string | undefined): Promise<void> {
    const position = (parseInt(this.segmentNames.at(-1) ?? '', 10) || 0) + 1;
    const name = `${String(position).padStart(10, '0')}-${this.device}`;
    await this.folder.write(name, { changes, cursor, clockOffset: this.clockOffset });
    this.segmentNames.push(name);
  }

  private async compact(): Promise<void> {
    const merged = [...this.segmentNames];
    await this.writeSegment(this.records.all(), this.cursor);
    await this.folder.remove(...merged);
    this.segmentNames = this.segmentNames.slice(merged.length);
  }
}
