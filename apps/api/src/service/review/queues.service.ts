import type { Page, QueueQuery, QueuedSender, TransferQueueQuery } from '@florin/contract';
import type { Db } from '@florin/database';
import { toDecimal } from '@florin/money';
import { Result, err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { readCursor, countRowsToRead, toPage } from '#lib/database/paging';
import { invalidField, type Outcome } from '#lib/refusal';
import {
  findWaitingChecks,
  findWaitingSenders,
  findWaitingTransfers,
  type QueuePosition,
  type QueueFilter,
} from './queues.repository';
import { describeDeadline, summariseCheck, summariseTransfer } from './summaries';

/** A cursor names its queue, since `/admin/queues` takes the cursors of two. */
const CURSOR = ['text', 'time', 'id'] as const;

export const defineQueue =
  <R, T>(
    name: string,
    find: (db: Db, filter: QueueFilter) => Promise<R[]>,
    getPosition: (row: R) => QueuePosition,
    present: (row: R, now: Date) => T,
  ) =>
  async (
    { db, clock }: Context,
    reviewerId: string,
    { cursor, limit, ...filters }: TransferQueueQuery,
  ): Promise<Outcome<Page<T>>> => {
    const read = readCursor(cursor, CURSOR);
    if (read.isErr()) return err(read.error);
    const position = read.value;
    if (position && position[0] !== name)
      return invalidField('cursor', 'That cursor belongs to another list.');
    const from = position && ([position[1], position[2]] as const);
    const rows = await find(db, { ...filters, reviewerId, from, count: countRowsToRead(limit) });
    const now = clock.now();
    return ok(
      toPage(
        rows,
        limit,
        row => [name, ...getPosition(row)],
        row => present(row, now),
      ),
    );
  };

export const listChecks = defineQueue(
  'kyc',
  findWaitingChecks,
  check => [check.submittedAt, check.id],
  summariseCheck,
);

export const listTransfers = defineQueue(
  'transfers',
  findWaitingTransfers,
  transfer => [transfer.reviewDueAt, transfer.id],
  summariseTransfer,
);

export const listSenders = defineQueue(
  'senders',
  findWaitingSenders,
  sender => [sender.dueAt, sender.userId],
  (sender, now): QueuedSender => ({
    ...sender,
    ...describeDeadline(sender.dueAt, now),
    gbpValue: toDecimal(sender.gbpValue, 'GBP'),
  }),
);

/** Both queues. A cursor continues the one that gave it, and leaves the other empty. */
export async function listQueues(
  context: Context,
  reviewerId: string,
  { q, cursor, limit }: QueueQuery,
) {
  const query = { q, cursor, limit };
  const continued = readCursor(cursor, CURSOR).unwrapOr(undefined)?.[0];
  const nothing = ok({ items: [], nextCursor: null });
  return Result.combine([
    continued === 'transfers' ? nothing : await listChecks(context, reviewerId, query),
    continued === 'kyc' ? nothing : await listTransfers(context, reviewerId, query),
  ]).map(([kyc, transfers]) => ({ kyc, transfers }));
}
