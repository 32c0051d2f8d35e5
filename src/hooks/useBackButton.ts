import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For steps within one screen, where Android's back button would leave the app. Null lets it. */
export function useBackButton(stepBack: (() => void) | null): void {
  useEffect(() => {
    if (!stepBack || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => listener.remove();
  }, [stepBack]);
}
