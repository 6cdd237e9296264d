import { describeRecipient } from '@florin/banking';
import type { CustomerPage, CustomerTransaction, Transaction } from '@florin/contract';
import type { Db } from '@florin/database';
import { toDecimal } from '@florin/money';
import { err, ok, safeTry } from 'neverthrow';
import type { Context } from '#lib/context';
import { notFound, type Outcome } from '#lib/refusal';
import { listTransactions, toReviewerTransaction } from '#service/activity/activity.service';
import { listSessions } from '#service/auth/devices.service';
import { listBankAccounts } from '#service/bank-accounts/bank-accounts.service';
import { listBalances } from '#service/ledger/closing';
import { logAction, readRestriction } from '#service/review/log.service';
import { listOpenMatches } from '#service/review/matches.service';
import { openCustomer } from '#service/review/restricting.service';
import { buildTimeline } from '#service/transfers/transfer-view';
import { findCases, findTransfers, findWalletEntry } from './customer-page.repository';
import { readCustomer } from './search.service';

const MAX_CASES_SHOWN = 50;

/** The view is logged before anything is returned. */
export const viewCustomer = async (
  context: Context,
  reviewerId: string,
  id: string,
  { limit, cursor }: { limit?: number; cursor?: string },
): Promise<Outcome<CustomerPage>> =>
  safeTry(async function* () {
    const { db } = context;
    const subject = yield* await openCustomer(db, reviewerId, id);
    const page = yield* await listTransactions(
      context,
      id,
      { limit, cursor },
      toReviewerTransaction,
    );
    const sessions = yield* await listSessions(context, { id, tokenHash: '' }, {});
    await logAction(context, db, subject, 'viewed_customer');
    const cases = await findCases(db, reviewerId, id, MAX_CASES_SHOWN);
    return ok({
      customer: await readCustomer(db, id),
      restriction: await readRestriction(db, id),
      matches: await listOpenMatches(context, id),
      balances: (await listBalances(db, id)).map(({ asset, balance }) => ({
        asset,
        balance: toDecimal(balance, asset),
      })),
      bankAccounts: (await listBankAccounts(context, id)).items,
      cases: cases.map(each => ({ ...each, openedAt: each.openedAt.toISOString() })),
      devices: sessions.items,
      items: await describeTransactions(db, reviewerId, page.items),
      nextCursor: page.nextCursor,
    });
  });

export async function viewTransaction(context: Context, reviewerId: string, id: string) {
  const { db } = context;
  const entry = await findWalletEntry(db, id);
  const [transaction] = entry
    ? await describeTransactions(db, reviewerId, [toReviewerTransaction(entry)])
    : [];
  if (!transaction) return notFound('transaction');
  const subject = await openCustomer(db, reviewerId, transaction.userId);
  if (subject.isErr()) return err(subject.error);
  await logAction(context, db, subject.value, 'viewed_customer', `Receipt ID ${transaction.id}`);
  return ok({ customer: await readCustomer(db, transaction.userId), transaction });
}

/** Adds each payment's timeline, and leaves out any payment to the reviewer, with its refund. */
async function describeTransactions(db: Db, reviewerId: string, transactions: Transaction[]) {
  const transfers = await findTransfers(
    db,
    transactions.flatMap(({ transferId }) => transferId ?? []),
  );
  return transactions.flatMap((transaction): CustomerTransaction[] => {
    const transfer = transfers.find(({ id }) => id === transaction.transferId);
    if (transfer?.recipientId === reviewerId) return [];
    return [
      {
        ...transaction,
        timeline: transfer
          ? buildTimeline(transfer)
          : [{ step: 'completed', at: transaction.createdAt }],
        payee: transfer ? describeRecipient(transfer.payee) : null,
        failureReason: transfer?.failureReason ?? null,
        caseId: transfer?.reviewDueAt && transfer.senderId !== reviewerId ? transfer.id : null,
      },
    ];
  });
}
