import type { ReviewParams } from '@/navigation/params/review';
import type { AreaRoutes } from '@/navigation/routes';
import { BooksScreen } from '@/screens/books/books.screen';
import { CorrectionScreen } from '@/screens/books/correction.screen';
import { CorrectionsScreen } from '@/screens/books/corrections.screen';
import { PayOutFeesScreen } from '@/screens/books/pay-out-fees.screen';
import { ReverseCreditScreen } from '@/screens/books/reverse-credit.screen';
import { SignOffsScreen } from '@/screens/books/sign-offs.screen';
import { CheckScreen } from './check.screen';
import { HeldPricesScreen } from './held-prices.screen';
import { LogScreen } from './log.screen';
import { SenderScreen } from './sender.screen';
import { TransferScreen } from './transfer.screen';

const access = 'reviewer';

export const reviewRoutes: AreaRoutes<ReviewParams> = {
  ReviewCheck: { component: CheckScreen, link: 'review/identity/:id', access },
  ReviewTransfer: { component: TransferScreen, link: 'review/payments/:id', access },
  ReviewSender: { component: SenderScreen, link: 'review/senders/:userId', access },
  ReviewLog: { component: LogScreen, link: 'review/log', access },
  ReviewPrices: { component: HeldPricesScreen, link: 'review/prices', access },
  ReviewBooks: { component: BooksScreen, link: 'review/books', access },
  ReviewSignOffs: { component: SignOffsScreen, link: 'review/books/days', access },
  ReviewCorrections: { component: CorrectionsScreen, link: 'review/corrections', access },
  ReviewCorrection: { component: CorrectionScreen, link: 'review/corrections/:id', access },
  ReverseCredit: { component: ReverseCreditScreen, link: 'review/reverse-credit', access },
  PayOutFees: { component: PayOutFeesScreen, link: 'review/pay-out-fees', access },
};
