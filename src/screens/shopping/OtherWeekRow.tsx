import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addDays, type CalendarDate, weekdayOf, weekStartOf } from '#domain';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { space } from '@/constants/theme';
import { useToday } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { listOfWeek, wholeWeek } from './weekList';
import { showRange } from './wording';

const FRIDAY = 5;

/** Leads from this week to the next, whose shop is often done before it begins, and back. */
export function OtherWeekRow({ week }: { week: CalendarDate }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const lists = useRecords('shoppingList');
  const isCurrent = week === weekStartOf(today);
  const otherWeek = addDays(weekStartOf(today), isCurrent ? 7 : 0);
  const list = listOfWeek(lists, otherWeek, today);
  const isWorthShowing = list
    ? list !== listOfWeek(lists, week, today)
    : isCurrent && weekdayOf(today) >= FRIDAY;
  if (!isWorthShowing) return null;

  const next = list ? 'next' : 'shopNext';
  return (
    <Card style={styles.card}>
      <ListRow
        glyph={ListChecks}
        title={t(`shopping.otherWeek.${isCurrent ? next : 'current'}`)}
        detail={showRange(list ?? wholeWeek(otherWeek))}
        onPress={() => router.setParams({ week: otherWeek })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.tight } });
