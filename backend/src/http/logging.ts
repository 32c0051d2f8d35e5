import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Config } from '../config';

// Mail servers quote the recipient in their errors, and networks quote addresses.
const PERSONAL = /[^\s<>"'(/\\]+@[^\s<>"')]+|\b\d{1,3}(\.\d{1,3}){3}\b/g;

type LoggedError = { type: string; message: string; stack: string; code?: unknown };

/** Keeps only these fields: others, such as PostgreSQL's `detail`, quote the row. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  return {
    type: error.name,
    message: error.message.replace(PERSONAL, '[hidden]'),
    stack: (error.stack ?? '').replace(PERSONAL, '[hidden]'),
    code: 'code' in error ? error.code : undefined,
  };
}

function readable(jsonLine: string): string {
  const { msg, route, err } = JSON.parse(jsonLine) as {
    msg?: string;
    route?: string;
    err?: LoggedError;
  };
  return [[route, msg].filter(Boolean).join(': '), err?.stack].filter(Boolean).join('\n');
}

/** JSON lines in production, and plain text in local mode. */
export function loggerOptions(
  config: Config,
  print: (line: string) => void,
): FastifyServerOptions['logger'] {
  return {
    level: config.logLevel,
    serializers: { err: describeError, req: ({ method }) => ({ method }) },
    stream: { write: (line) => print(config.mode === 'local' ? readable(line) : line.trimEnd()) },
  };
}

/** One line a request. It names the route's pattern, never the URL, the caller or their address. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
}
