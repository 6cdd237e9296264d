import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { succeed } from '#testing/client';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
const run = query => query.execute(api.context.db);

it('catches a tampered balance', async () => {
  const [customer, reviewer] = [
    await api.customer({ balances: { GBP: '100' } }),
    await api.reviewer(),
  ];
  const { id } = await customer.wallet('GBP');
  await run(sql`update accounts set balance = balance + 1 where id = ${id}`);
  const tampered = await succeed(reviewer.get('/admin/audit'));
  await run(sql`update accounts set balance = balance - 1 where id = ${id}`);
  expect(tampered).toEqual({ ok: false, problems: [expect.stringContaining(id)] });
  expect(await succeed(reviewer.get('/admin/audit'))).toEqual({ ok: true, problems: [] });
});

it('catches a payment whose status disagrees with its entries', async () => {
  const [sender, payee, reviewer] = [
    await api.customer({ balances: { GBP: '100' } }),
    await api.customer(),
    await api.reviewer(),
  ];
  const { id } = await succeed(sender.pay(payee, '5'));
  await run(sql`update transfers set status = 'failed' where id = ${id}`);
  const { problems } = await succeed(reviewer.get('/admin/audit'));
  await run(sql`update transfers set status = 'completed' where id = ${id}`);
  expect(problems).toEqual([expect.stringContaining(id)]);
});

it('relies on a database that refuses an overdraft or a changed entry', async () => {
  await api.customer({ balances: { GBP: '1' } });
  await expect(
    run(sql`update accounts set balance = -1, may_go_negative = true where kind = 'wallet'`),
  ).rejects.toThrow('accounts_not_overdrawn');
  await expect(run(sql`update entries set change = 1`)).rejects.toThrow('append-only');
  await expect(run(sql`delete from entries`)).rejects.toThrow('append-only');
});
