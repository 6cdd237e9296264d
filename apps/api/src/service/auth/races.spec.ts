import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { orThrow } from '#lib/refusal';
import { CALLER_FRESH_MS } from '#routes/http/mount';
import { start } from '#start';
import { sandboxAt, signedIn, succeed } from '#testing/client';
import { signInAgain, unlock, withPin } from '#testing/devices';
import { TEST_ENV, useTestApi } from '#testing/test-api';
import { emptyDatabase, onPostgres } from '#testing/test-database';
import { addDeviceKey } from './device-keys.service';
import { authenticate } from './sessions.service';
import * as hashing from './slow-hash';
import { updateUser } from './users.repository';

const api = useTestApi();
const [OLD_PIN, NEW_PIN] = ['246810', '135790'];
const signIn = ({ email, password }) => api.anonymous.post('/auth/signin', { email, password });

/** One user on two devices, the first of which has a device key. */
async function twoDevices() {
  const newcomer: any = await api.newcomer();
  await succeed(newcomer.put('/me/pin', { pin: OLD_PIN }));
  const key = await succeed(newcomer.post('/me/device-key', {}, withPin(OLD_PIN)));
  const phone = signedIn(api.address, { ...newcomer, ...key });
  const tablet = signedIn(api.address, await succeed(signIn(phone)));
  await succeed(tablet.post('/auth/unlock', {}, withPin(OLD_PIN)));
  return { phone, tablet };
}

const recover = ({ phone: { email, recoveryCode } }) =>
  succeed(api.anonymous.post('/auth/recover', { email, recoveryCode, password: 'a new password' }));

/** Each change invalidates what the phone has just verified, and lists the refusal that it gets. */
const CHANGES: [string, string, (devices) => Promise<unknown>][] = [
  [
    'a change of PIN',
    'confirmation_required',
    ({ tablet }) => succeed(tablet.put('/me/pin', { pin: NEW_PIN }, withPin(OLD_PIN))),
  ],
  [
    'a reset of the PIN by password',
    'unauthenticated',
    ({ phone, tablet }) =>
      succeed(tablet.put('/me/pin', { pin: NEW_PIN, password: phone.password })),
  ],
  ['a recovery', 'unauthenticated', recover],
  ['a sign-out', 'unauthenticated', ({ phone }) => succeed(phone.post('/auth/signout'))],
  [
    'five wrong PINs',
    'session_locked',
    ({ phone }) =>
      Promise.all([1, 2, 3, 4, 5].map(() => phone.post('/auth/unlock', {}, withPin('000001')))),
  ],
];

/** Lets something happen while the next slow hash is being computed. */
function during(step: 'slowHash' | 'matchesSlowHash', meanwhile: () => Promise<unknown>) {
  const work: any = hashing[step];
  const spy = vi.spyOn(hashing, step).mockImplementationOnce(async (...args) => {
    spy.mockRestore();
    await meanwhile();
    return work(...args);
  });
}

describe.each(CHANGES)('interrupted by %s', (_name, code, change) => {
  it('a request for a device key gets none', async () => {
    const devices = await twoDevices();
    const caller = orThrow(await authenticate(api.context, devices.phone.token));
    await change(devices);
    expect(await addDeviceKey(api.context, caller, OLD_PIN)).toMatchObject({
      error: { code },
    });
  });

  it('a change of PIN is not made', async () => {
    const devices = await twoDevices();
    during('slowHash', () => change(devices));
    const reply = await devices.phone.put('/me/pin', { pin: '975310' }, withPin(OLD_PIN));
    expect(reply.body.code).toBe(code);
  });

  it('a call whose body was held back is not confirmed by the old device key', async () => {
    const devices = await twoDevices();
    const { id, token, deviceKey } = devices.phone;
    await updateUser(api.context.db, id, { kycStatus: 'passed', legalName: 'Sam Example' });
    const headers = {
      authorization: `Bearer ${token}`,
      confirmation: `device ${deviceKey}`,
      'content-type': 'application/json',
      'idempotency-key': 'held',
    };
    const call = request(`${api.address}/transfers`, { method: 'POST', headers });
    const answered = once(call, 'response');
    call.flushHeaders();
    await sleep(2 * CALLER_FRESH_MS);
    await change(devices);
    call.end(JSON.stringify({ to: { handle: 'someone' }, amount: '1', currency: 'GBP' }));
    expect(await json((await answered)[0])).toMatchObject({ code });
  });
});

it('starts no session with a password that a recovery replaces meanwhile', async () => {
  const devices = await twoDevices();
  during('matchesSlowHash', () => recover(devices));
  expect((await signIn(devices.phone)).body.code).toBe('unauthenticated');
});

it('lets only one of two recoveries use a code', async () => {
  const devices = await twoDevices();
  during('slowHash', () => recover(devices));
  await expect(recover(devices)).rejects.toThrow('unauthenticated');
});

async function countsPinsTogether() {
  const { env, drop } = await emptyDatabase();
  const launch = () => start({ ...TEST_ENV, ...env }, { jobs: false });
  const servers = [await launch(), await launch()];
  onTestFinished(async () => {
    await Promise.all(servers.map(({ stop }) => stop()));
    await drop();
  });
  const first = sandboxAt(servers[0]!.address);
  const owner = await first.customer();
  const sendAtOnce = (session: object, pin: string) =>
    Array.from({ length: 60 }, (_, n) => unlock(signedIn(servers[n % 2]!.address, session), pin));

  await Promise.all(sendAtOnce(await signInAgain(first, owner), owner.pin).map(succeed));
  // The owner's session has a quick verifier, and a new one goes by Argon2.
  for (const session of [await signInAgain(first, owner), owner]) {
    const replies = await Promise.all(sendAtOnce(session, '000001'));
    expect(replies.flatMap(({ body }) => body.attemptsLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
    expect(replies.filter(({ body }) => body.code === 'session_locked')).toHaveLength(56);
  }
}

if (onPostgres) it('two servers on one database allow five wrong PINs in all', countsPinsTogether);
