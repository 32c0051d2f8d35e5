import { isBackFromBreak, type PlanDay } from '#domain';
import { useToday } from '@/hooks/useProfile';
import { useTrainingHistory } from '@/hooks/useTraining';
import { t } from '@/i18n';

/** The note for the day that is due. After a break, its own may ask for too much. */
export function useDayNote(day: PlanDay | undefined): string {
  const isBack = isBackFromBreak(useTrainingHistory().trainedOn, useToday());
  return isBack ? t('today.welcomeBack') : (day?.note ?? '');
}
