import type { BankResolution } from '@florin/contract';
import type { Context } from '#lib/context';
import { inTransaction } from '#lib/transaction';
import { resolveException } from '#service/settlement/exceptions.service';
import { record } from './log.service';

/** Resolves a bank exception and logs it, both or neither. */
export const decideException = (
  context: Context,
  reviewer: { id: string; handle: string },
  caseId: string,
  resolution: BankResolution,
) =>
  inTransaction(context.db, async tx =>
    (await resolveException(context, tx, reviewer, caseId, resolution)).asyncMap(
      async ({ exception, customerId }) => {
        const subject = { caseId, reviewerId: reviewer.id, customerId, payeeId: null };
        const { action, note } = resolution;
        await record(context, tx, { ...subject, caseKind: 'bank_exception' }, action, note);
        return exception;
      },
    ),
  );
