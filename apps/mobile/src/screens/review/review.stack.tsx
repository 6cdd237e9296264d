import type { ReviewParams } from '@/navigation/params/review';
import type { AreaStack } from '@/navigation/routes';
import { BooksScreen } from './books.screen';
import { CheckScreen } from './check.screen';
import { LogScreen } from './log.screen';
import { SenderScreen } from './sender.screen';
import { TransferScreen } from './transfer.screen';

const access = 'reviewer';

export const reviewStack: AreaStack<ReviewParams> = {
  ReviewCheck: { component: CheckScreen, link: 'review/identity/:id', access },
  ReviewTransfer: { component: TransferScreen, link: 'review/payments/:id', access },
  ReviewSender: { component: SenderScreen, link: 'review/senders/:userId', access },
  ReviewLog: { component: LogScreen, link: 'review/log', access },
  ReviewBooks: { component: BooksScreen, link: 'review/books', access },
};
