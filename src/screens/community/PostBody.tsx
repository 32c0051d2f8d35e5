import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CommunityPost } from '#domain';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { StoredPhoto } from '../photos/StoredPhoto';

export function PostBody({ post }: { post: CommunityPost }): ReactElement {
  return (
    <>
      <Text selectable>{post.body}</Text>
      {post.photoKey !== null && (
        <StoredPhoto
          photoKey={post.photoKey}
          label={t('community.photoBy', { name: post.authorName })}
          fit="contain"
          style={styles.photo}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3 } });
