import { existsSync } from 'node:fs';
import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError, notFound } from '../errors';

/** The bundler puts a hash of the content in these files' names. */
const HASHED_FILE = /^(_expo|assets)\//;
const LOCAL_SOURCES = ["'self'", 'blob:', 'data:'];

// The app must also work over plain http on a home network, so nothing is upgraded to https.
// Browsers ignore helmet's HSTS header there, and follow it behind TLS.
const CONTENT_POLICY = {
  imgSrc: LOCAL_SOURCES,
  mediaSrc: LOCAL_SOURCES,
  connectSrc: LOCAL_SOURCES,
  fontSrc: ["'self'", 'data:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  workerSrc: ["'self'", 'blob:'],
  upgradeInsecureRequests: null,
};

/** Serves the built web app. Any path that names no file is one of its screens. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
    // Over plain http these two only fill the console with warnings.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  await app.register(fastifyStatic, { serve: false, preCompressed: true, cacheControl: false });

  app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const wanted = request.params['*'];
    if (/^api(\/|$)/.test(wanted)) throw notFound('route');
    const isHashed = HASHED_FILE.test(wanted);
    const file = isHashed || path.extname(wanted) ? wanted : 'index.html';
    if (file === 'index.html' && !existsSync(path.join(webDir, file))) {
      throw new ApiError(404, 'notBuilt', 'The web app has not been built. "npm start" builds it.');
    }
    reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    return reply.sendFile(file, webDir);
  });
}
