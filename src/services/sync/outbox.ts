import { type Change, stampSchema } from '#domain';
import type { Folder } from '../storage/folder';
import { ChangeSet, isChange } from './changeSet';

export interface QueuedChange extends Change {
  /** By the device's own clock, so that the stamp can be corrected if that was wrong. */
  editedAt: number;
  /** Stamps of unsent edits that it replaced, which a request with a lost reply may have stored. */
  overwrote: string[];
  /** The server's reason. A refused change waits here until the member discards it. */
  refusal?: string;
}

function isReadable(group: QueuedChange[] | undefined): group is QueuedChange[] {
  return (
    Array.isArray(group) &&
    group.every(
      (change) =>
        isChange(change) &&
        stampSchema.safeParse(change.stamp).success &&
        Number.isFinite(change.editedAt) &&
        Array.isArray(change.overwrote),
    )
  );
}

/** Unsent edits. Those made together are stored as one value, so all are saved or none. */
export class Outbox {
  /** How many stored values could not be read. */
  damaged = 0;
  private readonly groups = new Map<string, QueuedChange[]>();
  private readonly beingStored = new Set<string>();
  private nextGroup = 0;

  constructor(
    private readonly folder: Folder,
    private readonly device: string,
  ) {}

  /** Reads what is stored now, apart from whatever this tab changes while it reads. */
  async load(): Promise<void> {
    const before = new Map(this.groups);
    const notYetStored = new Set(this.beingStored);
    const stored = new Map(await this.folder.readAll<QueuedChange[]>());
    this.damaged = 0;
    for (const name of new Set([...before.keys(), ...stored.keys()])) {
      const [held, group] = [this.groups.get(name), stored.get(name)];
      if (notYetStored.has(name) || held !== before.get(name)) continue;
      if (!stored.has(name)) this.groups.delete(name);
      else if (!isReadable(group)) this.damaged += held ? 0 : 1;
      // A request on its way knows its changes by identity, so an equal copy replaces nothing.
      else if (JSON.stringify(group) !== JSON.stringify(held)) this.groups.set(name, group);
    }
  }

  all(): QueuedChange[] {
    return [...this.groups.values()].flat();
  }

  /** The latest edit of each record that the server has not refused. */
  latest(): ChangeSet<QueuedChange> {
    const latest = new ChangeSet<QueuedChange>();
    for (const change of this.all()) if (!change.refusal) latest.add(change);
    return latest;
  }

  /** Leaves out edits still being stored, since their save may yet be reported as failed. */
  sendable(): QueuedChange[] {
    return [...this.groups]
      .flatMap(([name, group]) => (this.beingStored.has(name) ? [] : group))
      .filter((change) => !change.refusal);
  }

  /** The changes show at once, and are taken back if they can't be stored. */
  async add(changes: QueuedChange[]): Promise<void> {
    const name = `${this.device}-${this.nextGroup++}`;
    this.groups.set(name, changes);
    this.beingStored.add(name);
    try {
      await this.folder.write(name, changes);
    } catch (failure) {
      this.groups.delete(name);
      throw failure;
    } finally {
      this.beingStored.delete(name);
    }
  }

  /**
   * Replaces each given change with its revision, or drops it for null. A full device doesn't hold
   * up a sync: the value that stays stored is only sent again after the next launch.
   */
  async revise(revisions: Map<QueuedChange, QueuedChange | null>): Promise<void> {
    const writes = [...this.groups]
      .filter(([, group]) => group.some((change) => revisions.has(change)))
      .map(([name, group]) => {
        const kept = group.flatMap((change) =>
          revisions.has(change) ? (revisions.get(change) ?? []) : change,
        );
        if (kept.length === 0) this.groups.delete(name);
        else this.groups.set(name, kept);
        return kept.length === 0 ? this.folder.remove(name) : this.folder.write(name, kept);
      });
    await Promise.allSettled(writes);
  }

  /** Keeps the queue small when one record is edited again and again with no signal. */
  dropOverwritten(): Promise<void> {
    const stored = this.sendable();
    const latest = new ChangeSet();
    for (const change of stored) latest.add(change);
    const overwritten = stored.filter((change) => latest.get(change) !== change);
    return this.revise(new Map(overwritten.map((change) => [change, null])));
  }

  retryRefused(): Promise<void> {
    const refused = this.all().filter((change) => change.refusal);
    return this.revise(
      new Map(refused.map((change) => [change, { ...change, refusal: undefined }])),
    );
  }

  async discardProblems(): Promise<void> {
    const refused = this.all().filter((change) => change.refusal);
    await this.revise(new Map(refused.map((change) => [change, null])));
    const stored = await this.folder.readAll<QueuedChange[]>();
    await this.folder.remove(
      ...stored.filter(([, group]) => !isReadable(group)).map(([name]) => name),
    );
    this.damaged = 0;
  }
}
