import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { ContentKind } from '#domain';
import { useOnline } from '@/hooks/useOnline';
import { type EntryOf, fetchEntries } from '@/services/api/staff';
import type { Folder } from '@/services/storage/folder';
import { currentAccount, currentFolders } from '@/stores/session';
import type { FormByKind } from './forms';

/** One kind of content as this coach has it open. */
export interface Desk<Kind extends ContentKind> {
  /** Null until the server has answered. */
  entries: EntryOf<Kind>[] | null;
  /** Forms with changes that the server hasn't got, by id. They outlive a reload or a crash. */
  unsaved: Partial<Record<string, FormByKind[Kind]>>;
  /** What each of those forms was changed from, which tells whose change a difference is. */
  origins: Partial<Record<string, FormByKind[Kind]>>;
  failure: unknown;
  /** Counts this coach's saves, so that a list fetched before one can't undo it. */
  saves: number;
}

const CLOSED = { entries: null, unsaved: {}, origins: {}, failure: null, saves: 0 };

const useDeskStore = create<Partial<Record<string, unknown>>>(() => ({}));

function deskName(kind: ContentKind): string {
  return `${currentAccount().user.id}/${kind}`;
}

function unsavedFolder(kind: ContentKind): Folder {
  return currentFolders().bulk.within('staff').within(kind);
}

function originsFolder(kind: ContentKind): Folder {
  return currentFolders().bulk.within('staff').within('origins').within(kind);
}

export function readDesk<Kind extends ContentKind>(kind: Kind, name = deskName(kind)): Desk<Kind> {
  return (useDeskStore.getState()[name] ?? CLOSED) as Desk<Kind>;
}

function changeDesk<Kind extends ContentKind>(
  kind: Kind,
  change: (desk: Desk<Kind>) => Partial<Desk<Kind>>,
  name = deskName(kind),
): void {
  const desk = readDesk(kind, name);
  useDeskStore.setState({ [name]: { ...desk, ...change(desk) } });
}

/** Never rejects. */
export async function refreshDesk<Kind extends ContentKind>(kind: Kind): Promise<void> {
  const name = deskName(kind);
  const { entries: held, saves } = readDesk(kind);
  changeDesk(kind, () => ({ failure: null }));
  try {
    const [entries, kept, origins] = await Promise.all([
      fetchEntries(kind),
      held ? [] : unsavedFolder(kind).readAll<FormByKind[Kind]>(),
      held ? [] : originsFolder(kind).readAll<FormByKind[Kind]>(),
    ]);
    const update = (desk: Desk<Kind>): Partial<Desk<Kind>> => ({
      entries: desk.saves === saves ? entries : desk.entries,
      unsaved: { ...Object.fromEntries(kept), ...desk.unsaved },
      origins: { ...Object.fromEntries(origins), ...desk.origins },
    });
    changeDesk(kind, update, name);
  } catch (failure) {
    changeDesk(kind, () => ({ failure }), name);
  }
}

/** Takes in the server's answer to a save; null for an entry that is gone. */
export function recordEntry<Kind extends ContentKind>(
  kind: Kind,
  id: string,
  entry: EntryOf<Kind> | null,
): void {
  changeDesk(kind, ({ entries, saves }) => ({
    entries: [...(entries ?? []).filter((other) => other.id !== id), ...(entry ? [entry] : [])],
    saves: saves + 1,
  }));
}

// On a full device the form still lives in memory, and the leave guard still protects it.
const ignoreFullDevice = (): void => undefined;

export function keepUnsaved<Kind extends ContentKind>(kind: Kind, form: FormByKind[Kind]): void {
  changeDesk(kind, ({ unsaved }) => ({ unsaved: { ...unsaved, [form.id]: form } }));
  unsavedFolder(kind).write(form.id, form).catch(ignoreFullDevice);
}

export function keepOrigin<Kind extends ContentKind>(kind: Kind, form: FormByKind[Kind]): void {
  changeDesk(kind, ({ origins }) => ({ origins: { ...origins, [form.id]: form } }));
  originsFolder(kind).write(form.id, form).catch(ignoreFullDevice);
}

export function dropUnsaved(kind: ContentKind, id: string): void {
  changeDesk(kind, ({ unsaved, origins }) => ({
    unsaved: { ...unsaved, [id]: undefined },
    origins: { ...origins, [id]: undefined },
  }));
  unsavedFolder(kind).remove(id).catch(ignoreFullDevice);
  originsFolder(kind).remove(id).catch(ignoreFullDevice);
}

/** Refreshes when its screen comes to the front or the signal returns. */
export function useDesk<Kind extends ContentKind>(kind: Kind): Desk<Kind> {
  const focused = useIsFocused();
  const online = useOnline();
  useEffect(() => {
    if (focused) void refreshDesk(kind);
  }, [kind, focused, online]);
  return useDeskStore(() => readDesk(kind));
}
