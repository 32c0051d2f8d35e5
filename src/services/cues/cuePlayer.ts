import type { MediaSource } from '../media/mediaSource';

/** Calls come one at a time: each has settled before the next is made. */
export interface CuePlayer {
  /** Resolves when the clip ends or `signal` cuts it short; rejects if it can't be played. */
  play(source: MediaSource, signal: AbortSignal): Promise<void>;
  /** There is nothing to say for now. While the clock runs, more will come. */
  idle(isClockRunning: boolean): Promise<void>;
}

export interface ClipEvents {
  started: () => void;
  ended: () => void;
  failed: (cause: unknown) => void;
}

/** A player that is still silent after this long has failed without saying so. */
const START_WITHIN_MS = 1500;
const LONGEST_CLIP_MS = 30_000;

/** Turns a player's events into the promise of `play`. `begin` returns its own clean-up. */
export async function playUntilEnd(
  signal: AbortSignal,
  begin: (events: ClipEvents) => () => void,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let cleanUp: (() => void) | undefined;
  try {
    await new Promise<void>((resolve, failed) => {
      let hasStarted = false;
      const ended = (): void => resolve();
      timer = setTimeout(() => {
        if (hasStarted) timer = setTimeout(ended, LONGEST_CLIP_MS);
        else failed(new Error('The cue did not start.'));
      }, START_WITHIN_MS);
      signal.addEventListener('abort', ended);
      cleanUp = begin({ started: () => (hasStarted = true), ended, failed });
    });
  } finally {
    clearTimeout(timer);
    cleanUp?.();
  }
}

/** Uses `first` until it fails once, and from that cue on `second`. */
export function withFallback(first: CuePlayer, second: CuePlayer): CuePlayer {
  let chosen = first;
  return {
    idle: (isClockRunning) => chosen.idle(isClockRunning),
    async play(source, signal) {
      try {
        await chosen.play(source, signal);
      } catch (failure) {
        if (chosen === second) throw failure;
        chosen = second;
        await first.idle(false).catch(() => undefined);
        if (!signal.aborted) await second.play(source, signal);
      }
    },
  };
}
