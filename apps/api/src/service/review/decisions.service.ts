import type { FailureReason, LogEntry, Verdict } from '@florin/contract';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome, type Refusal } from '#lib/refusal';
import { inTransaction } from '#lib/transaction';
import { decideCheck } from '#service/kyc/kyc.service';
import { openCase } from './access';
import { decisionOn, record } from './log.service';

/** Fixed sentences, so that no slip of a reviewer's can tell a customer of a screening match. */
const TOLD: Record<FailureReason, string | undefined> = {
  unclear: 'We could not read your document. Photograph all of it, in good light.',
  expired: 'Your document has expired, or is not one that we accept.',
  selfie: 'We could not match your selfie to your document.',
  details: 'The details that you typed differ from those on your document.',
  unconfirmed: undefined,
};

interface Decision extends Verdict {
  id: string;
  reviewerId: string;
  approve: boolean;
}

export const decide = (
  context: Context,
  { id, reviewerId, approve, note, reason = 'unconfirmed' }: Decision,
) =>
  inTransaction(context.db, async (tx): Promise<Outcome<LogEntry>> => {
    const opened = await openCase(tx, reviewerId, id, 'kyc');
    if (opened.isErr()) return err(opened.error);
    const decided = await decideCheck(context, tx, {
      id,
      reviewerId,
      approve,
      reason: TOLD[reason],
    });
    if (decided.isErr()) return explain(tx, id, decided.error);
    return ok(await record(context, tx, opened.value, approve ? 'approved' : 'rejected', note));
  });

/** The loser of a race waited on the winner's lock, so the winning entry is there to be read. */
async function explain(tx: Db, id: string, refusal: Refusal) {
  const winner = refusal.code === 'already_decided' && (await decisionOn(tx, id));
  return winner
    ? refuse('already_decided', `@${winner.reviewerHandle} has already ${winner.action} this case.`)
    : err(refusal);
}
