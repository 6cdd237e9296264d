import { formatMoney } from '@florin/money';
import { MINUTE_MS, after } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { inTransaction } from '#lib/database/transaction';
import { configuredCardPayments } from '#partners/card-payments/configured-card-payments';
import { notify } from '#service/notifications/notifications.service';
import { findOverduePurchases, transitionPurchase } from './card-purchases.repository';

const RETRY_AFTER_MS = MINUTE_MS;
const MAX_PER_SWEEP = 200;

/**
 * Fails an unfinished purchase and refunds any charge. It never throws: if the partner does not
 * answer, the purchase stays overdue and the job tries again.
 */
export async function reversePurchase(context: Context, id: string) {
  const { db, clock, log } = context;
  const partner = configuredCardPayments(context);
  if (!partner) return;
  try {
    const reverseAt = after(clock.now(), RETRY_AFTER_MS);
    if (
      !(await transitionPurchase(db, id, ['pending', 'reversing'], {
        status: 'reversing',
        reverseAt,
      }))
    )
      return;
    const { refunded } = await partner.reverse(id);
    await inTransaction(db, async tx => {
      const failed = await transitionPurchase(tx, id, ['reversing'], {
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

/** Reverses the purchases that a process left unfinished, for example because it died. */
export async function reverseOverduePurchases(context: Context) {
  const overdue = await findOverduePurchases(context.db, context.clock.now(), MAX_PER_SWEEP);
  for (const { id } of overdue) await reversePurchase(context, id);
}
