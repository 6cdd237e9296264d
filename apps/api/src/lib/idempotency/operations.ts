import { defineColumns, type Db, type Row } from '@florin/database';
import { sql } from 'kysely';
import { ok } from 'neverthrow';
import stringify from 'safe-stable-stringify';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { digest } from '#lib/secrets/crypto';
import { inTransaction, lockUsersThenRead } from '#lib/database/transaction';

/** One call that moves money: its user, its idempotency key, and a hash of its request. */
export interface Operation {
  userId: string;
  key: string;
  route: string;
  requestHash: string;
}

type Key = Pick<Operation, 'userId' | 'key'>;

export const buildOperation = (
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

const keyColumns = defineColumns({ userId: 'uuid', key: 'text' });
const operationColumns = defineColumns({
  userId: 'uuid',
  key: 'text',
  route: 'text',
  requestHash: 'text',
  response: 'json',
});

/** The keys that one transaction uses. Their users are locked, so no other call can use them. */
export class IdempotencyKeys {
  private readonly unsaved: (Row<'operations'> & { response: string })[] = [];

  private constructor(private readonly known: Map<string, Row<'operations'>>) {}

  static async lockAndRead(tx: Db, keys: readonly Key[]) {
    const userIds = keys.map(({ userId }) => userId);
    const { found } = await lockUsersThenRead(tx, { userIds, wait: true }, () =>
      IdempotencyKeys.readLocked(tx, keys),
    );
    return found;
  }

  /** Reads keys whose users the caller has locked. */
  static async readLocked(tx: Db, keys: readonly Key[]) {
    const rows = await tx.read(sql<Row<'operations'>>`
      select operations.* from (select ${keyColumns(keys)}) as wanted,
      lateral (
        select user_id, key, route, request_hash, response from operations
        where user_id = wanted.user_id and key = wanted.key limit 1
      ) as operations`);
    return new IdempotencyKeys(new Map(rows.map(row => [row.userId + row.key, row])));
  }

  find({ userId, key }: Key) {
    return this.known.get(userId + key);
  }

  /** The stored response or a refusal if the key has been used, and undefined if it is new. */
  replay<T>(operation: Operation): Outcome<T> | undefined {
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

  record(
    { userId, key, route, requestHash }: Omit<Row<'operations'>, 'response'>,
    response: unknown,
  ) {
    const row = { userId, key, route, requestHash, response };
    this.known.set(userId + key, row);
    this.unsaved.push({ userId, key, route, requestHash, response: JSON.stringify(response) });
  }

  writes() {
    if (this.unsaved.length === 0) return [];
    return [
      sql`insert into operations (user_id, key, route, request_hash, response)
        select ${operationColumns(this.unsaved)}`,
    ];
  }
}

/**
 * Runs `work` at most once for an idempotency key, holding the user's lock. The response is stored
 * in the same transaction. A refusal stores nothing, so the key can be used again.
 */
export const withIdempotency = <T>(
  { db }: Context,
  operation: Operation,
  work: (tx: Db) => Promise<Outcome<T>>,
) =>
  inTransaction(db, async (tx, writeLast): Promise<Outcome<T>> => {
    const keys = await IdempotencyKeys.lockAndRead(tx, [operation]);
    const earlier = keys.replay<T>(operation);
    if (earlier) return earlier;
    const outcome = await work(tx);
    if (outcome.isOk()) keys.record(operation, outcome.value);
    writeLast(keys.writes());
    return outcome;
  });

/**
 * For a client that got no response: returns the stored one, or else blocks the key so that a late
 * request cannot move money. It takes the same lock as that request, so only one of them wins.
 */
export const abandon = ({ db }: Context, key: Key) =>
  inTransaction(db, async (tx, writeLast) => {
    const keys = await IdempotencyKeys.lockAndRead(tx, [key]);
    const earlier = keys.find(key);
    if (earlier?.route)
      return { outcome: 'done' as const, route: earlier.route, result: earlier.response };
    if (!earlier) keys.record({ ...key, route: null, requestHash: null }, null);
    writeLast(keys.writes());
    return { outcome: 'abandoned' as const };
  });
