import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { request as httpRequest, type IncomingMessage } from 'node:http';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DAY_MS, type Account, type Entitlement, type SignInReply } from '#domain';
import { LOCAL_STAFF_EMAIL, readConfig } from './config';
import type { TestClient } from './testing/client';
import { startMailServer, type TestMailServer } from './testing/mailServer';
import { newEmail, NO_CONTENT, serverForFile, TestServer } from './testing/testServer';

describe('configuration', () => {
  it('is production unless told otherwise, and then needs mail', () => {
    expect(() => readConfig({})).toThrow('needs SMTP_URL and MAIL_FROM');
    expect(readConfig({ APP_MODE: 'local', PORT: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
    });
  });

  it('lists every problem at once, without the values', () => {
    const settings = { APP_MODE: 'local', PORT: 'eighty', DATABASE_URL: 'mysql://secret@host' };
    const more = {
      STAFF_EMAILS: 'a@example.com, b',
      TRUST_PROXY: 'true',
      S3_URL: 'http://127.0.0.1/b',
    };
    const names =
      'PORT DATABASE_URL STAFF_EMAILS TRUST_PROXY S3_ACCESS_KEY_ID S3_SECRET_ACCESS_KEY';
    const lines = names.split(' ').map((name) => `${name} must (?!.*secret@).*`);
    expect(() => readConfig({ ...settings, ...more })).toThrow(new RegExp(`^${lines.join('\n')}$`));
  });
});

describe('production mode', () => {
  const server = new TestServer();
  let mail: TestMailServer;
  let localCoach: TestClient;
  const start = (settings?: Record<string, string>): Promise<unknown> =>
    server.start({
      starter: NO_CONTENT,
      settings: {
        APP_MODE: 'production',
        STAFF_EMAILS: 'Owner@example.com',
        ...mail.settings,
        ...settings,
      },
    });

  async function signIn(email: string): Promise<SignInReply> {
    await server.nobody.post('/auth/code', { email });
    const code = mail.lastCodeFor(email);
    return (await server.nobody.post<SignInReply>('/auth/verify', { email, code })).body;
  }

  beforeAll(async () => {
    mail = await startMailServer();
    localCoach = await (await server.start({ starter: NO_CONTENT })).coach();
    server.lines.length = 0;
    await start();
  });
  afterAll(() => Promise.all([server.close(), mail.close()]));

  it('emails the code, and has only the named staff', async () => {
    expect((await signIn('owner@example.com')).user.role).toBe('staff');
    const { body } = await localCoach.get<Account>('/me');
    expect(body).toMatchObject({
      user: { email: LOCAL_STAFF_EMAIL, role: 'member' },
      billing: 'trialOnly',
    });
  });

  it('has no local store, and gives the trial once', async () => {
    const member = server.clientFor((await signIn(newEmail())).token);
    const product = { product: 'annual' };
    expect((await member.post('/billing/local/purchase', product)).status).toBe(404);
    const trial = await member.post<Entitlement>('/billing/trial', product);
    expect(trial.body).toMatchObject({ status: 'trial', renews: false });
    expect((await member.post('/billing/trial', product)).body).toEqual(trial.body);
    server.moveClock(7 * DAY_MS);
    expect((await member.post('/billing/trial', product)).error?.code).toBe('trialUsed');
  });

  it('says when mail is refused, without using up the codes of that address', async () => {
    for (let attempt = 0; attempt < 6; attempt += 1) {
      expect(
        (await server.nobody.post('/auth/code', { email: 'refused@example.com' })).status,
      ).toBe(503);
    }
  });

  it('logs JSON without tokens, codes, ids or addresses', async () => {
    const email = newEmail();
    const { token, user } = await signIn(email);
    await server.clientFor(token).get(`/posts/${user.id}?email=${email}`);
    await server.nobody.post('/auth/code', { email: 'refused@example.com' });
    const entries = server.lines.map((line) => JSON.parse(line) as { route?: string });
    expect(entries.some(({ route }) => route === '/api/posts/:id')).toBe(true);
    const requestLines = server.lines.filter((line) => line.includes('reqId')).join('\n');
    for (const secret of [
      token,
      user.id,
      ` ${mail.lastCodeFor(email)}`,
      '@example.com',
      '127.0.0.1',
    ]) {
      expect(requestLines).not.toContain(secret);
    }
  });

  it('warns at start when the mail server refuses its password, without showing it', async () => {
    await start({ SMTP_URL: mail.settings.SMTP_URL?.replace('p%40ss', 'mistyped') ?? '' });
    await expect.poll(() => server.lines.join(), { timeout: 15_000 }).toContain('Check SMTP_URL');
    expect(server.lines.join()).not.toContain('mistyped');
  });

  it.each([
    ['ignores a forwarded address', '', 429],
    ['takes the forwarded address from a trusted proxy', 'loopback', 400],
  ])('limits sign-in by address, and %s', async (_name, proxies, statusForAnother) => {
    await start({ TRUST_PROXY: proxies });
    const guess = async (address: string): Promise<number> =>
      (await server.nobody.post('/auth/verify', {}, { 'x-forwarded-for': address })).status;
    await Promise.all(Array.from({ length: 60 }, () => guess('192.0.2.1')));
    expect([await guess('192.0.2.1'), await guess('192.0.2.2')]).toEqual([429, statusForAnother]);
  });

  it('limits posting for each member by themselves', async () => {
    const [busy, quiet] = [await signIn('owner@example.com'), await signIn(newEmail())];
    const send = ({ token }: SignInReply): ReturnType<TestClient['post']> =>
      server.clientFor(token).post('/support/messages', { body: 'Hello' });
    await Promise.all(Array.from({ length: 20 }, () => send(busy)));
    const refused = await send(busy);
    expect([refused.error?.code, refused.headers.has('retry-after')]).toEqual([
      'rateLimited',
      true,
    ]);
    expect((await send(quiet)).status).toBe(200);
  });
});

describe('a running server', () => {
  const server = serverForFile({ starter: NO_CONTENT });

  it('serves the web app, its screens and its precompressed files', async () => {
    const webDir = path.join(server.context.config.dataDir, '.web');
    await server.start({ starter: NO_CONTENT, settings: { WEB_DIR: webDir } });
    const get = (route: string): Promise<Response> =>
      fetch(server.url + route, { headers: { 'accept-encoding': 'br' } });
    expect(await (await get('/')).text()).toContain('has not been built');

    await mkdir(path.join(webDir, '_expo'), { recursive: true });
    const files = {
      'index.html': 'page',
      'sw.js': 'worker',
      '_expo/a.js.br': brotliCompressSync('app'),
    };
    for (const [name, bytes] of Object.entries(files))
      await writeFile(path.join(webDir, name), bytes);
    const served = async (route: string): Promise<unknown[]> => {
      const response = await get(route);
      return [await response.text(), response.headers.get('cache-control')];
    };
    expect(await served('/plans/strength')).toEqual(['page', 'no-cache']);
    expect(await served('/sw.js')).toEqual(['worker', 'no-cache']);
    expect(await served('/_expo/a.js')).toEqual(['app', 'public, max-age=31536000, immutable']);
    for (const route of ['/_expo/old.js', '/api/none', '/..%2Fapp.sqlite', '/a%00.js']) {
      expect(await served(route)).toEqual([expect.stringContaining('"error"'), 'no-store']);
    }
    expect((await get('/')).headers.get('content-security-policy')).not.toContain('upgrade');
  });

  it('explains a port that is taken', async () => {
    const settings = { PORT: new URL(server.url).port };
    await expect(server.startAnother({ starter: NO_CONTENT, settings })).rejects.toThrow(
      'is in use',
    );
  });

  it('finishes a request that is under way when it stops', async () => {
    const stopping = await server.startAnother({ starter: NO_CONTENT });
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const request = httpRequest(`${stopping.url}/api/auth/code`, { method: 'POST', headers });
    await once(request, 'continue');
    const closed = stopping.close();
    request.end(JSON.stringify({ email: newEmail() }));
    const [response] = (await once(request, 'response')) as IncomingMessage[];
    expect(response?.resume().statusCode).toBe(200);
    await closed;
  });
});
