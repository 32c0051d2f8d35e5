import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isSamePlace, MEALS, type SlotPlace, WEEK_DAYS } from '#domain';
import { Column, Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette, radii, TOUCH_SIZE } from '@/constants/theme';
import { showDate } from '@/i18n/format';
import { DishPicture, EmptyPlate } from '../eat/DishPicture';
import { plannedMealAt } from '../eat/plannedMeal';
import { dateOfDay, showPlace } from '../eat/wording';
import type { SlotSheetProps } from './usePlanner';

/** The whole week in small, to choose where a meal goes. */
export function MoveSheet({ place, planner, onClose }: SlotSheetProps): ReactElement {
  const { t } = useTranslation();
  const { week, state } = planner;

  function renderCell(to: SlotPlace): ReactElement {
    const planned = plannedMealAt(to, week, state);
    const isOrigin = isSamePlace(to, place);
    const facts = planned?.title ?? t('eat.meal.empty');
    return (
      <Touchable
        key={to.meal}
        aria-label={t('eat.meal.spoken', { place: showPlace(week.weekStart, to), facts })}
        style={[styles.cell, isOrigin && styles.origin]}
        onPress={() => {
          onClose();
          if (!isOrigin) planner.move(place, to);
        }}
      >
        {planned ? (
          <DishPicture recipe={planned.recipe} style={styles.picture} />
        ) : (
          <EmptyPlate style={styles.picture} />
        )}
      </Touchable>
    );
  }

  const title = t('eat.planner.moveMeal', { meal: showPlace(week.weekStart, place) });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="small" tone="soft">
        {t('eat.planner.moveHint')}
      </Text>
      <Column gap={2}>
        <Row gap={2} aria-hidden>
          <Column style={styles.day} />
          {MEALS.map((meal) => (
            <Column key={meal} grow>
              <Text variant="tag" tone="soft" centred maxFontSizeMultiplier={1.15}>
                {t(`words.meal.${meal}`)}
              </Text>
            </Column>
          ))}
        </Row>
        {WEEK_DAYS.map((day) => (
          <Row key={day} gap={2}>
            <Text variant="smallStrong" maxFontSizeMultiplier={1.15} style={styles.day}>
              {showDate(dateOfDay(week.weekStart, day), 'weekday')}
            </Text>
            {MEALS.map((meal) => renderCell({ day, meal }))}
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: { width: 36 },
  cell: { flex: 1, borderRadius: radii.control + 3, borderWidth: 3, borderColor: 'transparent' },
  origin: { borderColor: palette.action },
  picture: { height: TOUCH_SIZE + 4 },
});
