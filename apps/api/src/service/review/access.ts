import type { CaseKind } from '@florin/contract';
import type { Db } from '@florin/database';
import { ok } from 'neverthrow';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { findParties } from './cases.repository';

/** A case that this reviewer may work on. */
export interface OpenCase {
  caseKind: CaseKind;
  caseId: string;
  reviewerId: string;
  customerId: string;
  payeeId: string | null;
}

/** In a case of their own a reviewer is a customer, who is never told why it was held. */
export async function openCase(
  db: Db,
  reviewerId: string,
  caseId: string,
  kind?: CaseKind,
): Promise<Outcome<OpenCase>> {
  const parties = await findParties(db, caseId);
  if (!parties || (kind && kind !== parties.caseKind)) return notFound('case');
  if (reviewerId === parties.customerId || reviewerId === parties.payeeId)
    return refuse('forbidden', 'This case concerns you, so another reviewer must take it.');
  return ok({ ...parties, caseId, reviewerId });
}
