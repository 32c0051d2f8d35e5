import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Listed, LOCATIONS, type Workout, WORKOUT_TYPES } from '#domain';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { Column } from '@/components/Layout';
import { space } from '@/constants/theme';
import { useFullAccess } from '@/hooks/useAccount';
import { useContent } from '@/hooks/useContent';
import { useProfile } from '@/hooks/useProfile';
import { useWorkoutFitter } from '@/hooks/useTraining';
import { EquipmentFilter } from './EquipmentFilter';
import { FilterChip } from './FilterChip';
import { filterWorkouts, type WorkoutFilters } from './filters';
import { ResultList } from './ResultList';
import { LibraryWorkout } from './LibraryWorkout';

const NO_FILTERS: WorkoutFilters = { type: null, location: null, equipment: null };

export function WorkoutLibrary(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const fullAccess = useFullAccess();
  const fit = useWorkoutFitter();
  const [filters, setFilters] = useState(NO_FILTERS);
  const change = (changed: Partial<WorkoutFilters>): void => setFilters({ ...filters, ...changed });
  const minutesOf = (workout: Listed<Workout>): number =>
    workout.locked ? workout.durationMin : fit(workout).durationMin;
  const found = filterWorkouts(useContent('workouts').items, filters, {
    setup: profile,
    minutesOf,
  });

  return (
    <>
      <Column style={styles.controls}>
        <ChipBar label={t('train.filter.type')}>
          {WORKOUT_TYPES.map((type) => (
            <Chip
              key={type}
              label={type === 'quick' ? t('train.filter.quick') : t(`words.workoutType.${type}`)}
              chosen={filters.type === type}
              onPress={() => change({ type: filters.type === type ? null : type })}
            />
          ))}
        </ChipBar>
        <ChipBar label={t('train.filter.label')}>
          <FilterChip
            label={t('train.filter.location')}
            options={LOCATIONS}
            labelOf={(option) => t(`words.location.${option}`)}
            value={filters.location}
            onChange={(location) => change({ location })}
          />
          <EquipmentFilter
            value={filters.equipment}
            onChange={(equipment) => change({ equipment })}
          />
        </ChipBar>
        {!fullAccess && <Banner tone="soft" message={t('train.previewWorkouts')} />}
      </Column>
      <ResultList
        items={found}
        count={t('train.workoutCount', { count: found.length })}
        searchKey={Object.values(filters).join()}
        onClear={() => setFilters(NO_FILTERS)}
        renderItem={(workout) => <LibraryWorkout workout={workout} minutes={minutesOf(workout)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingBottom: space.small },
});
