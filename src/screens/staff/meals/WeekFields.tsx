import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { coachWeekFor, weekStartOf } from '#domain';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { useMealLibrary } from '@/hooks/useMealWeek';
import { useToday } from '@/hooks/useProfile';
import { WeekPager } from '../../eat/WeekPager';
import { FormNumber, type FormProps, FormText } from '../editor/fields';
import type { WeekForm } from './mealForms';
import { SlotGrid } from './SlotGrid';

const SCHEDULES = ['dated', 'rotation'] as const;

function WeekChoice({ form, change }: FormProps<WeekForm>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { weekStart } = form;
  const current = coachWeekFor(weekStart, useMealLibrary());
  const other = current?.id === form.id ? null : current;
  return (
    <>
      <WeekPager
        weekStart={weekStart}
        onTurn={(week = weekStartOf(today)) => change({ weekStart: week })}
      />
      <Text variant="small" tone="faint">
        {t('staff.week.beforeShopping')}
      </Text>
      {other?.weekStart === weekStart && (
        <Banner message={t('staff.week.taken', { title: other.title })} />
      )}
      {other && other.weekStart !== weekStart && form.slots.length === 0 && (
        <Card inset>
          <ListRow
            glyph={Copy}
            title={t('staff.week.startFrom', { title: other.title })}
            detail={t('staff.week.startFromDetail')}
            onPress={() =>
              change({
                slots: other.slots,
                title: form.title || other.title,
                note: form.note || other.note,
              })
            }
          />
        </Card>
      )}
    </>
  );
}

export function WeekFields({ form, change }: FormProps<WeekForm>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Segments
          label={t('staff.week.when')}
          options={SCHEDULES}
          labelOf={(schedule) => t(`staff.week.schedule.${schedule}`)}
          value={form.schedule}
          onChange={(schedule) => change({ schedule })}
        />
        {form.schedule === 'dated' ? (
          <WeekChoice form={form} change={change} />
        ) : (
          <FormNumber
            grow={false}
            path="rotation"
            label={t('staff.week.place')}
            hint={t('staff.week.placeHint')}
            value={form.rotation}
            onChangeText={(rotation) => change({ rotation })}
          />
        )}
      </Card>
      <FormText
        path="title"
        label={t('staff.editor.title')}
        value={form.title}
        onChangeText={(title) => change({ title })}
      />
      <FormText
        multiline
        path="note"
        label={t('staff.week.note')}
        value={form.note}
        onChangeText={(note) => change({ note })}
      />
      <SlotGrid form={form} change={change} />
    </>
  );
}
