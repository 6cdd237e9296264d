import { Type, type Static } from '@sinclair/typebox';
import { Handle, Role, User } from './accounts';
import { endpoint } from './endpoint';
import { KycDetails } from './kyc';
import { Amount, AssetCode, Instant, TransactionResult, NonBlankText, oneOf } from './shapes';

const TEN_YEARS = 10 * 366 * 86_400;

export const NewCustomer = Type.Partial(
  Type.Object({
    handle: Handle,
    legalName: KycDetails.properties.legalName,
    country: KycDetails.properties.country,
    role: Role,
    balances: Type.Record(Type.String(), Amount),
  }),
);
export type NewCustomer = Static<typeof NewCustomer>;

export const Fault = Type.Object({
  route: NonBlankText(200),
  mode: oneOf(['delay', 'fail_before', 'fail_after', 'quote_expired']),
  times: Type.Optional(Type.Integer({ minimum: 0, maximum: 1000 })),
  delayMs: Type.Optional(Type.Integer({ minimum: 0, maximum: 60_000 })),
});
export type Fault = Static<typeof Fault>;

export const sandboxApi = {
  addCustomer: endpoint({
    method: 'POST',
    path: '/sandbox/customers',
    access: 'sandboxKey',
    summary: 'Make a verified user',
    body: NewCustomer,
    response: Type.Object({
      token: Type.String(),
      user: User,
      email: Type.String(),
      password: Type.String(),
      pin: Type.String(),
      deviceKey: Type.String(),
    }),
  }),
  deposit: endpoint({
    method: 'POST',
    path: '/sandbox/deposits',
    access: 'verified',
    money: true,
    summary: 'Add play money',
    body: Type.Object({ asset: AssetCode, amount: Amount }),
    response: TransactionResult,
  }),
  advanceClock: endpoint({
    method: 'POST',
    path: '/sandbox/clock',
    access: 'sandboxKey',
    summary: 'Move the clock on and run the work that fell due',
    body: Type.Object({ advanceSeconds: Type.Integer({ minimum: 0, maximum: TEN_YEARS }) }),
    response: Type.Object({ now: Instant }),
  }),
  holdPrice: endpoint({
    method: 'PUT',
    path: '/sandbox/prices/:asset',
    access: 'sandboxKey',
    summary: 'Hold a price, and check loans against it',
    params: Type.Object({ asset: AssetCode }),
    body: Type.Object({ gbp: Amount }),
    response: Type.Object({ asset: AssetCode, gbp: Type.String() }),
  }),
  addFault: endpoint({
    method: 'POST',
    path: '/sandbox/faults',
    access: 'sandboxKey',
    summary: 'Make the next calls to a route, such as "POST /transfers", go wrong',
    body: Fault,
  }),
};
