import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ContentKind } from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { space } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import { Picker } from './Picker';
import { summarise } from './summaries';
import { SummaryRow } from './SummaryRow';

interface Props {
  kind: ContentKind;
  label: string;
  id: string | null;
  onPick: (id: string) => void;
  /** Lets the field be left empty. */
  onClear?: () => void;
  emptyLabel?: string;
}

/** A field whose value is another item, shown and chosen by name. */
export function PickedField({ kind, label, id, onPick, onClear, emptyLabel }: Props): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const item = useContent(kind).byId.get(id ?? '');
  const nothing = emptyLabel ?? t('staff.editor.none');
  const summary = item ? summarise(kind, item) : { id: '', title: nothing, detail: '' };

  function clear(): void {
    setPicking(false);
    onClear?.();
  }

  return (
    <Card inset style={styles.card}>
      <SummaryRow
        summary={summary}
        overline={item?.withdrawn ? `${label} · ${t('staff.state.withdrawn')}` : label}
        tone={item ? 'text' : 'soft'}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Picker
          kind={kind}
          title={label}
          onPick={(picked) => onPick(picked.id)}
          onClose={() => setPicking(false)}
        >
          {onClear && item && <Button compact kind="secondary" label={nothing} onPress={clear} />}
        </Picker>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.small } });
