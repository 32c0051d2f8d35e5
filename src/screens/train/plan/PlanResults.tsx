import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ExerciseGain, type PlanProgress, type PlanSummary, summarisePlan } from '#domain';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { useContent } from '@/hooks/useContent';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { useExerciseLibrary } from '@/hooks/useTraining';
import { showNumber } from '@/i18n/format';
import { showSet } from '../../player/setWording';
import { ExerciseThumbnail } from '../ExerciseThumbnail';
import { openExercise } from '../links';
import { StatRow } from '../StatRow';

export function usePlanSummary(progress: PlanProgress): PlanSummary {
  const logs = useRecords('sessionLog');
  const { items: plans } = useContent('plans');
  const { level } = useProfile();
  return summarisePlan(progress, { logs, plans, level });
}

export function GainRow({
  gain: { exerciseId, first, best, percent },
  overline,
}: {
  gain: ExerciseGain;
  overline?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { units } = useProfile();
  const exercise = useExerciseLibrary().byId.get(exerciseId);
  if (!exercise) return null;
  return (
    <ListRow
      overline={overline}
      title={exercise.name}
      detail={t('train.results.gain', { first: showSet(first, units), best: showSet(best, units) })}
      leading={<ExerciseThumbnail exercise={exercise} size={48} />}
      trailing={<Tag status tone="done" label={t('train.results.percent', { percent })} />}
      onPress={() => openExercise(exercise)}
    />
  );
}

/** What a plan has added up to, and the exercises that rose the most. */
export function PlanResults({
  summary,
  mostGains,
}: {
  summary: PlanSummary;
  mostGains: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StatRow
        stats={(['workouts', 'minutes', 'sets'] as const).map((figure) => ({
          label: t(`train.results.${figure}`, { count: summary[figure] }),
          value: showNumber(summary[figure]),
        }))}
      />
      {summary.gains.slice(0, mostGains).map((gain) => (
        <GainRow key={gain.exerciseId} gain={gain} />
      ))}
    </>
  );
}
