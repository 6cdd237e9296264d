import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { Amount, AssetCode, FiatCode, Id, Instant, nullable, oneOf } from './shapes';

export const Wallet = Type.Object({
  id: Id,
  userId: Id,
  asset: AssetCode,
  kind: oneOf(['fiat', 'crypto']),
  balance: Amount,
  depositAddress: nullable(Type.String()),
  homeValue: nullable(Amount),
  change24h: nullable(Type.String({ description: 'Per cent, against the home currency: "-1.25"' })),
});
export type Wallet = Static<typeof Wallet>;

export const Wallets = Type.Object({
  items: Type.Array(Wallet),
  nextCursor: Type.Null(),
  total: Amount,
  homeCurrency: FiatCode,
  asOf: Instant,
});
export type Wallets = Static<typeof Wallets>;

export const walletsApi = {
  list: endpoint({
    method: 'GET',
    path: '/wallets',
    summary: 'Balances and their worth',
    response: Wallets,
  }),
};

export const TRANSACTION_TYPES = [
  'p2p_out',
  'p2p_in',
  'exchange',
  'card_buy',
  'card_spend',
  'deposit',
  'loan_disbursal',
  'repayment',
  'fee',
  'collateral',
  'liquidation',
  'investment',
  'reversal',
] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TransactionStatus = oneOf(['pending', 'completed', 'failed', 'flagged', 'rejected']);
export type TransactionStatus = Static<typeof TransactionStatus>;
