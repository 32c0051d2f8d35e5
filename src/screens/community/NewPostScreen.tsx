import { Redirect, router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { newPostSchema } from '#domain';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { goBack, Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useAccount, useFullAccess } from '@/hooks/useAccount';
import { useMessageDraft } from '@/hooks/useMessageDraft';
import { useOnline } from '@/hooks/useOnline';
import { FEED, sendPost } from '@/services/api/community';
import { addToList } from '@/stores/pagedLists';
import { PhotoField } from '../photos/PhotoField';
import { OfflineNotice } from './notices';

export function NewPostScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const fullAccess = useFullAccess();
  const online = useOnline();
  const draft = useMessageDraft({
    check: (body) => newPostSchema.safeParse({ body }).error,
    emptyMessage: t('community.emptyPost'),
    photoKind: 'post',
    deliver: async (post) => addToList(FEED, await sendPost(post), 'first'),
    onSent: () => goBack('/community'),
  });
  if (!fullAccess) return <Redirect href="/paywall" />;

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
      <Banner
        tone="soft"
        glyph={UserRound}
        message={t('community.postingAs', { name: user.displayName })}
        action={{
          label: t('community.changeName'),
          onPress: () => router.push('/settings/profile'),
        }}
      />
    </Screen>
  );
}
