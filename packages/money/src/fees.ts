import { divide } from './amount';
import { getMinorUnitsPerWhole, type Asset } from './assets';

/** Every fee that Florin charges. The app's fees page is drawn from this same table. */
export const FEES = {
  inApp: { basisPoints: 0n, minimumHundredths: 0n },
  bank: { basisPoints: 50n, minimumHundredths: 50n },
  exchange: { basisPoints: 100n, minimumHundredths: 0n },
  cardPurchase: { basisPoints: 250n, minimumHundredths: 0n },
} as const;

export type FeeKind = keyof typeof FEES;

/** Converting for a Florin user is an exchange and a free payment. For a bank it costs no more. */
export const choosePaymentFee = (staysInFlorin: boolean, isConverted: boolean): FeeKind =>
  staysInFlorin ? (isConverted ? 'exchange' : 'inApp') : 'bank';

const WHOLE = 10_000n;

export const minimumFee = (kind: FeeKind, asset: Asset) =>
  (FEES[kind].minimumHundredths * getMinorUnitsPerWhole(asset)) / 100n;

/** The fee that goes on top of an amount, rounded half up. */
export function feeFor(kind: FeeKind, amount: bigint, asset: Asset): bigint {
  const share = divide(amount * FEES[kind].basisPoints, WHOLE, 'halfUp');
  const minimum = minimumFee(kind, asset);
  return share > minimum ? share : minimum;
}

/** The most that can leave a balance once its fee is on top; zero if nothing can. */
export function largestAffordable(kind: FeeKind, balance: bigint, asset: Asset): bigint {
  let [fits, tooMuch] = [0n, balance + 1n];
  while (tooMuch - fits > 1n) {
    const middle = (fits + tooMuch) / 2n;
    if (middle + feeFor(kind, middle, asset) <= balance) fits = middle;
    else tooMuch = middle;
  }
  return fits;
}
