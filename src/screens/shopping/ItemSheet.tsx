import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { AISLES, type ChecklistRow, manualTickId } from '#domain';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChooseOne } from '@/components/Choose';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/toast';
import { useAction } from '@/hooks/useAction';
import { confirmDiscard } from '@/hooks/useLeaveGuard';
import { saveWithUndo } from '@/hooks/useMealWeekEdits';
import { newId } from '@/services/ids';
import { saveRecord } from '@/stores/records';
import { useItemDraft } from './useItemDraft';

interface Props {
  /** The member's own item to edit, or null to add one. */
  row: ChecklistRow | null;
  onClose: () => void;
}

export function ItemSheet({ row, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { run } = useAction();
  const draft = useItemDraft(row);
  const nameField = useRef<TextInput>(null);
  const [lastAdded, setLastAdded] = useState('');
  const [isAsking, setIsAsking] = useState(false);
  const manualId = row?.manualId;

  async function save(afterwards: (name: string) => void): Promise<void> {
    const item = draft.check();
    if (item && (await run(() => saveRecord('manualItem', manualId ?? newId(), item)))) {
      afterwards(item.name);
    }
  }

  function finish(name: string): void {
    onClose();
    showToast(manualId ? t('common.saved') : t('shopping.item.added', { name }));
  }

  function startAnother(name: string): void {
    setLastAdded(name);
    draft.reset();
    nameField.current?.focus();
  }

  function remove(id: string): void {
    onClose();
    void saveWithUndo(
      [
        { type: 'manualItem', id, data: null },
        { type: 'shoppingTick', id: manualTickId(id), data: null },
      ],
      t('shopping.item.removed', { name: row?.name }),
    );
  }

  async function dismiss(): Promise<void> {
    setIsAsking(draft.isEdited);
    if (!draft.isEdited || (await confirmDiscard())) onClose();
    else setIsAsking(false);
  }

  // A sheet that was swiped away has to open afresh if the member keeps editing.
  if (isAsking) return null;
  const submit = (): void => void save(finish);
  const optional = {
    grow: true,
    placeholder: t('shopping.item.optional'),
    onSubmitEditing: submit,
  };
  return (
    <Sheet
      title={t(row ? 'shopping.item.editTitle' : 'shopping.item.add')}
      onClose={() => void dismiss()}
    >
      {lastAdded !== '' && (
        <Banner tone="done" message={t('shopping.item.added', { name: lastAdded })} />
      )}
      <TextField
        ref={nameField}
        autoFocus={!row}
        autoCapitalize="none"
        enterKeyHint="done"
        label={t('shopping.item.name')}
        value={draft.name}
        error={draft.errors.name}
        onChangeText={(name) => draft.change({ name })}
        onSubmitEditing={submit}
      />
      <Row style={styles.amount}>
        <TextField
          {...optional}
          inputMode="decimal"
          label={t('shopping.item.amount')}
          value={draft.qty}
          error={draft.errors.qty}
          onChangeText={(qty) => draft.change({ qty })}
        />
        <TextField
          {...optional}
          autoCapitalize="none"
          label={t('shopping.item.unit')}
          value={draft.unit}
          error={draft.errors.unit}
          onChangeText={(unit) => draft.change({ unit })}
        />
      </Row>
      <ChooseOne
        label={t('shopping.item.aisle')}
        options={AISLES}
        labelOf={(aisle) => t(`words.aisle.${aisle}`)}
        value={draft.aisle}
        onChange={(aisle) => draft.change({ aisle })}
      />
      <Row>
        {manualId ? (
          <Button grow kind="danger" label={t('common.remove')} onPress={() => remove(manualId)} />
        ) : (
          <Button
            grow
            kind="secondary"
            label={t('shopping.item.addAnother')}
            onPress={() => void save(startAnother)}
          />
        )}
        <Button grow label={t(row ? 'common.save' : 'common.add')} onPress={submit} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'flex-start' } });
