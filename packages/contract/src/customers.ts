import { Type, type Static } from '@sinclair/typebox';
import { DeviceSession, User } from './accounts';
import { Transaction } from './activity';
import { BankAccount } from './bank-accounts';
import { endpoint } from './endpoint';
import { MAX_NOTE_LENGTH, MAX_QUEUE_SEARCH_LENGTH, ScreeningMatch } from './review';
import { LogEntry } from './review-log';
import {
  Amount,
  AssetCode,
  ById,
  Id,
  Instant,
  NonBlankText,
  Page,
  PageQuery,
  nullable,
  oneOf,
} from './shapes';
import { TimelineStep } from './transfers';

export const Customer = Type.Object({
  ...User.properties,
  restricted: Type.Boolean(),
  closed: Type.Boolean(),
});
export type Customer = Static<typeof Customer>;

const FoundCustomer = Type.Object({
  ...Customer.properties,
  transactionId: nullable({ ...Id, description: 'The transaction whose id was searched for' }),
});
export type FoundCustomer = Static<typeof FoundCustomer>;

const CustomerMatch = Type.Object({
  id: Id,
  userId: Id,
  handle: Type.String(),
  legalName: Type.String(),
  ...ScreeningMatch.properties,
  dueAt: Instant,
  overdue: Type.Boolean(),
});
export type CustomerMatch = Static<typeof CustomerMatch>;

const CustomerCase = Type.Object({
  id: Id,
  kind: oneOf(['kyc', 'transfer', 'report', 'match']),
  subject: Type.String({
    description: 'The payee, the listed name, or the kind of check or report',
  }),
  open: Type.Boolean(),
  openedAt: Instant,
});
export type CustomerCase = Static<typeof CustomerCase>;

/** It has no running balance, from which a payment that is hidden could be worked out. */
const CustomerTransaction = Type.Object({
  ...Type.Omit(Transaction, ['balanceAfter']).properties,
  timeline: Type.Array(TimelineStep),
  payee: nullable(Type.String({ description: 'The handle or bank details that were paid' })),
  failureReason: nullable(Type.String()),
  caseId: nullable({ ...Id, description: 'Set if the payment was flagged' }),
});
export type CustomerTransaction = Static<typeof CustomerTransaction>;

const CustomerPage = Type.Object({
  customer: Customer,
  restriction: nullable(LogEntry),
  matches: Type.Array(CustomerMatch),
  balances: Type.Array(Type.Object({ asset: AssetCode, balance: Amount })),
  bankAccounts: Type.Array(BankAccount),
  cases: Type.Array(CustomerCase),
  devices: Type.Array(DeviceSession),
  ...Page(CustomerTransaction).properties,
});
export type CustomerPage = Static<typeof CustomerPage>;

const Search = PageQuery({ q: Type.Optional(Type.String({ maxLength: MAX_QUEUE_SEARCH_LENGTH })) });
export type CustomerQuery = Static<typeof Search>;

const Note = { note: NonBlankText(MAX_NOTE_LENGTH) };
const reading = { method: 'GET', access: 'reviewer' } as const;
const acting = { method: 'POST', access: 'reviewer', params: ById, response: LogEntry } as const;

export const customersApi = {
  search: endpoint({
    ...reading,
    path: '/admin/customers',
    work: 'search',
    summary: 'Customers, by name, handle, email, bank details or any id that they can see',
    query: Search,
    response: Page(FoundCustomer),
  }),
  get: endpoint({
    ...reading,
    path: '/admin/customers/:id',
    summary: 'A customer, with a page of their transactions. Each view is logged',
    params: ById,
    query: PageQuery({}),
    response: CustomerPage,
  }),
  transaction: endpoint({
    ...reading,
    path: '/admin/transactions/:id',
    summary: 'A customer’s transaction and its timeline, by its Receipt ID. Each view is logged',
    params: ById,
    response: Type.Object({ customer: Customer, transaction: CustomerTransaction }),
  }),
  restrict: endpoint({
    ...acting,
    path: '/admin/customers/:id/restrict',
    summary: 'Stop money leaving an account, and put its unsent payments in review',
    body: Type.Object(Note),
  }),
  lift: endpoint({
    ...acting,
    path: '/admin/customers/:id/lift',
    summary: 'End a restriction',
    body: Type.Object({
      ...Note,
      version: Type.Optional(
        Type.String({ maxLength: 20, description: 'The id of the `restriction` that was shown' }),
      ),
    }),
  }),
  matches: endpoint({
    ...reading,
    path: '/admin/customer-matches',
    summary: 'Customers whose names match a new sanctions list, oldest first',
    query: PageQuery({}),
    response: Page(CustomerMatch),
  }),
  clearMatch: endpoint({
    ...acting,
    path: '/admin/customer-matches/:id/clear',
    summary: 'Record that the customer is not the listed person',
    body: Type.Object(Note),
  }),
};
