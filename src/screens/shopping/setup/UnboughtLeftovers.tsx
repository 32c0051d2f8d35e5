import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  cookedFrom,
  leftoversCookedBefore,
  type ListRange,
  type ResolvedWeek,
  weekdayOf,
} from '#domain';
import { Banner } from '@/components/Banner';
import { useMealLibrary } from '@/hooks/useMealWeek';
import { saveWeekSlots } from '@/hooks/useMealWeekEdits';
import { showList, showPlace } from '../../eat/wording';

interface Props {
  range: ListRange;
  /** The range's first week. */
  week: ResolvedWeek;
  /** False for a plan that the member doesn't follow yet. */
  canEdit?: boolean;
}

/** Names the meals that a list leaves out because they were to be cooked before it starts. */
export function UnboughtLeftovers({ range, week, canEdit = true }: Props): ReactElement | null {
  const { t } = useTranslation();
  const library = useMealLibrary();
  const meals = leftoversCookedBefore(range, week).map((slot) => showPlace(week.weekStart, slot));
  if (meals.length === 0) return null;

  function cookAfresh(): void {
    const slots = cookedFrom(weekdayOf(range.from), week.slots, library);
    void saveWeekSlots(week, slots, t('shopping.setup.cookedAfresh'));
  }

  return (
    <Banner
      tone="soft"
      message={t('shopping.setup.unbought', { meals: showList(meals) })}
      action={canEdit ? { label: t('shopping.setup.cookAfresh'), onPress: cookAfresh } : undefined}
    />
  );
}
