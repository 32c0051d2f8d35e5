import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CommunityPost } from '#domain';
import { Text } from '@/components/Text';
import { StoredPhoto } from '../photos/StoredPhoto';

export function PostBody({ post }: { post: CommunityPost }): ReactElement {
  const { t } = useTranslation();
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
