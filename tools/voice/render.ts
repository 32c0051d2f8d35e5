import { rmSync } from 'node:fs';
import { loadExercises } from '#content/exercises';
import {
  linesToRecord,
  readRecordedHashes,
  recordingPath,
  unusedKeys,
  writeRecordedHashes,
} from './recordings';
import { lineHash, spokenLines } from './script';
import { speakToFile } from './speak';

const lines = spokenLines(loadExercises());
const hashes = readRecordedHashes();
const outdated = linesToRecord(lines, hashes);

for (const mediaKey of unusedKeys(lines, hashes)) {
  rmSync(recordingPath(mediaKey), { force: true });
  delete hashes[mediaKey];
  writeRecordedHashes(hashes);
}

for (const line of outdated) {
  speakToFile(line.text, recordingPath(line.mediaKey));
  // Saved after every line, so an interrupted run picks up where it stopped.
  hashes[line.mediaKey] = lineHash(line);
  writeRecordedHashes(hashes);
}

console.log(`Recorded ${outdated.length} of ${lines.length} cues.`);
