import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  dayTotals,
  dayWithin,
  type Meal,
  MEALS,
  type MealState,
  type ResolvedWeek,
  WEEK_DAYS,
} from '#domain';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { layOutAhead } from '@/components/layOutAhead';
import { Text } from '@/components/Text';
import { palette, radii, skippedOffScreen, space } from '@/constants/theme';
import { useToday } from '@/hooks/useProfile';
import { DayHeading } from './DayHeading';
import { MealTile } from './MealTile';
import { missesCalories, plannedMealAt } from './plannedMeal';
import { dateOfDay } from './wording';

const DAY_HEIGHT = 210;
const DAYS_IN_VIEW = 3;

interface Props {
  week: ResolvedWeek;
  state: MealState;
  /** Days run across on a desktop, and down on a phone. */
  isWide: boolean;
}

export function WeekGrid({ week, state, isWide }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { weekStart, slots } = week;

  const heading = (day: number): ReactElement => (
    <DayHeading
      date={dateOfDay(weekStart, day)}
      isToday={dateOfDay(weekStart, day) === today}
      isOffTarget={missesCalories(week, day)}
      totals={dayTotals(slots, day, state.library)}
      targets={state.eater.targets}
      stacked={isWide}
    />
  );
  const tile = (day: number, meal: Meal): ReactElement => (
    <View key={`${day} ${meal}`} style={styles.cell}>
      <MealTile
        weekStart={weekStart}
        place={{ day, meal }}
        aspectRatio={isWide ? 1.45 : 1.1}
        planned={plannedMealAt({ day, meal }, week, state)}
      />
    </View>
  );
  const mealLabel = (meal: Meal): ReactElement => (
    <Text aria-hidden variant="label" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1}>
      {t(`words.meal.${meal}`)}
    </Text>
  );

  if (isWide) {
    return (
      <Card>
        <Row gap={space.gap} style={styles.cells}>
          {WEEK_DAYS.map((day) => (
            <Column key={day} grow>
              {heading(day)}
            </Column>
          ))}
        </Row>
        {MEALS.map((meal) => (
          <Column key={meal} gap={6}>
            {mealLabel(meal)}
            <Row gap={space.gap} style={styles.cells}>
              {WEEK_DAYS.map((day) => tile(day, meal))}
            </Row>
          </Column>
        ))}
      </Card>
    );
  }
  // Today leads, so that it is in view on any day of the week.
  const daysOver = dayWithin(weekStart, today) - 1;
  const days = [...WEEK_DAYS.slice(daysOver), ...WEEK_DAYS.slice(0, daysOver)];
  return (
    <Column gap={space.tight} ref={layOutAhead}>
      <Row gap={6} style={styles.mealLabels}>
        {MEALS.map((meal) => (
          <View key={meal} style={styles.cell}>
            {mealLabel(meal)}
          </View>
        ))}
      </Row>
      {days.map((day, index) => (
        <Fragment key={day}>
          {day === 1 && daysOver > 0 && (
            <Text variant="label" tone="soft" style={styles.earlier}>
              {t('eat.week.earlierDays')}
            </Text>
          )}
          <View
            style={[
              styles.day,
              index >= DAYS_IN_VIEW && styles.later,
              dateOfDay(weekStart, day) === today && styles.today,
            ]}
          >
            {heading(day)}
            <Row gap={6} style={styles.cells}>
              {MEALS.map((meal) => tile(day, meal))}
            </Row>
          </View>
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The card reaches into the gutter, since a dish's name needs every point of its cell.
  day: {
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: space.small,
    marginHorizontal: -space.small - 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  later: skippedOffScreen(DAY_HEIGHT),
  today: { borderColor: palette.action, backgroundColor: palette.card },
  earlier: {
    marginTop: space.gap,
    paddingTop: space.gutter,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  mealLabels: { marginVertical: space.tight },
  cells: { alignItems: 'flex-start' },
  cell: { flex: 1, minWidth: 0 },
});
