import type { Db } from '@florin/database';

export const saveFraudPayee = (tx: Db, payeeKey: string, transferId: string) =>
  tx
    .insertInto('fraudPayees')
    .values({ payeeKey, transferId })
    .onConflict(conflict => conflict.column('payeeKey').doUpdateSet({ transferId }))
    .execute();

export const deleteFraudPayee = (tx: Db, payeeKey: string) =>
  tx.deleteFrom('fraudPayees').where('payeeKey', '=', payeeKey).execute();
