import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorReplySchema } from '#domain';
import type { Api } from './api';

/** Builds the OpenAPI document from the routes' own schemas and access rules. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Home Workout Meal Plan API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const access = document.route.config?.access;
      const schema = {
        ...document.schema,
        tags: [document.url.split('/')[2] ?? ''],
        security: access === 'anyone' ? [] : [{ bearer: [] }],
        'x-access': access,
        response: { ...(document.schema?.response ?? {}), default: errorReplySchema },
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
}
