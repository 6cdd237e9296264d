import assert from 'node:assert/strict';
import type { Transfer } from '@florin/contract';
import { toDecimal } from '@florin/money';
import type { Outcome } from '#lib/refusal';
import { decideCase } from '#service/review/decisions.service';
import { undoTransfer } from '#service/transfers/sender.service';
import { send } from '#service/transfers/transfers.service';
import { readCode, note, type Group } from './group';
import { COINS, HOUR, least, type Coin, type Sum } from './market';
import { Person, type Bank, type Payment } from './person';

const ukBank = (accountNumber: string, bounce?: Bank['bounce']): Bank => ({
  to: { sortCode: '990000', accountNumber, name: 'Sam Example' },
  takes: 'GBP',
  bounce,
});

export const BANKS: Bank[] = [
  ukBank('10000001'),
  { ...ukBank('10000002'), settlesAfter: 2 * HOUR },
  ukBank('10000003', 'refused'),
  ukBank('10000004', 'returned'),
  { to: { iban: 'DE89370400440532013000', name: 'Lena Vogel' }, takes: 'EUR' },
  {
    to: { iban: 'FR1420041010050500013M02606', name: 'Camille Roux' },
    takes: 'EUR',
    bounce: 'returned',
  },
];

const STATUSES = { flagged: 'flagged', undoable: 'pending', sent: 'completed', void: 'failed' };

/** Mostly everyday amounts, and often one right on the edge of the balance or the daily limit. */
export function someSum({ dice, world: { market } }: Group, person: Person, coin: Coin): Sum {
  const worth = (amount: bigint) => market.convert({ coin: 'GBP', amount }, coin, 'down');
  const overBy = BigInt(dice.between(0, 1));
  const amount = dice.weighted([
    [4, dice.upTo(200)],
    [88, worth(dice.upTo(60_00)) + dice.upTo(99)],
    [2, worth(dice.upTo(6000_00))],
    [1, worth(person.room) + overBy],
    [1, least(person.balances[coin], worth(12_000_00n)) + overBy],
  ]);
  // Two minor units is the least that converts to something in the other bank currency.
  return { coin, amount: amount < 2n ? 2n : amount };
}

export const toRecipient = (payee: Person | Bank) =>
  payee instanceof Person ? { handle: payee.user.handle } : payee.to;

const request = (group: Group, person: Person, payee: Person | Bank, { coin, amount }: Sum) =>
  group.deliver(person, operation =>
    send(group.world.context, person.user, operation, {
      to: toRecipient(payee),
      amount: toDecimal(amount, coin),
      currency: coin,
      recipientCurrency: payee instanceof Person ? coin : payee.takes,
    }),
  );

export function compare(group: Group, outcome: Outcome<Transfer>, expected: Payment | undefined) {
  const made = group.expect('payment', outcome, expected ? 'ok' : 'insufficient_funds');
  if (!made || !expected) return;
  const { state, fee, coin, gets } = expected;
  const found = [made.status, made.fee, made.recipientGets].join();
  const due = [STATUSES[state], toDecimal(fee, coin), toDecimal(gets.amount, gets.coin)].join();
  assert.equal(found, due, `Payment ${made.id} is ${found} where the model has ${due}`);
  note(group.world, `payment ${made.status}`);
  expected.id = made.id;
}

export async function pay(group: Group, person: Person, payee: Person | Bank, sum: Sum) {
  const expected = person.pay(payee, sum);
  compare(group, await request(group, person, payee, sum), expected);
}

export const pickFriend = ({ dice, people }: Group, person: Person) =>
  dice.pick(people.filter(other => other !== person));

export const payFriend = (group: Group, person: Person) =>
  pay(group, person, pickFriend(group, person), someSum(group, person, group.dice.pick(COINS)));

export function payBank(group: Group, person: Person) {
  const bank = group.dice.pick(BANKS);
  const coin = group.dice.pick(['GBP', bank.takes] as const);
  return pay(group, person, bank, someSum(group, person, coin));
}

/**
 * Sends equal payments at once, so the numbers sent, flagged and refused do not depend on order.
 */
export async function payInBurst(group: Group, person: Person) {
  const friend = pickFriend(group, person);
  const sum = someSum(group, person, 'GBP');
  const expected = Array.from({ length: group.dice.between(2, 6) }, () => person.pay(friend, sum));
  const outcomes = await Promise.all(expected.map(() => request(group, person, friend, sum)));
  const rank = (outcome: Outcome<Transfer>) =>
    outcome.match(
      ({ status }) => Number(status === 'flagged'),
      () => 2,
    );
  outcomes
    .sort((a, b) => rank(a) - rank(b))
    .forEach((outcome, index) => compare(group, outcome, expected[index]));
}

/** Two people pay each other at once, which is how locks come to be taken in opposite orders. */
export async function payEachOther(group: Group, person: Person) {
  const friend = pickFriend(group, person);
  const sum = someSum(group, person, 'GBP');
  if (!person.has(sum) || !friend.has(sum)) return;
  await Promise.all([pay(group, person, friend, sum), pay(group, friend, person, sum)]);
}

export async function undo(group: Group, person: Person) {
  const payment =
    person.payments.findLast(({ state }) => state === 'undoable') ?? person.payments.at(-1);
  if (!payment || payment.state === 'void') return;
  const outcome = await group.count(undoTransfer(group.world.context, person.user.id, payment.id));
  const codes = { undoable: 'ok', flagged: 'wrong_state', sent: 'already_decided' };
  if (group.expect('undo', outcome, codes[payment.state])) person.refund(payment);
}

/** Now and then two reviewers give the verdict together, and only one may succeed. */
export async function review(group: Group, person: Person) {
  const { context, market, reviewerIds } = group.world;
  for (const payment of person.payments.filter(({ state }) => state === 'flagged')) {
    const approve = !group.dice.oneIn(3);
    const reviewers = reviewerIds.slice(0, group.dice.oneIn(5) ? 2 : 1);
    const outcomes = await Promise.all(
      reviewers.map(reviewerId =>
        group.count(
          decideCase(context, { id: payment.id, reviewerId, approve, note: 'Simulated' }),
        ),
      ),
    );
    outcomes
      .sort((a, b) => readCode(b).localeCompare(readCode(a)))
      .forEach((outcome, index) =>
        group.expect(approve ? 'approval' : 'rejection', outcome, index ? 'already_decided' : 'ok'),
      );
    payment.approved = approve;
    if (approve) person.release(payment, market.now);
    else person.refund(payment);
  }
}
