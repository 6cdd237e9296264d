import { MAX_YEARS_AHEAD, type NewStandingOrder, type StandingOrder } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import { toDecimal } from '@florin/money';
import { err, ok } from 'neverthrow';
import { inLondon, londonDay } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { withIdempotency, type Operation } from '#lib/idempotency/operations';
import { newId } from '#lib/database/ids';
import { invalidField, notFound, refuse, type Outcome } from '#lib/refusal';
import {
  findUserAccounts,
  pageOfArrangements,
  type AccountQuery,
} from '#service/bank-accounts/bank-accounts.service';
import { requireUnrestricted } from '#service/restrictions/restrictions.service';
import { countPayeeAnswer } from '#service/transfers/look-ups';
import { parsePaymentRequest, type Sender } from '#service/transfers/payment-request';
import { pricePayment } from '#service/transfers/pricing';
import { presentOrder } from './order-view';
import { findTomorrow } from './schedule';
import { findUpcomingOrders } from './shortfalls.repository';
import { countActiveOrders, findFailureReasons, insertOrder } from './standing-orders.repository';

type Order = Row<'standingOrders'>;

const MAX_ACTIVE_ORDERS = 100;

/** The wallet that pays, named by its currency or its bank account, which it need not have. */
async function findSource(
  { db }: Context,
  userId: string,
  { bankAccountId, currency }: NewStandingOrder,
): Promise<Outcome<Pick<Order, 'bankAccountId' | 'currency'>>> {
  const accounts = await findUserAccounts(db, userId);
  if (!bankAccountId) {
    const account = accounts.find(each => each.currency === currency);
    return currency
      ? ok({ bankAccountId: account?.id ?? null, currency })
      : invalidField('currency', 'Give the currency to pay from, or a bankAccountId.');
  }
  const account = accounts.find(({ id }) => id === bankAccountId.toLowerCase());
  if (!account) return notFound('bank account');
  return currency && currency !== account.currency
    ? invalidField('currency', `That bank account pays in ${account.currency}.`)
    : ok({ bankAccountId: account.id, currency: account.currency });
}

/** Checks all that a payment would, except for funds, which matter only on the day. */
async function draftOrder(
  context: Context,
  caller: Sender,
  request: NewStandingOrder,
): Promise<Outcome<Order>> {
  const source = await findSource(context, caller.id, request);
  if (source.isErr()) return err(source.error);
  const { bankAccountId, currency } = source.value;
  const { to, amount, recipientCurrency, reference, frequency } = request;
  const { nextDate = londonDay(context.clock.now()) } = request;
  const body = { to, amount, currency, recipientCurrency, reference };
  const payment = await parsePaymentRequest(context, caller, body);
  if (payment.isErr()) return err(payment.error);
  const payee = payment.value.to;
  const answer = await pricePayment(context, payment.value);

  return (await countPayeeAnswer(context, caller.id, payee, answer)).map(priced => ({
    id: newId(),
    userId: caller.id,
    bankAccountId,
    payee,
    payeeName: 'handle' in payee ? `@${payee.handle}` : payee.name,
    currency,
    recipientCurrency: priced.receivedAsset,
    amount: priced.amount,
    fee: priced.fee,
    reference: priced.reference,
    frequency,
    firstDate: nextDate,
    nextDate,
    status: 'active',
    isRetrying: false,
    lastProblem: null,
    lastTransferId: null,
    warnedFor: null,
    version: 1,
  }));
}

function checkFirstDate({ clock }: Context, { firstDate }: Order): Outcome {
  const latest = inLondon(clock.now()).plus({ years: MAX_YEARS_AHEAD }).toJSDate();
  if (firstDate < londonDay(clock.now()))
    return invalidField('nextDate', 'The first payment cannot be in the past.');
  return firstDate > londonDay(latest)
    ? invalidField('nextDate', `The first payment must be within ${MAX_YEARS_AHEAD} years.`)
    : ok();
}

export const previewStandingOrder = async (
  context: Context,
  caller: Sender,
  request: NewStandingOrder,
) =>
  (await draftOrder(context, caller, request))
    .andThrough(order => checkFirstDate(context, order))
    .map(order => presentOrder(order));

export async function createStandingOrder(
  context: Context,
  caller: Sender,
  operation: Operation,
  request: NewStandingOrder,
) {
  const drafted = await draftOrder(context, caller, request);
  // Any refusal waits for the idempotency check, so a repeat on a later day gets its first answer.
  return withIdempotency(context, operation, async (tx): Promise<Outcome<StandingOrder>> => {
    const order = (await requireUnrestricted(tx, caller.id))
      .andThen(() => drafted)
      .andThrough(order => checkFirstDate(context, order));
    if (order.isErr()) return err(order.error);
    if ((await countActiveOrders(tx, caller.id)) >= MAX_ACTIVE_ORDERS) {
      return refuse(
        'limit_exceeded',
        `You can have ${MAX_ACTIVE_ORDERS} upcoming payments and standing orders. Cancel one first.`,
      );
    }
    return ok(presentOrder(await insertOrder(tx, order.value)));
  });
}

const findLatestFailures = (db: Db, orders: Order[]) =>
  findFailureReasons(
    db,
    orders.flatMap(order => order.lastTransferId ?? []),
  );

export const listStandingOrders = ({ db }: Context, userId: string, query: AccountQuery) =>
  pageOfArrangements(db, 'standingOrders', userId, query, order => order).map(async page => {
    const reasons = await findLatestFailures(db, page.items);
    return { ...page, items: page.items.map(order => presentOrder(order, reasons)) };
  });

/** A shortfall is given only up to tomorrow, since wages may well come before a later date. */
export async function listUpcomingPayments({ db, clock }: Context, userId: string) {
  const orders = await findUpcomingOrders(db, userId);
  const reasons = await findLatestFailures(db, orders);
  const tomorrow = findTomorrow(clock.now());
  const items = orders.map(({ shortfall, ...order }) => ({
    ...presentOrder(order, reasons),
    shortfall:
      shortfall > 0n && order.nextDate <= tomorrow ? toDecimal(shortfall, order.currency) : null,
  }));
  return { items, nextCursor: null };
}
