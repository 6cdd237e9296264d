import { formatMoney } from '@florin/money';
import { MINUTE_MS, after } from '#lib/clock';
import type { Context } from '#lib/context';
import { inTransaction } from '#lib/transaction';
import { sandboxCardPayments } from '#partners/card-payments/sandbox-card-payments';
import { notify } from '#service/notifications/notifications.service';
import { findOverduePurchases, movePurchase } from './card-purchases.repository';

const RETRY_AFTER_MS = MINUTE_MS;
const MAX_PER_SWEEP = 200;

/**
 * Ends a purchase that has not completed, and gives back whatever its card was charged. It never
 * throws: the purchase stays due until the partner has answered, so the sweep tries again.
 */
export async function reversePurchase(context: Context, id: string) {
  const { db, clock, log } = context;
  try {
    const reverseAt = after(clock.now(), RETRY_AFTER_MS);
    if (!(await movePurchase(db, id, ['pending', 'reversing'], { status: 'reversing', reverseAt })))
      return;
    const { refunded } = await sandboxCardPayments(context).reverse(id);
    await inTransaction(db, async tx => {
      const failed = await movePurchase(tx, id, ['reversing'], {
        status: 'failed',
        reverseAt: null,
      });
      if (!failed || !refunded) return;
      await notify(context, tx, [
        {
          userId: failed.userId,
          type: 'card_charge_refunded',
          title: 'Your card was refunded',
          body: `A purchase did not go through, so ${formatMoney(failed.total, failed.asset)} went back to your card.`,
        },
      ]);
    });
  } catch (err) {
    log.warn({ err, purchaseId: id }, 'A card charge could not be reversed yet');
  }
}

/** Picks up after a process that died between charging a card and delivering, or refunding. */
export async function reverseOverduePurchases(context: Context) {
  const overdue = await findOverduePurchases(context.db, context.clock.now(), MAX_PER_SWEEP);
  for (const { id } of overdue) await reversePurchase(context, id);
}
