import RCTDeviceEventEmitter from 'react-native/Libraries/EventEmitter/RCTDeviceEventEmitter';

const REPEAT_TRACK = 1;

/** What track-player has played through, and what it holds now. */
export const trackPlayer = {
  played: [] as string[],
  track: null as string | null,
  isPlaying: false,
  repeats: false,
  isBroken: false,
};

let isSetUp = false;

/** Each call takes a turn, as it does across the bridge, and is refused before the set-up. */
function call<Input>(work: (input: Input) => void) {
  return async (input: Input) => {
    await new Promise(setImmediate);
    if (!isSetUp) throw new Error('The player is not initialized. Call setupPlayer first.');
    work(input);
  };
}

function play(): void {
  const { track, repeats, isBroken } = trackPlayer;
  if (!track) return;
  if (isBroken) return RCTDeviceEventEmitter.emit('playback-error', { message: 'Source error' });
  trackPlayer.isPlaying = true;
  RCTDeviceEventEmitter.emit('playback-state', { state: 'playing' });
  if (repeats) return;
  trackPlayer.played.push(track);
  trackPlayer.isPlaying = false;
  RCTDeviceEventEmitter.emit('playback-queue-ended', {});
}

export const nativeTrackPlayer = {
  getConstants: () => ({ REPEAT_OFF: 0, REPEAT_TRACK, REPEAT_QUEUE: 2 }),
  addListener() {},
  removeListeners() {},
  async setupPlayer() {
    if (isSetUp) throw new Error('The player has already been initialized via setupPlayer.');
    isSetUp = true;
  },
  updateOptions: call(() => undefined),
  setRepeatMode: call((mode) => (trackPlayer.repeats = mode === REPEAT_TRACK)),
  load: call(({ url }: { url: string }) => (trackPlayer.track = url.replace(/.*\//, ''))),
  play: call(play),
  pause: call(() => (trackPlayer.isPlaying = false)),
  reset: call(() => Object.assign(trackPlayer, { track: null, isPlaying: false })),
};
