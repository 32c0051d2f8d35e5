import * as z from 'zod';
import { sendJson, type Api } from '../http/api';
import type { Context } from '../services/context';
import { checkHealth } from '../services/health';

export function systemRouter(api: Api, context: Context): void {
  api.get(
    '/health',
    {
      config: { access: 'anyone', rateLimit: false },
      schema: {
        summary: 'Whether this server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    () => checkHealth(context),
  );

  let document: string | undefined;
  api.get(
    '/openapi.json',
    { config: { access: 'anyone' }, schema: { summary: 'This document' } },
    (_request, reply) => sendJson(reply, (document ??= JSON.stringify(api.swagger()))),
  );
}
