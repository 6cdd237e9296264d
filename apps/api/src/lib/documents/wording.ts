import type { TransactionStatus, TransactionType } from '@florin/contract';
import { inLondon } from '#lib/clock';
import type { Config } from '#lib/config';

const TYPE_NAMES: Record<TransactionType, string> = {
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
};

export const kindOf = (entry: { type: TransactionType; transferId?: string | null }) =>
  entry.type === 'deposit' && entry.transferId ? 'Refund' : TYPE_NAMES[entry.type];

export const STATUS_NAMES: Record<TransactionStatus, string> = {
  completed: 'Completed',
  pending: 'Pending',
  flagged: 'In review',
  failed: 'Failed',
  rejected: 'Rejected',
};

/** What every document says of who issued it. */
export interface Issuer {
  smallPrint: string;
  /** Set in the sandbox, so that play money never passes for the real thing. */
  warning?: string;
  publicUrl: string;
}

export const issuerOf = ({ operator, sandbox, publicUrl }: Config): Issuer => ({
  smallPrint: [`${operator.name}, ${operator.address}.`, operator.regulatoryNote ?? '']
    .join(' ')
    .trim(),
  warning: sandbox && 'Play money. This is a sandbox, and no real money has moved.',
  publicUrl,
});

/** 6 January 2027, 14:05 GMT */
export const showMoment = (time: Date | string) =>
  inLondon(time).toFormat('d MMMM yyyy, HH:mm ZZZZ');
