import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { type ContentKind, PUBLISHED_PLAN_COUNT } from '#domain';
import { goBack } from '@/components/Screen';
import { showToast } from '@/components/toast';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useExerciseLibrary } from '@/hooks/useTraining';
import { t } from '@/i18n';
import { fieldErrors } from '@/i18n/validation';
import { ApiError } from '@/services/api/apiError';
import {
  type EntryOf,
  publishEntry,
  putDraft,
  removeDraft,
  withdrawEntry,
} from '@/services/api/staff';
import { newId } from '@/services/ids';
import { refreshCatalogue } from '@/stores/catalogue';
import { dropUnsaved, keepOrigin, keepUnsaved, readDesk, recordEntry, refreshDesk } from './desk';
import type { ChangeForm, FormStatus } from './fields';
import { copyOfForm, FORM_RULES, type FormByKind, nameOf } from './forms';
import {
  confirmDiscarding,
  confirmPublishing,
  confirmWithdrawing,
  useSituation,
} from './questions';
import { compareEdits, type RivalEdit } from './rivalEdit';
import { isOffered } from './summaries';

export interface OpenItem<Kind extends ContentKind> {
  kind: Kind;
  /** Undefined until the first save. */
  entry: EntryOf<Kind> | undefined;
  /** The form as the server has it, or a blank one. */
  stored: FormByKind[Kind];
  unsaved: FormByKind[Kind] | undefined;
  /** What `stored` was when the unsaved changes began. */
  origin: FormByKind[Kind];
}

export type EditorSheet = 'actions' | 'problems' | 'replacement' | 'rival';

export interface Editor<Form> {
  form: Form;
  change: ChangeForm<Form>;
  status: FormStatus;
  /** Why the server last refused to publish, in its own sentences. */
  problems: string[];
  rivalEdit: RivalEdit<Form>;
  combine: (winner: 'mine' | 'theirs') => void;
  busy: boolean;
  uploading: boolean;
  sheet: EditorSheet | null;
  showSheet: (sheet: EditorSheet | null) => void;
  save: () => void;
  publish: (replacedPlanId?: string) => void;
  duplicate: () => void;
  discard: () => void;
  withdraw: () => void;
}

function editorPath(kind: ContentKind, id: string, isNew: boolean): string {
  return `/staff/${kind}/${id}${isNew ? '?new=1' : ''}`;
}

export function openEditor(kind: ContentKind, id: string, isNew = false): void {
  router.push(editorPath(kind, id, isNew));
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

export function useEditor<Kind extends ContentKind>({
  kind,
  entry,
  stored,
  unsaved,
  origin,
}: OpenItem<Kind>): Editor<FormByKind[Kind]> {
  const { id } = stored;
  const form = unsaved ?? stored;
  const navigation = useNavigation();
  const library = useExerciseLibrary();
  const situation = useSituation();
  const rivalEdit = compareEdits(origin, form, stored);
  const { busy, run } = useAction();
  const [refusal, setRefusal] = useState<FormStatus['refusal']>(null);
  const [problems, setProblems] = useState<string[]>([]);
  const [uploads, setUploads] = useState(0);
  const [sheet, showSheet] = useState<EditorSheet | null>(null);
  const release = useLeaveGuard(unsaved !== undefined, () => dropUnsaved(kind, id));
  const errors = refusal ? fieldErrors(FORM_RULES[kind].read(form, library).error) : {};
  // Once all is put right, the next empty field isn't marked before the coach has reached it.
  if (refusal && Object.keys(errors).length === 0) setRefusal(null);

  const change: ChangeForm<FormByKind[Kind]> = (changed) => {
    const desk = readDesk(kind);
    const latest = desk.unsaved[id] ?? stored;
    if (!desk.origins[id]) keepOrigin(kind, stored);
    keepUnsaved(kind, {
      ...latest,
      ...(typeof changed === 'function' ? changed(latest) : changed),
    });
  };

  function combine(winner: 'mine' | 'theirs'): void {
    showSheet(null);
    if (!unsaved) return;
    keepUnsaved(kind, rivalEdit.combine(winner));
    keepOrigin(kind, stored);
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

  function duringUpload(upload: Promise<unknown>): void {
    setUploads((count) => count + 1);
    void upload.then(() => setUploads((count) => count - 1));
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
    if (rivalEdit.changed.length > 0) {
      showSheet('rival');
      return null;
    }
    const { data, error } = FORM_RULES[kind].read(form, library);
    setRefusal(error ? { path: error.issues[0]?.path.join('.') ?? '' } : null);
    if (!data) return null;
    const saved = await putDraft(kind, data, entry?.updatedAt);
    recordEntry(kind, id, saved);
    // Whatever was typed while the save was on its way is still unsaved.
    if (readDesk(kind).unsaved[id] === unsaved) dropUnsaved(kind, id);
    else if (saved.draft) keepOrigin(kind, FORM_RULES[kind].asForm(saved.draft, situation.today));
    return saved;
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
    const copy = { id: newId(), name: t('staff.editor.copyName', { name: nameOf(form) }) };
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
    ...{ form, change, problems, busy, sheet, showSheet, duplicate, rivalEdit, combine },
    status: { errors, refusal, duringUpload },
    uploading: uploads > 0,
    save: () => perform(save),
    publish: (replacedPlanId) => perform(() => publish(replacedPlanId)),
    discard: () => perform(discard),
    withdraw: () => perform(withdraw),
  };
}
