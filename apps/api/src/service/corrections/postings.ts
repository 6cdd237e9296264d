import type { Db } from '@florin/database';
import { formatMoney, isFiat } from '@florin/money';
import { ok, safeTry } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome, type Refusal } from '#lib/refusal';
import { isClosed } from '#service/auth/revocation';
import { house, wallet } from '#service/ledger/accounts';
import { LedgerBatch } from '#service/ledger/ledger-batch';
import { credit, creditHouse, debitByOperator, debitHouse } from '#service/ledger/legs';
import { notify } from '#service/notifications/notifications.service';
import { readUnbookedOpening } from '#service/reconciliation/bank-balances';
import { reverseRequestCredit } from '#service/requests/bank-payments';
import { startPayout } from '#service/settlement/payouts.service';
import { markReturned, raiseReversedCredit } from '#service/settlement/suspense.service';
import type { CorrectionRow } from './corrections.repository';
import {
  checkFeesHold,
  checkOperatorHolds,
  checkWalletHolds,
  checkWithin,
  findReimbursable,
  findReversible,
} from './limits';

/** Posts an approved correction. Returns the entry that it made on a wallet, if any. */
type Posting = (
  context: Context,
  tx: Db,
  correction: CorrectionRow,
  approverId: string,
) => Promise<Outcome<string | null>>;

/** A field that this kind of correction always has. */
function required<T>(value: T | null): T {
  if (value === null) throw new Error('A correction lacks a field that its kind needs');
  return value;
}

const toFiat = ({ asset, amount }: CorrectionRow) => ({
  currency: required(isFiat(asset) ? asset : null),
  amount,
});

const toPayout = (correction: CorrectionRow) => ({
  id: correction.id,
  payee: required(correction.destination),
  ...toFiat(correction),
});

const returnToPayer: Posting = async (context, tx, correction, resolvedBy) => {
  const { subjectId, note } = correction;
  return (await markReturned(context, tx, required(subjectId), { note, resolvedBy }))
    .asyncMap(() => startPayout(context, tx, { ...toPayout(correction), source: 'suspense' }))
    .map(() => null);
};

const payOutFees: Posting = async (context, tx, correction) => {
  const fees = house('fees', correction.asset);
  const ledger = await LedgerBatch.open(context, tx, [fees, house('payouts', correction.asset)]);
  return checkFeesHold(correction, ledger.getBalance(fees))
    .asyncMap(() => startPayout(context, tx, { ...toPayout(correction), source: 'fees' }))
    .map(() => null);
};

const reverseCredit: Posting = async (context, tx, correction) =>
  safeTry<string, Refusal>(async function* () {
    const { asset, amount } = correction;
    const { entry, left } = yield* await findReversible(tx, required(correction.subjectId));
    yield* checkWithin(correction, left);
    await reverseRequestCredit(context, tx, entry.id, amount);
    const customerWallet = wallet(entry.userId, asset);
    const ledger = await LedgerBatch.open(context, tx, [customerWallet, house('suspense', asset)]);
    yield* checkWalletHolds(correction, ledger.getBalance(customerWallet));
    const counterparty = entry.counterparty ?? undefined;
    const { transactionId } = yield* ledger.post([
      debitByOperator(entry.userId, correction, { type: 'reversal', counterparty }),
      creditHouse('suspense', correction),
    ]);
    await ledger.save();
    await raiseReversedCredit(context, tx, entry, toFiat(correction));
    await notify(context, tx, [
      {
        userId: entry.userId,
        type: 'credit_reversed',
        title: `We took back ${formatMoney(amount, asset)}`,
        body: 'It was paid into your wallet by mistake. If you think that it is yours, tell us from its receipt.',
        subject: { kind: 'transaction', id: transactionId },
      },
    ]);
    return ok(transactionId);
  });

/** Pays from the fees earned as far as they go, and then from the money that funds conversions. */
const reimburse: Posting = async (context, tx, correction) =>
  safeTry<string, Refusal>(async function* () {
    const { asset, amount } = correction;
    const { entry, left } = yield* await findReimbursable(tx, required(correction.subjectId));
    yield* checkWithin(correction, left);
    if (await isClosed(tx, entry.userId))
      return refuse('wrong_state', 'The customer has closed their account.');
    const [fees, liquidity] = [house('fees', asset), house('liquidity', asset)];
    const ledger = await LedgerBatch.open(context, tx, [
      wallet(entry.userId, asset),
      fees,
      liquidity,
    ]);
    const earned = ledger.getBalance(fees);
    const fromFees = earned < 0n ? 0n : earned < amount ? earned : amount;
    // The sandbox's liquidity has no limit.
    if (!context.config.sandbox)
      yield* checkOperatorHolds(correction, earned + ledger.getBalance(liquidity));
    const reference = `Reimbursement of your payment to ${entry.counterparty ?? 'someone else'}`;
    const { transactionId } = yield* ledger.post([
      debitHouse('fees', { asset, amount: fromFees }),
      debitHouse('liquidity', { asset, amount: amount - fromFees }),
      credit(entry.userId, correction, { type: 'deposit', counterparty: 'Florin', reference }),
    ]);
    await ledger.save();
    await notify(context, tx, [
      {
        userId: entry.userId,
        type: 'payment_received',
        title: `We reimbursed you ${formatMoney(amount, asset)}`,
        body: `It is in your ${asset} wallet.`,
        subject: { kind: 'transaction', id: transactionId },
      },
    ]);
    return ok(transactionId);
  });

/** The money that was at the bank before Florin's first statement is the operator's own. */
const bookOpeningBalance: Posting = async (context, tx, correction) => {
  const { currency } = toFiat(correction);
  const legs = [debitHouse('clearing', correction), creditHouse('liquidity', correction)];
  // The accounts' locks make a second approval wait, and then find nothing left to book.
  const ledger = await LedgerBatch.open(
    context,
    tx,
    legs.map(leg => leg.account),
  );
  if ((await readUnbookedOpening(context, tx, currency)) !== correction.amount)
    return refuse(
      'case_changed',
      'The opening balance has changed, or has been booked. Reject this one.',
    );
  return ledger
    .post(legs)
    .asyncMap(() => ledger.save())
    .map(() => null);
};

export const POSTINGS: Record<CorrectionRow['kind'], Posting> = {
  return_to_payer: returnToPayer,
  pay_out_fees: payOutFees,
  opening_balance: bookOpeningBalance,
  reverse_credit: reverseCredit,
  reimburse,
};
