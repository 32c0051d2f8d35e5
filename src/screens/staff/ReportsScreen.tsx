import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_REASONS, type ReportedPost } from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { showToast } from '@/components/toast';
import { useAction } from '@/hooks/useAction';
import { usePagedList } from '@/hooks/usePagedList';
import { t as translate } from '@/i18n';
import { decideOnPost, REPORT_QUEUE } from '@/services/api/staff';
import { dropFromList, editList } from '@/stores/pagedLists';
import { Byline } from '../community/Byline';
import { confirmDeletePost } from '../community/postActions';
import { PostBody } from '../community/PostBody';
import { ServerList } from '../shell/ServerList';
import { SyncNotice } from '../shell/SyncNotice';

const STANDING_TONES = { inFeed: 'warning', awaiting: 'danger', hidden: 'soft' } as const;

function standingOf({ post, reviewed }: ReportedPost): keyof typeof STANDING_TONES {
  if (reviewed) return 'hidden';
  return post.status === 'hidden' ? 'awaiting' : 'inFeed';
}

async function hide(id: string): Promise<void> {
  await decideOnPost(id, 'hide');
  editList(REPORT_QUEUE, (queue) =>
    queue.map((item) => (item.post.id === id ? { ...item, reviewed: true } : item)),
  );
  showToast(translate('staff.reports.didHide'));
}

async function restore(id: string): Promise<void> {
  await decideOnPost(id, 'restore');
  dropFromList(REPORT_QUEUE, id);
  showToast(translate('staff.reports.didRestore'));
}

async function remove(id: string): Promise<void> {
  if (await confirmDeletePost(id)) dropFromList(REPORT_QUEUE, id);
}

function ReportCard({ item }: { item: ReportedPost }): ReactElement {
  const { t } = useTranslation();
  const { busy, run } = useAction();
  const { post, reports } = item;
  const standing = standingOf(item);
  const tallies = REPORT_REASONS.map((reason) => ({
    reason: t(`community.reason.${reason}`),
    count: reports.filter((report) => report.reason === reason).length,
  })).filter(({ count }) => count > 0);
  return (
    <Card role="article" edge={STANDING_TONES[standing]}>
      <Byline
        item={post}
        action={
          <IconButton
            glyph={Trash}
            tone="danger"
            label={t('community.deletePost')}
            onPress={() => void run(() => remove(post.id))}
          />
        }
      />
      <PostBody post={post} />
      <Row wrap gap={6}>
        <Tag status tone={STANDING_TONES[standing]} label={t(`staff.reports.${standing}`)} />
        {tallies.map((tally) => (
          <Tag key={tally.reason} tone="text" label={t('staff.reports.tally', tally)} />
        ))}
      </Row>
      <Row>
        <Button
          grow
          compact
          kind="secondary"
          disabled={busy}
          label={t(standing === 'inFeed' ? 'staff.reports.dismiss' : 'staff.reports.restore')}
          onPress={() => void run(() => restore(post.id))}
        />
        {standing !== 'hidden' && (
          <Button
            grow
            compact
            kind="secondary"
            disabled={busy}
            label={t(standing === 'inFeed' ? 'staff.reports.hide' : 'staff.reports.keepHidden')}
            onPress={() => void run(() => hide(post.id))}
          />
        )}
      </Row>
    </Card>
  );
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const queue = usePagedList(REPORT_QUEUE);
  return (
    <Screen scroll={false} title={t('staff.reports.title')} backTo="/staff">
      <ServerList
        list={queue}
        header={<SyncNotice />}
        renderItem={(item) => <ReportCard item={item} />}
        empty={
          <EmptyState
            glyph={Flag}
            title={t('staff.reports.emptyTitle')}
            message={t('staff.reports.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
