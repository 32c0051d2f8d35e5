import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

export const NOT_CHANGED = { 304: z.undefined().describe('Not changed') };

/** Lets the caller keep the reply as long as they ask before each use, and says if they have it. */
export function offerEtag(request: FastifyRequest, reply: FastifyReply, tag: string): boolean {
  const etag = `W/"${tag}"`;
  reply
    .header('etag', etag)
    .header('cache-control', 'private, no-cache')
    .header('vary', 'accept-encoding');
  return request.headers['if-none-match']?.includes(etag) ?? false;
}
