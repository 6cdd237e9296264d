import assert from 'node:assert/strict';
import type { Correction } from '@florin/contract';
import { toDecimal } from '@florin/money';
import { newId } from '#lib/database/ids';
import { londonDay } from '#lib/time/clock';
import {
  prepareFeePayout,
  prepareReturn,
  prepareReversal,
} from '#service/corrections/proposals.service';
import { decideException } from '#service/review/bank-decisions.service';
import { decideCorrection, proposeCorrection } from '#service/review/correction-decisions.service';
import { proposeToReimburse } from '#service/review/report-decisions.service';
import { liftRestriction, restrictCustomer } from '#service/review/restricting.service';
import { payIn } from '#service/sandbox/incoming-payment.service';
import { bookEntries } from '#service/settlement/bank-entries.service';
import { toEndToEndId } from '#service/settlement/rail-ids';
import { openSupportCase } from '#service/support/support.service';
import { send } from '#service/transfers/transfers.service';
import { note, readCode, type Group } from './group';
import { FIATS, least } from './market';
import { BANKS, pay, payBank, pickFriend, toRecipient } from './payment-steps';
import { Person } from './person';

const REASON = { note: 'Simulated' };
export const ACCOUNT = { iban: 'DE89370400440532013000' };

/** The second reviewer approves, sometimes twice at once. Returns a success if there was one. */
async function approve(group: Group, { id }: Correction) {
  const { context, reviewerIds } = group.world;
  const decision = { id, reviewerId: reviewerIds[1], approve: true };
  const outcomes = await Promise.all(
    Array.from({ length: group.dice.oneIn(3) ? 2 : 1 }, () =>
      group.count(decideCorrection(context, decision)),
    ),
  );
  const [first, second] = outcomes.sort((a, b) => Number(b.isOk()) - Number(a.isOk()));
  assert.ok(!second?.isOk(), `Correction ${id} was approved twice`);
  return first ?? assert.fail();
}

/** Nothing leaves a restricted account, money still arrives, and unsent payments go to review. */
export async function restrictAndLift(group: Group, person: Person) {
  const { dice, world } = group;
  if (dice.oneIn(2)) await payBank(group, person);
  const action = { reviewerId: world.reviewerIds[0], customerId: person.user.id, ...REASON };
  group.expect('restriction', await group.count(restrictCustomer(world.context, action)), 'ok');
  for (const payment of person.payments.filter(({ state }) => state === 'undoable')) {
    if (payment.approved) person.refund(payment);
    else Object.assign(payment, { state: 'flagged', leavesAt: Infinity });
    note(world, payment.approved ? 'approved payment refunded' : 'unsent payment held');
  }
  const friend = pickFriend(group, person);
  const to = toRecipient(
    dice.oneIn(2) ? friend : dice.pick(BANKS.filter(({ takes }) => takes === 'GBP')),
  );
  const outcome = await group.deliver(person, operation =>
    send(world.context, person.user, operation, { to, amount: '1', currency: 'GBP' }),
  );
  group.expect('restricted payment', outcome, 'account_restricted');
  await pay(group, friend, person, { coin: 'GBP', amount: dice.upTo(10_00) });
  group.expect('lift', await group.count(liftRestriction(world.context, action)), 'ok');
}

/** Money that matches nobody is returned to its payer, credited, or left in suspense. */
export async function placeStrayCredit(group: Group, person: Person) {
  const { dice, world } = group;
  const { context, bank, reviewerIds } = world;
  const sum = { coin: dice.pick(FIATS), amount: dice.upTo(500_00) };
  const reference = newId();
  const money = { amount: toDecimal(sum.amount, sum.coin), currency: sum.coin };
  const credit = { to: ACCOUNT, from: ACCOUNT, payerName: 'Lena Vogel', reference, ...money };
  group.expect('stray credit', await group.count(payIn(context, credit)), 'ok');
  bank.receive(sum);
  const { id } = await context.db
    .selectFrom('bankExceptions')
    .select('id')
    .where('resolvedAt', 'is', null)
    .where('reference', '=', reference)
    .executeTakeFirstOrThrow();

  if (dice.oneIn(3)) {
    const reviewer = { id: reviewerIds[0], handle: 'reviewer' };
    const action = dice.pick(['credit_customer', 'dismiss'] as const);
    const resolution = { action, handle: person.user.handle, ...REASON };
    group.expect(
      action,
      await group.count(decideException(context, reviewer, id, resolution)),
      'ok',
    );
    return action === 'credit_customer' && person.add(sum);
  }
  const prepared = await prepareReturn(context, reviewerIds[0], id, REASON);
  const proposed = group.expect(
    'proposal',
    await group.count(proposeCorrection(context, prepared)),
    'ok',
  );
  group.expect('return to payer', await approve(group, proposed ?? assert.fail()), 'ok');
  bank.pay(sum);
}

