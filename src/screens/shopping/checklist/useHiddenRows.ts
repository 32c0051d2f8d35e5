import { useState } from 'react';
import type { ChecklistRow } from '#domain';
import { isBought } from '../wording';

interface HiddenRows {
  isHidden: (row: ChecklistRow) => boolean;
  /** What `toggle` does next; null while nothing is ticked. */
  next: 'hide' | 'show' | null;
  toggle: () => void;
}

/** Hides what is ticked at that moment. A later tick stays put, so no row moves under the thumb. */
export function useHiddenRows(rows: readonly ChecklistRow[]): HiddenRows {
  const [hiddenIds, setHiddenIds] = useState<ReadonlySet<string>>(new Set());
  const boughtIds = rows.filter(isBought).map(({ tickId }) => tickId);
  const stillHidden = boughtIds.filter((id) => hiddenIds.has(id));
  // A row that is needed again, or was unticked on another device, comes back and then stays.
  if (stillHidden.length < hiddenIds.size) setHiddenIds(new Set(stillHidden));
  const canHideMore = boughtIds.some((id) => !hiddenIds.has(id));
  return {
    isHidden: (row) => hiddenIds.has(row.tickId),
    next: canHideMore ? 'hide' : boughtIds.length > 0 ? 'show' : null,
    toggle: () => setHiddenIds(new Set(canHideMore ? boughtIds : [])),
  };
}
