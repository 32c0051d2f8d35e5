import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { mustExist } from './samples';
import type { TestStorage } from './storage';

const ENTRY = ['--import', 'tsx', path.join(import.meta.dirname, '..', 'main.ts')];

export interface ServerProcess {
  url: string;
  pid: number;
  /** Everything that it has printed or logged. */
  lines: string[];
  /** Resolves with the exit code, which is null when the signal ended it outright. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

interface SpawnOptions {
  /** Environment variables, over those of local mode. */
  settings?: Record<string, string>;
  /** A command that sets something up, and then becomes the server. */
  through?: string[];
}

/** The server as an operator runs it, in a process of its own. */
export function spawnServer(
  storage: TestStorage,
  { settings, through = [] }: SpawnOptions = {},
): Promise<ServerProcess> {
  return storage.whileNothingIsDropped(async () => {
    const [program = '', ...args] = [...through, process.execPath, ...ENTRY];
    const local = { PATH: process.env.PATH, APP_MODE: 'local', HOST: '127.0.0.1', PORT: '0' };
    const child = spawn(program, args, {
      env: { ...local, ...storage.settings, ...settings },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    const exit = once(child, 'exit');
    const lines: string[] = [];
    const url = await new Promise<string>((resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        lines.push(line);
        if (line.startsWith('Ready at ')) resolve(line.slice('Ready at '.length));
      });
      exit.then(() => reject(new Error(`The server did not start: ${lines.join('\n')}`)), reject);
    });
    return {
      url,
      pid: mustExist(child.pid),
      lines,
      async stop(signal) {
        child.kill(signal);
        await exit;
        return child.exitCode;
      },
    };
  });
}

/** Runs the entry point to its end, with only these environment variables. */
export function runEntryPoint(
  args: string[],
  env: Record<string, string>,
): { status: number | null; stdout: string; stderr: string } {
  return spawnSync(process.execPath, [...ENTRY, ...args], { env, encoding: 'utf8' });
}
