import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type BestMeasure,
  type ExerciseBests,
  exerciseBests,
  exerciseSessions,
  exerciseTrend,
  type UnitSystem,
} from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/LineChart';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useProfile } from '@/hooks/useProfile';
import { useTrainingHistory } from '@/hooks/useTraining';
import { t as translate } from '@/i18n';
import { showDate, showNumber, showWeight } from '@/i18n/format';
import { showSets } from '../../player/setWording';
import { type Stat, StatRow } from '../StatRow';
import { showSeconds } from '../wording';

const FIRST_SESSIONS = 5;
const MORE_SESSIONS = 20;

function showMeasure(measure: BestMeasure, value: number, units: UnitSystem): string {
  if (measure === 'weight') return showWeight(value, units);
  return measure === 'time' ? showSeconds(value) : showNumber(value);
}

function statsOf(bests: ExerciseBests, units: UnitSystem): Stat[] {
  const figures = [
    ['heaviest', 'weight', bests.heaviest?.weightKg],
    ['mostReps', 'reps', bests.mostReps?.reps],
    ['longest', 'time', bests.longest?.workSec],
    ['estimatedMax', 'weight', bests.estimatedMaxKg],
  ] as const;
  return figures.flatMap(([name, measure, value]) =>
    value
      ? { label: translate(`train.exercise.${name}`), value: showMeasure(measure, value, units) }
      : [],
  );
}

export function ExerciseHistory({ exerciseId }: { exerciseId: string }): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const history = useTrainingHistory();
  const [shown, setShown] = useState(FIRST_SESSIONS);
  const sessions = exerciseSessions(history, exerciseId);
  if (sessions.length === 0) {
    return (
      <Card>
        <Text tone="soft">{t('train.exercise.noHistory')}</Text>
      </Card>
    );
  }

  const { measure, points } = exerciseTrend(history, exerciseId);
  const chartTitle = t(`train.exercise.trend.${measure}`);
  return (
    <>
      <StatRow stats={statsOf(exerciseBests(history, exerciseId), units)} />
      {points.length > 1 && (
        <Card>
          <Text variant="label" tone="soft">
            {chartTitle}
          </Text>
          <LineChart
            points={points}
            label={chartTitle}
            show={(value) => showMeasure(measure, value, units)}
          />
        </Card>
      )}
      <Card>
        {sessions
          .slice(-shown)
          .reverse()
          .map(({ logId, date, sets }) => (
            <ListRow
              key={logId}
              overline={showDate(date, 'withYear')}
              title={showSets(sets, units)}
              onPress={() => router.push(`/logs/${logId}`)}
            />
          ))}
        {sessions.length > shown && (
          <Button
            kind="quiet"
            compact
            label={t('train.exercise.earlier')}
            onPress={() => setShown(shown + MORE_SESSIONS)}
          />
        )}
      </Card>
    </>
  );
}
