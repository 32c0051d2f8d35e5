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
import { discardSyncProblems, retryRefused, useRecordsStore } from '@/stores/records';

function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const count = useRecordsStore((state) => state.unsent);
  const message = count > 0 ? t('sync.offlineWaiting', { count }) : t('sync.offline');
  return <Banner tone="soft" glyph={CloudOff} message={message} />;
}

/** Says when the device is offline, and shows any change that the server refused. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const refused = useRecordsStore((state) => state.refused);
  const damaged = useRecordsStore((state) => state.damaged);
  const [reviewing, setReviewing] = useState(false);

  function resolveBy(work: () => Promise<void>): void {
    setReviewing(false);
    void attempt(work);
  }

  const count = refused.length + damaged;
  if (count === 0) return online ? null : <OfflineBanner />;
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
          <Row>
            <Button
              grow
              kind="danger"
              label={t('common.discard')}
              onPress={() => resolveBy(discardSyncProblems)}
            />
            <Button grow label={t('common.retry')} onPress={() => resolveBy(retryRefused)} />
          </Row>
        </Sheet>
      )}
    </>
  );
}
