import { describe, expect, it, vi } from 'vitest';
import { newSecret } from '#lib/secrets/crypto';
import { signedIn, succeed, type Reply } from '#testing/client';
import { knownDevice, signInAgain, unlock, withPin } from '#testing/devices';
import { useTestApi } from '#testing/test-api';
import { setRole } from './users.service';
import * as hashing from './slow-hash';
import { updateUser } from './users.repository';

const api = useTestApi();
const [WRONG_PIN, NEW_PIN] = ['000001', '135790'];
const codeIn = async (reply: Promise<Reply>) => (await reply).body.code;
const times = <T>(count: number, work: (n: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, n) => work(n)));

async function countHashes(work: () => Promise<unknown>) {
  const spies = [vi.spyOn(hashing, 'slowHash'), vi.spyOn(hashing, 'matchesSlowHash')];
  await work();
  const count = spies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);
  vi.restoreAllMocks();
  return count;
}

const newCode = async ({ post, password, pin }): Promise<string> =>
  (await succeed(post('/me/recovery-code', { password }, withPin(pin)))).recoveryCode;

describe('passing the PIN', () => {
  it('opens the account through any call that carries it', async () => {
    const owner = await api.customer();
    const session = await signInAgain(api, owner);
    expect(await codeIn(session.get('/wallets'))).toBe('confirmation_required');
    expect((await session.get('/wallets', withPin(WRONG_PIN))).body.attemptsLeft).toBe(4);
    await succeed(session.get('/wallets', withPin(owner.pin)));
    await succeed(session.get('/wallets'));
  });

  it('is not inherited by a session that began before there was a PIN', async () => {
    const owner = await api.newcomer();
    const earlier = await signInAgain(api, owner);
    await succeed(owner.put('/me/pin', { pin: NEW_PIN }));
    await succeed(owner.get('/wallets'));
    expect(await codeIn(earlier.get('/wallets'))).toBe('confirmation_required');
    expect(await codeIn(earlier.put('/me/pin', { pin: '975310' }))).toBe('confirmation_required');
  });

  it('is needed of a reviewer, who must therefore have one', async () => {
    const user = await api.newcomer();
    expect((await setRole(api.context, user.email, 'reviewer')).isErr()).toBe(true);
    await updateUser(api.context.db, user.id, { role: 'reviewer' });
    expect(await codeIn(user.get('/admin/queues'))).toBe('confirmation_required');
    await succeed(user.put('/me/pin', { pin: NEW_PIN }));
    await succeed(user.get('/admin/queues'));
  });

  it('costs one Argon2 in a session, however often it is asked for', async () => {
    const owner = await api.customer();
    const session = await signInAgain(api, owner);
    const hashes = await countHashes(async () => {
      await times(10, () => succeed(unlock(session, owner.pin)));
      await succeed(session.post('/me/device-key', {}, withPin(owner.pin)));
    });
    expect(hashes).toBe(1);
  });

  it('takes the new PIN, and not the old, in a session that was open at a change', async () => {
    const owner = await api.customer();
    const other = await knownDevice(api, owner);
    await succeed(owner.put('/me/pin', { pin: NEW_PIN }, withPin(owner.pin)));
    expect(await codeIn(unlock(other, owner.pin))).toBe('wrong_pin');
    await succeed(unlock(other, NEW_PIN));
  });
});

