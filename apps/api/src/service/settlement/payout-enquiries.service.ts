import type { Context } from '#lib/context';
import { londonDay } from '#lib/time/clock';
import { configuredRail } from '#partners/bank-rail/configured-rail';
import { bookEntries } from './bank-entries.service';
import type { BankEntry } from './entry-keys';
import { findPayoutsToEnquire, updatePayout, type Payout } from './payouts.repository';
import { endPayout } from './payouts.service';

/** Asks the rail about the payouts that it has. Each step is safe to repeat. */
export async function enquirePayouts(context: Context) {
  const rail = configuredRail(context);
  if (!rail?.enquire) return;
  const now = context.clock.now();
  for (const payout of await findPayoutsToEnquire(context.db, now)) {
    const { outcome, askAgainAt = null } = await rail.enquire(payout.payee, payout.createdAt, now);
    const refusalCode = outcome?.kind === 'refused' ? outcome.reason : undefined;
    if (outcome) await endPayout(context, payout.endToEndId, refusalCode);
    if (outcome?.kind === 'returned')
      await bookEntries(context, [describeReturn(payout, outcome.reason, now)]);
    await updatePayout(context.db, payout.id, { enquireAt: askAgainAt });
  }
}

const describeReturn = (payout: Payout, returnReason: string, now: Date): BankEntry => ({
  key: `returned-${payout.id}`,
  direction: 'credit',
  amount: payout.amount,
  currency: payout.currency,
  bookedOn: londonDay(now),
  endToEndId: payout.endToEndId,
  returnReason,
  counterparty: payout.payee.name,
  reference: payout.reference,
  narrative: '',
});
