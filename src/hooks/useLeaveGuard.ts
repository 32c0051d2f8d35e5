import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { t } from '@/i18n';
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

  usePreventRemove(hasUnsavedInput && signedIn, ({ data }) => {
    if (released.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((discard) => {
      if (!discard) return;
      navigation.dispatch(data.action);
      onDiscard?.();
    });
  });

  return () => {
    released.current = true;
  };
}
