import { router, useLocalSearchParams } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InboxThread } from '#domain';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { UnreadDot } from '@/components/UnreadDot';
import { usePagedList } from '@/hooks/usePagedList';
import { useProfile, useToday } from '@/hooks/useProfile';
import { showMoment } from '@/i18n/format';
import { SUPPORT_INBOX } from '@/services/api/staff';
import { ServerList } from '../shell/ServerList';
import { SyncNotice } from '../shell/SyncNotice';
import { SupportThread } from '../support/SupportThread';

const POLL_MS = 15_000;

function ThreadCard({ thread }: { thread: InboxThread }): ReactElement {
  const { t } = useTranslation();
  const { member, lastMessage, unread } = thread;
  const when = showMoment(lastMessage.createdAt, useToday(), useProfile().timeZone);
  const text = lastMessage.body || t('staff.inbox.photo');
  const noReply = !lastMessage.fromStaff && (
    <Tag status tone="soft" label={t('staff.inbox.noReply')} />
  );
  return (
    <Card
      edge={unread > 0 ? 'warning' : undefined}
      onPress={() => router.push(`/staff/support/${member.id}`)}
    >
      <ListRow
        title={member.displayName}
        detail={[when, member.email].filter(Boolean).join(' · ')}
        trailing={unread > 0 ? <UnreadDot /> : noReply}
      >
        <Text tone={unread > 0 ? 'text' : 'soft'} numberOfLines={2}>
          {lastMessage.fromStaff ? t('staff.inbox.answered', { text }) : text}
        </Text>
      </ListRow>
    </Card>
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const inbox = usePagedList(SUPPORT_INBOX, POLL_MS);
  return (
    <Screen scroll={false} title={t('staff.inbox.title')} backTo="/staff">
      <ServerList
        list={inbox}
        header={<SyncNotice />}
        renderItem={(thread) => <ThreadCard thread={thread} />}
        empty={
          <EmptyState
            glyph={Inbox}
            title={t('staff.inbox.emptyTitle')}
            message={t('staff.inbox.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

export function MemberThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = usePagedList(SUPPORT_INBOX).items?.find(({ member }) => member.id === id);
  const title = thread?.member.displayName ?? t('staff.inbox.member');
  const email = thread?.member.email;
  return (
    <SupportThread
      memberId={id}
      title={title}
      backTo="/staff/support"
      actions={
        !!email && (
          <IconButton
            glyph={Gift}
            label={t('staff.grant.title')}
            onPress={() => router.push({ pathname: '/staff/access', params: { email } })}
          />
        )
      }
    />
  );
}
