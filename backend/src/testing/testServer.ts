import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import type { SignInReply, User } from '#domain';
import { LOCAL_STAFF_EMAIL, readConfig } from '../config';
import { startServer, type RunningServer } from '../server';
import type { ContentLists } from '../services/contentRows';
import type { Context } from '../services/context';
import { loadStarterContent } from '../starterContent';
import { createClient, type TestClient } from './client';
import { createTestStorage, type TestStorage } from './storage';

export interface TestMember extends TestClient {
  user: User;
  email: string;
  token: string;
}

export interface TestServerOptions {
  /** Environment variables, over those of local mode. */
  settings?: Record<string, string>;
  starter?: ContentLists;
}

export const NO_CONTENT: ContentLists = {
  exercises: [],
  workouts: [],
  plans: [],
  foods: [],
  recipes: [],
  'meal-plans': [],
};

let starterContent: ContentLists | undefined;

export function realContent(): ContentLists {
  return (starterContent ??= loadStarterContent());
}

export function newEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** The real server on a free loopback port, with a clock that tests can move. */
export class TestServer {
  /** Everything that it has printed or logged. */
  readonly lines: string[] = [];
  readonly nobody = createClient(() => this.url);
  private running?: RunningServer;
  private ownsStorage = true;
  private clockOffset = 0;

  /** It makes its own storage unless it is given one. */
  constructor(private storage?: TestStorage) {}

  get url(): string {
    return this.started().url;
  }

  get context(): Context {
    return this.started().context;
  }

  now = (): number => Date.now() + this.clockOffset;

  moveClock(milliseconds: number): void {
    this.clockOffset += milliseconds;
  }

  /** Starts it, or restarts it on the same data. */
  async start({ settings, starter = realContent() }: TestServerOptions = {}): Promise<this> {
    const storage = await this.handOverStorage();
    const local = { APP_MODE: 'local', HOST: '127.0.0.1', PORT: '0' };
    const config = readConfig({ ...local, ...storage.settings, ...settings });
    const print = (line: string): void => void this.lines.push(line);
    this.running = await storage.whileNothingIsDropped(() =>
      startServer({ config, starter, now: this.now, print }),
    );
    return this;
  }

  /** A second server on the same database and files. */
  startAnother(options?: TestServerOptions): Promise<TestServer> {
    const other = new TestServer(this.storage);
    other.ownsStorage = false;
    return other.start(options);
  }

  /** Stops it and leaves its data for another process. `close` still removes the data. */
  async handOverStorage(): Promise<TestStorage> {
    await this.running?.close();
    this.running = undefined;
    return (this.storage ??= await createTestStorage());
  }

  async close(): Promise<void> {
    const storage = await this.handOverStorage();
    if (this.ownsStorage) await storage.remove();
  }

  clientFor(token: string): TestClient {
    return createClient(() => this.url, token);
  }

  /** Asks for a code and reads it from the terminal. */
  async requestCode(email: string): Promise<string> {
    await this.nobody.post('/auth/code', { email });
    const prefix = `Sign-in code for ${email.trim().toLowerCase()}: `;
    return this.lines.findLast((line) => line.startsWith(prefix))?.slice(prefix.length) ?? '';
  }

  /** A member in preview. */
  async signIn(email = newEmail()): Promise<TestMember> {
    const code = await this.requestCode(email);
    const { body, error } = await this.nobody.post<SignInReply>('/auth/verify', { email, code });
    if (error) throw new Error(error.message);
    return { ...this.clientFor(body.token), user: body.user, email, token: body.token };
  }

  async subscriber(): Promise<TestMember> {
    const member = await this.signIn();
    await member.post('/billing/local/purchase', { product: 'annual' });
    return member;
  }

  coach(): Promise<TestMember> {
    return this.signIn(LOCAL_STAFF_EMAIL);
  }

  private started(): RunningServer {
    if (!this.running) throw new Error('The test server is not running.');
    return this.running;
  }
}

/** One server for a whole test file. */
export function serverForFile(options?: TestServerOptions): TestServer {
  const server = new TestServer();
  beforeAll(() => server.start(options));
  afterAll(() => server.close());
  return server;
}

/** A server that is closed when the test ends. It has yet to be started. */
export function serverForTest(storage?: TestStorage): TestServer {
  const server = new TestServer(storage);
  onTestFinished(() => server.close());
  return server;
}
