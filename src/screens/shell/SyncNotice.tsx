import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordType } from '#domain';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { attempt } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { setActiveWorkout, useActiveWorkoutStore } from '@/stores/activeWorkout';
import { useConnectionStore } from '@/stores/connection';
import { discardLostPhotos, usePhotoQueueStore } from '@/stores/photoQueue';
import { discardSyncProblems, retryRefused, useRecordsStore } from '@/stores/records';

function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const isFailing = useConnectionStore((state) => state.syncFailure !== null);
  // Every save changes the count, so it is followed only while it is shown.
  const count = useRecordsStore((state) => (!online || isFailing ? state.unsent : 0));
  const isCopyStored = useRecordsStore((state) => state.isCopyStored);
  if (!online) {
    const message = count > 0 ? t('sync.offlineWaiting', { count }) : t('sync.offline');
    return <Banner tone="soft" glyph={CloudOff} message={message} />;
  }
  if (isFailing && count > 0) {
    return <Banner tone="soft" glyph={CloudOff} message={t('sync.serverWaiting', { count })} />;
  }
  return isCopyStored ? null : <Banner message={t('sync.noCopy')} />;
}

async function discardProblems(): Promise<void> {
  if (useActiveWorkoutStore.getState().isDamaged) setActiveWorkout(null);
  await discardSyncProblems();
  await discardLostPhotos();
}

/** Says why changes are waiting, and shows any that the server refused or the device can't read. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const refused = useRecordsStore((state) => state.refused);
  const damaged = useRecordsStore((state) => state.damaged);
  const damagedPhotos = usePhotoQueueStore((state) => state.damaged.length);
  const isWorkoutDamaged = useActiveWorkoutStore((state) => state.isDamaged);
  const [reviewing, setReviewing] = useState(false);

  function resolveBy(work: () => Promise<void>): void {
    setReviewing(false);
    void attempt(work);
  }

  const count = refused.length + damaged + damagedPhotos + Number(isWorkoutDamaged);
  if (count === 0) return <ConnectionBanner />;
  return (
    <>
      <Banner
        tone="danger"
        message={t('sync.problems', { count })}
        action={{ label: t('sync.review'), onPress: () => setReviewing(true) }}
      />
      {reviewing && (
        <Sheet title={t('sync.problemsTitle')} onClose={() => setReviewing(false)}>
          {refused.map(({ type, id, stamp, refusal }) => (
            <ListRow
              key={id + stamp}
              title={t(`sync.kinds.${type as RecordType}`)}
              detail={refusal}
            />
          ))}
          {damaged > 0 && <Text tone="soft">{t('sync.damaged')}</Text>}
          {damagedPhotos > 0 && <Text tone="soft">{t('sync.damagedPhoto')}</Text>}
          {isWorkoutDamaged && <Text tone="soft">{t('sync.damagedWorkout')}</Text>}
          <Row>
            <Button
              grow
              kind="danger"
              label={t('common.discard')}
              onPress={() => resolveBy(discardProblems)}
            />
            <Button grow label={t('common.retry')} onPress={() => resolveBy(retryRefused)} />
          </Row>
        </Sheet>
      )}
    </>
  );
}
