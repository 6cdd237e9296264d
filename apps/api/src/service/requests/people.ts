import { normaliseHandle } from '@florin/banking';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { findVerifiedByHandles, type Party } from '#service/auth/users.service';
import { countPayeeAnswer } from '#service/transfers/look-ups';

export const readHandle = (typed: string): Outcome<string> =>
  normaliseHandle(typed).orElse(({ message }) => refuse('invalid_recipient', message));

/** Finds another customer by handle. It counts as a payee look-up, as paying them would. */
export async function lookUpPerson(
  context: Context,
  userId: string,
  typed: string,
): Promise<Outcome<Party>> {
  const read = readHandle(typed);
  if (read.isErr()) return err(read.error);
  const handle = read.value;
  const [person] = await findVerifiedByHandles(context.db, [handle]);
  if (person?.id === userId) return refuse('self_payment', `@${handle} is you.`);
  const answer = person
    ? ok(person)
    : refuse('recipient_not_found', `Nobody on Florin has the handle @${handle}.`);
  return countPayeeAnswer(context, userId, { handle }, answer);
}
