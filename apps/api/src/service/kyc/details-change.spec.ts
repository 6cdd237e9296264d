import { beforeAll, describe, expect, it } from 'vitest';
import { londonDay } from '#lib/time/clock';
import { authenticate } from '#service/auth/sessions.service';
import { changeSettings } from '#service/auth/users.service';
import { succeed, type Customer } from '#testing/client';
import { applicant, identityForm, verifiedApplicant } from '#testing/identity';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
let reviewer: Customer;
beforeAll(async () => void (reviewer = await api.reviewer()));

const OLD = { legalName: 'Nadia Example', country: 'GB', address: '1 Example Street, London' };
const NEW = { legalName: 'Nadia Beispiel', country: 'DE', address: 'Musterweg 2, Bonn' };
const ask = async (who: Customer, changes = NEW) =>
  who.post('/me/details', await identityForm({ ...changes, dob: '2001-01-01' }));

describe('a change of details', () => {
  it('leaves the old ones standing until a reviewer, who sees both, approves', async () => {
    const nadia = await verifiedApplicant(api);
    await succeed(nadia.post('/bank-accounts', { currency: 'GBP' }));
    const month = londonDay(api.context.clock.now()).slice(0, 7);
    const statement = () =>
      succeed(nadia.get(`/statements?month=${month}`, { accept: 'text/html' }));
    const { id } = await succeed(ask(nadia));

    expect(await succeed(nadia.get('/me'))).toMatchObject({
      legalName: OLD.legalName,
      kycStatus: 'passed',
    });
    expect(await succeed(nadia.get('/kyc'))).toMatchObject({ id: nadia.checkId, status: 'passed' });
    expect(await succeed(nadia.get('/me/details'))).toMatchObject({
      verified: OLD,
      change: { status: 'pending', answers: NEW },
    });
    expect(await statement()).toContain(OLD.address);
    expect((await ask(nadia)).body.code).toBe('wrong_state');
    const { kyc } = await succeed(reviewer.get('/admin/queues'));
    expect(kyc.items).toContainEqual(expect.objectContaining({ id, purpose: 'details' }));
    expect(await succeed(reviewer.get(`/admin/kyc/${id}`))).toMatchObject({
      ...NEW,
      previous: { ...OLD, id: nadia.checkId, hasPhotos: true },
    });

    await succeed(reviewer.post(`/admin/${id}/approve`, {}));
    expect(await succeed(nadia.get('/me'))).toMatchObject({
      legalName: NEW.legalName,
      country: 'DE',
      dob: '1990-05-17',
      homeCurrency: 'GBP',
    });
    expect(await succeed(nadia.get('/me/details'))).toMatchObject({ verified: NEW, change: null });
    expect(await statement()).toContain(NEW.address);
    expect((await nadia.get('/market-offers')).body.code).toBe('region_not_supported');
  });

  it('changes nothing when rejected, and can be asked for again', async () => {
    const nadia = await verifiedApplicant(api);
    const { id } = await succeed(ask(nadia));
    await succeed(reviewer.post(`/admin/${id}/reject`, { note: 'Blurred', reason: 'unclear' }));
    expect(await succeed(nadia.get('/me'))).toMatchObject({ country: 'GB', kycStatus: 'passed' });
    expect(await succeed(nadia.get('/me/details'))).toMatchObject({
      verified: OLD,
      change: { status: 'failed', reason: expect.stringContaining('could not read') },
    });
    await succeed(ask(nadia));
  });

  it('screens the new name, and tells only the reviewer', async () => {
    const nadia = await verifiedApplicant(api, { dob: '1968-03-14' });
    const { id, status } = await succeed(ask(nadia, { ...OLD, legalName: 'Viktor Blackthorn' }));
    expect(status).toBe('pending');
    expect((await succeed(reviewer.get(`/admin/kyc/${id}`))).screened).toBe(true);
  });

  it('does not raise a match again once a reviewer has ruled it out', async () => {
    const nadia = await verifiedApplicant(api, { dob: '1968-03-14' });
    const namesake = { ...OLD, legalName: 'Viktor Blackthorn' };
    await succeed(reviewer.post(`/admin/${(await succeed(ask(nadia, namesake))).id}/approve`, {}));
    const { id } = await succeed(ask(nadia, { ...namesake, address: NEW.address }));
    expect((await succeed(reviewer.get(`/admin/kyc/${id}`))).screened).toBe(false);
    await succeed(reviewer.post(`/admin/${id}/approve`, {}));
  });

  it('refuses details that are unchanged', async () => {
    expect((await ask(await verifiedApplicant(api), OLD)).body.code).toBe('invalid_request');
  });
});

it('gives back the answers of a failed identity check', async () => {
  const child = await applicant(api, { dob: '2020-01-01' });
  expect(await succeed(child.get('/kyc/answers'))).toMatchObject({
    answers: { ...OLD, dob: '2020-01-01' },
  });
});

it.each([
  [{ homeCurrency: 'GBP' }, 'GBP'],
  [{ bannersEnabled: false }, 'EUR'],
])('after %j, approval in France leaves the home currency as %s', async (settings, expected) => {
  const user = await applicant(api, { country: 'FR' });
  await succeed(user.patch('/me', settings));
  await succeed(reviewer.post(`/admin/${user.checkId}/approve`, {}));
  expect((await succeed(user.get('/me'))).homeCurrency).toBe(expected);
});

it.each([{ bannersEnabled: false }, {}])(
  'keeps a home currency that is chosen while %j is being saved',
  async settings => {
    const user = await api.newcomer();
    const caller = (await authenticate(api.context, user.token))._unsafeUnwrap();
    await succeed(user.patch('/me', { homeCurrency: 'EUR' }));
    expect(await changeSettings(api.context, caller, settings)).toMatchObject({
      ...settings,
      homeCurrency: 'EUR',
    });
  },
);
