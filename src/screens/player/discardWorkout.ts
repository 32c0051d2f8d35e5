import { router } from 'expo-router';
import { t } from '@/i18n';
import { setActiveWorkout } from '@/stores/activeWorkout';
import { askToConfirm } from '@/stores/confirmation';

/** Asks first, and then leaves for Today. */
export async function discardWorkout(): Promise<void> {
  const confirmed = await askToConfirm({
    title: t('player.discardTitle'),
    message: t('player.discardMessage'),
    confirmLabel: t('common.discard'),
    destructive: true,
  });
  if (!confirmed) return;
  router.dismissTo('/');
  setActiveWorkout(null);
}
