import type { ReactElement } from 'react';

export function TrainingToday(): ReactElement | null {
  return null;
}
