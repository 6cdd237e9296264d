import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { normaliseBankDetails } from '@florin/banking';
import { afterAll, expect, it } from 'vitest';
import { succeed } from '#testing/client';
import { useTestApi } from '#testing/test-api';
import { checkBankSettings, findFlorinAccounts, openBankAccount } from './bank-accounts.service';
import { checkRecipient } from './modulus';

const MODULUS_DIR = mkdtempSync(join(tmpdir(), 'florin-modulus-'));
writeFileSync(join(MODULUS_DIR, 'valacdos.txt'), '990001 990001 MOD10 0 0 0 0 0 0 0 0 0 0 0 0 0 1');
writeFileSync(join(MODULUS_DIR, 'scsubtab.txt'), '000001 000002');
afterAll(() => rmSync(MODULUS_DIR, { recursive: true }));

const api = useTestApi({ MODULUS_DIR });
const live = (env: object) =>
  ({ ...api.context, config: { ...api.context.config, sandbox: undefined, env } }) as any;

it('opens one account in each currency, with details that pass its own checks', async () => {
  const ada = await api.customer();
  const open = (currency: string) => succeed(ada.post('/bank-accounts', { currency }));
  const [pounds, again, euros] = await Promise.all(['GBP', 'GBP', 'EUR'].map(open));

  expect(again).toEqual(pounds);
  expect(pounds).toMatchObject({ status: 'open', sortCode: '990001' });
  expect(pounds.accountNumber).toMatch(/^\d{7}0$/);
  expect(normaliseBankDetails({ iban: euros.iban }).isOk()).toBe(true);
  expect((await ada.get('/bank-accounts')).body.items).toHaveLength(2);

  const { sortCode, accountNumber } = pounds;
  const found = await findFlorinAccounts(api.context.db, [
    { sortCode, accountNumber },
    { iban: pounds.iban },
    { iban: euros.iban },
    { sortCode: '990000', accountNumber },
  ]);
  expect(found.map(account => account?.currency)).toEqual(['GBP', 'GBP', 'EUR', undefined]);
  expect(found[0]!.owner.id).toBe(ada.id);
});

it('opens none for someone unverified', async () => {
  const { body } = await (await api.newcomer()).post('/bank-accounts', { currency: 'GBP' });
  expect(body.code).toBe('kyc_required');
});

it('refuses an account number that fails the modulus check', () => {
  const to = { sortCode: '99-00-01', accountNumber: '12345671', name: 'Jo' };
  expect(checkRecipient(api.context, to)._unsafeUnwrapErr().code).toBe('invalid_recipient');
  expect(checkRecipient(api.context, { ...to, sortCode: '990003' }).isOk()).toBe(true);
});

it("gives a live service's customers only numbers from the operator's range", async () => {
  const context = live({ ACCOUNT_RANGE_GBP: 'GB:NWBK601613:31926819-31926819' });
  const [ada, bob] = [await api.customer(), await api.customer()];

  expect((await openBankAccount(context, ada.id, 'GBP'))._unsafeUnwrap().iban).toBe(
    'GB29NWBK60161331926819',
  );
  expect((await openBankAccount(context, bob.id, 'GBP')).isErr()).toBe(true);
  expect((await openBankAccount(context, bob.id, 'EUR')).isErr()).toBe(true);
});

it.each([
  [{ ACCOUNT_RANGE_GBP: '601613' }, /ACCOUNT_RANGE_GBP/],
  [{ ACCOUNT_RANGE_EUR: 'IE:AIBK931152:9-1' }, /must rise/],
  [{ BANK_OUTBOX_DIR: 'out', BANK_BIC: 'NWBKGB2L', BANK_IBANS: 'GBP=1' }, /BANK_IBANS/],
])('names the wrong setting in %j', (env, why) =>
  expect(() => checkBankSettings(live(env))).toThrow(why),
);
