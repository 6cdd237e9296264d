import type { PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { Db, type Mode, type Work } from './db';
import { inOneTrip } from './round-trip';
import { queryOf, type Query, type Statement } from './statement';

interface Trip {
  queries: Query[];
  answers: Promise<unknown[][]>;
}

/** A transaction on one connection. Statements that are asked for together travel together. */
export class Transaction extends Db {
  /** Each trip follows the last, and fails as it did, so nothing runs after a failure. */
  private lastTrip: Promise<unknown> = Promise.resolve();
  private boarding: Trip | undefined;
  private ended = false;

  private constructor(private readonly client: pg.PoolClient) {
    const forKysely = {
      query: (text: string, values: unknown[]) => this.inTurn(() => client.query(text, values)),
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
      return await tx.perform(work, 'commit');
    } catch (error) {
      await tx.undo('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      tx.ended = true;
      client.release(broken);
    }
  }

  override get isTransaction() {
    return true;
  }

  async read<Row>(statement: Statement<Row>) {
    return (await this.send([queryOf(statement)])) as Row[];
  }

  async write(statements: readonly Statement[]) {
    if (statements.length > 0) await this.send(statements.map(queryOf));
  }

  async atomically<T>(work: Work<T>) {
    // Awaited, so that the savepoint is known to exist before anything rolls back to it.
    await this.send([{ text: 'savepoint nested' }]);
    try {
      return await this.perform(work, 'release savepoint nested');
    } catch (error) {
      await this.undo('rollback to savepoint nested', 'release savepoint nested');
      throw error;
    }
  }

  private async perform<T>(work: Work<T>, ending: string) {
    const last: Statement[] = [];
    const result = await work(this, statements => last.push(...statements));
    await this.send([...last.map(queryOf), { text: ending }]);
    return result;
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
    const done = this.lastTrip.then(() => {
      // By now the connection may be in someone else's transaction.
      if (this.ended) throw new Error('The transaction has ended');
      return trip();
    });
    this.lastTrip = done;
    return done;
  }
}
