import { isDeepStrictEqual } from 'node:util';
import type { KycState, OwnDetails } from '@florin/contract';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { updateUser } from '#service/auth/users.service';
import {
  pickDetails,
  prepareCheck,
  presentCheck,
  saveCheck,
  withOpenAccount,
  type ApplyDecision,
  type Submission,
} from './checks';
import { findLatestCheck, findVerifiedCheck, type Check } from './kyc.repository';

const NOT_VERIFIED = refuse('kyc_required', 'Verify your identity first.');

export async function readVerifiedDetails(db: Db, userId: string) {
  const check = await findVerifiedCheck(db, userId);
  return check && pickDetails(check);
}

export async function readOwnDetails(
  { db }: Context,
  userId: string,
): Promise<Outcome<OwnDetails>> {
  const change = await findLatestCheck(db, userId, 'details');
  const verified = await readVerifiedDetails(db, userId);
  if (!verified) return NOT_VERIFIED;
  return ok({
    verified,
    change: change && change.result !== 'passed' ? presentCheck(change) : null,
  });
}

/** Puts new details in the identity queue. The customer stays verified, under the old ones. */
export async function requestDetailsChange(
  context: Context,
  userId: string,
  submission: Omit<Submission, 'dob'>,
  signal?: AbortSignal,
): Promise<Outcome<KycState>> {
  const verified = await readVerifiedDetails(context.db, userId);
  if (!verified) return NOT_VERIFIED;
  const prepared = await prepareCheck(
    context,
    userId,
    { ...submission, dob: verified.dob },
    signal,
  );
  if (prepared.isErr()) return err(prepared.error);

  return withOpenAccount(context.db, userId, async tx => {
    const latest = await findLatestCheck(tx, userId, 'details');
    if (latest && !latest.decidedAt)
      return refuse('wrong_state', 'A change to your details is already with a reviewer.');
    const previous = await findVerifiedCheck(tx, userId);
    if (!previous) return NOT_VERIFIED;
    const check: Check = { ...prepared.value.check, purpose: 'details', previousId: previous.id };
    if (isDeepStrictEqual(pickDetails(check), pickDetails(previous)))
      return refuse('invalid_request', 'Those are the details that we already have.');
    await saveCheck(context, tx, check, prepared.value.photos);
    return ok(presentCheck(check));
  });
}

export const applyDetailsDecision: ApplyDecision = async (tx, check, failure) => {
  const subject = { kind: 'details', id: check.id } as const;
  if (failure) {
    const body = `${failure} Your details are as they were, and you can try again.`;
    return { type: 'details_refused', title: 'We could not change your details', body, subject };
  }
  await updateUser(tx, check.userId, { legalName: check.legalName, country: check.country });
  const body = 'A reviewer has approved the change that you asked for.';
  return { type: 'details_changed', title: 'Your details have changed', body, subject };
};
