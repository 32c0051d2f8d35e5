import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import type { ContentByKind, ContentKind } from '#domain';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import { useSearch } from '@/hooks/useSearch';
import { searchTextsOf, summarise } from './summaries';
import { SummaryRow } from './SummaryRow';

const PAGE_SIZE = 20;
// Tall whatever is found, so that the search field doesn't move while the coach types.
const SHARE_OF_HEIGHT = 0.8;

interface Props<Kind extends ContentKind> {
  kind: Kind;
  title: string;
  onPick: (item: ContentByKind[Kind]) => void;
  onClose: () => void;
  /** The likeliest choices for what was typed, which go first. */
  suggest?: (items: ContentByKind[Kind][], query: string) => ContentByKind[Kind][];
  /** Other choices, shown until something is typed. */
  children?: ReactNode;
  /** Goes under the results once something is typed. */
  afterResults?: (query: string) => ReactNode;
}

/** Chooses one published item by its name. */
export function Picker<Kind extends ContentKind>({
  kind,
  title,
  onPick,
  onClose,
  suggest,
  children,
  afterResults,
}: Props<Kind>): ReactElement {
  const { t } = useTranslation();
  const { items } = useContent(kind);
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState(PAGE_SIZE);
  const minHeight = useWindowDimensions().height * SHARE_OF_HEIGHT;
  const query = typed.trim();
  const rows = items.map((item) => ({ ...summarise(kind, item), item }));
  const matches = useSearch(rows, query, searchTextsOf).map(({ item }) => item);
  const found = [...new Set([...(suggest?.(items, query) ?? []), ...matches])];

  function pick(item: ContentByKind[Kind]): void {
    onClose();
    onPick(item);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap={space.gap} style={{ minHeight }}>
        <SearchField
          label={t('staff.list.search')}
          value={typed}
          onChangeText={setTyped}
          autoFocus={Platform.OS === 'web'}
        />
        {query === '' && children}
        {found.slice(0, shown).map((item) => (
          <SummaryRow
            key={item.id}
            summary={summarise(kind, item)}
            trailing={null}
            onPress={() => pick(item)}
          />
        ))}
        {found.length === 0 && <Text tone="soft">{t('staff.picker.nothing')}</Text>}
        {found.length > shown && (
          <Button
            kind="quiet"
            label={t('staff.picker.more')}
            onPress={() => setShown(shown + PAGE_SIZE)}
          />
        )}
        {query !== '' && afterResults?.(query)}
      </Column>
    </Sheet>
  );
}
