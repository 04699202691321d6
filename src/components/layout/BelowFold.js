import { useDeferredValue } from 'react';

/** Mounts `children` in a second, interruptible render, so that what is above them shows first. */
export function BelowFold({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
