import type { AreaParams, AreaStack } from '@/navigation/routes';
import { activityStack } from './activity/activity.stack';
import { bankStack } from './bank/bank.stack';
import { catalogueStack } from './catalogue/catalogue.stack';
import { homeStack } from './home/home.stack';
import { lendingStack } from './lending/lending.stack';
import { marketplaceStack } from './marketplace/marketplace.stack';
import { reviewStack } from './review/review.stack';
import { sendStack } from './send/send.stack';
import { tradeStack } from './trade/trade.stack';

/** Every screen that opens over the tabs. */
export const ROUTES: AreaStack<AreaParams> = {
  ...activityStack,
  ...bankStack,
  ...catalogueStack,
  ...homeStack,
  ...lendingStack,
  ...marketplaceStack,
  ...reviewStack,
  ...sendStack,
  ...tradeStack,
};
