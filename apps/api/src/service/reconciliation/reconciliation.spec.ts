import { beforeAll, describe, expect, it } from 'vitest';
import { londonDay } from '#lib/time/clock';
import { camt053 } from '#testing/camt-053';
import { succeed, type Customer } from '#testing/client';
import { useFileBank } from '#testing/file-bank';
import { useTestApi } from '#testing/test-api';
import { countDiscrepancies, reconcile } from './reconciliation.service';
import { findOldestFreshDay } from './staleness';

const METRICS_KEY = 'a-key-for-the-operator';
const findPounds = ({ items }: any) => items.find((item: any) => item.currency === 'GBP');

describe('in the sandbox', () => {
  const api = useTestApi({ METRICS_KEY });
  let rita: Customer;
  beforeAll(async () => void (rita = await api.reviewer()));
  const read = () => succeed(rita.get('/admin/reconciliation'));
  const plant = (amount: string) =>
    succeed(api.sandbox.put('/sandbox/bank-shortfalls/GBP', { amount }));
  const sign = (body: object) => rita.post('/admin/reconciliation/sign-offs', body);

  it('says whose money the bank holds', async () => {
    const ada = await api.customer({ balances: { GBP: '1000' } });
    const to = { sortCode: '990000', accountNumber: '10000001', name: 'Juniper Lettings Ltd' };
    await succeed(ada.pay(to, '200'));
    await api.advance(16);
    await succeed(ada.pay(to, '10'));
    const stray = { to, amount: '45', currency: 'GBP', payerName: 'Nora' };
    await succeed(api.sandbox.post('/sandbox/incoming-payments', stray));
    expect(findPounds(await read())).toMatchObject({
      bankBalance: '845.00',
      stale: false,
      owedToCustomers: '788.50',
      inFlight: '10.50',
      suspense: '45.00',
      operatorFunds: '1.00',
      difference: '0.00',
    });
  });

  it('shows a shortfall, which needs a note and stays in the export', async () => {
    const { version, day } = await read();
    await plant('12.34');
    expect(await countDiscrepancies(api.context)).toEqual({ differences: 1, staleStatements: 0 });
    expect(
      await succeed(api.anonymous.get('/metrics', { authorization: `Bearer ${METRICS_KEY}` })),
    ).toContain('florin_reconciliation_difference{currency="GBP"} -12.34');

    expect((await sign({ version })).body.code).toBe('case_changed');
    expect((await sign({ note: ' ' })).body.field).toBe('note');
    const replies = await Promise.all([sign({ note: '=Asked' }), sign({ note: '=Asked' })]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    await plant('0');

    expect(findPounds(await read()).difference).toBe('0.00');
    expect(await succeed(rita.get(`/admin/reconciliation/sign-offs/${day}/export`))).toMatch(
      new RegExp(
        `GBP,832.66,${day},no,788.50,10.50,45.00,1.00,845.00,-12.34,${rita.handle},.*,'=Asked`,
      ),
    );
  });

  it('lists the days, newest first', async () => {
    await api.advance(25 * 3600);
    const { day } = await succeed(sign({}));
    const page = (query: string) => succeed(rita.get(`/admin/reconciliation/sign-offs?${query}`));
    const first = await page('limit=1');
    expect(first.items[0].day).toBe(day);
    expect((await page(`cursor=${first.nextCursor}`)).items).toMatchObject([{ note: '=Asked' }]);
  });
});

describe('against a live bank', () => {
  const api = useTestApi();
  const { liveProcess, wait } = useFileBank(api);
  const readLive = async () => findPounds(await reconcile(liveProcess().context));

  it("follows the latest statements, and counts a customer's account once", async () => {
    const [rita, ada] = [await api.reviewer(), await api.customer()];
    const paidTo = await succeed(ada.post('/bank-accounts', { currency: 'GBP' }));
    const day = londonDay(api.context.clock.now());
    const upload = (lines: any[], header: object) =>
      succeed(rita.post('/admin/bank-statements', camt053(lines, { day, ...header })));
    expect(await readLive()).toMatchObject({ bankBalance: null, stale: false, difference: '0.00' });

    const salary = { amount: '700', paidTo, bankReference: 'A' };
    await upload([salary], { iban: paidTo.iban, opening: '0', closing: '700' });
    expect(await readLive()).toMatchObject({ bankBalance: '700.00', difference: '0.00' });
    await upload([salary, { amount: '5', mark: 'DBIT' }], { opening: '0', closing: '695' });
    await upload([], { closing: '9', day: '2020-01-01' });
    expect(await readLive()).toMatchObject({
      bankBalance: '695.00',
      bankDate: day,
      suspense: '-5.00',
      difference: '0.00',
    });

    await upload([], { closing: '1' });
    expect(await readLive()).toMatchObject({ difference: '-694.00', stale: false });
    wait(6 * 86_400);
    expect((await readLive()).stale).toBe(true);
  });
});

describe('money that was at the bank before its first statement', () => {
  const api = useTestApi();
  const { liveProcess } = useFileBank(api);

  it('is booked once by two reviewers, and follows an earlier statement', async () => {
    const [rita, omar] = [await api.reviewer(), await api.reviewer()];
    const upload = (amount: string, header: object) =>
      succeed(rita.post('/admin/bank-statements', camt053([{ amount }], header)));
    const propose = () =>
      rita.post('/admin/corrections/opening-balances', { currency: 'GBP', note: 'Our capital' });
    const approve = ({ id }: any) => omar.post(`/admin/corrections/${id}/approve`, {});
    async function expectPounds(figures: object) {
      for (const context of [api.context, liveProcess().context])
        expect(findPounds(await reconcile(context))).toMatchObject(figures);
    }

    await upload('20', { opening: '5000', closing: '5020' });
    await expectPounds({ difference: '5000.00', unbookedOpening: '5000.00' });
    const proposals = [await succeed(propose()), await succeed(propose())];
    const replies = await Promise.all(proposals.map(approve));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    await expectPounds({ difference: '0.00', operatorFunds: '5000.00' });
    expect((await propose()).body.code).toBe('wrong_state');

    await upload('300', { opening: '4700', closing: '5000', day: '2027-01-05' });
    await expectPounds({ difference: '-300.00', unbookedOpening: '-300.00' });
    await succeed(approve(await succeed(propose())));
    await expectPounds({ difference: '0.00', operatorFunds: '4700.00', suspense: '320.00' });
  });
});

it.each([
  ['2027-01-06T12:00Z', '2027-01-04'],
  ['2027-01-10T12:00Z', '2027-01-07'],
  ['2027-01-11T00:30Z', '2027-01-07'],
  ['2027-06-07T23:30Z', '2027-06-04'],
])('at %s, a statement of %s is the oldest that is not stale', (now, day) => {
  expect(findOldestFreshDay(new Date(now))).toBe(day);
});
