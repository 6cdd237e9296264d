import { setImmediate } from 'node:timers/promises';
import pg from 'pg';
import { Db, type Mode, type Work } from './db';
import { inOneTrip } from './round-trip';
import { queryOf, type Statement } from './statement';
import { Transaction } from './transaction';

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
const SESSION_SETTINGS = `set random_page_cost = 1.1; set jit = off; set idle_in_transaction_session_timeout = '5min'`;

export async function connect({ url, dataDir, poolSize = 10 }: Location): Promise<Connection> {
  if (url) {
    const db = new Pooled(
      poolOf({
        connectionString: url,
        max: poolSize,
        connectionTimeoutMillis: 5000,
        keepAlive: true,
        // A new connection must prepare its statements and warm its caches, so lulls are sat out.
        idleTimeoutMillis: 600_000,
        onConnect: client => client.query(SESSION_SETTINGS),
      }),
    );
    return { db, close: () => db.close() };
  }
  const { openEmbedded } = await import('./embedded');
  const embedded = await openEmbedded(dataDir);
  const pool = poolOf({ ...embedded.poolConfig, connectionTimeoutMillis: 30_000 });
  const db = new Pooled({
    // Its queries never yield, so a queue of them would otherwise starve timers and sockets.
    connect: () => pool.connect().then(client => setImmediate(client)),
    end: () => pool.end(),
  });
  return { db, close: () => db.close().then(embedded.close) };
}

function poolOf(config: pg.PoolConfig) {
  const pool = new pg.Pool({ ...config, types });
  // A lost connection also fails its query. Unheard, the same error would end the process.
  const ignore = () => undefined;
  return pool.on('error', ignore).on('connect', client => client.on('error', ignore));
}

class Pooled extends Db {
  constructor(private readonly pool: { connect(): Promise<pg.PoolClient>; end(): Promise<void> }) {
    super(pool);
  }

  async read<Row>(statement: Statement<Row>) {
    const query = queryOf(statement);
    const client = await this.pool.connect();
    const [rows] = await inOneTrip(client, [query]).finally(() => client.release());
    return rows as Row[];
  }

  write(statements: readonly Statement[]) {
    return this.atomically(async (_tx, writeLast) => writeLast(statements));
  }

  async atomically<T>(work: Work<T>, mode: Mode = '') {
    return Transaction.run(await this.pool.connect(), work, mode);
  }

  close() {
    return this.pool.end();
  }
}
