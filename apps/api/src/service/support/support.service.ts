import type { NewSupportCase, SupportCase, SupportCaseQuery } from '@florin/contract';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { countRowsToRead, readCursor, toPage } from '#lib/database/paging';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { addCustomerMessage, findMessages } from '#service/conversations/conversations.service';
import { summariseSupportCase } from './case-view';
import { calculateDeadline } from './deadline';
import {
  findOpenCases,
  findOwnCases,
  findOwnTransaction,
  findSupportCase,
  insertSupportCase,
  type OwnTransaction,
} from './support.repository';

// What a customer does with their reports, questions and complaints. Whoever opens or changes a
// case holds its customer's lock, which closing the account and reimbursing them also take.

const MAX_OPEN_CASES = 100;

export async function readSupportCase(
  { clock }: Context,
  db: Db,
  userId: string,
  id: string,
): Promise<Outcome<SupportCase>> {
  const row = await findSupportCase(db, id);
  if (row?.userId !== userId) return notFound('case');
  return ok({ ...summariseSupportCase(row, clock.now()), messages: await findMessages(db, id) });
}

export const listSupportCases = (
  { db, clock }: Context,
  userId: string,
  { transactionId, cursor, limit }: SupportCaseQuery,
) =>
  readCursor(cursor, ['time', 'id']).asyncMap(async before =>
    toPage(
      await findOwnCases(db, { userId, transactionId, before }, countRowsToRead(limit)),
      limit,
      row => [row.createdAt, row.id],
      row => summariseSupportCase(row, clock.now()),
    ),
  );

/** A page of cases with their conversations, for the customer's data export. */
export const listCasesInFull = (context: Context, userId: string, query: SupportCaseQuery) =>
  listSupportCases(context, userId, query).map(async ({ items, nextCursor }) => {
    const cases: SupportCase[] = [];
    for (const item of items)
      cases.push({ ...item, messages: await findMessages(context.db, item.id) });
    return { items: cases, nextCursor };
  });

/** Reporting a problem again adds to its open case, which keeps its earlier deadline. */
export const openSupportCase = (
  context: Context,
  userId: string,
  { kind, text, transactionId }: NewSupportCase,
) =>
  inTransaction(context.db, async (tx): Promise<Outcome<SupportCase>> => {
    await lockUsers(tx, [userId]);
    const about = transactionId ? await findOwnTransaction(tx, userId, transactionId) : undefined;
    if (transactionId && !about) return notFound('transaction');

    const open = await findOpenCases(tx, userId);
    const same = about && open.find(each => each.kind === kind && each.transactionId === about.id);
    if (same) return addMessage(context, tx, userId, same.id, text);
    if (open.length >= MAX_OPEN_CASES)
      return refuse('limit_exceeded', 'You have too many open cases. Write in one of them.');

    const [id, createdAt] = [newId(), context.clock.now()];
    await insertSupportCase(tx, {
      id,
      userId,
      kind,
      createdAt,
      dueAt: calculateDeadline(kind, createdAt),
      ...(about && { transactionId: about.id, ...identifyOtherParty(about) }),
    });
    return addMessage(context, tx, userId, id, text);
  });

/** A merchant or a direct debit's originator is known only by name. */
function identifyOtherParty({ type, counterparty, payeeKey, ...payment }: OwnTransaction) {
  const isPaidOut = type === 'p2p_out' || type === 'card_spend';
  return {
    payeeKey: isPaidOut ? (payeeKey ?? (counterparty && `name:${counterparty}`)) : null,
    otherPartyId: type === 'p2p_in' ? payment.senderId : payment.recipientId,
  };
}

export const writeToDesk = (context: Context, userId: string, id: string, text: string) =>
  inTransaction(context.db, async (tx): Promise<Outcome<SupportCase>> => {
    await lockUsers(tx, [userId]);
    const row = await findSupportCase(tx, id);
    if (row?.userId !== userId) return notFound('case');
    if (row.decidedAt)
      return refuse('already_decided', 'This case is closed. You can open another in Help.');
    return addMessage(context, tx, userId, id, text);
  });

async function addMessage(context: Context, tx: Db, userId: string, id: string, text: string) {
  const added = await addCustomerMessage(context, tx, id, text);
  return added.isErr() ? err(added.error) : readSupportCase(context, tx, userId, id);
}
