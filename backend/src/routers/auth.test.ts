import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { JWTPayload } from 'jose';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DAY_MS, type Account, type SignInReply } from '#domain';
import { cleanUp } from '../services/cleanUp';
import { sha256 } from '../services/hash';
import { startAppleServer, type TestAppleServer } from '../testing/appleServer';
import type { TestReply } from '../testing/client';
import { everythingStored } from '../testing/everythingStored';
import { newEmail, NO_CONTENT, serverForFile, TestServer } from '../testing/testServer';

describe('signing in by email', () => {
  const server = serverForFile({ starter: NO_CONTENT });
  const verify = (email: string, code: string): Promise<TestReply<SignInReply>> =>
    server.nobody.post('/auth/verify', { email, code });
  const otherThan = (code: string): string => (code === '000000' ? '000001' : '000000');

  it('keeps the code out of the reply, and the code and token out of the database', async () => {
    const email = newEmail();
    const reply = await server.nobody.post('/auth/code', { email });
    expect(reply.body).toEqual({ delivery: 'terminal' });
    const code = await server.requestCode(email);
    expect(await everythingStored(server.context)).not.toContain(`"${code}"`);
    const { body } = await verify(email, code);
    expect(await everythingStored(server.context)).not.toContain(body.token);
  });

  it('finds one account whatever the case and spaces, under a neutral name', async () => {
    const first = await server.signIn('  Lower.Case@Example.com ');
    const second = await server.signIn('lower.case@example.com');
    expect(second.user).toEqual(first.user);
    expect(first.user.displayName).toMatch(/^Member \d{4}$/);
  });

  it('takes a code once, even when it is sent twice at once', async () => {
    const email = newEmail();
    const code = await server.requestCode(email);
    const replies = await Promise.all([verify(email, code), verify(email, code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('allows five tries, however many arrive together', async () => {
    const email = newEmail();
    const code = await server.requestCode(email);
    const guesses = Array.from({ length: 12 }, () => verify(email, otherThan(code)));
    const codes = (await Promise.all(guesses)).map(({ error }) => error?.code);
    expect(codes.filter((errorCode) => errorCode === 'wrongCode')).toHaveLength(5);
    expect((await verify(email, code)).error?.code).toBe('codeExpired');
  });

  it('lets a code expire after ten minutes', async () => {
    const email = newEmail();
    const code = await server.requestCode(email);
    server.moveClock(10 * 60_000);
    expect((await verify(email, code)).error?.code).toBe('codeExpired');
  });

  it('limits the codes sent to one address, for an hour', async () => {
    const email = newEmail();
    for (let sent = 0; sent < 20; sent += 1) await server.requestCode(email);
    expect((await server.nobody.post('/auth/code', { email })).status).toBe(429);
    server.moveClock(60 * 60_000);
    expect((await server.nobody.post('/auth/code', { email })).status).toBe(200);
  });

  it('signs out one device and leaves the other', async () => {
    const phone = await server.signIn();
    const laptop = await server.signIn(phone.email);
    await phone.post('/auth/sign-out');
    expect((await phone.get('/me')).status).toBe(401);
    expect((await laptop.get('/me')).status).toBe(200);
  });

  it('keeps a sign-in that is used, across a restart, and ends one that is not', async () => {
    const [used, unused] = [await server.signIn(), await server.signIn()];
    await server.start({ starter: NO_CONTENT });
    server.moveClock(100 * DAY_MS);
    await used.get('/me');
    server.moveClock(100 * DAY_MS);
    expect((await used.get('/me')).status).toBe(200);
    expect((await unused.get('/me')).status).toBe(401);
  });

  it('offers no Apple sign-in until it is set up', async () => {
    expect((await server.nobody.get('/auth/methods')).body).toEqual({ apple: false });
  });
});

describe('signing in with Apple', () => {
  const server = new TestServer();
  let apple: TestAppleServer;
  const start = (): Promise<unknown> =>
    server.start({ starter: NO_CONTENT, settings: apple.settings });
  beforeAll(async () => {
    apple = await startAppleServer();
    await start();
  });
  afterAll(() => Promise.all([server.close(), apple.close()]));

  async function requestFor(claims: JWTPayload, fields: object = {}): Promise<object> {
    const nonce = randomUUID();
    const identityToken = await apple.identityToken({ nonce: sha256(nonce), ...claims });
    return { identityToken, nonce, ...fields };
  }
  const send = (request: object): Promise<TestReply<SignInReply>> =>
    server.nobody.post('/auth/apple', request);

  it('keys the account on the subject, and keeps the name that comes only once', async () => {
    const first = await send(await requestFor({ sub: 'one', email: '' }, { givenName: 'Given' }));
    expect(first.body.user).toMatchObject({ email: null, displayName: 'Given' });
    const again = await send(await requestFor({ sub: 'one' }));
    const { body } = await server.clientFor(again.body.token).get<Account>('/me');
    expect(body.user).toEqual(first.body.user);
  });

  it('joins an existing account only by a verified address', async () => {
    const { email, user } = await server.signIn();
    const unverified = await send(await requestFor({ sub: 'two', email, email_verified: 'false' }));
    expect(unverified.body.user.id).not.toBe(user.id);
    const verified = await send(await requestFor({ sub: 'three', email, email_verified: 'true' }));
    expect(verified.body.user.id).toBe(user.id);
  });

  it.each<[string, JWTPayload]>([
    ['issuer', { iss: 'https://example.com' }],
    ['audience', { aud: 'com.example.other' }],
    ['expiry', { exp: 1000 }],
    ['nonce', { nonce: sha256('another') }],
    ['subject', { sub: undefined }],
  ])('refuses a wrong %s', async (_name, claims) => {
    const { status, error } = await send(await requestFor({ sub: 'four', ...claims }));
    expect([status, error?.code]).toEqual([400, 'invalidAppleToken']);
  });

  it('refuses a wrong signature, a malformed token and a token used before', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const forged = await apple.identityToken({ sub: 'five', nonce: sha256('n') }, privateKey);
    const used = await requestFor({ sub: 'five' });
    await send(used);
    const unsigned = ['', 'a.b.c', 'e30.e30.'].map((text) => `${text}x`);
    const others = [forged, ...unsigned].map((identityToken) => ({ identityToken, nonce: 'n' }));
    for (const request of [...others, used]) {
      expect((await send(request)).error?.code).toBe('invalidAppleToken');
    }
  });

  it('revokes the sign-in when the account is deleted, later if Apple is away', async () => {
    for (const sub of ['now', 'later']) {
      const { body } = await send(
        await requestFor({ sub }, { authorizationCode: `code-for-${sub}` }),
      );
      apple.isDown = sub === 'later';
      expect((await server.clientFor(body.token).delete('/me')).status).toBe(204);
    }
    expect(apple.revoked).toEqual(['refresh-for-now']);
    apple.isDown = false;
    await cleanUp(server.context);
    await cleanUp(server.context);
    expect(apple.revoked).toEqual(['refresh-for-now', 'refresh-for-later']);
  });

  it("says so when Apple's keys can't be fetched", async () => {
    await start();
    apple.isDown = true;
    expect((await send(await requestFor({ sub: 'six' }))).status).toBe(503);
  });
});
