import { ok } from 'neverthrow';
import { compact, problem, type Checked } from './text';

/** The field that names the bank, in each country that Florin pays without an IBAN. */
export const BANK_CODES = ['routingNumber', 'bsb', 'bic'] as const;
export type BankCode = (typeof BANK_CODES)[number];

export type ForeignAccount = { accountNumber: string } & (
  { routingNumber: string } | { bsb: string } | { bic: string }
);

const SINGAPORE_BIC = /^[A-Z]{4}SG[A-Z\d]{2}(?:[A-Z\d]{3})?$/i;

export const isSingaporeBic = (text: string) => SINGAPORE_BIC.test(compact(text));

function checkRoutingNumber(code: string) {
  if (!/^\d{9}$/.test(code)) return 'A routing number has 9 digits.';
  const weights = [3, 7, 1];
  const total = [...code].reduce((sum, digit, at) => sum + +digit * (weights[at % 3] ?? 0), 0);
  const isValid = total > 0 && total % 10 === 0;
  return isValid ? undefined : 'That routing number has a typing mistake. Check it again.';
}

const SYSTEMS = {
  routingNumber: {
    country: 'US',
    currency: 'USD',
    label: 'Routing',
    findMistake: checkRoutingNumber,
    accountNumber: /^\d{1,17}$/,
    accountHelp: 'A US account number has up to 17 digits.',
  },
  bsb: {
    country: 'AU',
    currency: 'AUD',
    label: 'BSB',
    findMistake: (code: string) =>
      /^\d{6}$/.test(code) ? undefined : 'A BSB has 6 digits, such as 062-000.',
    accountNumber: /^\d{1,9}$/,
    accountHelp: 'An Australian account number has up to 9 digits.',
  },
  bic: {
    country: 'SG',
    currency: 'SGD',
    label: 'BIC',
    findMistake: (code: string) =>
      isSingaporeBic(code)
        ? undefined
        : 'A Singapore BIC has 8 or 11 characters, such as DBSSSGSG. Elsewhere, use an IBAN, a routing number or a BSB.',
    accountNumber: /^\d{7,18}$/,
    accountHelp: 'A Singapore account number has 7 to 18 digits.',
  },
} as const;

export function normaliseForeignAccount(
  kind: BankCode,
  typedCode: string,
  typedNumber = '',
): Checked<ForeignAccount> {
  const system = SYSTEMS[kind];
  const [code, accountNumber] = [compact(typedCode), compact(typedNumber)];
  const mistake = system.findMistake(code);
  if (mistake) return problem(mistake);
  if (!accountNumber) return problem(`The account number is missing. ${system.accountHelp}`);
  if (!system.accountNumber.test(accountNumber)) return problem(system.accountHelp);
  if (kind === 'bic') return ok({ bic: code.toUpperCase(), accountNumber });
  return ok(kind === 'bsb' ? { bsb: code, accountNumber } : { routingNumber: code, accountNumber });
}

/** The bank of a US, Australian or Singapore account, with the one currency that it takes. */
export function findForeignBank(
  to: { accountNumber?: string; handle?: string; iban?: string } & Partial<
    Record<BankCode, string>
  >,
) {
  for (const kind of BANK_CODES) {
    const code = to[kind];
    // A BIC of another country is only a remark beside an IBAN or a sort code.
    if (code === undefined || (kind === 'bic' && !isSingaporeBic(code))) continue;
    const { country, currency, label } = SYSTEMS[kind];
    return { kind, code, country, currency, label };
  }
  return undefined;
}

export const formatBsb = (bsb: string) => `${bsb.slice(0, 3)}-${bsb.slice(3)}`;
