import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { type ServerProcess, startServerProcess } from '../../../tools/testing/serverProcess';
import { ApiError } from '../api/apiError';
import { STORAGE_FORMAT, StorageFailed } from '../storage/folder';
import { Device, entry, twoDevicesOn } from './testing/device';

let server: ServerProcess;
beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.stop());

const twoDevices = () => twoDevicesOn(server);

test('a reply lost after the write stores each change once, however often it is lost', async () => {
  const { member, phone } = await twoDevices();
  phone.fault = 'dropReply';
  for (let count = 1; count <= 50; count += 1) {
    await phone.write(`entry-${count}`, 'note');
    await expect(phone.replica.sync()).rejects.toThrow('No signal');
  }
  await phone.launch();
  expect(phone.replica.outbox.all()).toHaveLength(50);
  phone.fault = 'none';
  await phone.replica.sync();
  expect(phone.replica.outbox.all()).toEqual([]);
  expect(await member.records('progressEntry')).toHaveLength(50);
});

test('killed at any step of saving, syncing or merging, the app loses nothing that it called saved', async () => {
  const saves: Record<string, string | null>[] = [
    { log: 'logged', event: 'logged' },
    { edited: 'first' },
    { edited: 'second' },
    { deleted: null },
    { edited: 'third' },
  ];
  let kills = 0;
  for (; ; kills += 1) {
    const { member, phone, onServer } = await twoDevices();
    await phone.write('deleted', 'old');
    await phone.replica.sync();
    // Enough segments that the next sync merges them.
    const [name = '', segment = ''] = [...phone.bulk.values].at(-1) ?? [];
    for (let copy = 0; copy < 38; copy += 1) phone.bulk.values.set(`${name}${copy}`, segment);
    await phone.launch();
    for (const id of ['a', 'b', 'c', 'd']) await member.save('progressEntry', id, entry('remote'));

    let acknowledged = { ...(await onServer()) };
    let attempted = acknowledged;
    phone.stepsLeft = kills;
    try {
      for (const [index, save] of saves.entries()) {
        const notes = Object.entries({ ...acknowledged, ...save });
        attempted = Object.fromEntries(notes.filter(([, note]) => note));
        await phone.replica.write(
          Object.entries(save).map(([id, note]) => ({
            ...{ type: 'progressEntry', id },
            data: note ? entry(note) : null,
          })),
        );
        acknowledged = attempted;
        if (index >= 3) await phone.replica.sync();
      }
    } catch {
      expect(phone.stepsLeft).toBeLessThan(0);
    }
    const wasKilled = phone.stepsLeft < 0;

    const remote = { a: 'remote', b: 'remote', c: 'remote', d: 'remote' };
    const offline = { ...(await phone.launch()).notes(), ...remote };
    expect([acknowledged, attempted]).toContainEqual(offline);
    await phone.replica.sync();
    expect(await onServer()).toEqual(offline);
    expect((await phone.launch()).notes()).toEqual(offline);
    expect(phone.queue.values.size).toBe(0);
    if (wasKilled) continue;
    expect(phone.bulk.values.size).toBeLessThan(10);
    break;
  }
  expect(kills).toBe(48);
});

describe('full storage', () => {
  test('fails the save, keeps the earlier value, and still sends what is queued', async () => {
    const { phone, onServer } = await twoDevices();
    await phone.write('entry', 'kept');
    await phone.replica.write([{ type: 'progressEntry', id: 'refused', data: { weightKg: 900 } }]);
    phone.queue.isFull = phone.bulk.isFull = true;
    await expect(phone.write('entry', 'lost')).rejects.toThrow(StorageFailed);
    await phone.replica.sync();
    expect(phone.notes()).toEqual({ entry: 'kept' });
    expect(await onServer()).toEqual({ entry: 'kept' });
  });

  test('lets a new device work from memory, and stores its copy once there is room', async () => {
    const { phone, tablet } = await twoDevices();
    for (const id of ['a', 'b', 'c', 'd']) await tablet.write(id, 'note');
    await tablet.replica.sync();
    phone.bulk.isFull = true;
    await phone.write('own', 'note');
    await phone.replica.sync();
    expect(phone.replica).toMatchObject({ hasPulled: true, isCopyStored: false });
    expect(Object.keys(phone.notes())).toHaveLength(5);

    phone.bulk.isFull = false;
    await phone.replica.sync();
    expect(phone.replica.isCopyStored).toBe(true);
    expect(Object.keys((await phone.launch()).notes())).toHaveLength(5);
  });

  test('fetches again after a launch what it had no room for', async () => {
    const { phone } = await twoDevices();
    await phone.replica.sync();
    phone.bulk.isFull = true;
    await phone.write('entry', 'note');
    await phone.replica.sync();
    await (await phone.launch()).replica.sync();
    expect(phone.notes()).toEqual({ entry: 'note' });
  });
});

