import Feather from 'lucide-react-native/icons/feather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  orderedPlanDays,
  type Plan,
  planDayKey,
  planPhaseOf,
  type PlanProgress,
  planWeekOf,
} from '#domain';
import { Column, Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useContent } from '@/hooks/useContent';
import { useWorkoutFitter } from '@/hooks/useTraining';
import { DownloadButton } from '../../downloads/DownloadButton';
import { CoachNote } from '../CoachNote';
import { PlanDayEntry } from './PlanDayEntry';

interface Props {
  plan: Plan;
  progress: PlanProgress | null;
  week: number;
}

export function WeekDays({ plan, progress, week }: Props): ReactElement {
  const { t } = useTranslation();
  const { byId } = useContent('workouts');
  const fit = useWorkoutFitter();
  const planWeek = planWeekOf(plan, week);
  const phase = planPhaseOf(plan, week);
  const title = t('train.plan.week', { week });
  const days = (progress?.days ?? orderedPlanDays(plan))
    .filter((day) => day.week === week)
    .map((day) => {
      const written = byId.get(day.workoutId ?? '');
      return { day, workout: written ? fit(written, { week: planWeek }) : null };
    });

  return (
    <Section title={phase ? `${title} · ${phase.title}` : title}>
      {!!phase?.summary && (
        <Text variant="small" tone="soft">
          {phase.summary}
        </Text>
      )}
      <CoachNote note={planWeek.note} />
      {planWeek.lighter && (
        <Row>
          <Tag status glyph={Feather} label={t('train.lighterWeek')} />
        </Row>
      )}
      <Column>
        {days.map(({ day, workout }) => (
          <PlanDayEntry key={planDayKey(day)} plan={plan} day={day} workout={workout} />
        ))}
      </Column>
      <DownloadButton
        id={`${plan.id}-week-${week}`}
        title={`${plan.title} · ${title}`}
        workouts={days.flatMap(({ workout }) => workout ?? [])}
      />
    </Section>
  );
}
