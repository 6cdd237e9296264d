import { normaliseRecipient } from '@florin/banking';
import type {
  Correction,
  FeePayoutProposal,
  OpeningBalanceProposal,
  ReturnProposal,
  ReversalProposal,
} from '@florin/contract';
import type { Db, Tables } from '@florin/database';
import { toDecimal } from '@florin/money';
import type { Insertable } from 'kysely';
import { ok, safeTry } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { invalidField, readAmount, refuse, type Outcome, type Refusal } from '#lib/refusal';
import { requireImpartial } from '#service/auth/impartiality';
import { findUser } from '#service/auth/users.service';
import { house, wallet } from '#service/ledger/accounts';
import { readBalance } from '#service/ledger/ledger.service';
import { readUnbookedOpening } from '#service/reconciliation/bank-balances';
import { findReturnable, reserveForReturn } from '#service/settlement/suspense.service';
import { insertCorrection } from './corrections.repository';
import { readCorrection } from './corrections.service';
import { checkDestination } from './destination';
import {
  checkFeesHold,
  checkWalletHolds,
  checkWithin,
  findReimbursable,
  findReversible,
  type Correctable,
} from './limits';

/** A correction that has passed its checks and is ready to store. */
export type Proposal = Omit<Insertable<Tables['corrections']>, 'id' | 'proposedAt'>;

/** Stores a proposal for a second reviewer. It moves no money. On a refusal, roll back. */
export async function propose(
  context: Context,
  tx: Db,
  proposal: Proposal,
): Promise<Outcome<Correction>> {
  const { kind, subjectId, proposedBy } = proposal;
  const id = newId();
  return safeTry(async function* () {
    yield* requireImpartial(proposedBy, proposal);
    if (kind === 'return_to_payer' && subjectId)
      yield* await reserveForReturn(tx, proposedBy, subjectId, id);
    const row = { ...proposal, id, note: proposal.note.trim(), proposedAt: context.clock.now() };
    if (!(await insertCorrection(tx, row)))
      return refuse('already_exists', 'A correction of this is already waiting for approval.');
    return readCorrection(tx, proposedBy, id);
  });
}

/** Money goes back to the account that it came from. A reviewer gives one only if the bank did not. */
export const prepareReturn = (
  context: Context,
  proposedBy: string,
  exceptionId: string,
  { to, note }: ReturnProposal,
) =>
  safeTry<Proposal, Refusal>(async function* () {
    const exception = yield* await findReturnable(context.db, proposedBy, exceptionId);
    const { counterparty, counterpartyAccount, customerId, currency: asset, amount } = exception;
    const origin = normaliseRecipient({ ...counterpartyAccount, name: counterparty });
    if (origin.isOk() && to)
      return invalidField('to', 'This can only go back to the account that it came from.');
    const account = origin.unwrapOr(to);
    if (!account) return invalidField('to', "The bank did not give the payer's account. Enter it.");
    const money = { asset, amount };
    const destination = yield* await checkDestination(context, account, money, counterparty);
    const subject = { subjectId: exceptionId, customerId };
    return ok<Proposal>({
      kind: 'return_to_payer',
      ...subject,
      ...money,
      destination,
      note,
      proposedBy,
    });
  });

export const describeCredit = ({ db }: Context, reviewerId: string, transactionId: string) =>
  safeTry(async function* () {
    const { entry, left } = yield* await findReversible(db, transactionId);
    const { userId: id, asset: currency } = entry;
    yield* requireImpartial(reviewerId, { customerId: id });
    const { handle, legalName } = await findUser(db, id);
    return ok({
      customer: { id, handle, legalName: legalName ?? handle },
      payer: entry.counterparty ?? '',
      createdAt: entry.createdAt.toISOString(),
      currency,
      left: toDecimal(left, currency),
      balance: toDecimal(await readBalance(db, wallet(id, currency)), currency),
    });
  });

export const prepareReversal = (
  { db }: Context,
  proposedBy: string,
  { transactionId, amount, note }: ReversalProposal,
) =>
  safeTry<Proposal, Refusal>(async function* () {
    const part = yield* choosePart(yield* await findReversible(db, transactionId), amount);
    yield* checkWalletHolds(part, await readBalance(db, wallet(part.customerId, part.asset)));
    return ok<Proposal>({ kind: 'reverse_credit', ...part, note, proposedBy });
  });

export const prepareFeePayout = (
  context: Context,
  proposedBy: string,
  { currency: asset, amount, to, note }: FeePayoutProposal,
) =>
  safeTry<Proposal, Refusal>(async function* () {
    const money = { asset, amount: yield* readAmount(amount, asset) };
    yield* checkFeesHold(money, await readBalance(context.db, house('fees', asset)));
    const destination = yield* await checkDestination(context, to, money);
    return ok<Proposal>({ kind: 'pay_out_fees', ...money, destination, note, proposedBy });
  });

export async function prepareOpeningBalance(
  context: Context,
  proposedBy: string,
  { currency: asset, note }: OpeningBalanceProposal,
): Promise<Outcome<Proposal>> {
  const amount = await readUnbookedOpening(context, context.db, asset);
  return amount === 0n
    ? refuse(
        'wrong_state',
        `The ledger lacks nothing that the first ${asset} statement opens with.`,
      )
    : ok({ kind: 'opening_balance', asset, amount, note, proposedBy });
}

interface Reimbursement {
  reviewerId: string;
  caseId: string;
  /** The payment's entry on the customer's wallet. */
  transactionId: string;
  /** The Florin user who was paid, if any. They can neither see nor decide this. */
  payeeId: string | null;
  /** All that the customer has not had back, unless given. */
  amount?: string;
  note: string;
}

/** Proposes to repay a customer from the operator's own money. On a refusal, roll back. */
export async function proposeReimbursement(
  context: Context,
  tx: Db,
  { reviewerId: proposedBy, transactionId, amount, ...rest }: Reimbursement,
): Promise<Outcome<Correction>> {
  const { caseId, payeeId, note } = rest;
  return safeTry(async function* () {
    const part = yield* choosePart(yield* await findReimbursable(tx, transactionId), amount);
    return propose(context, tx, { kind: 'reimburse', ...part, caseId, payeeId, note, proposedBy });
  });
}

function choosePart({ entry, left }: Correctable, typed?: string) {
  const { id: subjectId, userId: customerId, asset } = entry;
  return (typed === undefined ? ok<bigint, Refusal>(left) : readAmount(typed, asset))
    .map(amount => ({ subjectId, customerId, asset, amount }))
    .andThrough(part => checkWithin(part, left));
}
