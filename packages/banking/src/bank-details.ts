import { composeIBAN, countrySpecs, isValidIBAN } from 'ibantools';
import { ok } from 'neverthrow';
import { plainText, problem, type Checked } from './text';

export interface UkAccount {
  sortCode: string;
  accountNumber: string;
}

export type BankDetails = UkAccount | { iban: string };

export const BAD_SORT_CODE = 'A sort code has 6 digits, such as 20-45-77.';
export const BAD_ACCOUNT_NUMBER = 'An account number has 8 digits. If it has 7, put a 0 in front.';

const compact = (text: string) => plainText(text).replace(/[\s-]/g, '');

export const ibanLengthOf = (country: string) => countrySpecs[country.toUpperCase()]?.chars;

export function normaliseIban(text: string): Checked<string> {
  const typed = compact(text);
  if (!/^[A-Za-z\d]*$/.test(typed)) return problem('An IBAN has only letters and digits.');
  const iban = typed.toUpperCase();
  const country = iban.slice(0, 2);
  const length = ibanLengthOf(country);
  if (!length) return problem('An IBAN starts with the code of a country that uses them, like DE.');
  if (iban.length !== length) {
    return problem(`An IBAN starting ${country} has ${length} characters, not ${iban.length}.`);
  }
  return isValidIBAN(iban) ? ok(iban) : problem('That IBAN has a typing mistake. Check it again.');
}

export function normaliseBankDetails({
  sortCode,
  accountNumber,
  iban,
}: Partial<UkAccount & { iban: string }>): Checked<BankDetails> {
  if (iban !== undefined) {
    return sortCode === undefined && accountNumber === undefined
      ? normaliseIban(iban).map(valid => ({ iban: valid }))
      : problem('Give an IBAN, or a sort code and account number, but not both.');
  }
  const account = {
    sortCode: compact(sortCode ?? ''),
    accountNumber: compact(accountNumber ?? ''),
  };
  if (!/^\d{6}$/.test(account.sortCode)) return problem(BAD_SORT_CODE);
  return /^\d{8}$/.test(account.accountNumber) ? ok(account) : problem(BAD_ACCOUNT_NUMBER);
}

/** The sort code and account number, which a GB IBAN also holds. */
export function ukAccountOf(details: BankDetails): UkAccount | undefined {
  if (!('iban' in details)) {
    return { sortCode: details.sortCode, accountNumber: details.accountNumber };
  }
  const { iban } = details;
  if (!iban.startsWith('GB')) return undefined;
  return { sortCode: iban.slice(8, 14), accountNumber: iban.slice(14) };
}

export function makeIban(country: string, bban: string): string {
  const iban = composeIBAN({ countryCode: country, bban });
  if (!iban) throw new RangeError(`${bban} is not an account number of ${country}`);
  return iban;
}

export const formatSortCode = (sortCode: string) => sortCode.replace(/\d\d(?=\d)/g, '$&-');

export const formatIban = (iban: string) => iban.replace(/.{4}(?=.)/g, '$& ');
