import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { PROJECT_ROOT, startServerProcess } from '../../../tools/testing/serverProcess';
import { twoDevicesOn } from './testing/device';

test("after the operator's restore, a device gives back all that it synced since the backup", async () => {
  const server = await startServerProcess();
  onTestFinished(() => server.stop());
  const operate = (...args: string[]) =>
    execFileSync(process.execPath, ['--import', 'tsx', 'backend/src/main.ts', ...args], {
      cwd: PROJECT_ROOT,
      env: { NODE_ENV: 'test', DATA_DIR: server.dataDir },
    });
  const backup = join(server.dataDir, 'backup');
  const { phone, tablet, onServer } = await twoDevicesOn(server);
  for (const id of ['edited', 'deleted']) await phone.write(id, 'before');
  await phone.replica.sync();
  operate('backup', backup);

  await phone.write('edited', 'after');
  await phone.write('deleted', null);
  await phone.write('added', 'after');
  await phone.replica.sync();
  operate('restore', backup, '--replace');
  expect(await onServer()).toEqual({ edited: 'before', deleted: 'before' });

  // The tablet's writes carry the server past the phone's cursor, so only the epoch can tell.
  const fromTablet = { one: 'tablet', two: 'tablet', three: 'tablet', four: 'tablet' };
  for (const [id, note] of Object.entries(fromTablet)) await tablet.write(id, note);
  for (const device of [tablet, phone, tablet]) await device.replica.sync();
  const all = { edited: 'after', added: 'after', ...fromTablet };
  expect([await onServer(), phone.notes(), tablet.notes()]).toEqual([all, all, all]);
});
