import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { UnitSystem } from '#domain';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useIsCramped } from '@/components/useIsCramped';
import { space } from '@/constants/theme';
import { t } from '@/i18n';
import type { TypedSet } from '@/stores/activeWorkout';
import { isTimed, readSet } from './logForm';

/** Room for “102.5 kg” at the standard text size. */
const FIELD_WIDTH = 104;

interface Props {
  name: string;
  number: number;
  set: TypedSet;
  units: UnitSystem;
  /** Any weight is then an added one, not the member's own. */
  isBodyweight: boolean;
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
  isBodyweight,
  isChecked,
  onChange,
  onRemove,
}: Props): ReactElement {
  const isCramped = useIsCramped();
  const { fontScale } = useWindowDimensions();
  const { errors } = readSet(set, units);
  const labelOf = (what: 'weight' | 'reps' | 'seconds'): string =>
    t('player.log.field', { name, set: number, what: t(`player.log.${what}`).toLowerCase() });
  const field = { grow: true, hideLabel: true, selectTextOnFocus: true };
  const weightField = (
    <TextField
      {...field}
      label={labelOf('weight')}
      unit={t(`units.weight.${units}`)}
      inputMode="decimal"
      placeholder={isBodyweight ? t('player.log.noAddedWeight') : '–'}
      value={set.weight}
      error={errors.weight}
      onChangeText={(weight) => onChange({ ...set, weight })}
    />
  );
  const amountField = (
    <TextField
      {...field}
      label={labelOf(isTimed(set.entry) ? 'seconds' : 'reps')}
      unit={isTimed(set.entry) ? t('player.log.secondsUnit') : t('player.repsUnit_other')}
      inputMode="numeric"
      value={set.amount}
      error={isChecked || set.amount !== '' ? errors.amount : undefined}
      onChangeText={(amount) => onChange({ ...set, amount })}
    />
  );
  const removeButton = (
    <IconButton
      glyph={X}
      tone="faint"
      label={t('player.log.removeSet', { name, set: number })}
      onPress={onRemove}
      style={styles.remove}
    />
  );

  if (isCramped) {
    const room = { flexGrow: 1, flexBasis: FIELD_WIDTH * fontScale, maxWidth: '100%' } as const;
    return (
      <View>
        <Row spread>
          <Text variant="row" tone="soft">
            {t('player.log.set', { set: number })}
          </Text>
          {removeButton}
        </Row>
        <Row wrap style={styles.row}>
          <Row style={room}>{weightField}</Row>
          <Row style={room}>{amountField}</Row>
        </Row>
      </View>
    );
  }
  return (
    <Row style={styles.row}>
      <Text variant="row" tone="soft" style={styles.number}>
        {number}
      </Text>
      {weightField}
      {amountField}
      {removeButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  number: { minWidth: 20, marginTop: 15 },
  remove: { marginTop: 3, marginLeft: -space.tight, marginRight: -10 },
});
