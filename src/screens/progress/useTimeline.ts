import type { ProgressEntry, SessionLog, WithId } from '#domain';
import { useRecords } from '@/hooks/useRecords';

/** Items with the same key stay in order of last edit, latest first. */
function newestFirst<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] {
  return [...items].reverse().sort((first, second) => {
    const [firstKey, secondKey] = [keyOf(first), keyOf(second)];
    return Number(firstKey < secondKey) - Number(firstKey > secondKey);
  });
}

export function useNewestEntries(): WithId<ProgressEntry>[] {
  return newestFirst(useRecords('progressEntry'), ({ date }) => date);
}

export function useNewestLogs(): WithId<SessionLog>[] {
  return newestFirst(useRecords('sessionLog'), ({ completedAt }) => completedAt);
}
