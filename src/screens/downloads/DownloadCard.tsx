import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { showToast } from '@/components/toast';
import { space } from '@/constants/theme';
import { attempt } from '@/hooks/useAction';
import { t } from '@/i18n';
import { StorageFailed } from '@/services/storage/folder';
import {
  type Download,
  isWaitingForSignal,
  removeDownload,
  startDownload,
} from '@/stores/downloads';
import { showSize } from './showSize';

const LOOKS = {
  downloading: { glyph: CloudDownload, tone: 'action' },
  stopped: { glyph: CloudOff, tone: 'warning' },
  ready: { glyph: CircleCheck, tone: 'done' },
} as const;

function detailOf(download: Download): string {
  const { status, filesHeld: held, keys, bytes, failure } = download;
  const figures = { held, total: keys.length, missing: keys.length - held, size: showSize(bytes) };
  if (status === 'ready') return t('downloads.readyDetail', figures);
  if (status === 'downloading') return t('downloads.progress', figures);
  if (failure instanceof StorageFailed) return t('downloads.noSpace');
  return t(isWaitingForSignal(download) ? 'downloads.waiting' : 'downloads.refused', figures);
}

async function remove(download: Download): Promise<void> {
  const onUndo = (): void => void attempt(() => startDownload(download));
  if (await attempt(() => removeDownload(download.id))) {
    showToast(t('downloads.removed'), { onUndo });
  }
}

export function DownloadCard({
  download,
  heading,
}: {
  download: Download;
  heading: string;
}): ReactElement {
  const { status, title, filesHeld, keys } = download;
  const isReady = status === 'ready';
  return (
    <Card style={downloadStyles.card}>
      <ListRow
        title={heading}
        detail={detailOf(download)}
        leading={<Icon {...LOOKS[status]} />}
        trailing={
          <Row gap={0} style={downloadStyles.actions}>
            {status === 'stopped' && (
              <IconButton
                glyph={RotateCw}
                tone="action"
                label={t('downloads.resume', { title })}
                onPress={() => void attempt(() => startDownload(download))}
              />
            )}
            <IconButton
              glyph={isReady ? Trash : X}
              tone="soft"
              label={t(isReady ? 'downloads.remove' : 'downloads.cancel', { title })}
              onPress={() => void remove(download)}
            />
          </Row>
        }
      />
      {!isReady && <ProgressBar share={filesHeld / keys.length} tone={LOOKS[status].tone} />}
    </Card>
  );
}

export const downloadStyles = StyleSheet.create({
  card: { gap: space.tight, paddingVertical: space.small },
  actions: { marginRight: -space.small },
});
