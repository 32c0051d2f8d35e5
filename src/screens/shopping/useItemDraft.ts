import { useState } from 'react';
import {
  type Aisle,
  type ChecklistRow,
  foodNameKey,
  type ManualItem,
  manualItemSchema,
} from '#domain';
import { useContent } from '@/hooks/useContent';
import { type FieldErrors, fieldErrors, readNumber } from '@/i18n/validation';

interface Draft {
  name: string;
  qty: string;
  unit: string;
  /** Null until the member chooses one. */
  aisle: Aisle | null;
}

interface ItemDraft extends Draft {
  aisle: Aisle;
  errors: FieldErrors;
  isEdited: boolean;
  change: (changed: Partial<Draft>) => void;
  /** The item, or null with `errors` saying why not. */
  check: () => ManualItem | null;
  reset: () => void;
}

function draftOf(row: ChecklistRow | null): Draft {
  if (!row) return { name: '', qty: '', unit: '', aisle: null };
  return { name: row.name, qty: String(row.qty ?? ''), unit: row.unit, aisle: row.aisle };
}

/** The form for a member's own item. A food that the app knows finds its aisle by itself. */
export function useItemDraft(row: ChecklistRow | null): ItemDraft {
  const foods = useContent('foods').items;
  const aisles = new Map(foods.map(({ name, aisle }) => [foodNameKey(name), aisle]));
  const [draft, setDraft] = useState(draftOf(row));
  const [wasRefused, setWasRefused] = useState(false);
  const aisle = draft.aisle ?? aisles.get(foodNameKey(draft.name)) ?? 'other';
  const parsed = manualItemSchema.safeParse({ ...draft, qty: readNumber(draft.qty), aisle });
  return {
    ...draft,
    aisle,
    errors: wasRefused ? fieldErrors(parsed.error) : {},
    isEdited: JSON.stringify(draft) !== JSON.stringify(draftOf(row)),
    change: (changed) => setDraft({ ...draft, ...changed }),
    check: () => {
      setWasRefused(!parsed.success);
      return parsed.data ?? null;
    },
    reset: () => setDraft(draftOf(row)),
  };
}
