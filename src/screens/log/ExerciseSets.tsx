import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type Exercise,
  isUnlikelyLoad,
  loadKindOf,
  type LogEntry,
  MAX_SETS_PER_EXERCISE,
  type UnitSystem,
} from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { useIsCramped } from '@/components/useIsCramped';
import { space } from '@/constants/theme';
import { useExerciseLibrary, useTrainingHistory } from '@/hooks/useTraining';
import { t } from '@/i18n';
import { showWeight } from '@/i18n/format';
import type { TypedSet } from '@/stores/activeWorkout';
import { ExerciseThumbnail } from '../train/ExerciseThumbnail';
import { isTimed, readSet, typedSet } from './logForm';
import { SetRow } from './SetRow';

interface Props {
  logId: string;
  /** What a first set of this exercise starts as. */
  template: LogEntry;
  /** The whole log's, of which this card shows its own. */
  sets: readonly TypedSet[];
  units: UnitSystem;
  isChecked: boolean;
  onEdit: (edit: (sets: TypedSet[]) => TypedSet[]) => void;
}

/** What the figures of a set stand for, where that could be read two ways. */
function showCounting(exercise: Exercise | undefined, set: LogEntry): string {
  return [
    exercise && loadKindOf(exercise) === 'dumbbells' && t('player.perDumbbell'),
    exercise?.perSide && t(isTimed(set) ? 'player.log.timePerSide' : 'player.log.perSide'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ExerciseSets(props: Props): ReactElement {
  const { logId, template, sets, units, isChecked, onEdit } = props;
  const library = useExerciseLibrary();
  const history = useTrainingHistory();
  const exercise = library.byId.get(template.exerciseId);
  const isCramped = useIsCramped();
  const [wasRefused, setWasRefused] = useState(false);
  const name = exercise?.name ?? t('player.log.unknownExercise');
  const own = sets.filter(({ entry }) => entry.exerciseId === template.exerciseId);
  const isFull = own.length >= MAX_SETS_PER_EXERCISE;
  const doubtedKg = own
    .flatMap((set) => readSet(set, units).entry ?? [])
    .find((entry) => isUnlikelyLoad(entry, { history, library }, logId))?.weightKg;

  function add(): void {
    setWasRefused(isFull);
    if (!isFull) onEdit((all) => [...all, { ...(own.at(-1) ?? typedSet(template, units)) }]);
  }

  function remove(set: TypedSet): void {
    const place = sets.indexOf(set);
    onEdit((all) => all.filter((other) => other !== set));
    showToast(t('player.log.setRemoved'), {
      onUndo: () => onEdit((all) => [...all.slice(0, place), set, ...all.slice(place)]),
    });
  }

  const refusal = wasRefused && isFull && (
    <Text role="alert" variant="small" tone="danger">
      {t('player.log.tooManySets', { most: MAX_SETS_PER_EXERCISE })}
    </Text>
  );
  const addButton = (
    <Button
      kind="quiet"
      compact
      glyph={Plus}
      label={t('player.log.addSet')}
      aria-label={t('player.log.addSetTo', { name })}
      onPress={add}
      style={styles.add}
    />
  );
  return (
    <Card style={styles.card}>
      <ListRow
        title={name}
        detail={own.length === 0 ? t('player.log.noSets') : showCounting(exercise, template)}
        leading={<ExerciseThumbnail exercise={exercise} size={44} />}
        trailing={!isCramped && addButton}
      />
      {!isCramped && refusal}
      {own.map((set, index) => (
        <SetRow
          key={index}
          name={name}
          number={index + 1}
          set={set}
          units={units}
          isBodyweight={!!exercise && !loadKindOf(exercise)}
          isChecked={isChecked}
          onChange={(changed) =>
            onEdit((all) => all.map((other) => (other === set ? changed : other)))
          }
          onRemove={() => remove(set)}
        />
      ))}
      {!!doubtedKg && (
        <Text role="status" variant="small" tone="warning">
          {t('player.unlikelyWeight', { weight: showWeight(doubtedKg, units) })}
        </Text>
      )}
      {isCramped && addButton}
      {isCramped && refusal}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.small },
  add: { marginRight: -space.gap, gap: space.tight },
});
