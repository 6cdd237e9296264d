import pg from 'pg';
import type { Log } from './db';
import { getSocket, limitSilence, setDeadlines, type Deadlines } from './deadlines';
import { createPool, ignoreError } from './pool';

export const CONNECT_MS = 5000;

const SESSION_SETTINGS = [
  // Queries here are small index look-ups, which the defaults for spinning disks turn into scans.
  'set random_page_cost = 1.1',
  'set jit = off',
  // These let the server notice a host that has vanished, and release its locks.
  'set tcp_keepalives_idle = 5',
  'set tcp_keepalives_interval = 2',
  'set tcp_user_timeout = 15000',
];

/** Opens a pool of connections to a PostgreSQL server, with a deadline on every wait. */
export async function openServer(url: string, size: number, deadlines: Deadlines, log?: Log) {
  await refuseSharedSessions(url);
  const settings = [...SESSION_SETTINGS, ...setDeadlines('session', deadlines)].join(';');
  const idle = new Set<pg.ClientBase>();

  /**
   * Drops a connection that stopped answering, and the idle ones too: after a failover they are all
   * dead, and each would make another caller wait for the timeout.
   */
  function dropSilent(client: pg.ClientBase) {
    const err = Object.assign(new Error('The database did not answer'), { code: 'ETIMEDOUT' });
    log?.error({ err }, 'A database connection went silent');
    for (const suspect of [...idle, client]) getSocket(suspect).destroy(err);
  }

  return createPool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Idle connections are kept, because a new one must prepare its statements again.
    idleTimeoutMillis: 600_000,
    onConnect(client) {
      getSocket(client).on('timeout', () => dropSilent(client));
      limitSilence(client, deadlines);
      return client.query(settings);
    },
  })
    .on('acquire', client => {
      idle.delete(client);
      limitSilence(client, deadlines);
    })
    .on('release', (_error, client) => {
      idle.add(client);
      getSocket(client).setTimeout(0);
    })
    .on('remove', client => idle.delete(client));
}

/**
 * Deadlines and prepared statements belong to a session, so a pooler in transaction mode breaks
 * them. It is detected when one client reaches several server processes, or two clients reach the
 * same one.
 */
async function refuseSharedSessions(url: string) {
  const settings = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_MS,
    query_timeout: CONNECT_MS,
  };
  const clients = [new pg.Client(settings), new pg.Client(settings)];
  const processes = new Set<number | undefined>();
  const pairings = new Set<string>();
  try {
    for (const [index, client] of clients.entries()) {
      await client.on('error', ignoreError).connect();
      for (let asked = 0; asked < 8; asked += 1) {
        const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
        const pid = rows[0]?.pid;
        processes.add(pid);
        pairings.add(`${index} ${pid}`);
      }
    }
  } finally {
    await Promise.all(clients.map(client => client.end()));
  }
  if (processes.size !== clients.length || pairings.size !== clients.length) {
    throw new Error(
      'DATABASE_URL leads to a pooler that shares sessions, such as PgBouncer in transaction mode. Connect to PostgreSQL directly, or set pool_mode = session.',
    );
  }
}
