import { FEES, type FeeKind } from '@florin/money';
import { showNumber } from '@/locales/numbers';

export const feePercent = (kind: FeeKind) => `${showNumber(Number(FEES[kind].basisPoints) / 100)}%`;
