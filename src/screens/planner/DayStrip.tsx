import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type CalendarDate,
  isSamePlace,
  MEALS,
  type ResolvedWeek,
  slotAt,
  type SlotPlace,
  slotsOfDay,
  WEEK_DAYS,
} from '#domain';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette, radii, tintOf } from '@/constants/theme';
import { useToday } from '@/hooks/useProfile';
import { showDate } from '@/i18n/format';
import { dateOfDay } from '../eat/wording';

function dotColourOf(place: SlotPlace, { slots, conflicts }: ResolvedWeek): string {
  const isUnsafe = conflicts.some((at) => isSamePlace(at, place) && at.reason !== 'dislike');
  if (isUnsafe) return palette.danger;
  return slotAt(slots, place) ? palette.action : palette.edge;
}

interface Props {
  week: ResolvedWeek;
  chosen: CalendarDate;
  onChoose: (date: CalendarDate) => void;
}

/** The week's days, each with a dot for every meal. */
export function DayStrip({ week, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Row role="radiogroup" aria-label={t('eat.planner.days')} gap={2}>
      {WEEK_DAYS.map((day) => {
        const date = dateOfDay(week.weekStart, day);
        const spoken = { day: showDate(date, 'long'), count: slotsOfDay(week.slots, day).length };
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={date === chosen}
            aria-label={t('eat.planner.daySpoken', spoken)}
            style={[styles.day, date === chosen && styles.chosen]}
            onPress={() => onChoose(date)}
          >
            <Text
              variant="tag"
              tone={date === today ? 'action' : 'soft'}
              maxFontSizeMultiplier={1.3}
            >
              {showDate(date, 'weekday')}
            </Text>
            <Text
              variant="button"
              tone={date === today ? 'action' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {Number(date.slice(-2))}
            </Text>
            <Row gap={2} style={styles.dots}>
              {MEALS.map((meal) => (
                <View
                  key={meal}
                  style={[styles.dot, { backgroundColor: dotColourOf({ day, meal }, week) }]}
                />
              ))}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.action, backgroundColor: tintOf('action') },
  dots: { marginTop: 3 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
});
