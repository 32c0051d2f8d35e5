import { type ReactNode, useDeferredValue } from 'react';

/** Draws the lower part of a long screen a moment later, so that the tap that opens it shows at once. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
