import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SetInView } from '#domain';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useProfile } from '@/hooks/useProfile';
import { sendToPlayer } from '@/stores/workoutRunner';
import { readSet, type SetErrors, typedSet } from '../log/logForm';

interface Props {
  name: string;
  current: SetInView;
  onClose: () => void;
}

export function TypeSetSheet({ name, current, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { block, set, target, suggestion } = current;
  const [typed, setTyped] = useState(() =>
    typedSet({ exerciseId: block.exerciseId, set, ...target }, units),
  );
  const [errors, setErrors] = useState<SetErrors>({});

  function keep(): void {
    const { entry, errors: found } = readSet(typed, units);
    setErrors(found);
    if (!entry) return;
    sendToPlayer({ type: 'editSet', reps: entry.reps, weightKg: entry.weightKg });
    onClose();
  }

  const field = { grow: true, selectTextOnFocus: true, onSubmitEditing: keep };
  return (
    <Sheet title={name} onClose={onClose}>
      <Row style={styles.fields}>
        {suggestion.rack && (
          <TextField
            {...field}
            label={t('player.log.weight')}
            unit={t(`units.weight.${units}`)}
            inputMode="decimal"
            value={typed.weight}
            error={errors.weight}
            onChangeText={(weight) => setTyped({ ...typed, weight })}
          />
        )}
        {block.reps !== null && (
          <TextField
            {...field}
            label={t(block.perSide ? 'player.log.repsEachSide' : 'player.log.reps')}
            inputMode="numeric"
            value={typed.amount}
            error={errors.amount}
            onChangeText={(amount) => setTyped({ ...typed, amount })}
          />
        )}
      </Row>
      <Button label={t('common.done')} onPress={keep} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
