import type { Db } from '@florin/database';
import { FIAT_ASSETS, isZero, sum, type FiatAsset } from '@florin/money';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { readAmount, type Refusal } from '#lib/refusal';
import { londonDay } from '#lib/time/clock';
import { configuredRail } from '#partners/bank-rail/configured-rail';
import {
  findClearingBalances,
  findFirstOpenings,
  findLatestClosings,
  saveShortfall,
  sumBookedBefore,
  sumOutsideSandboxBank,
  type StatementBalance,
} from './reconciliation.repository';
import { findOldestFreshDay } from './staleness';

/** An account that the operator has taken out of its settings no longer counts. */
const selectCounted = (context: Context, balances: StatementBalance[]) =>
  balances.filter(({ account, userId }) => userId ?? configuredRail(context)?.findAccount(account));

/**
 * What the first statements open with, less what the ledger has of it. It is negative for an
 * overdraft, or if an earlier statement was imported after the opening balance was booked.
 */
export async function readUnbookedOpening(context: Context, db: Db, currency: FiatAsset) {
  const openings = selectCounted(context, await findFirstOpenings(db, currency));
  // In the sandbox, an entry with no account is play money, which no statement shows.
  const [firstDay = null] = context.config.sandbox ? [] : openings.map(({ day }) => day).sort();
  return (
    sum(openings.map(({ balance }) => balance)) - (await sumBookedBefore(db, currency, firstDay))
  );
}

/** For each currency, what the bank says it holds against what the ledger says. Use a snapshot. */
export async function compareWithBank(context: Context, tx: Db) {
  const now = context.clock.now();

  const clearing = await findClearingBalances(tx);
  const closings = selectCounted(context, await findLatestClosings(tx));
  const elsewhere = context.config.sandbox && (await sumOutsideSandboxBank(tx));

  return FIAT_ASSETS.map(currency => {
    const ledgerBalance = -(clearing.find(({ asset }) => asset === currency)?.balance ?? 0n);
    const accounts = closings.filter(closing => closing.currency === currency);
    if (elsewhere) {
      const absent = elsewhere.find(row => row.currency === currency)?.total ?? 0n;
      const sandboxBank = { account: 'sandbox', userId: null, currency, day: londonDay(now) };
      accounts.push({ ...sandboxBank, balance: ledgerBalance - absent });
    }
    const bankBalance = accounts.length > 0 ? sum(accounts.map(({ balance }) => balance)) : null;
    // A bank may send a customer's account no statement on a quiet day, so those set no date.
    const ownDays = accounts.flatMap(({ userId, day }) => (userId ? [] : day));
    const [bankDate = null] = ownDays.sort();
    return {
      currency,
      bankBalance,
      bankDate,
      stale: bankDate ? bankDate < findOldestFreshDay(now) : ledgerBalance !== 0n,
      ledgerBalance,
      difference: (bankBalance ?? 0n) - ledgerBalance,
    };
  });
}

/** Makes the sandbox's bank hold this much less than it should. */
export const plantShortfall = ({ db }: Context, currency: FiatAsset, typed: string) =>
  (isZero(typed) ? ok<bigint, Refusal>(0n) : readAmount(typed, currency)).asyncMap(async amount => {
    await saveShortfall(db, { currency, amount });
  });
