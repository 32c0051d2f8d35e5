import type { CalendarDate } from '#domain';
import { showToast } from '@/components/toast';
import { t } from '@/i18n';
import { eraseAccount } from '@/services/api/account';
import { ApiError } from '@/services/api/apiError';
import { saveZipDownload } from '@/services/saveDownload';
import { leaveAccount } from '@/stores/accountLifecycle';
import { useActiveWorkoutStore } from '@/stores/activeWorkout';
import { askToConfirm } from '@/stores/confirmation';
import { catchUpPhotos, sendWaitingPhotos, usePhotoQueueStore } from '@/stores/photoQueue';
import { syncRecords, useRecordsStore } from '@/stores/records';

export async function exportMyData(today: CalendarDate): Promise<void> {
  await sendWaitingPhotos();
  await syncRecords();
  try {
    await saveZipDownload('/me/export.zip', `home-workout-meal-plan-${today}.zip`);
  } catch (failure) {
    // A refused download brings its status, but not the server's words.
    if (!(failure instanceof ApiError) || failure.status !== 429) throw failure;
    throw new ApiError('rateLimited', t('settings.export.tooOften'), failure.status);
  }
}

/** What signing out would lose, in words; empty if nothing. */
function describeUnsentWork(): string {
  const { unsent, refused, damaged } = useRecordsStore.getState();
  const photos = Object.keys(usePhotoQueueStore.getState().waiting).length;
  const count = unsent + refused.length + damaged + photos;
  const losses: string[] = [];
  if (count > 0) losses.push(t('settings.signOut.unsent', { count }));
  if (useActiveWorkoutStore.getState().active) losses.push(t('settings.signOut.workout'));
  return losses.join(' ');
}

export async function signOutWithCare(): Promise<void> {
  // Another browser tab may have queued one.
  await catchUpPhotos();
  const message = describeUnsentWork();
  const question = {
    title: t('settings.signOut.question'),
    message,
    confirmLabel: t('settings.signOut.confirm'),
    destructive: true,
  };
  if (!message || (await askToConfirm(question))) await leaveAccount();
}

export async function deleteMyAccount(): Promise<void> {
  const isSure = await askToConfirm({
    title: t('settings.delete.question'),
    message: t('settings.delete.message'),
    confirmLabel: t('settings.delete.confirm'),
    destructive: true,
  });
  if (!isSure) return;
  await eraseAccount();
  await leaveAccount();
  showToast(t('settings.delete.done'));
}
