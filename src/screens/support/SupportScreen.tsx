import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SupportThread } from './SupportThread';

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  return <SupportThread title={t('support.title')} backTo="/community" />;
}
