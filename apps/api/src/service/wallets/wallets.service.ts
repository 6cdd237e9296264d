import type { Wallets } from '@florin/contract';
import type { Db } from '@florin/database';
import {
  ASSETS,
  STARTING_ASSETS,
  calculateProceeds,
  isFiat,
  sum,
  toDecimal,
  type Asset,
  type FiatAsset,
} from '@florin/money';
import Big from 'big.js';
import { ok } from 'neverthrow';
import { DAY_MS, after } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { requireAsset } from '#lib/settings/features';
import { newId } from '#lib/database/ids';
import { notFound } from '#lib/refusal';
import { wallet } from '#service/ledger/accounts';
import { accountWrites, findAccounts } from '#service/ledger/ledger.service';
import { percentChange, readPrices, type CurrentPrices } from '#service/prices/prices.service';

export const openWallets = (tx: Db, userId: string) =>
  tx.write(
    accountWrites(STARTING_ASSETS.map(asset => ({ id: newId(), ...wallet(userId, asset) }))),
  );

/** One of the user's own wallets. */
export async function findWallet(db: Db, userId: string, walletId: string) {
  const wallets = await findAccounts(db, userId, 'wallet');
  const found = wallets.find(({ id }) => id === walletId.toLowerCase());
  return found ? ok(found) : notFound('wallet');
}

export async function listWallets(
  context: Context,
  userId: string,
  homeCurrency: FiatAsset,
): Promise<Wallets> {
  const { db, clock } = context;
  const now = clock.now();
  const [accounts, today, yesterday] = await Promise.all([
    findAccounts(db, userId, 'wallet'),
    readPrices(context, db, now),
    readPrices(context, db, after(now, -DAY_MS)),
  ]);
  const wallets = accounts
    .filter(({ asset }) => requireAsset(context, asset).isOk())
    .sort((a, b) => ASSETS.indexOf(a.asset) - ASSETS.indexOf(b.asset))
    .map(account => ({ ...account, worth: valueInHomeCurrency(account, homeCurrency, today) }));

  return {
    items: wallets.map(({ id, asset, balance, depositAddress, worth }) => ({
      id,
      userId,
      asset,
      kind: isFiat(asset) ? 'fiat' : 'crypto',
      balance: toDecimal(balance, asset),
      depositAddress,
      homeValue: worth === undefined ? null : toDecimal(worth, homeCurrency),
      change24h: percentChange(
        findRate(asset, homeCurrency, yesterday),
        findRate(asset, homeCurrency, today),
      ),
    })),
    nextCursor: null,
    total: toDecimal(sum(wallets.map(({ worth }) => worth ?? 0n)), homeCurrency),
    homeCurrency,
    asOf: now.toISOString(),
  };
}

function valueInHomeCurrency(
  { asset, balance }: { asset: Asset; balance: bigint },
  home: Asset,
  prices: CurrentPrices,
) {
  if (asset === home || balance === 0n) return balance;
  const [from, to] = [prices.last(asset), prices.last(home)];
  return from && to && calculateProceeds(balance, from, to);
}

function findRate(asset: Asset, home: Asset, prices: CurrentPrices) {
  const [from, to] = [prices.last(asset), prices.last(home)];
  return from && to && new Big(from.gbp).div(to.gbp);
}
