import type { Db } from '@florin/database';
import type { Context } from '#lib/context';
import { orThrow } from '#lib/refusal';
import { Books } from '#service/ledger/books';
import type { Leg } from '#service/ledger/legs';

/** Posts a job's batch under one set of locks. Its money is set aside, so a refusal is a fault. */
export async function postAll(context: Context, tx: Db, postings: Leg[][]) {
  const accounts = postings.flat().map(leg => leg.account);
  const books = await Books.open(context, tx, accounts);
  for (const legs of postings) orThrow(books.post(legs));
  await books.save();
}
