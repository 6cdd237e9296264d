import type { KycDetails, SubmittedCheck } from '@florin/contract';
import type { Db } from '@florin/database';
import { Result, err, ok } from 'neverthrow';
import { DAY_MS, londonDay } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import type { Outcome } from '#lib/refusal';
import { isClosed } from '#service/auth/revocation';
import { SIGN_IN_NEEDED } from '#service/auth/sessions.service';
import type { NewNotification } from '#service/notifications/notifications.service';
import { canScreen, screenUser } from '#service/sanctions/sanctions.service';
import { countAttempt, type Throttle } from '#service/throttle/throttle.service';
import { readDetails } from './details';
import { insertCheck, type Check } from './kyc.repository';
import { cleanPhoto, storePhoto, type PhotoKind } from './photos';

const SUBMISSIONS: Throttle = { name: 'kyc', tries: 30, perMs: DAY_MS, what: 'identity checks' };

type Photos = Record<PhotoKind, Buffer>;
export type Submission = KycDetails & Photos;

/**
 * Applies a reviewer's decision and returns the customer's notification. `failure` is the reason
 * for a rejection.
 */
export type ApplyDecision = (
  tx: Db,
  check: Check,
  failure?: string,
) => Promise<Omit<NewNotification, 'userId'>>;

/** A first identity check that is waiting for a reviewer. */
export const buildCheck = (userId: string, details: KycDetails, submittedAt: Date): Check => ({
  ...details,
  id: newId(),
  userId,
  purpose: 'identity',
  previousId: null,
  result: 'pending',
  reason: null,
  screeningMatch: null,
  submittedAt,
  decidedAt: null,
});

/** Runs `work` under the user's lock, unless they closed their account during the upload. */
export const withOpenAccount = <T>(db: Db, userId: string, work: (tx: Db) => Promise<Outcome<T>>) =>
  inTransaction(db, async (tx): Promise<Outcome<T>> => {
    await lockUsers(tx, [userId]);
    return (await isClosed(tx, userId)) ? SIGN_IN_NEEDED : work(tx);
  });

/**
 * Validates the answers and photos, and screens the name. It is slow, so call it outside any
 * transaction.
 */
export async function prepareCheck(
  context: Context,
  userId: string,
  submission: Submission,
  signal?: AbortSignal,
): Promise<Outcome<{ check: Check; photos: Photos }>> {
  const now = context.clock.now();
  const allowed = await countAttempt(context.db, SUBMISSIONS, userId);
  if (allowed.isErr()) return err(allowed.error);
  const read = Result.combine([
    readDetails(submission, londonDay(now)),
    await cleanPhoto('document', submission.document, signal),
    await cleanPhoto('selfie', submission.selfie, signal),
  ]);
  if (read.isErr()) return err(read.error);
  const [details, document, selfie] = read.value;
  // With no sanctions list loaded the check can still be queued, since approval screens the name
  // again.
  const screeningMatch = (await canScreen(context))
    ? ((await screenUser(context, userId, details)) ?? null)
    : null;
  const result = screeningMatch ? 'review' : 'pending';
  const check: Check = { ...buildCheck(userId, details, now), result, screeningMatch };
  return ok({ check, photos: { document, selfie } });
}

export async function saveCheck(
  context: Context,
  tx: Db,
  check: Check,
  { document, selfie }: Partial<Photos>,
) {
  await insertCheck(tx, check);
  if (document) await storePhoto(context, tx, check.id, 'document', document);
  if (selfie) await storePhoto(context, tx, check.id, 'selfie', selfie);
}

export const pickDetails = ({ legalName, dob, country, address }: Check): KycDetails => ({
  legalName,
  dob,
  country,
  address,
});

/** A check as its customer sees it. A sanctions match shows only as `pending`. */
export const presentCheck = (check: Check): SubmittedCheck => ({
  id: check.id,
  status: check.result === 'review' ? 'pending' : check.result,
  reason: check.reason,
  submittedAt: check.submittedAt.toISOString(),
  answers: pickDetails(check),
});
