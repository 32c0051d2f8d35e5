import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type PlanProgress, suggestPlan } from '#domain';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useContent } from '@/hooks/useContent';
import { useProfile } from '@/hooks/useProfile';
import { CoachNote } from '../../train/CoachNote';
import { openPlan } from '../../train/links';
import { PlanFacts, PlanPosters } from '../../train/plan/PlanOverview';
import { PlanResults, usePlanSummary } from '../../train/plan/PlanResults';
import { usePlanActions } from '../../train/plan/usePlanActions';
import { Headline } from './MainCard';

const MOST_GAINS = 3;

export function BeforeAPlan(): ReactElement {
  const { t } = useTranslation();
  const { start } = usePlanActions();
  const suggestion = suggestPlan(useProfile(), useContent('plans').items);
  if (!suggestion) {
    return (
      <>
        <Text tone="soft">{t('today.noPlans')}</Text>
        <Button label={t('today.browse')} onPress={() => router.navigate('/train')} />
      </>
    );
  }

  const { plan, reason } = suggestion;
  return (
    <>
      <Headline
        overline={t('train.plan.suggested')}
        title={plan.title}
        detail={t(`onboarding.reason.${reason}`)}
        onPress={() => openPlan(plan)}
      >
        <PlanPosters plan={plan} />
        <PlanFacts plan={plan} />
      </Headline>
      <Button label={t('train.plan.start')} onPress={() => void start(plan)} />
    </>
  );
}

export function AfterAPlan({ progress }: { progress: PlanProgress }): ReactElement {
  const { t } = useTranslation();
  const { start } = usePlanActions();
  const summary = usePlanSummary(progress);
  const { plan } = progress;
  const { nextPlan, nextLevel } = summary;
  const advice = [
    nextPlan ? t('today.nextPlan', { title: nextPlan.title }) : t('today.samePlan'),
    nextLevel && t('today.nextLevel', { level: t(`words.level.${nextLevel}`) }),
  ];
  return (
    <>
      <Headline
        glyph={Trophy}
        tone="done"
        overline={t('today.completed')}
        title={plan.title}
        detail={t('today.completedIn', { weeks: plan.weeks, count: summary.calendarDays })}
        onPress={() => openPlan(plan)}
      />
      <PlanResults summary={summary} mostGains={MOST_GAINS} />
      <CoachNote note={advice.filter(Boolean).join(' ')} />
      {nextPlan && (
        <Button
          label={t('today.startNamed', { title: nextPlan.title })}
          onPress={() => void start(nextPlan)}
        />
      )}
      <Button
        kind={nextPlan ? 'quiet' : 'primary'}
        compact
        label={t('train.plan.again')}
        onPress={() => void start(plan)}
      />
    </>
  );
}
