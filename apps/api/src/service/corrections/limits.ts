import type { Db } from '@florin/database';
import { divide, formatMoney, isFiat } from '@florin/money';
import { ok } from 'neverthrow';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import type { Money } from '#service/ledger/legs';
import { isInReview, isPending, isRefunded } from '#service/transfers/status';
import {
  findWalletEntry,
  hasReturnInSuspense,
  lockTransfer,
  type WalletEntry,
} from './corrections.repository';

// The most that each kind of correction may move. It is checked on proposal and again on approval.

/** A wallet's entry, and how much of it is left to put right. */
export interface Correctable {
  entry: WalletEntry;
  left: bigint;
}

/** Money that came into a fiat wallet from outside Florin. */
export async function findReversible(db: Db, transactionId: string): Promise<Outcome<Correctable>> {
  const entry = await findWalletEntry(db, transactionId);
  if (!entry) return notFound('transaction');
  const { type, asset, transferId, isCorrection, isCardCharge, isFromPool } = entry;
  const hasOtherSource = Boolean(transferId) || isCorrection || isCardCharge || isFromPool;
  if (type !== 'deposit' || !isFiat(asset) || hasOtherSource)
    return refuse('wrong_state', 'Only money that came in from a bank can be reversed.');
  const left = entry.change - entry.corrected;
  return left > 0n
    ? ok({ entry, left })
    : refuse('already_decided', 'This credit has already been reversed.');
}

/** Money that the customer paid to someone else and has not had back. */
export async function findReimbursable(
  tx: Db,
  transactionId: string,
): Promise<Outcome<Correctable>> {
  const entry = await findWalletEntry(tx, transactionId);
  if (!entry) return notFound('transaction');
  if (entry.type !== 'p2p_out' && entry.type !== 'card_spend')
    return refuse('wrong_state', 'Only a payment to someone else can be reimbursed.');
  const transfer = entry.transferId ? await lockTransfer(tx, entry.transferId) : undefined;
  if (transfer && (isPending(transfer) || isInReview(transfer) || transfer.awaitsBank))
    return refuse('wrong_state', 'This payment has not finished, so it may yet be refunded.');

  let lost = -entry.change;
  if (transfer && isRefunded(transfer)) {
    const { amount, receivedAmount, returnedAmount } = transfer;
    const notReturned = receivedAmount - (returnedAmount ?? receivedAmount);
    lost = divide(amount * notReturned, receivedAmount, 'down');
  }
  if (transfer && (await hasReturnInSuspense(tx, transfer)))
    return refuse(
      'wrong_state',
      'Money that came back for this payment is in suspense. Resolve that bank exception first.',
    );
  const left = lost - entry.corrected;
  return left > 0n
    ? ok({ entry, left })
    : refuse('already_decided', 'The customer has already had all of this payment back.');
}

export const checkWithin = ({ asset, amount }: Money, left: bigint): Outcome =>
  amount <= left
    ? ok()
    : refuse('limit_exceeded', `Only ${formatMoney(left, asset)} of it is left to put right.`, {
        field: 'amount',
      });

const checkHolds =
  (holder: string) =>
  ({ asset, amount }: Money, balance: bigint): Outcome =>
    amount <= balance
      ? ok()
      : refuse(
          'insufficient_funds',
          `${holder} only ${formatMoney(balance > 0n ? balance : 0n, asset)}.`,
          { field: 'amount' },
        );

export const checkWalletHolds = checkHolds("The customer's wallet holds");
export const checkFeesHold = checkHolds('The fees earned come to');
export const checkOperatorHolds = checkHolds("The operator's own money comes to");
