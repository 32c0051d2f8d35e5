import rateLimit, { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import { ApiError } from '../errors';
import type { Api } from './api';

const MINUTE_MS = 60_000;

/** For each route and server: by member once signed in, and by network address before. */
export const RATE_LIMITS = {
  ordinary: { max: 3000, timeWindow: MINUTE_MS },
  signIn: { max: 60, timeWindow: 10 * MINUTE_MS },
  writing: { max: 20, timeWindow: MINUTE_MS },
  uploading: { max: 120, timeWindow: 10 * MINUTE_MS },
  exporting: { max: 10, timeWindow: 60 * MINUTE_MS },
} satisfies Record<string, RateLimitOptions>;

/** Register it after the guard, which finds the member. */
export async function limitRates(api: Api): Promise<void> {
  await api.register(rateLimit, {
    ...RATE_LIMITS.ordinary,
    // One IPv6 customer holds a whole /64.
    keyGenerator: (request) => request.caller?.user.id ?? normalizeIP(request.ip, 64),
    errorResponseBuilder: (_request, { after }) =>
      new ApiError(429, 'rateLimited', `Too many requests. Try again in ${after}.`),
  });
}
