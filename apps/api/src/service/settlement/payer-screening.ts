import type { SanctionsMatch } from '@florin/database';
import { ok } from 'neverthrow';
import { paced } from '#lib/concurrency/long-work';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { canScreen, loadScreener, screenName } from '#service/sanctions/sanctions.service';
import type { BankEntry } from './entry-keys';
import { findException, holdOpenException } from './exceptions.repository';

/** Why a credit may not go to its customer yet. */
export interface Hold {
  kind: 'listed_payer' | 'unmatched_credit';
  why: string;
}

const NO_LIST: Hold = {
  kind: 'unmatched_credit',
  why: 'Its payer could not be screened, because no sanctions list had been imported.',
};

/** Returns the credits that must be held, by their payer's name. Call it outside any transaction. */
export async function screenPayers(context: Context, credits: BankEntry[]) {
  const holds = new Map<string, Hold>();
  const names = new Set(credits.map(credit => credit.counterparty).filter(Boolean));
  if (names.size === 0) return holds;
  if (!(await canScreen(context))) return new Map([...names].map(name => [name, NO_LIST]));
  const screen = await loadScreener(context);
  for await (const name of paced(names)) {
    const match = screen(name);
    if (match) holds.set(name, describeMatch(match));
  }
  return holds;
}

const describeMatch = ({ listedName, regime, uniqueId }: SanctionsMatch): Hold => ({
  kind: 'listed_payer',
  why: `Its payer matches ${listedName} on the sanctions list (${regime}, ${uniqueId}).`,
});

/**
 * Screens the payer of money that is about to leave suspense, since the list may have changed while
 * it waited. A match changes the exception and refuses once. Call it outside any transaction.
 */
export async function rescreenPayer(
  context: Context,
  reviewerId: string,
  id: string,
): Promise<Outcome> {
  const exception = await findException(context.db, reviewerId, id);
  const isReversal = exception?.kind === 'reversed_credit';
  if (!isReversal && exception?.kind !== 'unmatched_credit') return ok();
  const match = (await canScreen(context)) && (await screenName(context, exception.counterparty));
  if (!match) return ok();
  // A listed payer's exception names the customer to credit, and a reversal names the wrong one.
  const hold = { ...describeMatch(match), customerId: isReversal ? null : exception.customerId };
  return (await holdOpenException(context.db, id, hold))
    ? refuse('case_changed', `${hold.why} Check it before you decide again.`)
    : ok();
}
