import { useState } from 'react';
import type { ContentKind } from '#domain';
import { useToday } from '@/hooks/useProfile';
import { useExerciseLibrary } from '@/hooks/useTraining';
import { fieldErrors } from '@/i18n/validation';
import { type EntryOf, putDraft } from '@/services/api/staff';
import { dropUnsaved, keepOrigin, keepUnsaved, readDesk, recordEntry } from './desk';
import type { ChangeForm, FormStatus } from './fields';
import { FORM_RULES, type FormByKind } from './forms';
import { compareEdits, type RivalEdit } from './rivalEdit';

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

export interface Draft<Form> {
  form: Form;
  change: ChangeForm<Form>;
  status: FormStatus;
  uploading: boolean;
  rivalEdit: RivalEdit<Form>;
  combine: (winner: 'mine' | 'theirs') => void;
}

interface SendableDraft<Kind extends ContentKind> extends Draft<FormByKind[Kind]> {
  /** Resolves to the saved entry, or marks the fields that are wrong and resolves to null. */
  send: () => Promise<EntryOf<Kind> | null>;
}

/** The form of an open item, from each keystroke until the server has it as a draft. */
export function useDraft<Kind extends ContentKind>({
  kind,
  entry,
  stored,
  unsaved,
  origin,
}: OpenItem<Kind>): SendableDraft<Kind> {
  const { id } = stored;
  const form = unsaved ?? stored;
  const library = useExerciseLibrary();
  const today = useToday();
  const rivalEdit = compareEdits(origin, form, stored);
  const [refusal, setRefusal] = useState<FormStatus['refusal']>(null);
  const [uploads, setUploads] = useState(0);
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
    if (!unsaved) return;
    keepUnsaved(kind, rivalEdit.combine(winner));
    keepOrigin(kind, stored);
  }

  function duringUpload(upload: Promise<unknown>): void {
    setUploads((count) => count + 1);
    void upload.then(() => setUploads((count) => count - 1));
  }

  async function send(): Promise<EntryOf<Kind> | null> {
    const { data, error } = FORM_RULES[kind].read(form, library);
    setRefusal(error ? { path: error.issues[0]?.path.join('.') ?? '' } : null);
    if (!data) return null;
    const saved = await putDraft(kind, data, entry?.updatedAt);
    recordEntry(kind, id, saved);
    // Whatever was typed while the save was on its way is still unsaved.
    if (readDesk(kind).unsaved[id] === unsaved) dropUnsaved(kind, id);
    else if (saved.draft) keepOrigin(kind, FORM_RULES[kind].asForm(saved.draft, today));
    return saved;
  }

  return {
    ...{ form, change, rivalEdit, combine, send },
    status: { errors, refusal, duringUpload },
    uploading: uploads > 0,
  };
}
