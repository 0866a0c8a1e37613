import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a later, low-priority render, so that what is visible at first does not wait for them. */
export function AfterFirstPaint({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
