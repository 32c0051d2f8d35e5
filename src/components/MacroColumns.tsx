import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Nutrients } from '#domain';
import { space } from '@/constants/theme';
import { showNumber } from '@/i18n/format';
import { Column, Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { useIsCramped } from './useIsCramped';

const MACROS = [
  { field: 'kcal', name: 'calories' },
  { field: 'proteinG', name: 'protein' },
  { field: 'carbsG', name: 'carbs' },
  { field: 'fatG', name: 'fat' },
] as const;

type Macros = Pick<Nutrients, (typeof MACROS)[number]['field']>;

interface Props {
  /** A recipe, or a day's totals. */
  values: Macros;
  /** With these, each column shows its value over the target, and a bar. */
  targets?: Macros | null;
}

export function MacroColumns({ values, targets }: Props): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  return (
    <Row gap={isCramped ? space.tight : space.small} style={styles.columns}>
      {MACROS.map(({ field, name }) => {
        const unit = field === 'kcal' ? 'kcal' : 'grams';
        const value = showNumber(Math.round(values[field]));
        const amount = t(`units.${unit}`, { value });
        const target = targets && showNumber(targets[field]);
        const spoken = { name: t(`eat.macros.${name}`), amount, target };
        return (
          <Column
            key={field}
            grow
            gap={2}
            style={field === 'kcal' && styles.widest}
            accessible
            role="group"
            aria-label={t(target ? 'eat.macros.spokenOfTarget' : 'eat.macros.spoken', spoken)}
          >
            <Text variant="label" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {spoken.name}
            </Text>
            <Text variant="section" tone={name} maxFontSizeMultiplier={1.15} style={styles.value}>
              {field === 'kcal' ? value : amount}
            </Text>
            {targets && (
              <Column gap={space.tight}>
                <ProgressBar share={values[field] / targets[field]} tone={name} height={3} />
                <Text variant="tag" tone="faint" maxFontSizeMultiplier={1.15}>
                  {t('eat.macros.ofTarget', { target })}
                </Text>
              </Column>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  widest: { flexGrow: 1.15 },
  value: { fontVariant: ['tabular-nums'] },
});
