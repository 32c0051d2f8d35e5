import type * as z from 'zod';
import { create } from 'zustand';
import { type RecordData, recordSchemas, type RecordType } from '#domain';
import { syncTransport } from '@/services/api/sync';
import { newId } from '@/services/ids';
import type { AccountFolders } from '@/services/storage/accountFolders';
import type { QueuedChange } from '@/services/sync/outbox';
import { Replica } from '@/services/sync/replica';
import { RecordTable } from './recordTable';

type Tables = { [Type in RecordType]: RecordTable<RecordData<Type>> };
type RecordInput<Type extends RecordType> = z.input<(typeof recordSchemas)[Type]>;

/** Null data deletes the record. */
export type RecordEdit = {
  [Type in RecordType]: { type: Type; id: string; data: RecordInput<Type> | null };
}[RecordType];

interface RecordsState {
  tables: Tables;
  hasPulled: boolean;
  /** False for a moment after a launch, when the shopping tables may lack stored records. */
  isLoaded: boolean;
  unsent: number;
  refused: QueuedChange[];
  /** Unsent saves that could not be read back from the device. */
  damaged: number;
  /** False while the device won't store what the server sends. */
  isCopyStored: boolean;
  /** Counts saves, so that the sync loop can follow them. */
  saves: number;
}

let replica: Replica | null = null;

function readTables(types: Iterable<string>): Tables {
  const tables = [...types].map((type) => [
    type,
    new RecordTable(replica?.read(type) ?? new Map()),
  ]);
  return Object.fromEntries(tables) as Tables;
}

export const useRecordsStore = create<RecordsState>(() => ({
  tables: readTables(Object.keys(recordSchemas)),
  hasPulled: false,
  isLoaded: false,
  unsent: 0,
  refused: [],
  damaged: 0,
  isCopyStored: true,
  saves: 0,
}));

function publish(types: Iterable<string> = []): void {
  if (!replica) return;
  const { hasPulled, isLoaded, isCopyStored, outbox } = replica;
  const queued = outbox.all();
  const refused = queued.filter((change) => change.refusal);
  useRecordsStore.setState((state) => ({
    tables: { ...state.tables, ...readTables(types) },
    hasPulled,
    isLoaded,
    isCopyStored,
    unsent: queued.length - refused.length,
    refused: refused.length === 0 && state.refused.length === 0 ? state.refused : refused,
    damaged: outbox.damaged,
  }));
}

export async function openRecords(folders: AccountFolders): Promise<void> {
  replica = await Replica.open({
    folders,
    transport: syncTransport,
    device: newId().slice(0, 8),
    now: () => Date.now(),
    onChange: publish,
  });
  publish(Object.keys(recordSchemas));
}

/** Shopping records are read after the first screen, so whatever needs them waits for this. */
export async function loadShoppingRecords(): Promise<void> {
  await replica?.loadRest();
}

export function closeRecords(): void {
  replica?.close();
  replica = null;
}

export async function syncRecords(): Promise<void> {
  await replica?.sync().finally(publish);
}

/** Shows what another browser tab has saved, sent or discarded. */
export async function catchUpRecords(): Promise<void> {
  await replica?.catchUp();
}

export function isRecordDeleted(type: RecordType, id: string): boolean {
  return replica?.isDeleted(type, id) ?? false;
}

/** For event handlers. Components read through `useRecords` and `useRecord`. */
export function recordsOf<Type extends RecordType>(type: Type): Tables[Type] {
  return useRecordsStore.getState().tables[type];
}

/**
 * Saves all the edits or none. They show at once; the promise resolves when they are queued on
 * the device, and rejects if one is invalid or the device can't store them.
 */
export async function saveRecords(edits: RecordEdit[]): Promise<void> {
  if (!replica) throw new Error('No account is open.');
  if (edits.length === 0) return;
  await replica.write(
    edits.map(({ type, id, data }) => ({
      type,
      id,
      data: data && recordSchemas[type].parse(data),
    })),
  );
  publish();
  useRecordsStore.setState(({ saves }) => ({ saves: saves + 1 }));
}

export function saveRecord<Type extends RecordType>(
  type: Type,
  id: string,
  data: RecordInput<Type>,
): Promise<void> {
  return saveRecords([{ type, id, data } as RecordEdit]);
}

export function deleteRecord(type: RecordType, id: string): Promise<void> {
  return saveRecords([{ type, id, data: null }]);
}

export async function retryRefused(): Promise<void> {
  // A value that the device failed to read may read well now.
  await catchUpRecords();
  await replica?.outbox.retryRefused();
  publish(Object.keys(recordSchemas));
  await syncRecords();
}

export async function discardSyncProblems(): Promise<void> {
  await replica?.outbox.discardProblems();
  publish();
}
