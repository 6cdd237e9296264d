import type { Db } from '@florin/database';
import type { Context } from '#lib/context';
import type { AccountRef } from './accounts';
import { Books } from './books';
import { findAccounts } from './ledger.repository';
import type { Leg } from './legs';

/** Posts one set of legs inside the caller's transaction. For many at once, use `Books`. */
export async function post(context: Context, tx: Db, legs: readonly Leg[]) {
  const books = await Books.open(
    context,
    tx,
    legs.map(leg => leg.account),
  );
  const posted = books.post(legs);
  await books.save();
  return posted;
}

/** A balance to show or preview. It takes no lock, so nothing may be decided on it. */
export async function readBalance(db: Db, { ownerId, kind, asset }: AccountRef) {
  const accounts = await findAccounts(db, ownerId, kind);
  return accounts.find(account => account.asset === asset)?.balance ?? 0n;
}
