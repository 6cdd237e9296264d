import { CRYPTO_ASSETS } from '@florin/money';
import { expect, it } from 'vitest';
import { useTestApi } from '#testing/test-api';
import { isValidAddress } from './address-formats';
import { deriveAddress } from './derivation';

// The addresses expected under this key come from Emurgo's cardano-serialization-lib.
const CARDANO_KEY =
  'acct_xvk16l5l5j26sta7gg89jw4rstsd6qd9xugyztxutwkehdufxsucqmxz2dmpjw3exnqyquy2vttaurnrvl32lczy0hhypt5spwy56pt5mngu8yahh';

const api = useTestApi({ DEPOSIT_KEY_ADA: CARDANO_KEY, LOG_LEVEL: 'silent' });
const getAddress = async (customer, asset) =>
  (await customer.get(`/deposit-addresses/${asset}`)).body;

it('derives the first customer’s address, even before they have that wallet', async () => {
  const ada = await api.customer();
  expect((await getAddress(ada, 'ADA')).address).toBe(
    'addr_test1vz7jfpye6l5074z2345dwersc0c798095n8r3y7rpfxk2hc3slpyh',
  );
  expect(deriveAddress({ chain: 'ADA', network: 'test' }, CARDANO_KEY, 70_000)).toBe(
    'addr_test1vzrhv55g58s7whpyttf3pljm99gjfvnhc06ss4wyrn7ff0gdkpdyx',
  );
});

it('gives each customer their own lasting test-network address for every asset', async () => {
  const options = { balances: { ADA: '1' } };
  const [ada, bob] = [await api.customer(options), await api.customer(options)];
  for (const asset of CRYPTO_ASSETS) {
    const [first, second] = await Promise.all([getAddress(ada, asset), getAddress(ada, asset)]);
    expect(first).toEqual({ ...second, network: 'test' });
    expect(isValidAddress(first.chain, first.address, 'test')).toBe(true);
    expect((await ada.wallet(asset)).depositAddress).toBe(first.address);
    expect((await getAddress(bob, asset)).address).not.toBe(first.address);
  }
  expect((await getAddress(ada, 'FLN')).address).toBe((await getAddress(ada, 'ETH')).address);
});

it('needs no key from a sandbox’s operator, and gives nothing out under a bad one', async () => {
  const ada = await api.customer({ balances: { ADA: '1' } });
  Object.assign(api.context.config.env, { DEPOSIT_KEY_ADA: '', DEPOSIT_KEY_BTC: 'xpub-typo' });
  expect((await getAddress(ada, 'ADA')).address).toMatch(/^addr_test1/);
  expect((await getAddress(ada, 'BTC')).code).toBe('feature_unavailable');
});

it('has none for fiat, or for someone unverified', async () => {
  expect((await getAddress(await api.customer(), 'GBP')).code).toBe('invalid_request');
  expect((await getAddress(await api.newcomer(), 'ETH')).code).toBe('kyc_required');
});
