import {
  boundedNumber,
  mealSlotSchema,
  PORTION,
  SERVINGS,
  servingsEaten,
  WEEK_PLACES,
} from '#domain';

const MOST_LEFTOVERS =
  servingsEaten({ servings: SERVINGS.max, portion: PORTION.max }) * WEEK_PLACES.length;

/** How much of a recipe is cooked at once. */
export interface Batch {
  servings: number;
  /** The size of the member's own plate. */
  portion: number;
  /** Extra servings, for later meals. */
  leftovers: number;
}

export type BatchParams = Partial<Record<keyof Batch, string>>;

const leftoversSchema = boundedNumber(0, MOST_LEFTOVERS).multipleOf(PORTION.step);

/** Reads a link's batch. Whatever is missing or impossible gives way to a normal household meal. */
export function readBatch(params: BatchParams, householdSize: number): Batch {
  const { servings, portion } = mealSlotSchema.shape;
  return {
    servings: servings.catch(householdSize).parse(Number(params.servings)),
    portion: portion.catch(1).parse(Number(params.portion)),
    leftovers: leftoversSchema.catch(0).parse(Number(params.leftovers)),
  };
}

export function servingsIn(batch: Batch): number {
  return servingsEaten(batch) + batch.leftovers;
}
