import type { BankResolution } from '@florin/contract';
import { err } from 'neverthrow';
import type { Context } from '#lib/context';
import { inTransaction } from '#lib/database/transaction';
import { resolveException } from '#service/settlement/exceptions.service';
import { rescreenPayer } from '#service/settlement/payer-screening';
import { logAction } from './log.service';

/** Resolves a bank exception and logs the decision, in one transaction. */
export async function decideException(
  context: Context,
  reviewer: { id: string; handle: string },
  caseId: string,
  resolution: BankResolution,
) {
  const { action, note } = resolution;
  if (action === 'credit_customer' || action === 'fund_conversions') {
    const screened = await rescreenPayer(context, reviewer.id, caseId);
    if (screened.isErr()) return err(screened.error);
  }
  return inTransaction(context.db, async tx =>
    (await resolveException(context, tx, reviewer, caseId, resolution)).asyncMap(
      async ({ exception, customerId }) => {
        const subject = { caseId, reviewerId: reviewer.id, customerId, payeeId: null };
        await logAction(context, tx, { ...subject, caseKind: 'bank_exception' }, action, note);
        return exception;
      },
    ),
  );
}
