import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import type { Listed, Recipe } from '#domain';
import { useContent } from '@/hooks/useContent';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { LockedScreen } from '../train/LockedScreen';

export interface RecipeProps {
  recipe: Listed<Recipe>;
}

/** Shows `Content` for the route's recipe, if there is one and the member may open it. */
export function RecipeGate({ Content }: { Content: ComponentType<RecipeProps> }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipe = useContent('recipes').byId.get(id);
  if (!recipe) return <NotFoundScreen />;
  return recipe.locked ? <LockedScreen /> : <Content key={id} recipe={recipe} />;
}
