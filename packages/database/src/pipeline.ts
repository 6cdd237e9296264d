import type pg from 'pg';

const AFTER_A_FAILURE = '25P02';

const lastFailures = new WeakMap<pg.Client, unknown>();

/**
 * Sends a query at once, without waiting for the answers to those before it. One that fails only
 * because an earlier one did is given that one's error, so the cause is seen whichever is awaited.
 */
export function pipe(client: pg.Client, query: string | pg.QueryConfig) {
  const { stream } = client.connection;
  // Queries asked for together then cost one system call. The embedded database has no socket.
  stream.cork?.();
  process.nextTick(() => stream.uncork?.());
  return client.query(query).catch((error: pg.DatabaseError) => {
    if (error.code !== AFTER_A_FAILURE) lastFailures.set(client, error);
    throw lastFailures.get(client) ?? error;
  });
}
