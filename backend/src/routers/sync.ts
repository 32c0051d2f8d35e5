import { pullQuerySchema, pullReplySchema, pushReplySchema, pushRequestSchema } from '#domain';
import { sendJson, type Api } from '../http/api';
import { callerOf } from '../http/guard';
import type { Context } from '../services/context';
import { pullChanges, pushChanges } from '../services/sync';

/** Room for a full batch of shopping lists, the largest records. */
const PUSH_BODY_LIMIT = 8 * 1024 * 1024;

export function syncRouter(api: Api, context: Context): void {
  // A lapsed member's own records stay theirs.
  const config = { access: 'member' } as const;

  api.post(
    '/sync/push',
    {
      config,
      bodyLimit: PUSH_BODY_LIMIT,
      schema: {
        summary: "Store changes to the member's records; the latest edit of each wins",
        body: pushRequestSchema,
        response: { 200: pushReplySchema },
      },
    },
    (request) => pushChanges(context, callerOf(request).user.id, request.body.changes),
  );

  api.get(
    '/sync/pull',
    {
      config,
      schema: {
        summary: "The member's records that changed after the cursor",
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    async (request, reply) =>
      sendJson(reply, await pullChanges(context, callerOf(request), request.query)),
  );
}
