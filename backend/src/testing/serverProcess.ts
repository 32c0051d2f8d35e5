import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import type { TestStorage } from './storage';

const ENTRY_POINT = path.join(import.meta.dirname, '..', 'main.ts');

export interface ServerProcess {
  /** As its first line gave it. */
  url: string;
  /** Resolves with the exit code, which is null when the signal ended it outright. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** The server as an operator runs it, in local mode and a process of its own. */
export function spawnServer(storage: TestStorage): Promise<ServerProcess> {
  return storage.whileNothingIsDropped(async () => {
    const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_POINT], {
      env: { ...storage.settings, APP_MODE: 'local', PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    const exit = once(child, 'exit');
    const [first] = await Promise.race([once(createInterface(child.stdout), 'line'), exit]);
    const url = /^Ready at (http:\S+)$/.exec(String(first))?.[1];
    if (!url) throw new Error(`The server did not start: ${String(first)}`);
    return {
      url,
      async stop(signal) {
        child.kill(signal);
        await exit;
        return child.exitCode;
      },
    };
  });
}
