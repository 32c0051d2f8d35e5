import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { type CommunityPost, REPORT_REASONS } from '#domain';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useAccount, useFullAccess } from '@/hooks/useAccount';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import { confirmDeletePost, sendReport } from './postActions';

interface Props {
  post: CommunityPost;
  onDeleted?: () => void;
}

/** Delete for the author and for staff; report for other subscribers. */
export function PostMenu({ post, onDeleted }: Props): ReactElement | null {
  const { user } = useAccount();
  const fullAccess = useFullAccess();
  const online = useOnline();
  // An id, since the list reuses this component for other posts.
  const [reportedId, setReportedId] = useState<string | null>(null);

  if (post.authorId === user.id || user.role === 'staff') {
    return (
      <IconButton
        glyph={Trash}
        tone="faint"
        label={t('community.deletePost')}
        disabled={!online}
        onPress={() => void confirmDeletePost(post.id).then((deleted) => deleted && onDeleted?.())}
      />
    );
  }
  if (post.reportedByMe) return <Tag status tone="soft" label={t('community.reported')} />;
  if (!fullAccess) return null;
  return (
    <>
      <IconButton
        glyph={Flag}
        tone="faint"
        label={t('community.report')}
        disabled={!online}
        onPress={() => setReportedId(post.id)}
      />
      {reportedId !== null && (
        <Sheet title={t('community.report')} onClose={() => setReportedId(null)}>
          <Text tone="soft">{t('community.reportIntro')}</Text>
          {REPORT_REASONS.map((reason) => (
            <ListRow
              key={reason}
              title={t(`community.reason.${reason}`)}
              onPress={() => {
                setReportedId(null);
                void sendReport(reportedId, reason);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
