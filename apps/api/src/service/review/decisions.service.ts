import type { FailureReason, LogEntry, Verdict } from '@florin/contract';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome, type Refusal } from '#lib/refusal';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import { decideCheck } from '#service/kyc/kyc.service';
import { rescreenCheck } from '#service/kyc/screening';
import { holdUnsentPayments } from '#service/transfers/holding.service';
import { askSender, decideTransfer } from '#service/transfers/lifecycle.service';
import type { TransferRow } from '#service/transfers/transfers.service';
import { findRestriction } from '#service/restrictions/restrictions.service';
import { openCase, type OpenCase } from './access';
import { requireUnchanged, rescreenPayee } from './changes.service';
import { readDecision, logAction } from './log.service';
import { deleteFraudPayee, saveFraudPayee } from './fraud-payees.repository';
import { restrictWithin } from './restricting.service';

/** Fixed sentences, so that a reviewer cannot reveal a sanctions match to a customer by mistake. */
const REJECTION_MESSAGES: Record<FailureReason, string | undefined> = {
  unclear: 'We could not read your document. Photograph all of it, in good light.',
  expired: 'Your document has expired, or is not one that we accept.',
  selfie: 'We could not match your selfie to your document.',
  details: 'The details that you typed differ from those on your document.',
  unconfirmed: undefined,
};

const SENDER_RESTRICTED = refuse(
  'account_restricted',
  'The sender’s account is restricted. Lift the restriction first, or reject this payment.',
);

interface CaseRef {
  id: string;
  reviewerId: string;
}

interface Decision extends CaseRef, Verdict {
  approve: boolean;
  /** The version of the case that the reviewer was shown. */
  version?: string;
  /** On approval, stops later payments to this payee being flagged as fraud. */
  clearPayee?: boolean;
}

export const decideCase = (context: Context, decision: Decision) =>
  (decision.approve ? approve : reject)(context, decision);

const reject = (context: Context, decision: Decision) =>
  runLoggedAction(
    context,
    decision,
    { action: 'rejected', note: decision.note },
    async (tx, opened) => {
      const done = await applyDecision(context, tx, opened, decision);
      return done.isOk() && decision.restrict
        ? restrictWithin(context, tx, { ...opened, note: decision.note })
        : done;
    },
  );

async function applyDecision(
  context: Context,
  tx: Db,
  opened: OpenCase,
  decision: Decision,
): Promise<Outcome<unknown>> {
  const { caseKind, customerId } = opened;
  const { id, reviewerId, approve, reason = 'unconfirmed' } = decision;
  // Deciding locks the case, so each check for changes comes after it. A refusal rolls it back.
  if (caseKind === 'kyc') {
    const verdict = { id, reviewerId, approve, reason: REJECTION_MESSAGES[reason] };
    const done = await decideCheck(context, tx, verdict);
    return done.isOk() && approve ? requireUnchanged(tx, opened, decision.version) : done;
  }
  // Restricting takes this lock too, so a payment cannot be released as its sender is stopped.
  await lockUsers(tx, [customerId]);
  const decided = await decideTransfer(context, tx, { id, reviewerId, approve });
  if (decided.isErr()) return decided;
  if (approve) {
    if (await findRestriction(tx, customerId)) return SENDER_RESTRICTED;
    // Clearing the payee changes the case's version, so this comes first.
    const unchanged = await requireUnchanged(tx, opened, decision.version);
    if (unchanged.isErr()) return unchanged;
  }
  return ok(await updateFraudPayees(context, tx, decided.value, decision));
}

async function updateFraudPayees(
  context: Context,
  tx: Db,
  { id, payeeKey }: TransferRow,
  decision: Decision,
) {
  const { approve, clearPayee, note = '', fraud = /fraud|scam/i.test(note) } = decision;
  if (approve && clearPayee) await deleteFraudPayee(tx, payeeKey);
  if (approve || !fraud) return;
  await saveFraudPayee(tx, payeeKey, id);
  await holdUnsentPayments(context, tx, { payeeKey }, { rule: 'fraud_payee', late: true });
}

async function approve(context: Context, decision: Decision): Promise<Outcome<LogEntry>> {
  const { id, reviewerId, note, version } = decision;
  const opened = await openCase(context.db, reviewerId, id);
  if (opened.isErr()) return err(opened.error);
  const screened = await (opened.value.caseKind === 'transfer'
    ? rescreenPayee(context, id)
    : rescreenCheck(context, decision));
  if (screened.isErr()) return err(screened.error);

  const approved = await runLoggedAction(context, decision, { action: 'approved', note }, tx =>
    applyDecision(context, tx, opened.value, decision),
  );
  // When the reviewer sent no version, this log entry is what lets their next approval succeed.
  if (version === undefined && approved.isErr() && approved.error.code === 'case_changed') {
    await logAction(context, context.db, opened.value, 'warned', approved.error.detail);
  }
  return approved;
}

export const askQuestion = (context: Context, caseRef: CaseRef, text: string) =>
  runLoggedAction(context, caseRef, { action: 'asked', note: text }, tx =>
    askSender(context, tx, { ...caseRef, text: text.trim() }),
  );

/** Runs an action on a case and logs it, in one transaction. */
const runLoggedAction = (
  context: Context,
  { id, reviewerId }: CaseRef,
  { action, note }: { action: LogEntry['action']; note?: string },
  work: (tx: Db, opened: OpenCase) => Promise<Outcome<unknown>>,
) =>
  inTransaction(context.db, async (tx): Promise<Outcome<LogEntry>> => {
    const opened = await openCase(tx, reviewerId, id);
    if (opened.isErr()) return err(opened.error);
    const done = await work(tx, opened.value);
    if (done.isErr()) return nameEarlierDecider(tx, id, done.error);
    return ok(await logAction(context, tx, opened.value, action, note));
  });

/** When two reviewers race, the second waited for the first's lock, so it can read who decided. */
async function nameEarlierDecider(tx: Db, id: string, refusal: Refusal) {
  const winner = refusal.code === 'already_decided' && (await readDecision(tx, id));
  return winner
    ? refuse('already_decided', `@${winner.reviewerHandle} has already ${winner.action} this case.`)
    : err(refusal);
}
