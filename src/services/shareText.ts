import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** Many desktop browsers have no share sheet. */
export function canShareText(): boolean {
  return Platform.OS !== 'web' || 'share' in navigator;
}

export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (failure) {
    // Browsers report a dismissed share sheet as a failure.
    if ((failure as Error).name !== 'AbortError') throw failure;
  }
}

/** Resolves to whether the text reached the clipboard. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
