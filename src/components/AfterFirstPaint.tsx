import { type ReactNode, useDeferredValue } from 'react';

interface Props {
  children: ReactNode;
  /** The first few of a list of keyed children, which then stay as they are. */
  meanwhile?: ReactNode;
}

/** Draws the lower part of a long screen a moment later, so that the tap that opens it shows at once. */
export function AfterFirstPaint({ children, meanwhile = null }: Props): ReactNode {
  return useDeferredValue(true, false) ? children : meanwhile;
}
