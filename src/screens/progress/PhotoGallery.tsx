import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type ProgressEntry, smallImageKey, type WithId } from '#domain';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Picture } from '@/components/Picture';
import { Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { failureMessage } from '@/hooks/failureMessage';
import { useMediaSource } from '@/hooks/useMediaSource';
import { showDate } from '@/i18n/format';
import { sendWaitingPhotos, usePhotoQueueStore } from '@/stores/photoQueue';

const PAGE_SIZE = 6;

function PhotoTile({ entry }: { entry: WithId<ProgressEntry> }): ReactElement {
  const { t } = useTranslation();
  const localPhoto = usePhotoQueueStore(({ waiting }) => waiting[entry.id]);
  const { source, failed } = useMediaSource(entry.photoKey && smallImageKey(entry.photoKey));
  const date = showDate(entry.date, 'withYear');
  return (
    <Touchable
      aria-label={t('progress.photos.of', { date })}
      style={styles.tile}
      onPress={() => router.push(`/entries/${entry.id}`)}
    >
      <Picture source={localPhoto ?? source} style={styles.photo} />
      <Text variant="tag" tone="soft">
        {date}
      </Text>
      {!!localPhoto && <Tag status tone="warning" label={t('progress.photos.waiting')} />}
      {!localPhoto && failed && <Tag status tone="soft" label={t('progress.photos.notLoaded')} />}
    </Touchable>
  );
}

export function PhotoGallery({ entries }: { entries: WithId<ProgressEntry>[] }): ReactElement {
  const { t } = useTranslation();
  const { waiting, failure } = usePhotoQueueStore();
  const [shown, setShown] = useState(PAGE_SIZE);
  const pictured = entries.filter(({ id, photoKey }) => photoKey ?? waiting[id]);
  const count = Object.keys(waiting).length;
  return (
    <Section title={t('progress.photos.title')}>
      {count > 0 && failure !== null && (
        <Banner
          glyph={CloudUpload}
          message={`${t('progress.photos.queued', { count })} ${failureMessage(failure)}`}
          action={{ label: t('common.retry'), onPress: () => void sendWaitingPhotos() }}
        />
      )}
      {pictured.length === 0 ? (
        <Text tone="soft">{t('progress.photos.none')}</Text>
      ) : (
        <Row wrap style={styles.grid}>
          {pictured.slice(0, shown).map((entry) => (
            <PhotoTile key={entry.id} entry={entry} />
          ))}
        </Row>
      )}
      {pictured.length > shown && (
        <Button
          kind="quiet"
          compact
          label={t('progress.photos.more')}
          onPress={() => setShown(shown * 2)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  tile: { width: '31.5%', gap: space.tight },
  photo: { aspectRatio: 3 / 4 },
});
