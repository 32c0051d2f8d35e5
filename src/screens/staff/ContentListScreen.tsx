import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CONTENT_KINDS, type ContentKind } from '#domain';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { listPadding, Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Segments } from '@/components/Segments';
import { Tag } from '@/components/Tag';
import { space } from '@/constants/theme';
import { useSearch } from '@/hooks/useSearch';
import { newId } from '@/services/ids';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { SyncNotice } from '../shell/SyncNotice';
import { type Desk, useDesk } from './editor/desk';
import { DeskPending } from './editor/DeskPending';
import { nameOf } from './editor/forms';
import { openEditor } from './editor/links';
import {
  type EntryState,
  entryState,
  isOffered,
  searchTextsOf,
  STATE_TONES,
  summarise,
  type Summary,
} from './editor/summaries';
import { SummaryRow } from './editor/SummaryRow';

interface ListedEntry extends Summary {
  state: EntryState;
  offered: boolean;
  withdrawn: boolean;
}

const isInProgress = ({ state }: ListedEntry): boolean =>
  state !== 'published' && state !== 'withdrawn';

const FILTERS = {
  all: () => true,
  drafts: isInProgress,
  published: ({ offered }) => offered,
  withdrawn: ({ withdrawn }) => withdrawn,
} satisfies Record<string, (row: ListedEntry) => boolean>;
type Filter = keyof typeof FILTERS;

/** Work in progress first, then the most recently changed. */
function listEntries<Kind extends ContentKind>(kind: Kind, desk: Desk<Kind>): ListedEntry[] {
  const entries = [...(desk.entries ?? [])].sort((first, second) =>
    second.updatedAt.localeCompare(first.updatedAt),
  );
  const neverSaved = Object.values(desk.unsaved).flatMap((form): ListedEntry[] => {
    if (!form || entries.some(({ id }) => id === form.id)) return [];
    const summary = { id: form.id, title: nameOf(form), detail: '' };
    return [{ ...summary, state: 'unsaved', offered: false, withdrawn: false }];
  });
  const saved = entries.flatMap((entry): ListedEntry[] => {
    const item = entry.draft ?? entry.published;
    if (!item) return [];
    const state = entryState(entry, desk.unsaved[entry.id] !== undefined);
    const standing = { state, offered: isOffered(entry), withdrawn: entry.withdrawn };
    return [{ ...summarise(kind, item), ...standing }];
  });
  return [...neverSaved, ...saved].sort(
    (first, second) => Number(isInProgress(second)) - Number(isInProgress(first)),
  );
}

function EntryRow({ kind, row }: { kind: ContentKind; row: ListedEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <SummaryRow
      summary={row}
      title={row.title || t('staff.list.untitled')}
      style={styles.row}
      onPress={() => openEditor(kind, row.id, row.state === 'unsaved')}
    >
      <Row style={styles.state}>
        <Tag status tone={STATE_TONES[row.state]} label={t(`staff.state.${row.state}`)} />
      </Row>
    </SummaryRow>
  );
}

function ContentList({ kind }: { kind: ContentKind }): ReactElement {
  const { t } = useTranslation();
  const desk = useDesk(kind);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const rows = useSearch(listEntries(kind, desk), query, searchTextsOf).filter(FILTERS[filter]);
  if (!desk.entries) return <DeskPending kind={kind} failure={desk.failure} />;
  return (
    <Screen
      scroll={false}
      title={t(`staff.kinds.${kind}.many`)}
      backTo="/staff"
      pinned={
        <>
          <SyncNotice />
          <SearchField label={t('staff.list.search')} value={query} onChangeText={setQuery} />
          <Segments
            label={t('staff.list.show')}
            options={Object.keys(FILTERS) as Filter[]}
            labelOf={(option) => t(`staff.list.filter.${option}`)}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      footer={
        <Button
          glyph={Plus}
          label={t(`staff.kinds.${kind}.add`)}
          onPress={() => openEditor(kind, newId(), true)}
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EntryRow kind={kind} row={item} />}
        ListEmptyComponent={
          <EmptyState
            glyph={SearchX}
            title={t('staff.list.emptyTitle')}
            message={t('staff.list.emptyMessage')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listPadding}
      />
    </Screen>
  );
}

export function ContentListScreen(): ReactElement {
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = CONTENT_KINDS.find((known) => known === params.kind);
  return kind ? <ContentList key={kind} kind={kind} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.small },
  state: { marginTop: 2 },
});
