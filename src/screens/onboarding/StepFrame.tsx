import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/BrandMark';
import { Intro } from '@/components/Intro';
import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { palette, radii, space, TOUCH_SIZE } from '@/constants/theme';

export const STEPS = ['goal', 'level', 'place', 'food', 'household', 'body', 'plan'] as const;
export type Step = (typeof STEPS)[number];

interface Props {
  step: Step;
  /** A way past the step, beside its number. */
  aside?: ReactNode;
  buttons: ReactNode;
  children: ReactNode;
}

export function StepFrame({ step, aside, buttons, children }: Props): ReactElement {
  const { t } = useTranslation();
  const position = STEPS.indexOf(step);
  return (
    <Screen
      textOnly={step === 'plan'}
      pinned={
        <Column style={styles.heading}>
          <Row style={styles.counter}>
            <BrandMark size={28} />
            <Text variant="small" tone="soft" style={styles.fill}>
              {t('onboarding.step', { step: position + 1, steps: STEPS.length })}
            </Text>
            {aside}
          </Row>
          <Row gap={6}>
            {STEPS.map((name, index) => (
              <View key={name} style={[styles.segment, index <= position && styles.reached]} />
            ))}
          </Row>
        </Column>
      }
      footer={
        <Row gap={space.gap} style={styles.gutter}>
          {buttons}
        </Row>
      }
    >
      <Column gap={20} style={[styles.gutter, styles.content]}>
        <Intro title={t(`onboarding.${step}.title`)} sentence={t(`onboarding.${step}.intro`)} />
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.small },
  heading: { paddingHorizontal: space.small, paddingTop: space.gap },
  counter: { minHeight: TOUCH_SIZE },
  fill: { flex: 1 },
  segment: { flex: 1, height: 3, borderRadius: radii.pill, backgroundColor: palette.line },
  reached: { backgroundColor: palette.action },
  content: { paddingTop: space.gap },
});
