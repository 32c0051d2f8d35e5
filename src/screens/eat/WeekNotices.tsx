import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type MealState, type ResolvedWeek, weekStartOf } from '#domain';
import { Banner } from '@/components/Banner';
import { saveWithUndo } from '@/hooks/useMealWeekEdits';
import { useToday } from '@/hooks/useProfile';
import { openPlanner } from './links';
import { dateOfDay } from './wording';

interface Props {
  week: ResolvedWeek;
  state: MealState;
}

/** What needs the member's attention before they cook or shop. */
export function WeekNotices({ week, state }: Props): ReactElement {
  const { t } = useTranslation();
  const { weekStart, slots, conflicts, canRefit } = week;
  const isPast = weekStart < weekStartOf(useToday());
  const unsafe = conflicts.filter(({ reason }) => reason !== 'dislike');
  const [firstUnsafe] = unsafe;
  const locked = slots.filter(({ recipeId }) => state.library.recipes.get(recipeId)?.locked);

  function refit(): void {
    void saveWithUndo([{ type: 'fittedWeek', id: weekStart, data: null }], t('eat.week.refitted'));
  }

  return (
    <>
      {firstUnsafe && (
        <Banner
          tone="danger"
          glyph={TriangleAlert}
          message={t('eat.week.unsafe', { count: unsafe.length })}
          action={{
            label: t('eat.week.fix'),
            onPress: () => openPlanner(dateOfDay(weekStart, firstUnsafe.day), firstUnsafe.meal),
          }}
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
