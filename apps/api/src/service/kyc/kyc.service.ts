import type { KycDetails, KycState } from '@florin/contract';
import type { Db } from '@florin/database';
import { Result, err, ok } from 'neverthrow';
import { DAY_MS, londonDay } from '#lib/clock';
import type { Context } from '#lib/context';
import { newId } from '#lib/ids';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { inTransaction, lockUsers } from '#lib/transaction';
import { findUser, updateUser } from '#service/auth/users.repository';
import { notify } from '#service/notifications/notifications.service';
import { canScreen, screenName } from '#service/sanctions/sanctions.service';
import { spendTry, type Throttle } from '#service/throttle/throttle.service';
import { homeCurrencyOf, isAdult, readDetails } from './details';
import { findLatestCheck, insertCheck, lockCheck, updateCheck, type Check } from './kyc.repository';
import { cleanPhoto, storePhoto, type PhotoKind } from './photos';

const SUBMISSIONS: Throttle = { name: 'kyc', tries: 30, perMs: DAY_MS, what: 'identity checks' };
const UNDER_AGE = 'You must be 18 or older to use Florin.';
const NOT_CONFIRMED = 'We could not confirm your identity from these details and photos.';

export type Submission = KycDetails & Record<PhotoKind, Buffer>;

/** Fails the under-age at once. It cannot match a face, so everyone else waits for a reviewer. */
export async function submitCheck(
  context: Context,
  userId: string,
  submission: Submission,
): Promise<Outcome<KycState>> {
  const now = context.clock.now();
  const allowed = await spendTry(context.db, SUBMISSIONS, userId);
  if (allowed.isErr()) return err(allowed.error);
  const read = Result.combine([
    readDetails(submission, londonDay(now)),
    await cleanPhoto('document', submission.document),
    await cleanPhoto('selfie', submission.selfie),
  ]);
  if (read.isErr()) return err(read.error);
  const [details, document, selfie] = read.value;
  const adult = isAdult(details.dob, londonDay(now));
  // With no list yet the check can still wait, since approving it screens the name again.
  const screeningMatch = (await canScreen(context))
    ? ((await screenName(context, details.legalName, details.dob)) ?? null)
    : null;
  const check: Check = {
    ...details,
    id: newId(),
    userId,
    result: !adult ? 'failed' : screeningMatch ? 'review' : 'pending',
    reason: adult ? null : UNDER_AGE,
    screeningMatch,
    submittedAt: now,
    decidedAt: adult ? null : now,
  };

  return inTransaction(context.db, async tx => {
    await lockUsers(tx, [userId]);
    const { kycStatus } = await findUser(tx, userId);
    if (kycStatus === 'passed') return refuse('wrong_state', 'Your identity is already verified.');
    if (kycStatus === 'pending')
      return refuse('wrong_state', 'Your identity check is already with a reviewer.');
    await insertCheck(tx, check);
    await updateUser(tx, userId, { kycStatus: adult ? 'pending' : 'failed' });
    // Nobody will look at a child's photos, so they are not kept.
    if (adult) {
      await storePhoto(context, tx, check.id, 'document', document);
      await storePhoto(context, tx, check.id, 'selfie', selfie);
    }
    return ok(present(check));
  });
}

export async function readKycState({ db }: Context, userId: string): Promise<KycState> {
  const check = await findLatestCheck(db, userId);
  return check ? present(check) : { id: null, status: 'none', reason: null, submittedAt: null };
}

interface Decision {
  id: string;
  reviewerId: string;
  approve: boolean;
  /** Shown to the customer on a rejection. Never the reviewer's own note. */
  reason?: string;
}

export async function decideCheck(
  context: Context,
  tx: Db,
  { id, reviewerId, approve, reason = NOT_CONFIRMED }: Decision,
): Promise<Outcome<Check>> {
  const check = await lockCheck(tx, id);
  if (!check) return notFound('identity check');
  if (check.userId === reviewerId)
    return refuse('forbidden', 'Another reviewer must decide your own identity check.');
  if (check.decidedAt)
    return refuse('already_decided', 'This identity check has already been decided.');

  const { userId } = check;
  await updateCheck(tx, id, {
    result: approve ? 'passed' : 'failed',
    reason: approve ? null : reason,
    decidedAt: context.clock.now(),
  });
  await (approve ? markVerified(tx, check) : updateUser(tx, userId, { kycStatus: 'failed' }));
  const news = approve
    ? {
        type: 'kyc_passed',
        title: 'You are verified',
        body: 'You can now add money and pay people.',
      }
    : {
        type: 'kyc_failed',
        title: 'We could not verify you',
        body: `${reason} You can try again.`,
      };
  await notify(context, tx, [{ ...news, userId, subject: { kind: 'kyc', id } }]);
  return ok(check);
}

/** For the sandbox's ready-made customers, who have no photos to review. */
export async function recordPassedCheck(
  { clock }: Context,
  tx: Db,
  userId: string,
  details: KycDetails,
) {
  const now = clock.now();
  const check: Check = {
    ...details,
    id: newId(),
    userId,
    result: 'passed',
    reason: null,
    screeningMatch: null,
    submittedAt: now,
    decidedAt: now,
  };
  await insertCheck(tx, check);
  await markVerified(tx, check);
}

async function markVerified(tx: Db, { userId, legalName, dob, country }: Check) {
  // Everyone starts with GBP, so any other home currency is the user's own choice.
  const { homeCurrency: current } = await findUser(tx, userId);
  const homeCurrency = current === 'GBP' ? homeCurrencyOf(country) : current;
  await updateUser(tx, userId, { kycStatus: 'passed', legalName, dob, country, homeCurrency });
}

/** A sanctions match reads as any other wait. */
const present = ({ id, result, reason, submittedAt }: Check): KycState => ({
  id,
  status: result === 'review' ? 'pending' : result,
  reason,
  submittedAt: submittedAt.toISOString(),
});
