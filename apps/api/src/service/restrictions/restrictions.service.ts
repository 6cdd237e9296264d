import type { Db } from '@florin/database';
import { ok } from 'neverthrow';
import { refuse, type Outcome } from '#lib/refusal';
import { findRestriction } from './restrictions.repository';

export { deleteRestriction, findRestriction, saveRestriction } from './restrictions.repository';

/** The same words whatever the cause, because a customer is never told why. */
export const ACCOUNT_RESTRICTED = refuse(
  'account_restricted',
  'Money cannot leave your account or be converted just now. You can write to us from Help in Profile.',
);

/**
 * The ledger already refuses to debit a restricted wallet. This is for an action that debits none
 * yet, such as setting up a standing order. Call it while holding the user's lock.
 */
export const requireUnrestricted = async (tx: Db, userId: string): Promise<Outcome> =>
  (await findRestriction(tx, userId)) ? ACCOUNT_RESTRICTED : ok();
