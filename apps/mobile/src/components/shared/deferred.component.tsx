import { useDeferredValue, type ReactNode } from 'react';

/** Builds its children just after the first paint, so that what is around them shows at once. */
export const Deferred = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) ? children : null;
