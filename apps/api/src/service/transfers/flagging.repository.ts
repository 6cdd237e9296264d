import { toSqlArray, type Db, type FlagReason } from '@florin/database';
import { sql } from 'kysely';
import { selectClearedIds } from '#service/sanctions/sanctions.service';
import { IS_OPEN } from './status';

/** `key` is a sender's id for a sanctions match, and a payee's key for fraud. */
export const findPartyFlags = (db: Db, senderIds: string[], payeeKeys: string[]) =>
  db.read(sql<{ key: string; rule: Extract<FlagReason['rule'], 'sender_match' | 'fraud_payee'> }>`
    select user_id::text as key, 'sender_match' as rule from customer_matches
    where user_id = any(${toSqlArray('uuid', senderIds)}) and status = 'open'
    union all
    select payee_key, 'fraud_payee' from fraud_payees
    where payee_key = any(${toSqlArray('text', payeeKeys)})`);

/** The sanctions list's entries that reviewers have ruled out for each of these customers. */
export const findClearedMatches = (db: Db, userIds: string[]) =>
  db.read(sql<{ userId: string; clearedIds: string[] }>`
    select id as user_id, ${selectClearedIds('users.id')} as cleared_ids from users
    where id = any(${toSqlArray('uuid', userIds)})`);

export type PaymentParty = { senderId: string } | { payeeKey: string };

/** Dispatch locks the same rows, so each payment is either sent or found here. */
export const lockUnsentTransfers = (tx: Db, party: PaymentParty) =>
  tx
    .selectFrom('transfers')
    .selectAll()
    .where(eb => eb.and(party))
    .where(IS_OPEN)
    .where('dispatchedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
