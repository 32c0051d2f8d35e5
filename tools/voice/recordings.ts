import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import { CONTENT_DIR } from '#content/readJson';
import { lineHash, type SpokenLine } from './script';

const HASHES_PATH = fileURLToPath(new URL('./recorded.json', import.meta.url));
const recordedHashesSchema = z.record(z.string(), z.string());

/** For each media key, the hash of the line that its file was made from. */
export type RecordedHashes = z.infer<typeof recordedHashesSchema>;

export function recordingPath(mediaKey: string): string {
  return path.join(CONTENT_DIR, 'media', mediaKey);
}

export function readRecordedHashes(): RecordedHashes {
  if (!existsSync(HASHES_PATH)) return {};
  return recordedHashesSchema.parse(JSON.parse(readFileSync(HASHES_PATH, 'utf8')));
}

export function writeRecordedHashes(hashes: RecordedHashes): void {
  writeFileSync(HASHES_PATH, `${JSON.stringify(hashes, Object.keys(hashes).sort(), 2)}\n`);
}

export function linesToRecord(lines: SpokenLine[], hashes: RecordedHashes): SpokenLine[] {
  return lines.filter(
    (line) => hashes[line.mediaKey] !== lineHash(line) || !existsSync(recordingPath(line.mediaKey)),
  );
}

export function unusedKeys(lines: SpokenLine[], hashes: RecordedHashes): string[] {
  const usedKeys = new Set(lines.map((line) => line.mediaKey));
  return Object.keys(hashes).filter((mediaKey) => !usedKeys.has(mediaKey));
}
