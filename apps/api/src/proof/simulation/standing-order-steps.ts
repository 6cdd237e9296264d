import assert from 'node:assert/strict';
import { toDecimal } from '@florin/money';
import { sql } from 'kysely';
import {
  cancelStandingOrder,
  createStandingOrder,
} from '#service/standing-orders/standing-orders.service';
import { note, type Group, type World } from './group';
import { DAY, monthsAfter } from './market';
import { BANKS, addressOf, friendOf, someSum } from './payment-steps';
import type { Payment, Person, StandingOrder } from './person';

async function create(group: Group, person: Person) {
  const { dice, world } = group;
  const bank = dice.pick(BANKS);
  const payee = dice.oneIn(2) ? bank : friendOf(group, person);
  const sum = someSum(group, person, bank.takes);
  const frequency = dice.pick(['weekly', 'monthly'] as const);
  const firstDay = world.market.today + dice.pick([-1, 0, 0, 0, 1, 1, 11]);
  const bankAccountId = await group.bankAccountOf(person, bank.takes);
  const outcome = await group.deliver(person, operation =>
    createStandingOrder(world.context, person.user, operation, {
      bankAccountId,
      to: addressOf(payee),
      amount: toDecimal(sum.amount, sum.coin),
      frequency,
      nextDate: new Date(firstDay * DAY).toISOString().slice(0, 10),
    }),
  );
  const isPast = firstDay < world.market.today;
  const made = group.expect('standing order', outcome, isPast ? 'invalid_request' : 'ok');
  if (made) person.standingOrders.push({ id: made.id, payee, sum, frequency, firstDay, runs: 0 });
}

/** Picks one of a customer's two places for an order, and fills or empties it. */
export async function orderOrCancel(group: Group, person: Person) {
  const [order] = person.standingOrders.splice(group.dice.between(0, 1), 1);
  if (!order) return create(group, person);
  const { context } = group.world;
  const outcome = await group.count(cancelStandingOrder(context, person.user.id, order.id));
  group.expect('standing order cancelled', outcome, 'ok');
}

const nextDay = ({ frequency, firstDay, runs }: StandingOrder) =>
  frequency === 'weekly' ? firstDay + 7 * runs : monthsAfter(firstDay, runs);

/** Pays each date that has passed in the model, and checks the payments that the job has made. */
export async function followStandingOrders(world: World, people: Person[]) {
  const { today } = world.market;
  const due: { day: number; person: Person; order: StandingOrder }[] = [];
  for (const person of people) {
    for (const order of person.standingOrders)
      for (; nextDay(order) <= today; order.runs += 1)
        due.push({ day: nextDay(order), person, order });
  }
  due.sort((a, b) => a.day - b.day || (a.order.id < b.order.id ? -1 : 1));

  const expected = new Map(due.map(({ person }) => [person.user.id, [] as Payment[]]));
  for (const { person, order } of due) {
    const payment = person.pay(order.payee, order.sum);
    if (payment) expected.get(person.user.id)?.push(payment);
    note(world, `standing order ${payment ? payment.state : 'skipped'}`);
  }
  for (const { id, senderId, amount, status } of await madeJustNow(world, [...expected.keys()])) {
    const payment = expected.get(senderId)?.shift();
    const found = `${amount} ${status === 'flagged' ? 'flagged' : 'paid'}`;
    const wanted =
      payment && `${payment.amount} ${payment.state === 'flagged' ? 'flagged' : 'paid'}`;
    assert.ok(
      payment && found === wanted,
      `Payment ${id} is ${found} where the model has ${wanted}`,
    );
    payment.id = id;
  }
}

const madeJustNow = ({ context, market }: World, senderIds: string[]) =>
  context.db
    .selectFrom('transfers')
    .select(['id', 'senderId', 'amount', 'status'])
    .where('senderId', '=', sql<string>`any(${senderIds})`)
    .where('createdAt', '>=', new Date(market.now))
    .orderBy('runningGbp')
    .execute();
