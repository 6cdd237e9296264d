import type { Db } from '@florin/database';
import type { Context } from '#lib/context';
import { orThrow } from '#lib/refusal';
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

/** Posts many under one set of locks. Their money is set aside, so a refusal is a fault. */
export async function postAll(context: Context, tx: Db, postings: Leg[][]) {
  const accounts = postings.flat().map(leg => leg.account);
  const books = await Books.open(context, tx, accounts);
  for (const legs of postings) orThrow(books.post(legs));
  await books.save();
}

/** A balance to show or preview. It takes no lock, so nothing may be decided on it. */
export async function readBalance(db: Db, { ownerId, kind, asset }: AccountRef) {
  const accounts = await findAccounts(db, ownerId, kind);
  return accounts.find(account => account.asset === asset)?.balance ?? 0n;
}
