import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { showServings } from '../amounts';

interface Props {
  keepsDays: number;
  /** The servings that are cooked for later meals. */
  servings: number;
}

export function Leftovers({ keepsDays, servings }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('recipes.detail.storing')}>
      <Text>
        {servings > 0 && `${t('recipes.detail.setAside', { amount: showServings(servings) })} `}
        {t('recipes.detail.store', { count: keepsDays })} {t('recipes.detail.reheat')}
      </Text>
    </Section>
  );
}
