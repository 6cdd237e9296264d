import { Type, type Static } from '@sinclair/typebox';
import { AccountCurrency } from './bank-accounts';
import { endpoint } from './endpoint';
import {
  Amount,
  AssetCode,
  ById,
  Day,
  Id,
  Instant,
  Page,
  PageQuery,
  nullable,
  oneOf,
} from './shapes';
import { To, ToFields } from './transfers';

const Reference = Type.Optional(Type.String({ maxLength: 1000 }));

const Version = Type.Integer({ description: 'Goes up with each run or change' });

export const MAX_YEARS_AHEAD = 5;
export const FREQUENCIES = ['once', 'weekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

// An answer stored for its idempotency key may lack the fields that have a default.
export const StandingOrder = Type.Object({
  id: Id,
  bankAccountId: nullable(Id),
  payee: Type.String(),
  to: To,
  amount: Amount,
  fee: Type.String({ ...Amount, description: 'On top of each payment' }),
  currency: AssetCode,
  recipientCurrency: {
    ...nullable(AssetCode),
    description: 'Set if each payment is converted, at the rate on its day',
    default: null,
  },
  reference: Type.String(),
  frequency: oneOf(FREQUENCIES),
  nextDate: Day,
  status: oneOf(['active', 'cancelled', 'finished']),
  isRetrying: Type.Boolean({
    description: 'Today’s payment could not be made yet, and is tried until the day ends',
    default: false,
  }),
  version: { ...Version, default: 1 },
  lastProblem: nullable(Type.String({ description: 'Why the latest payment was not made' })),
});
export type StandingOrder = Static<typeof StandingOrder>;

const UpcomingPayment = Type.Object({
  ...StandingOrder.properties,
  shortfall: nullable({
    ...Amount,
    description: 'What the wallet lacks, with fees and earlier orders, if due today or tomorrow',
  }),
});
export type UpcomingPayment = Static<typeof UpcomingPayment>;

export const NewStandingOrder = Type.Object({
  currency: Type.Optional(AssetCode),
  bankAccountId: Type.Optional({ ...Id, description: 'In place of `currency`' }),
  recipientCurrency: Type.Optional(AssetCode),
  to: ToFields,
  amount: Amount,
  reference: Reference,
  frequency: oneOf(FREQUENCIES),
  nextDate: Type.Optional(
    Type.String({ ...Day, description: 'The first payment, in London. Today unless given' }),
  ),
});
export type NewStandingOrder = Static<typeof NewStandingOrder>;

export const standingOrdersApi = {
  list: endpoint({
    method: 'GET',
    path: '/standing-orders',
    access: 'verified',
    summary: 'Standing orders',
    query: PageQuery({ bankAccountId: Type.Optional(Id), currency: Type.Optional(AssetCode) }),
    response: Page(StandingOrder),
  }),
  upcoming: endpoint({
    method: 'GET',
    path: '/upcoming-payments',
    access: 'verified',
    summary: 'The next payment of every active standing order, soonest first',
    response: Page(UpcomingPayment),
  }),
  preview: endpoint({
    method: 'POST',
    path: '/standing-orders/preview',
    repeatable: true,
    access: 'verified',
    summary: 'Check a standing order, and what each payment would cost',
    body: NewStandingOrder,
    response: Type.Pick(StandingOrder, ['payee', 'amount', 'fee', 'currency', 'nextDate']),
  }),
  create: endpoint({
    method: 'POST',
    path: '/standing-orders',
    access: 'verified',
    money: true,
    confirm: true,
    summary: 'Pay someone on a date, or every week or month',
    body: NewStandingOrder,
    response: StandingOrder,
  }),
  changeAmount: endpoint({
    method: 'PUT',
    path: '/standing-orders/:id/amount',
    access: 'verified',
    confirm: true,
    summary: 'Change the amount of every payment that an order has yet to make',
    params: ById,
    body: Type.Object({ amount: Amount, version: Version }),
    response: StandingOrder,
  }),
  skip: endpoint({
    method: 'POST',
    path: '/standing-orders/:id/skip',
    access: 'verified',
    summary: 'Leave out the next payment of a standing order',
    params: ById,
    body: Type.Object({ version: Version }),
    response: StandingOrder,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/standing-orders/:id/cancel',
    access: 'verified',
    summary: 'Stop a standing order',
    params: ById,
    response: StandingOrder,
  }),
};

export const DirectDebit = Type.Object({
  id: Id,
  bankAccountId: Id,
  originator: Type.String(),
  reference: Type.String(),
  status: oneOf(['active', 'cancelled']),
  currency: AccountCurrency,
  lastCollection: nullable(Type.Object({ amount: Amount, at: Instant })),
});
export type DirectDebit = Static<typeof DirectDebit>;

export const directDebitsApi = {
  list: endpoint({
    method: 'GET',
    path: '/direct-debits',
    access: 'verified',
    feature: 'directDebits',
    summary: 'Direct debits',
    query: PageQuery({ bankAccountId: Type.Optional(Id) }),
    response: Page(DirectDebit),
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/direct-debits/:id/cancel',
    access: 'verified',
    feature: 'directDebits',
    summary: 'Refuse every further collection',
    params: ById,
    response: DirectDebit,
  }),
};
