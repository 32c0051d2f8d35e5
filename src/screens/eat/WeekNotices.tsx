import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  dayWithin,
  type MealState,
  refittedWeek,
  replaceUnsafe,
  type ResolvedWeek,
  weekStartOf,
} from '#domain';
import { Banner } from '@/components/Banner';
import { saveWeekSlots, saveWithUndo } from '@/hooks/useMealWeekEdits';
import { useToday } from '@/hooks/useProfile';
import { openPlanner } from './links';
import { RuledOutNotice } from './RuledOutNotice';
import { dateOfDay } from './wording';

interface Props {
  week: ResolvedWeek;
  state: MealState;
}

/** What needs the member's attention before they cook or shop. */
export function WeekNotices({ week, state }: Props): ReactElement {
  const { t } = useTranslation();
  const { weekStart, slots, conflicts, canRefit } = week;
  const today = useToday();
  const isPast = weekStart < weekStartOf(today);
  const unsafe = conflicts.filter(
    ({ reason, day }) => reason !== 'dislike' && dateOfDay(weekStart, day) >= today,
  );
  const [firstUnsafe] = unsafe;
  const locked = slots.filter(({ recipeId }) => state.library.recipes.get(recipeId)?.locked);

  function refit(): void {
    const data = refittedWeek(weekStart, state);
    void saveWithUndo([{ type: 'fittedWeek', id: weekStart, data }], t('eat.week.refitted'));
  }

  function replaceAll(): void {
    const fromDay = dayWithin(weekStart, today);
    const toCome = slots.filter(({ day }) => day >= fromDay);
    const safe = replaceUnsafe(toCome, state.eater, state.library, { seed: weekStart, fromDay });
    const over = slots.filter(({ day }) => day < fromDay);
    void saveWeekSlots(week, [...over, ...safe], t('eat.week.replaced'));
  }

  return (
    <>
      <RuledOutNotice week={week} />
      {firstUnsafe && (
        <Banner
          tone="danger"
          glyph={TriangleAlert}
          message={t('eat.week.unsafe', { count: unsafe.length })}
          action={
            unsafe.length > 1
              ? { label: t('eat.week.replaceAll'), onPress: replaceAll }
              : {
                  label: t('eat.week.fix'),
                  onPress: () =>
                    openPlanner(dateOfDay(weekStart, firstUnsafe.day), firstUnsafe.meal),
                }
          }
        />
      )}
      {locked.length > 0 && (
        <Banner
          tone="action"
          glyph={Lock}
          message={t('eat.week.locked', { count: locked.length })}
          action={{ label: t('eat.week.unlock'), onPress: () => router.push('/paywall') }}
        />
      )}
      {canRefit && !isPast && (
        <Banner
          message={t('eat.week.held')}
          action={{ label: t('eat.week.refit'), onPress: refit }}
        />
      )}
    </>
  );
}
