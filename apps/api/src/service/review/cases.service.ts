import type { CheckCase, TransferCase } from '@florin/contract';
import type { Db } from '@florin/database';
import { toDecimal } from '@florin/money';
import { err } from 'neverthrow';
import { DAY_MS, londonDay } from '#lib/clock';
import type { Context } from '#lib/context';
import type { Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/transaction';
import { ageOn } from '#service/kyc/details';
import { readPhoto, type PhotoKind } from '#service/kyc/photos';
import { messagesOf } from '#service/transfers/transfers.repository';
import { openCase } from './access';
import {
  findCheck,
  findCheckHistory,
  findCounted,
  findTransfer,
  type TransferRow,
} from './cases.repository';
import { decisionOn, record } from './log.service';
import { summariseCheck, summarisePayment, summariseTransfer } from './summaries';

const MAX_COUNTED_SHOWN = 50;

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
      ...(await background(context, check)),
      ...(await findCheckHistory(db, check)),
      status: check.result,
      email: check.email,
      dob: check.dob,
      age: ageOn(check.dob, londonDay(now)),
      address: check.address,
      screeningMatch: check.screeningMatch,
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
      ...(await background(context, transfer)),
      status: transfer.status,
      country: transfer.country,
      to: transfer.payee,
      reference: transfer.reference,
      fee: toDecimal(transfer.fee, transfer.asset),
      recipientGets: toDecimal(transfer.receivedAmount, transfer.receivedAsset),
      recipientCurrency: transfer.receivedAsset,
      screeningMatch: transfer.flagReasons.find(reason => reason.rule === 'sanctions') ?? null,
      dailyTotal: await dailyTotalOf(db, transfer),
      messages: await messagesOf(db, id),
    };
  });
}

/** The total as it stood when the payment was sent, whatever has been refunded since. */
async function dailyTotalOf(db: Db, transfer: TransferRow) {
  const reason = transfer.flagReasons.find(reason => reason.rule === 'daily_total');
  if (!reason) return null;
  const counted = await findCounted(db, transfer, MAX_COUNTED_SHOWN);
  return {
    gbpValue: reason.totalGbp,
    count: counted[0]?.count ?? 0,
    largest: counted.map(summarisePayment),
  };
}

async function background(
  { db, clock }: Context,
  { id, customerSince }: { id: string; customerSince: Date },
) {
  return {
    decision: await decisionOn(db, id),
    customerSince: customerSince.toISOString(),
    accountAgeDays: Math.floor((clock.now().getTime() - customerSince.getTime()) / DAY_MS),
  };
}

/** The photo leaves only once its view is in the log. */
export const viewPhoto = (context: Context, reviewerId: string, id: string, kind: PhotoKind) =>
  inTransaction(context.db, async (tx): Promise<Outcome<Buffer>> => {
    const opened = await openCase(tx, reviewerId, id, 'kyc');
    if (opened.isErr()) return err(opened.error);
    const photo = await readPhoto(context, tx, id, kind);
    if (photo.isOk()) await record(context, tx, opened.value, `viewed_${kind}`);
    return photo;
  });
