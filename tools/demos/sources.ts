import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const TOOL_DIR = __dirname;
export const PROJECT_DIR = path.resolve(TOOL_DIR, '../..');
export const CACHE_DIR = path.join(PROJECT_DIR, '.cache/demos');

export const digest = (text: string): string =>
  createHash('sha256').update(text).digest('hex').slice(0, 16);

/** Changes whenever the code in these folders of the tool does. */
export function sourceDigest(...folders: string[]): string {
  const files = folders.flatMap((folder) =>
    readdirSync(path.join(TOOL_DIR, folder))
      .filter((name) => !name.endsWith('.test.ts'))
      .sort()
      .map((name) => readFileSync(path.join(TOOL_DIR, folder, name), 'utf8')),
  );
  return digest(files.join(''));
}
