import type { ProgressEntry } from '#domain';
import { showToast } from '@/components/toast';
import { attempt } from '@/hooks/useAction';
import { t } from '@/i18n';
import type { LocalPhoto } from '@/services/photos/pickPhoto';
import { dropWaitingPhoto, queuePhoto, waitingPhotoOf } from '@/stores/photoQueue';
import { deleteRecord, saveRecord } from '@/stores/records';

/** A new photo, null to take the photo off, or undefined to leave it as it is. */
export type PhotoChange = LocalPhoto | null | undefined;

export async function storeEntry(
  id: string,
  entry: ProgressEntry,
  photo: PhotoChange,
): Promise<void> {
  await saveRecord('progressEntry', id, photo === null ? { ...entry, photoKey: null } : entry);
  if (photo) await queuePhoto(id, photo);
  else if (photo === null) await dropWaitingPhoto(id);
}

export async function removeEntry(id: string, entry: ProgressEntry): Promise<void> {
  const photo = waitingPhotoOf(id);
  await deleteRecord('progressEntry', id);
  await dropWaitingPhoto(id);
  showToast(t('progress.entry.deleted'), {
    onUndo: () => void attempt(() => storeEntry(id, entry, photo)),
  });
}
