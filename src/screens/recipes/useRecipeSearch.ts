import type { Listed, Recipe } from '#domain';
import { useMealLibrary } from '@/hooks/useMealWeek';
import { useSearch } from '@/hooks/useSearch';

function textsOf({ title, cuisine, ingredients }: Recipe): string[] {
  return [title, cuisine, ...ingredients.map(({ name }) => name)];
}

/** The library and the planner share one index. */
export function useRecipeSearch(query: string): readonly Listed<Recipe>[] {
  return useSearch(useMealLibrary().offered, query, textsOf);
}
