import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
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
    from: { ...Day, description: 'The first day, in London' },
    to: { ...Day, description: 'The last day, in London' },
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
};
