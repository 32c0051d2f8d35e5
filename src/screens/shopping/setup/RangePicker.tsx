import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type CalendarDate,
  daysBetween,
  type ListRange,
  MAX_LIST_DAYS,
  weekStartOf,
} from '#domain';
import { DayGrid } from '@/components/DayGrid';
import { Field } from '@/components/Field';
import { Segments } from '@/components/Segments';
import { useToday } from '@/hooks/useProfile';
import { showRange } from '../wording';
import { presetsFor } from './presets';

interface Props {
  week: CalendarDate;
  range: ListRange;
  error?: string;
  onChange: (range: ListRange) => void;
}

export function RangePicker({ week, range, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [firstMonday] = useState(weekStartOf(range.from));
  const [awaitsLastDay, setAwaitsLastDay] = useState(false);
  const presets = presetsFor(week, today);
  const current = presets.find(
    (preset) => preset.range.from === range.from && preset.range.to === range.to,
  );
  const count = daysBetween(range.from, range.to) + 1;

  function pick(date: CalendarDate): void {
    const isLastDay = awaitsLastDay && date >= range.from;
    setAwaitsLastDay(!isLastDay);
    onChange({ from: isLastDay ? range.from : date, to: date });
  }

  function choose(chosen: string): void {
    setAwaitsLastDay(false);
    onChange(presets.find(({ name }) => name === chosen)?.range ?? range);
  }

  return (
    <>
      <Segments
        label={t('shopping.setup.days')}
        options={presets.map(({ name }) => name)}
        labelOf={(name) => t(`shopping.setup.preset.${name}`)}
        value={current?.name ?? null}
        onChange={choose}
      />
      <Field
        label={t('shopping.setup.summary', { range: showRange(range), count })}
        hint={t(awaitsLastDay ? 'shopping.setup.pickLast' : 'shopping.setup.pickFirst')}
        error={error}
      >
        <DayGrid
          label={t('shopping.setup.days')}
          firstMonday={firstMonday}
          weekCount={(daysBetween(firstMonday, week) + MAX_LIST_DAYS) / 7}
          today={today}
          from={range.from}
          to={range.to}
          onPick={pick}
        />
      </Field>
    </>
  );
}
