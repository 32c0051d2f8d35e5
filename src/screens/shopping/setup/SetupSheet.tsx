import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type CalendarDate,
  datesInRange,
  isSameShop,
  type ListRange,
  listRangeSchema,
  weekStartOf,
} from '#domain';
import { Button } from '@/components/Button';
import { ChooseOne } from '@/components/Choose';
import { Sheet } from '@/components/Sheet';
import { chosenPlanOf, mealWeekOf, useMealState } from '@/hooks/useMealWeek';
import { useToday } from '@/hooks/useProfile';
import { showDate } from '@/i18n/format';
import { fieldErrors } from '@/i18n/validation';
import { type MakeList, withChoices } from '../useMakeList';
import { firstRangeOf } from './presets';
import { RangePicker } from './RangePicker';
import { UnboughtLeftovers } from './UnboughtLeftovers';

const COACH = 'coach';

interface Props {
  week: CalendarDate;
  /** The range of the list on show, if there is one. */
  current: ListRange | null;
  onMake: MakeList;
  onClose: () => void;
}

export function SetupSheet({ week, current, onMake, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const state = useMealState();
  const today = useToday();
  const [range, setRange] = useState(() => current ?? firstRangeOf(mealWeekOf(week, state), today));
  const [picked, setPicked] = useState<Partial<Record<CalendarDate, string>>>({});
  const { error } = listRangeSchema.safeParse(range);
  const mondays = [...new Set(datesInRange(range.from, range.to).map(weekStartOf))];
  const weeks = mondays.map((monday) => {
    const followed = chosenPlanOf(monday, state)?.id ?? COACH;
    const ownIds = state.plans.filter((plan) => plan.weekStart === monday).map(({ id }) => id);
    return { monday, followed, ownIds, chosen: picked[monday] ?? followed };
  });

  const newChoices = weeks
    .filter(({ chosen, followed }) => chosen !== followed)
    .map(({ monday, chosen }) => ({ id: monday, mealPlanId: chosen === COACH ? null : chosen }));
  const firstWeek = mealWeekOf(range.from, withChoices(state, newChoices));

  function make(): void {
    onClose();
    void onMake(range, newChoices);
  }

  return (
    <Sheet title={t('shopping.setup.title')} onClose={onClose}>
      <RangePicker week={week} range={range} error={fieldErrors(error).to} onChange={setRange} />
      {weeks
        .filter(({ ownIds }) => ownIds.length > 0)
        .map(({ monday, followed, ownIds, chosen }) => (
          <ChooseOne
            key={monday}
            label={t('shopping.setup.planFor', { date: showDate(monday, 'dayMonth') })}
            hint={chosen === followed ? undefined : t('shopping.setup.planHint')}
            options={[COACH, ...ownIds]}
            labelOf={(planId) =>
              state.plans.find(({ id }) => id === planId)?.title ?? t('eat.plans.published')
            }
            value={chosen}
            onChange={(planId) => setPicked({ ...picked, [monday]: planId })}
          />
        ))}
      <UnboughtLeftovers range={range} week={firstWeek} canEdit={newChoices.length === 0} />
      <Button
        label={t(current && isSameShop(current, range) ? 'shopping.update' : 'shopping.empty.make')}
        disabled={error !== undefined}
        onPress={make}
      />
    </Sheet>
  );
}
