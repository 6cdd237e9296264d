import assert from 'node:assert/strict';
import { toDecimal, toMinor } from '@florin/money';
import { sql } from 'kysely';
import { cancelStandingOrder } from '#service/standing-orders/changes.service';
import { createStandingOrder } from '#service/standing-orders/standing-orders.service';
import { note, type Group, type World } from './group';
import { DAY, monthsAfter } from './market';
import { BANKS, toRecipient, pickFriend, someSum } from './payment-steps';
import type { Payment, Person, StandingOrder } from './person';
import { depositSum } from './wallet-steps';

async function create(group: Group, person: Person) {
  const { dice, world } = group;
  const bank = dice.pick(BANKS);
  const payee = dice.oneIn(2) ? bank : pickFriend(group, person);
  // An order for the whole balance is short by its fee, or by whatever is spent first.
  const whole = { coin: bank.takes, amount: person.balances[bank.takes] };
  const isWhole = dice.oneIn(3) && whole.amount > 0n && whole.amount < 50_000_00n;
  const sum = isWhole ? whole : someSum(group, person, bank.takes);
  const frequency = dice.pick(['once', 'weekly', 'monthly'] as const);
  const firstDay = world.market.today + dice.pick([-1, 0, 0, 0, 1, 1, 11]);
  const bankAccountId = await group.findBankAccountId(person, bank.takes);
  const outcome = await group.deliver(person, operation =>
    createStandingOrder(world.context, person.user, operation, {
      bankAccountId,
      to: toRecipient(payee),
      amount: toDecimal(sum.amount, sum.coin),
      frequency,
      nextDate: new Date(firstDay * DAY).toISOString().slice(0, 10),
    }),
  );
  const isPast = firstDay < world.market.today;
  const made = group.expect('standing order', outcome, isPast ? 'invalid_request' : 'ok');
  if (!made) return;
  const cost = { coin: sum.coin, amount: sum.amount + toMinor(made.fee, sum.coin) };
  const schedule = { frequency, firstDay, runs: 0, isRetrying: false };
  person.standingOrders.push({ id: made.id, payee, sum, cost, ...schedule });
}

/** Pays in for an order that is waiting, or else creates or cancels the order in one of two slots. */
export async function orderOrCancel(group: Group, person: Person) {
  const waiting = person.standingOrders.find(({ isRetrying }) => isRetrying);
  if (waiting && group.dice.oneIn(2)) return depositSum(group, person, waiting.cost);
  const [order] = person.standingOrders.splice(group.dice.between(0, 1), 1);
  if (!order) return create(group, person);
  const { context } = group.world;
  const outcome = await group.count(cancelStandingOrder(context, person.user.id, order.id));
  group.expect('standing order cancelled', outcome, 'ok');
}

const findDay = ({ frequency, firstDay }: StandingOrder, run: number) => {
  if (frequency === 'once') return run === 0 ? firstDay : Infinity;
  return frequency === 'weekly' ? firstDay + 7 * run : monthsAfter(firstDay, run);
};

/** Every run that is due, oldest first. Today's is retried only if it is covered, and once a tick. */
function listDueRuns(people: Person[], today: number, retried: Set<StandingOrder>) {
  const due: { day: number; person: Person; order: StandingOrder }[] = [];
  for (const person of people) {
    for (const order of person.standingOrders) {
      if (order.isRetrying && findDay(order, order.runs) === today) {
        if (retried.has(order) || !person.has(order.cost)) continue;
        retried.add(order);
      }
      for (let run = order.runs; findDay(order, run) <= today; run += 1)
        due.push({ day: findDay(order, run), person, order });
    }
  }
  return due.sort((a, b) => a.day - b.day || (a.order.id < b.order.id ? -1 : 1));
}

/** Pays each date that has come in the model, and checks the payments that the job has made. */
export async function followStandingOrders(world: World, people: Person[]) {
  const { today } = world.market;
  const expected = new Map(people.map(({ user }) => [user.id, [] as Payment[]]));
  const retried = new Set<StandingOrder>();
  for (let due; (due = listDueRuns(people, today, retried)).length > 0;) {
    for (const { day, person, order } of due) {
      const payment = person.pay(order.payee, order.sum);
      if (payment) expected.get(person.user.id)?.push(payment);
      if (payment && order.isRetrying && day === today) note(world, 'standing order paid on retry');
      order.isRetrying = !payment && day === today;
      if (!order.isRetrying) order.runs += 1;
      note(world, `standing order ${payment?.state ?? (order.isRetrying ? 'waiting' : 'skipped')}`);
      if (findDay(order, order.runs) === Infinity)
        person.standingOrders.splice(person.standingOrders.indexOf(order), 1);
    }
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
