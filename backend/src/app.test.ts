import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CONTENT_KINDS, errorReplySchema } from '#domain';
import type { TestReply } from './testing/client';
import { routeTable, type RouteCase } from './testing/routeTable';
import { push, weighIn } from './testing/samples';
import { newEmail, serverForFile, type TestMember } from './testing/testServer';

const STAFF_EMAIL = newEmail();
const SECRET = 'only-the-owner-may-read-this';
const server = serverForFile({ settings: { STAFF_EMAILS: STAFF_EMAIL } });

type Role = 'nobody' | 'preview' | 'subscriber' | 'staff';

async function ownerWithSecrets(): Promise<TestMember> {
  const owner = await server.subscriber();
  await push(owner, weighIn({ note: SECRET }));
  return owner;
}

function signInAs(role: Exclude<Role, 'nobody'>): Promise<TestMember> {
  if (role === 'subscriber') return server.subscriber();
  return server.signIn(role === 'staff' ? STAFF_EMAIL : undefined);
}

/** The refusals that the rules of access call for, and nothing when the call is allowed. */
function dueRefusals({ access, shared }: RouteCase, role: Role): string[] {
  if (access === 'anyone') return [];
  if (role === 'nobody') return ['notSignedIn'];
  if (access === 'staff' && role !== 'staff') return ['forbidden'];
  if (access === 'subscriber' && role === 'preview') return ['subscriptionRequired'];
  const isShutOut = shared === 'withNobody' || (shared === 'withStaff' && role !== 'staff');
  return isShutOut ? ['forbidden', 'notFound'] : [];
}

function expectSafeReply(reply: TestReply<unknown>, label: string): void {
  expect(reply.status, `${label}: ${server.lines.at(-1)}`).toBeLessThan(500);
  if (reply.status >= 400) expect(errorReplySchema.safeParse(reply.body).success, label).toBe(true);
  expect(reply.bytes.includes(SECRET), label).toBe(false);
}

describe('access', () => {
  it('has every route of the OpenAPI document in the table', async () => {
    const { body } = await server.nobody.get<{ paths: Record<string, object> }>('/openapi.json');
    const documented = Object.entries(body.paths).flatMap(([url, operations]) =>
      Object.keys(operations).map((method) => `${method.toUpperCase()} ${url}`),
    );
    const table = await routeTable(await server.subscriber());
    const tabled = table.map(({ method, pattern }) => `${method} /api${pattern}`);
    expect(tabled.sort()).toEqual(documented.sort());
  });

  it.each<Role>(['nobody', 'preview', 'subscriber', 'staff'])('holds for %s', async (role) => {
    const owner = await ownerWithSecrets();
    let client = role === 'nobody' ? server.nobody : await signInAs(role);
    for (const routeCase of await routeTable(owner)) {
      const { method, route, body } = routeCase;
      const label = `${method} ${route}`;
      const reply = await client.send(method, route, body);
      expectSafeReply(reply, label);
      const refusals = dueRefusals(routeCase, role);
      const allowed = [undefined, 'codeExpired', 'appleNotSetUp', 'planNeeded'];
      expect(refusals.length > 0 ? refusals : allowed, label).toContain(reply.error?.code);
      if (role !== 'staff') expect(reply.bytes.includes(owner.email), label).toBe(false);
      if (role !== 'nobody' && route === '/auth/sign-out') client = await signInAs(role);
    }
  });
});

const oddText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 30 }),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '__proto__',
    'constructor',
    '../../x',
    "' or 1=1",
  ),
  fc.constantFrom('9999-99-99', '0000-01-01T00:00:00Z', '1e999', '1.a', 'x'.repeat(5000)),
);
const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(null, true, -1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, [], {}, [[]], [null]),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Replaces one value somewhere inside a well-formed body. */
function corrupt(value: unknown, [choice = 0, ...deeper]: number[], odd: unknown): unknown {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  const [key, child] = entries[choice % entries.length] ?? [];
  if (key === undefined) return odd;
  const changed = deeper.length > 0 ? corrupt(child, deeper, odd) : odd;
  return Object.assign(Array.isArray(value) ? [...value] : { ...(value as object) }, {
    [key]: changed,
  });
}

