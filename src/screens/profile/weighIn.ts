import type { CalendarDate } from '#domain';
import { newId } from '@/services/ids';
import type { RecordEdit } from '@/stores/records';

export function weighIn(weightKg: number, date: CalendarDate): RecordEdit {
  const unmeasured = { waistCm: null, hipsCm: null, chestCm: null, photoKey: null, note: null };
  return { type: 'progressEntry', id: newId(), data: { date, weightKg, ...unmeasured } };
}
