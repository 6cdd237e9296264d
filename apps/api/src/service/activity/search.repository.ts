import type { Db } from '@florin/database';
import { sql, type RawBuilder } from 'kysely';
import { matchWords } from '#lib/database/text-search';
import { IS_FROM_BLOCKED } from './customer-entries';
import type { AmountRange, Kind, Search, Term } from './search';

/** The condition on this customer's entries. */
export async function matchSearch(db: Db, userId: string, search: Search) {
  const named = search.id && (await matchId(db, userId, search.id));
  if (named) return named;
  // A hidden reference finds nothing. That is tested last, so only for the rows that match.
  return sql`case when ${matchAll(sql`concat(counterparty, ' ', reference)`, search)}
    then not ${IS_FROM_BLOCKED} or ${matchAll(sql`counterparty`, search)} else false end`;
}

const matchAll = (text: RawBuilder<unknown>, { words, terms }: Search) =>
  sql.join([...terms.map(term => matchTerm(text, term)), matchWords(text, words)], sql` and `);

/** A payer's Receipt ID also finds their payment in the payee's log. */
async function matchId(db: Db, userId: string, id: string) {
  const entry = await db
    .selectFrom('entries')
    .select(['userId', 'createdAt', 'transferId'])
    .where('id', '=', id)
    .executeTakeFirst();
  // The time leads the index straight to the entry, however long the history is.
  if (entry?.userId === userId) return sql`created_at = ${entry.createdAt} and id = ${id}`;
  const transfer = await db
    .selectFrom('transfers')
    .select('id')
    .where('id', '=', entry?.transferId ?? id)
    .where(eb => eb.or([eb('senderId', '=', userId), eb('recipientId', '=', userId)]))
    .executeTakeFirst();
  return transfer && sql`transfer_id = ${transfer.id}`;
}

const matchTerm = (text: RawBuilder<unknown>, { word, amounts, kinds }: Term) =>
  sql`(${sql.join(
    [...kinds.map(matchKind), ...amounts.map(matchAmount), matchWords(text, [word])],
    sql` or `,
  )})`;

const matchAmount = ({ least, most, assets }: AmountRange) => sql`(
  asset = any(${assets}) and (abs(change) between ${least} and ${most}
    or (fee > 0 and abs(change + fee) between ${least} and ${most})))`;

function matchKind(kind: Kind) {
  if (kind === 'fee') return sql`fee > 0`;
  if (kind === 'refund') return sql`(type = 'deposit' and transfer_id is not null)`;
  if (kind === 'deposit') return sql`(type = 'deposit' and transfer_id is null)`;
  return sql`type = ${kind}`;
}
