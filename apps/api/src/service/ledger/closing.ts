import { defineColumns, type Db } from '@florin/database';
import { ASSETS } from '@florin/money';
import { sql } from 'kysely';
import { newId } from '#lib/database/ids';
import { wallet } from './accounts';
import { findAccounts, readAccounts } from './ledger.repository';

const walletColumns = defineColumns({ id: 'uuid', ownerId: 'uuid', kind: 'text', asset: 'text' });

/** The wallets that still hold money. */
export const listBalances = async (db: Db, userId: string) =>
  (await findAccounts(db, userId, 'wallet'))
    .filter(({ balance }) => balance > 0n)
    .sort((a, b) => ASSETS.indexOf(a.asset) - ASSETS.indexOf(b.asset));

/**
 * Locks a wallet for every asset, opening any that is missing, so that until the transaction ends
 * no money can arrive, not even in an asset that the user has never held.
 */
export async function lockAllWallets(tx: Db, userId: string) {
  const wallets = ASSETS.map(asset => wallet(userId, asset));
  await tx.write([
    sql`insert into accounts (id, owner_id, kind, asset)
      select ${walletColumns(wallets.map(ref => ({ id: newId(), ...ref })))}
      on conflict do nothing`,
  ]);
  await readAccounts(tx, wallets, true);
}

/** From here on the database refuses any balance in them. They must be locked and empty. */
export const closeWallets = (tx: Db, userId: string) =>
  tx.updateTable('accounts').set({ closed: true }).where('ownerId', '=', userId).execute();
