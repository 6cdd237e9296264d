import type { Db } from '@florin/database';
import { convert, divide, formatMoney } from '@florin/money';
import { Result, err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { postAll } from '#service/ledger/ledger.service';
import { creditHouse, debitHouse, type Money } from '#service/ledger/legs';
import { readPrices, type CurrentPrices } from '#service/prices/prices.service';
import { returnableAmount } from '#service/transfers/lifecycle.service';
import { findReimbursed } from './exceptions.repository';
import { creditCustomers, type IncomingPayment } from './incoming';
import { bookReturn } from './outcomes';
import type { SentPayment } from './rail-payments.repository';

/** The ISO 20022 code for a return whose reason is not given. */
const NO_REASON = 'MS03';

/**
 * How much of a payment some returned money is, in the currency that was sent. Money in the
 * currency that the sender paid is valued at the payment's own rate, and any other at the current
 * one. It rounds up, so that returns never add up to more than was sent.
 */
export function valueReturn(
  { asset, amount }: Money,
  payment: SentPayment,
  prices: CurrentPrices,
): Outcome<bigint> {
  if (asset === payment.receivedAsset) return ok(amount);
  if (asset === payment.asset)
    return ok(divide(amount * payment.receivedAmount, payment.amount, 'up'));
  return Result.combine([prices.fresh(asset), prices.fresh(payment.receivedAsset)]).map(
    ([from, to]) => convert(amount, from, to, 'up'),
  );
}

/**
 * Credits a customer from suspense. If the money names a payment of theirs, which the caller has
 * locked, it is that payment's return, and only what exceeds the payment is an ordinary credit.
 */
export async function creditFromSuspense(
  context: Context,
  tx: Db,
  credit: IncomingPayment,
  payment?: SentPayment,
): Promise<Outcome> {
  const isTheirs = payment?.senderId === credit.userId;
  if (isTheirs && payment.failure === 'failed')
    return refuse(
      'wrong_state',
      'They were refunded when this payment failed, so this would repay them twice.',
    );
  const isReturn = isTheirs && returnableAmount(payment) > 0n;
  const money = { asset: credit.currency, amount: credit.amount };
  const returned = isReturn ? await returnFromSuspense(context, tx, payment, money) : ok(0n);
  if (returned.isErr()) return err(returned.error);
  const excess = credit.amount - returned.value;
  if (excess > 0n) await creditCustomers(context, tx, [{ ...credit, amount: excess }]);
  return ok();
}

/** Books as much of the money as the payment has yet to get back, and returns that amount. */
async function returnFromSuspense(
  context: Context,
  tx: Db,
  payment: SentPayment,
  money: Money,
): Promise<Outcome<bigint>> {
  const value = valueReturn(money, payment, await readPrices(context, tx));
  if (value.isErr()) return value;
  const left = returnableAmount(payment);
  const cameBack = value.value < left ? value.value : left;

  const stillLost = divide(payment.amount * (left - cameBack), payment.receivedAmount, 'down');
  const reimbursed = (await findReimbursed(tx, [payment])).get(payment.entryId) ?? 0n;
  if (reimbursed > stillLost)
    return refuse(
      'wrong_state',
      `They were reimbursed ${formatMoney(reimbursed, payment.asset)} for this payment, so this would repay them twice. Choose "Fund conversions", then reimburse anything that they are still owed.`,
    );

  const credited = { ...money, amount: divide(money.amount * cameBack, value.value, 'up') };
  // A return is paid from clearing, so the money first goes back there.
  await postAll(context, tx, [
    [debitHouse('suspense', credited), creditHouse('clearing', credited)],
  ]);
  await bookReturn(context, tx, payment, NO_REASON, cameBack, credited);
  return ok(credited.amount);
}
