import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { compareByCompletion, type PlanProgress, wasPerformed } from '#domain';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { space } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import { useToday } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';

/** Today's logged workouts, or its rest day once that is ticked off. */
export function DoneToday({ progress }: { progress: PlanProgress | null }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { byId } = useContent('workouts');
  const logs = useRecords('sessionLog')
    .filter(({ date }) => date === today)
    .sort(compareByCompletion);
  const rested = progress?.days.some(({ isRest, doneOn }) => isRest && doneOn === today);
  if (logs.length === 0 && !rested) return null;

  const tick = <Icon glyph={CircleCheck} tone="done" size={24} />;
  return (
    <Card edge="done" style={styles.card}>
      {logs.map(({ id, workoutId, durationSec, entries }) => (
        <ListRow
          key={id}
          leading={tick}
          title={byId.get(workoutId)?.title ?? t('today.workout')}
          detail={t('today.logged', {
            minutes: Math.max(1, Math.round(durationSec / 60)),
            count: entries.filter(wasPerformed).length,
          })}
          onPress={() => router.push(`/logs/${id}`)}
        />
      ))}
      {rested && (
        <ListRow leading={tick} title={t('today.rested')} detail={t('today.restCounts')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.tight, paddingVertical: space.small } });
