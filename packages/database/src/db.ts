import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Statement } from './statement';
import type { Tables } from './tables';

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

export type Mode = '' | 'isolation level repeatable read, read only';

/**
 * The database, or a transaction on it. Kysely's own `execute` has each query planned afresh and
 * costs a round trip. The methods here avoid both, and are for what every payment runs.
 */
export abstract class Db extends Kysely<Tables> {
  constructor(pool: PostgresPool) {
    super({ dialect: new PostgresDialect({ pool }), plugins });
  }

  /**
   * A transaction's reads that are asked for together run in that order, in one round trip. They
   * overtake an `execute` that has not been awaited, so a lock that they rely on must be a read too.
   */
  abstract read<Row>(statement: Statement<Row>): Promise<Row[]>;

  /** Runs the statements in order, and keeps all or none. */
  abstract write(statements: readonly Statement[]): Promise<void>;

  /** Keeps what `work` did if it returns, and none of it if it throws. Nested, it is a savepoint. */
  abstract atomically<T>(work: Work<T>, mode?: Mode): Promise<T>;
}

/**
 * What is passed to `writeLast` is sent once the work has returned, together with the commit, so
 * its locks are freed without waiting for this process.
 */
export type Work<T> = (tx: Db, writeLast: (statements: readonly Statement[]) => void) => Promise<T>;
