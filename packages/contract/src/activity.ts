import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { Amount, AssetCode, Day, Id, Instant, Page, PageQuery, nullable, oneOf } from './shapes';
import { TRANSACTION_TYPES, TransactionStatus } from './wallets';

export const MAX_SEARCH_LENGTH = 140;

/** A transaction's status, with `failed` split into undone, failed and returned. */
const TransactionOutcome = oneOf([
  'completed',
  'pending',
  'flagged',
  'undone',
  'failed',
  'returned',
  'rejected',
]);
export type TransactionOutcome = Static<typeof TransactionOutcome>;

export const Transaction = Type.Object({
  id: Id,
  userId: Id,
  walletId: Id,
  asset: AssetCode,
  type: oneOf(TRANSACTION_TYPES),
  amount: { ...Amount, description: 'Negative for money out. It leaves out the fee' },
  fee: Amount,
  balanceAfter: Amount,
  counterparty: nullable(Type.String()),
  reference: nullable(Type.String()),
  rate: nullable(Type.String()),
  status: TransactionStatus,
  outcome: TransactionOutcome,
  answerOwed: Type.Optional(
    Type.Boolean({ description: 'A reviewer is waiting for an answer about this payment' }),
  ),
  transferId: Type.Optional(Id),
  createdAt: Instant,
});
export type Transaction = Static<typeof Transaction>;

export const ActivityFilter = Type.Partial(
  Type.Object({
    type: { ...oneOf(TRANSACTION_TYPES), description: '`fee` lists the entries that bore one' },
    wallet: Type.String({ maxLength: 36, description: "A wallet's id, or its asset code" }),
    from: { ...Day, description: 'The first day' },
    to: { ...Day, description: 'The last day' },
    timeZone: Type.String({
      maxLength: 64,
      description: 'Of the days. Europe/London unless given',
    }),
    q: Type.String({ maxLength: MAX_SEARCH_LENGTH, description: 'A name, reference or amount' }),
  }),
);
export type ActivityFilter = Static<typeof ActivityFilter>;

/** One of `month`, `taxYear`, or `from` and `to`. Days are London's. */
const StatementQuery = Type.Partial(
  Type.Object({
    month: Type.String({
      pattern: '^[12]\\d{3}-(0[1-9]|1[0-2])$',
      description: 'a month, written YYYY-MM',
    }),
    taxYear: Type.String({
      pattern: '^[12]\\d{3}$',
      description: 'the year in which a UK tax year begins on 6 April, written YYYY',
    }),
    from: { ...Day, description: 'The first day' },
    to: { ...Day, description: 'The last day' },
    currency: { ...AssetCode, description: 'Needed unless exactly one bank account is open' },
  }),
);
export type StatementQuery = Static<typeof StatementQuery>;

export const activityApi = {
  list: endpoint({
    method: 'GET',
    path: '/transactions',
    work: 'search',
    summary: 'What has moved in your wallets, newest first',
    query: PageQuery(ActivityFilter.properties),
    response: Page(Transaction),
  }),
  export: endpoint({
    method: 'GET',
    path: '/transactions/export',
    work: 'export',
    summary: 'Every transaction that passes the filter, as CSV',
    query: ActivityFilter,
    produces: ['text/csv'],
  }),
  questions: endpoint({
    method: 'GET',
    path: '/transactions/questions',
    access: 'verified',
    summary: 'Your payments whose reviewer is waiting for an answer',
    response: Page(Type.Object({ transferId: Id, payeeName: Type.String() })),
  }),
  statement: endpoint({
    method: 'GET',
    path: '/statements',
    work: 'export',
    access: 'verified',
    summary: "A wallet's statement: a PDF, or HTML under Accept: text/html",
    query: StatementQuery,
    produces: ['application/pdf', 'text/html'],
  }),
  font: endpoint({
    method: 'GET',
    path: '/fonts/:weight',
    access: 'public',
    summary: 'The typeface of statements and receipt pages',
    params: Type.Object({ weight: oneOf(['medium', 'bold']) }),
    produces: ['font/ttf'],
  }),
};
