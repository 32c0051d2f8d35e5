import { useIsFocused, useNavigation, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { t } from '@/i18n';
import { holdBackButton, warnBeforeUnload } from '@/services/browserExits';
import { askToConfirm } from '@/stores/confirmation';
import { useSessionStore } from '@/stores/session';

export function confirmDiscard(): Promise<boolean> {
  return askToConfirm({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    destructive: true,
  });
}

/** Asks before a screen with unsaved input is left. After saving, call the result and then leave. */
export function useLeaveGuard(hasUnsavedInput: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const signedIn = useSessionStore((state) => state.status === 'signedIn');
  const released = useRef(false);
  const isGuarded = hasUnsavedInput && signedIn;
  const isInFront = useIsFocused();
  const path = usePathname();

  usePreventRemove(isGuarded, ({ data }) => {
    if (released.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((discard) => {
      if (!discard) return;
      navigation.dispatch(data.action);
      onDiscard?.();
    });
  });

  const mayGoBack = useEffectEvent(async () => {
    if (released.current) return true;
    if (!(await confirmDiscard())) return false;
    // After a reload the navigator sees this step too, and would ask again.
    released.current = true;
    onDiscard?.();
    return true;
  });

  useEffect(() => (isGuarded ? warnBeforeUnload() : undefined), [isGuarded]);
  useEffect(
    () => (isGuarded && isInFront ? holdBackButton(path, () => mayGoBack()) : undefined),
    [isGuarded, isInFront, path],
  );

  return () => {
    released.current = true;
  };
}
