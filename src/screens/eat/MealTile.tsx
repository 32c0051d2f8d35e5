import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CalendarDate, type SlotPlace, withFraction } from '#domain';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { inter, palette, radii, space } from '@/constants/theme';
import { t } from '@/i18n';
import { DishPicture, EmptyPlate } from './DishPicture';
import { openPlanner, openRecipe } from './links';
import type { PlannedMeal } from './plannedMeal';
import { dateOfDay, showPlace } from './wording';

interface Props {
  weekStart: CalendarDate;
  place: SlotPlace;
  planned: PlannedMeal | null;
  /** Of the picture. */
  aspectRatio: number;
}

/** One cell of the week grid. */
export function MealTile({ weekStart, place, planned, aspectRatio }: Props): ReactElement {
  const spoken = (facts: string): string =>
    t('eat.meal.spoken', { place: showPlace(weekStart, place), facts });
  if (!planned) {
    const add = t('eat.meal.add', { meal: t(`eat.mealInSentence.${place.meal}`) });
    return (
      <Touchable
        aria-label={spoken(add)}
        style={styles.tile}
        onPress={() => openPlanner(dateOfDay(weekStart, place.day), place.meal)}
      >
        <EmptyPlate style={[styles.picture, { aspectRatio }]} />
        <Text variant="tag" tone="soft" style={styles.title}>
          {add}
        </Text>
      </Touchable>
    );
  }

  const { slot, recipe, title, warning, portionNote, batchNote, laterServings, isAhead } = planned;
  const marks = [
    slot.leftoverOf && t('eat.meal.leftovers'),
    isAhead && t('eat.meal.aheadMark'),
    laterServings > 0 && t('eat.meal.cookExtra'),
  ].flatMap((mark) => mark || []);
  const facts = [
    title,
    warning?.label,
    portionNote,
    batchNote,
    isAhead && t('eat.meal.ahead'),
    recipe?.locked && t('common.locked'),
  ];
  return (
    <Touchable
      aria-label={spoken(facts.filter(Boolean).join('. '))}
      style={styles.tile}
      onPress={() => openRecipe(planned)}
    >
      <DishPicture recipe={recipe} style={[styles.picture, { aspectRatio }]}>
        {warning && <View style={[styles.flag, { borderColor: palette[warning.tone] }]} />}
        {slot.portion !== 1 && (
          <Text variant="tag" maxFontSizeMultiplier={1.3} style={styles.portion}>
            {t('eat.meal.portionMark', { size: withFraction(slot.portion) })}
          </Text>
        )}
      </DishPicture>
      <View>
        <Text variant="tag" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        {marks.length > 0 && (
          <Text variant="tag" tone="action" maxFontSizeMultiplier={1.4}>
            {marks.join('\n')}
          </Text>
        )}
        {warning && (
          <Text variant="tag" tone={warning.tone} maxFontSizeMultiplier={1.4}>
            {warning.label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6 },
  picture: { width: '100%' },
  title: { ...inter('400'), lineHeight: 15, letterSpacing: -0.15 },
  flag: { position: 'absolute', inset: 0, borderRadius: radii.control, borderWidth: 3 },
  portion: {
    position: 'absolute',
    left: space.tight,
    bottom: space.tight,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.tag,
    backgroundColor: palette.page,
  },
});
