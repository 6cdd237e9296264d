import { FEES } from '@florin/money';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { house } from '#service/ledger/accounts';
import { readBalance } from '#service/ledger/ledger.service';
import { succeed } from '#testing/client';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
const free = FEES.inApp;

beforeAll(() => void (FEES.inApp = { basisPoints: 100n, minimumHundredths: 0n }));
afterAll(() => void (FEES.inApp = free));

async function prepare() {
  const [ada, sam] = [await api.customer({ balances: { GBP: '20000' } }), await api.customer()];
  const readFees = () => readBalance(api.context.db, house('fees', 'GBP'));
  const feesBefore = await readFees();
  const readAll = async () => [
    await ada.balance(),
    await sam.balance(),
    (await readFees()) - feesBefore,
  ];
  return { ada, sam, readAll };
}

it('charges a fee that is set for paying a Florin user, as the preview showed', async () => {
  const { ada, sam, readAll } = await prepare();
  const asked = { to: { handle: sam.handle }, currency: 'GBP', amount: '100' };
  expect((await succeed(ada.post('/transfers/preview', asked))).fee).toBe('1.00');
  expect(await succeed(ada.pay(sam, '100'))).toMatchObject({ fee: '1.00', total: '101.00' });
  expect(await readAll()).toEqual(['19899.00', '100.00', 1_00n]);
});

it.each([
  ['approve', ['7880.00', '12000.00', 120_00n]],
  ['reject', ['20000.00', '0.00', 0n]],
])('holds the fee of a flagged payment until a reviewer says %s', async (decision, balances) => {
  const { ada, sam, readAll } = await prepare();
  const { id } = await succeed(ada.pay(sam, '12000'));
  expect(await readAll()).toEqual(['7880.00', '0.00', 0n]);
  await succeed((await api.reviewer()).post(`/admin/${id}/${decision}`, { note: 'Checked' }));
  expect(await readAll()).toEqual(balances);
});
