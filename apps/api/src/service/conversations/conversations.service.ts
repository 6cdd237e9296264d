import type { Db } from '@florin/database';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { findMessages, insertMessage } from './conversations.repository';

// What a customer and the reviewers write to each other about a flagged payment or a support case.
// Whoever adds a message holds the lock of that payment or case.

export { findMessages, selectLastAuthor, selectMessageCount } from './conversations.repository';

const MAX_MESSAGES = 100;

export async function addCustomerMessage(
  { clock }: Context,
  tx: Db,
  caseId: string,
  text: string,
): Promise<Outcome> {
  if ((await findMessages(tx, caseId)).length >= MAX_MESSAGES)
    return refuse('limit_exceeded', 'This conversation is full.');
  await insertMessage(tx, {
    caseId,
    author: 'customer',
    text: text.trim(),
    createdAt: clock.now(),
  });
  return ok();
}

/** It has no limit, so that a full conversation can still be given its final answer. */
export const addReviewerMessage = ({ clock }: Context, tx: Db, caseId: string, text: string) =>
  insertMessage(tx, { caseId, author: 'reviewer', text: text.trim(), createdAt: clock.now() });
