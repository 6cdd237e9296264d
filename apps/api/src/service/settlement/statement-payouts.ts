import type { Db } from '@florin/database';
import { formatMoney } from '@florin/money';
import type { Context } from '#lib/context';
import type { BankEntry } from './entry-keys';
import { lockHeldCredits, resolveAsReturned } from './exceptions.repository';
import { lockPayouts, updatePayout, type Payout } from './payouts.repository';
import { payoutLegs, settlePayout } from './payouts.service';
import { readEndToEndId } from './rail-ids';

/** Does for payouts what `StatementPayments` does for customers' payments. */
export class StatementPayouts {
  private readonly debited = new Set<Payout>();

  private constructor(
    private readonly byId: Map<string | undefined, Payout>,
    private readonly heldCredits: Map<string | null, string>,
  ) {}

  static async lock(tx: Db, entries: BankEntry[]) {
    const ids = entries.map(entry => entry.endToEndId);
    const byId = await lockPayouts(tx, ids);
    const refused = [...byId.values()].filter(({ status }) => status === 'refused');
    return new StatementPayouts(byId, await lockHeldCredits(tx, refused));
  }

  /** Matches a debit or a return to its payout. Returns undefined if it names none. */
  match({ endToEndId, direction, currency, amount }: BankEntry) {
    const payout = this.byId.get(readEndToEndId(endToEndId));
    if (!payout) return undefined;
    if (direction === 'credit') return { why: 'It is a payout that the bank has sent back.' };
    if (currency !== payout.currency || amount !== payout.amount)
      return {
        why: `The payout with this id was for ${formatMoney(payout.amount, payout.currency)}.`,
      };
    const canTakeAgain = payout.source === 'fees' || this.heldCredits.has(payout.endToEndId);
    if (payout.status === 'refused' && !canTakeAgain)
      return { why: 'The bank made this payout after it was cancelled and its money given out.' };
    if (payout.debited || this.debited.has(payout))
      return { why: 'The bank has now made this payout twice.' };
    this.debited.add(payout);
    return 'settled' as const;
  }

  legs() {
    return [...this.debited].flatMap(payoutLegs);
  }

  async book(context: Context, tx: Db) {
    for (const payout of this.debited) {
      await updatePayout(tx, payout.id, { debited: true });
      // A reviewer may have confirmed it already.
      if (payout.status !== 'paid') await settlePayout(context, tx, payout);
      const exceptionId = this.heldCredits.get(payout.endToEndId);
      if (exceptionId) await resolveAsReturned(tx, exceptionId, context.clock.now());
    }
  }
}
