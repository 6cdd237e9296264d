import type { BankAction } from '@florin/contract';
import type { Db } from '@florin/database';
import type { Context } from '#lib/context';
import {
  completeTransfers,
  failTransfer,
  returnTransfer,
} from '#service/transfers/lifecycle.service';
import type { TransferRow } from '#service/transfers/transfers.repository';
import { markResolved } from './exceptions.repository';
import { explainReturn } from './return-reasons';

// The three ways in which a locked bank payment ends. Each takes it off the reviewers' queue.

export async function bookSettlement(context: Context, tx: Db, transfer: TransferRow) {
  await stopChasing(context, tx, transfer, 'confirm_paid');
  await completeTransfers(context, tx, [transfer]);
}

export async function bookRefusal(context: Context, tx: Db, transfer: TransferRow, reason: string) {
  await stopChasing(context, tx, transfer, 'refund');
  await failTransfer(context, tx, transfer, reason);
}

export async function bookReturn(
  context: Context,
  tx: Db,
  transfer: TransferRow,
  code: string,
  cameBack?: bigint,
) {
  await stopChasing(context, tx, transfer, 'refund');
  await returnTransfer(context, tx, transfer, explainReturn(code), cameBack);
}

const stopChasing = ({ clock }: Context, tx: Db, { id }: TransferRow, action: BankAction) =>
  markResolved(tx, 'transferId', id, {
    action,
    note: null,
    resolvedBy: null,
    resolvedAt: clock.now(),
  });
