import { readRecipient } from '@florin/banking';
import type { PayeeCheck, To } from '@florin/contract';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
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
  asked: To,
): Promise<Outcome<PayeeCheck>> {
  const payee = await lookUpPayee(context, userId, asked);
  if (payee.isErr()) return err(payee.error);
  const { to, name, user } = payee.value;
  if (user || 'handle' in to) return ok({ to, name, result: 'florin', accountName: null });

  const answer = await checkPayeeName(context, to);
  const accountName = answer.result === 'close_match' ? answer.name : null;
  return ok({ to, name, result: answer.result, accountName });
}
