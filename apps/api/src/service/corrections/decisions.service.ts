import type { Db } from '@florin/database';
import { ok, safeTry } from 'neverthrow';
import type { Context } from '#lib/context';
import { lockUsers } from '#lib/database/transaction';
import { notFound, refuse, type Refusal } from '#lib/refusal';
import { requireImpartial } from '#service/auth/impartiality';
import { findPayerName, releaseFromReturn } from '#service/settlement/suspense.service';
import {
  findCorrection,
  lockCorrection,
  updateCorrection,
  type CorrectionRow,
} from './corrections.repository';
import { checkDestination } from './destination';
import { POSTINGS } from './postings';

export interface Decision {
  id: string;
  reviewerId: string;
  approve: boolean;
  note?: string;
}

const ALREADY_DECIDED = refuse('already_decided', 'This correction has already been decided.');

/**
 * Checks that this reviewer may make this decision, and screens a payout again, since the list may
 * have changed while it waited. Call it outside any transaction.
 */
export const prepareDecision = (context: Context, { id, reviewerId, approve }: Decision) =>
  safeTry<CorrectionRow, Refusal>(async function* () {
    const correction = await findCorrection(context.db, id);
    if (!correction) return notFound('correction');
    yield* requireImpartial(reviewerId, correction);
    if (correction.decidedAt) return ALREADY_DECIDED;
    if (approve && correction.proposedBy === reviewerId)
      return refuse('forbidden', 'Another reviewer must approve what you proposed.');
    const { destination, subjectId } = correction;
    if (approve && destination) {
      const payer = subjectId ? await findPayerName(context.db, subjectId) : undefined;
      yield* await checkDestination(context, destination, correction, payer);
    }
    return ok(correction);
  });

/** Decides a correction from `prepareDecision`, and posts it if approved. On a refusal, roll back. */
export const applyDecision = async (
  context: Context,
  tx: Db,
  correction: CorrectionRow,
  { reviewerId, approve, note }: Decision,
) =>
  safeTry<CorrectionRow, Refusal>(async function* () {
    const { id, kind, customerId, subjectId } = correction;
    if (customerId) await lockUsers(tx, [customerId]);
    if ((await lockCorrection(tx, id)).decidedAt) return ALREADY_DECIDED;
    if (!approve && kind === 'return_to_payer' && subjectId) await releaseFromReturn(tx, subjectId);
    const changes = {
      status: approve ? ('approved' as const) : ('rejected' as const),
      transactionId: approve
        ? yield* await POSTINGS[kind](context, tx, correction, reviewerId)
        : null,
      decidedBy: reviewerId,
      decidedAt: context.clock.now(),
      decisionNote: note?.trim() || null,
    };
    await updateCorrection(tx, id, changes);
    return ok({ ...correction, ...changes });
  });
