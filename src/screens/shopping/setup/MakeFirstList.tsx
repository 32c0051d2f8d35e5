import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '#domain';
import { Button } from '@/components/Button';
import { useMealWeek } from '@/hooks/useMealWeek';
import { useToday } from '@/hooks/useProfile';
import type { MakeList } from '../useMakeList';
import { firstRangeOf } from './presets';

interface Props {
  week: CalendarDate;
  onMake: MakeList;
}

export function MakeFirstList({ week, onMake }: Props): ReactElement {
  const { t } = useTranslation();
  const range = firstRangeOf(useMealWeek(week), useToday());
  return <Button grow label={t('shopping.empty.make')} onPress={() => void onMake(range)} />;
}
