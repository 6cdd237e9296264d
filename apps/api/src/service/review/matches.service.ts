import type { CustomerMatch, LogEntry } from '@florin/contract';
import type { SanctionsMatch } from '@florin/database';
import { err, ok } from 'neverthrow';
import { paced } from '#lib/concurrency/long-work';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { DAY_MS, after } from '#lib/time/clock';
import {
  findUnscreenedList,
  loadScreener,
  saveScreeningProgress,
} from '#service/sanctions/sanctions.service';
import { holdUnsentPayments } from '#service/transfers/holding.service';
import { logAction } from './log.service';
import {
  findCustomersToScreen,
  findMatch,
  findOpenMatches,
  findWaitingMatches,
  insertMatch,
  moveMatches,
  type MatchRow,
} from './matches.repository';
import { defineQueue } from './queues.service';
import { openCustomer } from './restricting.service';
import { describeDeadline } from './summaries';

const BATCH_SIZE = 250;
/** A run is kept short, so that it never holds up a shutdown. The next one carries on. */
const BATCHES_PER_RUN = 20;

/**
 * Screens the verified customers against a newly imported list. Progress is stored with the list,
 * so any process can resume it, and a newer list starts again from the first customer.
 */
export async function screenCustomers(context: Context) {
  const { db, clock } = context;
  for (let batch = 0; batch < BATCHES_PER_RUN; batch += 1) {
    const list = await findUnscreenedList(db);
    if (!list) return;
    const screen = await loadScreener(context);
    const customers = await findCustomersToScreen(db, list.screenedUpTo, BATCH_SIZE);
    for await (const { id, legalName, dob, knownIds } of paced(customers)) {
      // One name can match several entries, and clearing one must not hide the others.
      for (let match; (match = screen(legalName, dob, knownIds)); knownIds.push(match.uniqueId))
        await raiseMatch(context, id, match);
    }
    await saveScreeningProgress(db, list, {
      screenedUpTo: customers.at(-1)?.id ?? list.screenedUpTo,
      screenedAt: customers.length < BATCH_SIZE ? clock.now() : null,
    });
  }
}

const raiseMatch = (context: Context, userId: string, match: SanctionsMatch) =>
  inTransaction(context.db, async tx => {
    await lockUsers(tx, [userId]);
    const raisedAt = context.clock.now();
    if (await insertMatch(tx, { ...match, id: newId(), userId, status: 'open', raisedAt }))
      await holdUnsentPayments(
        context,
        tx,
        { senderId: userId },
        { rule: 'sender_match', late: true },
      );
  });

export const clearMatch = (context: Context, reviewerId: string, id: string, note: string) =>
  inTransaction(context.db, async (tx): Promise<Outcome<LogEntry>> => {
    const match = await findMatch(tx, id);
    if (!match) return notFound('case');
    const { userId, uniqueId } = match;
    const subject = await openCustomer(tx, reviewerId, userId);
    if (subject.isErr()) return err(subject.error);
    const cleared = await moveMatches(tx, { id, userId, status: 'open' }, 'cleared');
    if (cleared.length === 0)
      return refuse('already_decided', 'This match has already been decided.');
    return ok(await logAction(context, tx, subject.value, 'cleared_match', `${uniqueId}: ${note}`));
  });

const present = (match: MatchRow, now: Date): CustomerMatch => ({
  ...match,
  ...describeDeadline(after(match.raisedAt, DAY_MS), now),
});

export const listMatches = defineQueue(
  'matches',
  findWaitingMatches,
  match => [match.raisedAt, match.id],
  present,
);

export const listOpenMatches = async ({ db, clock }: Context, userId: string) =>
  (await findOpenMatches(db, userId)).map(match => present(match, clock.now()));
