import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isStartingName, newCommentSchema, type PostComment } from '#domain';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAccount, useFullAccess } from '@/hooks/useAccount';
import { useMessageDraft } from '@/hooks/useMessageDraft';
import { usePagedList } from '@/hooks/usePagedList';
import { ApiError } from '@/services/api/apiError';
import { commentsOf, FEED, fetchPost, sendComment } from '@/services/api/community';
import { addToList } from '@/stores/pagedLists';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { ServerList } from '../shell/ServerList';
import { AuthorName } from './AuthorName';
import { Byline } from './Byline';
import { Composer } from './Composer';
import { ReadOnlyNotice } from './notices';
import { confirmDeleteComment, countComment } from './postActions';
import { PostCard } from './PostCard';

function CommentCard({ comment }: { comment: PostComment }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const canDelete = comment.authorId === user.id || user.role === 'staff';
  return (
    <Card inset>
      <Byline
        item={comment}
        action={
          canDelete && (
            <IconButton
              glyph={Trash}
              tone="faint"
              label={t('community.deleteComment')}
              onPress={() => void confirmDeleteComment(comment)}
            />
          )
        }
      />
      <Text selectable>{comment.body}</Text>
    </Card>
  );
}

export function PostScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const fullAccess = useFullAccess();
  const needsName = isStartingName(useAccount().user.displayName);
  const feed = usePagedList(FEED);
  const comments = usePagedList(commentsOf(id));
  const post = feed.items?.find((item) => item.id === id);
  const isBeyondFeed = feed.items !== null && !feed.loading && !post;
  const draft = useMessageDraft({
    check: (body) => newCommentSchema.safeParse({ body }).error,
    emptyMessage: t('community.emptyComment'),
    deliver: async (comment) => {
      addToList(
        commentsOf(id),
        await sendComment(id, { id: comment.id, body: comment.body }),
        'last',
      );
      countComment(id, 1);
    },
  });

  useEffect(() => {
    if (!isBeyondFeed) return;
    // A failure shows through the comments, which fail in the same way.
    fetchPost(id).then(
      (older) => addToList(FEED, older, 'last'),
      () => undefined,
    );
  }, [id, isBeyondFeed]);

  if (comments.failure instanceof ApiError && comments.failure.isRefusal) return <NotFoundScreen />;
  return (
    <Screen
      scroll={false}
      title={t('community.postTitle')}
      backTo="/community"
      footer={
        fullAccess ? (
          <>
            {needsName && <AuthorName />}
            <Composer label={t('community.commentLabel')} draft={draft} />
          </>
        ) : (
          <ReadOnlyNotice />
        )
      }
    >
      <ServerList
        list={comments}
        header={post && <PostCard opened post={post} />}
        renderItem={(comment) => <CommentCard comment={comment} />}
        empty={
          <Text tone="soft" centred>
            {t('community.noComments')}
          </Text>
        }
      />
    </Screen>
  );
}
