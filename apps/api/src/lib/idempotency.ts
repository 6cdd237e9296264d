import { columns, type Db, type Row } from '@florin/database';
import { sql } from 'kysely';
import { ok } from 'neverthrow';
import stringify from 'safe-stable-stringify';
import type { Context } from './context';
import { refuse, type Outcome } from './refusal';
import { digest } from './secrets';
import { inTransaction, lockUsers } from './transaction';

/** One money call: whose it is, its key, and what was asked. */
export interface Operation {
  userId: string;
  key: string;
  route: string;
  requestHash: string;
}

type Key = Pick<Operation, 'userId' | 'key'>;

export const operationOf = (
  userId: string,
  key: string,
  route: string,
  request: unknown,
): Operation => ({
  userId,
  key,
  route,
  requestHash: digest(route + stringify(request)),
});

const keyColumns = columns({ userId: 'uuid', key: 'text' });
const operationColumns = columns({
  userId: 'uuid',
  key: 'text',
  route: 'text',
  requestHash: 'text',
  response: 'json',
});

/** The keys of one transaction. Their users stay locked, so no other call can use them meanwhile. */
export class Keys {
  private readonly fresh: (Row<'operations'> & { response: string })[] = [];

  private constructor(private readonly known: Map<string, Row<'operations'>>) {}

  static async claim(tx: Db, keys: readonly Key[]) {
    const userIds = keys.map(({ userId }) => userId);
    const [, claimed] = await Promise.all([lockUsers(tx, userIds), Keys.ofLockedUsers(tx, keys)]);
    return claimed;
  }

  static async ofLockedUsers(tx: Db, keys: readonly Key[]) {
    const rows = await tx.read(sql<Row<'operations'>>`
      select operations.* from (select ${keyColumns(keys)}) as wanted,
      lateral (
        select user_id, key, route, request_hash, response from operations
        where user_id = wanted.user_id and key = wanted.key limit 1
      ) as operations`);
    return new Keys(new Map(rows.map(row => [row.userId + row.key, row])));
  }

  find({ userId, key }: Key) {
    return this.known.get(userId + key);
  }

  /** What this call must be told if its key is already spent. */
  earlierAnswer<T>(operation: Operation): Outcome<T> | undefined {
    const earlier = this.find(operation);
    if (!earlier) return undefined;
    if (earlier.route === null) {
      return refuse(
        'operation_abandoned',
        'That attempt was called off and moved no money. Start it again.',
      );
    }
    return earlier.requestHash === operation.requestHash
      ? ok(earlier.response as T)
      : refuse(
          'idempotency_key_reused',
          'That Idempotency-Key was already used for a different request.',
        );
  }

  spend(
    { userId, key, route, requestHash }: Omit<Row<'operations'>, 'response'>,
    response: unknown,
  ) {
    const row = { userId, key, route, requestHash, response };
    this.known.set(userId + key, row);
    this.fresh.push({ userId, key, route, requestHash, response: JSON.stringify(response) });
  }

  writes() {
    if (this.fresh.length === 0) return [];
    return [
      sql`insert into operations (user_id, key, route, request_hash, response)
        select ${operationColumns(this.fresh)}`,
    ];
  }
}

/** Does a money call at most once. Its answer commits with its effects; a refusal leaves nothing. */
export const once = <T>(
  { db }: Context,
  operation: Operation,
  work: (tx: Db) => Promise<Outcome<T>>,
) =>
  inTransaction(db, async (tx, writeLast): Promise<Outcome<T>> => {
    const keys = await Keys.claim(tx, [operation]);
    const earlier = keys.earlierAnswer<T>(operation);
    if (earlier) return earlier;
    const outcome = await work(tx);
    if (outcome.isOk()) keys.spend(operation, outcome.value);
    writeLast(keys.writes());
    return outcome;
  });

/** Settles a call that got no answer. It takes the same key, so exactly one of the two wins. */
export const abandon = ({ db }: Context, key: Key) =>
  inTransaction(db, async (tx, writeLast) => {
    const keys = await Keys.claim(tx, [key]);
    const earlier = keys.find(key);
    if (earlier?.route)
      return { outcome: 'done' as const, route: earlier.route, result: earlier.response };
    if (!earlier) keys.spend({ ...key, route: null, requestHash: null }, null);
    writeLast(keys.writes());
    return { outcome: 'abandoned' as const };
  });
