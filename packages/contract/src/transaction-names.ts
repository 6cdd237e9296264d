import type { TransactionOutcome } from './activity';
import type { TransactionType } from './wallets';

/** What a transaction is called. A deposit that gives a payment back is a refund. */
export const classifyTransaction = (entry: {
  type: TransactionType;
  transferId?: string | null;
}) => (entry.type === 'deposit' && entry.transferId ? 'refund' : entry.type);

/** The same words serve screens, receipts, statements and exports. */
export const KIND_NAMES = {
  p2p_out: 'Payment sent',
  p2p_in: 'Payment received',
  exchange: 'Exchange',
  card_buy: 'Bought with card',
  card_spend: 'Card payment',
  deposit: 'Money added',
  loan_disbursal: 'Loan paid out',
  repayment: 'Loan repayment',
  fee: 'Fee',
  collateral: 'Collateral',
  liquidation: 'Liquidation',
  investment: 'Savings and investments',
  reversal: 'Credit reversed',
  refund: 'Refund',
} as const satisfies Record<ReturnType<typeof classifyTransaction>, string>;

export const OUTCOME_NAMES = {
  completed: 'Completed',
  pending: 'Pending',
  flagged: 'In review',
  failed: 'Failed',
  rejected: 'Rejected',
  undone: 'Undone',
  returned: 'Returned',
} as const satisfies Record<TransactionOutcome, string>;
