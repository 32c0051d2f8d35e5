import { AppState, Platform } from 'react-native';
import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Event,
  IOSCategory,
  IOSCategoryOptions,
  RepeatMode,
  State,
} from 'react-native-track-player';
import { type CuePlayer, playUntilEnd } from './cuePlayer';
import { speakOverMusic } from './expoAudioCues';
import { silenceUri } from './silence';

let ready: Promise<void> | null = null;

async function setUp(): Promise<void> {
  // It never ends, because Android runs JavaScript timers in the background only while it lasts.
  TrackPlayer.registerPlaybackService(() => () => new Promise(() => undefined));
  // track-player opens the iOS session before it sets its options, which would stop the music.
  if (Platform.OS === 'ios') await speakOverMusic();
  await TrackPlayer.setupPlayer({
    iosCategory: IOSCategory.Playback,
    iosCategoryOptions: [IOSCategoryOptions.DuckOthers],
    androidAudioContentType: AndroidAudioContentType.Speech,
  });
  await TrackPlayer.updateOptions({
    capabilities: [],
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  });
}

/**
 * A phone suspends an app that falls silent in the background, so silence is looped between cues.
 * iOS lowers the music for as long as that lasts, so there it waits until the app is out of sight.
 * Android won't start playback from the background, so there it runs throughout.
 */
function needsSilence(isClockRunning: boolean): boolean {
  return isClockRunning && (Platform.OS === 'android' || AppState.currentState !== 'active');
}

/** `title` shows on the lock screen. Importing this file throws without the native module. */
export function trackPlayerCues(title: string): CuePlayer {
  async function start(url: string, repeat: RepeatMode): Promise<void> {
    await TrackPlayer.setRepeatMode(repeat);
    await TrackPlayer.load({ url, title });
    await TrackPlayer.play();
  }

  return {
    async play({ uri }, signal) {
      await (ready ??= setUp());
      // Paused first, so that the state that follows belongs to this cue and not to the silence.
      await TrackPlayer.pause();
      if (signal.aborted) return;
      let starting = Promise.resolve();
      await playUntilEnd(signal, ({ started, ended, failed }) => {
        const listeners = [
          TrackPlayer.addEventListener(Event.PlaybackQueueEnded, ended),
          TrackPlayer.addEventListener(Event.PlaybackError, failed),
          TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) => {
            if (state === State.Playing) started();
          }),
        ];
        starting = start(uri, RepeatMode.Off).catch(failed);
        return () => listeners.forEach((listener) => listener.remove());
      });
      // A cue cut off while it loads would otherwise start after whatever comes next.
      await starting;
    },
    async idle(isClockRunning) {
      await (ready ??= setUp());
      // Only an empty queue gives up the audio session, which brings the music back up.
      if (needsSilence(isClockRunning)) await start(silenceUri(), RepeatMode.Track);
      else await TrackPlayer.reset();
    },
  };
}
