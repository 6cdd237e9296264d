import assert from 'node:assert/strict';
import Big from 'big.js';
import { sql } from 'kysely';
import { runDueWork } from '#jobs/runner';
import type { Context } from '#lib/context';
import { inTransaction } from '#lib/database/transaction';
import { orThrow } from '#lib/refusal';
import { audit } from '#service/audit/audit.service';
import { lockPool } from '#service/lending/pool';
import { savePool } from '#service/lending/pool.repository';
import { forcePrice } from '#service/prices/feed.service';
import { addCustomer } from '#service/sandbox/customers.service';
import {
  payOutFees,
  placeStrayCredit,
  reimburse,
  restrictAndLift,
  returnPart,
  reverseCredit,
} from './correction-steps';
import { diceFor, type Dice } from './dice';
import { Group, note, type World } from './group';
import { Lenders, OPERATOR_STAKE } from './lenders';
import { COINS, DAY, HOUR, Market } from './market';
import { ModelBank } from './model-bank';
import { payBank, payEachOther, payFriend, payInBurst, review, undo } from './payment-steps';
import { Person } from './person';
import { payLinkByBank, useRequest } from './request-steps';
import { buyCrypto, spendTwoWays, useCard, useDirectDebit } from './spending-steps';
import { followStandingOrders, orderOrCancel } from './standing-order-steps';
import { borrowOrRepay, confirmQuote, deposit, lend, takeQuote } from './wallet-steps';

const GROUP_SIZE = 3;
const STEPS_A_ROUND = 12;
const AUDITS = 5;

const STEPS: [number, (group: Group, person: Person) => unknown][] = [
  [120, payFriend],
  [20, payInBurst],
  [14, payEachOther],
  [8, payBank],
  [10, useRequest],
  [1, payLinkByBank],
  [8, undo],
  [10, review],
  [4, takeQuote],
  [5, confirmQuote],
  [3, borrowOrRepay],
  [1, lend],
  [2, orderOrCancel],
  [2, useDirectDebit],
  [3, useCard],
  [1, spendTwoWays],
  [1, buyCrypto],
  [2, deposit],
  [1, restrictAndLift],
  [2, returnPart],
  [1, placeStrayCredit],
  [1, reverseCredit],
  [1, reimburse],
  [1, payOutFees],
  [4, group => group.replay?.()],
];

/** Some land exactly on a deadline: the undo window, a quote's life, a return, the rolling day. */
const JUMPS = [
  1000,
  14_000,
  15_000,
  30_000,
  HOUR,
  7 * HOUR,
  DAY - 1000,
  DAY,
  DAY,
  3 * DAY,
  27 * DAY,
];

export interface Plan {
  seed: number;
  operations: number;
  groups: number;
  /** Makes every kind of step as likely as any other, so that a short run meets them all. */
  evenly?: boolean;
  /** Events that must occur. The run continues until they have, up to three times its length. */
  mustMeet?: string[];
  onProgress?: (operations: number) => void;
}

/** Drives the real services at random beside a model, on an empty sandbox database. */
export async function simulate(real: Context, plan: Plan) {
  const market = new Market();
  // Time stands still within a round, so every deadline is exact.
  const context = { ...real, clock: { offsetMs: 0, now: () => new Date(market.now) } };
  const world: World = {
    context,
    market,
    lenders: new Lenders(market),
    bank: new ModelBank(),
    reviewerIds: ['', ''],
    charged: 0n,
    operations: 0,
    seen: new Map(),
  };
  try {
    await play(world, plan);
    return world;
  } catch (cause) {
    const where = `Seed ${plan.seed} with ${plan.groups} groups failed after ${world.operations} operations`;
    throw new Error(`${where}: ${(cause as Error).message}`, { cause });
  }
}

