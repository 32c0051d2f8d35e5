import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import { drawDish } from './draw';
import { TOOL_DIR } from './library';

const SHEET_DIR = path.join(TOOL_DIR, '../../.cache/dish-sheets');
const COLUMNS = 5;
const TILE = 232;
const LABEL = 20;
const DRAFT_SIZE = 400;

export const DISHES_PER_SHEET = 20;

function label(text: string): Buffer {
  const safe = text.replace(/[&<]/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return Buffer.from(
    `<svg width="${TILE}" height="${LABEL}"><text x="4" y="13" font-family="sans-serif" font-size="11" fill="white">${safe}</text></svg>`,
  );
}

export interface SheetEntry {
  recipeId: string;
  title: string;
  line: string;
}

/** Draws quick drafts of some dishes over their titles, and returns the sheet's path. */
export async function writeSheet(entries: SheetEntry[], name: string): Promise<string> {
  const tiles: OverlayOptions[] = [];
  for (const [position, { recipeId, title, line }] of entries.entries()) {
    const left = (position % COLUMNS) * TILE;
    const top = Math.floor(position / COLUMNS) * (TILE + LABEL);
    const input = await drawDish(recipeId, line, DRAFT_SIZE)
      .resize(TILE - 4)
      .png({ compressionLevel: 0 })
      .toBuffer();
    tiles.push({ input, left, top }, { input: label(title), left, top: top + TILE - 4 });
  }
  const width = Math.min(COLUMNS, entries.length) * TILE;
  const height = Math.ceil(entries.length / COLUMNS) * (TILE + LABEL);
  const file = path.join(SHEET_DIR, `${name}.jpg`);
  mkdirSync(SHEET_DIR, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: '#0d0d0d' } })
    .composite(tiles)
    .jpeg({ quality: 88 })
    .toFile(file);
  return file;
}
