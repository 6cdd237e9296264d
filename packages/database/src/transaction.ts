import type { PostgresPoolClient } from 'kysely';
import PQueue from 'p-queue';
import type pg from 'pg';
import { Db, type TransactionMode, type Work } from './db';
import { LONG_DEADLINES, limitSilence, setDeadlines } from './deadlines';
import { runPipeline } from './pipeline';
import { compileQuery, type Query, type Statement } from './statement';

/** Queries that are sent to the server together, in one round trip. */
interface Pipeline {
  queries: Query[];
  results: Promise<unknown[][]>;
}

const READ_ONLY = '25006';

/** Kysely's own transaction would commit the one around it. */
function refuseKyselyTransaction(): never {
  throw new Error('Nest work in a transaction with `atomically`');
}

/** A transaction on one connection. Statements that start in the same tick share a round trip. */
export class Transaction extends Db {
  /** The connection serves one round trip at a time. */
  private readonly roundTrips = new PQueue({ concurrency: 1 });
  /** The pipeline that has not been sent yet, which new statements join. */
  private pending: Pipeline | undefined;
  /** Once a round trip fails, all later ones fail with its error, until a rollback. */
  private failure: unknown;
  private ended = false;
  private readonly logLines: [fields: object, message: string][] = [];

  private constructor(private readonly client: pg.PoolClient) {
    const forKysely = {
      query: (text: string, values: unknown[]) =>
        this.requireOpen().enqueue(() => client.query(text, values)),
      release: () => undefined,
    } as unknown as PostgresPoolClient;
    super({ connect: async () => forKysely, end: async () => undefined });
  }

  /** Runs `work` in a transaction on this connection, then returns the connection to its pool. */
  static async run<T>(client: pg.PoolClient, work: Work<T>, mode: TransactionMode) {
    const tx = new Transaction(client);
    let broken = false;
    try {
      // Not awaited, so that it is sent with the first reads. If it fails, they fail too.
      tx.begin(mode).catch(() => undefined);
      const { result, last } = await tx.perform(work).finally(() => (tx.ended = true));
      await tx.send([...last, { text: 'commit' }]);
      return { result, logLines: tx.logLines };
    } catch (error) {
      // A failover may have made this server a standby, and a new connection finds the primary.
      broken = (error as pg.DatabaseError).code === READ_ONLY && !mode.snapshot;
      await tx.rollBack('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  override get isTransaction() {
    return true;
  }

  override transaction = refuseKyselyTransaction;
  override startTransaction = refuseKyselyTransaction;

  async read<Row>(statement: Statement<Row>) {
    return (await this.requireOpen().send([compileQuery(statement)])) as Row[];
  }

  async write(statements: readonly Statement[]) {
    if (statements.length > 0) await this.requireOpen().send(statements.map(compileQuery));
  }

  async atomically<T>(work: Work<T>) {
    // Awaited, so that the savepoint is known to exist before anything rolls back to it.
    await this.requireOpen().send([{ text: 'savepoint nested' }]);
    const linesBefore = this.logLines.length;
    try {
      const { result, last } = await this.perform(work);
      await this.requireOpen().send([...last, { text: 'release savepoint nested' }]);
      return result;
    } catch (error) {
      this.logLines.length = linesBefore;
      await this.requireOpen().rollBack('rollback to savepoint nested', 'release savepoint nested');
      throw error;
    }
  }

  logAfterCommit(fields: object, message: string) {
    this.requireOpen().logLines.push([fields, message]);
  }

  private begin({ snapshot, long }: TransactionMode) {
    const commands = [snapshot ? 'begin isolation level repeatable read, read only' : 'begin'];
    if (long) {
      commands.push(...setDeadlines('local', LONG_DEADLINES));
      limitSilence(this.client, LONG_DEADLINES);
    }
    return this.send(commands.map(text => ({ text })));
  }

  /** A statement sent after the commit or rollback would run outside the transaction. */
  private requireOpen() {
    if (this.ended) throw new Error('The transaction has ended');
    return this;
  }

  private async perform<T>(work: Work<T>) {
    const last: Statement[] = [];
    const result = await work(this, statements => last.push(...statements));
    return { result, last: last.map(compileQuery) };
  }

  private rollBack(...commands: string[]) {
    this.pending = undefined;
    // Queued, so that the statements already waiting still fail.
    void this.roundTrips.add(() => (this.failure = undefined));
    return this.send(commands.map(text => ({ text })));
  }

  /** Adds the queries to the pending pipeline, and returns the last one's rows. */
  private async send(queries: Query[]) {
    const pipeline = (this.pending ??= this.openPipeline());
    const count = pipeline.queries.push(...queries);
    return (await pipeline.results)[count - 1];
  }

  private openPipeline(): Pipeline {
    const queries: Query[] = [];
    const results = this.enqueue(async () => {
      // Lets the code that is running add the rest of its statements first.
      await Promise.resolve();
      if (this.pending?.queries === queries) this.pending = undefined;
      return runPipeline(this.client, queries);
    });
    return { queries, results };
  }

  /** Queues a round trip. Later statements must follow it, so they cannot join an earlier pipeline. */
  private enqueue<T>(roundTrip: () => Promise<T>) {
    this.pending = undefined;
    return this.roundTrips.add(async () => {
      if (this.failure) throw this.failure;
      try {
        return await roundTrip();
      } catch (error) {
        this.failure = error;
        throw error;
      }
    });
  }
}
