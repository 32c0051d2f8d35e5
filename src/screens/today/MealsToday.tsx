import { router } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { dayTotals, MEALS, weekdayOf } from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MacroColumns } from '@/components/MacroColumns';
import { Section } from '@/components/Section';
import { mealWeekOf, useMealState, useNutritionTargets } from '@/hooks/useMealWeek';
import { useToday } from '@/hooks/useProfile';
import { PlannedDishRow } from '../eat/DishRow';
import { openPlanner, openShoppingList } from '../eat/links';
import { plannedMealAt } from '../eat/plannedMeal';

export function MealsToday(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // Today stays mounted behind the planner, whose taps should not wait for it.
  const state = useDeferredValue(useMealState());
  const targets = useNutritionTargets();
  const week = mealWeekOf(today, state);
  const day = weekdayOf(today);
  return (
    <Section
      title={t('eat.today.title')}
      action={{ label: t('eat.today.week'), onPress: () => router.navigate('/eat') }}
    >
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
        <Button
          kind="secondary"
          compact
          glyph={ShoppingBasket}
          label={t('eat.shoppingList')}
          onPress={() => openShoppingList(week.weekStart)}
        />
      </Card>
    </Section>
  );
}
