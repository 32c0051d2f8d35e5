import { cpSync } from 'node:fs';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY_MS } from '#domain';
import { createMember } from '../../../tools/testing/apiMember';
import { type ServerProcess, startServerProcess } from '../../../tools/testing/serverProcess';
import { StorageFailed } from '../storage/folder';
import { Device, entry, type NetworkFault } from './testing/device';

let server: ServerProcess;
beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.stop());

async function twoDevices() {
  const member = await createMember(server, { access: 'none', profile: null });
  const [phone, tablet] = [await new Device(member).launch(), await new Device(member).launch()];
  const onServer = async () =>
    Object.fromEntries((await member.records('progressEntry')).map(({ id, note }) => [id, note]));
  return { member, phone, tablet, onServer };
}

async function syncInTurn(...devices: Device[]) {
  for (const device of devices) await device.replica.sync();
}

const aMomentLater = () => new Promise((resolve) => setTimeout(resolve, 30));

describe('two devices with wrong clocks and a bad network', () => {
  const faults: NetworkFault[] = ['none', 'none', 'dropRequest', 'dropReply', 'repeat', 'delay'];
  const step = fc.record({
    onPhone: fc.boolean(),
    action: fc.constantFrom(
      ...[
        'edit',
        'edit',
        'edit',
        'delete',
        'sync',
        'sync',
        'sync',
        'clock',
        'relaunch',
        'lateRequest',
        'killInSync',
      ],
    ),
    record: fc.constantFrom('shared-1', 'shared-2', 'own-1', 'own-2'),
    fault: fc.constantFrom(...faults),
    clockError: fc.constantFrom(0, 30_000, -30_000, DAY_MS, -DAY_MS, 400 * DAY_MS, -9000 * DAY_MS),
    choice: fc.nat(3),
  });

  test('converge, and lose no edit that nothing later replaced', async () => {
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 15, maxLength: 45 }),
      async (steps) => {
        const { phone, tablet, onServer } = await twoDevices();
        const lastEdit = new Map<string, string | null>();
        const deleted = new Set<string>();
        const replaced = new Set<unknown>();

        for (const [
          index,
          { onPhone, action, record, fault, clockError, choice },
        ] of steps.entries()) {
          const device = onPhone ? phone : tablet;
          const id = record.startsWith('own') ? `${record}-${onPhone}` : record;
          if (action === 'edit' || action === 'delete') {
            const note = action === 'edit' ? `edit ${index}` : null;
            replaced.add(device.notes()[id]);
            await device.write(id, note);
            expect(device.notes()[id] ?? null).toBe(note);
            lastEdit.set(id, note);
            if (!note) deleted.add(id);
          }
          if (action === 'clock') device.clockError = clockError;
          if (action === 'lateRequest') await device.delayed.splice(choice, 1)[0]?.();
          if (action === 'killInSync') device.store.writesLeft = choice;
          if (action === 'sync' || action === 'killInSync') {
            device.fault = fault;
            await device.replica.sync().catch(() => undefined);
            device.store.writesLeft = Infinity;
          }
          if (action === 'relaunch' || action === 'killInSync') await device.launch();
        }

        phone.fault = tablet.fault = 'none';
        await syncInTurn(phone, tablet);
        for (const request of [...phone.delayed, ...tablet.delayed].reverse()) await request();
        await syncInTurn(phone, tablet);

        const agreed = await onServer();
        expect((await phone.launch()).notes()).toEqual(agreed);
        expect((await tablet.launch()).notes()).toEqual(agreed);
        expect([...phone.replica.outbox.all(), ...tablet.replica.outbox.all()]).toEqual([]);
        for (const [id, note] of lastEdit) {
          if (id.startsWith('own')) expect(agreed[id] ?? null).toBe(note);
          else if (id in agreed) expect(replaced).not.toContain(agreed[id]);
          else expect(deleted).toContain(id);
        }
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 80 });
  });

  test.each([0, 400 * DAY_MS])(
    'an offline edit loses to a later delete, with the clock %d ms ahead',
    async (clockError) => {
      const { phone, tablet } = await twoDevices();
      await phone.write('entry', 'first');
      await syncInTurn(phone, tablet);
      phone.clockError = clockError;
      await phone.write('entry', 'edited offline');
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await tablet.write('entry', null);
      await syncInTurn(tablet, phone, tablet);
      expect([phone.notes(), tablet.notes()]).toEqual([{}, {}]);
    },
  );

  test('a clock far ahead does not win forever, and one far behind is not stuck', async () => {
    const { phone, tablet, onServer } = await twoDevices();
    phone.clockError = 400 * DAY_MS;
    await phone.write('entry', 'from the future');
    await syncInTurn(phone, tablet);
    tablet.clockError = -400 * DAY_MS;
    await aMomentLater();
    await tablet.write('entry', 'from the past');
    await syncInTurn(tablet, phone);
    expect(await onServer()).toEqual({ entry: 'from the past' });
    expect(phone.notes()).toEqual({ entry: 'from the past' });
  });
});

