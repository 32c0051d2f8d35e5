import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { UnitSystem } from '#domain';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { space } from '@/constants/theme';
import { t } from '@/i18n';
import type { TypedSet } from '@/stores/activeWorkout';
import { isTimed, readSet } from './logForm';

interface Props {
  name: string;
  number: number;
  set: TypedSet;
  units: UnitSystem;
  /** Until a save is tried, an empty field is only being retyped. */
  isChecked: boolean;
  onChange: (set: TypedSet) => void;
  onRemove: () => void;
}

export function SetRow({
  name,
  number,
  set,
  units,
  isChecked,
  onChange,
  onRemove,
}: Props): ReactElement {
  const { errors } = readSet(set, units);
  const labelOf = (what: 'weight' | 'reps' | 'seconds'): string =>
    t('player.log.field', { name, set: number, what: t(`player.log.${what}`).toLowerCase() });
  const field = { grow: true, hideLabel: true, selectTextOnFocus: true };
  return (
    <Row style={styles.row}>
      <Text variant="row" tone="soft" style={styles.number}>
        {number}
      </Text>
      <TextField
        {...field}
        label={labelOf('weight')}
        unit={t(`units.weight.${units}`)}
        inputMode="decimal"
        placeholder="–"
        value={set.weight}
        error={errors.weight}
        onChangeText={(weight) => onChange({ ...set, weight })}
      />
      <TextField
        {...field}
        label={labelOf(isTimed(set.entry) ? 'seconds' : 'reps')}
        unit={isTimed(set.entry) ? t('player.log.secondsUnit') : t('player.repsUnit_other')}
        inputMode="numeric"
        value={set.amount}
        error={isChecked || set.amount !== '' ? errors.amount : undefined}
        onChangeText={(amount) => onChange({ ...set, amount })}
      />
      <IconButton
        glyph={X}
        tone="faint"
        label={t('player.log.removeSet', { name, set: number })}
        onPress={onRemove}
        style={styles.remove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  number: { minWidth: 20, marginTop: 15 },
  remove: { marginTop: 3, marginLeft: -space.tight, marginRight: -10 },
});
