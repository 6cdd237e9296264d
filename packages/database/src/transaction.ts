import type { PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { Db, type Mode, type Work } from './db';
import { inOneTrip } from './round-trip';
import { queryOf, type Query, type Statement } from './statement';

interface Trip {
  queries: Query[];
  answers: Promise<unknown[][]>;
}

/** Its commit would end the transaction around it. */
function refuseKyselyTransaction(): never {
  throw new Error('Nest work in a transaction with `atomically`');
}

/** A transaction on one connection. Statements that are asked for together travel together. */
export class Transaction extends Db {
  /** Each trip follows the last, and fails as it did, so nothing runs after a failure. */
  private lastTrip: Promise<unknown> = Promise.resolve();
  private boarding: Trip | undefined;
  private ended = false;

  private constructor(private readonly client: pg.PoolClient) {
    const forKysely = {
      query: (text: string, values: unknown[]) =>
        this.ifOpen().inTurn(() => client.query(text, values)),
      release: () => undefined,
    } as unknown as PostgresPoolClient;
    super({ connect: async () => forKysely, end: async () => undefined });
  }

  /** Takes the connection over, and gives it back to its pool at the end. */
  static async run<T>(client: pg.PoolClient, work: Work<T>, mode: Mode) {
    const tx = new Transaction(client);
    let broken = false;
    try {
      // Not awaited, so that it travels with the first reads. If it fails, so does all that follows.
      tx.send([{ text: `begin ${mode}` }]).catch(() => undefined);
      const { result, last } = await tx.perform(work).finally(() => (tx.ended = true));
      await tx.send([...last, { text: 'commit' }]);
      return result;
    } catch (error) {
      await tx.undo('rollback').catch(() => (broken = true));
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
    return (await this.ifOpen().send([queryOf(statement)])) as Row[];
  }

  async write(statements: readonly Statement[]) {
    if (statements.length > 0) await this.ifOpen().send(statements.map(queryOf));
  }

  async atomically<T>(work: Work<T>) {
    // Awaited, so that the savepoint is known to exist before anything rolls back to it.
    await this.ifOpen().send([{ text: 'savepoint nested' }]);
    try {
      const { result, last } = await this.perform(work);
      await this.ifOpen().send([...last, { text: 'release savepoint nested' }]);
      return result;
    } catch (error) {
      await this.ifOpen().undo('rollback to savepoint nested', 'release savepoint nested');
      throw error;
    }
  }

  /** Once its work is over, a statement would follow the commit or rollback, and stand by itself. */
  private ifOpen() {
    if (this.ended) throw new Error('The transaction has ended');
    return this;
  }

  private async perform<T>(work: Work<T>) {
    const last: Statement[] = [];
    const result = await work(this, statements => last.push(...statements));
    return { result, last: last.map(queryOf) };
  }

  private undo(...commands: string[]) {
    this.boarding = undefined;
    this.lastTrip = this.lastTrip.catch(() => undefined);
    return this.send(commands.map(text => ({ text })));
  }

  /** Puts the queries on the next trip, and gives the last one's rows. */
  private async send(queries: Query[]) {
    const trip = (this.boarding ??= this.nextTrip());
    const count = trip.queries.push(...queries);
    return (await trip.answers)[count - 1];
  }

  private nextTrip(): Trip {
    const queries: Query[] = [];
    const answers = this.inTurn(() => {
      if (this.boarding?.queries === queries) this.boarding = undefined;
      return inOneTrip(this.client, queries);
    });
    return { queries, answers };
  }

  private inTurn<T>(trip: () => Promise<T>) {
    this.boarding = undefined;
    const done = this.lastTrip.then(trip);
    this.lastTrip = done;
    return done;
  }
}
