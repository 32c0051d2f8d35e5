import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { type ContentKind, PUBLISHED_PLAN_COUNT } from '#domain';
import { goBack } from '@/components/Screen';
import { showToast } from '@/components/toast';
import { useAction } from '@/hooks/useAction';
import { useContent } from '@/hooks/useContent';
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
import { askToConfirm } from '@/stores/confirmation';
import { dropUnsaved, keepUnsaved, readDesk, recordEntry } from './desk';
import type { ChangeForm, FormStatus } from './fields';
import { copyOfForm, FORM_RULES, type FormByKind, nameOf } from './forms';
import { isOffered } from './summaries';

export interface OpenItem<Kind extends ContentKind> {
  kind: Kind;
  /** Undefined until the first save. */
  entry: EntryOf<Kind> | undefined;
  /** The form as the server has it, or a blank one. */
  stored: FormByKind[Kind];
  unsaved: FormByKind[Kind] | undefined;
}

export type EditorSheet = 'actions' | 'problems' | 'replacement';

export interface Editor<Form> {
  form: Form;
  change: ChangeForm<Form>;
  status: FormStatus;
  /** Why the server last refused to publish, in its own sentences. */
  problems: string[];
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
async function publishOrExplain(
  kind: ContentKind,
  id: string,
  replaces?: string,
): Promise<string[]> {
  try {
    recordEntry(kind, id, await publishEntry(kind, id, replaces));
  } catch (failure) {
    if (!(failure instanceof ApiError && failure.code === 'notPublishable')) throw failure;
    return failure.message.split('\n');
  }
  // The pickers offer what the catalogue holds.
  await refreshCatalogue();
  return [];
}

function confirm(action: 'discard' | 'withdraw', message: string): Promise<boolean> {
  return askToConfirm({
    title: t(`staff.editor.${action}Title`),
    message,
    confirmLabel: t(`staff.editor.${action}`),
    destructive: true,
  });
}

export function useEditor<Kind extends ContentKind>({
  kind,
  entry,
  stored,
  unsaved,
}: OpenItem<Kind>): Editor<FormByKind[Kind]> {
  const { id } = stored;
  const form = unsaved ?? stored;
  const navigation = useNavigation();
  const library = useExerciseLibrary();
  const offeredPlans = useContent('plans').items;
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
    const latest = readDesk(kind).unsaved[id] ?? stored;
    keepUnsaved(kind, {
      ...latest,
      ...(typeof changed === 'function' ? changed(latest) : changed),
    });
  };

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

  /** Resolves to whether the server now has the form. */
  async function storeDraft(): Promise<boolean> {
    if (entry && !unsaved) return true;
    const { data, error } = FORM_RULES[kind].read(form, library);
    setRefusal(error ? { path: error.issues[0]?.path.join('.') ?? '' } : null);
    if (!data) return false;
    recordEntry(kind, id, await putDraft(kind, data));
    // Whatever was typed while the save was on its way is still unsaved.
    if (readDesk(kind).unsaved[id] === unsaved) dropUnsaved(kind, id);
    return true;
  }

  async function save(): Promise<void> {
    if (await storeDraft()) showToast(t('staff.editor.saved'));
  }

  async function publish(replacedPlanId?: string): Promise<void> {
    showSheet(null);
    if (!(await storeDraft())) return;
    const isExtraPlan =
      kind === 'plans' && !isOffered(entry) && offeredPlans.length >= PUBLISHED_PLAN_COUNT;
    if (isExtraPlan && !replacedPlanId) return showSheet('replacement');
    const found = await publishOrExplain(kind, id, replacedPlanId);
    setProblems(found);
    if (found.length > 0) return showSheet('problems');
    showToast(t('staff.editor.published'));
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
    const message = t(published ? 'staff.editor.discardEdit' : 'staff.editor.discardWhole');
    if (!(await confirm('discard', message))) return;
    if (entry?.draft) await removeDraft(kind, id);
    if (!published) leave();
    setProblems([]);
    dropUnsaved(kind, id);
    recordEntry(kind, id, published && { ...published, draft: null });
  }

  async function withdraw(): Promise<void> {
    showSheet(null);
    if (!(await confirm('withdraw', t('staff.editor.withdrawMessage')))) return;
    recordEntry(kind, id, await withdrawEntry(kind, id));
    showToast(t('staff.editor.withdrawn'));
    await refreshCatalogue();
  }

  return {
    ...{ form, change, problems, busy, sheet, showSheet, duplicate },
    status: { errors, refusal, duringUpload },
    uploading: uploads > 0,
    save: () => void run(save),
    publish: (replacedPlanId) => void run(() => publish(replacedPlanId)),
    discard: () => void run(discard),
    withdraw: () => void run(withdraw),
  };
}
