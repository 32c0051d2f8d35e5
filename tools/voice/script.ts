import { createHash } from 'node:crypto';
import { COMMON_CUES, type CommonCue, type Exercise } from '#domain';
import { respell } from './pronunciation';
import { SPEECH_SETTINGS } from './speak';

export interface SpokenLine {
  /** Where the recording goes, under content/media. */
  mediaKey: string;
  text: string;
}

const COMMON_TEXT: Record<CommonCue, string> = {
  start: 'Start.',
  halfway: 'Halfway there.',
  three: 'Three.',
  two: 'Two.',
  one: 'One.',
  rest: 'Rest.',
  'switch-sides': 'Switch sides.',
  'next-up': 'Next up.',
  finish: 'Workout complete. Well done.',
};

export function spokenLines(exercises: Exercise[]): SpokenLine[] {
  const commonLines = COMMON_CUES.map((name) => ({
    mediaKey: `cues/common/${name}.mp3`,
    text: COMMON_TEXT[name],
  }));
  const exerciseLines = exercises.flatMap(({ audioCueKey, name, cue }) =>
    audioCueKey === null ? [] : [{ mediaKey: audioCueKey, text: `${name}. ${cue}` }],
  );
  return [...commonLines, ...exerciseLines].map((line) => ({ ...line, text: respell(line.text) }));
}

/** Changes when the words or the voice settings do, and so marks a recording as out of date. */
export function lineHash(line: SpokenLine): string {
  return createHash('sha256')
    .update(JSON.stringify([line.text, SPEECH_SETTINGS]))
    .digest('hex')
    .slice(0, 16);
}
