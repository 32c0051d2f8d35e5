import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Exercise, isBodyweight, isUnlikelyLoad, type SetInView } from '#domain';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useProfile } from '@/hooks/useProfile';
import { useExerciseLibrary, useTrainingHistory } from '@/hooks/useTraining';
import { showWeight } from '@/i18n/format';
import { sendToPlayer } from '@/stores/workoutRunner';
import { readSet, type SetErrors, typedSet } from '../log/logForm';

interface Props {
  exercise: Exercise | undefined;
  /** The field that takes the keyboard. */
  first: 'reps' | 'weight';
  current: SetInView;
  onClose: () => void;
}

export function TypeSetSheet({ exercise, first, current, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const known = { history: useTrainingHistory(), library: useExerciseLibrary() };
  const { block, set, target, suggestion } = current;
  const [typed, setTyped] = useState(() =>
    typedSet({ exerciseId: block.exerciseId, set, ...target }, units),
  );
  const [errors, setErrors] = useState<SetErrors>({});
  const [doubted, setDoubted] = useState<string | null>(null);
  const isAdded = block.kind === 'main' && !!exercise && isBodyweight(exercise);

  function keep(): void {
    const { entry, errors: found } = readSet(typed, units);
    setErrors(found);
    if (!entry) return;
    if (!doubted && entry.weightKg !== target.weightKg && isUnlikelyLoad(entry, known)) {
      setDoubted(showWeight(entry.weightKg ?? 0, units));
      return;
    }
    sendToPlayer({ type: 'editSet', reps: entry.reps, weightKg: entry.weightKg });
    onClose();
  }

  function typeWeight(weight: string): void {
    setTyped({ ...typed, weight });
    setDoubted(null);
  }

  const field = { grow: true, selectTextOnFocus: true, onSubmitEditing: keep };
  return (
    <Sheet title={exercise?.name ?? ''} onClose={onClose}>
      <Row style={styles.fields}>
        {(suggestion.rack !== null || isAdded || !!target.weightKg) && (
          <TextField
            {...field}
            autoFocus={first === 'weight'}
            label={t(suggestion.rack ? 'player.log.weight' : 'player.addedWeight')}
            hint={suggestion.rack?.kind === 'dumbbells' ? t('player.perDumbbell') : undefined}
            unit={t(`units.weight.${units}`)}
            inputMode="decimal"
            value={typed.weight}
            error={errors.weight}
            onChangeText={typeWeight}
          />
        )}
        {block.reps !== null && (
          <TextField
            {...field}
            autoFocus={first === 'reps'}
            label={t(block.perSide ? 'player.log.repsEachSide' : 'player.log.reps')}
            inputMode="numeric"
            value={typed.amount}
            error={errors.amount}
            onChangeText={(amount) => setTyped({ ...typed, amount })}
          />
        )}
      </Row>
      {doubted && (
        <Banner tone="warning" message={t('player.unlikelyWeight', { weight: doubted })} />
      )}
      <Button
        kind={doubted ? 'secondary' : 'primary'}
        label={doubted ? t('player.keepWeight', { weight: doubted }) : t('common.done')}
        onPress={keep}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
