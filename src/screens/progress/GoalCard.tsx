import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goalStatus } from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useNutritionTargets } from '@/hooks/useMealWeek';
import { useProfile, useToday } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { showWeight } from '@/i18n/format';

export function GoalCard(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const entries = useRecords('progressEntry');
  const logs = useRecords('sessionLog');
  const targets = useNutritionTargets();
  const kcalReason = targets?.kcalReason ?? null;
  const { recentWorkouts, target, guidance } = goalStatus(
    { profile, entries, logs, kcalReason },
    useToday(),
  );
  const hasRaisedTarget =
    guidance === 'losingFast' && !!targets && targets.kcal > targets.suggested.kcal;
  const standing = target
    ? t(target.remainingKg > 0 ? 'progress.goal.toGo' : 'progress.goal.reached', {
        remaining: showWeight(target.remainingKg, profile.units),
        target: showWeight(target.targetKg, profile.units),
      })
    : t('progress.goal.recent', { count: recentWorkouts });
  return (
    <Card edge={guidance === 'losingFast' ? 'warning' : 'action'}>
      <Column gap={2}>
        <Text variant="label" tone="soft">
          {t('progress.goal.label')}
        </Text>
        <Text variant="section">{t(`words.goal.${profile.goal}`)}</Text>
        <Text variant="smallStrong" tone="action">
          {standing}
        </Text>
      </Column>
      {target && <ProgressBar share={target.share} />}
      <Text tone="soft">
        {t(hasRaisedTarget ? 'progress.raisedTarget' : `progress.guidance.${guidance}`)}
      </Text>
      {guidance === 'losingFast' && kcalReason && (
        <Button
          kind="secondary"
          compact
          label={t('progress.raiseTarget')}
          onPress={() => router.push('/nutrition')}
        />
      )}
    </Card>
  );
}
