import { ok } from 'neverthrow';
import { formatIban, formatSortCode, normaliseBankDetails, type BankDetails } from './bank-details';
import { hasUnprintable, oneLine, problem, withoutInvisibles, type Checked } from './text';

export type Recipient = { handle: string } | (BankDetails & { name: string });

type RecipientFields = Partial<
  Record<'handle' | 'sortCode' | 'accountNumber' | 'iban' | 'name', string>
>;

/** What an ISO 20022 payment can carry. */
const MAX_NAME_LENGTH = 140;

export const HANDLE = /^\w{3,20}$/;

export function normaliseHandle(text: string): Checked<string> {
  // Tested before lowering the case, which would turn a look-alike such as the Kelvin sign into k.
  const handle = HANDLE.test(text)
    ? text
    : withoutInvisibles(text)
        .trim()
        .replace(/^[@＠]/, '');
  return HANDLE.test(handle)
    ? ok(handle.toLowerCase())
    : problem('A handle has 3 to 20 characters: the letters a to z, digits and _.');
}

function normaliseName(text = ''): Checked<string> {
  // Joiners stay, since Persian and Indic names are spelled with them.
  const name = oneLine(text.replace(/(?![\u200C\u200D])\p{Cf}/gu, ''));
  if (!/[\p{L}\p{N}]/u.test(name)) return problem('Enter the name on the account.');
  if (hasUnprintable(name)) return problem('That name has a character that cannot be shown.');
  return name.length > MAX_NAME_LENGTH
    ? problem(`A name has at most ${MAX_NAME_LENGTH} characters.`)
    : ok(name);
}

export function normaliseRecipient(to: RecipientFields): Checked<Recipient> {
  const hasBankDetails = (to.sortCode ?? to.accountNumber ?? to.iban) !== undefined;
  if (hasBankDetails === (to.handle !== undefined)) {
    return problem('Give one of these: a handle, a sort code and account number, or an IBAN.');
  }
  if (to.handle !== undefined) return normaliseHandle(to.handle).map(handle => ({ handle }));
  return normaliseBankDetails(to).andThen(details =>
    normaliseName(to.name).map(name => ({ ...details, name })),
  );
}

/** Where the money goes, as people write it: `@sam`, `08-99-99 66374958` or a spaced IBAN. */
export function describeRecipient({ handle, iban, sortCode, accountNumber }: RecipientFields) {
  if (handle) return `@${handle}`;
  return iban ? formatIban(iban) : `${formatSortCode(sortCode ?? '')} ${accountNumber ?? ''}`;
}
