import { useEffect, useMemo, useReducer } from 'react';

const TICK_MS = 250;

/**
 * Whole seconds left of `seconds`, starting afresh when it or `id` changes. It runs on the
 * monotonic clock, so a phone whose time is wrong counts the same.
 */
export function useCountdown(seconds: number | undefined, id?: unknown): number {
  const run = useMemo(
    () => ({ id, endsAt: performance.now() + (seconds ?? 0) * 1000 }),
    [seconds, id],
  );
  const secondsTo = (endsAt: number) => Math.max(0, Math.ceil((endsAt - performance.now()) / 1000));
  const [, show] = useReducer((_: number, left: number) => left, -1);
  const left = secondsTo(run.endsAt);
  const running = left > 0;

  useEffect(() => {
    if (!running) return;
    show(-1);
    const timer = setInterval(() => show(secondsTo(run.endsAt)), TICK_MS);
    return () => clearInterval(timer);
  }, [run, running]);

  return left;
}
