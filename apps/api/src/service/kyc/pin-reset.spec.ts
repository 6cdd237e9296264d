import { beforeAll, expect, it } from 'vitest';
import { succeed, type Customer } from '#testing/client';
import { signInAgain, unlock } from '#testing/devices';
import { identityForm, verifiedApplicant } from '#testing/identity';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
const NEW_PIN = '917364';
let reviewer: Customer;
beforeAll(async () => void (reviewer = await api.reviewer()));

const request = async (device: Customer, changes = {}) =>
  device.post(
    '/me/pin-reset',
    await identityForm({ password: device.password, pin: NEW_PIN, ...changes }),
  );

async function waitingChecks(owner: Customer) {
  const { items } = await succeed(reviewer.get(`/admin/queues/kyc?q=${owner.handle}`));
  return items.map(({ id }: { id: string }) => id);
}

async function askFromNewDevice() {
  const owner = await verifiedApplicant(api);
  const device = await signInAgain(api, owner);
  const reply = await succeed(request(device));
  const [id] = await waitingChecks(owner);
  return { owner, device, reply, id };
}

it('opens nothing until a reviewer has compared the selfies', async () => {
  const { owner, device, reply, id } = await askFromNewDevice();
  expect(reply).toEqual({ status: 'pending', reason: null, submittedAt: expect.any(String) });
  expect((await device.get('/wallets')).body.code).toBe('confirmation_required');
  expect((await unlock(device, NEW_PIN)).body.code).toBe('wrong_pin');
  expect((await owner.notifications())[0].type).toBe('pin_reset_requested');
  expect(await succeed(reviewer.get(`/admin/kyc/${id}`))).toMatchObject({
    purpose: 'pin_reset',
    previous: { id: owner.checkId, hasPhotos: true },
  });
  await succeed(reviewer.get(`/admin/kyc/${id}/photos/selfie`));

  await succeed(reviewer.post(`/admin/${id}/approve`, {}));
  expect((await succeed(device.get('/me/pin-reset'))).status).toBe('passed');
  await succeed(unlock(device, NEW_PIN));
  expect(await succeed(device.get('/kyc'))).toMatchObject({ id: owner.checkId, status: 'passed' });
  expect((await owner.get('/me')).status).toBe(401);
});

it('can be stopped by the owner, which signs out whoever asked', async () => {
  const { owner, device, id } = await askFromNewDevice();
  expect((await succeed(owner.get('/me/recoveries'))).pinReset).not.toBeNull();
  await succeed(owner.delete('/me/pin-reset'));
  expect((await succeed(owner.get('/me/recoveries'))).pinReset).toBeNull();
  expect((await device.get('/me')).status).toBe(401);
  expect((await reviewer.post(`/admin/${id}/approve`, {})).body.code).toBe('already_decided');
  await succeed(unlock(owner, owner.pin));
});

it('lets exactly one of a stop and an approval win', async () => {
  const { owner, id } = await askFromNewDevice();
  const replies = await Promise.all([
    reviewer.post(`/admin/${id}/approve`, {}),
    owner.delete('/me/pin-reset'),
  ]);
  expect(replies.filter(({ status }) => status < 300)).toHaveLength(1);
});

it('leaves the PIN and the verified identity alone when rejected', async () => {
  const { owner, device, id } = await askFromNewDevice();
  await succeed(reviewer.post(`/admin/${id}/reject`, { reason: 'selfie' }));
  expect((await succeed(device.get('/me/pin-reset'))).status).toBe('failed');
  await succeed(unlock(owner, owner.pin));
  expect((await succeed(owner.get('/me'))).kycStatus).toBe('passed');
});

it('cannot be approved once the device that asked is signed out', async () => {
  const { owner, device, id } = await askFromNewDevice();
  await succeed(device.post('/auth/signout'));
  expect((await reviewer.post(`/admin/${id}/approve`, {})).body.code).toBe('wrong_state');
  await succeed(unlock(owner, owner.pin));
});

it("replaces the same device's earlier request, and refuses a wrong password or weak PIN", async () => {
  const { owner, device, id } = await askFromNewDevice();
  expect((await request(device, { password: 'not the password' })).body.code).toBe(
    'wrong_password',
  );
  expect((await request(device, { pin: '111111' })).body.code).toBe('weak_pin');
  expect(await waitingChecks(owner)).toEqual([id]);
  await succeed(request(device));
  expect(await waitingChecks(owner)).toEqual([expect.not.stringMatching(id)]);
});
