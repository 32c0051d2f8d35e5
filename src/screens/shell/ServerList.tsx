import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { ErrorState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { listPadding } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { space } from '@/constants/theme';
import { failureMessage } from '@/hooks/failureMessage';
import { useOnline } from '@/hooks/useOnline';
import type { LiveList } from '@/hooks/usePagedList';

interface Props<Item> {
  list: LiveList<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  /** A conversation: the list's first item is at the bottom, where it opens. */
  fromBottom?: boolean;
}

const OPEN_AT_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 };

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A paged list from the server, with its skeleton, error and empty states. */
export function ServerList<Item>({
  list,
  renderItem,
  empty,
  header,
  fromBottom,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [pulling, setPulling] = useState(false);
  const { items, failure } = list;
  const retry = (): void => void list.refresh();
  const waiting = failure ? (
    <ErrorState message={failureMessage(failure)} onRetry={retry} />
  ) : (
    <Skeleton heights={[120, 120, 120]} />
  );

  function pullToRefresh(): void {
    setPulling(true);
    void list.refresh().then(() => setPulling(false));
  }

  return (
    <FlashList
      // A conversation is laid out from its end, so it starts afresh once it has messages.
      key={fromBottom && items?.length ? 'filled' : 'plain'}
      data={fromBottom ? [...(items ?? [])].reverse() : items}
      keyExtractor={list.keyOf}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={items ? empty : waiting}
      ListHeaderComponent={
        <Column gap={space.gap} style={styles.header}>
          {header}
          {!!failure && items && online && (
            <Banner
              message={failureMessage(failure)}
              action={{ label: t('common.retry'), onPress: retry }}
            />
          )}
        </Column>
      }
      maintainVisibleContentPosition={fromBottom ? OPEN_AT_BOTTOM : { disabled: true }}
      onStartReached={fromBottom ? list.extend : undefined}
      onEndReached={fromBottom ? undefined : list.extend}
      onEndReachedThreshold={2}
      refreshing={pulling}
      onRefresh={fromBottom ? undefined : pullToRefresh}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listPadding}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.gap },
  header: { paddingBottom: space.gap },
});
