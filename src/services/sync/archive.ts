import { type Change, shoppingRecordSchemas } from '#domain';
import type { Folder } from '../storage/folder';
import { ChangeSet, isChange } from './changeSet';

interface Segment {
  changes: Change[];
  cursor: string | undefined;
  clockOffset: number;
  /** How many records its writer held, which shows when an earlier segment has gone missing. */
  recordCount?: number;
}

const MAX_SEGMENTS = 40;
/** Starts the name of a segment that a launch can do without. It sorts before the others. */
const LATE = '0-late-';

/** Shopping is most of what a member piles up, and the first screen shows none of it. */
export function isReadLate({ type }: Pick<Change, 'type'>): boolean {
  return type in shoppingRecordSchemas;
}

function isEarlySegment(name: string): boolean {
  return !name.startsWith(LATE);
}

function isReadable(segment: Segment | undefined): segment is Segment {
  return (
    Array.isArray(segment?.changes) &&
    segment.changes.every(isChange) &&
    Number.isFinite(segment.clockOffset)
  );
}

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
  /** False from a failed write until one works. The stored cursor stays behind meanwhile. */
  isStored = true;
  private unstored = new ChangeSet();
  private readonly segmentNames = new Set<string>();
  private isDamaged = false;
  private expectedCount = 0;

  constructor(
    private readonly folder: Folder,
    private readonly device: string,
  ) {}

  /** Reads all but the late segments, and resolves to whether the rest can wait. */
  async loadEarly(): Promise<boolean> {
    const segments = await this.takeIn(isEarlySegment);
    const { cursor, clockOffset = 0, recordCount = 0 } = segments.at(-1) ?? {};
    this.clockOffset = clockOffset;
    this.expectedCount = recordCount;
    this.cursor = cursor;
    return !this.isDamaged && !(await this.folder.names()).every(isEarlySegment);
  }

  /** Returns what it read. Call it, then `mend`, before anything is appended. */
  async loadRest(): Promise<Change[]> {
    const segments = await this.takeIn((name) => !this.segmentNames.has(name));
    return segments.flatMap(({ changes }) => changes);
  }

  /** The server still has whatever was lost, so with no cursor the next pull brings it back. */
  async mend(): Promise<void> {
    if (!this.isDamaged && this.records.size >= this.expectedCount) return;
    this.cursor = undefined;
    await this.compact();
  }

  /** Takes in the segments that other tabs have written, and returns what was news. */
  async catchUp(): Promise<Change[]> {
    const news: Change[] = [];
    for (const name of await this.folder.names()) {
      if (this.segmentNames.has(name)) continue;
      const segment = await this.folder.read<Segment>(name);
      if (!isReadable(segment)) continue;
      this.segmentNames.add(name);
      for (const change of segment.changes) {
        if (this.records.isNews(change)) news.push(change);
        this.records.add(change);
      }
    }
    return news;
  }

  /** The server holds these changes, so on a full device they stay in memory and sync goes on. */
  async append(changes: Change[], cursor = this.cursor): Promise<void> {
    if (changes.length === 0 && cursor === this.cursor && this.isStored) return;
    for (const change of changes) {
      this.records.add(change);
      this.unstored.add(change);
    }
    this.cursor = cursor;
    this.isStored = await this.writeSegment(this.unstored.all());
    if (!this.isStored) return;
    this.unstored = new ChangeSet();
    if ([...this.segmentNames].filter(isEarlySegment).length > MAX_SEGMENTS) await this.compact();
  }

  private async takeIn(isWanted: (name: string) => boolean): Promise<Segment[]> {
    const stored = await this.folder.readAll<Segment>(isWanted);
    for (const [name] of stored) this.segmentNames.add(name);
    const segments = stored.map(([, segment]) => segment).filter(isReadable);
    for (const { changes } of segments) for (const change of changes) this.records.add(change);
    if (segments.length < stored.length) this.isDamaged = true;
    return segments;
  }

  /** Resolves to whether the device stored it. The part with the cursor is written last. */
  private async writeSegment(changes: Change[]): Promise<boolean> {
    const position = Math.max(0, ...[...this.segmentNames].map((held) => parseInt(held, 10) || 0));
    const name = `${String(position + 1).padStart(10, '0')}-${this.device}`;
    const { cursor, clockOffset } = this;
    const recordCount = this.records.size;
    const late = changes.filter(isReadLate);
    const early = changes.filter((change) => !isReadLate(change));
    try {
      if (late.length > 0) await this.folder.write(LATE + name, { changes: late, clockOffset });
      await this.folder.write(name, { changes: early, cursor, clockOffset, recordCount });
    } catch {
      // On a full device, half a segment would only take up the last of the room.
      if (late.length > 0) await this.folder.remove(LATE + name).catch(() => undefined);
      return false;
    }
    if (late.length > 0) this.segmentNames.add(LATE + name);
    this.segmentNames.add(name);
    return true;
  }

  /** Merging needs room for a second copy, and can wait if there is none. */
  private async compact(): Promise<void> {
    const merged = [...this.segmentNames];
    if (!(await this.writeSegment(this.records.all()))) return;
    await this.folder.remove(...merged).catch(() => undefined);
    for (const name of merged) this.segmentNames.delete(name);
  }
}
