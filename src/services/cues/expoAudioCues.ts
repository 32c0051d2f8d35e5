import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { type CuePlayer, playUntilEnd } from './cuePlayer';

const STATUS_EVERY_MS = 100;

export function speakOverMusic(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
}

/** Android brings the music back when a clip stops, which one that never started doesn't do. */
async function bringMusicBack(): Promise<void> {
  await setIsAudioActiveAsync(false);
  await setIsAudioActiveAsync(true);
}

/** Lowers the member's music for each cue. It needs the app on screen to keep time. */
export const expoAudioCues: CuePlayer = {
  idle: async () => (Platform.OS === 'android' ? bringMusicBack() : undefined),
  async play(source, signal) {
    await speakOverMusic();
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