describe('damaged storage', () => {
  const stored = (value: unknown, format = STORAGE_FORMAT) => JSON.stringify({ format, value });
  const DAMAGE: Record<string, (text: string) => string> = {
    'cut short': (text) => text.slice(0, 40),
    emptied: () => '',
    'of another shape': () => stored({ changes: [null] }),
    'a list of nothing': () => stored([null]),
    'stripped of its stamps': (text) => text.replaceAll('"stamp"', '"stump"'),
    'from a newer release': (text) => stored(JSON.parse(text).value, STORAGE_FORMAT + 1),
  };

  async function phoneWithHistory() {
    const { phone } = await twoDevices();
    for (const id of ['first', 'second']) {
      await phone.write(id, 'synced');
      await phone.replica.sync();
    }
    await phone.write('damaged', 'unsent');
    await phone.write('intact', 'unsent');
    const [[queued = ''] = [], [segment = ''] = []] = [phone.queue, phone.bulk].map((store) => [
      ...store.values.keys(),
    ]);
    return { phone, queued, segment };
  }

  async function expectRecovery(phone: Device) {
    await phone.launch();
    expect(phone.replica.outbox.damaged).toBe(1);
    await phone.replica.sync();
    expect(phone.notes()).toEqual({ first: 'synced', second: 'synced', intact: 'unsent' });
  }

  test.each(Object.entries(DAMAGE))(
    'a value %s is fetched again, or reported and kept if it was unsent',
    async (_, damage) => {
      const { phone, queued, segment } = await phoneWithHistory();
      phone.queue.values.set(queued, damage(phone.queue.values.get(queued) ?? ''));
      phone.bulk.values.set(segment, damage(phone.bulk.values.get(segment) ?? ''));
      await expectRecovery(phone);
      expect([...phone.queue.values.keys()]).toEqual([queued]);
      await phone.replica.outbox.discardProblems();
      expect((await phone.launch()).replica.outbox.damaged).toBe(0);
    },
  );

  test('a value whose read fails is reported, and sent once it can be read', async () => {
    const { phone, queued, segment } = await phoneWithHistory();
    let isFailing = true;
    for (const store of [phone.queue, phone.bulk]) {
      const get = store.get.bind(store);
      store.get = (key) =>
        isFailing && [queued, segment].includes(key) ? Promise.reject(new Error()) : get(key);
    }
    await expectRecovery(phone);
    isFailing = false;
    await phone.replica.catchUp();
    expect(phone.replica.outbox.damaged).toBe(0);
    expect(phone.notes().damaged).toBe('unsent');
  });

  test('history that is wiped under a running app is fetched again', async () => {
    const { phone } = await phoneWithHistory();
    phone.bulk.values.clear();
    await phone.replica.sync();
    expect((await phone.launch()).replica.hasPulled).toBe(false);
    await phone.replica.sync();
    expect(Object.keys(phone.notes())).toHaveLength(4);
  });
});

describe('a server in trouble', () => {
  test.each([429, 500, 503])('answering %d refuses nothing and loses nothing', async (status) => {
    const { phone, onServer } = await twoDevices();
    phone.answer = () => Promise.reject(new ApiError('unavailable', 'Later', status));
    for (let count = 0; count < 20; count += 1) {
      await phone.write(`entry-${count}`, 'note');
      await expect(phone.replica.sync()).rejects.toThrow('Later');
    }
    phone.answer = undefined;
    await phone.replica.sync();
    expect(Object.keys(await onServer())).toHaveLength(20);
  });

  test('a Wi-Fi sign-in page in its place confirms nothing and spoils no later edit', async () => {
    const { phone, onServer } = await twoDevices();
    phone.answer = () => '<html>Accept the terms to go online</html>';
    for (const id of ['first', 'second']) {
      await expect(phone.replica.sync()).rejects.toThrow(ApiError);
      await phone.write(id, 'note');
    }
    phone.answer = undefined;
    await phone.replica.sync();
    expect(await onServer()).toEqual({ first: 'note', second: 'note' });
  });

  test('a request refused whole holds back only the change at fault', async () => {
    const { phone, onServer } = await twoDevices();
    for (const id of ['a', 'b', 'huge', 'c', 'd']) await phone.write(id, 'note');
    phone.answer = (changes) =>
      changes?.some(({ id }) => id === 'huge') &&
      Promise.reject(new ApiError('tooLarge', 'Too large', 413));
    await phone.replica.sync();
    expect(Object.keys(await onServer())).toEqual(['a', 'b', 'c', 'd']);
    expect(phone.replica.outbox.all()).toMatchObject([{ id: 'huge', refusal: 'Too large' }]);
  });
});

describe('two tabs of one account', () => {
  test('keep each other’s work through many merges', async () => {
    const { member, phone } = await twoDevices();
    const secondTab = await new Device(member, phone).launch();
    for (let count = 0; count < 60; count += 1) {
      const tab = count % 2 ? phone : secondTab;
      await tab.write(`entry-${count}`, 'note');
      if (count < 56) await tab.replica.sync();
    }
    expect(Object.keys((await phone.launch()).notes())).toHaveLength(60);
    expect(phone.bulk.values.size).toBeLessThan(90);
  });

  test('show the same records, and either one sends what the other saved', async () => {
    const act = fc.constantFrom('edit', 'edit', 'sync', 'lostReply', 'catchUp', 'relaunch');
    const turn = fc.record({ acts: fc.tuple(act, act), record: fc.nat(2) });
    const property = fc.asyncProperty(fc.array(turn, { minLength: 10 }), async (turns) => {
      const { member, phone, onServer } = await twoDevices();
      const tabs = [phone, await new Device(member, phone).launch()];
      const saved: Record<string, string> = {};
      for (const [index, { acts, record }] of turns.entries()) {
        const actIn = async (tab: Device, side: number) => {
          const [id, action] = [`${record}-${side}`, acts[side]];
          if (action === 'edit') return tab.write(id, (saved[id] = `edit ${index}`));
          if (action === 'catchUp') return tab.replica.catchUp();
          if (action === 'relaunch') return tab.launch();
          tab.fault = action === 'lostReply' ? 'dropReply' : 'none';
          return tab.replica.sync().catch(() => undefined);
        };
        await Promise.all(tabs.map(actIn));
      }
      for (const tab of tabs) await tab.replica.catchUp();
      expect(tabs.map((tab) => tab.notes())).toEqual([saved, saved]);
      phone.fault = 'none';
      await phone.replica.sync();
      expect(await onServer()).toEqual(saved);
      expect(phone.queue.values.size).toBe(0);
    });
    await fc.assert(property, { seed: 2027, numRuns: 40 });
  });
});
