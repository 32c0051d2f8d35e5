import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Allergen } from '#domain';
import { Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFoodRestrictions } from '@/hooks/useProfile';

export function Allergens({ allergens }: { allergens: readonly Allergen[] }): ReactElement {
  const { t } = useTranslation();
  const avoided = useFoodRestrictions().allergens;
  return (
    <Section title={t('recipes.detail.allergens')}>
      <Row wrap gap={6}>
        {allergens.map((allergen) => (
          <Tag
            key={allergen}
            label={t(`words.allergen.${allergen}`)}
            tone={avoided.includes(allergen) ? 'danger' : 'text'}
            glyph={avoided.includes(allergen) ? TriangleAlert : undefined}
          />
        ))}
        {allergens.length === 0 && <Text>{t('recipes.detail.noAllergens')}</Text>}
      </Row>
      <Text variant="small" tone="soft">
        {t('recipes.detail.checkLabels')}
      </Text>
    </Section>
  );
}