describe('guessing the PIN', () => {
  it('ends only the session that was wrong five times', async () => {
    const owner = await api.customer();
    const other = await knownDevice(api, owner);
    await times(5, () => unlock(other, WRONG_PIN));
    expect(await codeIn(other.get('/me'))).toBe('session_locked');
    await succeed(unlock(owner, owner.pin));
  });

  it('hashes five of many tries at once on a new device', async () => {
    const thief = await signInAgain(api, await api.customer());
    expect(await countHashes(() => times(40, n => unlock(thief, String(100000 + n))))).toBe(5);
  });

  it('does not let a right PIN overtake five wrong ones', async () => {
    const owner = await api.customer();
    const guesses = [...Array(5).fill(WRONG_PIN), owner.pin];
    const replies = await Promise.all(
      guesses.map(pin =>
        api.app.inject({
          method: 'POST',
          url: '/auth/unlock',
          headers: { authorization: `Bearer ${owner.token}`, ...withPin(pin) },
        }),
      ),
    );
    expect(replies.map(reply => reply.statusCode)).toEqual([403, 403, 403, 403, 401, 401]);
  });

  it('gives new devices 20 tries between them, and known ones their own', async () => {
    const owner = await api.customer();
    const phone = await knownDevice(api, owner);
    const thieves = await times(8, () => signInAgain(api, owner));
    const replies = await times(32, n => codeIn(unlock(thieves[n % 8]!, WRONG_PIN)));
    expect(replies.filter(code => code === 'wrong_pin')).toHaveLength(20);
    expect(await codeIn(unlock(await signInAgain(api, owner), owner.pin))).toBe('rate_limited');
    await succeed(unlock(await signInAgain(api, owner, phone.deviceToken), owner.pin));
  });
});

describe('a known device', () => {
  it('signs in without a notification, whatever a stranger has guessed', async () => {
    const owner = await api.customer();
    const phone = await knownDevice(api, owner);
    const guess = { email: owner.email, password: 'guess', deviceToken: newSecret() };
    await times(11, () => api.anonymous.post('/auth/signin', guess));
    await expect(signInAgain(api, owner)).rejects.toThrow('rate_limited');
    await signInAgain(api, owner, phone.deviceToken);
    const notices = (await owner.notifications()).filter(({ type }) => type === 'new_device');
    expect(notices).toHaveLength(1);
  });

  it('includes one whose session began with no device token, once it unlocks with one', async () => {
    const owner = await api.customer();
    const deviceToken = newSecret();
    await succeed(owner.post('/auth/unlock', { deviceToken }));
    const again = await signInAgain(api, owner, deviceToken);
    await succeed(again.put('/me/pin', { pin: NEW_PIN, password: owner.password }));
  });

  it('is known to one account only', async () => {
    const [owner, thief] = [await api.customer(), await api.customer()];
    const session = await signInAgain(api, owner, (await knownDevice(api, thief)).deviceToken);
    const reset = { pin: NEW_PIN, password: owner.password };
    expect(await codeIn(session.put('/me/pin', reset))).toBe('confirmation_required');
  });
});

describe('a forgotten PIN', () => {
  it('is reset on a new device with the recovery code, which is then spent', async () => {
    const owner = await api.customer();
    const { email, password } = owner;
    const recoveryCode = await newCode(owner);
    const session = await signInAgain(api, owner);
    const reset = (proof: object) => session.put('/me/pin', { pin: NEW_PIN, password, ...proof });
    expect((await reset({ recoveryCode: 'ABCD' })).body.field).toBe('recoveryCode');
    expect(await codeIn(reset({ recoveryCode, password: 'guess' }))).toBe('wrong_password');
    await succeed(reset({ recoveryCode }));
    await succeed(session.get('/wallets'));
    expect((await owner.get('/me')).status).toBe(401);
    const again = await api.anonymous.post('/auth/recover', { email, password, recoveryCode });
    expect(again.status).toBe(401);
  });
});

