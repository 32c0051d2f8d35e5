import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { exercisesByGain } from '#domain';
import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useIsCramped } from '@/components/useIsCramped';
import { space } from '@/constants/theme';
import { useProfile } from '@/hooks/useProfile';
import { useStreak, useTrainingHistory } from '@/hooks/useTraining';
import { showNumber } from '@/i18n/format';
import { SyncNotice } from '../shell/SyncNotice';
import { StatRow } from '../train/StatRow';
import { BestRow } from './BestRow';
import { NoEntries, NoWorkouts } from './emptyStates';
import { GoalCard } from './GoalCard';
import { MeasureChart } from './MeasureChart';
import { PhotoGallery } from './PhotoGallery';
import { EntryRow, LogRow } from './rows';
import { useNewestEntries, useNewestLogs } from './useTimeline';

const RECENT_ROWS = 3;

function Recent({
  title,
  allAt,
  children,
}: {
  title: string;
  allAt: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section
      title={title}
      action={{ label: t('progress.seeAll'), onPress: () => router.push(allAt) }}
    >
      <Card>{children}</Card>
    </Section>
  );
}

function TopBests(): ReactElement | null {
  const { t } = useTranslation();
  const exerciseIds = exercisesByGain(useTrainingHistory()).slice(0, RECENT_ROWS);
  return exerciseIds.length === 0 ? null : (
    <Recent title={t('progress.bests.title')} allAt="/bests">
      {exerciseIds.map((id) => (
        <BestRow key={id} exerciseId={id} />
      ))}
    </Recent>
  );
}

export function ProgressTab(): ReactElement {
  const { t } = useTranslation();
  const entries = useNewestEntries();
  const logs = useNewestLogs();
  const streak = useStreak();
  const liftsLead = useProfile().goal === 'strength';
  const isCramped = useIsCramped();
  const add = { glyph: Plus, label: t('progress.add'), onPress: () => router.push('/entries/new') };
  return (
    <Screen
      tab
      title={t('tabs.progress')}
      actions={
        isCramped ? (
          <IconButton raised tone="action" {...add} />
        ) : (
          <Button compact style={styles.add} {...add} />
        )
      }
    >
      <SyncNotice />
      <StatRow
        stats={[
          { label: t('progress.stats.workouts'), value: showNumber(logs.length) },
          { label: t('progress.stats.streak'), value: showNumber(streak.current) },
          { label: t('progress.stats.longest'), value: showNumber(streak.longest) },
        ]}
      />
      <GoalCard />
      {liftsLead && <TopBests />}
      {entries.length > 0 ? <MeasureChart /> : <NoEntries />}
      <AfterFirstPaint>
        {entries.length > 0 && (
          <>
            <PhotoGallery entries={entries} />
            <Recent title={t('progress.entries.title')} allAt="/entries">
              {entries.slice(0, RECENT_ROWS).map((entry) => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            </Recent>
          </>
        )}
        {!liftsLead && <TopBests />}
        {logs.length > 0 ? (
          <Recent title={t('progress.history.recent')} allAt="/history">
            {logs.slice(0, RECENT_ROWS).map((log) => (
              <LogRow key={log.id} log={log} />
            ))}
          </Recent>
        ) : (
          <NoWorkouts />
        )}
      </AfterFirstPaint>
    </Screen>
  );
}

const styles = StyleSheet.create({ add: { marginRight: space.small } });
