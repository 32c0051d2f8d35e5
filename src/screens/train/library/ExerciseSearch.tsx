import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Exercise, type Muscle, MUSCLES } from '#domain';
import { ChipBar } from '@/components/ChipBar';
import { Column } from '@/components/Layout';
import { SearchField } from '@/components/SearchField';
import { space } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import { useProfile } from '@/hooks/useProfile';
import { useSearch } from '@/hooks/useSearch';
import { words } from '@/i18n/en/vocabulary';
import { ExerciseRow } from '../ExerciseRow';
import { openExercise } from '../links';
import { EquipmentFilter } from './EquipmentFilter';
import { FilterChip } from './FilterChip';
import { type EquipmentChoice, matchesEquipment } from './filters';
import { ResultList } from './ResultList';

// Straight from the strings, since thousands of look-ups through i18next would stall the first key.
function textsOf({ name, muscles, equipment }: Exercise): string[] {
  return [
    name,
    ...muscles.map((muscle) => words.muscle[muscle]),
    ...equipment.map((kind) => words.equipment[kind]),
  ];
}

export function ExerciseSearch(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [query, setQuery] = useState('');
  const [muscle, setMuscle] = useState<Muscle | null>(null);
  const [equipment, setEquipment] = useState<EquipmentChoice | null>(null);
  const found = useSearch(useContent('exercises').items, query, textsOf).filter(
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
          <ExerciseRow exercise={exercise} onPress={() => openExercise(exercise)} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingBottom: space.small },
});