describe('the list of devices', () => {
  it('names each by its kind, and copies no text from its User-Agent', async () => {
    const owner = await api.customer();
    const { email, password } = owner;
    for (const agent of [
      'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:128.0) Gecko/20100101 Firefox/128.0',
      'Florin/1 CFNetwork/1494.0.7 Darwin/23.4.0',
      'Ring 0800 123 456 now/1.0 (Linux; Android 14)',
    ])
      await succeed(
        api.anonymous.post('/auth/signin', { email, password }, { 'user-agent': agent }),
      );
    const first = await succeed(owner.get('/me/sessions?limit=3'));
    expect(first.items.map(({ device }) => device)).toEqual([
      expect.stringMatching(/^(Android )?Browser on Android$/),
      'App on iOS',
      'Firefox on Windows',
    ]);
    const { items } = await succeed(owner.get(`/me/sessions?cursor=${first.nextCursor}`));
    expect(items).toMatchObject([{ current: true, pinPassed: true }]);
  });

  it('shows when each was last used', async () => {
    const owner = await api.customer();
    const lastUsedAt = new Date('2020-01-01');
    const { db } = api.context;
    await db.updateTable('sessions').set({ lastUsedAt }).where('userId', '=', owner.id).execute();
    const before = new Date().toISOString();
    const readLastUse = async () => (await succeed(owner.get('/me/sessions'))).items[0].lastUsedAt;
    await expect.poll(async () => (await readLastUse()) >= before, { timeout: 30_000 }).toBe(true);
  });

  it('signs a lost phone out, which then cannot reset the PIN with the password', async () => {
    const owner = await api.customer();
    const lost = await knownDevice(api, owner);
    const { items } = await succeed(owner.get('/me/sessions'));
    await succeed(owner.delete(`/me/sessions/${items.find(({ current }) => !current).id}`));
    expect((await lost.get('/me')).status).toBe(401);
    const finder = await signInAgain(api, owner, lost.deviceToken);
    const reset = { pin: NEW_PIN, password: owner.password };
    expect(await codeIn(finder.put('/me/pin', reset))).toBe('confirmation_required');
  });
});

describe('the password and the recovery code', () => {
  it('changes the password with the old one and the PIN, ending other sessions', async () => {
    const owner = await api.customer();
    const other = await knownDevice(api, owner);
    const change = { password: owner.password, newPassword: 'a new password' };
    expect(await codeIn(owner.put('/me/password', change))).toBe('confirmation_required');
    const send = (body: object) => owner.put('/me/password', body, withPin(owner.pin));
    expect(await codeIn(send({ ...change, password: 'guess' }))).toBe('wrong_password');
    await succeed(send(change));
    expect((await other.get('/me')).status).toBe(401);
    await expect(signInAgain(api, owner)).rejects.toThrow('unauthenticated');
    await signInAgain(api, { ...owner, password: change.newPassword });
  });

  it('replaces the code, which is unconfirmed until the user sends it back', async () => {
    const owner = await api.customer();
    const [old, recoveryCode] = [await newCode(owner), await newCode(owner)];
    const isConfirmed = async () => (await succeed(owner.get('/me'))).recoveryCodeConfirmed;
    const confirm = (code: string) =>
      owner.post('/me/recovery-code/confirm', { recoveryCode: code });
    expect(await codeIn(confirm(old))).toBe('invalid_request');
    expect(await isConfirmed()).toBe(false);
    await succeed(confirm(recoveryCode));
    expect(await isConfirmed()).toBe(true);
  });

  it('runs no Argon2 for a wrong code', async () => {
    const { email } = await api.customer();
    const guess = {
      email,
      recoveryCode: 'ABCD',
      password: 'a new password',
      deviceToken: newSecret(),
    };
    expect(await countHashes(() => api.anonymous.post('/auth/recover', guess))).toBe(0);
  });

  it('answers a repeated sign-up or recovery, only for its own device and password', async () => {
    const account = {
      email: 'twice@example.com',
      password: 'correct horse',
      deviceToken: newSecret(),
    };
    async function repeat(path: string, request: object, refusal: string) {
      const lost = await succeed(api.anonymous.post(path, request));
      for (const change of [{ deviceToken: newSecret() }, { password: 'another password' }])
        expect(await codeIn(api.anonymous.post(path, { ...request, ...change }))).toBe(refusal);
      const answer = await succeed(api.anonymous.post(path, request));
      expect(answer.recoveryCode).not.toBe(lost.recoveryCode);
      return answer;
    }
    const signedUp = await repeat(
      '/auth/signup',
      { ...account, handle: 'twice' },
      'already_exists',
    );
    const recovery = { ...account, recoveryCode: signedUp.recoveryCode };
    const recovered = await repeat('/auth/recover', recovery, 'unauthenticated');
    await succeed(signedIn(api.address, recovered).put('/me/pin', { pin: NEW_PIN }));
    expect(await codeIn(api.anonymous.post('/auth/recover', recovery))).toBe('unauthenticated');
  });
});
