import { setImmediate } from 'node:timers/promises';
import type { Chain, DepositAddress } from '@florin/contract';
import type { CryptoAsset } from '@florin/money';
import { fromThrowable, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { deriveKey } from '#lib/secrets/crypto';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import { findAccounts } from '#service/ledger/ledger.service';
import { CHAINS } from './chains';
import {
  claimIndex,
  findAddress,
  findIndexesWithoutAddress,
  findOwner,
  recordAddress,
  saveOnWallet,
} from './deposit-addresses.repository';

const getNetwork = ({ config }: Context) => (config.sandbox ? 'test' : 'main');

/**
 * Returns a function from an index to its address, or to null if the operator's key is missing or
 * bad.
 */
async function loadDeriver(context: Context, chain: Chain) {
  const { env, sandbox, secretKey } = context.config;
  // Loaded on first use, which keeps the curve libraries out of the server's start-up.
  const { accountKeyFromSeed, deriveAddress } = await import('./derivation');
  const accountKey =
    env[`DEPOSIT_KEY_${chain}`] ||
    (sandbox && accountKeyFromSeed(chain, deriveKey(secretKey, `deposits ${chain}`)));
  const place = { chain, network: getNetwork(context) } as const;
  return (index: number) =>
    accountKey ? fromThrowable(deriveAddress)(place, accountKey, index).unwrapOr(null) : null;
}

async function assignAddress(context: Context, userId: string, asset: CryptoAsset) {
  const chain = CHAINS[asset];
  const derive = await loadDeriver(context, chain);
  return inTransaction(context.db, async (tx): Promise<Outcome<string>> => {
    await lockUsers(tx, [userId]);
    const address = (await findAddress(tx, userId, chain)) ?? derive(await claimIndex(tx, userId));
    if (!address) {
      context.log.error(`DEPOSIT_KEY_${chain} is missing, or is not an account's public key`);
      return refuse('feature_unavailable', `Florin cannot give out ${asset} addresses just now.`);
    }
    await recordAddress(tx, { chain, address, userId });
    await saveOnWallet(tx, userId, asset, address);
    return ok(address);
  });
}

/** A wallet's address. Once made it is stored, so it outlives a change of the operator's keys. */
export async function depositAddressFor(
  context: Context,
  userId: string,
  asset: CryptoAsset,
): Promise<Outcome<DepositAddress>> {
  const wallets = await findAccounts(context.db, userId, 'wallet');
  const stored = wallets.find(wallet => wallet.asset === asset)?.depositAddress;
  const assigned = stored ? ok(stored) : await assignAddress(context, userId, asset);

  const { qualifyAddress } = await import('./address-formats');
  const place = { asset, chain: CHAINS[asset], network: getNetwork(context) } as const;
  return assigned.map(address => ({
    ...place,
    address,
    qualifiedAddress: qualifyAddress(place.chain, address, place.network),
  }));
}

export async function findAddressOwner(context: Context, chain: Chain, address: string) {
  const { db } = context;
  const owner = await findOwner(db, chain, address);
  if (owner) return owner;

  // Release 0.1.0 stored no address that it gave out for a wallet which did not exist yet.
  const derive = await loadDeriver(context, chain);
  for (const { userId, index } of await findIndexesWithoutAddress(db, chain)) {
    if (derive(index) === address) return userId;
    // A derivation takes milliseconds, so yield to let payments run in between.
    await setImmediate();
  }
  return undefined;
}
