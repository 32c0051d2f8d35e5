import { createPrivateKey } from 'node:crypto';
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import * as z from 'zod';
import { emailSchema } from '#domain';
import type { AppleConfig } from '../config';
import { ApiError, unavailable } from '../errors';

const TIMEOUT_MS = 5000;

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: emailSchema.nullable().catch(null),
  // Apple sends it as a boolean or as text.
  email_verified: z.unknown().optional(),
});

const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

export interface AppleIdentity {
  subject: string;
  /** Null unless Apple vouches for it. */
  email: string | null;
  nonceHash: string;
  expiresAt: number;
}

export interface AppleClient {
  verify(identityToken: string): Promise<AppleIdentity>;
  /** Trades the authorisation code for the token that `revoke` takes. */
  refreshTokenFor(authorizationCode: string, subject: string): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}

export function invalidAppleToken(): ApiError {
  return new ApiError(400, 'invalidAppleToken', 'The Apple sign-in is not valid. Try it again.');
}

function isKeyServerFault(error: unknown): boolean {
  if (!(error instanceof errors.JOSEError)) return true;
  return [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code].includes(
    error.code,
  );
}

export function createAppleClient(config: AppleConfig, now: () => number): AppleClient {
  const { url, clientId } = config;
  const keys = createRemoteJWKSet(new URL(`${url}/auth/keys`), { timeoutDuration: TIMEOUT_MS });

  function clientSecret(): Promise<string> {
    const issuedAt = Math.floor(now() / 1000);
    return new SignJWT({ iss: config.teamId, sub: clientId, aud: url })
      .setProtectedHeader({ alg: 'ES256', kid: config.keyId })
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + 300)
      .sign(createPrivateKey(config.privateKey));
  }

  async function post(route: string, fields: Record<string, string>): Promise<string> {
    const client = { client_id: clientId, client_secret: await clientSecret() };
    const response = await fetch(`${url}/auth/${route}`, {
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...client, ...fields }).toString(),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`Apple answered /auth/${route} with ${response.status}.`);
    return text;
  }

  return {
    async verify(identityToken) {
      const { payload } = await jwtVerify(identityToken, keys, {
        issuer: url,
        audience: clientId,
        algorithms: ['RS256'],
        currentDate: new Date(now()),
      }).catch((error: unknown) => {
        throw isKeyServerFault(error) ? unavailable('Apple', error) : invalidAppleToken();
      });
      const { data: claims } = claimsSchema.safeParse(payload);
      if (!claims) throw invalidAppleToken();
      const email = String(claims.email_verified) === 'true' ? claims.email : null;
      return { subject: claims.sub, email, nonceHash: claims.nonce, expiresAt: claims.exp * 1000 };
    },
    async refreshTokenFor(code, subject) {
      const reply = await post('token', { code, grant_type: 'authorization_code' });
      const grant = grantSchema.parse(JSON.parse(reply));
      if (decodeJwt(grant.id_token).sub !== subject) {
        throw new Error('The authorisation code belongs to another Apple account.');
      }
      return grant.refresh_token;
    },
    async revoke(token) {
      await post('revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
