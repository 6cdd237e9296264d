import { composeIBAN, countrySpecs, isValidIBAN } from 'ibantools';
import { ok } from 'neverthrow';
import {
  BANK_CODES,
  findForeignBank,
  isSingaporeBic,
  normaliseForeignAccount,
  type BankCode,
  type ForeignAccount,
} from './foreign-account';
import { compact, problem, type Checked } from './text';

export interface UkAccount {
  sortCode: string;
  accountNumber: string;
}

export type BankDetails = UkAccount | { iban: string } | ForeignAccount;

/** Bank details as they were given, with any of their fields. */
export type BankFields = Partial<Record<keyof UkAccount | 'iban' | BankCode, string>>;

export const BAD_SORT_CODE = 'A sort code has 6 digits, such as 20-45-77.';
export const BAD_ACCOUNT_NUMBER = 'An account number has 8 digits. If it has 7, put a 0 in front.';

export const getIbanLength = (country: string) => countrySpecs[country.toUpperCase()]?.chars;

export function normaliseIban(text: string): Checked<string> {
  const typed = compact(text);
  if (!/^[A-Za-z\d]*$/.test(typed)) return problem('An IBAN has only letters and digits.');
  const iban = typed.toUpperCase();
  const country = iban.slice(0, 2);
  const length = getIbanLength(country);
  if (!length) return problem('An IBAN starts with the code of a country that uses them, like DE.');
  if (iban.length !== length) {
    return problem(`An IBAN starting ${country} has ${length} characters, not ${iban.length}.`);
  }
  return isValidIBAN(iban) ? ok(iban) : problem('That IBAN has a typing mistake. Check it again.');
}

export function normaliseBankDetails(fields: BankFields): Checked<BankDetails> {
  const { sortCode, accountNumber, iban, bic = '' } = fields;
  const hasOwnCode = (sortCode ?? iban) !== undefined;
  // A BIC is often given beside an IBAN or a sort code, which do not need it.
  const [kind, otherKind] = BANK_CODES.filter(
    code => fields[code] !== undefined && (code !== 'bic' || !hasOwnCode || isSingaporeBic(bic)),
  );
  if (kind) {
    return hasOwnCode || otherKind
      ? problem('Give just one of these: an IBAN, a sort code, a routing number, a BSB or a BIC.')
      : normaliseForeignAccount(kind, fields[kind] ?? '', accountNumber);
  }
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
export function extractUkAccount({
  sortCode,
  accountNumber,
  iban,
}: BankFields): UkAccount | undefined {
  if (sortCode && accountNumber) return { sortCode, accountNumber };
  if (!iban?.startsWith('GB')) return undefined;
  return { sortCode: iban.slice(8, 14), accountNumber: iban.slice(14) };
}

/** The ISO code of the country that an account is in. */
export const getAccountCountry = (details: BankFields) =>
  findForeignBank(details)?.country ?? details.iban?.slice(0, 2) ?? 'GB';

export const isAbroad = (details: BankFields) => getAccountCountry(details) !== 'GB';

/** The same for every way of writing one account, and different for a BSB and a sort code. */
export function toAccountKey(details: BankDetails) {
  const account = extractUkAccount(details) ?? details;
  if ('iban' in account) return account.iban;
  if ('sortCode' in account) return account.sortCode + account.accountNumber;
  // A BIC that ends in XXX names the same head office as its first eight characters.
  const code = findForeignBank(account)?.code.replace(/(?<=^.{8})XXX$/, '');
  return `${getAccountCountry(account)} ${code} ${account.accountNumber}`;
}

export function makeIban(country: string, bban: string): string {
  const iban = composeIBAN({ countryCode: country, bban });
  if (!iban) throw new RangeError(`${bban} is not an account number of ${country}`);
  return iban;
}

export const formatSortCode = (sortCode: string) => sortCode.replace(/\d\d(?=\d)/g, '$&-');

export const formatIban = (iban: string) => iban.replace(/.{4}(?=.)/g, '$& ');
