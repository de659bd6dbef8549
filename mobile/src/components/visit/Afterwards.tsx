import { useDeferredValue, type ReactNode } from 'react';

/**
 * Draws its children just after the rest of the screen, so that a saved step and the next button wait for none of them.
 * Not for a field that she types in, which must not lag.
 */
export function Afterwards({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
