import { existsSync } from 'node:fs';
import { expect, it } from 'vitest';
import type { Account } from '#domain';
import { newFolder, operate } from '../testing/commands';
import { runEntryPoint } from '../testing/serverProcess';
import { createTestStorage } from '../testing/storage';
import { NO_CONTENT, serverForTest } from '../testing/testServer';
import { runCommand } from './run';

const ignore = (): void => undefined;

it('lists every command under --help, with no settings', async () => {
  let help = '';
  await runCommand(['--help'], {}, (text) => (help += text));
  for (const name of ['serve', 'staff add', 'staff remove', 'staff list', 'backup', 'restore']) {
    expect(help).toContain(`\n  ${name} `);
  }
});

it.each([
  ['bakup here', '"bakup here" is not a command.'],
  ['staff', '"staff" is not a command.'],
  ['backup', 'Usage: home-workout-meal-plan backup <folder>'],
  ['backup here there', 'Usage: home-workout-meal-plan backup <folder>'],
  ['--replace', 'Usage: home-workout-meal-plan serve'],
  ['--port=80', "Unknown option '--port'."],
  ['staff add nobody', '"nobody" is not an email address.'],
  ['staff list', 'There is no database in'],
  ['move', 'To move it, set DATABASE_URL, S3_URL or both.'],
])('refuses "%s" and creates nothing', async (line, message) => {
  const DATA_DIR = await newFolder();
  await expect(runCommand(line.split(' '), { DATA_DIR }, ignore)).rejects.toThrow(message);
  expect(existsSync(DATA_DIR)).toBe(false);
});

it('ends with 1 and a plain message when the settings are wrong', () => {
  const { status, stderr } = runEntryPoint([], { APP_MODE: 'local', PORT: 'eighty' });
  expect([status, stderr]).toEqual([1, 'PORT must be a whole number from 0 to 65535.\n']);
});

it('names, lists and removes staff, which a running server follows at once', async () => {
  const storage = await createTestStorage();
  await operate(storage, 'staff', 'add', ' First@Example.com');
  const server = await serverForTest(storage).start({ starter: NO_CONTENT });
  const first = await server.signIn('first@example.com');
  expect(first.user).toMatchObject({ role: 'staff', displayName: 'Coach' });

  const second = await server.signIn('second@example.com');
  await operate(storage, 'staff', 'add', second.email);
  expect((await second.get<Account>('/me')).body.user).toEqual({ ...second.user, role: 'staff' });
  await operate(storage, 'staff', 'remove', first.email);
  expect((await first.get('/staff/summary')).status).toBe(403);
  await expect(operate(storage, 'staff', 'remove', first.email)).rejects.toThrow('is not staff');

  const named = { ...storage, settings: { ...storage.settings, STAFF_EMAILS: 'a@example.com' } };
  expect(await operate(named, 'staff', 'list')).toBe(
    'a@example.com (by the settings)\nsecond@example.com',
  );
  await expect(operate(named, 'staff', 'remove', 'a@example.com')).rejects.toThrow('stays staff');
});
