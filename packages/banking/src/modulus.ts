import type { ModulusRule, ModulusTables } from './modulus-tables';

// Vocalink's "Validating Account Numbers" calls the account's digits a to h, and numbers the
// exceptions. The same names are used here.

/** Where the first rule has one of these exceptions, passing either rule is enough. */
const EITHER_RULE = [2, 10, 12];
const EXCEPTION_2_WEIGHTS = [0, 0, 1, 2, 5, 3, 6, 4, 8, 7, 10, 9, 3, 1];
const EXCEPTION_2_WEIGHTS_G9 = [0, 0, 0, 0, 0, 0, 0, 0, 8, 7, 10, 9, 3, 1];

/** Whether the account number could exist at that sort code. One the table lacks is accepted. */
export function passesModulus(tables: ModulusTables, sortCode: string, accountNumber: string) {
  const rules = tables.rules.filter(({ from, to }) => from <= sortCode && sortCode <= to);
  const passes = (rule: ModulusRule) =>
    passesRule(rule, sortCodeFor(rule, sortCode, tables), accountNumber);
  return EITHER_RULE.includes(rules[0]?.exception ?? 0) ? rules.some(passes) : rules.every(passes);
}

function sortCodeFor({ exception }: ModulusRule, sortCode: string, tables: ModulusTables) {
  if (exception === 5) return tables.substitutions.get(sortCode) ?? sortCode;
  if (exception === 8) return '090126';
  return exception === 9 ? '309634' : sortCode;
}

function passesRule(rule: ModulusRule, sortCode: string, account: string): boolean {
  const [a = 0, , c, , , , g, h] = [...account].map(Number);
  const modulus = rule.method === 'MOD11' ? 11 : 10;
  const total = weightedTotal(rule, sortCode, account);
  const remainder = total % modulus;

  switch (rule.exception) {
    case 1:
      return (total + 27) % modulus === 0;
    case 3:
      return c === 6 || c === 9 || remainder === 0;
    case 4:
      return remainder === Number(account.slice(6));
    case 5:
      return (modulus - remainder) % modulus === (rule.method === 'MOD11' ? g : h);
    case 6:
      return (a >= 4 && a <= 8 && g === h) || remainder === 0;
    case 14:
      return (
        remainder === 0 ||
        (/[019]$/.test(account) &&
          weightedTotal(rule, sortCode, `0${account.slice(0, 7)}`) % modulus === 0)
      );
    default:
      return remainder === 0;
  }
}

function weightedTotal(rule: ModulusRule, sortCode: string, account: string): number {
  const digits = sortCode + account;
  return weightsFor(rule, account).reduce((total, weight, index) => {
    const product = weight * Number(digits[index]);
    const addend = rule.method === 'DBLAL' ? Math.floor(product / 10) + (product % 10) : product;
    return total + addend;
  }, 0);
}

function weightsFor({ exception, weights }: ModulusRule, account: string): number[] {
  const gIsNine = account[6] === '9';
  if (exception === 2 && !account.startsWith('0')) {
    return gIsNine ? EXCEPTION_2_WEIGHTS_G9 : EXCEPTION_2_WEIGHTS;
  }
  const skipsUpToB = gIsNine && (exception === 7 || (exception === 10 && /^[09]9/.test(account)));
  return skipsUpToB ? weights.map((weight, index) => (index < 8 ? 0 : weight)) : weights;
}
