import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { exercisesByGain } from '#domain';
import { Card } from '@/components/Card';
import { listPadding, Screen } from '@/components/Screen';
import { space } from '@/constants/theme';
import { useTrainingHistory } from '@/hooks/useTraining';
import { BestRow } from './BestRow';
import { NoEntries, NoWorkouts } from './emptyStates';
import { EntryRow, LogRow } from './rows';
import { useNewestEntries, useNewestLogs } from './useTimeline';

interface Props<Item> {
  title: string;
  items: Item[];
  rowOf: (item: Item) => ReactElement;
  empty: ReactElement;
}

function Timeline<Item extends { id: string }>({
  title,
  items,
  rowOf,
  empty,
}: Props<Item>): ReactElement {
  return (
    <Screen title={title} backTo="/progress" scroll={false}>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listPadding}
        ListEmptyComponent={empty}
        renderItem={({ item }) => <Card style={styles.card}>{rowOf(item)}</Card>}
      />
    </Screen>
  );
}

export function WorkoutHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Timeline
      title={t('progress.history.title')}
      items={useNewestLogs()}
      rowOf={(log) => <LogRow log={log} />}
      empty={<NoWorkouts />}
    />
  );
}

export function PersonalBestsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Timeline
      title={t('progress.bests.title')}
      items={exercisesByGain(useTrainingHistory()).map((id) => ({ id }))}
      rowOf={({ id }) => <BestRow exerciseId={id} />}
      empty={<NoWorkouts />}
    />
  );
}

export function AllEntriesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Timeline
      title={t('progress.entries.title')}
      items={useNewestEntries()}
      rowOf={(entry) => <EntryRow entry={entry} />}
      empty={<NoEntries />}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.small, paddingVertical: space.small },
});
