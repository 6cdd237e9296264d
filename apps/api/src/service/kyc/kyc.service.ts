import type { KycDetails, KycState } from '@florin/contract';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import { londonDay } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { findUser, updateUser } from '#service/auth/users.service';
import { notify } from '#service/notifications/notifications.service';
import {
  buildCheck,
  pickDetails,
  prepareCheck,
  presentCheck,
  saveCheck,
  withOpenAccount,
  type ApplyDecision,
  type Submission,
} from './checks';
import { applyDetailsDecision } from './details-change.service';
import { chooseHomeCurrency, isAdult } from './details';
import {
  findChecks,
  findLatestCheck,
  insertCheck,
  lockCheck,
  updateCheck,
  type Check,
} from './kyc.repository';
import { applyPinResetDecision } from './pin-reset.service';

const UNDER_AGE = 'You must be 18 or older to use Florin.';
const NOT_CONFIRMED = 'We could not confirm your identity from these details and photos.';

/**
 * An applicant under 18 fails at once. Florin cannot match faces, so everyone else waits for a
 * reviewer.
 */
export async function submitCheck(
  context: Context,
  userId: string,
  submission: Submission,
  signal?: AbortSignal,
): Promise<Outcome<KycState>> {
  const prepared = await prepareCheck(context, userId, submission, signal);
  if (prepared.isErr()) return err(prepared.error);
  const { check: waiting, photos } = prepared.value;
  const adult = isAdult(waiting.dob, londonDay(waiting.submittedAt));
  const check: Check = adult
    ? waiting
    : { ...waiting, result: 'failed', reason: UNDER_AGE, decidedAt: waiting.submittedAt };

  return withOpenAccount(context.db, userId, async tx => {
    const { kycStatus } = await findUser(tx, userId);
    if (kycStatus === 'passed') return refuse('wrong_state', 'Your identity is already verified.');
    if (kycStatus === 'pending')
      return refuse('wrong_state', 'Your identity check is already with a reviewer.');
    // Nobody will look at a child's photos, so they are not kept.
    await saveCheck(context, tx, check, adult ? photos : {});
    await updateUser(tx, userId, { kycStatus: adult ? 'pending' : 'failed' });
    return ok(presentCheck(check));
  });
}

export async function readKycState({ db }: Context, userId: string): Promise<KycState> {
  const check = await findLatestCheck(db, userId, 'identity');
  return check
    ? presentCheck(check)
    : { id: null, status: 'none', reason: null, submittedAt: null };
}

export async function readAnswers({ db }: Context, userId: string) {
  const check = await findLatestCheck(db, userId, 'identity');
  return { answers: check ? pickDetails(check) : null };
}

/** For the customer's copy of their data. */
export const listChecks = async (db: Db, userId: string) =>
  (await findChecks(db, userId)).map(check => ({ purpose: check.purpose, ...presentCheck(check) }));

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

  await updateCheck(tx, id, {
    result: approve ? 'passed' : 'failed',
    reason: approve ? null : reason,
    decidedAt: context.clock.now(),
  });
  if (check.purpose === 'pin_reset')
    return (await applyPinResetDecision(context, tx, check, approve)).map(() => check);
  const apply = check.purpose === 'details' ? applyDetailsDecision : applyIdentityDecision;
  const notification = await apply(tx, check, approve ? undefined : reason);
  await notify(context, tx, [{ ...notification, userId: check.userId }]);
  return ok(check);
}

const applyIdentityDecision: ApplyDecision = async (tx, check, failure) => {
  const subject = { kind: 'kyc', id: check.id } as const;
  if (failure) {
    await updateUser(tx, check.userId, { kycStatus: 'failed' });
    const body = `${failure} You can try again.`;
    return { type: 'kyc_failed', title: 'We could not verify you', body, subject };
  }
  await markVerified(tx, check);
  const body = 'You can now add money and pay people.';
  return { type: 'kyc_passed', title: 'You are verified', body, subject };
};

/** For the sandbox's ready-made customers, who have no photos to review. */
export async function recordPassedCheck(
  { clock }: Context,
  tx: Db,
  userId: string,
  details: KycDetails,
) {
  const now = clock.now();
  const check: Check = { ...buildCheck(userId, details, now), result: 'passed', decidedAt: now };
  await insertCheck(tx, check);
  await markVerified(tx, check);
}

async function markVerified(tx: Db, { userId, legalName, dob, country }: Check) {
  const { homeCurrencyChosen } = await findUser(tx, userId);
  const homeCurrency = homeCurrencyChosen ? undefined : chooseHomeCurrency(country);
  await updateUser(tx, userId, { kycStatus: 'passed', legalName, dob, country, homeCurrency });
}
