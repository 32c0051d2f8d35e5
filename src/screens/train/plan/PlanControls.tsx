import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan, PlanProgress } from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { usePlanProgress } from '@/hooks/useTraining';
import { openPaywall, openPlanWorkout } from '../links';
import { PlanStanding, STATUS_TONES } from './PlanOverview';
import { useIsWeekLocked, usePlanActions } from './usePlanActions';

/** Starts the plan, and then shows its first day. */
function useBegin(plan: Plan): () => void {
  const { start } = usePlanActions();
  return () => void start(plan).then((saved) => saved && router.dismissTo('/'));
}

export function StandingCard({ progress }: { progress: PlanProgress }): ReactElement {
  const { t } = useTranslation();
  const { pause } = usePlanActions();
  const restart = useBegin(progress.plan);
  const minor = { grow: true, compact: true, kind: 'secondary' } as const;
  return (
    <Card edge={STATUS_TONES[progress.status]}>
      <PlanStanding progress={progress} />
      {progress.current && (
        <Row>
          {progress.status === 'active' && (
            <Button {...minor} glyph={Pause} label={t('train.plan.pause')} onPress={pause} />
          )}
          <Button {...minor} glyph={RotateCcw} label={t('train.plan.restart')} onPress={restart} />
        </Row>
      )}
    </Card>
  );
}

/** The one thing to do next with this plan. */
export function PlanFooter({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const progress = usePlanProgress();
  const isWeekLocked = useIsWeekLocked();
  const { resume, finishRest } = usePlanActions();
  const begin = useBegin(plan);
  const isOwn = progress?.plan.id === plan.id;
  const day = progress?.current;

  if (!day)
    return <Button label={t(isOwn ? 'train.plan.again' : 'train.plan.start')} onPress={begin} />;
  if (!isOwn) return <Button label={t('train.plan.switch')} onPress={begin} />;
  if (progress.status === 'paused')
    return <Button glyph={Play} label={t('today.resumePlan')} onPress={resume} />;
  if (isWeekLocked(day.week))
    return <Button label={t('today.unlock', { week: day.week })} onPress={openPaywall} />;
  if (day.isRest) return <Button label={t('today.restDone')} onPress={finishRest} />;
  return <Button label={t('train.plan.nextWorkout')} onPress={() => openPlanWorkout(plan, day)} />;
}
