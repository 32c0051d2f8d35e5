import {
  type MemberMoment,
  newEnrollment,
  pauseEvent,
  type Plan,
  type PlanEvent,
  type PlanProgress,
  PREVIEW_WEEKS,
  restDoneEvent,
  resumeEvent,
} from '#domain';
import { showToast } from '@/components/toast';
import { useFullAccess } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { usePlanProgress } from '@/hooks/useTraining';
import { t } from '@/i18n';
import { newId } from '@/services/ids';
import { askToConfirm } from '@/stores/confirmation';
import { recordsOf, saveRecord } from '@/stores/records';

interface PlanActions {
  /** Starts, restarts or switches plan, asking first if one is under way. True once it is saved. */
  start: (plan: Plan) => Promise<boolean>;
  pause: () => void;
  resume: () => void;
  finishRest: () => void;
}

type EventBuilder = (progress: PlanProgress, moment: MemberMoment) => PlanEvent | null;

function momentIn(timeZone: string): MemberMoment {
  return { now: Date.now(), timeZone };
}

async function mayLeave(progress: PlanProgress | null, next: Plan): Promise<boolean> {
  if (!progress || progress.status === 'completed') return true;
  const question = progress.plan.id === next.id ? 'restart' : 'switch';
  const names = { next: next.title, current: progress.plan.title, week: progress.currentWeek };
  return askToConfirm({
    title: t(`train.plan.${question}Title`, names),
    message: t(`train.plan.${question}Message`, names),
    confirmLabel: t(`train.plan.${question}Confirm`),
  });
}

export function usePlanActions(): PlanActions {
  const { timeZone } = useProfile();
  const progress = usePlanProgress();
  const { run } = useAction();

  async function start(plan: Plan): Promise<boolean> {
    if (!(await mayLeave(progress, plan))) return false;
    const enrollment = newEnrollment(plan.id, recordsOf('enrollment').all(), momentIn(timeZone));
    return run(() => saveRecord('enrollment', newId(), enrollment));
  }

  async function record(build: EventBuilder, message?: string): Promise<void> {
    const event = progress && build(progress, momentIn(timeZone));
    const saved = event && (await run(() => saveRecord('planEvent', newId(), event)));
    if (saved && message) showToast(message);
  }

  return {
    start,
    pause: () => void record(pauseEvent, t('train.plan.paused')),
    resume: () => void record(resumeEvent),
    finishRest: () => void record(restDoneEvent),
  };
}

export function useIsWeekLocked(): (week: number) => boolean {
  const fullAccess = useFullAccess();
  return (week) => !fullAccess && week > PREVIEW_WEEKS;
}
