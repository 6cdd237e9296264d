import type { Chain, DepositAddress } from '@florin/contract';
import type { CryptoAsset } from '@florin/money';
import { fromThrowable, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { deriveKey } from '#lib/secrets';
import { inTransaction, lockUsers } from '#lib/transaction';
import { findAccounts } from '#service/ledger/ledger.repository';
import { claimIndex, saveAddress } from './deposit-addresses.repository';

const CHAIN_OF: Record<CryptoAsset, Chain> = {
  FLN: 'ETH',
  ETH: 'ETH',
  USDC: 'ETH',
  EUROC: 'ETH',
  PMGT: 'ETH',
  UNI: 'ETH',
  BTC: 'BTC',
  BCH: 'BCH',
  LTC: 'LTC',
  BNB: 'BNB',
  XRP: 'XRP',
  ADA: 'ADA',
};

/** A wallet's address. Once made it is stored, so it outlives a change of the operator's keys. */
export async function depositAddressFor(
  { db, config, log }: Context,
  userId: string,
  asset: CryptoAsset,
): Promise<Outcome<DepositAddress>> {
  const chain = CHAIN_OF[asset];
  const place = { asset, chain, network: config.sandbox ? 'test' : 'main' } as const;
  const wallet = (await findAccounts(db, userId, 'wallet')).find(held => held.asset === asset);
  if (wallet?.depositAddress) return ok({ ...place, address: wallet.depositAddress });

  // Loaded on first use, which keeps the curve libraries out of the server's start-up.
  const { accountKeyFromSeed, deriveAddress } = await import('./derivation');
  const accountKey =
    config.env[`DEPOSIT_KEY_${chain}`] ||
    (config.sandbox && accountKeyFromSeed(chain, deriveKey(config.secretKey, `deposits ${chain}`)));
  return inTransaction(db, async tx => {
    await lockUsers(tx, [userId]);
    const index = await claimIndex(tx, userId);
    const address =
      accountKey && fromThrowable(deriveAddress)(place, accountKey, index).unwrapOr('');
    if (!address) {
      log.error(`DEPOSIT_KEY_${chain} is missing, or is not an account's public key`);
      return refuse('feature_unavailable', `Florin cannot give out ${asset} addresses just now.`);
    }
    await saveAddress(tx, userId, asset, address);
    return ok({ ...place, address });
  });
}
