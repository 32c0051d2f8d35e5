import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/Field';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette, radii, space, TOUCH_SIZE } from '@/constants/theme';

/** The words for RPE 1 to 10. */
const EFFORTS = [
  ...(['veryEasy', 'veryEasy', 'easy', 'easy', 'moderate'] as const),
  ...(['moderate', 'hard', 'hard', 'veryHard', 'everything'] as const),
];

interface Props {
  rpe: number | null;
  error?: string;
  onChange: (rpe: number) => void;
}

export function EffortPicker({ rpe, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const effort = rpe === null ? undefined : EFFORTS[rpe - 1];
  const label = t('player.log.effort');
  const hint = effort ? t(`player.log.efforts.${effort}`) : t('player.log.effortHint');
  return (
    <Field label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {EFFORTS.map((_, index) => index + 1).map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={t('player.log.effortOption', { rpe: option })}
            aria-checked={option === rpe}
            onPress={() => onChange(option)}
            style={[styles.option, option === rpe && styles.chosen, !!error && styles.missing]}
          >
            <Text variant="button" tone={option === rpe ? 'onAction' : 'text'} centred>
              {option}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  option: {
    flexGrow: 1,
    flexBasis: '16.5%',
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.action, backgroundColor: palette.action },
  missing: { borderColor: palette.danger },
});
