import type { User } from '@florin/contract';
import type { Db } from '@florin/database';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { notFound, refuse } from '#lib/refusal';
import { resolveEmail } from './email';
import type { Caller } from './sessions.service';
import { findUserWithCredentials, findUserByEmail, updateUser } from './users.repository';

// Other domains read and update users through these, none of which touches a secret.
export { findUser, findVerifiedByHandles, updateUser, type Party } from './users.repository';

export async function describeUser(
  db: Db,
  session: Pick<Caller, 'id' | 'deviceKeyHash'>,
): Promise<User> {
  const user = await findUserWithCredentials(db, session.id);
  return {
    id: user.id,
    authSubject: user.id,
    email: user.email,
    handle: user.handle,
    legalName: user.legalName,
    dob: user.dob,
    country: user.country,
    homeCurrency: user.homeCurrency,
    kycStatus: user.kycStatus,
    role: user.role,
    hasPin: user.pinHash !== null,
    recoveryCodeConfirmed: user.recoveryConfirmed,
    biometricEnabled: session.deviceKeyHash !== null,
    bannersEnabled: user.bannersEnabled,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function changeSettings(
  { db }: Context,
  caller: Caller,
  settings: Partial<Pick<User, 'homeCurrency' | 'bannersEnabled'>>,
) {
  const { homeCurrency, bannersEnabled } = settings;
  // Only what was sent is written, so that a change made elsewhere meanwhile is kept.
  if (homeCurrency || bannersEnabled !== undefined) {
    const homeCurrencyChosen = homeCurrency && true;
    await updateUser(db, caller.id, { homeCurrency, homeCurrencyChosen, bannersEnabled });
  }
  return describeUser(db, caller);
}

export async function setRole({ db }: Context, email: string, role: User['role']) {
  const user = await findUserByEmail(db, await resolveEmail(db, email));
  if (!user) return notFound('email address');
  // Without a PIN, anyone who has the password could set one and then act as a reviewer.
  if (role === 'reviewer' && !user.pinHash)
    return refuse(
      'wrong_state',
      `A reviewer must have a PIN. Ask @${user.handle} to set one first.`,
    );
  await updateUser(db, user.id, { role });
  return ok(user.handle);
}

/** The form of a name that other customers see: "Amara Okafor" becomes "Amara O." */
export function shortName(legalName: string) {
  const [first = '', ...rest] = legalName.trim().split(/\s+/);
  const [initial] = rest.at(-1) ?? '';
  return initial ? `${first} ${initial}.` : first;
}
