import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';

const CLIENT_ID = 'com.example.workout';
const TEAM_ID = 'TEAM123456';

export interface TestAppleServer {
  settings: Record<string, string>;
  revoked: string[];
  isDown: boolean;
  identityToken(claims: JWTPayload, key?: KeyObject): Promise<string>;
  close(): Promise<void>;
}

/** Stands in for Apple's key, token and revocation routes. A code is `code-for-<subject>`. */
export async function startAppleServer(): Promise<TestAppleServer> {
  const appleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const teamKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  async function answer(route: string, form: URLSearchParams): Promise<object> {
    if (route === '/auth/keys') {
      return { keys: [{ ...appleKeys.publicKey.export({ format: 'jwk' }), kid: 'one' }] };
    }
    const client = { issuer: TEAM_ID, subject: form.get('client_id') ?? '', audience: url };
    await jwtVerify(form.get('client_secret') ?? '', teamKeys.publicKey, client);
    if (route === '/auth/revoke') return { count: apple.revoked.push(form.get('token') ?? '') };
    const sub = form.get('code')?.replace('code-for-', '');
    return { refresh_token: `refresh-for-${sub}`, id_token: await apple.identityToken({ sub }) };
  }

  const server = createServer((request, response) => {
    if (apple.isDown) return void response.writeHead(503).end();
    text(request)
      .then((body) => answer(request.url ?? '', new URLSearchParams(body)))
      .then((reply) => response.end(JSON.stringify(reply)))
      .catch(() => response.writeHead(400).end('{"error":"invalid_client"}'));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const apple: TestAppleServer = {
    settings: {
      APPLE_URL: url,
      APPLE_CLIENT_ID: CLIENT_ID,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_PRIVATE_KEY: teamKeys.privateKey.export({ format: 'pem', type: 'pkcs8' }).toString(),
    },
    revoked: [],
    isDown: false,
    identityToken: (claims, key = appleKeys.privateKey) =>
      new SignJWT({ iss: url, aud: CLIENT_ID, exp: Math.floor(Date.now() / 1000) + 600, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'one' })
        .sign(key),
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  return apple;
}
