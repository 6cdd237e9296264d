import assert from 'node:assert/strict';
import type { Context } from '#lib/context';
import { abandon, buildOperation, type Operation } from '#lib/idempotency/operations';
import { newId } from '#lib/database/ids';
import type { Outcome } from '#lib/refusal';
import { openBankAccount } from '#service/bank-accounts/bank-accounts.service';
import { findAccounts } from '#service/ledger/ledger.service';
import type { Dice } from './dice';
import type { Lenders } from './lenders';
import type { Coin, Fiat, Market } from './market';
import type { ModelBank } from './model-bank';
import type { Person } from './person';

/** What all groups share. */
export interface World {
  context: Context;
  market: Market;
  lenders: Lenders;
  bank: ModelBank;
  reviewerIds: [string, string];
  /** Pence and cents that customers' own bank cards have been charged, and not refunded. */
  charged: bigint;
  /** Calls made to the services. */
  operations: number;
  /** How often each kind of thing has happened, to show what a run has covered. */
  seen: Map<string, number>;
}

type MoneyCall<T> = (operation: Operation) => PromiseLike<Outcome<T>>;

export const note = ({ seen }: World, event: string) => seen.set(event, (seen.get(event) ?? 0) + 1);

export const readCode = (outcome: Outcome<unknown>) => (outcome.isOk() ? 'ok' : outcome.error.code);

/**
 * A few people who deal only with each other. Groups run at once, so their payments share batches
 * and locks, but each group's expected results depend only on its own random numbers.
 */
export class Group {
  /** Sends the latest success again, and checks that it gets the same answer. */
  replay?: () => Promise<void>;

  constructor(
    readonly world: World,
    readonly dice: Dice,
    readonly people: Person[],
  ) {}

  count<T>(call: T) {
    this.world.operations += 1;
    return call;
  }

  /** Checks an outcome against the model, and gives the answer if it was a success. */
  expect<T>(what: string, outcome: Outcome<T>, code: string) {
    assert.equal(readCode(outcome), code, `${what} gave ${readCode(outcome)}, not ${code}`);
    note(this.world, `${what}: ${code}`);
    return outcome.unwrapOr(undefined);
  }

  async findWalletId({ user }: Person, coin: Coin) {
    const wallets = await findAccounts(this.world.context.db, user.id, 'wallet');
    return wallets.find(({ asset }) => asset === coin)?.id ?? '';
  }

  async findBankAccountId({ user }: Person, coin: Fiat) {
    const outcome = await this.count(openBankAccount(this.world.context, user.id, coin));
    return this.expect('bank account', outcome, 'ok')?.id ?? '';
  }

  /** Makes a money call as an unreliable network might. It must still happen exactly once. */
  async deliver<T>({ user }: Person, call: MoneyCall<T>): Promise<Outcome<T>> {
    const freshKey = () => buildOperation(user.id, newId(), 'simulated', null);
    const send = (operation: Operation) => this.count(call(operation));
    const callOff = (operation: Operation) => this.count(abandon(this.world.context, operation));
    const key = freshKey();
    const manner = this.dice.weighted([
      [45, 'plainly'],
      [3, 'twice at once'],
      [1, 'after abandoning'],
      [1, 'racing abandon'],
    ]);
    note(this.world, `sent ${manner}`);

    if (manner === 'after abandoning') {
      await callOff(key);
      this.expect('abandoned key', await send(key), 'operation_abandoned');
      return send(freshKey());
    }
    if (manner === 'racing abandon') {
      const [sent, { outcome }] = await Promise.all([send(key), callOff(key)]);
      assert.equal(sent.isOk(), outcome === 'done', 'A call and its abandon disagree on who won');
      // Either winner leaves the same balances, so the run stays true to its seed.
      return sent.isOk() ? sent : call(freshKey());
    }
    const [first, second] = await Promise.all([send(key), manner === 'twice at once' && send(key)]);
    const same = (again: Outcome<T>) =>
      assert.deepEqual(again, first, 'One key was given two different answers');
    if (second) same(second);
    if (first.isOk()) {
      this.replay = async () => {
        same(await send(key));
        const other = { ...key, requestHash: 'another request' };
        this.expect('reused key', await send(other), 'idempotency_key_reused');
      };
    }
    return first;
  }
}
