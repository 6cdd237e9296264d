import type { CaseKind } from '@florin/contract';
import type { Db } from '@florin/database';
import { notFound, type Outcome } from '#lib/refusal';
import { requireImpartial } from '#service/auth/impartiality';
import { findParties } from './cases.repository';

/** A case that this reviewer may work on. */
export interface OpenCase {
  caseKind: CaseKind;
  caseId: string;
  reviewerId: string;
  customerId: string;
  payeeId: string | null;
}

export async function openCase(
  db: Db,
  reviewerId: string,
  caseId: string,
  kind?: CaseKind,
): Promise<Outcome<OpenCase>> {
  const parties = await findParties(db, caseId);
  if (!parties || (kind && kind !== parties.caseKind)) return notFound('case');
  return requireImpartial(reviewerId, parties).map(() => ({ ...parties, caseId, reviewerId }));
}
