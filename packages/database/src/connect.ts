import { setImmediate } from 'node:timers/promises';
import {
  CamelCasePlugin,
  CompiledQuery,
  Kysely,
  PostgresDialect,
  type PostgresDialectConfig,
} from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export interface Connection {
  db: Db;
  close(): Promise<void>;
}

export interface Location {
  /** A PostgreSQL server. Without one, the embedded database in `dataDir` is used. */
  url?: string;
  dataDir: string;
  poolSize?: number;
}

/** `numeric` is always a whole amount; `bigint` columns are counts and sequences. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.NUMERIC, BigInt);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

/**
 * Queries here are many small index look-ups, which the planner's defaults for spinning disks turn
 * into scans. The timeout frees the locks of a host that vanishes in mid-transaction.
 */
const SESSION_SETTINGS = CompiledQuery.raw(
  `set random_page_cost = 1.1; set jit = off; set idle_in_transaction_session_timeout = '5min'`,
);

export async function connect({ url, dataDir, poolSize = 10 }: Location): Promise<Connection> {
  if (url) {
    const db = overPool(
      { connectionString: url, max: poolSize, connectionTimeoutMillis: 5000, keepAlive: true },
      {
        onCreateConnection: async connection =>
          void (await connection.executeQuery(SESSION_SETTINGS)),
      },
    );
    return { db, close: () => db.destroy() };
  }
  const { openEmbedded } = await import('./embedded');
  const embedded = await openEmbedded(dataDir);
  // Its queries never yield, so a queue of them would otherwise starve timers and sockets.
  const db = overPool(
    { ...embedded.poolConfig, connectionTimeoutMillis: 30_000 },
    { onReserveConnection: () => setImmediate() },
  );
  return { db, close: () => db.destroy().then(embedded.close) };
}

function overPool(config: pg.PoolConfig, hooks: Omit<PostgresDialectConfig, 'pool'>): Db {
  const pool = new pg.Pool({ ...config, types });
  // A lost connection also fails its query. Unheard, the same error would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool, ...hooks }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
