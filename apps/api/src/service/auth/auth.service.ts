import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { refuse } from '#lib/refusal';
import { digest } from '#lib/secrets/crypto';
import { inTransaction } from '#lib/database/transaction';
import { notify } from '#service/notifications/notifications.service';
import { resetThrottle } from '#service/throttle/throttle.service';
import { openWallets } from '#service/wallets/wallets.service';
import { readNewEmail, resolveEmail } from './email';
import { deleteIssuedCode, formatUsableTime, findIssuedCode } from './issued-codes.service';
import { PASSWORD_THROTTLE, checkPassword } from './password';
import { hashRecoveryCode, replaceRecoveryCode } from './recovery-code';
import { endSessions, isKnownDevice, startSession, type Device } from './sessions.service';
import { slowHash } from './slow-hash';
import {
  findUserByEmail,
  insertCredentials,
  insertUser,
  lockCredentials,
  updateCredentials,
} from './users.repository';
import { describeUser } from './users.service';

interface SignIn {
  email: string;
  password: string;
}

const UNNAMED_DEVICE: Device = { deviceHash: null, deviceName: null };
const WRONG_SIGN_IN = refuse('unauthenticated', 'That email and password do not match.');
const WRONG_RECOVERY = refuse('unauthenticated', 'That email and recovery code do not match.');
const EMAIL_TAKEN = refuse(
  'already_exists',
  'That email already has an account. Sign in instead.',
  { field: 'email' },
);

export async function signUp(
  context: Context,
  request: SignIn & { handle: string },
  device = UNNAMED_DEVICE,
) {
  const { password } = request;
  const address = readNewEmail(request.email);
  if (address.isErr()) return err(address.error);
  const email = address.value;
  const handle = request.handle.toLowerCase();
  const retryHash = hashRequest(device, handle);
  if (await findUserByEmail(context.db, email))
    return (await answerRetry(context, { email, password }, device, retryHash)) ?? EMAIL_TAKEN;

  const id = newId();
  const passwordHash = await slowHash(context, password);
  const { recoveryCode, columns } = replaceRecoveryCode();
  return inTransaction(context.db, async tx => {
    if (!(await insertUser(tx, { id, email, handle, createdAt: context.clock.now() }))) {
      return (await findUserByEmail(tx, email))
        ? EMAIL_TAKEN
        : refuse('already_exists', `@${handle} is taken. Choose another handle.`, {
            field: 'handle',
          });
    }
    await insertCredentials(tx, { ...columns, userId: id, passwordHash, retryHash });
    await openWallets(tx, id);
    return ok({ ...(await issueSession(tx, id, device)), recoveryCode });
  });
}

export async function signIn(context: Context, request: SignIn, device: Device) {
  const email = await resolveEmail(context.db, request.email);
  const checked = await checkPassword(context, { ...request, email }, device.deviceHash);
  if (checked.isErr()) return err(checked.error);
  const account = checked.value;
  if (!account) return WRONG_SIGN_IN;
  return inTransaction(context.db, async tx => {
    // A recovery may have replaced the password while it was being checked.
    const [credentials] = await lockCredentials(tx, [account.id]);
    if (credentials?.passwordHash !== account.passwordHash) return WRONG_SIGN_IN;
    const { token, user, sessionId } = await issueSession(tx, account.id, device);
    if (!(await isKnownDevice(tx, { id: account.id, ...device }))) {
      await notify(context, tx, [
        {
          userId: account.id,
          type: 'new_device',
          title: 'New sign-in to your account',
          body: `${device.deviceName ?? 'A new device'} signed in with your password. If this was not you, change your password.`,
          subject: { kind: 'session', id: sessionId },
        },
      ]);
    }
    return ok({ token, user });
  });
}

export async function recover(
  context: Context,
  { password, ...request }: SignIn & { recoveryCode: string },
  device: Device,
) {
  const email = await resolveEmail(context.db, request.email);
  const typedHash = hashRecoveryCode(request.recoveryCode);
  const retryHash = hashRequest(device, typedHash);
  // Check the code before hashing the new password, so that a wrong code costs no Argon2 run.
  const account = await findUserByEmail(context.db, email);
  const issued = account && (await findIssuedCode(context.db, account.id, context.clock.now()));
  const isIssued = issued?.codeHash === typedHash;
  if (isIssued && issued.usableAt > context.clock.now()) {
    const detail = `That code works from ${formatUsableTime(issued)}.`;
    return refuse('wrong_state', detail, { field: 'recoveryCode' });
  }
  if (!account || (!isIssued && account.recoveryHash !== typedHash))
    return (await answerRetry(context, { email, password }, device, retryHash)) ?? WRONG_RECOVERY;

  const passwordHash = await slowHash(context, password);
  const { recoveryCode, columns } = replaceRecoveryCode();
  return inTransaction(context.db, async tx => {
    const [credentials] = await lockCredentials(tx, [account.id]);
    // An operator-issued code is deleted even if the user's own code was the one used.
    const ended = await deleteIssuedCode(tx, account.id);
    if (![credentials?.recoveryHash, ended?.codeHash].includes(typedHash)) return WRONG_RECOVERY;
    await updateCredentials(tx, account.id, { ...columns, passwordHash, retryHash });
    await endSessions(tx, account.id);
    await resetThrottle(tx, PASSWORD_THROTTLE, email);
    await notify(context, tx, [
      {
        userId: account.id,
        type: 'password_reset',
        title: 'Your password was reset',
        body: 'Your recovery code was used, and every device was signed out.',
      },
    ]);
    return ok({ ...(await issueSession(tx, account.id, device)), recoveryCode });
  });
}

/** Identifies a sign-up or recovery, so that a retry from the same device can be recognised. */
const hashRequest = ({ deviceHash }: Device, detail: string) =>
  deviceHash && digest(`${deviceHash} ${detail}`);

/**
 * The reply to a sign-up or recovery holds the only copy of a code, and can be lost. Until the PIN
 * is next passed, the same request from the same device gets a new session and a new code.
 */
async function answerRetry(
  context: Context,
  request: SignIn,
  device: Device,
  retryHash: string | null,
) {
  if (!retryHash || (await findUserByEmail(context.db, request.email))?.retryHash !== retryHash)
    return undefined;
  const checked = await checkPassword(context, request, device.deviceHash);
  if (checked.isErr()) return err(checked.error);
  const account = checked.value;
  if (!account) return undefined;
  return inTransaction(context.db, async tx => {
    const [credentials] = await lockCredentials(tx, [account.id]);
    if (credentials?.retryHash !== retryHash) return undefined;
    const { recoveryCode, columns } = replaceRecoveryCode();
    await updateCredentials(tx, account.id, columns);
    await endSessions(tx, account.id);
    return ok({ ...(await issueSession(tx, account.id, device)), recoveryCode });
  });
}

const issueSession = async (tx: Db, id: string, device: Device) => ({
  ...(await startSession(tx, id, device)),
  user: await describeUser(tx, { id, deviceKeyHash: null }),
});
