import { Platform, TurboModuleRegistry } from 'react-native';
import { type CuePlayer, withFallback } from './cuePlayer';
import { expoAudioCues } from './expoAudioCues';
import type { trackPlayerCues } from './trackPlayerCues';

export interface CueNeeds {
  title: string;
  speaksWithScreenOff: boolean;
}

/** On Android track-player stops the member's music, so it is used only when they ask for it. */
export function chooseCuePlayer({ title, speaksWithScreenOff }: CueNeeds): CuePlayer {
  const isWanted = Platform.OS === 'ios' || speaksWithScreenOff;
  if (!isWanted || !TurboModuleRegistry.get('TrackPlayer')) return expoAudioCues;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import throws in Expo Go
  const loaded = require('./trackPlayerCues') as { trackPlayerCues: typeof trackPlayerCues };
  return withFallback(loaded.trackPlayerCues(title), expoAudioCues);
}