function urlText(text: string): string {
  return encodeURIComponent(Buffer.from(text).toString().slice(0, 300));
}

interface Malformed {
  route: string;
  body?: unknown;
  headers?: Record<string, string>;
}

function malformed({ method, pattern, route, body }: RouteCase): fc.Arbitrary<Malformed> {
  const inUrl = oddText.map(urlText).filter((text) => !/^\.*$/.test(text));
  const urls = fc.oneof(
    inUrl.map((text) => ({ route: pattern.replace(/\{[^}]+\}/g, text), body })),
    fc.tuple(fc.constantFrom('cursor', 'limit'), inUrl).map(([name, text]) => ({
      route: `${route}?${name}=${text}`,
      body,
    })),
  );
  if (method === 'GET') return urls;
  const types = fc.constantFrom('application/json', 'text/plain', 'image/png', 'nonsense');
  const bytes = fc.tuple(fc.uint8Array({ maxLength: 40 }), types).map(([raw, type]) => ({
    route,
    body: Buffer.from(raw),
    headers: { 'content-type': type },
  }));
  const corrupted = fc
    .tuple(fc.array(fc.nat(40), { minLength: 1, maxLength: 4 }), oddValue)
    .map(([path, odd]) => ({ route, body: corrupt(body, path, odd) }));
  const replaced = oddValue.map((odd) => ({ route, body: odd }));
  return fc.oneof(urls, bytes, replaced, { arbitrary: corrupted, weight: 5 });
}

describe('malformed input', () => {
  const seed = Number(process.env.TEST_SEED ?? 20_270_104);
  const runs = Number(process.env.TEST_RUNS ?? 8);

  it("never gets a 500 or another member's record from any route", async () => {
    let staff = await signInAs('staff');
    const table = await routeTable(await ownerWithSecrets());
    for (const [index, routeCase] of table.entries()) {
      const property = fc.asyncProperty(malformed(routeCase), async ({ route, body, headers }) => {
        const reply = await staff.send(routeCase.method, route, body, headers);
        expectSafeReply(reply, `${routeCase.method} ${route}`);
        if (reply.status === 401) staff = await signInAs('staff');
      });
      const numRuns = routeCase.body ? runs * 3 : runs;
      await fc.assert(property, { seed: seed + index, numRuns, endOnFailure: true });
    }
    const member = await server.signIn();
    for (const kind of CONTENT_KINDS) expect((await member.get(`/${kind}`)).status).toBe(200);
  });

  it('is refused with the field, a code and a sentence', async () => {
    const { status, error } = await server.nobody.post('/auth/code', { email: 'not an address' });
    expect([status, error]).toEqual([
      400,
      {
        code: 'invalidInput',
        message: 'email is not a valid email address.',
        fields: { email: 'invalidEmail' },
      },
    ]);
  });

  it.each([
    ['too large', JSON.stringify({ email: 'x'.repeat(300_000) }), 413, 'tooLarge'],
    ['too deep', '['.repeat(50_000) + ']'.repeat(50_000), 400, 'tooComplex'],
    ['too long a list', JSON.stringify({ email: Array(2001).fill(0) }), 400, 'tooComplex'],
    ['cut off', '{"email":', 400, 'badRequest'],
  ])('is refused when %s', async (_name, json, status, code) => {
    const headers = { 'content-type': 'application/json' };
    const reply = await server.nobody.post('/auth/code', Buffer.from(json), headers);
    expect([reply.status, reply.error?.code]).toEqual([status, code]);
  });

  it.each(['/posts/%E0%A4%A', '/nothing', `/posts/${'x'.repeat(200)}`])(
    'gets the one error shape at %s',
    async (route) => expectSafeReply(await server.nobody.get(route), route),
  );
});
