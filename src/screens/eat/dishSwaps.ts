import type { SlotChange } from '#domain';

export interface DishSwap extends SlotChange {
  key: string;
  /** The days on which it is that meal, without the leftovers eaten at another. */
  days: number[];
}

/** One entry for each dish that fitting replaced, however many slots it fills. */
export function dishSwapsOf(changes: readonly SlotChange[]): DishSwap[] {
  const swaps = new Map<string, DishSwap>();
  for (const change of changes) {
    const key = `${change.fromRecipeId} ${change.toRecipeId}`;
    const swap = swaps.get(key) ?? { ...change, key, days: [] };
    if (swap.meal === change.meal) swap.days.push(change.day);
    swaps.set(key, swap);
  }
  return [...swaps.values()];
}
