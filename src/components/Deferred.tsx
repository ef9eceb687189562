import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` just after the first paint. Use it for the lower part of a long screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
