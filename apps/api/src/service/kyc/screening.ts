import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { IMPORT_A_LIST, canScreen, screenUser } from '#service/sanctions/sanctions.service';
import { findWaitingCheck, recordMatch } from './kyc.repository';

/**
 * Called before an approval, since the sanctions list may have changed while the check waited. A
 * new match is added to the case and refuses the approval once, so that the reviewer sees it.
 */
export async function rescreenCheck(
  context: Context,
  { id, reviewerId }: { id: string; reviewerId: string },
): Promise<Outcome> {
  const check = await findWaitingCheck(context.db, id);
  // Reviewers cannot decide their own check, and must not learn of a match by trying.
  if (!check || check.userId === reviewerId) return ok();
  if (check.purpose === 'pin_reset') return ok();
  if (!(await canScreen(context))) return refuse('wrong_state', IMPORT_A_LIST);
  const match = await screenUser(context, check.userId, check);
  if (!match || match.uniqueId === check.screeningMatch?.uniqueId) return ok();
  await recordMatch(context.db, id, match);
  return refuse(
    'wrong_state',
    `This name now matches ${match.listedName} (${match.uniqueId}) on the sanctions list. Approve it again only if this is someone else.`,
  );
}
