import type { FailureReason, LogEntry, Verdict } from '@florin/contract';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome, type Refusal } from '#lib/refusal';
import { inTransaction } from '#lib/transaction';
import { decideCheck } from '#service/kyc/kyc.service';
import { screenAgain } from '#service/kyc/screening';
import { askSender, decideTransfer } from '#service/transfers/lifecycle.service';
import { openCase, type OpenCase } from './access';
import { decisionOn, record } from './log.service';

/** Fixed sentences, so that no slip of a reviewer's can tell a customer of a screening match. */
const TOLD: Record<FailureReason, string | undefined> = {
  unclear: 'We could not read your document. Photograph all of it, in good light.',
  expired: 'Your document has expired, or is not one that we accept.',
  selfie: 'We could not match your selfie to your document.',
  details: 'The details that you typed differ from those on your document.',
  unconfirmed: undefined,
};

interface Which {
  id: string;
  reviewerId: string;
}

interface Decision extends Which, Verdict {
  approve: boolean;
}

export async function decide(
  context: Context,
  { note, reason = 'unconfirmed', ...decision }: Decision,
) {
  const screened = decision.approve ? await screenAgain(context, decision) : ok();
  if (screened.isErr()) return err(screened.error);
  return act(
    context,
    decision,
    { action: decision.approve ? 'approved' : 'rejected', note },
    (tx, { caseKind }) =>
      caseKind === 'kyc'
        ? decideCheck(context, tx, { ...decision, reason: TOLD[reason] })
        : decideTransfer(context, tx, decision),
  );
}

export const ask = (context: Context, which: Which, text: string) =>
  act(context, which, { action: 'asked', note: text }, tx =>
    askSender(context, tx, { ...which, text: text.trim() }),
  );

/** Does something to a case and logs it, both or neither. */
const act = (
  context: Context,
  { id, reviewerId }: Which,
  { action, note }: { action: LogEntry['action']; note?: string },
  work: (tx: Db, opened: OpenCase) => Promise<Outcome<unknown>>,
) =>
  inTransaction(context.db, async (tx): Promise<Outcome<LogEntry>> => {
    const opened = await openCase(tx, reviewerId, id);
    if (opened.isErr()) return err(opened.error);
    const done = await work(tx, opened.value);
    if (done.isErr()) return explain(tx, id, done.error);
    return ok(await record(context, tx, opened.value, action, note));
  });

/** The loser of a race waited on the winner's lock, so the winning entry is there to be read. */
async function explain(tx: Db, id: string, refusal: Refusal) {
  const winner = refusal.code === 'already_decided' && (await decisionOn(tx, id));
  return winner
    ? refuse('already_decided', `@${winner.reviewerHandle} has already ${winner.action} this case.`)
    : err(refusal);
}
