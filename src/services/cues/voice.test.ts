import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { type CuePlayer, playUntilEnd, withFallback } from './cuePlayer';
import { Voice } from './voice';

const CLIP_MS = 2000;

/** Writes what it does to `events`. A silent one never starts a clip. */
function speaker(events: string[], { silent = false } = {}): CuePlayer {
  return {
    idle: async (isClockRunning) => void events.push(isClockRunning ? 'wait' : 'idle'),
    play: ({ uri }, signal) =>
      playUntilEnd(signal, ({ started, ended }) => {
        if (silent) return () => undefined;
        started();
        events.push(`+${uri}`);
        const timer = setTimeout(ended, CLIP_MS);
        return () => {
          clearTimeout(timer);
          events.push(`-${uri}`);
        };
      }),
  };
}

function voiceOver(player: CuePlayer, released: string[] = []): Voice {
  return new Voice(player, async (uri) => {
    if (uri === 'missing') throw new Error('404');
    if (uri === 'slow') await new Promise((resolve) => setTimeout(resolve, 10_000));
    return { source: { uri }, release: () => released.push(uri) };
  });
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a new cue cuts off the line being said and those behind it', async () => {
  const events: string[] = [];
  const voice = voiceOver(speaker(events));
  voice.say(['rest', 'next-up', 'squat']);
  await vi.advanceTimersByTimeAsync(CLIP_MS + 500);
  voice.say(['three']);
  await vi.advanceTimersByTimeAsync(0);
  expect(events).toEqual(['+rest', '-rest', '+next-up', '-next-up', '+three']);
});

test('a missing or late clip is left out, and the rest are said', async () => {
  const events: string[] = [];
  voiceOver(speaker(events)).say(['missing', 'slow', 'start']);
  await vi.runAllTimersAsync();
  expect(events).toEqual(['+start', '-start', 'idle']);
});

test('closing lets the last line end before the clips are freed', async () => {
  const events: string[] = [];
  const voice = voiceOver(speaker(events), events);
  voice.standBy(true);
  await vi.advanceTimersByTimeAsync(0);
  voice.say(['finish']);
  void voice.close();
  await vi.runAllTimersAsync();
  expect(events).toEqual(['wait', '+finish', '-finish', 'idle', 'idle', 'finish']);
});

test('a player that stays silent hands that cue and all later ones to the fallback', async () => {
  const first: string[] = [];
  const second: string[] = [];
  voiceOver(withFallback(speaker(first, { silent: true }), speaker(second))).say(['rest', 'squat']);
  await vi.runAllTimersAsync();
  expect(first).toEqual(['idle']);
  expect(second).toEqual(['+rest', '-rest', '+squat', '-squat', 'idle']);
});
