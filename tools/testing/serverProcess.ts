import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';

export const PROJECT_ROOT = resolve(__dirname, '../..');

export interface ServerProcess {
  url: string;
  dataDir: string;
  pid: number;
  /** Resolves with the next code that the terminal shows for the address. Call it first. */
  nextCodeFor(email: string): Promise<string>;
  /** Ends the process and keeps its data. */
  kill(signal?: NodeJS.Signals): Promise<void>;
  /** Ends the process and deletes its data. */
  stop(): Promise<void>;
}

const FROM_SOURCE = { nodeArgs: ['--import', 'tsx', 'backend/src/main.ts'], cwd: PROJECT_ROOT };

/** The real server as its own process: in local mode, on a free port, with empty data. */
export async function startServerProcess(
  env: Record<string, string | undefined> = {},
  { nodeArgs, cwd } = FROM_SOURCE,
): Promise<ServerProcess> {
  const dataDir = env.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'hwmp-'));
  const child = spawn(process.execPath, nodeArgs, {
    cwd,
    env: {
      ...process.env,
      ...{ APP_MODE: 'local', HOST: '127.0.0.1', PORT: '0', DATABASE_URL: undefined },
      ...{ DATA_DIR: dataDir, ...env },
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines = createInterface({ input: child.stdout }).setMaxListeners(0);

  function nextLine(start: string): Promise<string> {
    return new Promise((found, failed) => {
      void exited.then(() => failed(new Error(`The server ended before "${start}".`)));
      lines.on('line', function check(line) {
        if (!line.includes(start)) return;
        lines.off('line', check);
        found(line.slice(line.indexOf(start) + start.length).trim());
      });
    });
  }

  async function kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    child.kill(signal);
    await exited;
  }

  return {
    url: await nextLine('Ready at '),
    dataDir,
    pid: child.pid ?? 0,
    nextCodeFor: (email) => nextLine(`Sign-in code for ${email}: `),
    kill,
    async stop() {
      await kill();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
