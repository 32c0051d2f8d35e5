import type { RecordData, RecordType, WithId } from '#domain';
import { useRecordsStore } from '@/stores/records';
import type { RecordTable } from '@/stores/recordTable';
import { useWhenInFront } from './useWhenInFront';

/** Every record of the type, oldest edit first. The array changes only when one of them does. */
export function useRecords<Type extends RecordType>(type: Type): WithId<RecordData<Type>>[] {
  return useWhenInFront(useRecordsStore, (state) => state.tables[type].all());
}

/** For looking a few records up among thousands, which lists none of the others. */
export function useRecordTable<Type extends RecordType>(type: Type): RecordTable<RecordData<Type>> {
  return useWhenInFront(useRecordsStore, (state) => state.tables[type]);
}

/** Renders again only when this one record changes. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): WithId<RecordData<Type>> | undefined {
  return useWhenInFront(useRecordsStore, (state) => (id ? state.tables[type].get(id) : undefined));
}
