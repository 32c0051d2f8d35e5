import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('tabs.community')}>
      {null}
    </Screen>
  );
}
