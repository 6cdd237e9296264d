import type { CheckCase, TransferCase } from '@florin/contract';
import type { Db } from '@florin/database';
import { toDecimal } from '@florin/money';
import { err } from 'neverthrow';
import { DAY_MS, after, londonDay } from '#lib/time/clock';
import type { Context } from '#lib/context';
import type { Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/database/transaction';
import { findMessages } from '#service/conversations/conversations.service';
import { calculateAge } from '#service/kyc/details';
import { readPhoto, type PhotoKind } from '#service/kyc/photos';
import { findRestriction } from '#service/restrictions/restrictions.service';
import { openCase } from './access';
import {
  findCheck,
  findCheckHistory,
  findCountedPayments,
  findPreviousCheck,
  findTransfer,
  type TransferRow,
} from './cases.repository';
import { buildCheckVersion, findLatestMatch, buildTransferVersion } from './changes.service';
import { readDecision, logAction } from './log.service';
import { findOpenMatches } from './matches.repository';
import { findLatestMovements, sumMovements } from './recent-money.repository';
import { summariseCheck, summarisePayment, summariseTransfer } from './summaries';

const MAX_COUNTED_SHOWN = 50;
const RECENT_DAYS = 30;
const MAX_RECENT_SHOWN = 8;

export async function readCheckCase(
  context: Context,
  reviewerId: string,
  id: string,
): Promise<Outcome<CheckCase>> {
  const { db, clock } = context;
  return (await openCase(db, reviewerId, id, 'kyc')).asyncMap(async () => {
    const check = await findCheck(db, id);
    const now = clock.now();
    return {
      ...summariseCheck(check, now),
      ...(await describeBackground(context, check)),
      ...(await findCheckHistory(db, check)),
      status: check.result,
      email: check.email,
      dob: check.dob,
      age: calculateAge(check.dob, londonDay(now)),
      address: check.address,
      version: buildCheckVersion(check),
      screeningMatch: check.screeningMatch,
      previous: check.previousId ? await findPreviousCheck(db, check.previousId) : null,
    };
  });
}

export async function readTransferCase(
  context: Context,
  reviewerId: string,
  id: string,
): Promise<Outcome<TransferCase>> {
  const { db, clock } = context;
  return (await openCase(db, reviewerId, id, 'transfer')).asyncMap(async () => {
    const transfer = await findTransfer(db, id);
    return {
      ...summariseTransfer(transfer, clock.now()),
      ...(await describeBackground(context, transfer)),
      status: transfer.status,
      country: transfer.country,
      to: transfer.payee,
      reference: transfer.reference,
      fee: toDecimal(transfer.fee, transfer.asset),
      recipientGets: toDecimal(transfer.receivedAmount, transfer.receivedAsset),
      recipientCurrency: transfer.receivedAsset,
      version: buildTransferVersion(transfer),
      screeningMatch: findLatestMatch(transfer) ?? null,
      dailyTotal: await describeDailyTotal(db, reviewerId, transfer),
      senderRestricted: Boolean(await findRestriction(db, transfer.senderId)),
      senderMatch: (await findOpenMatches(db, transfer.senderId))[0] ?? null,
      fraudCaseId: transfer.fraudCaseId,
      recentMoney: await describeRecentMoney(context, reviewerId, transfer.senderId),
      messages: await findMessages(db, id),
    };
  });
}

/** The total as it stood when the payment was sent, whatever has been refunded since. */
async function describeDailyTotal(db: Db, reviewerId: string, transfer: TransferRow) {
  const reason = transfer.flagReasons.find(reason => reason.rule === 'daily_total');
  if (!reason) return null;
  const counted = await findCountedPayments(db, transfer, MAX_COUNTED_SHOWN);
  return {
    gbpValue: reason.totalGbp,
    count: counted[0]?.count ?? 0,
    largest: counted.filter(({ recipientId }) => recipientId !== reviewerId).map(summarisePayment),
  };
}

async function describeRecentMoney({ db, clock }: Context, reviewerId: string, userId: string) {
  const scope = { userId, reviewerId, since: after(clock.now(), -RECENT_DAYS * DAY_MS) };
  const totals = await sumMovements(db, scope);
  const latest = await findLatestMovements(db, scope, MAX_RECENT_SHOWN);
  return {
    totals: totals.map(({ asset, moneyIn, moneyOut }) => ({
      asset,
      moneyIn: toDecimal(moneyIn, asset),
      moneyOut: toDecimal(moneyOut, asset),
    })),
    latest: latest.map(({ change, createdAt, ...entry }) => ({
      ...entry,
      amount: toDecimal(change, entry.asset),
      createdAt: createdAt.toISOString(),
    })),
  };
}

async function describeBackground(
  { db, clock }: Context,
  { id, customerSince }: { id: string; customerSince: Date },
) {
  return {
    decision: await readDecision(db, id),
    customerSince: customerSince.toISOString(),
    accountAgeDays: Math.floor((clock.now().getTime() - customerSince.getTime()) / DAY_MS),
  };
}

/** The view is logged before the photo is returned. */
export const viewPhoto = (context: Context, reviewerId: string, id: string, kind: PhotoKind) =>
  inTransaction(context.db, async (tx): Promise<Outcome<Buffer>> => {
    const opened = await openCase(tx, reviewerId, id, 'kyc');
    if (opened.isErr()) return err(opened.error);
    const photo = await readPhoto(context, tx, id, kind);
    if (photo.isOk()) await logAction(context, tx, opened.value, `viewed_${kind}`);
    return photo;
  });
