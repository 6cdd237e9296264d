import { createWalletClient, getContract, http, publicActions } from 'viem';
import { privateKeyToAccount, privateKeyToAddress } from 'viem/accounts';
import { foundry } from 'viem/chains';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { florinTokenAbi } from './abi';
import { connectOperator } from './operator';
import { startLocalChain } from './testing/local-chain';

const FLN = 100_000_000n;
const pounds = (whole: bigint) => ({ issued: whole * FLN, reserve: whole * 100n });

let chain, operator, address, asOperator, asStranger, stranger;
let steps: string[] = [];

const contractFor = privateKey =>
  getContract({
    address,
    abi: florinTokenAbi,
    client: createWalletClient({
      account: privateKeyToAccount(privateKey),
      chain: foundry,
      transport: http(chain.rpcUrl),
    }).extend(publicActions),
  });

async function match(backing) {
  steps = [];
  await operator.match(address, backing);
  return steps;
}

beforeAll(async () => {
  chain = await startLocalChain();
  const [privateKey, strangerKey] = [await chain.fundedKey(), await chain.fundedKey()];
  operator = await connectOperator({ rpcUrl: chain.rpcUrl, privateKey }, step => steps.push(step));
  address = await operator.deploy();
  [asOperator, asStranger] = [contractFor(privateKey), contractFor(strangerKey)];
  stranger = privateKeyToAddress(strangerKey);
});

afterAll(() => chain.stop());

it('is FLN with 8 decimals', async () => {
  expect([await asStranger.read.symbol(), await asStranger.read.decimals()]).toEqual(['FLN', 8]);
});

it('mints and burns to match the ledger, and sends nothing when it already does', async () => {
  await match(pounds(0n));
  expect(await match(pounds(250n))).toEqual(['attest', 'mint']);
  expect(await match(pounds(250n))).toEqual([]);
  expect(await match(pounds(40n))).toEqual(['burn', 'attest']);
  expect(await asStranger.read.totalSupply()).toBe(40n * FLN);
  expect(await asStranger.read.reservePence()).toBe(40_00n);
});

it('never lets the supply exceed the attested reserve', async () => {
  await match(pounds(100n));
  await expect(asOperator.write.mint([1n])).rejects.toThrow('SupplyExceedsReserve');
  await expect(asOperator.write.attestReserve([99_99n])).rejects.toThrow('SupplyExceedsReserve');
});

it.each(['mint', 'burn', 'attestReserve'])('lets only the operator %s', async action => {
  await expect(asStranger.write[action]([1n])).rejects.toThrow('OwnableUnauthorizedAccount');
});

it('transfers, and cannot burn what others hold', async () => {
  await match(pounds(100n));
  await asOperator.write.transfer([stranger, 70n * FLN]);
  await expect.poll(() => asStranger.read.balanceOf([stranger])).toBe(70n * FLN);
  await expect(match(pounds(50n))).rejects.toThrow('ERC20InsufficientBalance');
});
