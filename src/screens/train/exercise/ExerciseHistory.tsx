import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Exercise,
  type ExerciseBests,
  exerciseBests,
  exerciseSessions,
  exerciseTrend,
  loadKindOf,
  type TrendMeasure,
  type UnitSystem,
  weightFromKg,
  weightToKg,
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
import { showSet, showSets } from '../../player/setWording';
import { type Stat, StatRow } from '../StatRow';
import { showSeconds } from '../wording';

const CHART_FLOOR_SHARE = 0.9;

const FIRST_SESSIONS = 5;
const MORE_SESSIONS = 20;

/** An estimate deserves no decimals in the member's unit. */
function wholeWeight(kg: number, units: UnitSystem): number {
  return weightToKg(Math.round(weightFromKg(kg, units)), units);
}

function showMeasure(measure: TrendMeasure, value: number, units: UnitSystem): string {
  if (measure === 'weight' || measure === 'estimatedMax') return showWeight(value, units);
  return measure === 'time' ? showSeconds(value) : showNumber(value);
}

function statsOf(bests: ExerciseBests, units: UnitSystem): Stat[] {
  const { heaviest, estimatedMaxKg: max, mostReps, longest } = bests;
  const figures = [
    ['heaviest', heaviest && showSet(heaviest, units)],
    ['estimatedMax', max && showWeight(wholeWeight(max, units), units)],
    ['mostReps', !max && mostReps && showNumber(mostReps.reps)],
    ['longest', longest && showSeconds(longest.workSec ?? 0)],
  ] as const;
  return figures.flatMap(([name, value]) =>
    value ? { label: translate(`train.exercise.${name}`), value } : [],
  );
}

export function ExerciseHistory({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const history = useTrainingHistory();
  const [shown, setShown] = useState(FIRST_SESSIONS);
  const sessions = exerciseSessions(history, exercise.id);
  if (sessions.length === 0) {
    return (
      <Card>
        <Text tone="soft">{t('train.exercise.noHistory')}</Text>
      </Card>
    );
  }

  const { measure, points } = exerciseTrend(history, exercise);
  const charted =
    measure === 'estimatedMax'
      ? points.map(({ date, value }) => ({ date, value: wholeWeight(value, units) }))
      : points;
  const highest = Math.max(...points.map(({ value }) => value));
  const chartTitle = t(`train.exercise.trend.${measure}`);
  return (
    <>
      <StatRow stats={statsOf(exerciseBests(history, exercise), units)} />
      {loadKindOf(exercise) === 'dumbbells' && (
        <Text variant="small" tone="soft">
          {t('train.exercise.perDumbbell')}
        </Text>
      )}
      {points.length > 1 && (
        <Card>
          <Text variant="label" tone="soft">
            {chartTitle}
          </Text>
          <LineChart
            points={charted}
            floor={
              measure === 'estimatedMax'
                ? wholeWeight(highest * CHART_FLOOR_SHARE, units)
                : undefined
            }
            label={chartTitle}
            show={(value) => showMeasure(measure, value, units)}
          />
        </Card>
      )}
      <Card>
        {sessions
          .slice(-shown)
          .reverse()
          .map(({ logId, date, sets, lighter }) => (
            <ListRow
              key={logId}
              overline={
                lighter
                  ? t('train.exercise.lighter', { date: showDate(date, 'withYear') })
                  : showDate(date, 'withYear')
              }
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
