import { randomBytes } from 'node:crypto';
import { CRYPTO_ASSETS } from '@florin/money';
import { expect, it } from 'vitest';
import { succeed } from '#testing/client';
import { useTestApi } from '#testing/test-api';
import { qualifyAddress } from './address-formats';

const api = useTestApi();
const newTxid = () => randomBytes(32).toString('hex');
const getAddress = (who, asset) => succeed(who.get(`/deposit-addresses/${asset}`));
const deposit = (address, asset, more = {}) =>
  api.sandbox.post('/sandbox/chain-deposits', {
    address,
    asset,
    amount: '2',
    txid: newTxid(),
    ...more,
  });

it('names the test network in every address to be shown, and credits either form', async () => {
  const named = {
    BTC: /^tb1/,
    LTC: /^tltc1/,
    BCH: /^bchtest:/,
    ADA: /^addr_test1/,
    XRP: /^T\w{46}$/,
    ETH: /^ethereum:0x\w{40}@11155111$/,
    BNB: /^ethereum:0x\w{40}@97$/,
  };
  const ada = await api.customer();
  for (const asset of CRYPTO_ASSETS) {
    const { chain, address, qualifiedAddress } = await getAddress(ada, asset);
    expect(qualifiedAddress).toMatch(named[chain]);
    await succeed(deposit(address, asset));
    await succeed(deposit(` ${qualifiedAddress}\n`, asset));
    expect(Number(await ada.balance(asset))).toBe(4);
  }
});

it('credits a txid once, however often and however it is written', async () => {
  const [ada, bob] = [await api.customer(), await api.customer()];
  const { address } = await getAddress(ada, 'ETH');
  const txid = newTxid();
  const [first, ...repeats] = await Promise.all([
    succeed(deposit(address, 'ETH', { txid })),
    succeed(deposit(address, 'ETH', { txid })),
    succeed(deposit(address.toLowerCase(), 'ETH', { txid: `0x${txid.toUpperCase()}` })),
  ]);
  expect(repeats).toEqual([first, first]);

  const others = [
    deposit(address, 'ETH', { txid, amount: '3' }),
    deposit(address, 'USDC', { txid }),
    deposit((await getAddress(bob, 'ETH')).address, 'ETH', { txid }),
  ];
  for (const other of others) expect((await other).body.code).toBe('already_exists');
  expect(Number(await ada.balance('ETH'))).toBe(2);
  expect(
    (await ada.notifications()).filter(news => news.type === 'deposit_received'),
  ).toMatchObject([{ subject: { id: first.transactionId } }]);
});

it('credits only one of two customers who race for a txid', async () => {
  const customers = [await api.customer(), await api.customer()];
  const addresses = await Promise.all(customers.map(who => getAddress(who, 'BTC')));
  const txid = newTxid();
  const replies = await Promise.all(
    addresses.map(({ address }) => deposit(address, 'BTC', { txid })),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
});

it('refuses another network, another chain and a stranger’s address', async () => {
  const ada = await api.customer();
  const [eth, xrp] = [await getAddress(ada, 'ETH'), await getAddress(ada, 'XRP')];
  const refusals = [
    [qualifyAddress('ETH', eth.address, 'main'), 'ETH', 'invalid_recipient'],
    [qualifyAddress('XRP', xrp.address, 'main'), 'XRP', 'invalid_recipient'],
    [eth.qualifiedAddress, 'BNB', 'invalid_recipient'],
    [eth.address, 'BTC', 'invalid_recipient'],
    [eth.address, 'BNB', 'recipient_not_found'],
    [`0x${'1'.repeat(40)}`, 'ETH', 'recipient_not_found'],
  ];
  for (const [address, asset, code] of refusals)
    expect((await deposit(address, asset)).body.code).toBe(code);
});

it('finds the owner of an address that was given out but never stored', async () => {
  const ada = await api.customer();
  const { address } = await getAddress(ada, 'LTC');
  await api.context.db.deleteFrom('depositAddresses').where('userId', '=', ada.id).execute();
  await succeed(deposit(address.toUpperCase(), 'LTC'));
  expect(Number(await ada.balance('LTC'))).toBe(2);
});

it('keeps an address with its customer when the operator’s key changes', async () => {
  const ada = await api.customer();
  const before = await getAddress(ada, 'BCH');
  api.context.config.env.DEPOSIT_KEY_BCH = 'another key';
  expect(await getAddress(ada, 'BCH')).toEqual(before);
  await succeed(deposit(before.address.replace('bchtest:', ''), 'BCH'));
});
