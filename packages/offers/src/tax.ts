import { roundHalfUp, type Pence, type Percent } from './units';

export type TaxBand = 'none' | 'basic' | 'higher' | 'additional';

const ALLOWANCES = { none: 0, basic: 1000_00, higher: 500_00, additional: 0 };

/**
 * The tax on savings interest and the cash ISA allowance, from gov.uk's notes. A tax year is named
 * by the year of the 6 April on which it starts. To update the rules, change this table alone.
 */
export const TAX_RULES = {
  published: 'November 2025',
  periods: [
    {
      lastYear: 2026,
      rates: { none: 0, basic: 20, higher: 40, additional: 45 },
      allowances: ALLOWANCES,
      cashIsa: { under65: 20_000_00, from65: 20_000_00 },
    },
    {
      lastYear: Infinity,
      rates: { none: 0, basic: 22, higher: 42, additional: 47 },
      allowances: ALLOWANCES,
      cashIsa: { under65: 12_000_00, from65: 20_000_00 },
    },
  ],
} as const;

const findRules = (taxYear: number) =>
  TAX_RULES.periods.find(period => taxYear <= period.lastYear) ?? TAX_RULES.periods[1];

function findTaxYear(day: string) {
  const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
  const months = year * 12 + month - 4 - (date < 6 ? 1 : 0);
  return { taxYear: Math.floor(months / 12), monthsElapsed: months % 12 };
}

/** One saver's tax in each tax year that their term touches. */
export interface TaxSchedule {
  /** The whole months of the first tax year that have passed when the term starts. */
  monthsElapsed: number;
  years: { rate: Percent; allowance: Pence }[];
}

export function buildTaxSchedule(band: TaxBand, today: string, months: number): TaxSchedule {
  const { taxYear, monthsElapsed } = findTaxYear(today);
  const length = Math.floor((monthsElapsed + months) / 12) + 1;
  const years = Array.from({ length }, (_, later) => {
    const { rates, allowances } = findRules(taxYear + later);
    return { rate: rates[band], allowance: allowances[band] };
  });
  return { monthsElapsed, years };
}

/** The tax on the interest of each tax year, for a saver who has no other interest. */
export function calculateTax(taxable: readonly number[], { years }: TaxSchedule): Pence {
  let tax = 0;
  let year = 0;
  for (const { rate, allowance } of years) {
    const interest = taxable[year++] ?? 0;
    if (interest > allowance)
      tax += roundHalfUp(((roundHalfUp(interest) - allowance) * rate) / 100);
  }
  return tax;
}

/** The most that can go into cash ISAs this tax year. An unknown age gets the lower figure. */
export const findCashIsaAllowance = (today: string, age = 0): Pence =>
  findRules(findTaxYear(today).taxYear).cashIsa[age >= 65 ? 'from65' : 'under65'];
