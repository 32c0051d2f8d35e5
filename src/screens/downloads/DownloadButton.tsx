import { Image } from 'expo-image';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type FittedWorkout, ladderNeighbours } from '#domain';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { attempt } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { useExerciseLibrary } from '@/hooks/useTraining';
import { pictureUrl } from '@/services/api/mediaUrl';
import { CAN_DOWNLOAD } from '@/services/media/mediaShelf';
import { estimatedBytes, exercisesIn, mediaKeysOf } from '@/services/media/workoutMedia';
import { startDownload, useDownloadsStore } from '@/stores/downloads';
import { DownloadCard, downloadStyles } from './DownloadCard';
import { showSize } from './showSize';

const HEADINGS = { downloading: 'downloading', stopped: 'notReady', ready: 'ready' } as const;

interface Props {
  /** The same for the same workout or plan week. */
  id: string;
  /** Its name in the list of downloads. */
  title: string;
  workouts: readonly FittedWorkout[];
}

/** A full-width row that starts a download and then follows it. */
export function DownloadButton({ id, title, workouts }: Props): ReactElement | null {
  const { t } = useTranslation();
  const downloads = useDownloadsStore((state) => state.downloads);
  const profile = useProfile();
  const library = useExerciseLibrary();
  const needed = exercisesIn(workouts, library);
  if (!CAN_DOWNLOAD || needed.length === 0) return null;

  // One log can move a bodyweight exercise up or down its ladder while there is no signal.
  const blocks = workouts.flatMap((workout) => workout.blocks);
  const exercises = [...new Set([...needed, ...ladderNeighbours(blocks, profile, library)])];
  const keys = mediaKeysOf(exercises);
  const own = downloads.find((download) => download.id === id);
  const held = new Set(downloads.flatMap((each) => (each.status === 'ready' ? each.keys : [])));
  const isHeld = mediaKeysOf(needed).every((key) => held.has(key));
  if (own && (isHeld || own.status !== 'ready')) {
    return <DownloadCard download={own} heading={t(`downloads.${HEADINGS[own.status]}`)} />;
  }
  if (isHeld) {
    return (
      <Card style={downloadStyles.card}>
        <ListRow
          title={t('downloads.ready')}
          detail={t('downloads.covered')}
          leading={<Icon glyph={CircleCheck} tone="done" />}
        />
      </Card>
    );
  }

  function download(): void {
    void attempt(() => startDownload({ id, title, keys }));
    // Posters aren't needed to play, so they go to the picture cache and may fail unnoticed.
    const posters = exercises.flatMap(({ posterKey }) => pictureUrl(posterKey, 'small') ?? []);
    Image.prefetch(posters).catch(() => undefined);
  }

  const bytes = estimatedBytes(exercises);
  const offer = bytes ? t('downloads.about', { size: showSize(bytes) }) : t('downloads.forOffline');
  return (
    <Card style={downloadStyles.card} onPress={download}>
      <ListRow
        glyph={CloudDownload}
        title={t(own ? 'downloads.update' : 'downloads.download')}
        detail={own ? t('downloads.changed') : offer}
      />
    </Card>
  );
}
