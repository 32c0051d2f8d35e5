import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, type CalendarDate, weekStartOf } from '#domain';
import { Card } from '@/components/Card';
import { DayGrid } from '@/components/DayGrid';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useProfile';
import { showDate } from '@/i18n/format';

const PAGE_WEEKS = 5;
const PAGE_DAYS = PAGE_WEEKS * 7;

interface Props {
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

function PastDays({ date, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('progress.entry.date');
  const today = useToday();
  const [lastDay, setLastDay] = useState(addDays(weekStartOf(date), 6));
  const [error, setError] = useState<string>();
  const firstDay = addDays(lastDay, 1 - PAGE_DAYS);
  return (
    <Field hideLabel label={label} error={error}>
      <Row spread>
        <IconButton
          glyph={ChevronLeft}
          label={t('progress.entry.earlier')}
          onPress={() => setLastDay(addDays(lastDay, -PAGE_DAYS))}
        />
        <Text variant="row">{`${showDate(firstDay, 'dayMonth')} – ${showDate(lastDay, 'withYear')}`}</Text>
        <IconButton
          glyph={ChevronRight}
          label={t('progress.entry.later')}
          disabled={lastDay >= today}
          onPress={() => setLastDay(addDays(lastDay, PAGE_DAYS))}
        />
      </Row>
      <DayGrid
        looksBack
        label={label}
        firstMonday={firstDay}
        weekCount={PAGE_WEEKS}
        today={today}
        from={date}
        to={date}
        onPick={(picked) =>
          picked > today ? setError(t('progress.entry.future')) : onChange(picked)
        }
      />
    </Field>
  );
}

/** Chooses today or an earlier day. */
export function DateField({ date, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <ListRow
        glyph={CalendarDays}
        overline={t('progress.entry.date')}
        title={showDate(date, 'withYear')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('progress.entry.date')} onClose={() => setIsOpen(false)}>
          <PastDays
            date={date}
            onChange={(picked) => {
              onChange(picked);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
}
