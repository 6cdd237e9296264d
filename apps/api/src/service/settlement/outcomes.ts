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

export async function bookSettlements(context: Context, tx: Db, transfers: TransferRow[]) {
  if (transfers.length === 0) return;
  await stopChasing(context, tx, transfers, 'confirm_paid');
  await completeTransfers(context, tx, transfers);
}

export async function bookRefusal(context: Context, tx: Db, transfer: TransferRow, reason: string) {
  await stopChasing(context, tx, [transfer], 'refund');
  await failTransfer(context, tx, transfer, reason);
}

export async function bookReturn(
  context: Context,
  tx: Db,
  transfer: TransferRow,
  code: string,
  cameBack?: bigint,
) {
  await stopChasing(context, tx, [transfer], 'refund');
  await returnTransfer(context, tx, transfer, explainReturn(code), cameBack);
}

const stopChasing = ({ clock }: Context, tx: Db, transfers: TransferRow[], action: BankAction) =>
  markResolved(
    tx,
    'transferId',
    transfers.map(({ id }) => id),
    {
      action,
      note: null,
      resolvedBy: null,
      resolvedAt: clock.now(),
    },
  );
