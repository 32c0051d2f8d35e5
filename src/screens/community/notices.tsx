import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';

export function OfflineNotice(): ReactElement {
  const { t } = useTranslation();
  return <Banner tone="soft" glyph={CloudOff} message={t('community.offline')} />;
}

export function ReadOnlyNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="action"
      glyph={Lock}
      message={t('community.readOnly')}
      action={{ label: t('community.join'), onPress: () => router.push('/paywall') }}
    />
  );
}
