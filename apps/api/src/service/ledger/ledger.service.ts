import type { Db } from '@florin/database';
import type { Context } from '#lib/context';
import { orThrow } from '#lib/refusal';
import type { AccountRef } from './accounts';
import { LedgerBatch } from './ledger-batch';
import { findAccounts } from './ledger.repository';
import type { Leg } from './legs';

export { accountWrites, findAccounts } from './ledger.repository';

/** Posts one set of legs inside the caller's transaction. For many at once, use `LedgerBatch`. */
export async function post(context: Context, tx: Db, legs: readonly Leg[]) {
  const ledger = await LedgerBatch.open(
    context,
    tx,
    legs.map(leg => leg.account),
  );
  const posted = ledger.post(legs);
  await ledger.save();
  return posted;
}

/** Makes many postings under one set of locks. It is for money already set aside, so a refusal throws. */
export async function postAll(context: Context, tx: Db, postings: Leg[][]) {
  const accounts = postings.flat().map(leg => leg.account);
  const ledger = await LedgerBatch.open(context, tx, accounts);
  for (const legs of postings) orThrow(ledger.post(legs));
  await ledger.save();
}

/** A balance to show or preview. It takes no lock, so nothing may be decided on it. */
export async function readBalance(db: Db, { ownerId, kind, asset }: AccountRef) {
  const accounts = await findAccounts(db, ownerId, kind);
  return accounts.find(account => account.asset === asset)?.balance ?? 0n;
}
