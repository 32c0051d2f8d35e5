import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MEALS, slotAt, weekdayOf, weekStartOf } from '#domain';
import { Button } from '@/components/Button';
import { DayGrid } from '@/components/DayGrid';
import { ListRow } from '@/components/ListRow';
import { Picture } from '@/components/Picture';
import { Segments } from '@/components/Segments';
import { Sheet } from '@/components/Sheet';
import { useMealLibrary, useMealWeek } from '@/hooks/useMealWeek';
import { useAddToPlan } from '@/hooks/useMealWeekEdits';
import { useToday } from '@/hooks/useProfile';
import { showDate } from '@/i18n/format';
import { pictureUrl } from '@/services/api/mediaUrl';
import { showServings } from '../amounts';
import { ConflictNotice } from '../ConflictNotice';
import type { RecipeProps } from '../RecipeGate';

const WEEKS_OFFERED = 3;

interface Props extends RecipeProps {
  servings: number;
  onClose: () => void;
}

export function AddToPlanSheet({ recipe, servings, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const addToPlan = useAddToPlan();
  const { recipes } = useMealLibrary();
  const [date, setDate] = useState(today);
  const [meal, setMeal] = useState(recipe.mealType);
  const slot = slotAt(useMealWeek(date).slots, { day: weekdayOf(date), meal });
  const planned = slot && recipes.get(slot.recipeId);
  const effect = planned?.id === recipe.id ? 'already' : 'replaces';

  function add(): void {
    onClose();
    void addToPlan({ recipeId: recipe.id, date, meal, servings });
  }

  return (
    <Sheet title={t('recipes.plan.open')} onClose={onClose}>
      <DayGrid
        label={t('recipes.plan.day')}
        firstMonday={weekStartOf(today)}
        weekCount={WEEKS_OFFERED}
        today={today}
        from={date}
        to={date}
        onPick={setDate}
      />
      <Segments
        label={t('recipes.plan.meal')}
        options={MEALS}
        labelOf={(option) => t(`words.meal.${option}`)}
        value={meal}
        onChange={setMeal}
      />
      <ListRow
        leading={<Picture size={60} source={pictureUrl(planned?.imageKey ?? null, 'small')} />}
        overline={[showDate(date, 'short'), planned && t(`recipes.plan.${effect}`)]
          .filter(Boolean)
          .join(' · ')}
        title={planned?.title ?? t('recipes.plan.free')}
      />
      <ConflictNotice recipe={recipe} />
      <Button label={t('recipes.plan.confirm', { amount: showServings(servings) })} onPress={add} />
    </Sheet>
  );
}