test('a refused record is kept with its reason, and blocks nothing behind it', async () => {
  const { phone, onServer } = await twoDevices();
  await phone.replica.write([
    { type: 'progressEntry', id: 'heavy', data: { ...entry('heavy'), weightKg: 900 } },
  ]);
  await phone.write('fine', 'fine');
  await phone.replica.sync();
  await phone.launch();

  expect(await onServer()).toEqual({ fine: 'fine' });
  expect(phone.notes()).toEqual({ fine: 'fine' });
  expect(phone.replica.outbox.all()).toMatchObject([
    { id: 'heavy', data: { weightKg: 900 }, refusal: expect.stringContaining('20 and 400') },
  ]);
  await phone.replica.outbox.discardProblems();
  expect((await phone.launch()).replica.outbox.all()).toEqual([]);
});

test('a long queue goes out in batches, and repeated edits of one record take one place', async () => {
  const { phone, onServer } = await twoDevices();
  for (let count = 1; count <= 50; count += 1) await phone.write('same', `edit ${count}`);
  expect(phone.replica.outbox.all()).toHaveLength(1);
  for (let count = 1; count <= 250; count += 1) await phone.write(`entry-${count}`, 'offline');
  await phone.replica.sync();
  const stored = await onServer();
  expect(Object.keys(stored)).toHaveLength(251);
  expect(stored.same).toBe('edit 50');
});

test('a device gives back what a server lost by going back to a backup', async () => {
  const { member, phone, onServer } = await twoDevices();
  const backup = `${server.dataDir}-backup`;
  await server.kill();
  cpSync(server.dataDir, backup, { recursive: true });
  const PORT = new URL(server.url).port;
  server = await startServerProcess({ PORT, DATA_DIR: server.dataDir });
  await phone.write('entry', 'after the backup');
  await phone.replica.sync();
  await server.stop();

  server = await startServerProcess({ PORT, DATA_DIR: backup });
  expect(await member.records('progressEntry')).toEqual([]);
  await phone.replica.sync();
  expect(await onServer()).toEqual({ entry: 'after the backup' });
});

describe('device storage', () => {
  test('when it is full, the save fails and the earlier value stays', async () => {
    const { phone, onServer } = await twoDevices();
    await phone.write('entry', 'kept');
    phone.store.writesLeft = 0;
    await expect(phone.write('entry', 'lost')).rejects.toThrow(StorageFailed);
    expect(phone.notes()).toEqual({ entry: 'kept' });
    phone.store.writesLeft = Infinity;
    await phone.replica.sync();
    expect(await onServer()).toEqual({ entry: 'kept' });
  });

  test('damaged history is fetched again, and a damaged unsent save is reported', async () => {
    const { phone } = await twoDevices();
    await phone.write('synced', 'on the server');
    await phone.replica.sync();
    await phone.write('damaged', 'unsent');
    for (const [key, value] of phone.store.values) phone.store.values.set(key, value.slice(0, 40));
    await phone.write('intact', 'unsent');

    await phone.launch();
    expect(phone.replica.outbox.damaged).toBe(1);
    await phone.replica.sync();
    expect(phone.notes()).toEqual({ synced: 'on the server', intact: 'unsent' });
  });

  test('two tabs that share it keep each other’s work through many merges', async () => {
    const { member, phone } = await twoDevices();
    const secondTab = await new Device(member, phone.store).launch();
    for (let count = 0; count < 60; count += 1) {
      const tab = count % 2 ? phone : secondTab;
      await tab.write(`entry-${count}`, 'note');
      if (count < 56) await tab.replica.sync();
    }
    expect(Object.keys((await phone.launch()).notes())).toHaveLength(60);
    expect(phone.store.values.size).toBeLessThan(90);
  });
});
