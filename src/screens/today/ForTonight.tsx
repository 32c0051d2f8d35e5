import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, type CalendarDate, MEALS, type MealState, weekdayOf } from '#domain';
import { mealWeekOf } from '@/hooks/useMealWeek';
import { whenIdle } from '@/services/idle';
import { DishRow } from '../eat/DishRow';
import { openRecipe } from '../eat/links';
import { plannedMealAt } from '../eat/plannedMeal';

/** Tomorrow's dishes that are made the night before. */
export function ForTonight({ today, state }: { today: CalendarDate; state: MealState }): ReactNode {
  const { t } = useTranslation();
  const [hasBeenIdle, setHasBeenIdle] = useState(false);
  const tomorrow = addDays(today, 1);
  const day = weekdayOf(tomorrow);
  // Monday's meals need next week fitted, which would hold up the launch.
  const isWaiting = day === 1 && !hasBeenIdle;
  useEffect(() => (isWaiting ? whenIdle(() => setHasBeenIdle(true)) : undefined), [isWaiting]);
  if (isWaiting) return null;

  const week = mealWeekOf(tomorrow, state);
  return MEALS.flatMap((meal) => plannedMealAt({ day, meal }, week, state) ?? [])
    .filter(({ isAhead }) => isAhead)
    .map((planned) => (
      <DishRow
        key={planned.slot.meal}
        overline={t('eat.today.tonight')}
        recipe={planned.recipe}
        title={planned.title}
        portion={planned.slot.portion}
        tags={[planned.batchNote]}
        warning={planned.warning}
        onPress={() => openRecipe(planned)}
      />
    ));
}
