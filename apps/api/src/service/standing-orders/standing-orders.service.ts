import type { NewStandingOrder, StandingOrder } from '@florin/contract';
import type { Row } from '@florin/database';
import { toDecimal } from '@florin/money';
import { err, ok } from 'neverthrow';
import { inLondon, londonDay } from '#lib/clock';
import type { Context } from '#lib/context';
import { once, type Operation } from '#lib/idempotency';
import { newId } from '#lib/ids';
import { invalidField, notFound, refuse, type Outcome } from '#lib/refusal';
import {
  pageOfArrangements,
  type AccountQuery,
} from '#service/bank-accounts/arrangements.repository';
import { findAccount } from '#service/bank-accounts/bank-accounts.repository';
import { countAnswer } from '#service/transfers/look-ups';
import { planOrders, type Plan } from '#service/transfers/plans';
import { readOrder, type Sender } from '#service/transfers/transfers.service';
import { countActiveOrders, insertOrder, updateOrder } from './standing-orders.repository';

const MAX_ACTIVE_ORDERS = 100;
const MAX_YEARS_AHEAD = 5;

type Draft = Omit<Row<'standingOrders'>, 'status' | 'lastProblem'>;

/** Checks all that a payment would, except for funds, which matter only on the day. */
async function draft(
  context: Context,
  caller: Sender,
  request: NewStandingOrder,
): Promise<Outcome<Draft>> {
  const { db, clock } = context;
  const account = await findAccount(db, request.bankAccountId);
  if (account?.userId !== caller.id) return notFound('bank account');
  const { currency } = account;
  const { to, amount, reference, frequency, nextDate = londonDay(clock.now()) } = request;
  const order = await readOrder(context, caller, { to, amount, currency, reference });
  if (order.isErr()) return err(order.error);
  const [plan] = (await planOrders(context, db, [order.value])) as [Outcome<Plan>];
  const payee = order.value.instruction.to;

  return (await countAnswer(context, caller.id, payee, plan)).map(({ terms }) => ({
    id: newId(),
    userId: caller.id,
    bankAccountId: account.id,
    payee,
    payeeName: 'handle' in payee ? `@${payee.handle}` : payee.name,
    currency,
    amount: terms.amount,
    fee: terms.fee,
    reference: terms.reference,
    frequency,
    firstDate: nextDate,
    nextDate,
  }));
}

function checkFirstDate({ clock }: Context, { firstDate }: Draft): Outcome {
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
  (await draft(context, caller, request))
    .andThrough(order => checkFirstDate(context, order))
    .map(order => present({ ...order, status: 'active', lastProblem: null }));

export async function createStandingOrder(
  context: Context,
  caller: Sender,
  operation: Operation,
  request: NewStandingOrder,
) {
  const drafted = await draft(context, caller, request);
  // Refused only under the key, so that a repeat on a later day still gets its first answer.
  return once(context, operation, async (tx): Promise<Outcome<StandingOrder>> => {
    const order = drafted.andThrough(order => checkFirstDate(context, order));
    if (order.isErr()) return err(order.error);
    if ((await countActiveOrders(tx, caller.id)) >= MAX_ACTIVE_ORDERS) {
      return refuse(
        'limit_exceeded',
        `You can have ${MAX_ACTIVE_ORDERS} standing orders. Cancel one first.`,
      );
    }
    return ok(present(await insertOrder(tx, order.value)));
  });
}

export const listStandingOrders = ({ db }: Context, userId: string, query: AccountQuery) =>
  pageOfArrangements(db, 'standingOrders', userId, query, present);

export async function cancelStandingOrder({ db }: Context, userId: string, id: string) {
  const order = await updateOrder(db, { id, userId }, { status: 'cancelled' });
  return order ? ok(present(order)) : notFound('standing order');
}

const present = ({
  userId,
  firstDate,
  payee,
  payeeName,
  ...order
}: Row<'standingOrders'>): StandingOrder => ({
  ...order,
  to: payee,
  payee: payeeName,
  amount: toDecimal(order.amount, order.currency),
  fee: toDecimal(order.fee, order.currency),
});
