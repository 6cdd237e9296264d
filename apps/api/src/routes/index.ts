import type { Route } from './http/route';
import { accountRoutes } from './account.routes';
import { activityRoutes } from './activity.routes';
import { authRoutes } from './auth.routes';
import { bankRoutes } from './bank.routes';
import { booksRoutes } from './books.routes';
import { catalogueRoutes } from './catalogue.routes';
import { customersRoutes } from './customers.routes';
import { kycRoutes } from './kyc.routes';
import { lendingRoutes } from './lending.routes';
import { marketplaceRoutes } from './marketplace.routes';
import { notificationsRoutes } from './notifications.routes';
import { payeesRoutes } from './payees.routes';
import { pricesRoutes } from './prices.routes';
import { requestsRoutes } from './requests.routes';
import { reviewRoutes } from './review.routes';
import { sandboxRoutes } from './sandbox.routes';
import { serviceRoutes } from './service.routes';
import { supportRoutes } from './support.routes';
import { tradeRoutes } from './trade.routes';
import { transfersRoutes } from './transfers.routes';
import { walletsRoutes } from './wallets.routes';

export const ROUTES: Route[] = [
  ...serviceRoutes,
  ...authRoutes,
  ...kycRoutes,
  ...accountRoutes,
  ...walletsRoutes,
  ...notificationsRoutes,
  ...transfersRoutes,
  ...payeesRoutes,
  ...requestsRoutes,
  ...bankRoutes,
  ...booksRoutes,
  ...marketplaceRoutes,
  ...catalogueRoutes,
  ...lendingRoutes,
  ...pricesRoutes,
  ...tradeRoutes,
  ...activityRoutes,
  ...reviewRoutes,
  ...supportRoutes,
  ...customersRoutes,
  ...sandboxRoutes,
];
