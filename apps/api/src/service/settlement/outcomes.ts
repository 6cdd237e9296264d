import type { Db } from '@florin/database';
import type { Context } from '#lib/context';
import type { Money } from '#service/ledger/legs';
import {
  completeTransfers,
  failTransfer,
  returnTransfer,
} from '#service/transfers/lifecycle.service';
import type { TransferRow } from '#service/transfers/transfers.service';
import { markResolved } from './exceptions.repository';
import { explainReturn } from './return-reasons';

// The three ways in which a bank payment ends. Each expects the payment to be locked, and resolves
// any open exception about it.

export async function bookSettlements(context: Context, tx: Db, transfers: TransferRow[]) {
  if (transfers.length === 0) return;
  const ids = transfers.map(({ id }) => id);
  await markResolved(tx, ids, 'confirm_paid', context.clock.now());
  await completeTransfers(context, tx, transfers);
}

export async function bookRefusal(context: Context, tx: Db, transfer: TransferRow, reason: string) {
  await markResolved(tx, [transfer.id], 'refund', context.clock.now());
  await failTransfer(context, tx, transfer, reason);
}

export async function bookReturn(
  context: Context,
  tx: Db,
  transfer: TransferRow,
  code: string,
  cameBack = transfer.receivedAmount,
  credited?: Money,
) {
  await markResolved(tx, [transfer.id], 'refund', context.clock.now());
  return returnTransfer(context, tx, transfer, explainReturn(code), cameBack, credited);
}
