import type { User } from '@florin/contract';
import type { Db } from '@florin/database';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { notFound } from '#lib/refusal';
import type { Caller } from './sessions.service';
import { findUser, findUserByEmail, updateUser } from './users.repository';

export const normaliseEmail = (email: string) => email.trim().toLowerCase();

export async function describeUser(
  db: Db,
  session: Pick<Caller, 'id' | 'deviceKeyHash'>,
): Promise<User> {
  const user = await findUser(db, session.id);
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
  const { homeCurrency = caller.homeCurrency, bannersEnabled } = settings;
  await updateUser(db, caller.id, { homeCurrency, bannersEnabled });
  return describeUser(db, caller);
}

export async function setRole({ db }: Context, email: string, role: User['role']) {
  const user = await findUserByEmail(db, normaliseEmail(email));
  if (!user) return notFound('email address');
  await updateUser(db, user.id, { role });
  return ok(user.handle);
}

/** Enough of a verified name to recognise, and no more: "Amara Okafor" is "Amara O." */
export function shortName(legalName: string) {
  const [first = '', ...rest] = legalName.trim().split(/\s+/);
  const [initial] = rest.at(-1) ?? '';
  return initial ? `${first} ${initial}.` : first;
}
