import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BODY_MEASURES, type ProgressEntry, type SessionLog, type WithId } from '#domain';
import { ListRow } from '@/components/ListRow';
import { useContent } from '@/hooks/useContent';
import { useProfile } from '@/hooks/useProfile';
import { t } from '@/i18n';
import { showDate } from '@/i18n/format';
import { scaleOf } from './measures';

export function EntryRow({ entry }: { entry: WithId<ProgressEntry> }): ReactElement {
  const { units } = useProfile();
  const figures = BODY_MEASURES.flatMap((measure) => {
    const value = entry[measure];
    if (value === null) return [];
    return t('progress.entries.figure', {
      measure: t(`progress.measure.${measure}`),
      amount: scaleOf(measure).show(value, units),
    });
  });
  return (
    <ListRow
      overline={showDate(entry.date, 'withYear')}
      title={
        figures.join(' · ') || t(entry.note ? 'progress.entries.note' : 'progress.entries.photo')
      }
      detail={entry.note ?? undefined}
      onPress={() => router.push(`/entries/${entry.id}`)}
    />
  );
}

export function LogRow({ log }: { log: WithId<SessionLog> }): ReactElement {
  const workout = useContent('workouts').byId.get(log.workoutId);
  const minutes = Math.max(1, Math.round(log.durationSec / 60));
  const sets = t('player.log.sets', { count: log.entries.length });
  return (
    <ListRow
      overline={showDate(log.date, 'withYear')}
      title={workout?.title ?? t('player.log.unknownWorkout')}
      detail={t('progress.history.detail', { minutes, sets, rpe: log.rpe })}
      onPress={() => router.push(`/logs/${log.id}`)}
    />
  );
}
