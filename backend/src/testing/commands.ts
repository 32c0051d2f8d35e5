import path from 'node:path';
import { onTestFinished } from 'vitest';
import { runCommand } from '../commands/run';
import { createFolderStorage, type TestStorage } from './storage';

/** Runs an operator's command in production mode with no mail settings, and returns its output. */
export async function operate(storage: TestStorage, ...args: string[]): Promise<string> {
  const lines: string[] = [];
  await storage.whileNothingIsDropped(() =>
    runCommand(args, storage.settings, (line) => lines.push(line)),
  );
  return lines.join('\n');
}

/** A path where there is nothing yet. */
export async function newFolder(): Promise<string> {
  const parent = await createFolderStorage();
  onTestFinished(() => parent.remove());
  return path.join(parent.settings.DATA_DIR, 'backup');
}
