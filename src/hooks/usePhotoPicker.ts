import { showToast } from '@/components/toast';
import { t } from '@/i18n';
import { PhotoAccessDenied } from '@/services/photos/photoErrors';
import { openPhotoSettings } from '@/services/photos/photoLibrary';
import { type LocalPhoto, pickPhoto } from '@/services/photos/pickPhoto';
import { askToConfirm } from '@/stores/confirmation';
import { useAction } from './useAction';

/** Resolves to true if the member wants to try the picker again. */
async function explainDeniedAccess(): Promise<boolean> {
  const accepted = await askToConfirm({
    title: t('photos.deniedTitle'),
    message: t(openPhotoSettings ? 'photos.deniedOnPhone' : 'photos.deniedInBrowser'),
    confirmLabel: t(openPhotoSettings ? 'photos.openSettings' : 'common.retry'),
    cancelLabel: t('photos.notNow'),
  });
  if (accepted) await openPhotoSettings?.();
  return accepted && !openPhotoSettings;
}

async function pickOrExplain(): Promise<LocalPhoto | null> {
  try {
    return await pickPhoto();
  } catch (failure) {
    if (failure instanceof PhotoAccessDenied) {
      return (await explainDeniedAccess()) ? pickOrExplain() : null;
    }
    showToast(t('photos.unreadable'), { tone: 'danger' });
    return null;
  }
}

export function usePhotoPicker(onPicked: (photo: LocalPhoto) => void): {
  busy: boolean;
  pick: () => void;
} {
  const { busy, run } = useAction();
  return {
    busy,
    pick: () =>
      void run(async () => {
        const photo = await pickOrExplain();
        if (photo) onPicked(photo);
      }),
  };
}
