import { randomBytes } from 'node:crypto';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/ids';
import { refuse } from '#lib/refusal';
import { digest } from '#lib/secrets';
import { inTransaction } from '#lib/transaction';
import { notify } from '#service/notifications/notifications.service';
import { forgiveTries } from '#service/throttle/throttle.service';
import { openWallets } from '#service/wallets/wallets.service';
import { PASSWORD_TRIES, checkPassword } from './password';
import { deleteSessionsOf } from './sessions.repository';
import { startSession } from './sessions.service';
import { slowHash } from './slow-hash';
import {
  findUserByEmail,
  insertCredentials,
  insertUser,
  lockCredentials,
  updateCredentials,
} from './users.repository';
import { describeUser, normaliseEmail } from './users.service';

interface SignIn {
  email: string;
  password: string;
}

const WRONG_SIGN_IN = refuse('unauthenticated', 'That email and password do not match.');
const WRONG_RECOVERY = refuse('unauthenticated', 'That email and recovery code do not match.');

export async function signUp(context: Context, request: SignIn & { handle: string }) {
  const [id, email, handle] = [
    newId(),
    normaliseEmail(request.email),
    request.handle.toLowerCase(),
  ];
  const { recoveryCode, ...credentials } = await newCredentials(context, request.password);
  return inTransaction(context.db, async tx => {
    if (!(await insertUser(tx, { id, email, handle, createdAt: context.clock.now() }))) {
      return (await findUserByEmail(tx, email))
        ? refuse('already_exists', 'That email already has an account. Sign in instead.', {
            field: 'email',
          })
        : refuse('already_exists', `@${handle} is taken. Choose another handle.`, {
            field: 'handle',
          });
    }
    await insertCredentials(tx, { userId: id, ...credentials });
    await openWallets(tx, id);
    return ok({ ...(await welcome(tx, id)), recoveryCode });
  });
}

export async function signIn(context: Context, { email, password }: SignIn) {
  const checked = await checkPassword(context, normaliseEmail(email), password);
  if (checked.isErr()) return err(checked.error);
  const user = checked.value;
  if (!user) return WRONG_SIGN_IN;
  return inTransaction(context.db, async tx => {
    // A recovery may have replaced the password while it was being checked.
    const [credentials] = await lockCredentials(tx, [user.id]);
    if (credentials?.passwordHash !== user.passwordHash) return WRONG_SIGN_IN;
    await updateCredentials(tx, user.id, { wrongPins: 0 });
    return ok(await welcome(tx, user.id));
  });
}

export async function recover(context: Context, request: SignIn & { recoveryCode: string }) {
  const email = normaliseEmail(request.email);
  const { recoveryCode, ...replacement } = await newCredentials(context, request.password);
  return inTransaction(context.db, async tx => {
    const user = await findUserByEmail(tx, email);
    const [credentials] = user ? await lockCredentials(tx, [user.id]) : [];
    if (credentials?.recoveryHash !== hashRecoveryCode(request.recoveryCode)) return WRONG_RECOVERY;
    const { userId } = credentials;
    await updateCredentials(tx, userId, { ...replacement, wrongPins: 0 });
    await deleteSessionsOf(tx, userId);
    await forgiveTries(tx, PASSWORD_TRIES, email);
    await notify(context, tx, [
      {
        userId,
        type: 'password_reset',
        title: 'Your password was reset',
        body: 'Your recovery code was used, and every device was signed out.',
      },
    ]);
    return ok({ ...(await welcome(tx, userId)), recoveryCode });
  });
}

const welcome = async (tx: Db, id: string) => ({
  token: await startSession(tx, id),
  user: await describeUser(tx, { id, deviceKeyHash: null }),
});

async function newCredentials(context: Context, password: string) {
  const recoveryCode = randomBytes(16)
    .toString('hex')
    .toUpperCase()
    .replace(/.{4}(?!$)/g, '$&-');
  return {
    recoveryCode,
    recoveryHash: hashRecoveryCode(recoveryCode),
    passwordHash: await slowHash(context, password),
  };
}

/** Forgives case, spacing, and the letters that people copy down for 0 and 1. */
const hashRecoveryCode = (typed: string) =>
  digest(
    typed
      .toUpperCase()
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1')
      .replace(/[^\dA-Z]/g, ''),
  );
