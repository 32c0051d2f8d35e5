import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DAYS_PER_WEEK } from '#domain';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { SwitchRow } from '@/components/SwitchRow';
import { space } from '@/constants/theme';
import { FormNumber, FormText } from '../editor/fields';
import { FoldingCard } from '../editor/FoldingCard';
import { listEdits } from '../editor/listEdits';
import { PickedField } from '../editor/PickedField';
import type { PlanWeekForm } from './planForm';

interface Props {
  week: PlanWeekForm;
  index: number;
  open: boolean;
  onOpenChange: (open: boolean) => void;
  onChange: (changed: Partial<PlanWeekForm>) => void;
  /** Undefined for a plan's only week. */
  onRemove?: (name: string) => void;
}

export function PlanWeekCard({ week, index, onChange, onRemove, ...folding }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t('staff.plan.week', { number: index + 1 });
  const count = week.days.filter(({ workoutId }) => workoutId !== null).length;
  const facts = [t('staff.plan.workouts', { count }), week.lighter && t('staff.plan.lighter')];
  const days = listEdits(week.days, (edit) => onChange({ days: edit(week.days) }));
  const dayPath = (day: number): string => `days.${index * DAYS_PER_WEEK + day}`;
  return (
    <FoldingCard
      {...folding}
      summary={{ id: title, title, detail: facts.filter(Boolean).join(' · ') }}
      paths={[`weekNotes.${index}`, ...week.days.map((_, day) => dayPath(day))]}
    >
      {week.days.map(({ workoutId, note }, day) => (
        <Column key={day} gap={space.tight}>
          <PickedField
            kind="workouts"
            label={t('staff.plan.day', { number: day + 1 })}
            emptyLabel={t('staff.plan.rest')}
            id={workoutId}
            onPick={(picked) => days.update(day, { workoutId: picked })}
            onClear={() => days.update(day, { workoutId: null })}
          />
          <FormText
            hideLabel
            multiline
            compact
            path={`${dayPath(day)}.note`}
            label={t('staff.plan.dayNote', { number: day + 1 })}
            placeholder={t('staff.plan.dayNote', { number: day + 1 })}
            value={note}
            onChangeText={(text) => days.update(day, { note: text })}
          />
        </Column>
      ))}
      <FormText
        multiline
        path={`weekNotes.${index}.note`}
        label={t('staff.plan.weekNote')}
        value={week.note}
        onChangeText={(note) => onChange({ note })}
      />
      <SwitchRow
        title={t('staff.plan.lighter')}
        detail={t('staff.plan.lighterDetail')}
        value={week.lighter}
        onChange={(lighter) => onChange({ lighter })}
      />
      <FormNumber
        grow={false}
        path={`weekNotes.${index}.extraWorkSec`}
        label={t('staff.plan.extraWork')}
        unit={t('staff.workout.secondsUnit')}
        value={week.extraWorkSec}
        onChangeText={(extraWorkSec) => onChange({ extraWorkSec })}
      />
      {onRemove && (
        <Button
          compact
          kind="danger"
          label={t('staff.plan.removeWeek')}
          onPress={() => onRemove(title)}
        />
      )}
    </FoldingCard>
  );
}
