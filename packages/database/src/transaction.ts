import type { PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { Db, type Mode, type Work } from './db';
import { pipe } from './pipeline';
import { prepare, send, type Statement } from './prepared';

/** A transaction on one connection, which sends statements without waiting for earlier answers. */
export class Transaction extends Db {
  private readonly begun: Promise<unknown>;
  private ended = false;

  private constructor(
    private readonly held: pg.PoolClient,
    mode: Mode,
  ) {
    const forKysely = {
      query: (text: string, values: unknown[]) =>
        this.begun.then(() => pipe(this.client, { text, values })),
      release: () => undefined,
    } as unknown as PostgresPoolClient;
    super({ connect: async () => forKysely, end: async () => undefined });
    this.begun = pipe(held, `begin ${mode}`);
  }

  /** Takes the connection over, and gives it back to its pool at the end. */
  static async run<T>(connection: pg.PoolClient, work: Work<T>, mode: Mode) {
    const tx = new Transaction(connection, mode);
    let broken = false;
    try {
      const [result] = await Promise.all([tx.perform(work, 'commit'), tx.begun]);
      return result;
    } catch (error) {
      tx.ended = true;
      await connection.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      tx.ended = true;
      connection.release(broken);
    }
  }

  override get isTransaction() {
    return true;
  }

  async read<Row>(statement: Statement<Row>) {
    const [, rows] = await Promise.all([
      this.begun,
      send<Row>(this.client, prepare(this, statement)),
    ]);
    return rows;
  }

  async write(statements: readonly Statement[]) {
    await this.sendAll(statements);
  }

  async atomically<T>(work: Work<T>) {
    await this.sendAll([], 'savepoint nested');
    try {
      return await this.perform(work, 'release savepoint nested');
    } catch (error) {
      await this.sendAll([], 'rollback to savepoint nested; release savepoint nested');
      throw error;
    }
  }

  private async perform<T>(work: Work<T>, ending: string) {
    const last: Statement[] = [];
    const result = await work(this, statements => last.push(...statements));
    // PostgreSQL answers a commit with a rollback if any statement failed, even one that was caught.
    if ((await this.sendAll(last, ending))?.command === 'ROLLBACK')
      throw new Error('The transaction was rolled back, because one of its statements failed');
    return result;
  }

  /** Waits for `begin` first: were it to fail, each statement would commit by itself. */
  private async sendAll(statements: readonly Statement[], command?: string) {
    const queries = statements.map(statement => prepare(this, statement));
    await this.begun;
    const { client } = this;
    const [, answer] = await Promise.all([
      Promise.all(queries.map(query => send(client, query))),
      command === undefined ? undefined : pipe(client, command),
    ]);
    return answer;
  }

  /** Once it has ended, the connection may be in someone else's transaction. */
  private get client() {
    if (this.ended) throw new Error('The transaction has ended');
    return this.held;
  }
}
