import type { TransactionOutcome } from '@florin/contract';
import type { Db, Tables } from '@florin/database';
import { sql, type UpdateObject } from 'kysely';
import type { TransferRow } from './transfers.repository';

type State = Pick<TransferRow, 'status' | 'failure'>;

const PENDING = { status: 'pending', failure: null } as const;
const COMPLETED = { status: 'completed', failure: null } as const;

/**
 * Every way in which a payment's status can change. A payment starts as `completed` (to a Florin
 * user), `pending` (to another bank) or `flagged`. `from` names a failed payment by its `failure`.
 */
const TRANSITIONS = {
  /** A reviewer approves a payment to a Florin user, who is paid at once. */
  approveInApp: { from: ['flagged'], to: COMPLETED },
  /** A reviewer approves a payment to another bank, which is then sent to it. */
  approveForBank: { from: ['flagged'], to: PENDING },
  /** A reviewer refuses it. */
  reject: { from: ['flagged'], to: { status: 'rejected', failure: 'rejected' } },
  /** A reason to review its sender or its payee comes up before it is sent to the bank. */
  hold: { from: ['pending'], to: { status: 'flagged', failure: null } },
  /** The sender takes it back before it is sent to the bank. */
  undo: { from: ['pending'], to: { status: 'failed', failure: 'undone' } },
  /** The bank has paid it. */
  settle: { from: ['pending'], to: COMPLETED },
  /** The bank would not pay it. */
  fail: { from: ['pending'], to: { status: 'failed', failure: 'failed' } },
  /** The payee's bank sends it back, perhaps in parts, and perhaps before we hear that it left. */
  return: {
    from: ['pending', 'completed', 'returned'],
    to: { status: 'failed', failure: 'returned' },
  },
} as const satisfies Record<string, { from: TransactionOutcome[]; to: State }>;

export type Transition = keyof typeof TRANSITIONS;

export function canTransition({ status, failure }: State, transition: Transition) {
  const allowed: readonly TransactionOutcome[] = TRANSITIONS[transition].from;
  return allowed.includes(failure ?? status);
}

export const isInReview = (transfer: State) => canTransition(transfer, 'reject');

/** It is in its undo window, or the bank has yet to say what became of it. */
export const isPending = (transfer: State) => canTransition(transfer, 'settle');

const REFUNDED: readonly State['status'][] = ['failed', 'rejected'];

/** Its sender has had money back: it was undone, refused, returned or rejected. */
export const isRefunded = ({ status }: State) => REFUNDED.includes(status);

export const canUndo = (transfer: TransferRow) =>
  canTransition(transfer, 'undo') && !transfer.dispatchedAt;

// The same tests for a query on `transfers`. Statuses are literals, which partial indexes need.

export const IS_IN_REVIEW = sql<boolean>`status = 'flagged'`;
export const IS_PENDING = sql<boolean>`status = 'pending'`;
/** Its money is still in the held account. */
export const IS_OPEN = sql<boolean>`status in ('pending', 'flagged')`;
export const IS_REFUNDED = sql<boolean>`status in (${sql.join(REFUNDED.map(status => sql.lit(status)))})`;

/** Any columns but the status, which only `applyTransition` changes. */
export type TransferChanges = Omit<UpdateObject<Tables, 'transfers'>, keyof State>;

/**
 * Changes the status of payments that the caller has locked, and returns their new state. It tests
 * the stored rows, and throws if the table forbids the change, which rolls back any posting too.
 */
export async function applyTransition(
  tx: Db,
  ids: readonly string[],
  transition: Transition,
  changes: TransferChanges,
): Promise<State> {
  const { from, to } = TRANSITIONS[transition];
  const { numUpdatedRows } = await tx
    .updateTable('transfers')
    .set({ ...changes, ...to })
    .where('id', '=', sql<string>`any(${ids})`)
    .where(sql<boolean>`coalesce(failure, status) = any(${from})`)
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) !== ids.length)
    throw new Error(`Only a payment that is ${from.join(' or ')} allows "${transition}"`);
  for (const id of ids) logStatus(tx, id, to);
  return to;
}

/** The line names no person and no amount, so that the log can be kept anywhere. */
export const logStatus = (tx: Db, transferId: string, { status, failure }: State) =>
  tx.logAfterCommit({ transferId, status, failure: failure ?? undefined }, 'Payment status');
