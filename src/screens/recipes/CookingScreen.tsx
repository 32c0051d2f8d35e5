import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { scaledIngredients } from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { goBack, listPadding, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { showServings, showStep } from './amounts';
import { servingsIn } from './batch';
import { ConflictNotice } from './ConflictNotice';
import { namedIngredients } from './cook/namedIngredients';
import { Leftovers } from './detail/Leftovers';
import { IngredientList } from './IngredientList';
import { RecipeGate, type RecipeProps } from './RecipeGate';
import { useLinkedBatch } from './useLinkedBatch';

function Cooking({ recipe }: RecipeProps): ReactElement {
  useScreenAwake();
  const { t } = useTranslation();
  const batch = useLinkedBatch();
  const servings = servingsIn(batch);
  // Page 0 lists the ingredients, and each later page is a step.
  const [page, setPage] = useState(0);
  const total = recipe.steps.length;
  const step = recipe.steps[page - 1];
  const ingredients = scaledIngredients(recipe, servings);
  const needed = step ? namedIngredients(step, ingredients) : ingredients;
  const recipePath = `/recipes/${recipe.id}`;
  const isLast = page >= total;

  return (
    <Screen
      scroll={false}
      title={recipe.title}
      overline={showServings(servings)}
      backTo={recipePath}
      pinned={<ProgressBar share={page / total} />}
      footer={
        <Row>
          <Button
            grow
            kind="secondary"
            label={t('recipes.cook.previous')}
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
          <Button
            grow
            label={t(isLast ? 'common.done' : 'common.next')}
            onPress={() => (isLast ? goBack(recipePath) : setPage(page + 1))}
          />
        </Row>
      }
    >
      <ScrollView key={page} tabIndex={0} contentContainerStyle={styles.page}>
        <Text role="status" variant="section" tone="action">
          {step ? t('recipes.cook.step', { number: page, total }) : t('recipes.cook.getReady')}
        </Text>
        {!step && <ConflictNotice recipe={recipe} />}
        {!!step && <Text style={styles.step}>{showStep(step)}</Text>}
        {needed.length > 0 && (
          <Card style={styles.amounts}>
            <Text variant="label" tone="soft">
              {t('recipes.cook.amounts')}
            </Text>
            <IngredientList large ingredients={needed} />
          </Card>
        )}
        {isLast && batch.leftovers > 0 && (
          <Leftovers keepsDays={recipe.keepsDays} servings={batch.leftovers} />
        )}
      </ScrollView>
    </Screen>
  );
}

export function CookingScreen(): ReactElement {
  return <RecipeGate Content={Cooking} />;
}

const styles = StyleSheet.create({
  page: { ...listPadding, gap: space.gutter, paddingTop: space.gap },
  step: { fontSize: 24, lineHeight: 34 },
  amounts: { gap: space.tight, paddingBottom: space.tight },
});
