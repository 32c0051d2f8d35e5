import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFullAccess } from '@/hooks/useAccount';
import { CAN_DOWNLOAD } from '@/services/media/mediaShelf';
import { useDownloadsStore } from '@/stores/downloads';
import { SyncNotice } from '../shell/SyncNotice';
import { DownloadCard } from './DownloadCard';

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslation();
  const downloads = useDownloadsStore((state) => state.downloads);
  const isPreview = !useFullAccess();
  const byTitle = [...downloads].sort((first, second) => first.title.localeCompare(second.title));
  return (
    <Screen title={t('downloads.title')} backTo="/train">
      <SyncNotice />
      {isPreview && downloads.length > 0 && (
        <Banner tone="action" glyph={Lock} message={t('downloads.inPreview')} />
      )}
      {byTitle.map((download) => (
        <DownloadCard key={download.id} download={download} heading={download.title} />
      ))}
      {downloads.length > 0 ? (
        <Text variant="small" tone="soft">
          {t('downloads.note')}
        </Text>
      ) : (
        <EmptyState
          glyph={CloudDownload}
          title={t('downloads.emptyTitle')}
          message={t(CAN_DOWNLOAD ? 'downloads.emptyMessage' : 'downloads.unavailable')}
          action={{ label: t('downloads.findWorkout'), onPress: () => router.dismissTo('/train') }}
        />
      )}
    </Screen>
  );
}
