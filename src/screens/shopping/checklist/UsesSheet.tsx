import { router } from 'expo-router';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type ChecklistRow, type LineUse, MEALS, weekdayOf } from '#domain';
import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { mealWeekOf, useMealState } from '@/hooks/useMealWeek';
import { useProfile } from '@/hooks/useProfile';
import { showDate } from '@/i18n/format';
import { DishPicture } from '../../eat/DishPicture';
import { openRecipe } from '../../eat/links';
import { plannedMealAt } from '../../eat/plannedMeal';
import { showExtra, showRow } from '../wording';

function inEatingOrder(first: LineUse, second: LineUse): number {
  return (
    first.date.localeCompare(second.date) || MEALS.indexOf(first.meal) - MEALS.indexOf(second.meal)
  );
}

interface Props {
  row: ChecklistRow;
  onClose: () => void;
}

/** The meals that a line is bought for. */
export function UsesSheet({ row, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const state = useMealState();
  const { recipes } = state.library;

  function open({ date, meal, recipeId }: LineUse): void {
    const planned = plannedMealAt({ day: weekdayOf(date), meal }, mealWeekOf(date, state), state);
    onClose();
    if (planned?.slot.recipeId === recipeId) openRecipe(planned);
    else router.push(`/recipes/${recipeId}`);
  }

  return (
    <Sheet title={showRow(row, units)} onClose={onClose}>
      {row.extraQty > 0 && (
        <Banner message={t('shopping.uses.extra', { extra: showExtra(row, units) })} />
      )}
      {row.freezeOrBuyLater && (
        <Banner tone="soft" glyph={Snowflake} message={t('shopping.uses.freeze')} />
      )}
      <Text variant="label" tone="soft">
        {t('shopping.uses.title')}
      </Text>
      {[...row.uses].sort(inEatingOrder).map((use) => (
        <ListRow
          key={`${use.date} ${use.meal}`}
          leading={<DishPicture recipe={recipes.get(use.recipeId)} style={styles.picture} />}
          title={recipes.get(use.recipeId)?.title ?? t('eat.meal.unknown')}
          detail={t('shopping.uses.when', {
            date: showDate(use.date, 'short'),
            meal: t(`words.meal.${use.meal}`),
          })}
          onPress={() => open(use)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { width: 56, height: 56 } });
