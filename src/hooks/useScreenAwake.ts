import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/** Keeps the screen on while the component is mounted, where the device allows it. */
export function useScreenAwake(): void {
  const tag = useId();
  useEffect(() => {
    const hold = (): Promise<void> => activateKeepAwakeAsync(tag).catch(() => undefined);
    let held = hold();
    // A browser lets go of the lock whenever its tab is hidden.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') held = hold();
    });
    return () => {
      returns.remove();
      held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  }, [tag]);
}
