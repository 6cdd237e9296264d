import { roundHalfUp, type Pence, type Percent } from './units';

export interface InvestmentTerms {
  platformFee: Percent;
  platformFeeCap?: Pence;
  fundFee: Percent;
  monthlyFee: Pence;
}

/** A year's charges on an amount that neither grows nor shrinks: no return is ever projected. */
export function calculateYearlyInvestmentCost(amount: Pence, terms: InvestmentTerms): Pence {
  const platform = Math.min((amount * terms.platformFee) / 100, terms.platformFeeCap ?? Infinity);
  return roundHalfUp(platform + (amount * terms.fundFee) / 100) + terms.monthlyFee * 12;
}

export interface InsuranceTerms {
  monthlyPremium: Pence;
  premiumPerThousand: Pence;
}

const THOUSAND_POUNDS = 100_000;

export const calculateMonthlyPremium = (cover: Pence, terms: InsuranceTerms): Pence =>
  terms.monthlyPremium + roundHalfUp((cover * terms.premiumPerThousand) / THOUSAND_POUNDS);
