import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { succeed, type Customer } from '#testing/client';
import { useTestApi } from '#testing/test-api';
import { screenCustomers } from './matches.service';

const api = useTestApi();
const GERMAN = { iban: 'DE89370400440532013000', name: 'Greta Beispiel' };
const HEADER =
  'Unique ID,Name 6,Name 1,Name 2,Name 3,Name 4,Name 5,Alias strength,Name non-latin script,Regime Name,Designation Type,D.O.B';

const list = (id: string, surname: string, dob = '') =>
  `${id},${surname},Ilya,,,,,,,Fictional,Individual,${dob}`;

async function openDesk(surname: string) {
  const rita = await api.reviewer();
  const ilya = await api.customer({ legalName: `Ilya ${surname}`, balances: { GBP: '9000' } });
  return {
    rita,
    ilya,
    async importList(...rows: string[]) {
      const file = [HEADER, ...rows].join('\n');
      await succeed(rita.post('/admin/sanctions/import', file, { 'content-type': 'text/csv' }));
      // As two processes would.
      await Promise.all([screenCustomers(api.context), screenCustomers({ ...api.context })]);
    },
    readMatches: async ({ id }: Customer = ilya) =>
      (await succeed(rita.get('/admin/customer-matches'))).items.filter(
        ({ userId }) => userId === id,
      ),
    pay: async () => (await succeed(ilya.pay(GERMAN, '5'))).status,
  };
}

it('flags a newly listed customer’s payments until the match is cleared, for good', async () => {
  const { rita, ilya, importList, readMatches, pay } = await openDesk('Morvane');
  const early = await succeed(ilya.pay(GERMAN, '4000'));
  await importList(list('F1', 'MORVANE'));

  const [match, ...others] = await readMatches();
  expect([match, others]).toMatchObject([{ uniqueId: 'F1', listedName: 'Ilya MORVANE' }, []]);
  expect((await succeed(ilya.get(`/transfers/${early.id}`))).status).toBe('flagged');
  expect(await pay()).toBe('flagged');
  expect((await rita.post(`/admin/${early.id}/approve`, {})).body.code).toBe('case_changed');
  expect(JSON.stringify(await ilya.notifications())).not.toMatch(/sanction|F1/);

  const clear = () =>
    rita.post(`/admin/customer-matches/${match.id}/clear`, { note: 'A namesake' });
  await succeed(clear());
  expect((await clear()).body.code).toBe('already_decided');
  await importList(list('F1', 'MORVANE'));
  expect([await readMatches(), await pay()]).toEqual([[], 'pending']);

  await importList(
    list('F1', 'MORVANE'),
    list('F2', 'MORVANE'),
    list('F3', 'MORVANE', '01/02/1950'),
  );
  expect(await readMatches()).toMatchObject([{ uniqueId: 'F2' }]);
});

it('closes the case on a restriction, and opens it again when that is lifted', async () => {
  const { rita, ilya, importList, readMatches, pay } = await openDesk('Quillfeather');
  const row = list('F4', 'QUILLFEATHER');
  await importList(row);
  await succeed(rita.post(`/admin/customers/${ilya.id}/restrict`, { note: 'It is him' }));
  await importList(row);
  expect(await readMatches()).toEqual([]);
  await succeed(rita.post(`/admin/customers/${ilya.id}/lift`, { note: 'Licensed' }));
  expect(await pay()).toBe('flagged');
  await importList(row);
  expect(await readMatches()).toHaveLength(1);
});

it('does not raise a cleared match on a payment to that customer', async () => {
  const { rita, ilya, importList, readMatches } = await openDesk('Harrowgate');
  await importList(list('F7', 'HARROWGATE'));
  const [match] = await readMatches();
  await succeed(rita.post(`/admin/customer-matches/${match.id}/clear`, { note: 'A namesake' }));
  const ada = await api.customer({ balances: { GBP: '30000' } });
  const payAndApprove = async () =>
    rita.post(`/admin/${(await succeed(ada.pay(ilya, '12000'))).id}/approve`, {});
  await succeed(payAndApprove());
  await importList(list('F7', 'HARROWGATE'), list('F8', 'HARROWGATE'));
  expect((await payAndApprove()).body.detail).toContain('(F8)');
});

