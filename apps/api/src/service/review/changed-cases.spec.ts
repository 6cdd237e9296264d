import { beforeAll, describe, expect, it } from 'vitest';
import { succeed, type Customer } from '#testing/client';
import { signInAgain } from '#testing/devices';
import { applicant, identityForm, verifiedApplicant } from '#testing/identity';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
const IBAN = 'DE89370400440532013000';
const HEADER =
  'Unique ID,Name 6,Name 1,Name 2,Name 3,Name 4,Name 5,Name non-latin script,Alias strength,Regime Name,Designation Type,D.O.B';
let rita: Customer;
let ravi: Customer;
beforeAll(async () => void ([rita, ravi] = [await api.reviewer(), await api.reviewer()]));

function list(name: string) {
  const [first, last] = name.split(' ');
  const file = `${HEADER}\nFIC-${last},${last},${first},,,,,,,Fictional,Individual,\n`;
  return succeed(rita.post('/admin/sanctions/import', file, { 'content-type': 'text/csv' }));
}

async function flagPayment(to?: object) {
  const sender = await api.customer({ balances: { GBP: '20000' } });
  const { id } = await succeed(sender.pay(to ?? (await api.customer()), '12000'));
  return {
    id,
    act: (deed: string, body?: object) => succeed(sender.post(`/transfers/${id}/${deed}`, body)),
    read: () => succeed(rita.get(`/admin/transfers/${id}`)),
    readAsSender: () => succeed(sender.get(`/transfers/${id}`)),
    approve: async (body = {}, who = rita) => (await who.post(`/admin/${id}/approve`, body)).body,
  };
}

describe('a payee who is listed while the payment waits', () => {
  it.each([
    ['Greta Beispiel', (name: string) => ({ iban: IBAN, name })],
    ['Tomasz Wrona', (legalName: string) => api.customer({ legalName })],
  ])('is not paid until the reviewer has been told: %s', async (name, makePayee) => {
    const payment = await flagPayment(await makePayee(name));
    await list(name);
    const refusal = { code: 'case_changed', detail: expect.stringContaining('now matches') };
    expect(await payment.approve({ note: 'Fine' })).toMatchObject(refusal);
    expect(await payment.approve({ note: 'Fine' }, ravi)).toMatchObject(refusal);
    expect(await payment.read()).toMatchObject({
      status: 'flagged',
      rules: ['daily_total', 'sanctions'],
      screeningMatch: { uniqueId: `FIC-${name.split(' ')[1]}` },
    });
    expect(JSON.stringify(await payment.readAsSender())).not.toMatch(/sanction|FIC-/);

    expect((await payment.approve({ note: 'A namesake' })).action).toBe('approved');
    const { items } = await succeed(rita.get(`/admin/log?caseId=${payment.id}`));
    expect(items.map(({ action }) => action)).toEqual(['approved', 'warned', 'warned']);
  });

  it('stops an approval of the version that was shown before', async () => {
    const payment = await flagPayment({ iban: IBAN, name: 'Hilde Muster' });
    const { version } = await payment.read();
    await list('Hilde Muster');
    expect((await payment.approve({ version })).code).toBe('case_changed');
    expect((await payment.approve({ version })).code).toBe('case_changed');
    expect((await payment.approve(await payment.read())).action).toBe('approved');
  });
});

it('raises no match that the payment was flagged for, or an identity check ruled out', async () => {
  await list('Ivo Namesake');
  const toBank = await flagPayment({ iban: IBAN, name: 'Ivo Namesake' });
  expect((await toBank.approve()).action).toBe('approved');

  const ivo = await applicant(api, { legalName: 'Ivo Namesake' });
  await succeed(rita.post(`/admin/${ivo.checkId}/approve`));
  expect((await (await flagPayment({ handle: ivo.handle })).approve()).action).toBe('approved');
});

it('still rules out a namesake after the payee has reset their PIN by selfie', async () => {
  await list('Una Doppel');
  const una = await verifiedApplicant(api, { legalName: 'Una Doppel' });
  const form = await identityForm({ password: una.password, pin: '917364' });
  await succeed((await signInAgain(api, una)).post('/me/pin-reset', form));
  const [reset] = (await succeed(rita.get(`/admin/queues/kyc?q=${una.handle}`))).items;
  await succeed(rita.post(`/admin/${reset.id}/approve`));
  expect((await (await flagPayment({ handle: una.handle })).approve()).action).toBe('approved');
});

it('refuses once when the sender has asked to cancel, and once more for a later match', async () => {
  const payment = await flagPayment({ iban: IBAN, name: 'Lena Spaeter' });
  await payment.act('cancel-request');
  expect((await payment.approve()).detail).toContain('The sender asks to cancel.');
  await list('Lena Spaeter');
  expect((await payment.approve()).detail).toContain('now matches');
  expect((await payment.readAsSender()).status).toBe('flagged');
  expect((await payment.approve()).action).toBe('approved');
});

it('lets an answer stop only an approval that names an older version', async () => {
  const payment = await flagPayment();
  const { version } = await payment.read();
  await payment.act('answer', { text: 'It is for a van' });
  expect((await payment.approve({ version })).code).toBe('case_changed');
  expect((await payment.approve({ note: 'Fine' }, ravi)).action).toBe('approved');
  expect((await payment.approve({ version })).code).toBe('already_decided');
});

it('shows one reviewer the match that another found on an identity check', async () => {
  const { checkId } = await applicant(api, { legalName: 'Oskar Lindqvist' });
  const { version } = await succeed(rita.get(`/admin/kyc/${checkId}`));
  await list('Oskar Lindqvist');
  expect((await ravi.post(`/admin/${checkId}/approve`)).status).toBe(409);
  expect((await rita.post(`/admin/${checkId}/approve`, { version })).body.code).toBe(
    'case_changed',
  );
  expect((await succeed(rita.get(`/admin/kyc/${checkId}`))).status).toBe('review');
});
