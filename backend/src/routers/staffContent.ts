import * as z from 'zod';
import {
  CONTENT_KINDS,
  contentSchemas,
  editQuerySchema,
  idSchema,
  publishRequestSchema,
  recipeDraftSchema,
  staffEntrySchema,
  type ContentKind,
  type RecipeDraft,
} from '#domain';
import { refusedField } from '../errors';
import { NO_CONTENT, sendJson, sendNoContent, type Api } from '../http/api';
import { NOT_CHANGED, offerEtag } from '../http/etags';
import type { Context } from '../services/context';
import {
  completeRecipe,
  discardDraft,
  listEntries,
  saveDraft,
  tagOfEntries,
  type ContentItem,
} from '../services/drafts';
import { publishItem, withdrawItem } from '../services/publishing';

const config = { access: 'staff' } as const;
const params = z.object({ id: idSchema });
const editing = { params, querystring: editQuerySchema };

function routesFor(kind: ContentKind, api: Api, context: Context): void {
  const url = `/staff/content/${kind}`;
  const entry = staffEntrySchema<ContentItem>(contentSchemas[kind]);
  const response = { 200: entry };
  const draftSchema: z.ZodType<ContentItem | RecipeDraft> =
    kind === 'recipes' ? recipeDraftSchema : contentSchemas[kind];

  api.get(
    url,
    {
      config,
      schema: {
        summary: `All ${kind}, with their drafts and an ETag`,
        response: { 200: z.object({ items: z.array(entry) }), ...NOT_CHANGED },
      },
    },
    async (request, reply) => {
      const tag = await tagOfEntries(context.db, kind);
      if (offerEtag(request, reply, tag)) return reply.code(304).send(undefined);
      return sendJson(reply, await listEntries(context.db, kind));
    },
  );

  api.put(
    `${url}/:id`,
    { config, schema: { summary: 'Save a draft', ...editing, body: draftSchema, response } },
    async ({ params: { id }, query, body }) => {
      if (body.id !== id) throw refusedField('id', 'invalidId', 'The id differs from the URL.');
      const item = 'baseServings' in body ? await completeRecipe(context, body) : body;
      return saveDraft(context, kind, item, query.seen);
    },
  );

  api.delete(
    `${url}/:id/draft`,
    { config, schema: { summary: 'Discard the draft', ...editing, response: NO_CONTENT } },
    async (request, reply) => {
      await discardDraft(context, kind, request.params.id, request.query.seen);
      return sendNoContent(reply);
    },
  );

  api.post(
    `${url}/:id/publish`,
    {
      config,
      schema: {
        summary: 'Check and publish the draft, or offer a withdrawn item again',
        ...editing,
        body: publishRequestSchema.nullish(),
        response,
      },
    },
    ({ params: { id }, query, body }) => publishItem(context, kind, id, { ...body, ...query }),
  );

  api.post(
    `${url}/:id/withdraw`,
    { config, schema: { summary: 'Stop offering the item', params, response } },
    (request) => withdrawItem(context, kind, request.params.id),
  );
}

export function staffContentRouter(api: Api, context: Context): void {
  for (const kind of CONTENT_KINDS) routesFor(kind, api, context);
}
