import assert from 'node:assert/strict';
import type { MoneyRequest } from '@florin/contract';
import { toDecimal, toMinor } from '@florin/money';
import { createRequest } from '#service/requests/asking.service';
import { actOnRequest, getRequest } from '#service/requests/requests.service';
import { createSplit } from '#service/requests/splits.service';
import { payIn } from '#service/sandbox/incoming-payment.service';
import { send } from '#service/transfers/transfers.service';
import { ACCOUNT } from './correction-steps';
import { note, type Group } from './group';
import { COINS, FIATS, type Sum } from './market';
import { compare, pickFriend, someSum, toRecipient } from './payment-steps';
import type { Payment, Person } from './person';

interface Request extends Sum {
  id: string;
  asker: Person;
  payer: Person;
  payment?: Payment;
  /** How the asker or the payer ended it. */
  ending?: MoneyRequest['status'];
}

const MOST_FOLLOWED = 2;
const ENDINGS = { decline: 'declined', cancel: 'cancelled', settle: 'paid' } as const;

/** The requests that each group is following. */
const followed = new WeakMap<Group, Request[]>();

const expectedStatus = ({ ending, payment }: Request) =>
  ending ?? (payment?.state === 'sent' ? 'paid' : 'open');
const isInReview = ({ payment }: Request) => payment?.state === 'flagged';

/** Moves one request on. One that has ended is tried once more, and then forgotten. */
export async function useRequest(group: Group, person: Person) {
  const requests = followed.get(group) ?? [];
  if (requests.length < MOST_FOLLOWED) requests.push(...(await ask(group, person)));
  const request = group.dice.pick(requests);
  const hadEnded = expectedStatus(request) !== 'open';
  await (group.dice.oneIn(4) ? end : pay)(group, request);

  const due = expectedStatus(request);
  await compareStatus(group, request, due);
  note(group.world, `request ${due === 'open' && isInReview(request) ? 'in review' : due}`);
  followed.set(group, hadEnded ? requests.filter(other => other !== request) : requests);
}

/** Another amount may come first. Both are credited, and only the exact one pays the request. */
export async function payLinkByBank(group: Group, asker: Person) {
  const { context, bank } = group.world;
  const [coin, asked] = [group.dice.pick(FIATS), group.dice.upTo(60_00)];
  await liftHourlyLimit(group, asker);
  const body = { amount: toDecimal(asked, coin), currency: coin };
  const outcome = await group.count(createRequest(context, asker.user.id, body));
  const { id, bankReference } = group.expect('link', outcome, 'ok') ?? assert.fail();
  for (const amount of group.dice.oneIn(2) ? [asked + 1n, asked] : [asked]) {
    const credit = {
      to: ACCOUNT,
      payerName: 'Lena Vogel',
      reference: bankReference ?? '',
      currency: coin,
    };
    const booked = await group.count(
      payIn(context, { ...credit, amount: toDecimal(amount, coin) }),
    );
    group.expect('link credit', booked, 'ok');
    bank.receive({ coin, amount });
    asker.add({ coin, amount });
    await compareStatus(group, { id, asker }, amount === asked ? 'paid' : 'open');
    note(group.world, amount === asked ? 'link paid by bank' : 'link left open by bank');
  }
}

async function compareStatus(
  group: Group,
  { id, asker }: Pick<Request, 'id' | 'asker'>,
  due: string,
) {
  const stored = await getRequest(group.world.context, asker.user.id, id);
  const found = stored.unwrapOr(undefined)?.status;
  assert.equal(found, due, `Request ${id} is ${found} where the model has ${due}`);
}

/** Asking is limited by real time, in which a long run's years take minutes. */
const liftHourlyLimit = ({ world }: Group, { user }: Person) =>
  world.context.db.deleteFrom('throttles').where('key', '=', `ask:${user.id}`).execute();

async function ask(group: Group, asker: Person): Promise<Request[]> {
  const { context } = group.world;
  await liftHourlyLimit(group, asker);
  const payer = pickFriend(group, asker);
  const sum = someSum(group, payer, group.dice.pick(COINS));
  if (group.dice.oneIn(3)) return split(group, asker, { ...sum, amount: sum.amount + 1n });
  const outcome = await group.count(
    createRequest(context, asker.user.id, {
      amount: toDecimal(sum.amount, sum.coin),
      currency: sum.coin,
      from: { handle: payer.user.handle },
    }),
  );
  return [{ ...sum, id: group.expect('request', outcome, 'ok')?.id ?? '', asker, payer }];
}

async function split(group: Group, asker: Person, { coin, amount }: Sum): Promise<Request[]> {
  const payers = group.people.filter(other => other !== asker);
  const outcome = await group.count(
    createSplit(group.world.context, asker.user.id, {
      amount: toDecimal(amount, coin),
      currency: coin,
      shares: payers.map(({ user }) => ({ handle: user.handle })),
    }),
  );
  const made = group.expect('split', outcome, 'ok');
  assert.ok(made);
  const requests = made.requests.map((request, at) => ({
    id: request.id,
    coin,
    amount: toMinor(request.amount, coin),
    asker,
    payer: payers[at] ?? assert.fail(),
  }));
  const total = requests.reduce((sum, share) => sum + share.amount, toMinor(made.ownShare, coin));
  assert.equal(total, amount, `Split ${made.id} adds up to ${total} where the model has ${amount}`);
  return requests;
}

/** Pays it up to three times at once, each under its own key. At most one may succeed. */
async function pay(group: Group, request: Request) {
  const { id, asker, payer, coin, amount } = request;
  const isPayable = expectedStatus(request) === 'open' && !isInReview(request);
  const expected = isPayable ? payer.pay(asker, { coin, amount }) : undefined;
  const body = {
    to: toRecipient(asker),
    amount: toDecimal(amount, coin),
    currency: coin,
    requestId: id,
  };
  const attempt = () =>
    group.deliver(payer, operation => send(group.world.context, payer.user, operation, body));
  const outcomes = await Promise.all(Array.from({ length: group.dice.between(1, 3) }, attempt));
  outcomes.sort((a, b) => Number(a.isErr()) - Number(b.isErr()));
  for (const [at, outcome] of outcomes.entries()) {
    if (isPayable && (at === 0 || !expected)) compare(group, outcome, expected);
    else group.expect('request payment', outcome, 'already_decided');
  }
  request.payment = expected ?? request.payment;
}

async function end(group: Group, request: Request) {
  const action = group.dice.pick(['decline', 'cancel', 'settle'] as const);
  const { user } = action === 'decline' ? request.payer : request.asker;
  const isAllowed =
    expectedStatus(request) === 'open' && !(action === 'decline' && isInReview(request));
  const outcome = await group.count(actOnRequest(group.world.context, user.id, request.id, action));
  if (group.expect(action, outcome, isAllowed ? 'ok' : 'already_decided'))
    request.ending = ENDINGS[action];
}
