import { expect, it } from 'vitest';
import { orThrow } from '#lib/refusal';
import { succeed, type Customer } from '#testing/client';
import { useTestApi } from '#testing/test-api';
import { issueRecoveryCode } from './recovery.service';

const api = useTestApi();
const DAY = 86_400;
const NOTE = 'Rita: passport seen on a video call';

const issue = async ({ email }: Customer) =>
  orThrow(await issueRecoveryCode(api.context, email, NOTE)).recoveryCode;
const recover = ({ email }: Customer, recoveryCode: string) =>
  api.anonymous.post('/auth/recover', { email, recoveryCode, password: 'a new long password' });

it('is logged, tells the customer, and works once, after 24 hours', async () => {
  const [ada, reviewer] = [await api.customer(), await api.reviewer()];
  const code = await issue(ada);
  expect((await ada.notifications())[0].type).toBe('recovery_code_issued');
  expect((await succeed(reviewer.get('/admin/log'))).items[0]).toMatchObject({
    action: 'issued_recovery_code',
    customerHandle: ada.handle,
    note: NOTE,
  });

  await api.advance(DAY - 600);
  expect((await recover(ada, code)).body).toMatchObject({
    code: 'wrong_state',
    detail: expect.stringContaining('works from'),
  });
  await succeed(ada.get('/me'));
  await api.advance(600);
  expect((await succeed(recover(ada, code))).recoveryCode).not.toBe(code);
  expect((await ada.get('/me')).status).toBe(401);
  expect((await recover(ada, code)).status).toBe(401);
});

it('never works once it is stopped, replaced or a week old', async () => {
  const [ada, bob] = [await api.customer(), await api.customer()];
  const [stopped, replaced, unused] = [await issue(ada), await issue(bob), await issue(bob)];
  expect((await succeed(ada.get('/me/recoveries'))).issuedCode).not.toBeNull();
  await succeed(ada.delete('/me/issued-recovery-code'));
  expect((await succeed(ada.get('/me/recoveries'))).issuedCode).toBeNull();
  await api.advance(DAY);
  expect((await recover(ada, stopped)).status).toBe(401);
  expect((await recover(bob, replaced)).status).toBe(401);
  await api.advance(7 * DAY);
  expect((await recover(bob, unused)).status).toBe(401);
});

it('needs an account and a note', async () => {
  const { email } = await api.customer();
  expect(await issueRecoveryCode(api.context, 'nobody@example.com', NOTE)).toMatchObject({
    error: { code: 'not_found' },
  });
  expect(await issueRecoveryCode(api.context, email, ' ')).toMatchObject({
    error: { code: 'invalid_request' },
  });
});
