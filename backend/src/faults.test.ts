import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import type { SignInReply, UploadTicket } from '#domain';
import { openDatabase } from './db/database';
import { createClient, type TestClient } from './testing/client';
import { newFolder, operate } from './testing/commands';
import { startRelay, type Relay } from './testing/relay';
import { itemsAt, mustExist, plainPicture, upload, weighIn } from './testing/samples';
import { spawnServer } from './testing/serverProcess';
import { createFolderStorage, createTestStorage, IS_HOSTED, ON_POSTGRES } from './testing/storage';
import { newEmail, NO_CONTENT, serverForTest, type TestServer } from './testing/testServer';
import { storedIds, Writers } from './testing/writers';

const KILLS = Number(process.env.TEST_KILLS ?? 2);
const SMALL_DISK_BYTES = 32 * 1024 ** 2;

function emptyServer(): Promise<TestServer> {
  return serverForTest().start({ starter: NO_CONTENT });
}

/** Runs a command with a small disk at DATA_DIR, in a mount namespace of its own. Linux only. */
function onSmallDisk(dataDir: string): [string, ...string[]] {
  const script = `mount -t tmpfs -o size=${SMALL_DISK_BYTES} tmpfs "$0" && exec "$@"`;
  return ['unshare', '--map-root-user', '--mount', 'sh', '-c', script, dataDir];
}

it(
  'loses and doubles no acknowledged write when the server is killed, and stops cleanly when asked',
  { timeout: 60_000 + KILLS * 15_000 },
  async ({ annotate }) => {
    const server = await emptyServer();
    const { token } = await server.signIn();
    const storage = await server.handOverStorage();
    const writers = new Writers();
    let child = await spawnServer(storage);
    const member = createClient(() => child.url, token);
    for (let kill = 0; kill < KILLS; kill += 1) {
      await writers.writeUntil(member, 20 + ((kill * 7) % 30), () => child.stop('SIGKILL'));
      child = await spawnServer(storage);
    }
    await writers.expectEachStoredOnce(member);
    expect(await child.stop('SIGTERM')).toBe(0);
    await annotate(`${KILLS} kills, ${writers.acknowledged.length} writes`);
  },
);

it.skipIf(ON_POSTGRES)('refuses writes while SQLite is full, and goes on reading', async () => {
  const server = await emptyServer();
  const member = await server.signIn();
  // SQLite reads a limit below its present size as that size.
  const limitPages = (pages: number): Promise<unknown> =>
    sql`pragma max_page_count = ${sql.lit(pages)}`.execute(server.context.db);
  const writers = new Writers();
  const statuses = await writers.writeUntil(member, 10, () => limitPages(1));
  expect(new Set(statuses)).toEqual(new Set([507]));
  expect(await storedIds(member)).toEqual([...writers.acknowledged].sort());
  await limitPages(1_000_000);
  await writers.expectEachStoredOnce(member);
});

it.skipIf(ON_POSTGRES)('refuses writes and uploads on a full disk, and recovers', async (test) => {
  const storage = await createFolderStorage();
  onTestFinished(() => storage.remove());
  const through = onSmallDisk(storage.settings.DATA_DIR);
  const canMount = spawnSync(through[0], [...through.slice(1), 'true']).status === 0;
  test.skip(!canMount, 'This system lets no process mount a disk for itself.');
  const child = await spawnServer(storage, { through });
  const disk = path.join(`/proc/${child.pid}/root`, storage.settings.DATA_DIR);

  const [nobody, email] = [createClient(() => child.url), newEmail()];
  await nobody.post('/auth/code', { email });
  await expect.poll(() => child.lines.at(-1)).toContain(email);
  const code = child.lines.at(-1)?.slice(-6);
  const { token } = (await nobody.post<SignInReply>('/auth/verify', { email, code })).body;
  const member = createClient(() => child.url, token);
  const picture = await plainPicture().png().toBuffer();
  const earlierKey = await upload(member, 'progress');
  const request = { kind: 'progress', size: picture.length };
  const route = `/media/${(await member.post<UploadTicket>('/media', request)).body.key}`;

  const ballast = path.join(disk, 'ballast');
  const fillDisk = (): Promise<void> =>
    expect(writeFile(ballast, Buffer.alloc(SMALL_DISK_BYTES))).rejects.toThrow('ENOSPC');
  const writers = new Writers();
  expect(new Set(await writers.writeUntil(member, 10, fillDisk))).toEqual(new Set([507]));
  expect((await member.put(route, picture)).error?.code).toBe('storageFull');
  expect((await member.get(route)).status).toBe(404);
  expect((await member.get(`/media/${earlierKey}`)).status).toBe(200);
  expect(await storedIds(member)).toEqual([...writers.acknowledged].sort());
  expect(await readdir(path.join(disk, 'media', '.partial'))).toEqual([]);

  await rm(ballast);
  await writers.expectEachStoredOnce(member);
  expect((await member.put(route, picture)).status).toBe(204);
  expect((await member.get(route)).status).toBe(200);
});

