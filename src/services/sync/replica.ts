import {
  type Change,
  MAX_CLOCK_LEAD_MS,
  nextStamp,
  pullReplySchema,
  type PushReply,
  pushReplySchema,
  type PushResult,
  stampTime,
} from '#domain';
import type { AccountFolders } from '../storage/accountFolders';
import { Archive, isReadLate } from './archive';
import { Outbox, type QueuedChange } from './outbox';
import {
  checkedReply,
  isAboutContent,
  onTheWire,
  type SyncTransport,
  takeBatch,
} from './transport';

export interface ReplicaOptions {
  folders: AccountFolders;
  transport: SyncTransport;
  /** Differs for every launch and browser tab. It names stored values and breaks ties. */
  device: string;
  now: () => number;
  /** Called with the types whose records may read differently. */
  onChange: (types: Set<string>) => void;
}

export type Edit = Omit<Change, 'stamp'>;

const STAMPS_KEPT = 8;

/** One account's records on this device: what the server confirmed, under what is unsent. */
export class Replica {
  readonly outbox: Outbox;
  /** False while stored shopping records are still unread. */
  isLoaded = false;
  private readonly archive: Archive;
  private loading: Promise<void> | undefined;
  private lastSync: Promise<unknown> = Promise.resolve();
  private closed = false;

  private constructor(private readonly options: ReplicaOptions) {
    this.archive = new Archive(options.folders.bulk.within('records'), options.device);
    this.outbox = new Outbox(options.folders.queue.within('outbox'), options.device);
  }

  static async open(options: ReplicaOptions): Promise<Replica> {
    const replica = new Replica(options);
    // The outbox first: another tab moves changes from it to the archive, never back.
    await replica.outbox.load();
    const canRestWait = await replica.archive.loadEarly();
    if (!canRestWait) await replica.loadRest();
    return replica;
  }

  /** Reads the shopping records, which `open` leaves until after the first screen. */
  loadRest(): Promise<void> {
    this.loading ??= this.archive.loadRest().then(async (read) => {
      if (!this.closed) await this.archive.mend();
      this.isLoaded = true;
      this.announce(read);
    });
    return this.loading;
  }

  /** False until everything that the server holds has been fetched once. */
  get hasPulled(): boolean {
    return this.archive.cursor !== undefined;
  }

  /** False while confirmed records are only in memory, because the device won't store them. */
  get isCopyStored(): boolean {
    return this.archive.isStored;
  }

  /** True for a record that was deleted, as against one that is refused or not fetched yet. */
  isDeleted(type: string, id: string): boolean {
    return this.read(type).get(id)?.data === null;
  }

  /** Takes in what other browser tabs have saved, sent or discarded. */
  async catchUp(): Promise<void> {
    await this.loadRest();
    const before = this.outbox.all();
    await this.outbox.load();
    const confirmed = await this.archive.catchUp();
    this.announce([...before, ...this.outbox.all(), ...confirmed]);
  }

  /** The winning change of each record of the type, deletions included, by id. */
  read(type: string): Map<string, Change> {
    const winners = new Map<string, Change>();
    for (const change of this.archive.records.ofType(type)) winners.set(change.id, change);
    for (const change of this.outbox.latest().ofType(type)) {
      if (this.archive.records.isNews(change)) winners.set(change.id, change);
    }
    return winners;
  }

  /** Shows the edits at once, and resolves when they are safely queued. */
  async write(edits: Edit[]): Promise<void> {
    // An edit's stamp has to follow the stored one.
    if (!this.isLoaded && edits.some(isReadLate)) await this.loadRest();
    const editedAt = this.options.now();
    const unsent = this.outbox.latest();
    const changes = edits.map((edit) => {
      const previous = unsent.get(edit);
      const overwrote = previous ? [...previous.overwrote, previous.stamp].slice(-STAMPS_KEPT) : [];
      const stamp = this.stampAfter(edit, overwrote, editedAt + this.archive.clockOffset);
      const change = { ...edit, stamp, editedAt, overwrote };
      unsent.add(change);
      return change;
    });
    const stored = this.outbox.add(changes);
    this.announce(changes);
    try {
      await stored;
    } catch (failure) {
      this.announce(changes);
      throw failure;
    }
    await this.outbox.dropOverwritten();
  }

