import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Statement } from './statement';
import type { Tables } from './tables';

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

export interface TransactionMode {
  /** Read-only, and every read sees the database as it stood at one moment. */
  snapshot?: boolean;
  /**
   * Uses the long deadlines of a migration or import, so it must take no lock that payments need.
   */
  long?: boolean;
}

export type Log = Record<'info' | 'error', (fields: object, message: string) => void>;

/**
 * The database, or a transaction on it. Kysely's `execute` plans each query afresh and costs a
 * round trip. `read` and `write` use prepared statements and share round trips, so the payment path
 * uses those.
 */
export abstract class Db extends Kysely<Tables> {
  constructor(pool: PostgresPool) {
    super({ dialect: new PostgresDialect({ pool }), plugins });
  }

  /** The same database, with the use of the connections that are reserved for payments. */
  get priority(): Db {
    return this;
  }

  /**
   * In a transaction, reads that start in the same tick run in that order, in one round trip. They
   * can run before an `execute` that has not been awaited, so take any lock that they rely on with
   * `read` too.
   */
  abstract read<Row>(statement: Statement<Row>): Promise<Row[]>;

  /** Runs the statements in order, atomically. */
  abstract write(statements: readonly Statement[]): Promise<void>;

  /**
   * Commits if `work` returns and rolls back if it throws. Inside a transaction, it uses a
   * savepoint.
   */
  abstract atomically<T>(work: Work<T>, mode?: TransactionMode): Promise<T>;

  /** Logs a line once the transaction has committed, and never if the work is undone. */
  abstract logAfterCommit(fields: object, message: string): void;
}

/**
 * The body of a transaction. Statements passed to `writeLast` are sent with the commit, in one
 * round trip, so the locks that they take are released without waiting for this process.
 */
export type Work<T> = (tx: Db, writeLast: (statements: readonly Statement[]) => void) => Promise<T>;
