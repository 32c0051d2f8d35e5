import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, type CalendarDate, weekStartOf } from '#domain';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useProfile';
import { showWeekName, showWeekRange } from './wording';

interface Props {
  weekStart: CalendarDate;
  /** Gets undefined for the current week. By default the week goes in the address. */
  onTurn?: (weekStart: CalendarDate | undefined) => void;
}

const turnInAddress: Required<Props>['onTurn'] = (week) => router.setParams({ week });

export function WeekPager({ weekStart, onTurn = turnInAddress }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const turn = (days: number): void => onTurn(addDays(weekStart, days));
  return (
    <Row>
      <Column grow gap={0} aria-live="polite">
        <Text variant="row">{showWeekName(weekStart, today)}</Text>
        <Text variant="small" tone="soft">
          {showWeekRange(weekStart)}
        </Text>
      </Column>
      {weekStart !== weekStartOf(today) && (
        <IconButton
          glyph={Undo2}
          tone="action"
          label={t('eat.week.backToCurrent')}
          onPress={() => onTurn(undefined)}
        />
      )}
      <IconButton
        raised
        glyph={ChevronLeft}
        label={t('eat.week.earlier')}
        onPress={() => turn(-7)}
      />
      <IconButton raised glyph={ChevronRight} label={t('eat.week.later')} onPress={() => turn(7)} />
    </Row>
  );
}
