import type { Transaction, TransactionStatus } from '@florin/contract';
import { isZero } from '@florin/money';
import type { BadgeTone } from '@/components/shared/badge.component';

export const STATUS_TONES = {
  completed: 'positive',
  pending: 'warning',
  flagged: 'warning',
  failed: 'negative',
  rejected: 'negative',
} as const satisfies Record<TransactionStatus, BadgeTone>;

export const isInProgress = ({ status }: Pick<Transaction, 'status'>) =>
  STATUS_TONES[status] === 'warning';

export const isVoid = ({ status }: Pick<Transaction, 'status'>) =>
  STATUS_TONES[status] === 'negative';

export const isMoneyOut = ({ amount }: Pick<Transaction, 'amount'>) => amount.startsWith('-');

export const hasFee = ({ fee }: Pick<Transaction, 'fee'>) => !isZero(fee);
