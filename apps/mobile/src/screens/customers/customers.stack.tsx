import type { CustomersParams } from '@/navigation/params/customers';
import type { AreaRoutes } from '@/navigation/routes';
import { CustomerScreen } from './customer.screen';
import { MatchesScreen } from './matches.screen';
import { CustomerSearchScreen } from './search.screen';
import { TransactionScreen } from './transaction.screen';

const access = 'reviewer';

export const customersRoutes: AreaRoutes<CustomersParams> = {
  ReviewCustomers: { component: CustomerSearchScreen, link: 'review/customers', access },
  ReviewCustomer: { component: CustomerScreen, link: 'review/customers/:id', access },
  ReviewTransaction: { component: TransactionScreen, link: 'review/transactions/:id', access },
  ReviewMatches: { component: MatchesScreen, link: 'review/matches', access },
};
