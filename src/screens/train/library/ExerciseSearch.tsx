import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type Exercise,
  isWithinLevel,
  type Level,
  type Muscle,
  MUSCLES,
  suitsSetup,
} from '#domain';
import { ChipBar } from '@/components/ChipBar';
import { Column } from '@/components/Layout';
import { SearchField } from '@/components/SearchField';
import { space } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import { useProfile } from '@/hooks/useProfile';
import { useSearch } from '@/hooks/useSearch';
import { t as translate } from '@/i18n';
import { words } from '@/i18n/en/vocabulary';
import { ExerciseRow } from '../ExerciseRow';
import { openExercise } from '../links';
import { EquipmentFilter } from './EquipmentFilter';
import { exerciseTexts } from './exerciseTexts';
import { FilterChip } from './FilterChip';
import { type EquipmentChoice, matchesEquipment } from './filters';
import { ResultList } from './ResultList';

/** Warns of an exercise that the member's plan would not give them yet. */
function cautionFor(exercise: Exercise, level: Level): string | undefined {
  if (isWithinLevel(exercise, level)) return undefined;
  return exercise.difficulty === level
    ? translate('train.exercise.highImpact')
    : words.level[exercise.difficulty];
}

export function ExerciseSearch(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [query, setQuery] = useState('');
  const [muscle, setMuscle] = useState<Muscle | null>(null);
  const [equipment, setEquipment] = useState<EquipmentChoice | null>(null);
  const { items } = useContent('exercises');
  const matches = useSearch(items, query, exerciseTexts, (each) => suitsSetup(each, profile));
  const found = matches.filter(
    (exercise) =>
      (muscle === null || exercise.muscles.includes(muscle)) &&
      matchesEquipment(exercise.equipment, equipment, profile),
  );

  function clear(): void {
    setQuery('');
    setMuscle(null);
    setEquipment(null);
  }

  return (
    <>
      <Column style={styles.controls}>
        <SearchField label={t('train.searchExercises')} value={query} onChangeText={setQuery} />
        <ChipBar label={t('train.filter.label')}>
          <FilterChip
            label={t('train.filter.muscle')}
            options={MUSCLES}
            labelOf={(option) => t(`words.muscle.${option}`)}
            value={muscle}
            onChange={setMuscle}
          />
          <EquipmentFilter value={equipment} onChange={setEquipment} />
        </ChipBar>
      </Column>
      <ResultList
        items={found}
        count={t('train.exercisesFound', { count: found.length })}
        searchKey={`${query} ${muscle} ${equipment}`}
        onClear={clear}
        renderItem={(exercise) => (
          <ExerciseRow
            exercise={exercise}
            overline={cautionFor(exercise, profile.level)}
            onPress={() => openExercise(exercise)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingBottom: space.small },
});
