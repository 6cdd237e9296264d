import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { inTransaction } from '#lib/database/transaction';
import { succeed } from '#testing/client';
import { useTestApi } from '#testing/test-api';
import { IS_REFUNDED, applyTransition, isRefunded } from './status';

const api = useTestApi();
const GERMAN = { iban: 'DE89370400440532013000', name: 'Greta Beispiel' };

async function makePayments() {
  const ada = await api.customer({ balances: { GBP: '20000' } });
  const sam = await api.customer();
  const pay = async (to, amount) => (await succeed(ada.pay(to, amount))).id;
  const undone = await pay(GERMAN, '10');
  await succeed(ada.post(`/transfers/${undone}/undo`));
  return {
    ids: {
      undone,
      completed: await pay(sam, '10'),
      pending: await pay(GERMAN, '10'),
      flagged: await pay(sam, '11000'),
    },
    readStatus: async id => (await succeed(ada.get(`/transfers/${id}`))).status,
  };
}

const apply = (ids, transition) =>
  inTransaction(api.context.db, tx => applyTransition(tx, ids, transition, {}));

it('refuses a change of status that the table does not allow', async () => {
  const { ids } = await makePayments();
  const forbidden = {
    flagged: ['undo', 'settle', 'fail', 'return'],
    pending: ['approveInApp', 'approveForBank', 'reject'],
    completed: ['approveInApp', 'approveForBank', 'reject', 'undo', 'settle', 'fail'],
    undone: ['approveInApp', 'approveForBank', 'reject', 'undo', 'settle', 'fail', 'return'],
  };
  for (const [state, transitions] of Object.entries(forbidden)) {
    for (const transition of transitions)
      await expect(apply([ids[state]], transition)).rejects.toThrow(`allows "${transition}"`);
  }
});

it('changes none of several payments if one cannot be changed', async () => {
  const { ids, readStatus } = await makePayments();
  await expect(apply([ids.pending, ids.flagged], 'settle')).rejects.toThrow('is pending');
  expect(await readStatus(ids.pending)).toBe('pending');
});

it('stores no unknown status, no amount of zero and no negative fee', async () => {
  const { ids } = await makePayments();
  const changes = {
    transfers_status: "status = 'paid'",
    transfers_failure: "failure = 'lost'",
    transfers_amount: 'amount = 0',
    transfers_received_amount: 'received_amount = 0',
    transfers_fee: 'fee = -1',
  };
  for (const [constraint, change] of Object.entries(changes)) {
    const update = sql`update transfers set ${sql.raw(change)} where id = ${ids.completed}`;
    await expect(update.execute(api.context.db)).rejects.toMatchObject({ constraint });
  }
});

it('finds the same refunded payments in a query as in memory', async () => {
  const { ids } = await makePayments();
  await succeed((await api.reviewer()).post(`/admin/${ids.flagged}/reject`, {}));
  const query = api.context.db
    .selectFrom('transfers')
    .selectAll()
    .where('id', 'in', Object.values(ids))
    .orderBy('id');
  const refunded = await query.where(IS_REFUNDED).execute();
  expect(refunded.map(({ failure }) => failure)).toEqual(['undone', 'rejected']);
  expect((await query.execute()).filter(isRefunded)).toEqual(refunded);
});
