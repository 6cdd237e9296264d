import type { AreaParams, AreaRoutes } from '@/navigation/routes';
import { accountRoutes } from './account/account.stack';
import { activityRoutes } from './activity/activity.stack';
import { bankRoutes } from './bank/bank.stack';
import { catalogueRoutes } from './catalogue/catalogue.stack';
import { customersRoutes } from './customers/customers.stack';
import { homeRoutes } from './home/home.stack';
import { lendingRoutes } from './lending/lending.stack';
import { marketplaceRoutes } from './marketplace/marketplace.stack';
import { requestsRoutes } from './requests/requests.stack';
import { reviewRoutes } from './review/review.stack';
import { sendRoutes } from './send/send.stack';
import { supportRoutes } from './support/support.stack';
import { tradeRoutes } from './trade/trade.stack';

/** Every screen that opens over the tabs. */
export const ROUTES: AreaRoutes<AreaParams> = {
  ...accountRoutes,
  ...activityRoutes,
  ...bankRoutes,
  ...catalogueRoutes,
  ...customersRoutes,
  ...homeRoutes,
  ...lendingRoutes,
  ...marketplaceRoutes,
  ...requestsRoutes,
  ...reviewRoutes,
  ...sendRoutes,
  ...supportRoutes,
  ...tradeRoutes,
};
