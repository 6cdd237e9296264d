import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { MINUTE_MS } from '#lib/time/clock';
import { dispatchPayments } from '#service/settlement/dispatch.service';
import { start } from '#start';
import { OPERATOR_IBAN, camt053, type Line } from '#testing/camt-053';
import { succeed } from '#testing/client';
import { collectFiles } from '#testing/file-bank';
import { liveSettings, operate } from '#testing/live';
import { pain002 } from '#testing/pain-002';
import { emptyDatabase, onPostgres } from '#testing/test-database';

async function startLive() {
  const outbox = mkdtempSync(join(tmpdir(), 'florin-round-'));
  const database = await emptyDatabase();
  const settings = liveSettings(database.env.DATABASE_URL!, outbox);
  const { address, context, stop } = await start({ ...settings, PORT: '0' }, { jobs: false });
  onTestFinished(async () => {
    await stop().then(database.drop);
    rmSync(outbox, { recursive: true });
  });
  return { ...(await operate(address, settings)), context, outbox };
}

it.runIf(onPostgres)(
  'takes money in, and settles, rejects and returns payments',
  { timeout: 180_000 },
  async () => {
    const { reviewer, customer, context, outbox } = await startLive();
    const ada = await customer('1');
    const upload = (xml: string) => succeed(reviewer.post('/admin/bank-statements', xml));
    const statement = (day: string, opening: string, closing: string, line: Line) =>
      upload(camt053([{ ...line, bookedOn: day }], { version: '04', day, opening, closing }));
    const latest = async () => [await ada.balance(), (await ada.notifications())[0].body];

    async function pay(amount: string) {
      const to = { sortCode: '089999', accountNumber: '66374958', name: 'Jo' };
      const { id } = await succeed(ada.pay(to, amount));
      context.clock.offsetMs += MINUTE_MS;
      await dispatchPayments(context);
      const endToEndId = /<EndToEndId>(\w{31})</.exec(collectFiles(outbox).join())![1];
      return { endToEndId, read: () => succeed(ada.get(`/transfers/${id}`)) };
    }

    const { reference, accounts } = await succeed(ada.get('/pay-in-details'));
    expect(accounts).toContainEqual(
      expect.objectContaining({ currency: 'GBP', iban: OPERATOR_IBAN }),
    );
    await statement('2027-02-01', '0', '999', { amount: '999', payer: 'Sam', reference });
    expect(await latest()).toEqual(['1000.00', `Sam: ${reference}`]);

    const rent = await pay('300');
    expect([await ada.balance(), (await rent.read()).status]).toEqual(['698.50', 'pending']);
    await statement('2027-02-02', '999', '699', {
      amount: '300',
      mark: 'DBIT',
      endToEndId: rent.endToEndId,
    });
    expect(await latest()).toEqual([
      '698.50',
      'Your payment of £300.00 to Jo has reached their bank.',
    ]);

    const gift = await pay('50');
    expect(await ada.balance()).toBe('648.00');
    await upload(pain002({ payments: [{ id: gift.endToEndId, reason: 'AC04' }] }));
    expect(await gift.read()).toMatchObject({
      status: 'failed',
      failureReason: 'That account is closed.',
    });
    expect(await latest()).toEqual([
      '698.50',
      'Your payment of £50.00 to Jo did not go through. Your money is back in your wallet.',
    ]);

    const returned = { endToEndId: rent.endToEndId, returnReason: 'MS02' };
    await statement('2027-02-03', '699', '974', { ...returned, amount: '275' });
    expect(await rent.read()).toMatchObject({ status: 'failed', returned: '275.00' });
    expect(await latest()).toEqual([
      '975.00',
      'Part of your payment of £300.00 to Jo was sent back by their bank. £275.00 is in your GBP wallet. The £1.50 fee is back in your GBP wallet. £25.00 has not come back.',
    ]);
    await statement('2027-02-04', '974', '999', { ...returned, amount: '25' });
    expect(await latest()).toEqual([
      '1000.00',
      'The rest of your payment of £300.00 to Jo was sent back by their bank. £25.00 is in your GBP wallet.',
    ]);

    expect((await succeed(reviewer.get('/admin/bank-exceptions'))).items).toEqual([]);
    expect(await succeed(reviewer.get('/admin/audit'))).toMatchObject({ ok: true });
  },
);
