import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type CalendarDate,
  datesInRange,
  type ListRange,
  leftoversCookedBefore,
  listRangeSchema,
  weekStartOf,
} from '#domain';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChooseOne } from '@/components/Choose';
import { Sheet } from '@/components/Sheet';
import { chosenPlanOf, mealWeekOf, useMealState } from '@/hooks/useMealWeek';
import { showDate } from '@/i18n/format';
import { fieldErrors } from '@/i18n/validation';
import { showList, showPlace } from '../../eat/wording';
import { type MakeList, withChoices } from '../useMakeList';
import { wholeWeek } from '../weekList';
import { RangePicker } from './RangePicker';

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
  const [range, setRange] = useState<ListRange>(current ?? wholeWeek(week));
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
  const unbought = leftoversCookedBefore(range, firstWeek).map((slot) =>
    showPlace(firstWeek.weekStart, slot),
  );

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
      {unbought.length > 0 && (
        <Banner tone="soft" message={t('shopping.setup.unbought', { meals: showList(unbought) })} />
      )}
      <Button
        label={t(current ? 'shopping.update' : 'shopping.empty.make')}
        disabled={error !== undefined}
        onPress={make}
      />
    </Sheet>
  );
}
