import type { Db, Row } from '@florin/database';
import { sql } from 'kysely';

/** All FLN wherever it is: in wallets, held, pledged or taken as fees. */
export async function sumHoldings(db: Db) {
  const { total } = await db
    .selectFrom('accounts')
    .select(sql<bigint>`coalesce(sum(balance), 0)`.as('total'))
    .where('asset', '=', 'FLN')
    .where('kind', '<>', 'issuance')
    .executeTakeFirstOrThrow();
  return total;
}

/** One for each chain that the operator has used, the latest first. */
export const findContracts = (db: Db) =>
  db.selectFrom('tokenContracts').selectAll().orderBy('matchedAt', 'desc').execute();

export const saveContract = (db: Db, contract: Row<'tokenContracts'>) =>
  db
    .insertInto('tokenContracts')
    .values(contract)
    .onConflict(conflict => conflict.column('chainId').doUpdateSet(contract))
    .execute();
