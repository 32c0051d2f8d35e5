import type { PullReply, PushReply } from '#domain';
import type { ApiMember } from '../../../../tools/testing/apiMember';
import { Folder } from '../../storage/folder';
import type { KeyValueStore } from '../../storage/keyValue';
import { Replica } from '../replica';

export type NetworkFault = 'none' | 'dropRequest' | 'dropReply' | 'repeat' | 'delay';

export class MemoryStore implements KeyValueStore {
  values = new Map<string, string>();
  /** Writes fail once this runs out, as on a full device or in an app that has been killed. */
  writesLeft = Infinity;

  async get(key: string) {
    return this.values.get(key) ?? null;
  }
  async set(key: string, value: string) {
    this.spendWrite();
    this.values.set(key, value);
  }
  async remove(keys: string[]) {
    if (keys.length > 0) this.spendWrite();
    for (const key of keys) this.values.delete(key);
  }
  async keys(prefix: string) {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }
  private spendWrite() {
    if (this.writesLeft-- <= 0) throw new Error('No space left on device');
  }
}

let launches = 0;

export function entry(note: string) {
  const unmeasured = { waistCm: null, hipsCm: null, chestCm: null, photoKey: null };
  return { date: '2027-01-04', weightKg: 70, note, ...unmeasured };
}

/** A phone with its own storage, clock and unreliable network, talking to the real server. */
export class Device {
  replica!: Replica;
  clockError = 0;
  fault: NetworkFault = 'none';
  /** Requests that are still on their way, and may arrive in any order. */
  delayed: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly member: ApiMember,
    readonly store = new MemoryStore(),
  ) {}

  async launch() {
    this.replica?.close();
    this.replica = await Replica.open({
      folders: { queue: new Folder(this.store, 'queue/'), bulk: new Folder(this.store, 'bulk/') },
      device: `d${launches++}`,
      now: () => Date.now() + this.clockError,
      onChange: () => undefined,
      transport: {
        push: (changes) => this.send<PushReply>('POST', '/sync/push', { changes }),
        pull: (cursor) =>
          this.send<PullReply>('GET', `/sync/pull?limit=3${cursor ? `&cursor=${cursor}` : ''}`),
      },
    });
    return this;
  }

  /** A null note deletes the entry. */
  write(id: string, note: string | null) {
    return this.replica.write([{ type: 'progressEntry', id, data: note ? entry(note) : null }]);
  }

  notes(): Record<string, unknown> {
    const live = [...this.replica.read('progressEntry')].filter(([, change]) => change.data);
    return Object.fromEntries(live.map(([id, change]) => [id, change.data?.note]));
  }

  private async send<Reply>(method: string, path: string, body?: unknown): Promise<Reply> {
    const { fault } = this;
    const request = () => this.member.call<Reply>(method, path, body);
    if (fault === 'delay') this.delayed.push(request);
    if (fault === 'delay' || fault === 'dropRequest') throw new Error('No signal');
    const reply = await request();
    if (fault === 'dropReply') throw new Error('No signal');
    return fault === 'repeat' ? request() : reply;
  }
}
