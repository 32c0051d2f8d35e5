import type { RecordData, RecordType, WithId } from '#domain';
import { useRecordsStore } from '@/stores/records';

/** Every record of the type, oldest edit first. The array changes only when one of them does. */
export function useRecords<Type extends RecordType>(type: Type): WithId<RecordData<Type>>[] {
  return useRecordsStore((state) => state.tables[type].all());
}

/** Renders again only when this one record changes. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): WithId<RecordData<Type>> | undefined {
  return useRecordsStore((state) => (id ? state.tables[type].get(id) : undefined));
}
