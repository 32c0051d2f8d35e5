import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import fastifyStatic from '@fastify/static';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import {
  DAY_MS,
  fullImageKey,
  isPublicMedia,
  mediaKeySchema,
  uploadRequestSchema,
  uploadTicketSchema,
} from '#domain';
import { ApiError, notFound } from '../errors';
import { NO_CONTENT, sendNoContent, type Api } from '../http/api';
import { authenticate, callerOf } from '../http/guard';
import { RATE_LIMITS } from '../http/rateLimits';
import type { Context } from '../services/context';
import { assertMayRead } from '../services/mediaAccess';
import { ownUpload, requestUpload, storeUpload, UPLOAD_KEY } from '../services/uploads';
import { STARTER_MEDIA_DIR } from '../starterContent';

const DAY_SECONDS = DAY_MS / 1000;
// An upload never changes. A starter file may, with a new release.
const UPLOAD_CACHING = `max-age=${365 * DAY_SECONDS}, immutable`;
const STARTER_CACHING = `max-age=${30 * DAY_SECONDS}`;
const RELAYED_HEADERS = ['content-type', 'content-length', 'content-range', 'etag'];

const params = z.object({ '*': mediaKeySchema });

async function relay(response: Response, reply: FastifyReply): Promise<FastifyReply> {
  if (response.status >= 400) {
    await response.body?.cancel();
    if (response.status === 404) throw notFound('file');
    throw new ApiError(416, 'badRange', 'That range lies outside the file.');
  }
  for (const name of RELAYED_HEADERS) {
    if (response.headers.has(name)) reply.header(name, response.headers.get(name));
  }
  reply.code(response.status).header('accept-ranges', 'bytes');
  return reply.send(response.body ? Readable.fromWeb(response.body as ReadableStream) : undefined);
}

/** Stops at the size that was asked for, so nobody can make the server hold more. */
async function readUpload({ raw }: FastifyRequest, size: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let length = 0;
  try {
    for await (const chunk of raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      length += chunk.length;
      if (length > size) break;
      chunks.push(chunk);
    }
  } catch (cause) {
    throw new ApiError(400, 'uploadInterrupted', 'The upload was cut off.', { cause });
  }
  if (length <= size) return Buffer.concat(chunks);
  // The rest is dropped as it comes, so that the sender gets to read the refusal.
  raw.resume();
  throw new ApiError(413, 'tooLarge', `The file is larger than the ${size} bytes asked for.`);
}

function uploadRouter(api: Api, context: Context): void {
  // A file is judged by its bytes, so every content type is left unread for the handler.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _body, done) => done(null));
  api.put(
    '/media/*',
    {
      config: { access: 'member', rateLimit: RATE_LIMITS.uploading },
      schema: { summary: "Send an upload's bytes as the body", params, response: NO_CONTENT },
    },
    async (request, reply) => {
      const upload = await ownUpload(context, callerOf(request).user.id, request.params['*']);
      await storeUpload(context, upload, await readUpload(request, upload.size));
      return sendNoContent(reply);
    },
  );
}

export async function mediaRouter(api: Api, context: Context): Promise<void> {
  await api.register(fastifyStatic, { serve: false, cacheControl: false, index: false });
  await api.register(async (scope: Api) => uploadRouter(scope, context));

  api.post(
    '/media',
    {
      config: { access: 'member', rateLimit: RATE_LIMITS.uploading },
      schema: {
        summary: 'Ask for a key and an upload URL',
        body: uploadRequestSchema,
        response: { 200: uploadTicketSchema },
      },
    },
    (request) => requestUpload(context, callerOf(request), request.body),
  );

  api.get(
    '/media/*',
    {
      config: { access: 'anyone' },
      compress: false,
      schema: {
        summary: 'A file by key, whole or a range; all but public ones need the Bearer token',
        params,
      },
    },
    async (request, reply) => {
      const key = request.params['*'];
      const isPublic = isPublicMedia(key);
      if (!isPublic) {
        await assertMayRead(context, await authenticate(context, request), key);
        // Another account in the same browser must not be served the cached copy.
        reply.header('vary', 'authorization');
      }
      const isUpload = UPLOAD_KEY.test(fullImageKey(key));
      const source = isUpload
        ? await context.mediaStore.open(key, request.headers)
        : { folder: STARTER_MEDIA_DIR };
      const caching = isUpload ? UPLOAD_CACHING : STARTER_CACHING;
      reply.header('cache-control', `${isPublic ? 'public' : 'private'}, ${caching}`);
      return 'folder' in source
        ? reply.sendFile(key, source.folder)
        : relay(source.response, reply);
    },
  );
}
