import { Clock } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { orThrow } from '#lib/refusal';
import { inTransaction } from '#lib/database/transaction';
import { LedgerBatch } from '#service/ledger/ledger-batch';
import { credit, debit, creditHouse, debitHouse, type EntryDetails } from '#service/ledger/legs';

/** Pence in, or out if negative. */
export type Movement = Partial<EntryDetails> & { pence: bigint };

/** Posts to a GBP wallet at one exact instant, which may not be before the ledger's last entry. */
export async function postAt(
  context: Context,
  userId: string,
  at: string | Date,
  movements: Movement[],
) {
  const clock = Object.assign(new Clock(), { now: () => new Date(at) });
  const postings = movements.map(({ pence, ...line }) => {
    const money = { asset: 'GBP', amount: pence < 0n ? -pence : pence } as const;
    return pence > 0n
      ? [debitHouse('clearing', money), credit(userId, money, { type: 'deposit', ...line })]
      : [
          debit(userId, money, { type: 'card_spend', ...line }),
          creditHouse('clearing', money),
          creditHouse('fees', { ...money, amount: line.fee ?? 0n }),
        ];
  });
  await inTransaction(context.db, async tx => {
    const accounts = postings.flat().map(leg => leg.account);
    const books = await LedgerBatch.open({ ...context, clock }, tx, accounts);
    for (const legs of postings) orThrow(books.post(legs));
    await books.save();
  });
}
