import { MAX_PAGE_SIZE } from '@florin/contract';
import type { Context } from '#lib/context';
import { findQuestionedPayments } from './questions.repository';

export const listQuestions = async ({ db }: Context, userId: string) => ({
  items: await findQuestionedPayments(db, userId, MAX_PAGE_SIZE),
  nextCursor: null,
});
