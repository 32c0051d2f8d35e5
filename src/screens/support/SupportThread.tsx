import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { newSupportMessageSchema } from '#domain';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useMessageDraft } from '@/hooks/useMessageDraft';
import { usePagedList } from '@/hooks/usePagedList';
import { markThreadRead, messagesOf, sendSupportMessage } from '@/services/api/support';
import { addToList } from '@/stores/pagedLists';
import { refreshSupportUnread } from '@/stores/supportUnread';
import { Composer } from '../community/Composer';
import { ServerList } from '../shell/ServerList';
import { MessageBubble } from './MessageBubble';

const POLL_MS = 10_000;

interface Props {
  title: string;
  backTo: string;
  actions?: ReactNode;
  /** Set when staff read a member's thread. */
  memberId?: string;
}

export function SupportThread({ memberId, ...header }: Props): ReactElement {
  const { t } = useTranslation();
  const thread = usePagedList(messagesOf(memberId), POLL_MS);
  const asStaff = memberId !== undefined;
  const newestUnread = thread.items?.find(({ fromStaff, read }) => fromStaff !== asStaff && !read);
  const readUpTo = newestUnread?.createdAt;
  const draft = useMessageDraft({
    check: (body, hasPhoto) =>
      newSupportMessageSchema.safeParse({ body, imageKey: hasPhoto ? 'pending' : null }).error,
    emptyMessage: t('support.emptyDraft'),
    photoKind: 'support',
    deliver: async ({ id, body, photoKey: imageKey }) => {
      const sent = await sendSupportMessage(memberId, { id, body, imageKey });
      addToList(messagesOf(memberId), sent, 'first');
    },
  });

  useEffect(() => {
    // With no signal the messages stay unread, and are marked on the next visit.
    if (readUpTo) markThreadRead(memberId, readUpTo).then(refreshSupportUnread, () => undefined);
  }, [memberId, readUpTo]);

  return (
    <Screen
      scroll={false}
      {...header}
      footer={<Composer withPhoto label={t('support.messageLabel')} draft={draft} />}
    >
      <ServerList
        fromBottom
        list={thread}
        renderItem={(message) => (
          <MessageBubble message={message} outgoing={message.fromStaff === asStaff} />
        )}
        empty={
          <EmptyState
            glyph={MessagesSquare}
            title={t('support.emptyTitle')}
            message={t('support.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
