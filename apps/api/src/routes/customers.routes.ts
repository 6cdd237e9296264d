import { customersApi } from '@florin/contract';
import { viewCustomer, viewTransaction } from '#service/customers/customer-page.service';
import { searchCustomers } from '#service/customers/search.service';
import { clearMatch, listMatches } from '#service/review/matches.service';
import { liftRestriction, restrictCustomer } from '#service/review/restricting.service';
import { route } from './http/route';

export const customersRoutes = [
  route(customersApi.search, ({ context, caller, query }) =>
    searchCustomers(context, caller.id, query),
  ),
  route(customersApi.get, ({ context, caller, params, query }) =>
    viewCustomer(context, caller.id, params.id, query),
  ),
  route(customersApi.transaction, ({ context, caller, params }) =>
    viewTransaction(context, caller.id, params.id),
  ),
  route(customersApi.restrict, ({ context, caller, params, body: { note } }) =>
    restrictCustomer(context, { reviewerId: caller.id, customerId: params.id, note }),
  ),
  route(customersApi.lift, ({ context, caller, params, body: { note, version } }) =>
    liftRestriction(context, { reviewerId: caller.id, customerId: params.id, note, version }),
  ),
  route(customersApi.matches, ({ context, caller, query }) =>
    listMatches(context, caller.id, query),
  ),
  route(customersApi.clearMatch, ({ context, caller, params, body }) =>
    clearMatch(context, caller.id, params.id, body.note),
  ),
];
