import { insertAll, type Db } from '@florin/database';
import type { Asset } from '@florin/money';
import type { Context } from '#lib/context';
import { findReferences, matchReferences } from '#service/bank-accounts/personal-references';
import type { Money } from '#service/ledger/legs';
import {
  findCredits,
  lockCreditedRequest,
  lockRequestsByReference,
  reduceCredit,
  updateRequest,
  type StoredRequest,
} from './requests.repository';

// Bank transfers that quote a request's own reference.

interface BankCredit {
  transactionId: string;
  userId: string;
  currency: Asset;
  amount: bigint;
  /** From `lockQuotedRequests`. */
  quoted?: StoredRequest[];
}

/** For each text, the requests whose references it quotes. Call it before locking any ledger account. */
export async function lockQuotedRequests(tx: Db, texts: string[]) {
  const quoted = texts.map(findReferences);
  const references = quoted.flat();
  const rows = references.length > 0 ? await lockRequestsByReference(tx, references) : [];
  const requests = new Map(rows.map(row => [row.bankReference, row]));
  return quoted.map(some => some.flatMap(reference => requests.get(reference) ?? []));
}

/**
 * For each text, the customers whose personal or request references it quotes. A reference outlives
 * its request, so late money still finds the asker. Call it before locking any ledger account.
 */
export async function findQuotedCustomers(tx: Db, texts: string[]) {
  const owners = await matchReferences(tx, texts);
  return (await lockQuotedRequests(tx, texts)).map((requests, at) => [
    ...new Set([...(owners[at] ?? []), ...requests.map(({ askerId }) => askerId)]),
  ]);
}

const isExact = (request: StoredRequest, { asset, amount }: Money) =>
  request.asset === asset && request.amount === amount;

/** Records each credit against one of its owner's requests that it quotes, an open one first. */
export async function recordRequestCredits(context: Context, tx: Db, credits: BankCredit[]) {
  for (const { transactionId, userId, currency: asset, amount, quoted = [] } of credits) {
    const own = quoted.filter(({ askerId }) => askerId === userId);
    const open = own.filter(({ status }) => status === 'open');
    const request = open.find(each => isExact(each, { asset, amount })) ?? open[0] ?? own[0];
    if (!request) continue;
    await insertAll(tx, 'requestCredits', [
      { transactionId, requestId: request.id, asset, amount },
    ]);
    // A later credit in the same statement may quote it too.
    if (request.status === 'open') Object.assign(request, await applyCredits(context, tx, request));
  }
}

/** Takes reversed money off the request that its credit quoted. Call it before locking any ledger account. */
export async function reverseRequestCredit(
  context: Context,
  tx: Db,
  transactionId: string,
  amount: bigint,
) {
  const request = await lockCreditedRequest(tx, transactionId);
  if (!request) return;
  await reduceCredit(tx, transactionId, amount);
  if (request.status === 'open' || request.paidVia === 'bank')
    await applyCredits(context, tx, request);
}

/** A credit of its exact amount pays a request. Without one it is open, and says what else came. */
async function applyCredits({ clock }: Context, tx: Db, request: StoredRequest) {
  const credits = await findCredits(tx, request.id);
  const others = credits.filter(credit => !isExact(request, credit));
  const otherAmounts: StoredRequest['otherAmounts'] = {};
  for (const { asset, amount } of others)
    otherAmounts[asset] = String(BigInt(otherAmounts[asset] ?? 0) + amount);
  const state =
    others.length < credits.length
      ? ({ status: 'paid', paidVia: 'bank', closedAt: request.closedAt ?? clock.now() } as const)
      : ({ status: 'open', paidVia: null, closedAt: null } as const);
  const changes = { ...state, otherAmounts };
  await updateRequest(tx, request.id, changes);
  return changes;
}
