import type { Db } from '@florin/database';
import type { Logger } from 'pino';
import type { Clock } from './time/clock';
import type { Config } from './settings/config';

/** The dependencies that every service receives. */
export interface Context {
  db: Db;
  clock: Clock;
  config: Config;
  log: Logger;
}

/** Builds something once for each context, on first use: a partner, a batcher, a cache. */
export function perContext<T>(build: (context: Context) => T): (context: Context) => T {
  const built = new WeakMap<Context, { value: T }>();
  return context => {
    const known = built.get(context) ?? { value: build(context) };
    built.set(context, known);
    return known.value;
  };
}
