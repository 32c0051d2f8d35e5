import SquarePen from 'lucide-react-native/icons/square-pen';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useIsCramped } from '@/components/useIsCramped';
import { useAccount, useFullAccess } from '@/hooks/useAccount';
import { useOnline } from '@/hooks/useOnline';
import { usePagedList } from '@/hooks/usePagedList';
import { FEED } from '@/services/api/community';
import { openUnlessLocked } from '../paywall/links';
import { ServerList } from '../shell/ServerList';
import { SupportRow } from '../support/SupportRow';
import { OfflineNotice, ReadOnlyNotice } from './notices';
import { PostCard } from './PostCard';
import { StaffRow } from './StaffRow';

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  const feed = usePagedList(FEED);
  const fullAccess = useFullAccess();
  const isStaff = useAccount().user.role === 'staff';
  const online = useOnline();
  const write = (): void => openUnlessLocked('/posts/new', !fullAccess);
  const isCramped = useIsCramped();
  const newPost = {
    glyph: SquarePen,
    label: t('community.write'),
    disabled: !online,
    onPress: write,
  };
  return (
    <Screen
      tab
      scroll={false}
      title={t('tabs.community')}
      actions={
        isCramped ? (
          <IconButton tone="action" {...newPost} />
        ) : (
          <Button kind="quiet" compact {...newPost} />
        )
      }
    >
      <ServerList
        list={feed}
        renderItem={(post) => <PostCard post={post} />}
        header={
          <>
            {!online && <OfflineNotice />}
            {!fullAccess && <ReadOnlyNotice />}
            <Card>{isStaff ? <StaffRow /> : <SupportRow />}</Card>
          </>
        }
        empty={
          <EmptyState
            glyph={Users}
            title={t('community.emptyTitle')}
            message={t('community.emptyMessage')}
            action={online ? { label: t('community.writeFirst'), onPress: write } : undefined}
          />
        }
      />
    </Screen>
  );
}
