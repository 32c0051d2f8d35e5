import { fittingTargets, type Eater } from '../eater';
import { inWeekOrder, relinkLeftovers, slotAt } from '../leftovers';
import type { MealLibrary } from '../library';
import type { SlotPlace } from '../mealPlan';
import type { FittedWeek } from '../records';
import { sizePortions } from './portions';

/**
 * Takes a fresh fit from `fromDay` on. What the held week cooked before then stays, with its
 * leftovers, and nothing else is taken to be in the fridge.
 */
export function refitFrom(
  fromDay: number,
  { held, fresh }: { held: FittedWeek; fresh: FittedWeek },
  eater: Eater,
  library: MealLibrary,
): FittedWeek {
  const cooked = held.slots.filter((slot) => (slot.leftoverOf ?? slot).day < fromDay);
  const isOpen = (place: SlotPlace): boolean => place.day >= fromDay && !slotAt(cooked, place);
  const toCook = relinkLeftovers(fresh.slots.filter(isOpen), library);
  const targets = fittingTargets(eater);
  return {
    ...fresh,
    slots: targets
      ? sizePortions(toCook, targets, library, cooked)
      : inWeekOrder([...cooked, ...toCook]),
    changes: inWeekOrder([
      ...held.changes.filter((change) => !isOpen(change)),
      ...fresh.changes.filter(isOpen),
    ]),
  };
}
