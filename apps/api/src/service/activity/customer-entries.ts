import type { Db } from '@florin/database';
import { sql, type NotNull } from 'kysely';
import { isBlockedBy } from '#service/notifications/blocked-senders';
import { ENTRY_OUTCOME } from '#service/transfers/entry-status';

/** An SQL test of whether an entry is a payment from someone whom the customer has blocked. */
export const IS_FROM_BLOCKED = sql<boolean>`(entries.type = 'p2p_in' and ${isBlockedBy(
  'entries.user_id',
  '(select sender_id from transfers where id = entries.transfer_id)',
)})`;

/** A blocked person's reference is hidden everywhere but on a statement, which is evidence. */
export const showReference = ({
  reference,
  isFromBlocked,
}: Pick<Entry, 'reference' | 'isFromBlocked'>) => (isFromBlocked ? null : reference);

/** Ledger entries with their payment's outcome. Activity and receipts both start from this query. */
export const selectCustomerEntries = (db: Db) =>
  db
    .selectFrom('entries')
    .selectAll()
    .select([ENTRY_OUTCOME.as('outcome'), IS_FROM_BLOCKED.as('isFromBlocked')])
    .$narrowType<{ userId: NotNull; type: NotNull }>();

export type Entry = Awaited<
  ReturnType<ReturnType<typeof selectCustomerEntries>['execute']>
>[number];
