import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { ExerciseSearch } from './library/ExerciseSearch';
import { PlanList } from './library/PlanList';
import { WorkoutLibrary } from './library/WorkoutLibrary';

const SHELVES = ['plans', 'workouts', 'exercises'] as const;

export function TrainScreen(): ReactElement {
  const { t } = useTranslation();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('plans');
  const shown = useDeferredValue(shelf);
  return (
    <Screen
      tab
      scroll={false}
      title={t('tabs.train')}
      actions={
        <IconButton
          glyph={Download}
          label={t('train.downloads')}
          onPress={() => router.push('/downloads')}
        />
      }
      pinned={
        <Segments
          label={t('train.browse')}
          options={SHELVES}
          labelOf={(option) => t(`train.shelf.${option}`)}
          value={shelf}
          onChange={setShelf}
        />
      }
    >
      {shown === 'plans' && <PlanList />}
      {shown === 'workouts' && <WorkoutLibrary />}
      {shown === 'exercises' && <ExerciseSearch />}
    </Screen>
  );
}
