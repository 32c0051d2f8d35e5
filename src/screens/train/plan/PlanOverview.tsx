import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EnrollmentStatus, Plan, PlanProgress, Profile } from '#domain';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import { useExerciseLibrary, useWorkoutFitter } from '@/hooks/useTraining';
import { PosterStrip } from '../PosterStrip';
import { showPlanDay } from '../wording';

export const STATUS_TONES = {
  active: 'action',
  paused: 'warning',
  completed: 'done',
} satisfies Record<EnrollmentStatus, Tone>;

/** Three different movements from the first week, as this member would do them. */
export function PlanPosters({
  plan,
  unsavedProfile,
}: {
  plan: Plan;
  unsavedProfile?: Profile;
}): ReactElement {
  const { byId } = useContent('workouts');
  const fit = useWorkoutFitter(unsavedProfile);
  const library = useExerciseLibrary();
  const workouts = plan.days
    .filter(({ week }) => week === 1)
    .flatMap(({ workoutId }) => byId.get(workoutId ?? '') ?? [])
    .map((workout) => fit(workout).blocks.filter(({ kind }) => kind === 'main'));
  const openersFirst = [...workouts.flatMap((blocks) => blocks.slice(0, 1)), ...workouts.flat()];
  const patterns = openersFirst.map(({ exerciseId }) => library.byId.get(exerciseId)?.pattern);
  const unalike = openersFirst.filter((_, index) => patterns.indexOf(patterns[index]) === index);
  return <PosterStrip count={3} blocks={unalike} />;
}

export function PlanFacts({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const workouts = plan.days.filter(({ isRest }) => !isRest).length;
  return (
    <Row wrap gap={6}>
      <Tag label={t('train.plan.weeks', { count: plan.weeks })} />
      <Tag label={t('train.workoutCount', { count: workouts })} />
      <Tag label={t('train.plan.everyLevel')} />
    </Row>
  );
}

export function PlanStanding({ progress }: { progress: PlanProgress }): ReactElement {
  const { t } = useTranslation();
  const { current, daysDone, days, status } = progress;
  return (
    <Column>
      <Row spread wrap>
        <Text variant="row">{current ? showPlanDay(current) : t('train.plan.everyDayDone')}</Text>
        <Text variant="small" tone="soft">
          {t('train.plan.daysDone', { done: daysDone, days: days.length })}
        </Text>
      </Row>
      <ProgressBar share={daysDone / days.length} tone={STATUS_TONES[status]} height={6} />
    </Column>
  );
}
