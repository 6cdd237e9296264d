import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 500;

/** False while a tap could still be the second of a pair, meant for what was here before. */
export function useSteadied() {
  const [steadied, setSteadied] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSteadied(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return steadied;
}
