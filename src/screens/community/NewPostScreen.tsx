import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { newPostSchema } from '#domain';
import { Button } from '@/components/Button';
import { goBack, Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useFullAccess } from '@/hooks/useAccount';
import { useMessageDraft } from '@/hooks/useMessageDraft';
import { useOnline } from '@/hooks/useOnline';
import { FEED, sendPost } from '@/services/api/community';
import { addToList } from '@/stores/pagedLists';
import { paywallBefore } from '../paywall/links';
import { PhotoField } from '../photos/PhotoField';
import { AuthorName } from './AuthorName';
import { OfflineNotice } from './notices';

export function NewPostScreen(): ReactElement {
  const { t } = useTranslation();
  const fullAccess = useFullAccess();
  const online = useOnline();
  const draft = useMessageDraft({
    check: (body) => newPostSchema.safeParse({ body }).error,
    emptyMessage: t('community.emptyPost'),
    photoKind: 'post',
    deliver: async (post) => addToList(FEED, await sendPost(post), 'first'),
    onSent: () => goBack('/community'),
  });
  if (!fullAccess) return <Redirect href={paywallBefore('/posts/new')} />;

  return (
    <Screen
      title={t('community.write')}
      backTo="/community"
      footer={
        <Button
          label={t('community.publish')}
          busy={draft.busy}
          disabled={!online}
          onPress={draft.send}
        />
      }
    >
      {!online && <OfflineNotice />}
      <AuthorName />
      <TextField
        autoFocus
        multiline
        hideLabel
        numberOfLines={6}
        label={t('community.postLabel')}
        placeholder={t('community.postPlaceholder')}
        error={draft.error}
        value={draft.body}
        onChangeText={draft.setBody}
      />
      <PhotoField photo={draft.photo} onChange={draft.setPhoto} />
    </Screen>
  );
}
