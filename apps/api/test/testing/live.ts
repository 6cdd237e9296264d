import { OPERATOR_IBAN, camt053, type Line } from './camt-053';
import { sandboxAt, signedIn, succeed } from './client';
import { applicant } from './identity';
import { freePort } from './local-postgres';
import { runFlorin, spawnFlorin } from './spawn-florin';

export const OPERATOR_EUR_IBAN = 'IE29AIBK93115212345678';

/** A sanctions list of one fictional person. */
export const sanctionsFile = [
  'Unique ID,Name 6,Name 1,Name 2,Name 3,Name 4,Name 5,Alias strength,Name non-latin script,Regime Name,Designation Type,D.O.B',
  'F1,MORVANE,Edith,,,,,,,Fictional,Individual,',
].join('\n');

export const liveSettings = (databaseUrl: string, outbox: string) => ({
  MODE: 'live',
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: 'https://florin.example',
  SECRET_KEY: 'a-secret-for-tests-of-at-least-32-characters',
  OPERATOR_NAME: 'Example Payments Ltd',
  OPERATOR_ADDRESS: '1 Example Street, London',
  BANK_OUTBOX_DIR: outbox,
  BANK_BIC: 'NWBKGB2L',
  BANK_IBANS: `GBP=${OPERATOR_IBAN},EUR=${OPERATOR_EUR_IBAN}`,
  ACCOUNT_RANGE_GBP: 'GB:NWBK601613:40000000-40999999',
  RATE_LIMIT_PER_MINUTE: '1000000',
});

type Settings = ReturnType<typeof liveSettings>;

export async function spawnLive(settings: Settings) {
  const port = await freePort();
  const listening = { PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` };
  return { ...(await spawnFlorin({ ...settings, ...listening })), port };
}

/** Makes a reviewer and customers the only way that a live service allows: no shortcuts. */
export async function operate(address: string, settings: Settings) {
  const { newcomer } = sandboxAt(address);
  const reviewer = await newcomer();
  await succeed(reviewer.put('/me/pin', { pin: '135790' }));
  const { code, stderr } = await runFlorin(['make-reviewer', reviewer.email], settings);
  if (code !== 0) throw new Error(stderr);
  await succeed(reviewer.post('/admin/sanctions/import', sanctionsFile));
  const book = (lines: Line[], iban?: string) =>
    succeed(reviewer.post('/admin/bank-statements', camt053(lines, { iban })));

  async function customer(paidIn: string) {
    const user = await applicant({ newcomer });
    const pin = '246810';
    await succeed(reviewer.post(`/admin/${user.checkId}/approve`, { note: 'Photos agree' }));
    await succeed(user.put('/me/pin', { pin }));
    const { deviceKey } = await succeed(
      user.post('/me/device-key', {}, { confirmation: `pin ${pin}` }),
    );
    const paidTo = await succeed(user.post('/bank-accounts', { currency: 'GBP' }));
    await book([{ amount: paidIn, paidTo, payer: 'Example Employer' }]);
    return signedIn(address, { ...user, pin, deviceKey });
  }

  return { reviewer, book, customer };
}
