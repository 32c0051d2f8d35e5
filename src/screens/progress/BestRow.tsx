import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { standingBest } from '#domain';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useProfile } from '@/hooks/useProfile';
import { useExerciseLibrary, useTrainingHistory } from '@/hooks/useTraining';
import { showDate } from '@/i18n/format';
import { showSet } from '../player/setWording';
import { ExerciseThumbnail } from '../train/ExerciseThumbnail';
import { openExercise } from '../train/links';

export function BestRow({ exerciseId }: { exerciseId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { units } = useProfile();
  const exercise = useExerciseLibrary().byId.get(exerciseId);
  const standing = standingBest(useTrainingHistory(), exerciseId);
  if (!standing) return null;
  const { best, first } = standing;
  const date = showDate(best.date, 'withYear');
  return (
    <ListRow
      title={exercise?.name ?? t('player.log.unknownExercise')}
      leading={<ExerciseThumbnail exercise={exercise} size={56} />}
      onPress={exercise && (() => openExercise(exercise))}
    >
      <Text variant="section" tone="action">
        {showSet(best, units)}
      </Text>
      <Text variant="small" tone="soft">
        {first ? t('progress.bests.gain', { first: showSet(first, units) }) : date}
      </Text>
    </ListRow>
  );
}
