import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** Spelled from the parent folder, so that it also holds for the bundled server in build/. */
export const CONTENT_DIR = fileURLToPath(new URL('../content', import.meta.url));

export function readJsonFile(relativePath: string): unknown {
  const text = readFileSync(path.join(CONTENT_DIR, relativePath), 'utf8');
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`content/${relativePath} is not valid JSON: ${String(cause)}`, { cause });
  }
}

/** Joins the arrays of every .json file in a folder, in name order. */
export function readJsonFolder(relativePath: string): unknown[] {
  return readdirSync(path.join(CONTENT_DIR, relativePath))
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .flatMap((fileName): unknown[] => {
      const filePath = path.posix.join(relativePath, fileName);
      const entries = readJsonFile(filePath);
      if (!Array.isArray(entries)) throw new Error(`content/${filePath} must hold a JSON array.`);
      return entries;
    });
}
