import type { Db, Row } from '@florin/database';
import { err } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/database/transaction';
import { makePinVerifier } from './pin-verifier';
import type { Session } from './sessions.repository';
import { findSession, type Caller } from './sessions.service';
import { lockCredentials } from './users.repository';

const JUST_CHANGED = refuse(
  'confirmation_required',
  'Your PIN or password has just changed. Try again.',
);

/** What was checked before the lock: the stored hashes as they were then, or the PIN itself. */
export interface VerifiedSecrets extends Partial<
  Pick<Row<'credentials'>, 'pinHash' | 'passwordHash' | 'recoveryHash'>
> {
  pin?: string;
}

/**
 * Runs `work` in a transaction that holds the lock on the user's credentials. Checking a secret is
 * slow and happens before the lock, so this refuses if the session has ended, or a checked secret
 * has changed, in the meantime.
 */
export const withCredentialsLock = <T>(
  context: Context,
  caller: Caller,
  { pin, ...hashes }: VerifiedSecrets,
  work: (tx: Db, session: Session) => Promise<Outcome<T>>,
) =>
  inTransaction(context.db, async (tx): Promise<Outcome<T>> => {
    const [current] = await lockCredentials(tx, [caller.id]);
    const session = await findSession(tx, caller.tokenHash);
    if (session.isErr()) return err(session.error);
    const hashesUnchanged = (['pinHash', 'passwordHash', 'recoveryHash'] as const).every(
      name => hashes[name] === undefined || hashes[name] === current?.[name],
    );
    const pinUnchanged =
      pin === undefined || session.value.pinVerifier === makePinVerifier(context, caller, pin);
    return hashesUnchanged && pinUnchanged ? work(tx, session.value) : JUST_CHANGED;
  });