/** Takes back some of the latest deposit, which its owner may have spent. */
export async function reverseCredit(group: Group, person: Person) {
  const { context, reviewerIds } = group.world;
  const { credit } = person;
  if (!credit) return;
  const { coin, transactionId } = credit;
  const edge = least(credit.amount, person.balances[coin] + 1n);
  const sum = { coin, amount: group.dice.pick([edge, least(edge, group.dice.upTo(50_00))]) };
  const request = { transactionId, amount: toDecimal(sum.amount, coin), ...REASON };
  const prepared = await prepareReversal(context, reviewerIds[0], request);
  const outcome = await group.count(proposeCorrection(context, prepared));
  const proposed = group.expect('proposal', outcome, person.has(sum) ? 'ok' : 'insufficient_funds');
  if (!proposed) return;
  group.expect('reversal', await approve(group, proposed), 'ok');
  person.add(sum, -1n);
  credit.amount -= sum.amount;
  if (credit.amount === 0n) person.credit = undefined;
}

/** Repays a payment to a friend from the operator's money, which can happen only once. */
export async function reimburse(group: Group, person: Person) {
  const { context, reviewerIds } = group.world;
  const payment = person.payments.findLast(
    ({ payee, state }) => payee instanceof Person && state === 'sent',
  );
  if (!payment) return;
  const { entryId: transactionId } = await context.db
    .selectFrom('transfers')
    .select('entryId')
    .where('id', '=', payment.id)
    .executeTakeFirstOrThrow();
  const report = { kind: 'scam', text: 'I was tricked', transactionId } as const;
  const opened = await group.count(openSupportCase(context, person.user.id, report));
  const { id } = group.expect('report', opened, 'ok') ?? assert.fail();
  const outcome = await group.count(
    proposeToReimburse(context, { id, reviewerId: reviewerIds[0] }, REASON),
  );
  const proposed = group.expect('proposal', outcome, payment.reimbursed ? 'already_decided' : 'ok');
  if (!proposed) return;
  group.expect('reimbursement', await approve(group, proposed), 'ok');
  payment.reimbursed = true;
  person.add(payment);
}

/** All groups share the fees, so the model accepts a refusal for want of them at either step. */
export async function payOutFees(group: Group) {
  const { context, bank, reviewerIds } = group.world;
  const sum = { coin: 'GBP', amount: group.dice.upTo(50) } as const;
  const to = { ...ACCOUNT, name: 'Example Operator' };
  const request = { currency: sum.coin, amount: toDecimal(sum.amount, sum.coin), to, ...REASON };
  const prepared = await prepareFeePayout(context, reviewerIds[0], request);
  const proposed = await group.count(proposeCorrection(context, prepared));
  const decision = { reviewerId: reviewerIds[1], approve: true };
  const outcome = proposed.isOk()
    ? await decideCorrection(context, { id: proposed.value.id, ...decision })
    : proposed;
  const code = readCode(outcome) === 'ok' ? 'ok' : 'insufficient_funds';
  if (group.expect('fee payout', outcome, code)) bank.pay(sum);
}

/** A payee's bank sends back part of a payment, the rest of it, or more than is left. */
export async function returnPart(group: Group, person: Person) {
  const { dice, world } = group;
  const payment = person.payments.findLast(
    ({ payee, settled }) => settled && !(payee instanceof Person) && !payee.bounce,
  );
  if (!payment) return;
  const left = payment.gets.amount - payment.returned;
  const amount = dice.pick([left / 3n + 1n, left / 3n + 1n, left || 1n, left + 1n]);
  const coin = FIATS.find(fiat => fiat === payment.gets.coin) ?? assert.fail();
  const report = await group.count(
    bookEntries(world.context, [
      {
        key: newId(),
        direction: 'credit',
        amount,
        currency: coin,
        bookedOn: londonDay(world.context.clock.now()),
        endToEndId: toEndToEndId(payment.id),
        returnReason: 'MS03',
        counterparty: '',
        reference: '',
        narrative: '',
      },
    ]),
  );
  world.bank.receive({ coin, amount });
  const fits = amount <= left;
  assert.equal(
    report.returned,
    Number(fits),
    `A return of payment ${payment.id} was booked wrongly`,
  );
  note(world, !fits ? 'return to suspense' : amount < left ? 'part returned' : 'rest returned');
  if (fits) person.takeBack(payment, amount);
}
