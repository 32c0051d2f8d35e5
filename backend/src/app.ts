import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Config } from './config';
import { notFound } from './errors';
import type { Api, Router } from './http/api';
import { replyWithError } from './http/errorReplies';
import { guardRoutes } from './http/guard';
import { JSON_BODY_LIMIT, parseJsonBodies } from './http/jsonBodies';
import { serializeReplies } from './http/jsonReplies';
import { loggerOptions, logRequests } from './http/logging';
import { describeRoutes } from './http/openApi';
import { limitRates } from './http/rateLimits';
import { serveWebApp } from './http/webApp';
import { accountRouter } from './routers/account';
import { authRouter } from './routers/auth';
import { billingRouter } from './routers/billing';
import { catalogueRouter } from './routers/catalogue';
import { communityRouter } from './routers/community';
import { mediaRouter } from './routers/media';
import { staffRouter } from './routers/staff';
import { staffContentRouter } from './routers/staffContent';
import { supportRouter } from './routers/support';
import { syncRouter } from './routers/sync';
import { systemRouter } from './routers/system';
import type { Context } from './services/context';

const ROUTERS: Router[] = [
  systemRouter,
  authRouter,
  accountRouter,
  billingRouter,
  syncRouter,
  catalogueRouter,
  mediaRouter,
  communityRouter,
  supportRouter,
  staffRouter,
  staffContentRouter,
];

/** Long enough to send the largest demo over a slow line. */
const REQUEST_TIMEOUT_MS = 5 * 60_000;
/** Compressing a smaller reply costs the server more than it saves the network. */
const COMPRESS_FROM_BYTES = 128 * 1024;

export function createApp(config: Config, print: (line: string) => void): FastifyInstance {
  const app = Fastify({
    logger: loggerOptions(config, print),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: JSON_BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  if (config.logLevel === 'info') logRequests(app);
  return app;
}

async function serveApi(api: Api, context: Context): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializeReplies);
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  guardRoutes(api, context);
  if (context.config.mode === 'production') await limitRates(api);
  await api.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
  await describeRoutes(api);
  for (const router of ROUTERS) await api.register(async (scope: Api) => router(scope, context));
}

export async function addRoutes(app: FastifyInstance, context: Context): Promise<void> {
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => {
    replyWithError(notFound('route or file'), request, reply);
  });
  parseJsonBodies(app);
  await app.register((api: Api) => serveApi(api, context), { prefix: '/api' });
  await app.register((web) => serveWebApp(web, context.config.webDir));
}
