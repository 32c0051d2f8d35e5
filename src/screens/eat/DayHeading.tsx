import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type CalendarDate, type DailyTargets, type Nutrients } from '#domain';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space, TOUCH_SIZE } from '@/constants/theme';
import { t } from '@/i18n';
import { showDate } from '@/i18n/format';
import { openPlanner } from './links';
import { showKcal, showProtein } from './wording';

interface Props {
  date: CalendarDate;
  isToday: boolean;
  isOffTarget: boolean;
  totals: Nutrients;
  targets: DailyTargets | null;
  /** At the top of a desktop column, where a phone has it across a row. */
  stacked?: boolean;
}

/** A day's name and totals. It opens that day in the planner. */
export function DayHeading({
  date,
  isToday,
  isOffTarget,
  totals,
  targets,
  stacked,
}: Props): ReactElement {
  const figures = [showKcal(totals.kcal, targets), showProtein(totals.proteinG)];
  const spoken = { day: showDate(date, 'long'), totals: figures.join(', ') };
  return (
    <Touchable
      aria-label={t('eat.week.editDay', spoken)}
      aria-current={isToday ? 'date' : undefined}
      style={styles.heading}
      onPress={() => openPlanner(date)}
    >
      <Row style={stacked && styles.stacked}>
        <Column gap={0} grow={!stacked}>
          <Text variant="row" tone={isToday ? 'action' : 'text'}>
            {showDate(date, 'weekdayLong')}
          </Text>
          <Text variant="small" tone={isToday ? 'action' : 'soft'}>
            {isToday ? t('common.today') : showDate(date, 'dayMonth')}
          </Text>
        </Column>
        <Column gap={0} style={!stacked && styles.figures}>
          <Text variant="smallStrong" tone={isOffTarget ? 'warning' : 'text'}>
            {figures[0]}
          </Text>
          <Text variant="small" tone="soft">
            {figures[1]}
          </Text>
        </Column>
        {!stacked && <Icon glyph={ChevronRight} tone="faint" size={18} />}
      </Row>
      {targets && (
        <ProgressBar
          share={totals.kcal / targets.kcal}
          tone={isOffTarget ? 'warning' : 'calories'}
          height={2}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_SIZE, justifyContent: 'center', gap: 6 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: space.tight },
  figures: { flexShrink: 1, alignItems: 'flex-end' },
});
