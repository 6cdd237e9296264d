import type { Route } from './http/route';
import { activityRoutes } from './activity.routes';
import { authRoutes } from './auth.routes';
import { bankRoutes } from './bank.routes';
import { kycRoutes } from './kyc.routes';
import { lendingRoutes } from './lending.routes';
import { marketplaceRoutes } from './marketplace.routes';
import { notificationsRoutes } from './notifications.routes';
import { payeesRoutes } from './payees.routes';
import { reviewRoutes } from './review.routes';
import { sandboxRoutes } from './sandbox.routes';
import { serviceRoutes } from './service.routes';
import { tradeRoutes } from './trade.routes';
import { transfersRoutes } from './transfers.routes';
import { walletsRoutes } from './wallets.routes';

export const ROUTES: Route[] = [
  ...serviceRoutes,
  ...authRoutes,
  ...kycRoutes,
  ...walletsRoutes,
  ...notificationsRoutes,
  ...transfersRoutes,
  ...payeesRoutes,
  ...bankRoutes,
  ...marketplaceRoutes,
  ...lendingRoutes,
  ...tradeRoutes,
  ...activityRoutes,
  ...reviewRoutes,
  ...sandboxRoutes,
];
