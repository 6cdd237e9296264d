import type { ActivityFilter, Page, Transaction } from '@florin/contract';
import type { Db } from '@florin/database';
import { isAsset, toDecimal } from '@florin/money';
import { DateTime } from 'luxon';
import { Result, err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { UUID, readCursor, countRowsToRead, toPage } from '#lib/database/paging';
import { invalidField, notFound, type Outcome } from '#lib/refusal';
import { HOUSE_ID } from '#service/ledger/accounts';
import { findAccounts } from '#service/ledger/ledger.service';
import {
  findAwaitingAnswer,
  findEntries,
  getPosition,
  type Selection,
} from './activity.repository';
import { showReference, type Entry } from './customer-entries';
import { readSearch } from './search';

export { findAwaitingAnswer, findEntries, getPosition };

export async function listTransactions(
  context: Context,
  userId: string,
  { limit, cursor, ...filter }: ActivityFilter & { limit?: number; cursor?: string },
  present = toTransaction,
): Promise<Outcome<Page<Transaction>>> {
  const after = readCursor(cursor, ['time', 'number']);
  if (after.isErr()) return err(after.error);
  const selection = await readFilter(context, userId, filter);
  if (selection.isErr()) return err(selection.error);
  const rows = await findEntries(context.db, selection.value, countRowsToRead(limit), after.value);
  const page = toPage(rows, limit, getPosition, present);
  return ok({ ...page, items: await markAnswersOwed(context.db, page.items) });
}

async function markAnswersOwed(db: Db, transactions: Transaction[]) {
  const inReview = transactions.flatMap(({ status, transferId }) =>
    status === 'flagged' && transferId ? [transferId] : [],
  );
  const waiting = await findAwaitingAnswer(db, inReview);
  return transactions.map(each =>
    each.transferId && waiting.has(each.transferId) ? { ...each, answerOwed: true } : each,
  );
}

export async function readFilter(
  context: Context,
  userId: string,
  { type, wallet, from, to, q, timeZone = 'Europe/London' }: ActivityFilter,
): Promise<Outcome<Selection & { zone: string }>> {
  if (from && to && from > to) return invalidField('to', 'The last day is before the first.');
  const zone = readZone(timeZone);
  if (zone.isErr())
    return invalidField('timeZone', 'timeZone must be a name such as Europe/Paris.');
  const findDayStart = (day: string, days = 0) =>
    DateTime.fromISO(day, { zone: zone.value }).plus({ days }).startOf('day').toJSDate();
  const walletId = wallet ? await findWalletId(context, userId, wallet) : ok(undefined);
  const search = await readSearch(q);
  return walletId.map(id => ({
    userId,
    walletId: id,
    type,
    since: from ? findDayStart(from) : undefined,
    before: to ? findDayStart(to, 1) : undefined,
    search,
    zone: zone.value,
  }));
}

/** Luxon keeps every zone that it meets, so it is given only each one's own spelling. */
const readZone = Result.fromThrowable(
  (timeZone: string) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
);

async function findWalletId(
  { db }: Context,
  userId: string,
  idOrAsset: string,
): Promise<Outcome<string>> {
  const [id, asset] = [idOrAsset.toLowerCase(), idOrAsset.toUpperCase()];
  if (!UUID.test(id) && !isAsset(asset))
    return invalidField('wallet', "wallet must be a wallet's id or an asset code such as GBP.");
  const wallets = await findAccounts(db, userId, 'wallet');
  const wallet = wallets.find(each => each.id === id || each.asset === asset);
  if (wallet) return ok(wallet.id);
  // An asset that the customer has never held has an empty log: no account has this id.
  return isAsset(asset) ? ok(HOUSE_ID) : notFound('wallet');
}

export const toTransaction = ({ asset, outcome, ...entry }: Entry): Transaction => ({
  id: entry.id,
  userId: entry.userId,
  walletId: entry.accountId,
  asset,
  type: entry.type,
  amount: toDecimal(entry.change + entry.fee, asset),
  fee: toDecimal(entry.fee, asset),
  balanceAfter: toDecimal(entry.balanceAfter, asset),
  counterparty: entry.counterparty,
  reference: showReference(entry),
  rate: entry.rate,
  status: outcome === 'undone' || outcome === 'returned' ? 'failed' : outcome,
  outcome,
  transferId: entry.transferId ?? undefined,
  createdAt: entry.createdAt.toISOString(),
});

/** A reviewer sees a reference that its payee has hidden by blocking the sender. */
export const toReviewerTransaction = (entry: Entry) =>
  toTransaction({ ...entry, isFromBlocked: false });
