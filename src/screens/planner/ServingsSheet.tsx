import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dayTotals, PORTION, SERVINGS, servingsToCook, withFraction } from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MacroColumns } from '@/components/MacroColumns';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { useNutritionTargets } from '@/hooks/useMealWeek';
import { useToday } from '@/hooks/useProfile';
import { plannedMealAt } from '../eat/plannedMeal';
import { showPlace, showWeekday } from '../eat/wording';
import type { SlotSheetProps } from './usePlanner';

export function ServingsSheet({ place, planner, onClose }: SlotSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const targets = useNutritionTargets();
  const today = useToday();
  const { week, state } = planner;
  const planned = plannedMealAt(place, week, state);
  if (!planned) return null;

  const { slot, title, laterServings, cookedOn } = planned;
  const isCooked = cookedOn !== null && cookedOn < today;
  const cookingNote = slot.leftoverOf
    ? t(isCooked ? 'eat.planner.cookedAlready' : 'eat.planner.cookedEarlier', {
        place: showPlace(week.weekStart, slot.leftoverOf),
      })
    : t(laterServings > 0 ? 'eat.planner.toCookWithLeftovers' : 'eat.planner.toCook', {
        amount: withFraction(servingsToCook(slot, week.slots)),
      });
  return (
    <Sheet title={title} onClose={onClose}>
      <Stepper
        label={t('eat.planner.servings')}
        hint={t('eat.planner.servingsHint')}
        value={slot.servings}
        {...SERVINGS}
        onChange={(servings) => planner.setServings(place, servings)}
      />
      <Stepper
        label={t('eat.planner.portion')}
        hint={t('eat.planner.portionHint')}
        value={slot.portion}
        {...PORTION}
        show={withFraction}
        onChange={(portion) => planner.setPortion(place, portion)}
      />
      <Text variant="small" tone={isCooked ? 'warning' : 'soft'}>
        {cookingNote}
      </Text>
      {slot.leftoverOf && (
        <Button
          kind="secondary"
          compact
          label={t('eat.planner.cookFresh')}
          onPress={() => planner.cookAfresh(place)}
        />
      )}
      <Card inset>
        <Text variant="smallStrong">
          {t('eat.planner.dayTotals', { day: showWeekday(week.weekStart, place.day) })}
        </Text>
        <MacroColumns values={dayTotals(week.slots, place.day, state.library)} targets={targets} />
      </Card>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
