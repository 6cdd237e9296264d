import { ok } from 'neverthrow';
import {
  formatIban,
  formatSortCode,
  isAbroad,
  normaliseBankDetails,
  type BankFields,
  type UkAccount,
} from './bank-details';
import { findForeignBank, formatBsb, type ForeignAccount } from './foreign-account';
import { hasUnprintable, oneLine, problem, withoutInvisibles, type Checked } from './text';

export type Recipient =
  | { handle: string }
  | (UkAccount & { name: string })
  | { iban: string; name: string }
  | (({ iban: string } | ForeignAccount) & { name: string; town: string });

type RecipientFields = BankFields & Partial<Record<'handle' | 'name' | 'town', string>>;

/** What an ISO 20022 payment can carry. */
const TEXT_FIELDS = {
  name: { maxLength: 140, missing: 'Enter the name on the account.' },
  town: { maxLength: 35, missing: 'Enter the town or city that they are in. Their bank needs it.' },
};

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

/** The payee's name or town, as a payment will carry it. */
export function normalisePayeeField(field: keyof typeof TEXT_FIELDS, typed = ''): Checked<string> {
  const { maxLength, missing } = TEXT_FIELDS[field];
  // Joiners stay, since Persian and Indic names are spelled with them.
  const text = oneLine(typed.replace(/(?![\u200C\u200D])\p{Cf}/gu, ''));
  if (!/[\p{L}\p{N}]/u.test(text)) return problem(missing);
  if (hasUnprintable(text)) return problem(`That ${field} has a character that cannot be shown.`);
  return text.length > maxLength
    ? problem(`A ${field} has at most ${maxLength} characters.`)
    : ok(text);
}

export function normaliseRecipient(to: RecipientFields): Checked<Recipient> {
  const hasBankDetails =
    (to.sortCode ?? to.accountNumber ?? to.iban ?? findForeignBank(to)) !== undefined;
  if (hasBankDetails === (to.handle !== undefined)) {
    return problem(
      'Give one of these: a handle, an IBAN, or an account number with its bank’s code.',
    );
  }
  if (to.handle !== undefined) return normaliseHandle(to.handle).map(handle => ({ handle }));
  return normaliseBankDetails(to)
    .andThen(details => normalisePayeeField('name', to.name).map(name => ({ ...details, name })))
    .andThen((payee): Checked<Recipient> => {
      // A UK account has no use for a town, and an IBAN may come without one.
      if ('sortCode' in payee) return ok(payee);
      if ('iban' in payee && !(isAbroad(payee) && to.town?.trim())) return ok(payee);
      return normalisePayeeField('town', to.town).map(town => ({ ...payee, town }));
    });
}

/** Where the money goes, as people write it, and in a form that `readRecipient` reads back. */
export function describeRecipient(to: RecipientFields) {
  const { handle, iban, sortCode = '', accountNumber = '' } = to;
  if (handle) return `@${handle}`;
  if (iban) return formatIban(iban);
  const bank = findForeignBank(to);
  if (!bank) return `${formatSortCode(sortCode)} ${accountNumber}`;
  return `${bank.label} ${to.bsb ? formatBsb(to.bsb) : bank.code}, account ${accountNumber}`;
}
