import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { type CalendarDate, weekStartOf } from '#domain';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useIsCramped } from '@/components/useIsCramped';
import { space } from '@/constants/theme';
import { SyncNotice } from '../shell/SyncNotice';
import { openShoppingList } from './links';
import { useDateParam } from './useDateParam';
import { WeekPager } from './WeekPager';
import { WeekPlan } from './WeekPlan';

/** From here, seven columns each have room for a day's totals. */
const SEVEN_COLUMN_WIDTH = 1000;

export function EatScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useWindowDimensions().width >= SEVEN_COLUMN_WIDTH;
  const isCramped = useIsCramped();
  const weekStart = weekStartOf(useDateParam('week'));
  // The tab and the pager answer at once, and the week is fitted after that paint.
  const fittedWeekStart = useDeferredValue<CalendarDate | null>(weekStart, null);
  return (
    <Screen
      tab
      wide={isWide}
      title={t('tabs.eat')}
      actions={
        <Row style={styles.actions}>
          <Button
            kind="secondary"
            compact
            glyph={isCramped ? undefined : BookOpen}
            label={t('eat.recipes')}
            onPress={() => router.push('/recipes')}
            style={styles.action}
          />
          <Button
            compact
            glyph={isCramped ? undefined : ShoppingBasket}
            label={t('eat.shoppingList')}
            onPress={() => openShoppingList(weekStart)}
            style={styles.action}
          />
        </Row>
      }
      pinned={<WeekPager weekStart={weekStart} />}
    >
      <SyncNotice />
      {fittedWeekStart ? <WeekPlan weekStart={fittedWeekStart} isWide={isWide} /> : <Skeleton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { maxWidth: '83%', marginRight: space.small },
  action: { flexShrink: 1, gap: 6, paddingHorizontal: 10 },
});
