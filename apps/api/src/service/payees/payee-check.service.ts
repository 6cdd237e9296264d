import { readRecipient } from '@florin/banking';
import type { PayeeCheck, ToFields } from '@florin/contract';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { compareNames } from '#lib/names/name-matching';
import { refuse, type Outcome } from '#lib/refusal';
import { checkPayeeName } from '#partners/bank-rail/name-check';
import { checkDetails } from '#service/bank-accounts/modulus';
import { lookUpPayee } from './payees.service';

export const resolveRecipient = (context: Context, text: string) =>
  readRecipient(text)
    .orElse(({ message }) => refuse('invalid_recipient', message, { field: 'text' }))
    .andThrough(({ to }) => checkDetails(context, to));

export async function checkPayee(
  context: Context,
  userId: string,
  asked: ToFields,
): Promise<Outcome<PayeeCheck>> {
  const payee = await lookUpPayee(context, userId, asked);
  if (payee.isErr()) return err(payee.error);
  const { to, name, user } = payee.value;
  const verified: PayeeCheck = { to, name, result: 'florin', accountName: null };
  if ('handle' in to) return ok(verified);

  if (user) {
    // Other customers only ever see the shortened name, so it is what a close match offers.
    const result =
      compareNames(to.name, name) === 'match' ? 'match' : compareNames(to.name, user.legalName);
    if (result === 'match') return ok(verified);
    const accountName = result === 'close_match' ? name : null;
    return ok({ to, name: to.name, result, accountName, onFlorin: true });
  }

  const answer = await checkPayeeName(context, to);
  const accountName = answer.result === 'close_match' ? answer.name : null;
  return ok({ to, name, result: answer.result, accountName });
}
