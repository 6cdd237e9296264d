import { beforeAll, expect, it } from 'vitest';
import { camt053 } from '#testing/camt-053';
import { succeed, type Customer } from '#testing/client';
import { useFileBank } from '#testing/file-bank';
import { useTestApi } from '#testing/test-api';
import { bookEntries } from './bank-entries.service';
import { toEndToEndId } from './rail-ids';

const api = useTestApi();
const { liveProcess } = useFileBank(api);
let rita: Customer;
beforeAll(async () => void (rita = await api.reviewer()));

/** Pays £200 and a £1 fee to a bank abroad, which gets pounds or €250. */
async function payAbroad(recipientCurrency: string) {
  await api.holdPrice('EUR', '0.8');
  const ada = await api.customer({ balances: { GBP: '1000' } });
  const to = { iban: 'DE89370400440532013000', name: 'Lena Vogel' };
  const { id } = await succeed(ada.pay(to, '200', { recipientCurrency }));
  await api.advance(16);
  const returned = { endToEndId: toEndToEndId(id), returnReason: 'AC04' };
  return {
    ada,
    returned,
    sendBack: (amount: string, currency: string) =>
      succeed(rita.post('/admin/bank-statements', camt053([{ ...returned, amount, currency }]))),
    readTransfer: () => succeed(ada.get(`/transfers/${id}`)),
  };
}

it("credits pounds that come back for euros, valued at the payment's own rate", async () => {
  const { ada, sendBack, readTransfer } = await payAbroad('EUR');
  await api.holdPrice('EUR', '0.9');

  expect(await sendBack('200.01', 'GBP')).toMatchObject({ unmatched: 1 });
  expect(await sendBack('160', 'GBP')).toMatchObject({ returned: 1 });
  expect(await readTransfer()).toMatchObject({ status: 'failed', returned: '200.00' });
  expect((await ada.notifications())[0].body).toBe(
    'Part of your payment of €250.00 to Lena Vogel was sent back by their bank. £160.00 is in your GBP wallet. The £1.00 fee is back in your GBP wallet. €50.00 has not come back.',
  );

  expect(await sendBack('50.01', 'EUR')).toMatchObject({ unmatched: 1 });
  expect(await sendBack('50', 'EUR')).toMatchObject({ returned: 1 });
  expect([await ada.balance(), await ada.balance('EUR')]).toEqual(['960.00', '50.00']);
});

it('credits a third currency, valued at the current price, with the fee once', async () => {
  const { ada, sendBack, readTransfer } = await payAbroad('GBP');
  await api.holdPrice('AUD', '0.5');

  expect(await sendBack('0.01', 'AUD')).toMatchObject({ returned: 1 });
  expect(await sendBack('399.99', 'AUD')).toMatchObject({ unmatched: 1 });
  expect(await sendBack('399.98', 'AUD')).toMatchObject({ returned: 1 });
  expect(await sendBack('200', 'GBP')).toMatchObject({ unmatched: 1 });

  expect((await readTransfer()).returned).toBe('200.00');
  expect([await ada.balance(), await ada.balance('AUD')]).toEqual(['800.00', '399.99']);
});

it('leaves a return to a reviewer when no price can value it', async () => {
  const { returned, readTransfer } = await payAbroad('GBP');
  const report = await bookEntries(liveProcess().context, [
    {
      ...returned,
      key: 'unpriced',
      direction: 'credit',
      amount: 100_00n,
      currency: 'SGD',
      bookedOn: '2027-01-06',
      counterparty: '',
      reference: '',
      narrative: '',
    },
  ]);
  expect(report).toMatchObject({ unmatched: 1 });
  expect((await readTransfer()).status).toBe('completed');
});

it('lets a reviewer credit a return that the rates have made larger than its payment', async () => {
  const { ada, sendBack, readTransfer } = await payAbroad('EUR');
  expect(await sendBack('204', 'GBP')).toMatchObject({ unmatched: 1 });
  const { id } = (await succeed(rita.get('/admin/bank-exceptions'))).items.at(-1);
  const decision = { action: 'credit_customer', handle: ada.handle, note: 'Theirs' };
  await succeed(rita.post(`/admin/bank-exceptions/${id}/resolve`, decision));
  expect([(await readTransfer()).returned, await ada.balance()]).toEqual(['250.00', '1004.00']);
});
