import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { drawDish } from './draw';
import { PICTURE_DIR, PICTURE_SIZE, picturePaths, SMALL_SIZE, TOOL_DIR } from './library';
import { LOOKS } from './looks';
import { parsePlating } from './plating';

/** Drawn larger than it is saved, which smooths the edges. */
const DRAWING_SIZE = 1040;
const CACHE_DIR = path.join(TOOL_DIR, '../../.cache/dishes');
const DRAWING_FOLDERS = ['engine', 'cuts', 'layouts', 'scenery'];
const DRAWING_FILES = ['draw.ts', 'plating.ts', 'render.ts', 'tones.ts'];

function hashOf(texts: string[]): string {
  return createHash('sha256').update(texts.join('\n')).digest('hex');
}

const codeHash = hashOf(
  DRAWING_FOLDERS.flatMap((folder) =>
    readdirSync(path.join(TOOL_DIR, folder)).map((name) => path.join(folder, name)),
  )
    .concat(DRAWING_FILES)
    .sort()
    .map((file) => readFileSync(path.join(TOOL_DIR, file), 'utf8')),
);

/** Writes a recipe's picture and its small twin. Returns false if both were up to date. */
export async function renderDish(recipeId: string, line: string): Promise<boolean> {
  const { full, small } = picturePaths(recipeId);
  const looks = parsePlating(line).foodIds.map((foodId) => String(LOOKS[foodId]));
  const inputs = hashOf([codeHash, line, ...looks]);
  const stamp = path.join(CACHE_DIR, recipeId);
  if ([full, small, stamp].every(existsSync) && readFileSync(stamp, 'utf8') === inputs)
    return false;

  for (const folder of [PICTURE_DIR, CACHE_DIR]) mkdirSync(folder, { recursive: true });
  const drawing = drawDish(recipeId, line, DRAWING_SIZE);
  await drawing
    .clone()
    .resize(PICTURE_SIZE)
    .webp({ quality: 44, smartSubsample: true })
    .toFile(full);
  await drawing.clone().resize(SMALL_SIZE).webp({ quality: 55 }).toFile(small);
  writeFileSync(stamp, inputs);
  return true;
}
