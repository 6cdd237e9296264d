import { PIN_TRIES, isWellFormedPin } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import { err, ok } from 'neverthrow';
import { batcher } from '#lib/batcher';
import { perContext, type Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { digest } from '#lib/secrets';
import { inTransaction } from '#lib/transaction';
import { updateSession } from './sessions.repository';
import { SESSION_LOCKED, findCallers, type Caller } from './sessions.service';
import { matchesSlowHash } from './slow-hash';
import { lockCredentials, updateCredentials } from './users.repository';

const needed = (detail: string) => refuse('confirmation_required', detail);

export function readConfirmation(header = '') {
  const [kind = '', secret = ''] = header.split(/ +/);
  return { kind: kind.toLowerCase(), secret };
}

/** Checks a `Confirmation` header: `pin 246810`, or `device KEY` where that is allowed. */
export async function confirm(
  context: Context,
  caller: Caller,
  header: string | undefined,
  allowed: true | 'pin' = true,
): Promise<Outcome> {
  const { kind, secret } = readConfirmation(header);
  if (kind === 'pin' && secret) return pinChecker(context)({ caller, pin: secret });
  if (kind !== 'device' || allowed === 'pin') return needed('Confirm this with your PIN.');
  return digest(secret) === caller.deviceKeyHash
    ? ok()
    : needed('Biometrics are no longer set up here. Use your PIN.');
}

interface PinTry {
  caller: Caller;
  pin: string;
}

/**
 * A user's tries are tested one after another under a row lock, so however many arrive at once,
 * and at whichever process, no more than five wrong ones are ever tested.
 */
const pinChecker = perContext(context =>
  batcher({ maxSize: 16, concurrency: 2, maxWaiting: 500 }, (tries: PinTry[]) =>
    inTransaction(context.db, async tx => {
      const users = await lockCredentials(
        tx,
        tries.map(({ caller }) => caller.id),
      );
      const sessions = await findCallers(
        tx,
        tries.map(({ caller }) => caller.tokenHash),
      );
      const outcomes = sessions.map((session): Outcome =>
        session.isErr() ? err(session.error) : ok(),
      );
      const stored = users.map(user => user.wrongPins);

      await Promise.all(
        users.map(async user => {
          const test = pinTester(context, user);
          for (const [index, { caller, pin }] of tries.entries()) {
            if (caller.id === user.userId && outcomes[index]?.isOk())
              outcomes[index] = await test(pin);
          }
        }),
      );
      await record(
        tx,
        users.filter((user, index) => user.wrongPins !== stored[index]),
        tries.filter((_, index) => outcomes[index] === SESSION_LOCKED),
      );
      return outcomes;
    }),
  ),
);

/** Tests one user's tries in turn, counting the wrong ones on their row. */
function pinTester(context: Context, user: Row<'credentials'>) {
  let provenPin: string | undefined;
  return async (pin: string): Promise<Outcome> => {
    if (!user.pinHash) return needed('Set a PIN first.');
    if (user.wrongPins >= PIN_TRIES) return SESSION_LOCKED;
    if (
      pin === provenPin ||
      (isWellFormedPin(pin) && (await matchesSlowHash(context, user.pinHash, pin)))
    ) {
      provenPin = pin;
      user.wrongPins = 0;
      return ok();
    }
    user.wrongPins += 1;
    const attemptsLeft = PIN_TRIES - user.wrongPins;
    if (attemptsLeft === 0) return SESSION_LOCKED;
    return refuse(
      'wrong_pin',
      `That PIN is wrong. ${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left.`,
      { attemptsLeft },
    );
  };
}

async function record(tx: Db, changed: Row<'credentials'>[], lockedOut: PinTry[]) {
  for (const { userId, wrongPins } of changed) await updateCredentials(tx, userId, { wrongPins });
  for (const tokenHash of new Set(lockedOut.map(({ caller }) => caller.tokenHash))) {
    await updateSession(tx, tokenHash, { locked: true, deviceKeyHash: null });
  }
}
