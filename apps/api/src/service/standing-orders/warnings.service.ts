import type { Context } from '#lib/context';
import { inTransaction } from '#lib/database/transaction';
import { notify } from '#service/notifications/notifications.service';
import { buildWarningNotification } from './notifications';
import { findTomorrow } from './schedule';
import { claimOrdersToWarn } from './shortfalls.repository';

const WARNINGS_AT_A_TIME = 500;

/**
 * Warns once of each payment due tomorrow that its wallet will not cover. It runs all day, so a
 * customer who spends the money in the evening is warned too.
 */
export async function warnOfShortfalls(context: Context) {
  const tomorrow = findTomorrow(context.clock.now());
  for (;;) {
    const warned = await inTransaction(context.db, async tx => {
      const orders = await claimOrdersToWarn(tx, tomorrow, WARNINGS_AT_A_TIME);
      await notify(context, tx, orders.map(buildWarningNotification));
      return orders.length;
    });
    if (warned < WARNINGS_AT_A_TIME) return;
  }
}
