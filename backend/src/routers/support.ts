import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import {
  idSchema,
  inboxThreadSchema,
  markReadSchema,
  newSupportMessageSchema,
  pagedSchema,
  pageQuerySchema,
  supportMessageSchema,
  unreadCountSchema,
} from '#domain';
import { NO_CONTENT, sendNoContent, type Api } from '../http/api';
import { callerOf } from '../http/guard';
import { RATE_LIMITS } from '../http/rateLimits';
import type { Context } from '../services/context';
import {
  countUnreadReplies,
  markThreadRead,
  readInbox,
  readThread,
  sendSupportMessage,
  staffEndOf,
  type ThreadEnd,
} from '../services/support';

interface ThreadRoutes<Params> {
  prefix: string;
  access: 'member' | 'staff';
  params: z.ZodType<Params>;
  endOf(request: FastifyRequest, params: Params): Promise<ThreadEnd>;
}

/** The same three routes serve a thread's two ends. */
function threadRoutes<Params>(api: Api, context: Context, routes: ThreadRoutes<Params>): void {
  const { prefix, access } = routes;
  const params: z.ZodType = routes.params;
  const endOf = (request: FastifyRequest): Promise<ThreadEnd> =>
    routes.endOf(request, request.params as Params);

  api.get(
    `${prefix}/messages`,
    {
      config: { access },
      schema: {
        summary: 'A support thread, newest first',
        params,
        querystring: pageQuerySchema,
        response: { 200: pagedSchema(supportMessageSchema) },
      },
    },
    async (request) => readThread(context, await endOf(request), request.query),
  );

  api.post(
    `${prefix}/messages`,
    {
      config: { access, rateLimit: RATE_LIMITS.writing },
      schema: {
        summary: 'Send text, an image or both',
        params,
        body: newSupportMessageSchema,
        response: { 200: supportMessageSchema },
      },
    },
    async (request) =>
      sendSupportMessage(context, await endOf(request), callerOf(request).user.id, request.body),
  );

  api.post(
    `${prefix}/read`,
    {
      config: { access },
      schema: {
        summary: "Mark the other side's messages read",
        params,
        body: markReadSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await markThreadRead(context, await endOf(request), request.body.upTo);
      return sendNoContent(reply);
    },
  );
}

export function supportRouter(api: Api, context: Context): void {
  // Open in preview too: it is how a member without access reaches the coach.
  threadRoutes(api, context, {
    prefix: '/support',
    access: 'member',
    params: z.object({}),
    endOf: async (request) => ({ threadUserId: callerOf(request).user.id, asStaff: false }),
  });

  threadRoutes(api, context, {
    prefix: '/staff/support/:userId',
    access: 'staff',
    params: z.object({ userId: idSchema }),
    endOf: (_request, { userId }) => staffEndOf(context, userId),
  });

  api.get(
    '/support/unread',
    {
      config: { access: 'member' },
      schema: { summary: 'How many replies are unread', response: { 200: unreadCountSchema } },
    },
    async (request) => ({ unread: await countUnreadReplies(context, callerOf(request).user.id) }),
  );

  api.get(
    '/staff/support',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'The support inbox, latest thread first',
        querystring: pageQuerySchema,
        response: { 200: pagedSchema(inboxThreadSchema) },
      },
    },
    (request) => readInbox(context, request.query),
  );
}
