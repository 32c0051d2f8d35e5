import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CommunityPost } from '#domain';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { goBack } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space, TOUCH_SIZE } from '@/constants/theme';
import { useFullAccess } from '@/hooks/useAccount';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import { Byline } from './Byline';
import { toggleLike } from './postActions';
import { PostBody } from './PostBody';
import { PostMenu } from './PostMenu';

interface Props {
  post: CommunityPost;
  /** On the post's own screen, above its comments. */
  opened?: boolean;
}

export function PostCard({ post, opened }: Props): ReactElement {
  const fullAccess = useFullAccess();
  const online = useOnline();
  const likeTone = post.likedByMe ? 'action' : 'soft';
  const onDeleted = opened ? () => goBack('/community') : undefined;
  return (
    <Card role="article" edge={post.authorIsStaff ? 'action' : undefined} style={styles.card}>
      <Byline item={post} action={<PostMenu post={post} onDeleted={onDeleted} />} />
      <PostBody post={post} />
      <Row gap={space.gap}>
        <Touchable
          role="checkbox"
          aria-checked={post.likedByMe}
          aria-label={t('community.like', { count: post.likeCount })}
          disabled={!online}
          onPress={() => (fullAccess ? toggleLike(post) : router.push('/paywall'))}
          style={styles.action}
        >
          <Icon glyph={Heart} tone={likeTone} filled={post.likedByMe} />
          <Text variant="smallStrong" tone={likeTone}>
            {post.likeCount}
          </Text>
        </Touchable>
        {!opened && (
          <Touchable onPress={() => router.push(`/posts/${post.id}`)} style={styles.action}>
            <Icon glyph={MessageCircle} />
            <Text variant="smallStrong" tone="soft">
              {t('community.comments', { count: post.commentCount })}
            </Text>
          </Touchable>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.small, paddingBottom: space.tight },
  action: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
