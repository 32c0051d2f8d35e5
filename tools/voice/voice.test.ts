import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { loadExercises } from '#content/exercises';
import { COMMON_CUES } from '#domain';
import { respell } from './pronunciation';
import { linesToRecord, readRecordedHashes, recordingPath, unusedKeys } from './recordings';
import { spokenLines } from './script';
import { SPEECH_SETTINGS } from './speak';

// MPEG-2 Layer III at a constant bit rate: every frame holds 576 samples and has the same size.
const FRAME_SECONDS = 576 / SPEECH_SETTINGS.sampleRateHz;
const FRAME_BYTES = Math.round((FRAME_SECONDS * SPEECH_SETTINGS.bitsPerSecond) / 8);
const FRAME_SYNC = 0xfff3;
const MONO_BITS = 0xc0;

const exercises = loadExercises();
const lines = spokenLines(exercises);
const hashes = readRecordedHashes();

function readRecording(mediaKey: string): Buffer {
  return readFileSync(recordingPath(mediaKey));
}

/** Counts mono frames back from the end, so a cut or damaged file comes out short. */
function playableSeconds(mediaKey: string): number {
  const bytes = readRecording(mediaKey);
  let frames = 0;
  for (let offset = bytes.length - FRAME_BYTES; offset >= 0; offset -= FRAME_BYTES) {
    const isMono = (bytes.readUInt8(offset + 3) & MONO_BITS) === MONO_BITS;
    if (bytes.readUInt16BE(offset) !== FRAME_SYNC || !isMono) break;
    frames += 1;
  }
  return frames * FRAME_SECONDS;
}

describe('the recorded cues', () => {
  it('cover every exercise and common cue as written now (else run tools/voice/render.ts)', () => {
    expect(lines).toHaveLength(exercises.length + COMMON_CUES.length);
    expect(linesToRecord(lines, hashes)).toEqual([]);
    expect(unusedKeys(lines, hashes)).toEqual([]);
  });

  it('are mono MP3s of a length that suits their words', () => {
    const misfits = lines.filter(({ mediaKey, text }) => {
      const seconds = playableSeconds(mediaKey);
      return seconds < text.length * 0.04 || seconds > 7;
    });
    expect(misfits).toEqual([]);
  });

  it('all differ', () => {
    const digests = lines.map(({ mediaKey }) =>
      createHash('sha256').update(readRecording(mediaKey)).digest('hex'),
    );
    expect(new Set(digests).size).toBe(lines.length);
  });

  it.each(['three', 'two', 'one'])('say "%s" well within its second', (word) => {
    expect(playableSeconds(`cues/common/${word}.mp3`)).toBeLessThan(0.7);
  });

  it('go out of date one at a time', () => {
    const edited = exercises.map((exercise) =>
      exercise.id === 'plank' ? { ...exercise, cue: 'Hold still.' } : exercise,
    );
    expect(linesToRecord(spokenLines(edited), hashes).map((line) => line.mediaKey)).toEqual([
      'cues/plank.mp3',
    ]);
  });
});

describe('respell', () => {
  it('replaces whole words in any case', () => {
    expect(respell('Deadlift. Lead with the leading leg.')).toBe(
      'dead lift. leed with the leading leg.',
    );
  });
});
