import { useTranslation } from 'react-i18next';
import {
  type CalendarDate,
  cookFresh,
  type DailyTargets,
  dayWithin,
  fillGaps,
  leftoversOf,
  type MealSlot,
  type MealState,
  moveSlot,
  placeLeftovers,
  placeRecipe,
  removeSlot,
  type ResolvedWeek,
  setSlotPortion,
  setSlotServings,
  sizePortions,
  slotAt,
  type SlotPlace,
  slotsOfDay,
} from '#domain';
import { showToast } from '@/components/toast';
import { mealWeekOf, useMealState } from '@/hooks/useMealWeek';
import { saveWeekSlots } from '@/hooks/useMealWeekEdits';
import { showPlace, showWeekday } from '../eat/wording';

/** A week, and every edit to it. Each is saved as it is made. */
export interface Planner {
  week: ResolvedWeek;
  state: MealState;
  choose: (place: SlotPlace, recipeId: string, withLeftovers: boolean) => void;
  eatLeftovers: (place: SlotPlace, source: SlotPlace) => void;
  cookAfresh: (place: SlotPlace) => void;
  move: (from: SlotPlace, to: SlotPlace) => void;
  remove: (place: SlotPlace) => void;
  setServings: (place: SlotPlace, servings: number) => void;
  setPortion: (place: SlotPlace, portion: number) => void;
  sizeDay: (day: number, targets: DailyTargets) => void;
  fillFrom: (day: number) => void;
}

export interface SlotSheetProps {
  place: SlotPlace;
  planner: Planner;
  onClose: () => void;
}

export function usePlanner(date: CalendarDate): Planner {
  const { t } = useTranslation();
  const state = useMealState();
  const week = mealWeekOf(date, state);
  const { slots, weekStart } = week;
  const { library, eater } = state;
  const { householdSize } = eater;
  const save = (next: MealSlot[], message?: string): void =>
    void saveWeekSlots(week, next, message);
  const plannedMessage = (place: SlotPlace): string =>
    t(slotAt(slots, place) ? 'eat.planner.swapped' : 'eat.planner.added', {
      place: showPlace(weekStart, place),
    });

  function remove(place: SlotPlace): void {
    const meal = t(`words.meal.${place.meal}`);
    const [heir] = leftoversOf(slots, place);
    const message = heir
      ? t('eat.planner.removedBatch', { meal, day: showWeekday(weekStart, heir.day) })
      : t('eat.planner.removed', { meal });
    save(removeSlot(slots, place, library), message);
  }

  function sizeDay(day: number, targets: DailyTargets): void {
    const otherDays = slots.filter((slot) => slot.day !== day);
    const sized = sizePortions(slotsOfDay(slots, day), targets, library, otherDays);
    if (sized.every((slot) => slot.portion === slotAt(slots, slot)?.portion)) {
      return showToast(t('eat.planner.alreadySized'), { tone: 'soft' });
    }
    save(sized, t('eat.planner.sized', { day: showWeekday(weekStart, day) }));
  }

  function fillFrom(fromDay: number): void {
    const filled = fillGaps(slots, eater, library, { seed: week.mealPlanId ?? weekStart, fromDay });
    const count = filled.length - slots.length;
    if (count === 0) return showToast(t('eat.planner.nothingToFill'), { tone: 'soft' });
    save(filled, t('eat.planner.filled', { count }));
  }

  return {
    ...{ week, state, remove, sizeDay, fillFrom },
    choose: (place, recipeId, withLeftovers) =>
      save(
        placeRecipe(slots, place, { recipeId, householdSize, withLeftovers }, library),
        plannedMessage(place),
      ),
    eatLeftovers: (place, source) =>
      save(placeLeftovers(slots, place, { source, householdSize }, library), plannedMessage(place)),
    cookAfresh: (place) => save(cookFresh(slots, place)),
    move: (from, to) =>
      save(
        moveSlot(slots, from, to, library, dayWithin(weekStart, state.today)),
        t('eat.planner.moved', { place: showPlace(weekStart, to) }),
      ),
    setServings: (place, servings) => save(setSlotServings(slots, place, servings)),
    setPortion: (place, portion) => save(setSlotPortion(slots, place, portion)),
  };
}
