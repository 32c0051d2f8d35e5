import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { radii, space, tintOf } from '@/constants/theme';
import { showStep } from '../amounts';

export function Method({ steps }: { steps: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('recipes.detail.steps')}>
      <Column role="list" gap={space.card}>
        {steps.map((step, index) => (
          <Row key={index} role="listitem" gap={space.gap} style={styles.step}>
            <View style={styles.number}>
              <Text variant="smallStrong" tone="action" centred>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.words}>{showStep(step)}</Text>
          </Row>
        ))}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  number: {
    minWidth: 26,
    padding: space.tight,
    borderRadius: radii.pill,
    backgroundColor: tintOf('action'),
  },
  words: { flex: 1, paddingTop: 2 },
});
