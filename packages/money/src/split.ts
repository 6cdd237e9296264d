import { err, ok, type Result } from 'neverthrow';
import { sum } from './amount';
import type { Asset } from './assets';
import { formatMoney } from './format';

export interface Shares {
  /** The splitter's. It is zero if they leave themselves out. */
  own: bigint;
  others: bigint[];
}

interface Bill {
  total: bigint;
  asset: Asset;
  includeSelf: boolean;
}

type Divided = Result<Shares, { message: string }>;

/** Odd minor units go one each to the first people, starting with the splitter. */
export function splitEqually({ total, asset, includeSelf }: Bill, otherCount: number): Divided {
  const count = otherCount + Number(includeSelf);
  const least = total / BigInt(count);
  if (least === 0n)
    return err({ message: `${formatMoney(total, asset)} is too little to split ${count} ways.` });
  const odd = total % BigInt(count);
  const shares = Array.from({ length: count }, (_, index) => (index < odd ? least + 1n : least));
  const [own = 0n, ...others] = includeSelf ? shares : [0n, ...shares];
  return ok({ own, others });
}

/** The splitter's share is what the others leave. Without one, the others must add up exactly. */
export function splitByAmounts({ total, asset, includeSelf }: Bill, others: bigint[]): Divided {
  const own = total - sum(others);
  if (own === 0n || (own > 0n && includeSelf)) return ok({ own, others });
  const gap = own < 0n ? `${formatMoney(-own, asset)} more` : `${formatMoney(own, asset)} less`;
  return err({ message: `The shares add up to ${gap} than ${formatMoney(total, asset)}.` });
}
