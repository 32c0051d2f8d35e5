import { router } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { type CalendarDate, dayTotals, MEALS, weekdayOf } from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MacroColumns } from '@/components/MacroColumns';
import { Section } from '@/components/Section';
import { mealWeekOf, useMealState, useNutritionTargets } from '@/hooks/useMealWeek';
import { useToday } from '@/hooks/useProfile';
import { loadShoppingRecords, recordsOf } from '@/stores/records';
import { PlannedDishRow } from '../eat/DishRow';
import { openPlanner, openShoppingList } from '../eat/links';
import { plannedMealAt } from '../eat/plannedMeal';
import { RuledOutNotice } from '../eat/RuledOutNotice';
import { weekToShop } from '../shopping/weekList';
import { ForTonight } from './ForTonight';

async function openListToShop(today: CalendarDate): Promise<void> {
  await loadShoppingRecords();
  openShoppingList(weekToShop(recordsOf('shoppingList').all(), today));
}

export function MealsToday(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // Today catches up behind the planner, whose next tap can then interrupt it.
  const state = useDeferredValue(useMealState());
  const targets = useNutritionTargets();
  const week = mealWeekOf(today, state);
  const day = weekdayOf(today);
  return (
    <Section
      title={t('eat.today.title')}
      action={{ label: t('eat.today.week'), onPress: () => router.navigate('/eat') }}
    >
      <RuledOutNotice week={week} />
      <Card>
        {MEALS.map((meal) => (
          <PlannedDishRow
            key={meal}
            meal={meal}
            planned={plannedMealAt({ day, meal }, week, state)}
            onAdd={() => openPlanner(today, meal)}
          />
        ))}
        <Card inset>
          <MacroColumns values={dayTotals(week.slots, day, state.library)} targets={targets} />
        </Card>
        <ForTonight today={today} state={state} />
        <Button
          kind="secondary"
          compact
          glyph={ShoppingBasket}
          label={t('eat.shoppingList')}
          onPress={() => void openListToShop(today)}
        />
      </Card>
    </Section>
  );
}