async function play(world: World, plan: Plan) {
  const { seed, operations, groups: count, evenly, mustMeet = [], onProgress } = plan;
  const steps = STEPS.map(([weight, step]) => [evenly ? 1 : weight, step] as const);
  const fate = diceFor(seed, 0);
  await publishPrices(world);
  await seedPool(world);
  const groups = await gather(world, seed, count);
  const people = groups.flatMap(group => group.people);
  let audited = 0;
  const hasMetAll = () => mustMeet.every(event => world.seen.has(event));
  while (world.operations < operations * (hasMetAll() ? 1 : 3)) {
    await together(groups, async group => {
      for (let step = 0; step < STEPS_A_ROUND; step += 1) {
        await group.dice.weighted(steps)(group, group.dice.pick(group.people));
      }
    });
    await moveOn(world, fate);
    await catchUp(world, people);
    await compareBalances(world, people);
    if (world.operations >= Math.min(operations, audited + operations / AUDITS)) {
      const { problems } = await audit(world.context);
      assert.ok(problems.length === 0, `The audit found: ${problems[0]}`);
      await compareCharges(world);
      await world.bank.reconcile(world.context, world.market.today);
      audited = world.operations;
    }
    onProgress?.(world.operations);
  }
}

/** Waits for every group even if one fails, so that nothing is still running afterwards. */
async function together(groups: Group[], act: (group: Group) => Promise<void>) {
  const results = await Promise.allSettled(groups.map(act));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}

async function gather(world: World, seed: number, count: number) {
  const join = async (role: 'customer' | 'reviewer') =>
    (await addCustomer(world.context, { role })).user;
  world.reviewerIds = [(await join('reviewer')).id, (await join('reviewer')).id];
  const groups: Group[] = [];
  for (let stream = 1; stream <= count; stream += 1) {
    const users = await Promise.all(Array.from({ length: GROUP_SIZE }, () => join('customer')));
    const people = users.map(user => new Person(user, world.market, world.lenders, world.bank));
    groups.push(new Group(world, diceFor(seed, stream), people));
  }
  await together(groups, async group => {
    for (const person of group.people) for (const coin of COINS) await deposit(group, person, coin);
  });
  return groups;
}

/** Uses the pool once, because the sandbox pays in the operator's stake at its first use. */
async function seedPool({ context, bank }: World) {
  await inTransaction(context.db, async tx => savePool(tx, await lockPool(context, tx)));
  bank.receive({ coin: 'GBP', amount: OPERATOR_STAKE });
}

async function publishPrices({ context, market }: World) {
  for (const asset of ['EUR', 'ETH'] as const) {
    const gbp = new Big(String(market.prices[asset])).div(10_000).toFixed();
    orThrow(await forcePrice(context, { asset, gbp }));
  }
}

async function moveOn(world: World, fate: Dice) {
  const { market } = world;
  market.now += fate.pick(JUMPS);
  market.prices.EUR = BigInt(fate.between(8000, 9200));
  const crashes = fate.oneIn(8);
  market.prices.ETH = BigInt(crashes ? fate.between(600e4, 1200e4) : fate.between(1700e4, 2400e4));
  await publishPrices(world);
  await runDueWork(world.context);
}

/** Does in the model what the jobs have just done, in their order. */
async function catchUp(world: World, people: Person[]) {
  await followStandingOrders(world, people);
  const events = [
    ...world.lenders.decide(),
    ...people.flatMap(person => person.catchUp()),
    ...world.lenders.payOut(),
  ];
  for (const event of events) note(world, event);
}

async function compareCharges({ context, charged }: World) {
  const { found } = await context.db
    .selectFrom('sandboxCardCharges')
    .select(sql<bigint>`coalesce(sum(amount), 0)`.as('found'))
    .where('status', '=', 'charged')
    .executeTakeFirstOrThrow();
  assert.ok(found === charged, `Cards were charged ${found} where the model has ${charged}`);
}

async function compareBalances({ context }: World, people: Person[]) {
  const accounts = await context.db
    .selectFrom('accounts')
    .select(['ownerId', 'kind', 'asset', 'balance'])
    .where('kind', 'in', ['wallet', 'collateral'])
    .where('asset', 'in', COINS)
    .execute();
  const held = new Map(
    accounts.map(row => [`${row.ownerId}’s ${row.asset} ${row.kind}`, row.balance]),
  );
  for (const { user, balances, loan } of people) {
    const expected = [
      ...COINS.map(coin => [`${coin} wallet`, balances[coin]] as const),
      ['ETH collateral', loan?.collateral ?? 0n] as const,
    ];
    for (const [name, due] of expected) {
      const account = `${user.id}’s ${name}`;
      const found = held.get(account) ?? 0n;
      assert.ok(found === due, `${account} holds ${found} where the model has ${due}`);
    }
  }
}
