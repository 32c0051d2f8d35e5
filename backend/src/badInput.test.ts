import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { errorReplySchema, type Change } from '#domain';
import { routeTable, type RouteCase } from './testing/routeTable';
import { push, stampAt, upload, weighIn, writePost } from './testing/samples';
import { newEmail, NO_CONTENT, serverForFile, type TestMember } from './testing/testServer';

const seed = Number(process.env.TEST_SEED ?? 20_270_104);
const runs = Number(process.env.TEST_RUNS ?? 8);
const SECRET = 'only-the-owner-may-read-this';
const STAFF_EMAIL = newEmail();
const JSON_TYPE = { 'content-type': 'application/json' };

const server = serverForFile({ starter: NO_CONTENT, settings: { STAFF_EMAILS: STAFF_EMAIL } });

function oversizedJson({ pattern }: RouteCase): fc.Arbitrary<string> {
  const limit = pattern === '/sync/push' ? 8 * 1024 ** 2 : 256 * 1024;
  const excess = fc.integer({ min: 1, max: 2000 });
  return fc.oneof(
    excess.map((extra) => JSON.stringify({ body: 'x'.repeat(limit + extra) })),
    excess.map((extra) => JSON.stringify({ changes: Array(2000 + extra).fill(0) })),
    excess.map((extra) => '['.repeat(16 + extra) + ']'.repeat(16 + extra)),
  );
}

it('refuses a body that is too large, long or deep on every route that reads one', async () => {
  const staff = await server.signIn(STAFF_EMAIL);
  const table = await routeTable(await server.subscriber());
  for (const routeCase of table.filter(({ method }) => method !== 'GET')) {
    const { method, route, body } = routeCase;
    // An upload's size has tests of its own.
    if (Buffer.isBuffer(body)) continue;
    const property = fc.asyncProperty(oversizedJson(routeCase), async (json) => {
      const { error } = await staff.send(method, route, Buffer.from(json), JSON_TYPE);
      expect(['tooLarge', 'tooComplex'], `${method} ${route}`).toContain(error?.code);
    });
    await fc.assert(property, { seed, numRuns: runs, endOnFailure: true });
  }
});

interface Belongings {
  ids: string[];
  keys: string[];
  entry: Change;
}

async function belongingsOf(owner: TestMember): Promise<Belongings> {
  const [photoKey, imageKey] = [await upload(owner, 'progress'), await upload(owner, 'support')];
  const entry = weighIn({ note: SECRET, photoKey });
  await push(owner, entry);
  const [messageId, commentId, post] = [randomUUID(), randomUUID(), await writePost(owner)];
  await owner.post('/support/messages', { id: messageId, body: SECRET, imageKey });
  await owner.post(`/posts/${post.id}/comments`, { id: commentId, body: 'A comment' });
  const ids = [owner.user.id, entry.id, messageId, post.id, commentId];
  return { ids, keys: [photoKey, imageKey], entry };
}

/** A well-formed request with the owner's ids and keys wherever one could go. */
function borrowing(
  { pattern, body }: RouteCase,
  owner: TestMember,
  { ids, keys, entry }: Belongings,
): fc.Arbitrary<{ route: string; body: unknown }> {
  const [id, key] = [fc.constantFrom(...ids), fc.constantFrom(...keys)];
  const user = fc.constant(owner.user.id);
  const overwrite = key.map((photoKey) =>
    weighIn({ photoKey }, { id: entry.id, stamp: stampAt(server.now()) }),
  );
  const changes = fc.oneof(overwrite, fc.constant({ ...entry, stamp: stampAt(1), data: null }));
  const owners = { userId: user, ownerId: user, authorId: user, threadUserId: user };
  const things = { id, photoKey: key, imageKey: key, changes: changes.map((change) => [change]) };
  const fields = fc.record({ ...owners, ...things }, { requiredKeys: [] });
  return fc.tuple(id, id, key, fields).map(([first, second, file, borrowed]) => {
    const inPath = [first, second];
    const path = pattern.replace('{*}', file).replace(/\{\w+\}/g, () => inPath.pop() ?? '');
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    return {
      route: `${path}?userId=${owner.user.id}`,
      body: isJson ? { ...body, ...borrowed } : body,
    };
  });
}

it("neither shows nor changes a member's data for another who has their ids", async () => {
  const owner = await server.subscriber();
  const table = await routeTable(owner);
  const belongings = await belongingsOf(owner);
  const ownersData = async (): Promise<string> => {
    const { bytes } = await owner.get('/me/export');
    // A report may change a post's status.
    return bytes.toString().replace(/"exportedAt": "[^"]+"|"status": "(visible|reported)"/g, '');
  };
  const before = await ownersData();
  let other = await server.subscriber();
  for (const [index, routeCase] of table.entries()) {
    const property = fc.asyncProperty(borrowing(routeCase, owner, belongings), async (request) => {
      const { status, body, bytes } = await other.send(
        routeCase.method,
        request.route,
        request.body,
      );
      expect(status).toBeLessThan(500);
      if (status >= 400) errorReplySchema.parse(body);
      if (routeCase.shared === 'withNobody') expect(status).toBe(404);
      expect([bytes.includes(SECRET), bytes.includes(owner.email)]).toEqual([false, false]);
      if (status === 401) other = await server.subscriber();
    });
    const numRuns = routeCase.access === 'staff' ? 1 : runs;
    await fc.assert(property, { seed: seed + index, numRuns, endOnFailure: true });
  }
  expect(await ownersData()).toBe(before);
});
