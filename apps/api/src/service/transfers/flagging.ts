import type { Db, FlagReason, SanctionsMatch } from '@florin/database';
import { POUND, convert, toDecimal } from '@florin/money';
import { DAY_MS, after } from '#lib/time/clock';
import type { Money } from '#service/ledger/legs';
import type { CurrentPrices } from '#service/prices/prices.service';
import { findClearedMatches, findPartyFlags } from './flagging.repository';
import type { Payee } from './payee';
import type { PricedPayment } from './pricing';
import { findSenderTotals, type SenderTotals } from './transfers.repository';

const DAILY_LIMIT_PENCE = 10_000_00n;

/** In pence, rounded up so that tiny amounts still count. Undefined if the asset has no price. */
export function valueInGbp({ asset, amount }: Money, prices: CurrentPrices | undefined) {
  if (asset === 'GBP') return amount;
  const price = prices?.highest(asset);
  return price && convert(amount, price, POUND, 'up');
}

/** What each sender has sent in the last 24 hours. The caller must hold their locks. */
export async function readSenderTotals(db: Db, senderIds: readonly string[], now: Date) {
  const totals = await findSenderTotals(db, [...new Set(senderIds)], after(now, -DAY_MS));
  return new Map(totals.map(row => [row.senderId, row]));
}

/** Reads sanctions matches and fraud marks. Returns a function that gives one payment's. */
export async function loadPartyFlags(db: Db, payments: readonly PricedPayment[]) {
  const matchedUserIds = payments.flatMap(({ request, payee }) =>
    request.screening && payee.user ? payee.user.id : [],
  );
  const [flags, cleared] = await Promise.all([
    findPartyFlags(
      db,
      payments.map(({ request }) => request.sender.id),
      payments.map(({ payee }) => payee.key),
    ),
    matchedUserIds.length > 0 ? findClearedMatches(db, matchedUserIds) : [],
  ]);
  const isCleared = ({ user }: Payee, { uniqueId }: SanctionsMatch) =>
    cleared.some(({ userId, clearedIds }) => userId === user?.id && clearedIds.includes(uniqueId));

  return ({ request: { sender, screening }, payee }: PricedPayment) => {
    const reasons: FlagReason[] = flags
      .filter(({ key, rule }) => key === (rule === 'fraud_payee' ? payee.key : sender.id))
      .map(({ rule }) => ({ rule }));
    if (screening && !isCleared(payee, screening))
      reasons.unshift({ rule: 'sanctions', ...screening });
    return reasons;
  };
}

/** The reasons, in the payment's value, why it must wait for a reviewer. */
export function findFlagReasons(
  totals: Pick<SenderTotals, 'recentGbp'>,
  gbpValue: bigint | undefined,
) {
  const reasons: FlagReason[] = [];
  const total = totals.recentGbp + (gbpValue ?? 0n);
  if (total > DAILY_LIMIT_PENCE)
    reasons.push({ rule: 'daily_total', totalGbp: toDecimal(total, 'GBP') });
  if (gbpValue === undefined) reasons.push({ rule: 'no_price' });
  return reasons;
}
