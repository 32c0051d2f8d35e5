import type { OpenMedia } from '../media/mediaSource';
import type { CuePlayer } from './cuePlayer';

/** A clip that isn't on the device this long after it fell due is left out. */
const WAIT_FOR_CLIP_MS = 1500;

/** Speaks one cue at a time. A cue that fails is left out, and the workout goes on. */
export class Voice {
  private readonly clips = new Map<string, Promise<OpenMedia | null>>();
  private speech = new AbortController();
  private turns = Promise.resolve();
  private isClockRunning = false;

  constructor(
    private readonly player: CuePlayer,
    private readonly openClip: (key: string) => Promise<OpenMedia>,
  ) {}

  /** Fetches clips before they are due. */
  prepare(keys: readonly string[]): void {
    keys.forEach((key) => void this.clipFor(key));
  }

  /** Says these in order, cutting off whatever is still being said, so that a count is on time. */
  say(keys: readonly string[]): void {
    this.speech.abort();
    this.speech = new AbortController();
    const { signal } = this.speech;
    keys.forEach((key) => this.inTurn(() => this.speak(key, signal)));
    this.inTurn(async () => (signal.aborted ? undefined : this.player.idle(this.isClockRunning)));
  }

  hush(): void {
    this.say([]);
  }

  /** Call it when the clock starts or stops, and when the app goes out of sight or returns. */
  standBy(isClockRunning: boolean): void {
    this.isClockRunning = isClockRunning;
    this.inTurn(() => this.player.idle(this.isClockRunning));
  }

  /** Lets the last line end, then frees the player and the clips. */
  close(): Promise<void> {
    this.standBy(false);
    this.inTurn(async () => {
      this.clips.forEach((clip) => void clip.then((opened) => opened?.release()));
      this.clips.clear();
    });
    return this.turns;
  }

  private inTurn(work: () => Promise<void>): void {
    this.turns = this.turns.then(work).catch(() => undefined);
  }

  private clipFor(key: string): Promise<OpenMedia | null> {
    const clip =
      this.clips.get(key) ??
      this.openClip(key).catch(() => {
        this.clips.delete(key);
        return null;
      });
    this.clips.set(key, clip);
    return clip;
  }

  private async speak(key: string, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const givenUp = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), WAIT_FOR_CLIP_MS);
      signal.addEventListener('abort', () => resolve(null));
    });
    const clip = await Promise.race([this.clipFor(key), givenUp]);
    clearTimeout(timer);
    if (clip && !signal.aborted) await this.player.play(clip.source, signal);
  }
}