it('flags a payment to a customer’s bank details only until their match is cleared', async () => {
  const { rita, ilya, importList, readMatches } = await openDesk('Dunmorrow');
  const { iban } = await succeed(ilya.post('/bank-accounts', { currency: 'GBP' }));
  const ada = await api.customer({ balances: { GBP: '100' } });
  const pay = async (to: object) =>
    (await succeed(ada.pay({ ...to, name: 'Ilya Dunmorrow' }, '5'))).status;
  await importList(list('F9', 'DUNMORROW'));
  expect(await pay({ iban })).toBe('flagged');
  const [match] = await readMatches();
  await succeed(rita.post(`/admin/customer-matches/${match.id}/clear`, { note: 'A namesake' }));
  expect([await pay({ iban }), await pay(GERMAN)]).toEqual(['completed', 'flagged']);
});

it('shows a reviewer that a payer was listed while their money waited in suspense', async () => {
  const { rita, ilya, importList } = await openDesk('Nobody');
  const stray = { to: GERMAN, amount: '45', currency: 'GBP', payerName: 'Ilya Kestrelov' };
  await succeed(api.sandbox.post('/sandbox/incoming-payments', stray));
  const [{ id }] = (await succeed(rita.get('/admin/bank-exceptions'))).items;
  await importList(list('F10', 'KESTRELOV'));
  const credit = () =>
    rita.post(`/admin/bank-exceptions/${id}/resolve`, {
      action: 'credit_customer',
      handle: ilya.handle,
      note: 'Theirs',
    });
  expect((await credit()).body).toMatchObject({
    code: 'case_changed',
    detail: expect.stringContaining('F10'),
  });
  expect(await ilya.balance()).toBe('9000.00');
  expect(await succeed(credit())).toMatchObject({ kind: 'listed_payer' });
});

it('screens the payer of a reversed credit, and does not offer it to the same customer', async () => {
  const { rita, ilya, importList } = await openDesk('Nobody');
  const { iban } = await succeed(ilya.post('/bank-accounts', { currency: 'GBP' }));
  const paid = { amount: '46', currency: 'GBP', payerName: 'Ilya Ravenscar' };
  await succeed(
    api.sandbox.post('/sandbox/incoming-payments', { ...paid, to: { iban, name: 'Ilya Nobody' } }),
  );
  const [{ id: transactionId }] = (await succeed(ilya.get('/transactions'))).items;
  const note = 'Not theirs';
  const reversal = await succeed(
    rita.post('/admin/corrections/reversals', { transactionId, note }),
  );
  await succeed((await api.reviewer()).post(`/admin/corrections/${reversal.id}/approve`, {}));
  const [{ id }] = (await succeed(rita.get('/admin/bank-exceptions'))).items;
  await importList(list('F11', 'RAVENSCAR'));
  const credit = (handle?: string) =>
    rita.post(`/admin/bank-exceptions/${id}/resolve`, { action: 'credit_customer', handle, note });
  const ben = await api.customer();
  expect((await credit(ben.handle)).body.code).toBe('case_changed');
  expect((await credit()).body.code).toBe('recipient_not_found');
  await succeed(credit(ben.handle));
});

it('hides a reviewer’s own match from them', async () => {
  const { importList, readMatches } = await openDesk('Nobody');
  const listed = await api.customer({ legalName: 'Ilya Thornquist', role: 'reviewer' });
  await importList(list('F5', 'THORNQUIST'));
  const [{ id }] = await readMatches(listed);
  expect(JSON.stringify(await succeed(listed.get('/admin/customer-matches')))).not.toContain(id);
  const cleared = await listed.post(`/admin/customer-matches/${id}/clear`, { note: 'Not me' });
  expect(cleared.body.code).toBe('forbidden');
});

it('resumes where a run stopped', async () => {
  const { importList, readMatches } = await openDesk('Vasterling');
  // Their ids sort before any real customer's, and they fill the whole of the first run.
  await sql`insert into users (id, email, handle, legal_name, dob, kyc_status, created_at)
    select lpad(n::text, 32, '0')::uuid, n, 'filler' || n, 'Sam Example', '1990-01-01', 'passed', now()
    from generate_series(1, 10000) as n`.execute(api.context.db);
  await importList(list('F6', 'VASTERLING'));
  expect(await readMatches()).toEqual([]);
  for (let run = 0; run < 2; run += 1) await screenCustomers({ ...api.context });
  expect(await readMatches()).toHaveLength(1);
});
