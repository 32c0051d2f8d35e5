import { accountSchema, accountUpdateSchema } from '#domain';
import { NO_CONTENT, sendJson, sendNoContent, type Api } from '../http/api';
import { callerOf } from '../http/guard';
import { RATE_LIMITS } from '../http/rateLimits';
import { deleteMember, renameMember } from '../services/account';
import type { Context } from '../services/context';
import { exportMember } from '../services/dataExport';
import { exportArchive } from '../services/exportArchive';

export function accountRouter(api: Api, context: Context): void {
  const config = { access: 'member' } as const;

  api.get(
    '/me',
    { config, schema: { summary: 'The account', response: { 200: accountSchema } } },
    async (request) => callerOf(request),
  );

  api.patch(
    '/me',
    {
      config,
      schema: {
        summary: 'Change the display name',
        body: accountUpdateSchema,
        response: { 200: accountSchema },
      },
    },
    (request) => renameMember(context, callerOf(request), request.body.displayName),
  );

  api.get(
    '/me/export',
    {
      config: { ...config, rateLimit: RATE_LIMITS.exporting },
      schema: { summary: 'Everything held about the member, as JSON' },
    },
    async (request, reply) => sendJson(reply, await exportMember(context, callerOf(request))),
  );

  api.get(
    '/me/export.zip',
    {
      config: { ...config, rateLimit: RATE_LIMITS.exporting },
      compress: false,
      schema: { summary: "A zip of the JSON export and the member's photos" },
    },
    async (request, reply) =>
      reply.type('application/zip').send(await exportArchive(context, callerOf(request))),
  );

  api.delete(
    '/me',
    {
      config,
      schema: { summary: 'Delete the account with its records and files', response: NO_CONTENT },
    },
    async (request, reply) => {
      await deleteMember(context, callerOf(request).user.id);
      return sendNoContent(reply);
    },
  );
}
