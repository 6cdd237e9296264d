import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { succeed } from '#testing/client';
import { withPin } from '#testing/devices';
import { useTestApi } from '#testing/test-api';
import { updateUser } from './users.repository';

const api = useTestApi();
const password = 'correct horse';
const unique = () => `u${randomUUID().slice(0, 8)}`;
const signUp = (email: string) =>
  api.anonymous.post('/auth/signup', { email, password, handle: unique() });
const signIn = (email: string, typed = password) =>
  api.anonymous.post('/auth/signin', { email, password: typed });

describe('a pasted email', () => {
  it.each([
    'NAME@example.org\u200B',
    '\u202DNAME@Example.org\u202C\n',
    '<NAME@example.org>',
    'NAME@example.org,',
    'NAME@example.org.',
    '“NAME@example.org”',
    'Kim Lee <NAME@example.org>;',
    'mailto:NAME@example.org',
    'NAME＠example.org',
  ])('%j is stored plain, and signs in and recovers either way', async shape => {
    const name = unique();
    const [pasted, plain] = [shape.replace('NAME', name), `${name}@example.org`];
    const { user, recoveryCode } = await succeed(signUp(pasted));
    expect(user.email).toBe(plain);
    await succeed(signIn(plain));
    await succeed(signIn(pasted));
    await succeed(api.anonymous.post('/auth/recover', { email: pasted, recoveryCode, password }));
  });

  it.each([
    'a@example.org, b@example.org',
    'A <a@example.org>, B <b@example.org>',
    'pat smith@example.org',
    'pat..smith@example.org',
    'pat@example,org.uk',
    'p\u0430t@example.org',
  ])('%j is refused', async email => {
    expect((await signUp(email)).body).toMatchObject({ code: 'invalid_request', field: 'email' });
  });

  it.each(["o'brien+tag@mail.example.org", 'żaneta@przykład.example'])(
    '%j is kept',
    async email => {
      expect((await succeed(signUp(email))).user.email).toBe(email);
    },
  );

  it('still finds an account stored with stray marks, beside its plain twin', async () => {
    const [marked, twin] = [await api.newcomer(), await api.newcomer()];
    await updateUser(api.context.db, marked.id, { email: `${twin.email},` });
    expect((await succeed(signIn(`${twin.email},`))).user.id).toBe(marked.id);
    expect((await succeed(signIn(twin.email))).user.id).toBe(twin.id);
  });
});

describe('changing email', () => {
  it('cleans the new one, which alone signs in afterwards', async () => {
    const ada = await api.customer();
    const email = `${unique()}@example.org`;
    const body = { email: `<${email}>`, password: ada.password };
    expect(await succeed(ada.put('/me/email', body, withPin(ada.pin)))).toMatchObject({ email });
    expect((await ada.notifications())[0].type).toBe('email_changed');
    await succeed(signIn(email, ada.password));
    expect((await signIn(ada.email, ada.password)).status).toBe(401);
  });

  it('needs the PIN, the password and a free address', async () => {
    const [ada, bob] = [await api.customer(), await api.customer()];
    const change = async (changes: object, headers = withPin(ada.pin)) => {
      const body = { email: `${unique()}@example.org`, password: ada.password, ...changes };
      return (await ada.put('/me/email', body, headers)).body.code;
    };
    expect(await change({}, { confirmation: `device ${ada.deviceKey}` })).toBe(
      'confirmation_required',
    );
    expect(await change({ password: 'not the password' })).toBe('wrong_password');
    expect(await change({ email: bob.email.toUpperCase() })).toBe('already_exists');
    expect((await succeed(ada.get('/me'))).email).toBe(ada.email);
  });
});