it('stores a write once when its reply is lost and it is sent again', async () => {
  const server = await emptyServer();
  const [member, relay] = [await server.subscriber(), await startRelay(server.url)];
  const phone = createClient(() => relay.url, member.token);
  const [id, picture] = [randomUUID(), await plainPicture().png().toBuffer()];
  const request = { kind: 'progress', size: picture.length };
  const { key } = (await member.post<UploadTicket>('/media', request)).body;
  const held = async (): Promise<object> => {
    const { exportedAt, ...data } = (await member.get<{ exportedAt: string }>('/me/export')).body;
    return data;
  };
  const writes: [method: string, route: string, body?: unknown][] = [
    ['POST', '/sync/push', { changes: [weighIn()] }],
    ['PUT', `/media/${key}`, picture],
    ['POST', '/posts', { id, body: 'A post' }],
    ['PUT', `/posts/${id}/like`],
    ['POST', `/posts/${id}/comments`, { id, body: 'A comment' }],
    ['POST', '/support/messages', { id, body: 'A question' }],
  ];
  for (const [method, route, body] of writes) {
    const before = await held();
    relay.loseReplies();
    await expect(phone.send(method, route, body), route).rejects.toThrow();
    const written = await held();
    expect(written, route).not.toEqual(before);
    relay.mend();
    expect((await phone.send(method, route, body)).error, route).toBeUndefined();
    expect(await held(), route).toEqual(written);
  }
  expect(await itemsAt(member, '/posts')).toMatchObject([{ likeCount: 1, commentCount: 1 }]);
});

async function memberThroughRelay(): Promise<{ member: TestClient; relay: Relay }> {
  const server = await emptyServer();
  const relay = await startRelay(mustExist(server.context.config.databaseUrl));
  await server.start({ starter: NO_CONTENT, settings: { DATABASE_URL: relay.url } });
  return { member: await server.signIn(), relay };
}

it.runIf(ON_POSTGRES)('answers 503 while PostgreSQL is away, and then recovers', async () => {
  const { member, relay } = await memberThroughRelay();
  const writers = new Writers();
  expect(new Set(await writers.writeUntil(member, 30, relay.cut))).toEqual(new Set([503]));
  expect((await member.get('/health')).status).toBe(503);
  relay.mend();
  await writers.expectEachStoredOnce(member);
});

it.runIf(ON_POSTGRES)('answers 503 in time while PostgreSQL is silent, and recovers', async () => {
  const { member, relay } = await memberThroughRelay();
  const writers = new Writers();
  let silentSince = 0;
  let reads: Promise<{ status: number }>[] = [];
  const statuses = await writers.writeUntil(member, 30, () => {
    relay.fallSilent();
    silentSince = performance.now();
    // More than there are connections, so that some wait for one.
    reads = ['/health', ...Array<string>(20).fill('/me')].map((route) => member.get(route));
  });
  statuses.push(...(await Promise.all(reads)).map(({ status }) => status));
  expect(new Set(statuses)).toEqual(new Set([503]));
  expect(performance.now() - silentSince).toBeLessThan(12_000);

  // PostgreSQL has not been told that the writers went, one of them with the member's row locked.
  relay.mend();
  const health = async (): Promise<number> => (await member.get('/health')).status;
  await expect.poll(health, { timeout: 15_000 }).toBe(200);
  await writers.expectEachStoredOnce(member);
});

it.runIf(ON_POSTGRES)(
  'cuts off a request that waits for a lock, but no command or start',
  async () => {
    const storage = await createTestStorage();
    const server = await serverForTest(storage).start({ starter: NO_CONTENT });
    const member = await server.signIn();
    const { db } = openDatabase(server.context.config);
    onTestFinished(() => db.destroy());
    const locking = await db.startTransaction().execute();
    await sql`lock table installation`.execute(locking);

    const backup = operate(storage, 'backup', await newFolder());
    const starting = server.startAnother({ starter: NO_CONTENT });
    const [{ status }] = await Promise.all([member.get('/me'), pause(7000)]);
    await locking.commit().execute();
    await (await starting).close();
    expect(status).toBe(503);
    expect(await backup).toContain('Backed up 1 account');
  },
);

it.runIf(IS_HOSTED)(
  'starts and syncs while the media store is away, and then recovers',
  async () => {
    const server = await emptyServer();
    const relay = await startRelay(mustExist(server.context.config.s3).url);
    const member = await server.signIn();
    const route = `/media/${await upload(member, 'progress')}`;
    relay.cut();
    await server.start({ starter: NO_CONTENT, settings: { S3_URL: relay.url } });
    expect(server.lines.join()).toContain('Check S3_URL');
    await expect(upload(member, 'progress')).rejects.toThrow("The media store can't be reached");
    expect([(await member.get(route)).status, (await member.get('/health')).status]).toEqual([
      503, 200,
    ]);
    expect((await member.post('/sync/push', { changes: [weighIn()] })).status).toBe(200);
    relay.mend();
    expect((await member.get(route)).status).toBe(200);
    await upload(member, 'progress');
  },
);
