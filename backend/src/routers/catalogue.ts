import * as z from 'zod';
import {
  CONTENT_KINDS,
  contentSchemas,
  fieldsKeptBack,
  hasFullAccess,
  type ContentKind,
} from '#domain';
import { sendJson, type Api } from '../http/api';
import { NOT_CHANGED, offerEtag } from '../http/etags';
import { callerOf } from '../http/guard';
import type { Encoding } from '../services/catalogue';
import type { Context } from '../services/context';

function listSchema(kind: ContentKind): z.ZodType {
  const whole: z.ZodObject = contentSchemas[kind];
  const keptBack = fieldsKeptBack(kind).map((field) => [field, z.optional(whole.shape[field])]);
  const mark = z.literal(true).optional();
  const item = whole.extend({ ...Object.fromEntries(keptBack), locked: mark, withdrawn: mark });
  return z.object({ items: z.array(item) });
}

function chooseEncoding(accepted = ''): Encoding {
  const wanted = accepted.replace(/\w+\s*;\s*q=0(\.0*)?\s*(,|$)/g, '');
  if (/\bbr\b/.test(wanted)) return 'br';
  return /\bgzip\b/.test(wanted) ? 'gzip' : 'identity';
}

export function catalogueRouter(api: Api, context: Context): void {
  for (const kind of CONTENT_KINDS) {
    api.get(
      `/${kind}`,
      {
        config: { access: 'member' },
        compress: false,
        schema: {
          summary: `All published ${kind}, with an ETag; locked ones come as teasers`,
          response: { 200: listSchema(kind), ...NOT_CHANGED },
        },
      },
      async (request, reply) => {
        const caller = callerOf(request);
        const lists = await context.catalogue.lists(kind, caller.contentVersion);
        const list = lists[hasFullAccess(caller, context.now()) ? 'full' : 'preview'];
        if (offerEtag(request, reply, list.tag)) return reply.code(304).send();
        const encoding = chooseEncoding(request.headers['accept-encoding']);
        if (encoding !== 'identity') reply.header('content-encoding', encoding);
        return sendJson(reply, await list.bytes(encoding));
      },
    );
  }
}
