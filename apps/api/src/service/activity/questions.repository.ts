import type { Db } from '@florin/database';
import { selectLastAuthor } from '#service/conversations/conversations.service';
import { IS_IN_REVIEW } from '#service/transfers/status';

/** The payments whose reviewer wrote last, longest waiting first. */
export const findQuestionedPayments = (db: Db, senderId: string, limit: number) =>
  db
    .selectFrom('transfers')
    .select(['id as transferId', 'payeeName'])
    .where('senderId', '=', senderId)
    .where(IS_IN_REVIEW)
    .where(selectLastAuthor('transfers.id'), '=', 'reviewer')
    .orderBy('reviewDueAt')
    .limit(limit)
    .execute();
