import type { Db } from '@florin/database';
import type { CryptoAsset } from '@florin/money';

/** Asks before it inserts, since a skipped insert would leave a gap that wallets stop scanning at. */
export async function claimIndex(tx: Db, userId: string) {
  const known = await tx
    .selectFrom('depositIndexes')
    .select('index')
    .where('userId', '=', userId)
    .executeTakeFirst();
  const insert = tx.insertInto('depositIndexes').values({ userId }).returning('index');
  return (known ?? (await insert.executeTakeFirstOrThrow())).index;
}

export const saveAddress = (tx: Db, userId: string, asset: CryptoAsset, depositAddress: string) =>
  tx
    .updateTable('accounts')
    .set({ depositAddress })
    .where('ownerId', '=', userId)
    .where('kind', '=', 'wallet')
    .where('asset', '=', asset)
    .execute();
