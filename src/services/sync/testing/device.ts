import type { Change, PullReply, PushReply } from '#domain';
import { type ApiMember, createMember } from '../../../../tools/testing/apiMember';
import type { ServerProcess } from '../../../../tools/testing/serverProcess';
import { Folder } from '../../storage/folder';
import type { KeyValueStore } from '../../storage/keyValue';
import { Replica } from '../replica';

export type NetworkFault = 'none' | 'dropRequest' | 'dropReply' | 'repeat' | 'delay';

export class MemoryStore implements KeyValueStore {
  values = new Map<string, string>();
  /** Refuses new values, as a full device does, and still lets go of old ones. */
  isFull = false;

  constructor(private readonly takeStep: () => void = () => undefined) {}

  async get(key: string) {
    return this.values.get(key) ?? null;
  }
  async set(key: string, value: string) {
    if (this.isFull) throw new Error('No space left on device');
    this.change(() => this.values.set(key, value));
  }
  async remove(keys: string[]) {
    if (keys.length > 0) this.change(() => keys.forEach((key) => this.values.delete(key)));
  }
  async keys(prefix: string) {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }
  /** The app can die just before a write, or after it and before it hears of it. */
  private change(write: () => void) {
    this.takeStep();
    write();
    this.takeStep();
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

  /** Answers in the server's place while it is set. */
  answer?: (changes: Change[] | undefined) => unknown;
  /** The app is killed once this runs out: it stores nothing and sends nothing until a launch. */
  stepsLeft = Infinity;
  readonly queue: MemoryStore;
  readonly bulk: MemoryStore;

  /** With `otherTab`, the two share their storage. */
  constructor(
    private readonly member: ApiMember,
    otherTab?: Device,
  ) {
    this.queue = otherTab?.queue ?? new MemoryStore(() => this.takeStep());
    this.bulk = otherTab?.bulk ?? new MemoryStore(() => this.takeStep());
  }

  async launch() {
    this.replica?.close();
    this.stepsLeft = Infinity;
    this.replica = await Replica.open({
      folders: { queue: new Folder(this.queue, ''), bulk: new Folder(this.bulk, '') },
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

  private takeStep() {
    if (this.stepsLeft-- <= 0) throw new Error('The app was killed');
  }

  private async send<Reply>(method: string, path: string, body?: { changes: Change[] }) {
    const { fault } = this;
    this.takeStep();
    const answer = this.answer?.(body?.changes);
    if (answer) return answer as Reply;
    const request = () => this.member.call<Reply>(method, path, body);
    if (fault === 'delay') this.delayed.push(request);
    if (fault === 'delay' || fault === 'dropRequest') throw new Error('No signal');
    const reply = await request();
    this.takeStep();
    if (fault === 'dropReply') throw new Error('No signal');
    return fault === 'repeat' ? request() : reply;
  }
}

export async function twoDevicesOn(server: ServerProcess) {
  const member = await createMember(server, { access: 'none', profile: null });
  const [phone, tablet] = [await new Device(member).launch(), await new Device(member).launch()];
  const onServer = async () =>
    Object.fromEntries((await member.records('progressEntry')).map(({ id, note }) => [id, note]));
  return { member, phone, tablet, onServer };
}
