import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';

export const TOOL_DIR = path.dirname(fileURLToPath(import.meta.url));
export const PICTURE_DIR = path.join(TOOL_DIR, '../../content/media/dishes');
export const PICTURE_SIZE = 720;
export const SMALL_SIZE = 240;

const platingFileSchema = z.record(z.string(), z.string());

/** Every plating line, by recipe id. */
export function loadPlatings(): Map<string, string> {
  const folder = path.join(TOOL_DIR, 'platings');
  return new Map(
    readdirSync(folder)
      .filter((fileName) => fileName.endsWith('.json'))
      .sort()
      .flatMap((fileName) => {
        const text = readFileSync(path.join(folder, fileName), 'utf8');
        return Object.entries(platingFileSchema.parse(JSON.parse(text)));
      }),
  );
}

export function picturePaths(recipeId: string): { full: string; small: string } {
  return {
    full: path.join(PICTURE_DIR, `${recipeId}.webp`),
    small: path.join(PICTURE_DIR, `${recipeId}-small.webp`),
  };
}
