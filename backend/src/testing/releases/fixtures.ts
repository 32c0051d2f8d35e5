import { readdirSync } from 'node:fs';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { CONTENT_KINDS, smallImageKey } from '#domain';
import { sha256 } from '../../services/hash';
import type { TestClient } from '../client';
import { createFolderStorage } from '../storage';
import { NO_CONTENT, serverForTest, type TestServer } from '../testServer';
import { populate } from './populate';

const FIXTURES = path.join(import.meta.dirname, 'fixtures');
const REPLIES_FILE = 'replies.json';

const MEMBER_ROUTES = ['/me', '/me/export', '/sync/pull', '/posts', '/support/messages'];
const STAFF_ROUTES = [
  '/staff/reports',
  '/staff/support',
  ...CONTENT_KINDS.map((kind) => `/staff/content/${kind}`),
];

/** What the release's own server answered, by account and route. */
interface Answers {
  time: number;
  accounts: { token: string; replies: Record<string, object> }[];
}

export function keptReleases(): string[] {
  return readdirSync(FIXTURES);
}

/** Its DATA_DIR. Opening it would migrate it, so work on a copy. */
export function releaseFolder(release: string): string {
  return path.join(FIXTURES, release);
}

async function replyAt(client: TestClient, route: string): Promise<object> {
  const { status, body, bytes } = await client.get<Record<string, unknown> | undefined>(route);
  expect(status, route).toBe(200);
  if (!body) return { sha256: sha256(bytes.toString('base64')) };
  const { exportedAt, serverTime, cursor, ...lasting } = body;
  return lasting;
}

async function repliesTo(client: TestClient, isStaff: boolean): Promise<Record<string, object>> {
  const { media } = (await client.get<{ media: { key: string }[] }>('/me/export')).body;
  const files = media.flatMap(({ key }) => [`/media/${key}`, `/media/${smallImageKey(key)}`]);
  const replies: Record<string, object> = {};
  for (const route of [...MEMBER_ROUTES, ...files, ...(isStaff ? STAFF_ROUTES : [])]) {
    replies[route] = await replyAt(client, route);
  }
  return replies;
}

/** Adds the present code's database, uploads and answers to the fixtures. */
export async function keepRelease(release: string): Promise<void> {
  const storage = await createFolderStorage();
  const server = serverForTest(storage);
  const answers: Answers = { time: server.now(), accounts: [] };
  for (const [name, token] of Object.entries(await populate(server))) {
    const replies = await repliesTo(server.clientFor(token), name === 'coach');
    answers.accounts.push({ token, replies });
  }
  const { db } = server.context;
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select 1 from ${sql.table(name)}`.execute(db);
    expect(rows, name).not.toEqual([]);
  }
  await server.handOverStorage();
  const folder = releaseFolder(release);
  await cp(storage.settings.DATA_DIR, folder, {
    recursive: true,
    force: false,
    errorOnExist: true,
  });
  await writeFile(path.join(folder, REPLIES_FILE), JSON.stringify(answers));
}

/** Starts the server on the release's day. Its replies may have gained fields, and lost none. */
export async function expectReleaseWhole(server: TestServer, release: string): Promise<void> {
  const text = await readFile(path.join(releaseFolder(release), REPLIES_FILE), 'utf8');
  const { time, accounts } = JSON.parse(text) as Answers;
  server.moveClock(time - server.now());
  await server.start({ starter: NO_CONTENT });
  for (const { token, replies } of accounts) {
    for (const [route, reply] of Object.entries(replies)) {
      expect(await replyAt(server.clientFor(token), route), route).toMatchObject(reply);
    }
  }
}
