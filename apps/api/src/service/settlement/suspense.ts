import type { BankAction, BankExceptionKind } from '@florin/contract';
import type { Row } from '@florin/database';
import { sql } from 'kysely';
import { creditHouse, debitHouse } from '#service/ledger/legs';
import type { BankEntry } from './entry-keys';

type Exception = Row<'bankExceptions'>;

const CREDIT_ACTIONS: BankAction[] = [
  'credit_customer',
  'return_to_payer',
  'fund_conversions',
  'dismiss',
];

/** What a reviewer may do with each kind of exception while it is open. */
export const ACTIONS: Record<BankExceptionKind, BankAction[]> = {
  unmatched_credit: CREDIT_ACTIONS,
  reversed_credit: CREDIT_ACTIONS,
  listed_payer: ['credit_customer', 'freeze'],
  unmatched_debit: ['write_off', 'dismiss'],
  unsettled: ['confirm_paid', 'refund'],
  unsettled_payout: ['confirm_paid', 'cancel_payout'],
  late_rejection: ['dismiss'],
  unbalanced_statement: ['dismiss'],
  statement_gap: ['dismiss'],
};

/** The kinds whose money is put in the suspense account. */
const SUSPENSE_KINDS: BankExceptionKind[] = [
  'unmatched_credit',
  'reversed_credit',
  'listed_payer',
  'unmatched_debit',
];

/** The decisions that leave the money there. */
const ACTIONS_THAT_HOLD: BankAction[] = ['dismiss', 'freeze'];

/** True of an exception whose money is still in the suspense account. */
export const IS_IN_SUSPENSE = sql<boolean>`(kind = any(${SUSPENSE_KINDS})
  and (action is null or action = any(${ACTIONS_THAT_HOLD})))`;

/** What a reviewer may do with this exception as it stands. */
export function listActions({ kind, action, correctionId }: Exception): BankAction[] {
  if (correctionId) return [];
  if (!action) return ACTIONS[kind];
  return SUSPENSE_KINDS.includes(kind) && ACTIONS_THAT_HOLD.includes(action) ? ['reopen'] : [];
}

/** Books an entry that belongs to nobody yet. */
export function suspenseLegs({ direction, currency, amount }: BankEntry) {
  const money = { asset: currency, amount: direction === 'credit' ? amount : -amount };
  return [debitHouse('clearing', money), creditHouse('suspense', money)];
}
