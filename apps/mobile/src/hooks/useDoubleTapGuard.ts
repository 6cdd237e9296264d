import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '@/state/double-tap.state';

/** False just after mounting, while a tap could be half of a double tap on the previous screen. */
export function useDoubleTapGuard() {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isReady;
}
