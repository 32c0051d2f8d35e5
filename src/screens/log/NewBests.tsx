import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DraftLog, newBestsIn, type UnitSystem } from '#domain';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useExerciseLibrary, useTrainingHistory } from '@/hooks/useTraining';
import { showSet } from '../player/setWording';

export function NewBests({
  log,
  units,
}: {
  log: DraftLog;
  units: UnitSystem;
}): ReactElement | null {
  const { t } = useTranslation();
  const { byId } = useExerciseLibrary();
  const bests = newBestsIn(log, useTrainingHistory());
  if (bests.length === 0) return null;
  return (
    <Card edge="done">
      <Row>
        <Icon glyph={Trophy} tone="done" />
        <Text variant="section" tone="done" role="heading" aria-level={2}>
          {t('player.log.newBests', { count: bests.length })}
        </Text>
      </Row>
      {bests.map(({ exerciseId, set, previous }) => (
        <ListRow
          key={exerciseId}
          title={byId.get(exerciseId)?.name ?? t('player.log.unknownExercise')}
          detail={t('player.log.bestDetail', {
            set: showSet(set, units),
            previous: showSet(previous, units),
          })}
        />
      ))}
    </Card>
  );
}
