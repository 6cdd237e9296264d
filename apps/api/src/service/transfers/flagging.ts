import type { Db, FlagReason, SanctionsMatch } from '@florin/database';
import { POUND, convert, toDecimal } from '@florin/money';
import { DAY_MS, after } from '#lib/clock';
import type { Money } from '#service/ledger/legs';
import type { PriceBoard } from '#service/prices/prices.service';
import { findSentSince, type Sent } from './transfers.repository';

const DAILY_LIMIT_PENCE = 10_000_00n;

/** In pence, rounded up so that dust cannot slip under the limit. Undefined if never priced. */
export function gbpValueOf({ asset, amount }: Money, prices: PriceBoard | undefined) {
  if (asset === 'GBP') return amount;
  const price = prices?.last(asset);
  return price && convert(amount, price, POUND, 'up');
}

/** What each sender has sent in the last 24 hours. Exact only while they are locked. */
export async function readDailyTotals(db: Db, senderIds: readonly string[], now: Date) {
  const totals = await findSentSince(db, [...new Set(senderIds)], after(now, -DAY_MS));
  return new Map(totals.map(sent => [sent.senderId, sent]));
}

/** Why a payment must wait for a reviewer; nothing if it may go. */
export function flagReasons(
  sent: Pick<Sent, 'recentGbp'>,
  gbpValue: bigint | undefined,
  match?: SanctionsMatch,
) {
  const reasons: FlagReason[] = [];
  const total = sent.recentGbp + (gbpValue ?? 0n);
  if (total > DAILY_LIMIT_PENCE)
    reasons.push({ rule: 'daily_total', totalGbp: toDecimal(total, 'GBP') });
  if (gbpValue === undefined) reasons.push({ rule: 'no_price' });
  if (match) reasons.push({ rule: 'sanctions', ...match });
  return reasons;
}
