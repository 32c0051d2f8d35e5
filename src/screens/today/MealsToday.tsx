import type { ReactElement } from 'react';

export function MealsToday(): ReactElement | null {
  return null;
}
