import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import type { Change } from '#domain';
import { createClient, type TestClient } from './testing/client';
import { startRelay } from './testing/relay';
import { mustExist, pull, push, weighIn } from './testing/samples';
import { spawnServer } from './testing/serverProcess';
import { NO_CONTENT, TestServer } from './testing/testServer';

const KILLS = Number(process.env.TEST_KILLS ?? 2);
const WRITERS = 8;
const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);

async function emptyServer(): Promise<TestServer> {
  const server = new TestServer();
  onTestFinished(() => server.close());
  return server.start({ starter: NO_CONTENT });
}

async function storedIds(client: TestClient): Promise<string[]> {
  const ids: string[] = [];
  for (let page = { cursor: '', more: true }; page.more;) {
    const next = await pull(client, `cursor=${page.cursor}`);
    ids.push(...next.changes.map(({ id }) => id));
    page = next;
  }
  return ids.sort();
}

/** Writers that each push until a request fails, as phones would, and retry that change later. */
class Writers {
  readonly acknowledged: string[] = [];
  private unanswered: Change[] = [];

  /** Calls `fault` once `count` more writes are acknowledged, with others still under way. */
  async writeUntil(client: TestClient, count: number, fault: () => unknown): Promise<number[]> {
    const target = this.acknowledged.length + count;
    const write = async (): Promise<number> => {
      for (;;) {
        const change = this.unanswered.pop() ?? weighIn();
        const reply = await client.post('/sync/push', { changes: [change] }).catch(() => null);
        if (reply?.status !== 200) {
          this.unanswered.push(change);
          return reply?.status ?? 0;
        }
        if (this.acknowledged.push(change.id) === target) await fault();
      }
    };
    return Promise.all(Array.from({ length: WRITERS }, write));
  }

  async expectEachStoredOnce(client: TestClient): Promise<void> {
    const retried = this.unanswered.splice(0);
    await push(client, ...retried);
    const sent = [...this.acknowledged, ...retried.map(({ id }) => id)];
    expect(await storedIds(client)).toEqual(sent.sort());
  }
}

it(
  'loses and doubles no acknowledged write when the server is killed, and stops cleanly when asked',
  { timeout: 60_000 + KILLS * 15_000 },
  async () => {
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

it.runIf(ON_POSTGRES)('answers 503 while PostgreSQL is away, and then recovers', async () => {
  const server = await emptyServer();
  const relay = await startRelay(mustExist(server.context.config.databaseUrl));
  onTestFinished(() => relay.close());
  await server.start({ starter: NO_CONTENT, settings: { DATABASE_URL: relay.url } });
  const member = await server.signIn();
  const writers = new Writers();
  expect(new Set(await writers.writeUntil(member, 30, relay.cut))).toEqual(new Set([503]));
  expect((await member.get('/health')).status).toBe(503);
  relay.mend();
  await writers.expectEachStoredOnce(member);
});
