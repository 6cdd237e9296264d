import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { BankAccount } from './bank';
import { Amount, AssetCode, Day, Id, Instant, Page, PageQuery, nullable, oneOf } from './shapes';
import { TRANSACTION_TYPES, TransactionStatus } from './wallets';

export const MAX_SEARCH_LENGTH = 140;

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

export const activityApi = {
  list: endpoint({
    method: 'GET',
    path: '/transactions',
    summary: 'What has moved in your wallets, newest first',
    query: PageQuery(ActivityFilter.properties),
    response: Page(Transaction),
  }),
  export: endpoint({
    method: 'GET',
    path: '/transactions/export',
    summary: 'Every transaction that passes the filter, as CSV',
    query: ActivityFilter,
    produces: ['text/csv'],
  }),
  statement: endpoint({
    method: 'GET',
    path: '/statements',
    access: 'verified',
    summary: "A bank account's statement for one month: a PDF, or HTML under Accept: text/html",
    query: Type.Object({
      month: Type.String({
        pattern: '^[12]\\d{3}-(0[1-9]|1[0-2])$',
        description: 'a month, written YYYY-MM',
      }),
      currency: Type.Optional(BankAccount.properties.currency),
    }),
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