  /** Sends what is queued, then fetches what is new. Calls run one after another. */
  sync(): Promise<void> {
    const run = this.lastSync.then(async () => {
      await this.loadRest();
      await this.push();
      await this.pull();
    });
    this.lastSync = run.catch(() => undefined);
    return run;
  }

  /** After this the replica sends nothing more, and stores no reply that is still on its way. */
  close(): void {
    this.closed = true;
  }

  /** A stamp later than the record's confirmed one, and than each of `earlier`. */
  private stampAfter(record: Edit, earlier: string[], time: number): string {
    const seen = earlier.concat(this.archive.records.get(record)?.stamp ?? []);
    return nextStamp(seen.sort().at(-1) ?? null, time, this.options.device);
  }

  private announce(changes: Edit[]): void {
    if (!this.closed) this.options.onChange(new Set(changes.map((change) => change.type)));
  }

  private async push(): Promise<void> {
    // Two rounds, so that edits stamped again after a wrong clock go out in the same sync.
    for (let round = 0; round < 2; round += 1) {
      await this.outbox.dropOverwritten();
      const waiting = this.outbox.sendable();
      while (waiting.length > 0 && !this.closed) await this.send(takeBatch(waiting));
    }
  }

  private async send(batch: QueuedChange[]): Promise<void> {
    if (this.closed) return;
    try {
      const reply = await this.options.transport.push(batch.map(onTheWire));
      if (!this.closed) await this.settle(batch, checkedReply(pushReplySchema, reply));
    } catch (failure) {
      if (!isAboutContent(failure) || this.closed) throw failure;
      await this.findRefused(batch, failure.message);
    }
  }

  /** Halves a request that was refused whole, until the change at fault stands alone. */
  private async findRefused(batch: QueuedChange[], refusal: string): Promise<void> {
    if (batch.length > 1) {
      await this.send(batch.slice(0, batch.length >> 1));
      return this.send(batch.slice(batch.length >> 1));
    }
    await this.outbox.revise(new Map(batch.map((change) => [change, { ...change, refusal }])));
    this.announce(batch);
  }

  private async settle(batch: QueuedChange[], { results, serverTime }: PushReply): Promise<void> {
    this.archive.clockOffset = serverTime - this.options.now();
    const confirmed: Change[] = [];
    const revisions = new Map<QueuedChange, QueuedChange | null>();
    batch.forEach((change, index) => {
      const result = results[index];
      if (!result) return;
      if (result.outcome === 'stored') confirmed.push(onTheWire(change));
      if ('current' in result && result.current) confirmed.push(result.current);
      revisions.set(change, this.revisionFor(change, result, serverTime));
    });
    // Archived before they leave the queue, so that a kill in between only sends them again.
    await this.archive.append(confirmed);
    await this.outbox.revise(revisions);
    this.announce(batch.filter((_, index) => results[index]?.outcome !== 'stored'));
  }

  private revisionFor(
    change: QueuedChange,
    result: PushResult,
    serverTime: number,
  ): QueuedChange | null {
    if (result.outcome === 'rejected') return { ...change, refusal: result.message };
    if (result.outcome !== 'clockAhead') return null;
    const trueTime = Math.min(change.editedAt + this.archive.clockOffset, serverTime);
    const maybeStored = change.overwrote.filter(
      (stamp) => stampTime(stamp) <= serverTime + MAX_CLOCK_LEAD_MS,
    );
    return { ...change, stamp: this.stampAfter(change, maybeStored, trueTime) };
  }

  /** Gives back to the server whatever it lost by going back to a backup. */
  private async sendArchive(): Promise<void> {
    const held = this.archive.records.all();
    while (held.length > 0 && !this.closed) {
      checkedReply(pushReplySchema, await this.options.transport.push(takeBatch(held)));
    }
  }

  private async pull(): Promise<void> {
    let { cursor } = this.archive;
    for (let more = true; more && !this.closed;) {
      const page = checkedReply(pullReplySchema, await this.options.transport.pull(cursor));
      if (page.restarted) await this.sendArchive();
      if (this.closed) return;
      ({ cursor, more } = page);
      this.archive.clockOffset = page.serverTime - this.options.now();
      const news = page.changes.filter((change) => this.archive.records.isNews(change));
      await this.archive.append(news, more && !this.hasPulled ? undefined : cursor);
      this.announce(news);
    }
  }
}
