import { readRecipient } from '@florin/banking';
import type { Customer, CustomerQuery, FoundCustomer, Page } from '@florin/contract';
import type { Db } from '@florin/database';
import type { Context } from '#lib/context';
import { countRowsToRead, readCursor, toPage } from '#lib/database/paging';
import { cleanSearch, findSearchedId } from '#lib/database/text-search';
import type { Outcome } from '#lib/refusal';
import {
  findCustomers,
  findOwner,
  isUser,
  matchCustomer,
  type CustomerRow,
} from './search.repository';

const present = (row: CustomerRow): Customer => ({
  ...row,
  authSubject: row.id,
  email: row.closedEmail ?? row.email,
  recoveryCodeConfirmed: row.recoveryConfirmed,
  createdAt: row.createdAt.toISOString(),
});

export async function readCustomer(db: Db, userId: string) {
  const [row] = await findCustomers(db, isUser(userId), 1);
  if (!row) throw new Error(`There is no user ${userId}`);
  return present(row);
}

/** Bank details without their labels or spaces, or any other code without its punctuation. */
function readCode(text: string) {
  const to = readRecipient(text).unwrapOr(undefined)?.to;
  if (to && 'iban' in to) return to.iban;
  if (to && 'sortCode' in to) return to.sortCode + to.accountNumber;
  return text.replace(/[^\p{L}\p{N}]/gu, '');
}

export async function searchCustomers(
  { db }: Context,
  reviewerId: string,
  { q, limit, cursor }: CustomerQuery,
): Promise<Outcome<Page<FoundCustomer>>> {
  const text = cleanSearch(q);
  const id = findSearchedId(text);
  return readCursor(cursor, ['id']).asyncMap(async position => {
    const owner = id ? await findOwner(db, reviewerId, id) : undefined;
    const filter = owner
      ? isUser(owner.userId)
      : matchCustomer(text.match(/[^\s,<>]+/g) ?? [], readCode(text));
    const rows = await findCustomers(db, filter, countRowsToRead(limit), position?.[0]);
    const transactionId = owner?.transactionId ?? null;
    return toPage(
      rows,
      limit,
      row => [row.id],
      row => ({ ...present(row), transactionId }),
    );
  });
}
