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

export const isUnderWay = ({ status }: Transaction) => STATUS_TONES[status] === 'warning';

export const isVoid = ({ status }: Transaction) => STATUS_TONES[status] === 'negative';

export const isMoneyOut = ({ amount }: Transaction) => amount.startsWith('-');

export const hasFee = ({ fee }: Transaction) => !isZero(fee);
