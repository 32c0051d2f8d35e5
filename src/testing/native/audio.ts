import { File } from 'expo-file-system';
import { Platform } from 'react-native';

type Listener = (status: object) => void;

/** What expo-audio has played, and how many of its players have not been freed. */
export const speaker = { played: [] as string[], players: 0, mode: {}, lowersMusic: false };

export async function setAudioModeAsync(mode: object) {
  speaker.mode = mode;
}

export async function setIsAudioActiveAsync(isActive: boolean) {
  if (!isActive) speaker.lowersMusic = false;
}

export function createAudioPlayer({ uri }: { uri: string }) {
  let report: Listener | null = null;
  speaker.players += 1;
  return {
    addListener(_event: string, listener: Listener) {
      report = listener;
      return { remove: () => (report = null) };
    },
    play() {
      const file = new File(uri);
      speaker.lowersMusic = true;
      setImmediate(() => {
        if (!report) return;
        if (!file.exists) return report?.({ error: 'Source error' });
        speaker.played.push(file.name);
        report?.({ playing: true });
        speaker.lowersMusic = false;
        report?.({ playing: false, didJustFinish: true });
      });
    },
    pause() {
      // Android lets go of the focus only when a clip that was playing stops.
      if (Platform.OS === 'ios') speaker.lowersMusic = false;
    },
    remove() {},
    release: () => (speaker.players -= 1),
  };
}
