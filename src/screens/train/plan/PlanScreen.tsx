import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanProgress } from '#domain';
import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useContent } from '@/hooks/useContent';
import { usePlanProgress } from '@/hooks/useTraining';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { LockedScreen } from '../LockedScreen';
import { PlanFooter, StandingCard } from './PlanControls';
import { PlanFacts, PlanPosters } from './PlanOverview';
import { PlanResults, usePlanSummary } from './PlanResults';
import { useIsWeekLocked } from './usePlanActions';
import { WeekDays } from './WeekDays';
import { WeekPicker } from './WeekPicker';

const MOST_GAINS = 6;

function Results({ progress }: { progress: PlanProgress }): ReactElement | null {
  const { t } = useTranslation();
  const summary = usePlanSummary(progress);
  if (summary.workouts === 0) return null;
  return (
    <Section title={t(progress.current ? 'train.results.soFar' : 'train.results.gained')}>
      <PlanResults summary={summary} mostGains={MOST_GAINS} />
      {summary.gains.length > 0 && (
        <Text variant="small" tone="faint">
          {t('train.results.method')}
        </Text>
      )}
    </Section>
  );
}

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; week?: string }>();
  const plan = useContent('plans').byId.get(params.id);
  const progress = usePlanProgress();
  const isWeekLocked = useIsWeekLocked();
  const [pickedWeek, setPickedWeek] = useState<number>();
  const own = progress?.plan.id === params.id ? progress : null;
  if (!plan || (plan.withdrawn && !own)) return <NotFoundScreen />;

  const linkedWeek = plan.days.find(({ week }) => String(week) === params.week)?.week;
  const ownWeek = own && !isWeekLocked(own.currentWeek) ? own.currentWeek : 1;
  const week = pickedWeek ?? linkedWeek ?? ownWeek;
  if (isWeekLocked(week)) return <LockedScreen />;

  return (
    <Screen
      backTo="/train"
      title={plan.title}
      overline={own ? t(`train.plan.status.${own.status}`) : undefined}
      footer={<PlanFooter plan={plan} />}
    >
      {own ? (
        <StandingCard progress={own} />
      ) : (
        <>
          <PlanPosters plan={plan} />
          <Text tone="soft">{plan.summary}</Text>
          <PlanFacts plan={plan} />
        </>
      )}
      <Section title={t('train.plan.weeksLabel')}>
        <WeekPicker plan={plan} progress={own} chosenWeek={week} onChoose={setPickedWeek} />
      </Section>
      <AfterFirstPaint>
        <WeekDays plan={plan} progress={own} week={week} />
        {own && <Results progress={own} />}
      </AfterFirstPaint>
    </Screen>
  );
}
