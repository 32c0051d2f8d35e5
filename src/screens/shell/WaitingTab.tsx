import { useIsFocused } from 'expo-router';
import { type ReactNode, startTransition, useEffect, useState } from 'react';
import { whenIdle } from '@/services/idle';

/** Draws a tab behind the open one while the app is idle, so that its first visit is quick too. */
export function WaitingTab({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [isDrawn, setDrawn] = useState(isFocused);
  if (isFocused && !isDrawn) setDrawn(true);
  useEffect(() => whenIdle(() => startTransition(() => setDrawn(true))), []);
  return isDrawn ? children : null;
}
