import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Scale from 'lucide-react-native/icons/scale';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  cookingMinutes,
  dayTotals,
  type Meal,
  MEALS,
  slotAt,
  slotsOfDay,
  WEEK_PLACES,
  weekdayOf,
  weekStartOf,
} from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { MacroColumns } from '@/components/MacroColumns';
import { goBack, Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { chosenPlanOf, useNutritionTargets } from '@/hooks/useMealWeek';
import { useToday } from '@/hooks/useProfile';
import { missesCalories } from '../eat/plannedMeal';
import { useDateParam } from '../eat/useDateParam';
import { showWeekRange } from '../eat/wording';
import { SyncNotice } from '../shell/SyncNotice';
import { DayStrip } from './DayStrip';
import { MealPicker } from './MealPicker';
import { MoveSheet } from './MoveSheet';
import { PlanOptionsSheet } from './PlanOptionsSheet';
import { ServingsSheet } from './ServingsSheet';
import { SlotCard, type SlotTask } from './SlotCard';
import { usePlanner } from './usePlanner';

const SLOT_SHEETS = { choose: MealPicker, servings: ServingsSheet, move: MoveSheet };

export function PlannerScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const chosenDate = useDateParam('date');
  // The screen and its day strip answer at once, and the day's meals follow that paint.
  const isOpen = useDeferredValue(true, false);
  const date = useDeferredValue(chosenDate);
  const { meal: mealParam } = useLocalSearchParams();
  const linkedMeal = MEALS.find((meal) => meal === mealParam);
  const targets = useNutritionTargets();
  const planner = usePlanner(weekStartOf(date));
  const [job, setJob] = useState<{ task: SlotTask; meal: Meal } | undefined>(
    linkedMeal && { task: 'choose', meal: linkedMeal },
  );
  const [showsOptions, setShowsOptions] = useState(false);

  // The servings sheet answers each step at once, and the screen behind it follows that paint.
  const lagging = useDeferredValue(planner);
  const shown = job?.task === 'servings' ? lagging : planner;
  const { week, state } = shown;
  const { slots, weekStart } = week;
  const day = weekdayOf(date);
  const plan = chosenPlanOf(date, state);
  const totals = dayTotals(slots, day, state.library);
  const minutes = cookingMinutes(slots, day, state.library);
  const isDayFull = slotsOfDay(slots, day).length === MEALS.length;
  // Days that are over stay empty unless the member turns to one, or leftovers would be of nothing.
  const firstOpenDay = weekStartOf(today) === weekStart ? Math.min(day, weekdayOf(today)) : 1;
  const hasGaps = WEEK_PLACES.some((place) => place.day >= firstOpenDay && !slotAt(slots, place));
  const backTo = `/eat?week=${weekStart}`;
  const SlotSheet = job && SLOT_SHEETS[job.task];

  function closeJob(): void {
    setJob(undefined);
    if (linkedMeal) router.setParams({ meal: undefined });
  }

  return (
    <Screen
      title={t('eat.planner.title')}
      overline={showWeekRange(weekStart)}
      backTo={backTo}
      actions={
        plan && (
          <IconButton
            glyph={Ellipsis}
            label={t('eat.plans.options')}
            onPress={() => setShowsOptions(true)}
          />
        )
      }
      pinned={
        <>
          <DayStrip
            week={week}
            chosen={chosenDate}
            onChoose={(to) => router.setParams({ date: to })}
          />
          <Card inset>
            <MacroColumns values={totals} targets={targets} />
          </Card>
        </>
      }
      footer={
        hasGaps && (
          <Button
            glyph={WandSparkles}
            label={t('eat.planner.fillGaps')}
            onPress={() => shown.fillFrom(firstOpenDay)}
          />
        )
      }
    >
      <SyncNotice />
      {week.kind !== 'none' && (
        <Text variant="small" tone="soft">
          {t(`eat.planner.hint.${week.kind}`, { title: week.title })}
        </Text>
      )}
      {targets && isDayFull && missesCalories(week, day) && (
        <Button
          kind="secondary"
          compact
          glyph={Scale}
          label={t('eat.planner.sizePortions')}
          onPress={() => shown.sizeDay(day, targets)}
        />
      )}
      {!isOpen && <Skeleton heights={MEALS.map(() => 140)} />}
      {isOpen &&
        MEALS.map((meal) => (
          <SlotCard
            key={meal}
            place={{ day, meal }}
            planner={shown}
            onTask={(task) => setJob({ task, meal })}
          />
        ))}
      <Row spread>
        <Text variant="small" tone="soft">
          {t('eat.planner.cooking', { count: minutes })}
        </Text>
        <Button kind="quiet" compact label={t('common.done')} onPress={() => goBack(backTo)} />
      </Row>
      {SlotSheet && (
        <SlotSheet place={{ day, meal: job.meal }} planner={planner} onClose={closeJob} />
      )}
      {showsOptions && plan && (
        <PlanOptionsSheet plan={plan} onClose={() => setShowsOptions(false)} />
      )}
    </Screen>
  );
}
