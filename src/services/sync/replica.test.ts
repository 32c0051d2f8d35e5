import { cpSync } from 'node:fs';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY_MS } from '#domain';
import { type ServerProcess, startServerProcess } from '../../../tools/testing/serverProcess';
import { type Device, entry, type NetworkFault, twoDevicesOn } from './testing/device';

let server: ServerProcess;
beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.stop());

const twoDevices = () => twoDevicesOn(server);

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
          if (action === 'killInSync') device.stepsLeft = choice * 2;
          if (action === 'sync' || action === 'killInSync') {
            device.fault = fault;
            await device.replica.sync().catch(() => undefined);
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
