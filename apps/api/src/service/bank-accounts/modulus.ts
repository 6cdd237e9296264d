import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  normaliseRecipient,
  parseModulusTables,
  passesModulus,
  extractUkAccount,
  type BankDetails,
  type Recipient,
} from '@florin/banking';
import type { ToFields } from '@florin/contract';
import { ok } from 'neverthrow';
import { perContext, type Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';

export const modulusTables = perContext(({ config: { modulusDir } }) => {
  if (!modulusDir) return undefined;
  const read = (name: string) => readFileSync(join(modulusDir, name), 'utf8');
  const tables = parseModulusTables(read('valacdos.txt'), read('scsubtab.txt'));
  if (tables.isErr()) throw new Error(`Check MODULUS_DIR: ${tables.error.message}`);
  return tables.value;
});

/** False only for a UK account that Vocalink's tables rule out. */
export function couldExist(context: Context, details: BankDetails) {
  const tables = modulusTables(context);
  const account = extractUkAccount(details);
  return !tables || !account || passesModulus(tables, account.sortCode, account.accountNumber);
}

const invalid = (detail: string) => refuse('invalid_recipient', detail, { field: 'to' });

export const checkDetails = <T extends { handle: string } | BankDetails>(
  context: Context,
  to: T,
): Outcome<T> =>
  'handle' in to || couldExist(context, to)
    ? ok(to)
    : invalid('That account number does not go with that sort code. Check them both.');

export const checkRecipient = (context: Context, to: ToFields): Outcome<Recipient> =>
  normaliseRecipient(to)
    .orElse(({ message }) => invalid(message))
    .andThen(recipient => checkDetails(context, recipient));
