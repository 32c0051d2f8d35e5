import { attempt } from '@/hooks/useAction';
import { useRecord } from '@/hooks/useRecords';
import { deleteRecord, saveRecord } from '@/stores/records';

export function useIsFavourite(recipeId: string): boolean {
  return useRecord('favouriteRecipe', recipeId) !== undefined;
}

export function setFavourite(recipeId: string, isFavourite: boolean): Promise<boolean> {
  return attempt(() =>
    isFavourite
      ? saveRecord('favouriteRecipe', recipeId, { recipeId })
      : deleteRecord('favouriteRecipe', recipeId),
  );
}
