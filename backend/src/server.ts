import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { addRoutes, createApp } from './app';
import { reasonOf, SetupError, type Config } from './config';
import { forRequests, type Database } from './db/database';
import { createCodeSender } from './mail/codeSender';
import { createAppleClient } from './services/appleClient';
import { createCatalogue } from './services/catalogue';
import { scheduleCleanUp } from './services/cleanUp';
import type { ContentLists } from './services/contentRows';
import type { Context } from './services/context';
import { seedContent } from './services/seeding';
import { createMediaStore, prepareDatabase } from './storage';

/** How long requests under way get to finish when the server stops. */
const DRAIN_MS = 8000;
const IDLE_CHECK_MS = 50;

export interface ServerOptions {
  config: Config;
  starter: ContentLists;
  now(): number;
  /** Gets the log, and sign-in codes in local mode. */
  print(line: string): void;
}

export interface RunningServer {
  url: string;
  port: number;
  context: Context;
  close(): Promise<void>;
}

function createContext(options: ServerOptions, database: Database, app: FastifyInstance): Context {
  const { config, now, print } = options;
  return {
    ...database,
    config,
    now,
    codeSender: createCodeSender(config.mail, print),
    mediaStore: createMediaStore(config),
    catalogue: createCatalogue(database.db),
    apple: config.apple && createAppleClient(config.apple, now),
    warn: (error, message) => app.log.warn({ err: error }, message),
  };
}

/** Wrong settings stop the start. A service that is only away doesn't, as most routes work without it. */
async function checkServices({ mediaStore, codeSender, warn }: Context): Promise<void> {
  await mediaStore.check().catch((error: unknown) => {
    if (error instanceof SetupError) throw error;
    warn(error, "The media store can't be reached. Check S3_URL.");
  });
  void codeSender.check().catch((error: unknown) => {
    warn(error, "The mail server can't be used, so nobody can get a sign-in code. Check SMTP_URL.");
  });
}

async function listen(app: FastifyInstance, { host, port }: Config): Promise<number> {
  await app.ready();
  await app.listen({ host, port }).catch((cause: NodeJS.ErrnoException) => {
    const problem =
      cause.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that has it, or set PORT to another.`
        : `The server can't listen on ${host}, port ${port} (HOST, PORT): ${reasonOf(cause)}`;
    throw new SetupError(problem, { cause });
  });
  return (app.server.address() as AddressInfo).port;
}

async function drain(app: FastifyInstance): Promise<void> {
  // A kept-alive connection only turns idle once its request has been answered.
  const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

function urlOf(host: string, port: number): string {
  const reachable = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`;
}

/** Migrates, seeds and listens. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config } = options;
  const database = await prepareDatabase(config);
  const timeLimited = forRequests(database, config);
  const disconnect = (): Promise<unknown> =>
    Promise.all([database.db.destroy(), timeLimited.db.destroy()]);
  try {
    await seedContent(database.db, options.starter, options.now());
    const app = createApp(config, options.print);
    const context = createContext(options, timeLimited, app);
    await checkServices(context);
    await addRoutes(app, context);
    const port = await listen(app, config);
    const stopCleanUp = scheduleCleanUp({ ...context, ...database });
    const close = async (): Promise<void> => {
      await Promise.all([drain(app), stopCleanUp()]);
      await disconnect();
    };
    return { url: urlOf(config.host, port), port, context, close };
  } catch (error) {
    await disconnect();
    throw error;
  }
}
