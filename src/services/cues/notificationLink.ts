import type { NativeIntent } from 'expo-router';

/** A tap on Android's playback notification arrives as a link, which names no screen of ours. */
export const ignorePlayerLinks: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  if (!path.startsWith('trackplayer://')) return path;
  return initial ? '/' : null;
};
