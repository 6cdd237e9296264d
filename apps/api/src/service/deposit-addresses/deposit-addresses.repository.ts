import type { Chain } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import type { CryptoAsset } from '@florin/money';

/**
 * Reads before it inserts. A conflicting insert would use up an index, and wallet software stops
 * scanning at a run of unused addresses.
 */
export async function claimIndex(tx: Db, userId: string) {
  const known = await tx
    .selectFrom('depositIndexes')
    .select('index')
    .where('userId', '=', userId)
    .executeTakeFirst();
  const insert = tx.insertInto('depositIndexes').values({ userId }).returning('index');
  return (known ?? (await insert.executeTakeFirstOrThrow())).index;
}

export const saveOnWallet = (tx: Db, userId: string, asset: CryptoAsset, depositAddress: string) =>
  tx
    .updateTable('accounts')
    .set({ depositAddress })
    .where('ownerId', '=', userId)
    .where('kind', '=', 'wallet')
    .where('asset', '=', asset)
    .execute();

export const recordAddress = (db: Db, row: Row<'depositAddresses'>) =>
  db
    .insertInto('depositAddresses')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .execute();

const selectAddresses = (db: Db, chain: Chain) =>
  db.selectFrom('depositAddresses').select(['address', 'userId']).where('chain', '=', chain);

export const findAddress = async (db: Db, userId: string, chain: Chain) =>
  (
    await selectAddresses(db, chain)
      .where('userId', '=', userId)
      .orderBy('address')
      .executeTakeFirst()
  )?.address;

export const findOwner = async (db: Db, chain: Chain, address: string) =>
  (await selectAddresses(db, chain).where('address', '=', address).executeTakeFirst())?.userId;

export const findIndexesWithoutAddress = (db: Db, chain: Chain) =>
  db
    .selectFrom('depositIndexes as indexes')
    .leftJoin('depositAddresses as addresses', join =>
      join.onRef('addresses.userId', '=', 'indexes.userId').on('addresses.chain', '=', chain),
    )
    .select(['indexes.userId', 'indexes.index'])
    .where('addresses.address', 'is', null)
    .execute();

export const findDeposit = (db: Db, chain: Chain, txid: string) =>
  db
    .selectFrom('chainDeposits')
    .selectAll()
    .where('chain', '=', chain)
    .where('txid', '=', txid)
    .executeTakeFirst();

/** Returns undefined if the txid has already been used. */
export const insertDeposit = (tx: Db, row: Row<'chainDeposits'>) =>
  tx
    .insertInto('chainDeposits')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .returning('txid')
    .executeTakeFirst();
