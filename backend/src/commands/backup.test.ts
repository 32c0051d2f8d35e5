import { cp, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { SQLITE_FILE } from '../db/database';
import { cleanUp } from '../services/cleanUp';
import { newFolder, operate } from '../testing/commands';
import { everythingStored } from '../testing/everythingStored';
import { expectReleaseWhole, keptReleases, releaseFolder } from '../testing/releases/fixtures';
import { pull, push, upload, weighIn } from '../testing/samples';
import { createTestStorage, IS_HOSTED, type TestStorage } from '../testing/storage';
import { NO_CONTENT, serverForTest, type TestServer } from '../testing/testServer';
import { storedIds, Writers } from '../testing/writers';

async function newInstallation(): Promise<{ storage: TestStorage; server: TestServer }> {
  const storage = await createTestStorage();
  return { storage, server: await serverForTest(storage).start({ starter: NO_CONTENT }) };
}

async function copyOfRelease(release: string, folder: string): Promise<string> {
  await cp(releaseFolder(release), folder, { recursive: true });
  return folder;
}

describe.each(keptReleases())('the data of release %s', (release) => {
  it('is whole after a restore, a backup of that and another restore', async () => {
    const [first, second] = [await createTestStorage(), await createTestStorage()];
    onTestFinished(() => first.remove());
    const [original, backup] = [await copyOfRelease(release, await newFolder()), await newFolder()];
    const databaseIn = (folder: string): Promise<string> =>
      readFile(path.join(folder, SQLITE_FILE), 'base64');
    await operate(first, 'restore', original);
    expect(await databaseIn(original)).toBe(await databaseIn(releaseFolder(release)));
    expect(await operate(first, 'backup', backup)).toMatch(/^Backed up \d+ accounts and \d+ upl/);
    await operate(second, 'restore', backup);
    expect(await readdir(backup)).toEqual([SQLITE_FILE, 'media']);
    await expectReleaseWhole(serverForTest(second), release);
  });

  it.runIf(IS_HOSTED)('moves to PostgreSQL and S3, once', async () => {
    const storage = await createTestStorage();
    const DATA_DIR = await copyOfRelease(release, await newFolder());
    const before = { ...storage, settings: { ...storage.settings, DATA_DIR } };
    await operate(before, 'move');
    await expect(operate(before, 'move')).rejects.toThrow('Add --replace');
    await expectReleaseWhole(serverForTest(storage), release);
  });
});

describe('a backup', () => {
  it('made during writes holds all that was acknowledged before it began', async () => {
    const { storage, server } = await newInstallation();
    const [member, backup] = [await server.signIn(), await newFolder()];
    const earlier = Array.from({ length: 1100 }, () => weighIn());
    for (let start = 0; start < earlier.length; start += 100) {
      await push(member, ...earlier.slice(start, start + 100));
    }
    const writers = new Writers();
    const expected = earlier.map(({ id }) => id);
    await writers.writeUntil(member, 20, async () => {
      expected.push(...writers.acknowledged);
      await operate(storage, 'backup', backup).finally(() => member.post('/auth/sign-out'));
    });

    const { storage: elsewhere, server: restored } = await newInstallation();
    await operate(elsewhere, 'restore', backup);
    const device = restored.clientFor(member.token);
    const held = new Set(await storedIds(device));
    expect(expected.filter((id) => !held.has(id))).toEqual([]);
    // Had the tables been read at different moments, the member's counter would lag their records.
    const { cursor } = await pull(device, 'limit=1');
    const last = cursor.replace(/\d+$/, String(held.size));
    expect(await pull(device, `cursor=${last}`)).toMatchObject({ restarted: false, changes: [] });
  });

  it('overwrites no folder, and fails when an upload is missing', async () => {
    const { storage, server } = await newInstallation();
    const key = await upload(await server.signIn(), 'progress');
    await server.context.mediaStore.remove(key);
    const backup = await newFolder();
    await expect(operate(storage, 'backup', backup)).rejects.toThrow(`lists:\n  ${key}`);
    await expect(operate(storage, 'backup', backup)).rejects.toThrow('is not empty');
    expect(await operate(storage, 'restore', backup, '--replace')).toContain('lacks 1 upload');
  });
});

describe('a restore', () => {
  it('changes nothing without --replace, or from what is not a whole backup', async () => {
    const { storage, server } = await newInstallation();
    const [member, backup, other] = [await server.signIn(), await newFolder(), await newFolder()];
    await operate(storage, 'backup', backup);
    await push(member, weighIn());
    await expect(operate(storage, 'restore', backup)).rejects.toThrow('already has 1 account.');

    const replace = (): Promise<string> => operate(storage, 'restore', other, '--replace');
    await mkdir(other);
    await expect(replace()).rejects.toThrow('There is no database');
    const whole = await readFile(path.join(backup, SQLITE_FILE));
    for (const bytes of ['', 'Not a database', whole.subarray(0, whole.length / 2)]) {
      await writeFile(path.join(other, SQLITE_FILE), bytes);
      await expect(replace()).rejects.toThrow("can't be copied");
    }
    expect(await storedIds(member)).toHaveLength(1);
  });

  it('keeps an account deleted, however often, and brings back one that was only lost', async () => {
    const { storage, server } = await newInstallation();
    const [empty, backup] = [await newFolder(), await newFolder()];
    await operate(storage, 'backup', empty);
    const [leaving, lost] = [await server.signIn(), await server.signIn()];
    const photoKey = await upload(leaving, 'progress');
    await push(leaving, weighIn({ photoKey }));
    await operate(storage, 'backup', backup);
    await leaving.delete('/me');

    for (let round = 0; round < 2; round += 1) {
      await operate(storage, 'restore', empty, '--replace');
      expect((await lost.get('/me')).status).toBe(401);
      expect(await operate(storage, 'restore', backup)).toContain('Left out 1 account deleted');
      expect((await leaving.get('/me')).status).toBe(401);
      expect((await lost.get('/me')).status).toBe(200);
    }
    await cleanUp(server.context);
    const stored = await everythingStored(server.context);
    const traces = [leaving.email, leaving.user.id, photoKey.slice(-41, -5)];
    expect(traces.filter((trace) => stored.includes(trace))).toEqual([]);
  });

  it('sends devices back to the start every time, and keeps the photos of later entries', async () => {
    const { storage, server } = await newInstallation();
    const [member, backup] = [await server.signIn(), await newFolder()];
    await push(member, weighIn());
    await operate(storage, 'backup', backup);
    const photoKey = await upload(member, 'progress');
    const newcomersPhoto = await upload(await server.signIn(), 'progress');

    for (let round = 0; round < 2; round += 1) {
      const { cursor } = await pull(member);
      await operate(storage, 'restore', backup, '--replace');
      expect(await pull(member, `cursor=${cursor}`)).toMatchObject({ restarted: true });
    }
    await cleanUp(server.context);
    expect((await member.get(`/media/${photoKey}`)).status).toBe(200);
    expect(await everythingStored(server.context)).not.toContain(newcomersPhoto);
  });
});
