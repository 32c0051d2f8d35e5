import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, type CalendarDate, datesInRange } from '#domain';
import { palette, radii, space, tintOf, TOUCH_SIZE } from '@/constants/theme';
import { showDate } from '@/i18n/format';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  firstMonday: CalendarDate;
  weekCount: number;
  today: CalendarDate;
  /** The chosen days; one day is both. */
  from: CalendarDate;
  to: CalendarDate;
  /** Dims the days after today, where it would dim those before. */
  looksBack?: boolean;
  onPick: (date: CalendarDate) => void;
}

function weekFrom(monday: CalendarDate): CalendarDate[] {
  return datesInRange(monday, addDays(monday, 6));
}

function Day({
  date,
  today,
  from,
  to,
  looksBack,
  onPick,
}: Props & { date: CalendarDate }): ReactElement {
  const isChosen = date >= from && date <= to;
  const isEnd = date === from || date === to;
  const dayOfMonth = Number(date.slice(-2));
  const restingTone = (looksBack ? date > today : date < today) ? 'faint' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={showDate(date, 'long')}
      onPress={() => onPick(date)}
      style={[styles.day, isChosen && styles.within, isEnd && styles.end]}
    >
      <Text
        centred
        variant={dayOfMonth === 1 ? 'tag' : 'row'}
        tone={isEnd ? 'onAction' : isChosen ? 'action' : restingTone}
        maxFontSizeMultiplier={1.4}
      >
        {dayOfMonth === 1 ? showDate(date, 'dayMonth') : dayOfMonth}
      </Text>
      {date === today && <View style={[styles.today, isEnd && styles.todayOnEnd]} />}
    </Touchable>
  );
}

/** A few weeks of a calendar, for picking a day or a run of days. */
export function DayGrid(props: Props): ReactElement {
  const { label, firstMonday, weekCount } = props;
  const mondays = Array.from({ length: weekCount }, (_, week) => addDays(firstMonday, week * 7));
  return (
    <Column role="group" aria-label={label} gap={space.tight}>
      <Row aria-hidden gap={0}>
        {weekFrom(firstMonday).map((date) => (
          <Text
            key={date}
            centred
            variant="label"
            tone="soft"
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {showDate(date, 'weekday')}
          </Text>
        ))}
      </Row>
      {mondays.map((monday) => (
        <Row key={monday} gap={0} style={styles.week}>
          {weekFrom(monday).map((date) => (
            <Day key={date} date={date} {...props} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1 },
  week: { overflow: 'hidden', borderRadius: radii.control },
  day: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -3,
  },
  within: { backgroundColor: tintOf('action') },
  end: { borderRadius: radii.control, backgroundColor: palette.action },
  today: {
    position: 'absolute',
    bottom: 5,
    width: 4,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: palette.action,
  },
  todayOnEnd: { backgroundColor: palette.onAction },
});
