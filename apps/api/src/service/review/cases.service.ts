import type { CheckCase } from '@florin/contract';
import { err } from 'neverthrow';
import { DAY_MS, inLondon } from '#lib/clock';
import type { Context } from '#lib/context';
import type { Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/transaction';
import { readPhoto, type PhotoKind } from '#service/kyc/photos';
import { openCase } from './access';
import { findCheck, findCheckHistory } from './cases.repository';
import { decisionOn, record } from './log.service';
import { summariseCheck } from './summaries';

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
      age: Math.floor(inLondon(now).diff(inLondon(check.dob), 'years').years),
      address: check.address,
      screeningMatch: check.screeningMatch,
    };
  });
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
