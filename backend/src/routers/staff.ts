import * as z from 'zod';
import {
  grantReplySchema,
  grantRequestSchema,
  idSchema,
  pagedSchema,
  pageQuerySchema,
  reportedPostSchema,
  staffSummarySchema,
} from '#domain';
import { NO_CONTENT, sendNoContent, type Api } from '../http/api';
import { callerOf } from '../http/guard';
import { grantAccess } from '../services/billing';
import type { Context } from '../services/context';
import { countPostsToReview, hidePost, readReportQueue, restorePost } from '../services/moderation';
import { countUnreadThreads } from '../services/support';

const config = { access: 'staff' } as const;

const DECISIONS = [
  { name: 'hide', summary: 'Hide a post', decide: hidePost },
  { name: 'restore', summary: 'Show a post again and drop its reports', decide: restorePost },
];

export function staffRouter(api: Api, context: Context): void {
  api.get(
    '/staff/summary',
    { config, schema: { summary: 'What waits for staff', response: { 200: staffSummarySchema } } },
    async () => ({
      postsToReview: await countPostsToReview(context),
      unreadThreads: await countUnreadThreads(context),
    }),
  );

  api.get(
    '/staff/reports',
    {
      config,
      schema: {
        summary: 'Reported and hidden posts, newest first',
        querystring: pageQuerySchema,
        response: { 200: pagedSchema(reportedPostSchema) },
      },
    },
    (request) => readReportQueue(context, callerOf(request).user, request.query),
  );

  for (const { name, summary, decide } of DECISIONS) {
    api.post(
      `/staff/posts/:id/${name}`,
      { config, schema: { summary, params: z.object({ id: idSchema }), response: NO_CONTENT } },
      async (request, reply) => {
        await decide(context, request.params.id);
        return sendNoContent(reply);
      },
    );
  }

  api.post(
    '/staff/entitlements',
    {
      config,
      schema: {
        summary: 'Give a member access for a number of days',
        body: grantRequestSchema,
        response: { 200: grantReplySchema },
      },
    },
    (request) => grantAccess(context, request.body),
  );
}
