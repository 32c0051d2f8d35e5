import { afterAll, beforeAll, expect, test } from 'vitest';
import { type ServerProcess, startServerProcess } from '../../../tools/testing/serverProcess';
import { type Device, twoDevicesOn } from './testing/device';

let server: ServerProcess;
beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.stop());

function tick(checked: boolean) {
  return { listId: null, checked, qty: null };
}

function writeTick(device: Device, id: string, checked = true) {
  return device.replica.write([{ type: 'shoppingTick', id, data: tick(checked) }]);
}

function ticksOn(device: Device) {
  const ticks = [...device.replica.read('shoppingTick')];
  return Object.fromEntries(ticks.map(([id, change]) => [id, change.data?.checked]));
}

async function phoneThatShopped() {
  const devices = await twoDevicesOn(server);
  await devices.phone.write('entry', 'note');
  await writeTick(devices.phone, 'milk');
  await devices.phone.replica.sync();
  return devices;
}

test('a launch leaves shopping records unread until they are asked for', async () => {
  const { phone } = await phoneThatShopped();
  await phone.launch();
  expect(phone.replica).toMatchObject({ hasPulled: true, isLoaded: false });
  expect([phone.notes(), ticksOn(phone)]).toEqual([{ entry: 'note' }, {}]);
  await phone.replica.loadRest();
  expect(phone.replica).toMatchObject({ hasPulled: true, isLoaded: true });
  expect(ticksOn(phone)).toEqual({ milk: true });
});

test('an edit straight after a launch follows the unread one, even on a slow clock', async () => {
  const { member, phone } = await phoneThatShopped();
  phone.clockError = -86_400_000;
  await writeTick(await phone.launch(), 'milk', false);
  await phone.replica.sync();
  expect(await member.records('shoppingTick')).toMatchObject([{ checked: false }]);
});

test.each([
  ['damaged', (values: Map<string, string>, key: string) => values.set(key, '{')],
  ['missing', (values: Map<string, string>, key: string) => values.delete(key)],
])('shopping records that are %s are fetched again', async (_, spoil) => {
  const { phone } = await phoneThatShopped();
  const { values } = phone.bulk;
  spoil(values, [...values.keys()].find((key) => key.includes('late')) ?? '');
  await (await phone.launch()).replica.sync();
  await (await phone.launch()).replica.loadRest();
  expect([phone.notes(), ticksOn(phone)]).toEqual([{ entry: 'note' }, { milk: true }]);
});

test('killed at any step of storing or merging shopping records, the app loses none', async () => {
  for (let steps = 0, wasKilled = true; wasKilled; steps += 1) {
    const { member, phone } = await phoneThatShopped();
    // Enough segments that the next sync merges them.
    const [name = '', segment = ''] = [...phone.bulk.values].at(-1) ?? [];
    for (let copy = 0; copy < 38; copy += 1) phone.bulk.values.set(`${name}${copy}`, segment);
    await member.save('shoppingTick', 'eggs', tick(true));
    (await phone.launch()).stepsLeft = steps;
    await phone.replica.sync().catch(() => undefined);
    wasKilled = phone.stepsLeft < 0;
    if (!wasKilled) expect(phone.bulk.values.size).toBe(2);

    await (await phone.launch()).replica.loadRest();
    expect(phone.replica.hasPulled).toBe(true);
    expect(ticksOn(phone)).toMatchObject({ milk: true });
    await phone.replica.sync();
    expect(ticksOn(phone)).toEqual({ milk: true, eggs: true });
  }
});
