import { showToast } from '@/components/toast';
import { t } from '@/i18n';

export interface ListEdits<Item> {
  insert: (index: number, item: Item) => void;
  update: (index: number, changed: Partial<Item>) => void;
  swap: (index: number, otherIndex: number) => void;
  /** Offers Undo. */
  remove: (index: number, name: string) => void;
}

/** Edits of a list in a form. `apply` gives each one the list as it is by then. */
export function listEdits<Item>(
  items: readonly Item[],
  apply: (edit: (latest: Item[]) => Item[]) => void,
): ListEdits<Item> {
  const insert = (index: number, item: Item): void =>
    apply((latest) => [...latest.slice(0, index), item, ...latest.slice(index)]);
  return {
    insert,
    update: (index, changed) =>
      apply((latest) => latest.map((item, at) => (at === index ? { ...item, ...changed } : item))),
    swap: (index, otherIndex) =>
      apply((latest) =>
        latest.map((item, at) => {
          if (at === index) return latest[otherIndex] ?? item;
          return at === otherIndex ? (latest[index] ?? item) : item;
        }),
      ),
    remove(index, name) {
      const removed = items[index];
      if (removed === undefined) return;
      apply((latest) => latest.filter((_, at) => at !== index));
      showToast(t('staff.editor.removed', { name }), { onUndo: () => insert(index, removed) });
    },
  };
}
