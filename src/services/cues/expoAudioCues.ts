import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { type CuePlayer, playUntilEnd } from './cuePlayer';

const STATUS_EVERY_MS = 100;

/** Lowers the member's music for each cue. It needs the app on screen to keep time. */
export const expoAudioCues: CuePlayer = {
  idle: async () => undefined,
  async play(source, signal) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    if (signal.aborted) return;
    await playUntilEnd(signal, ({ started, ended, failed }) => {
      const player = createAudioPlayer(source, { updateInterval: STATUS_EVERY_MS });
      const listener = player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) failed(new Error(status.error));
        else if (status.didJustFinish) ended();
        else if (status.playing) started();
      });
      player.play();
      return () => {
        listener.remove();
        // Pausing is what brings the music back up; `remove` alone frees nothing.
        player.pause();
        player.remove();
        player.release();
      };
    });
  },
};
