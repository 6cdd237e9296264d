import type { SignOffRequest } from '@florin/contract';
import { err } from 'neverthrow';
import type { Context } from '#lib/context';
import { inTransaction } from '#lib/database/transaction';
import type { Outcome } from '#lib/refusal';
import { readCorrection } from '#service/corrections/corrections.service';
import {
  applyDecision,
  prepareDecision,
  type Decision,
} from '#service/corrections/decisions.service';
import { propose, type Proposal } from '#service/corrections/proposals.service';
import { reconcile } from '#service/reconciliation/reconciliation.service';
import { signOff } from '#service/reconciliation/sign-offs.service';
import { logAction } from './log.service';
import { closeIfReimbursed } from './report-decisions.service';

// Each of these is logged in the transaction that makes it.

const describeSubject = (caseId: string, reviewerId: string, correction: Proposal) => ({
  caseKind: 'correction' as const,
  caseId,
  reviewerId,
  customerId: correction.customerId ?? null,
  payeeId: correction.payeeId ?? null,
});

export async function proposeCorrection(context: Context, prepared: Outcome<Proposal>) {
  if (prepared.isErr()) return err(prepared.error);
  const proposal = prepared.value;
  return inTransaction(context.db, async tx =>
    (await propose(context, tx, proposal)).asyncMap(async correction => {
      const subject = describeSubject(correction.id, proposal.proposedBy, proposal);
      await logAction(context, tx, subject, 'proposed', proposal.note);
      return correction;
    }),
  );
}

export async function decideCorrection(context: Context, decision: Decision) {
  const { id, reviewerId, approve, note } = decision;
  const prepared = await prepareDecision(context, decision);
  if (prepared.isErr()) return err(prepared.error);
  return inTransaction(context.db, async tx => {
    const decided = await applyDecision(context, tx, prepared.value, decision);
    if (decided.isErr()) return err(decided.error);
    const subject = describeSubject(id, reviewerId, decided.value);
    await logAction(context, tx, subject, approve ? 'approved' : 'rejected', note);
    await closeIfReimbursed(context, tx, decided.value, reviewerId);
    return readCorrection(tx, reviewerId, id);
  });
}

export async function signDayOff(context: Context, reviewerId: string, request: SignOffRequest) {
  const figures = await reconcile(context);
  return inTransaction(context.db, async tx =>
    (await signOff(context, tx, reviewerId, figures, request)).asyncMap(async signed => {
      const subject = { caseId: signed.id, reviewerId, customerId: null, payeeId: null };
      const caseKind = 'reconciliation';
      await logAction(context, tx, { ...subject, caseKind }, 'signed_off', request.note);
      return signed;
    }),
  );
}
