import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { type ContentKind, firstFreeWeek, PUBLISHED_PLAN_COUNT } from '#domain';
import { goBack } from '@/components/Screen';
import { showToast } from '@/components/toast';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { t } from '@/i18n';
import { ApiError } from '@/services/api/apiError';
import { type EntryOf, publishEntry, removeDraft, withdrawEntry } from '@/services/api/staff';
import { newId } from '@/services/ids';
import { refreshCatalogue } from '@/stores/catalogue';
import { dropUnsaved, keepUnsaved, readDesk, recordEntry, refreshDesk } from './desk';
import { copyOfForm, type FormByKind, nameOf } from './forms';
import { editorPath } from './links';
import {
  confirmDiscarding,
  confirmPublishing,
  confirmWithdrawing,
  useSituation,
} from './questions';
import { isOffered } from './summaries';
import { type Draft, type OpenItem, useDraft } from './useDraft';

export type EditorSheet = 'actions' | 'problems' | 'replacement' | 'rival';

export interface Editor<Form> extends Draft<Form> {
  /** Why the server last refused to publish, in its own sentences. */
  problems: string[];
  busy: boolean;
  sheet: EditorSheet | null;
  showSheet: (sheet: EditorSheet | null) => void;
  save: () => void;
  publish: (replacedPlanId?: string) => void;
  duplicate: () => void;
  discard: () => void;
  withdraw: () => void;
}

/** Resolves to the problems that kept it from being published; none if it was. */
async function publishOrExplain<Kind extends ContentKind>(
  kind: Kind,
  entry: EntryOf<Kind>,
  replaces?: string,
): Promise<string[]> {
  try {
    recordEntry(kind, entry.id, await publishEntry(kind, entry, replaces));
  } catch (failure) {
    if (!(failure instanceof ApiError && failure.code === 'notPublishable')) throw failure;
    return failure.message.split('\n');
  }
  // The pickers offer what the catalogue holds.
  await refreshCatalogue();
  return [];
}

/** What a coach can do with an open item: save, publish, duplicate, discard or withdraw it. */
export function useEditor<Kind extends ContentKind>(
  item: OpenItem<Kind>,
): Editor<FormByKind[Kind]> {
  const { kind, entry, unsaved } = item;
  const { send, ...draft } = useDraft(item);
  const { form } = draft;
  const { id } = form;
  const navigation = useNavigation();
  const situation = useSituation();
  const { busy, run } = useAction();
  const [problems, setProblems] = useState<string[]>([]);
  const [sheet, showSheet] = useState<EditorSheet | null>(null);
  const release = useLeaveGuard(unsaved !== undefined, () => dropUnsaved(kind, id));

  function combine(winner: 'mine' | 'theirs'): void {
    showSheet(null);
    draft.combine(winner);
  }

  /** Runs an action, and shows the other coach's edit if the server refuses it for that. */
  function perform(action: () => Promise<void>): void {
    void run(() =>
      action().catch(async (failure: unknown) => {
        if (!(failure instanceof ApiError && failure.code === 'editedElsewhere')) throw failure;
        await refreshDesk(kind);
        if (readDesk(kind).failure) throw failure;
        showSheet('rival');
      }),
    );
  }

  function leave(): void {
    // The coach may have gone elsewhere while the request was on its way.
    if (!navigation.isFocused()) return;
    release();
    goBack(`/staff/${kind}`);
  }

  /** Resolves to the entry once the server has the form, or to null if it can't be sent yet. */
  async function storeDraft(): Promise<EntryOf<Kind> | null> {
    if (entry && !unsaved) return entry;
    if (draft.rivalEdit.changed.length === 0) return send();
    showSheet('rival');
    return null;
  }

  async function save(): Promise<void> {
    if (await storeDraft()) showToast(t('staff.editor.saved'));
  }

  async function publish(replacedPlanId?: string): Promise<void> {
    showSheet(null);
    const saved = await storeDraft();
    if (!saved) return;
    const isExtraPlan =
      kind === 'plans' &&
      !isOffered(entry) &&
      situation.offered.plans.length >= PUBLISHED_PLAN_COUNT;
    if (isExtraPlan && !replacedPlanId) return showSheet('replacement');
    if (!(await confirmPublishing(kind, saved, situation))) return;
    const found = await publishOrExplain(kind, saved, replacedPlanId);
    setProblems(found);
    if (found.length > 0) return showSheet('problems');
    showToast(t('staff.editor.published', { name: nameOf(form).trim() }));
    if (!readDesk(kind).unsaved[id]) leave();
  }

  function duplicate(): void {
    const copy = {
      id: newId(),
      name: t('staff.editor.copyName', { name: nameOf(form) }),
      freeWeek: firstFreeWeek(situation.today, situation.offered['meal-plans']),
    };
    showSheet(null);
    keepUnsaved(kind, copyOfForm(kind, form, copy));
    // An original with unsaved changes stays open behind its copy.
    router[unsaved ? 'push' : 'replace'](editorPath(kind, copy.id, true));
  }

  async function discard(): Promise<void> {
    showSheet(null);
    const published = entry?.published ? entry : null;
    if (!(await confirmDiscarding(published !== null))) return;
    if (entry?.draft) await removeDraft(kind, id, entry.updatedAt);
    if (!published) leave();
    setProblems([]);
    dropUnsaved(kind, id);
    recordEntry(kind, id, published && { ...published, draft: null });
    // The next save has to name the entry's new time.
    if (published && entry?.draft) await refreshDesk(kind);
  }

  async function withdraw(): Promise<void> {
    showSheet(null);
    if (!(await confirmWithdrawing(kind, id, situation))) return;
    recordEntry(kind, id, await withdrawEntry(kind, id));
    showToast(t('staff.editor.withdrawn'));
    await refreshCatalogue();
  }

  return {
    ...draft,
    ...{ problems, busy, sheet, showSheet, duplicate, combine },
    save: () => perform(save),
    publish: (replacedPlanId) => perform(() => publish(replacedPlanId)),
    discard: () => perform(discard),
    withdraw: () => perform(withdraw),
  };
}
