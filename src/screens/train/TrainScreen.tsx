import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';

export function TrainScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('tabs.train')}>
      {null}
    </Screen>
  );
}
