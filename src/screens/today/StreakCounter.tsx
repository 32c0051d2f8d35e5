import type { ReactElement } from 'react';

export function StreakCounter(): ReactElement | null {
  return null;
}
