import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { scaledIngredients } from '#domain';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { servingsIn } from './batch';
import { AddToPlanSheet } from './detail/AddToPlanSheet';
import { Allergens } from './detail/Allergens';
import { BatchControls } from './detail/BatchControls';
import { Leftovers } from './detail/Leftovers';
import { Method } from './detail/Method';
import { RecipeSummary } from './detail/RecipeSummary';
import { IngredientList } from './IngredientList';
import { RecipeGate, type RecipeProps } from './RecipeGate';
import { setFavourite, useIsFavourite } from './useFavourites';
import { useLinkedBatch } from './useLinkedBatch';

function FavouriteButton({ recipeId }: { recipeId: string }): ReactElement {
  const { t } = useTranslation();
  const isFavourite = useIsFavourite(recipeId);
  return (
    <IconButton
      glyph={Heart}
      filled={isFavourite}
      tone={isFavourite ? 'action' : 'text'}
      label={t(isFavourite ? 'recipes.removeFavourite' : 'recipes.addFavourite')}
      onPress={() => void setFavourite(recipeId, !isFavourite)}
    />
  );
}

function RecipeDetail({ recipe }: RecipeProps): ReactElement {
  const { t } = useTranslation();
  const planned = useLinkedBatch();
  const [batch, setBatch] = useState(planned);
  const [planning, setPlanning] = useState(false);

  function startCooking(): void {
    router.push({ pathname: '/recipes/[id]/cook', params: { id: recipe.id, ...batch } });
  }

  return (
    <Screen
      backTo="/recipes"
      overline={[t(`words.meal.${recipe.mealType}`), recipe.cuisine].filter(Boolean).join(' · ')}
      actions={<FavouriteButton recipeId={recipe.id} />}
      footer={
        <Row>
          {!recipe.withdrawn && (
            <Button
              grow
              kind="secondary"
              label={t('recipes.plan.open')}
              onPress={() => setPlanning(true)}
            />
          )}
          <Button grow label={t('recipes.cook.start')} onPress={startCooking} />
        </Row>
      }
    >
      <RecipeSummary recipe={recipe} />
      <Section title={t('recipes.detail.ingredients')}>
        <BatchControls
          baseServings={recipe.baseServings}
          planned={planned}
          batch={batch}
          onChange={setBatch}
        />
        <IngredientList ingredients={scaledIngredients(recipe, servingsIn(batch))} />
      </Section>
      <Method steps={recipe.steps} />
      {recipe.keepsDays > 0 && (
        <Leftovers keepsDays={recipe.keepsDays} servings={batch.leftovers} />
      )}
      <Allergens allergens={recipe.allergens} />
      {planning && (
        <AddToPlanSheet
          recipe={recipe}
          servings={batch.servings}
          onClose={() => setPlanning(false)}
        />
      )}
    </Screen>
  );
}

export function RecipeDetailScreen(): ReactElement {
  return <RecipeGate Content={RecipeDetail} />;
}
