import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { clamp, withoutFloatNoise } from '#domain';
import { space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  show?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  step = 1,
  show = String,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const what = label.toLowerCase();
  const move = (by: number): void => onChange(clamp(withoutFloatNoise(value + by), min, max));
  return (
    <Row role="group" aria-label={label} gap={space.tight}>
      <Column grow gap={2}>
        <Text variant="row">{label}</Text>
        {!!hint && (
          <Text variant="small" tone="soft">
            {hint}
          </Text>
        )}
      </Column>
      <IconButton
        raised
        glyph={Minus}
        label={t('common.decrease', { what })}
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      <Text variant="section" aria-live="polite" centred style={styles.value}>
        {show(value)}
      </Text>
      <IconButton
        raised
        glyph={Plus}
        label={t('common.increase', { what })}
        disabled={value >= max}
        onPress={() => move(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 44, fontVariant: ['tabular-nums'] } });
