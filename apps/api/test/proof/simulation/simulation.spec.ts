import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { LedgerBatch } from '#service/ledger/ledger-batch';
import { startTestApi, type TestApi } from '#testing/test-api';
import { simulate } from './simulation';

let api: TestApi;
beforeEach(async () => void (api = await startTestApi()));
afterEach(async () => {
  vi.restoreAllMocks();
  await api.stop();
});

const run = (plan = {}) => simulate(api.context, { seed: 1, operations: 1000, groups: 8, ...plan });

it('keeps every balance and every flag as the model has them', { timeout: 300_000 }, async () => {
  const mustMeet = [
    'payment completed',
    'payment flagged',
    'payment: insufficient_funds',
    'approval: ok',
    'rejection: ok',
    'request paid',
    'request payment: already_decided',
    'split: ok',
    'link paid by bank',
    'link left open by bank',
    'undo: ok',
    'bank refused',
    'bank returned',
    'exchange: ok',
    'exchange: quote_expired',
    'repayment: ok',
    'loan liquidated',
    'stake refunded',
    'stake returned with interest',
    'standing order sent',
    'standing order undoable',
    'standing order waiting',
    'standing order paid on retry',
    'standing order skipped',
    'direct debit: ok',
    'direct debit: wrong_state',
    'card purchase: ok',
    'card purchase: unavailable',
    'card spend: ok',
    'converted card spend: ok',
    'converted card spend: card_declined',
    'card raced direct debit',
    'restricted payment: account_restricted',
    'unsent payment held',
    'part returned',
    'return to suspense',
    'return to payer: ok',
    'reversal: ok',
    'reimbursement: ok',
    'fee payout: ok',
    'sent twice at once',
    'sent racing abandon',
    'abandoned key: operation_abandoned',
    'reused key: idempotency_key_reused',
  ];
  const { seen } = await run({ operations: 2500, groups: 4, evenly: true, mustMeet });
  expect(mustMeet.filter(event => !seen.has(event))).toEqual([]);
});

describe('catches, and names its seed', () => {
  async function sabotage(event: string, body: string) {
    const { db } = api.context;
    await sql
      .raw(`create function sabotage() returns trigger language plpgsql as $$ begin ${body} end $$`)
      .execute(db);
    await sql
      .raw(`create trigger sabotage before ${event} for each row execute function sabotage()`)
      .execute(db);
  }

  const expectCaught = (how: string) =>
    expect(run()).rejects.toThrow(new RegExp(`^Seed 1 .*${how}`));

  it('a posting that balances but moves one unit too many', async () => {
    const { post } = LedgerBatch.prototype;
    vi.spyOn(LedgerBatch.prototype, 'post').mockImplementation(function (this: LedgerBatch, legs) {
      const isDeposit = legs.some(leg => leg.details?.type === 'deposit');
      const more = leg => ({ ...leg, change: leg.change + (leg.change > 0n ? 1n : -1n) });
      return post.call(
        this,
        isDeposit && legs[0].account.kind === 'clearing' ? legs.map(more) : legs,
      );
    });
    await expectCaught('(where the model has|gave ok, not insufficient_funds)');
  });

  it('idempotency keys that are forgotten', async () => {
    await sabotage('insert on operations', 'return null;');
    await expectCaught('(two different answers|not operation_abandoned|disagree on who won)');
  });

  it('an entry that records the wrong balance', async () => {
    await sabotage('insert on entries', 'new.balance_after := new.balance_after + 1; return new;');
    await expectCaught('The audit found');
  });

  it('a daily total that forgets earlier payments', async () => {
    await sabotage('insert on transfers', 'new.running_gbp := 0; return new;');
    await expectCaught('where the model has flagged');
  });
});
